import type { CardDesign } from '@wedding/contract/choices';
import { bell, buti, diamond, diya, feather, kalash, lotus, moveTo, stamp, type Spot } from './cardMotifs';
import { mandala, toran, type Shape } from './ornament';
import { palette } from './tokens';

/** Every size on the card is in units of a card this wide. */
export const cardWidth = 360;
/** Taller than the longest card, which shows as much of it as it needs. */
export const frameBox = [cardWidth, 1600] as const;
export const footBox = [cardWidth, 48] as const;

interface Inks {
  /** Outside the arch. Flat colours keep the PNG small. */
  ground: string;
  panel: string;
  trim: string;
  rule: string;
  couple: string;
  text: string;
  soft: string;
  ticket: string;
}

export interface CardLook extends Inks {
  frame: Shape[];
  foot: Shape[];
}

const centre = cardWidth / 2;
const margin = 16;
const floor = footBox[1] - margin;
const arch =
  'M-164 1700L-164 166C-164 146 -156 133 -142 129C-144 108 -126 94 -106 96C-102 76 -80 66 -60 71C-52 53 -16 60 0 36' +
  'C16 60 52 53 60 71C80 66 102 76 106 96C126 94 144 108 142 129C156 133 164 146 164 166L164 1700';
const outerArch = moveTo(arch, { x: centre, y: 0 });
const innerArch = moveTo(arch, { x: centre, y: 6.5, scale: 160 / 164 });

const bothSides = (spots: Spot[]) =>
  spots.flatMap((spot) => [spot, { ...spot, x: cardWidth - spot.x, degrees: -(spot.degrees ?? 0) }]);
const steps = (first: number, last: number, step: number) =>
  Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step);

function compose(inks: Inks, motifs: { crown: Shape[]; foot: Shape[] }): CardLook {
  const { ground, panel, trim } = inks;
  const thick = { fill: 'none', stroke: trim, strokeWidth: 1.6 };
  const thin = { fill: 'none', stroke: trim, strokeWidth: 0.6 };
  const border = buti(trim, 0.55);
  return {
    ...inks,
    frame: [
      ...mandala([margin, 400], 78, trim, 0.1),
      ...mandala([cardWidth - margin, 400], 78, trim, 0.1),
      { d: `${outerArch}H${cardWidth}V0H0V1700Z`, fill: ground },
      ...stamp(border, bothSides(steps(96, frameBox[1], 16).map((y) => ({ x: 8, y })))),
      { d: outerArch, ...thick },
      { d: innerArch, ...thin },
      ...motifs.crown,
      ...toran(cardWidth, 5),
    ],
    foot: [
      { d: `M${margin + 1} ${floor - 4}H${cardWidth - margin - 1}V${floor}H${margin + 1}Z`, fill: panel },
      { d: `M0 ${floor}H${cardWidth}V${footBox[1]}H0Z`, fill: ground },
      ...stamp(
        border,
        [8, ...steps(28, 332, 16), cardWidth - 8].map((x) => ({ x, y: floor + 8 })),
      ),
      { d: `M${margin - 0.8} ${floor}H${cardWidth - margin + 0.8}`, ...thick },
      { d: `M${margin + 4} ${floor - 4}H${cardWidth - margin - 4}`, ...thin },
      // The side borders end wherever the card's height cuts them, so each corner is a tile of its own.
      { d: `M0 ${floor}H${margin}V${footBox[1]}M${cardWidth} ${floor}H${cardWidth - margin}V${footBox[1]}`, ...thick },
      ...motifs.foot,
    ],
  };
}

const onFloor = (x: number, scale: number): Spot => ({ x, y: floor - 4.5, scale });
const bells = (metal: string) => stamp(bell(metal), bothSides([{ x: 30, y: 92 }]));
const { gold, ivory, surface } = palette;
const terracotta = '#A63D1F';

export const cardLooks: Record<CardDesign, CardLook> = {
  sindoor: compose(
    {
      ground: '#5E0F17',
      panel: '#841A22',
      trim: gold,
      rule: '#A54F3D',
      couple: gold,
      text: ivory,
      soft: '#F7DCC6',
      ticket: ivory,
    },
    {
      crown: [...bells(gold), ...stamp(kalash(gold, '#841A22'), [{ x: centre, y: 105, scale: 1.05 }])],
      foot: stamp(diya(gold), [onFloor(centre, 0.95), ...bothSides([onFloor(150, 0.7), onFloor(126, 0.55)])]),
    },
  ),
  ivory: compose(
    {
      ground: '#F6E3C8',
      panel: '#FFFAF0',
      trim: terracotta,
      rule: '#E9CFB6',
      couple: terracotta,
      text: palette.ink,
      soft: '#6B4631',
      ticket: surface,
    },
    {
      crown: [...bells('#B9832A'), ...stamp(lotus('#FFFAF0'), [{ x: centre, y: 100, scale: 1.05 }])],
      foot: stamp(lotus('#FFFAF0'), [
        { x: centre, y: floor - 7, scale: 0.6 },
        ...bothSides([{ x: 146, y: floor - 6.5, scale: 0.42 }]),
      ]),
    },
  ),
  peacock: compose(
    {
      ground: '#08302F',
      panel: '#0F4A48',
      trim: gold,
      rule: '#4F7458',
      couple: gold,
      text: ivory,
      soft: '#D5E8DD',
      ticket: ivory,
    },
    {
      crown: [
        ...bells(gold),
        ...stamp(feather(gold), [
          { x: centre, y: 106, scale: 0.88 },
          ...bothSides([
            { x: centre, y: 106, scale: 0.82, degrees: 34 },
            { x: centre, y: 106, scale: 0.74, degrees: 68 },
          ]),
        ]),
      ],
      foot: [
        ...stamp(feather(gold), bothSides([{ x: centre + 5, y: floor - 15, scale: 0.8, degrees: 90 }])),
        ...stamp(diamond(gold), [{ x: centre, y: floor - 15 }]),
      ],
    },
  ),
};
