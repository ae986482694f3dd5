import sharp, { type Sharp } from 'sharp';
import { mandala, mandap, toran, type Shape } from '../app/src/theme/ornament';
import { palette } from '../app/src/theme/tokens';

const paths = (shapes: Shape[]) =>
  shapes
    .map(
      ({ d, fill, stroke = 'none', strokeWidth = 0, opacity = 1 }) =>
        `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" opacity="${opacity}"/>`,
    )
    .join('');

const sky = `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${palette.dawn}"/><stop offset="1" stop-color="${palette.dusk}"/></linearGradient><rect width="100%" height="100%" fill="url(#sky)"/>`;
const halo = paths(mandala([150, 136], 170, palette.surface, 0.8));
const centred = (drawing: string, x: number, y: number, scale: number) =>
  `<g transform="translate(${x} ${y}) scale(${scale}) translate(-150 -132)">${drawing}</g>`;
const picture = (width: number, height: number, body: string) =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`));

export const appPictures = (): Record<string, Sharp> => ({
  icon: picture(1024, 1024, sky + centred(halo + paths(mandap()), 512, 500, 2.9)).removeAlpha(),
  favicon: picture(64, 64, sky + centred(paths(mandap()), 32, 31, 0.22)),
  'icon-background': picture(1024, 1024, sky + centred(halo, 512, 500, 2.2)),
  'icon-foreground': picture(1024, 1024, centred(paths(mandap()), 512, 490, 1.75)),
  splash: picture(
    600,
    600,
    centred(paths(mandala([150, 136], 145, palette.waveFront)) + paths(mandap()), 300, 290, 1.45),
  ),
});

/** What a messenger shows beside an invite link. It holds no text, so one picture serves every wedding and script. */
export const linkPreview = (): Sharp =>
  picture(
    1200,
    630,
    `${sky}${centred(halo + paths(mandap()), 600, 380, 1.85)}<g transform="scale(1.7)">${paths(toran(706, 5))}</g>`,
  );
