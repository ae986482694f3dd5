import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { fontNames } from '../../app/src/theme/tokens';
import { iconsInUse, vectorIcons } from './icons';

const require = createRequire(import.meta.url);

const characters = (...ranges: [number, number][]) =>
  ranges
    .map(([first, last]) => String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, i) => first + i)))
    .join('');
const punctuation: [number, number] = [0x200c, 0x2026];
const latin = characters([0x20, 0x17f], punctuation);
// The couple's font shares a slow link with the first download, so it keeps only letters.
const names = characters([0x20, 0x7a], [0xc0, 0xff], [0x2019, 0x2019]) + 'ĀāĪīŪūŚś';
const devanagari = characters([0x20, 0x7e], [0xb7, 0xb7], [0x900, 0x97f], punctuation);

/** Writes each font cut down to what the app can show, and returns the CSS that declares them. */
export async function writeFonts(webDir: string): Promise<string> {
  const google = '@expo-google-fonts';
  const fonts = [
    [fontNames.serif, `${google}/noto-serif/400Regular/NotoSerif_400Regular.ttf`, latin],
    [fontNames.couple, `${google}/playfair-display/700Bold_Italic/PlayfairDisplay_700Bold_Italic.ttf`, names],
    [fontNames.serifHindi, `${google}/noto-serif-devanagari/400Regular/NotoSerifDevanagari_400Regular.ttf`, devanagari],
    [fontNames.coupleHindi, `${google}/noto-serif-devanagari/700Bold/NotoSerifDevanagari_700Bold.ttf`, devanagari],
    [fontNames.icons, `${vectorIcons}/Fonts/Ionicons.ttf`, String.fromCodePoint(...Object.values(await iconsInUse()))],
  ] as const;
  await mkdir(join(webDir, 'fonts'), { recursive: true });
  let css = '';
  for (const [family, file, text] of fonts) {
    const font = await subsetFont(await readFile(require.resolve(file)), text, { targetFormat: 'woff2' });
    const url = `/fonts/${family}-${createHash('md5').update(font).digest('hex')}.woff2`;
    await writeFile(join(webDir, url), font);
    css += `@font-face{font-family:${family};src:url(${url});font-display:${family === fontNames.icons ? 'block' : 'swap'}}`;
  }
  return css;
}
