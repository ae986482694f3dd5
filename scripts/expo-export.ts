import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

export function expoExport(platform: 'web' | 'android' | 'ios', outputDir: string, flags: string[] = []): void {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(
    process.execPath,
    [cli, 'export', '--platform', platform, '--output-dir', resolve(outputDir), ...flags],
    {
      cwd: 'app',
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    },
  );
}
