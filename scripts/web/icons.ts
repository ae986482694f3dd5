import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const vectorIcons = '@expo/vector-icons/build/vendor/react-native-vector-icons';

/** The code point of each icon that the app's source names. */
export async function iconsInUse(): Promise<Record<string, number>> {
  const glyphs = createRequire(import.meta.url)(`${vectorIcons}/glyphmaps/Ionicons.json`) as Record<string, number>;
  const files = (await readdir('app/src', { recursive: true })).filter((file) => /\.tsx?$/.test(file));
  const source = (await Promise.all(files.map((file) => readFile(join('app/src', file), 'utf8')))).join();
  const quoted = new Set(source.match(/(?<=['"])[a-z-]+(?=['"])/g));
  return Object.fromEntries(Object.entries(glyphs).filter(([name]) => quoted.has(name)));
}
