import { expoExport } from './expo-export';

// One after another, since NativeWind's exports share a cache folder. Hermes's compiler is missing on Arm Linux.
for (const platform of ['android', 'ios'] as const) expoExport(platform, `app/dist/${platform}`, ['--no-bytecode']);
