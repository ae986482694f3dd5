import type { Shape } from './ornament';
import { palette } from './tokens';

/** Drawn around the origin, pointing up, with absolute coordinates only, so that `stamp` can move it. */
export type Motif = Shape[];

export interface Spot {
  x: number;
  y: number;
  scale?: number;
  /** Clockwise. */
  degrees?: number;
}

const mapPoints = (d: string, move: (x: number, y: number) => [number, number]) =>
  d.replace(/(-?[\d.]+) (-?[\d.]+)/g, (_, x: string, y: string) =>
    move(Number(x), Number(y))
      .map((value) => value.toFixed(1))
      .join(' '),
  );

export function moveTo(d: string, { x, y, scale = 1, degrees = 0 }: Spot): string {
  const radians = (degrees * Math.PI) / 180;
  const [cos, sin] = [scale * Math.cos(radians), scale * Math.sin(radians)];
  return mapPoints(d, (across, down) => [x + across * cos - down * sin, y + across * sin + down * cos]);
}

/** Copies share their paths, since a browser's capture pays for every element. */
export const stamp = (motif: Motif, spots: Spot[]): Shape[] =>
  motif.map((shape) => ({ ...shape, d: spots.map((spot) => moveTo(shape.d, spot)).join('') }));

const withMirror = (d: string) => d + mapPoints(d, (x, y) => [-x, y]);
const fanned = (d: string, angles: number[], y = 0) =>
  angles.map((degrees) => moveTo(d, { x: 0, y, degrees })).join('');
const dot = (y: number, scale: number) =>
  moveTo('M0 -1C0.6 -1 1 -0.6 1 0C1 0.6 0.6 1 0 1C-0.6 1 -1 0.6 -1 0C-1 -0.6 -0.6 -1 0 -1Z', { x: 0, y, scale });
const petal = (length: number, belly: number) =>
  `M0 0C${-belly} ${-length * 0.3} ${-belly * 0.8} ${-length * 0.7} 0 ${-length}C${belly * 0.8} ${-length * 0.7} ${belly} ${-length * 0.3} 0 0Z`;

export const diamond = (fill: string): Motif => [{ d: 'M0 -3.5L2.5 0L0 3.5L-2.5 0Z', fill }];

/** A block printer's four-petalled flower. */
export const buti = (fill: string, opacity: number): Motif => [
  { d: fanned(moveTo(petal(3.8, 2), { x: 0, y: -0.7 }), [0, 90, 180, 270]), fill, opacity },
];

/** The pot with mango leaves and a coconut that opens a ceremony. */
export const kalash = (metal: string, engraving: string): Motif => [
  { d: fanned(petal(17, 4.5), [-78, -44, 44, 78], -20), fill: '#7FAE5F' },
  { d: moveTo(petal(18, 9), { x: 0, y: -18 }), fill: palette.marigold },
  {
    d: 'M-8 -22L8 -22L8 -20L5.5 -18C16 -14 14 -4 5 -2L7 0L-7 0L-5 -2C-14 -4 -16 -14 -5.5 -18L-8 -20Z',
    fill: metal,
  },
  { d: 'M-5.5 -17.6L5.5 -17.6M-12 -12Q0 -9 12 -12', fill: 'none', stroke: engraving, strokeWidth: 0.8 },
  { d: [-5.5, 0, 5.5].map((x) => moveTo(dot(0, 1), { x, y: x ? -7.4 : -6.8 })).join(''), fill: engraving },
];

export const lotus = (paper: string): Motif => {
  const edge = { stroke: paper, strokeWidth: 0.8 };
  return [
    { d: withMirror('M0 1C6 -2 16 -2 23 1C16 6 6 5 0 1Z'), fill: palette.leaf },
    { d: fanned(petal(23, 7), [-66, 66]), fill: '#F2A097', ...edge },
    { d: fanned(petal(26, 8.5), [-34, 34]), fill: palette.gulal, ...edge },
    { d: petal(29, 10), fill: palette.sindoor, ...edge },
  ];
};

export const diya = (metal: string): Motif => [
  { d: 'M-11 -7L11 -7C9 -1 4 0 0 0C-4 0 -9 -1 -11 -7Z', fill: metal },
  { d: moveTo(petal(13, 5), { x: 0, y: -8 }), fill: palette.marigold },
  { d: moveTo(petal(7, 2.6), { x: 0, y: -8.6 }), fill: palette.ivory },
];

/** Its chain starts 100 above it. */
export const bell = (metal: string): Motif => [
  { d: 'M0 -100L0 -12', fill: 'none', stroke: metal, strokeWidth: 0.7 },
  { d: `M0 -13C5 -13 5 -7 5.5 -4L7.5 0L-7.5 0L-5.5 -4C-5 -7 -5 -13 0 -13Z${dot(2.4, 1.8)}`, fill: metal },
  { d: [-15, -22, -29, -36].map((y) => dot(y, 1.5)).join(''), fill: metal },
];

export const feather = (quill: string): Motif => [
  { d: 'M0 -8C-5 -18 -13 -28 -8 -38Q-5 -44 0 -48Q5 -44 8 -38C13 -28 5 -18 0 -8Z', fill: '#3E9B74' },
  { d: 'M0 0L0 -26', fill: 'none', stroke: quill, strokeWidth: 0.7 },
  { d: moveTo(petal(20, 9), { x: 0, y: -23.5 }), fill: quill },
  { d: dot(-32, 4.3), fill: '#1FA5B5' },
  { d: dot(-31.4, 2.5), fill: '#1B2F7A' },
];
