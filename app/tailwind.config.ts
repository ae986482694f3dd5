import type { Config } from 'tailwindcss';
import { palette, radii } from './src/theme/tokens';

const inPixels = (entries: [string, number][]) =>
  Object.fromEntries(entries.map(([name, size]) => [name, `${size}px`]));
const halfSteps = Array.from({ length: 193 }, (_, index): [string, number] => [String(index / 2), index * 2]);

export default {
  content: { relative: true, files: ['./src/**/*.tsx'] },
  darkMode: 'class',
  // Or every element would carry fifty custom properties, which slows each change of style.
  experimental: { optimizeUniversalDefaults: true },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset ships no module types
  presets: [require('nativewind/preset') as Config],
  theme: {
    // Only type is in rem, so a browser's large-text setting grows the text and not the gaps.
    spacing: { px: '1px', ...inPixels(halfSteps) },
    extend: {
      colors: palette,
      borderRadius: inPixels(Object.entries(radii)),
      maxWidth: { column: '560px', wide: '1100px' },
    },
  },
} satisfies Config;
