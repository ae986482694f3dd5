import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

// One after another, since NativeWind's exports share a cache folder. Hermes's compiler is missing on Arm Linux.
for (const platform of ['android', 'ios']) {
  execFileSync(
    process.execPath,
    [cli, 'export', '--platform', platform, '--output-dir', `dist/${platform}`, '--no-bytecode'],
    { cwd: 'app', stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' } },
  );
}
