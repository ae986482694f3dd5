import { palette } from './tokens';

/** One SVG path with its paint. Plain data, so that the app icon and link preview are drawn from the same shapes. */
export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
}

type Point = readonly [x: number, y: number];

const times = <Item>(count: number, make: (index: number) => Item) => Array.from({ length: count }, (_, i) => make(i));
const at = ([x, y]: Point) => `${x.toFixed(1)} ${y.toFixed(1)}`;
const around = ([x, y]: Point, radius: number, turns: number): Point => [
  x + radius * Math.sin(turns * 2 * Math.PI),
  y - radius * Math.cos(turns * 2 * Math.PI),
];
const circle = ([x, y]: Point, r: number) =>
  `M${at([x - r, y])}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

function petalRing(centre: Point, inner: number, outer: number, petals: number) {
  const belly = inner + (outer - inner) * 0.45;
  const spread = 0.46 / petals;
  return times(petals, (index) => {
    const turn = index / petals;
    const [base, tip] = [at(around(centre, inner, turn)), at(around(centre, outer, turn))];
    return `M${base}Q${at(around(centre, belly, turn - spread))} ${tip}Q${at(around(centre, belly, turn + spread))} ${base}`;
  }).join('');
}

export function mandala(centre: Point, radius: number, stroke: string, opacity = 1): Shape[] {
  const rings = [
    [0.14, 0.34, 10],
    [0.36, 0.56, 16],
    [0.58, 0.78, 22],
    [0.8, 1, 28],
  ] as const;
  const d = rings
    .map(
      ([from, to, petals]) =>
        circle(centre, Math.round(radius * from)) + petalRing(centre, radius * from, radius * to, petals),
    )
    .join('');
  return [{ d: d + circle(centre, Math.round(radius * 0.06)), fill: 'none', stroke, strokeWidth: 1.1, opacity }];
}

function blossom(centre: Point, radius: number) {
  const lobe = (radius * 0.36).toFixed(1);
  const edge = (index: number) => at(around(centre, radius * 0.8, index / 8));
  return `M${edge(0)}${times(8, (index) => `A${lobe} ${lobe} 0 0 1 ${edge(index + 1)}`).join('')}Z`;
}

/** Flowers in two alternating colours, as three paths however many there are. */
function flowers(centres: Point[], radius: number, colors: readonly [string, string]): Shape[] {
  return [
    ...colors.map((fill, parity) => ({
      d: centres.flatMap((centre, index) => (index % 2 === parity ? [blossom(centre, radius)] : [])).join(''),
      fill,
    })),
    { d: centres.map((centre) => circle(centre, radius / 4)).join(''), fill: palette.warning, opacity: 0.3 },
  ];
}

const marigolds = [palette.marigold, palette.marigoldLight] as const;

function swags(left: number, top: number, span: number, count: number, radius: number): Shape[] {
  const perSwag = Math.round(span / (radius * 1.35));
  const centres = times(count * perSwag + 1, (index): Point => {
    const along = (index % perSwag) / perSwag;
    return [left + (index / perSwag) * span, top + span * along * (1 - along) * 0.85];
  });
  return flowers(centres, radius, marigolds);
}

/** A doorway garland: marigold swags, with a string of flowers and a mango leaf between each two. */
export function toran(width: number, swagCount: number): Shape[] {
  const span = width / swagCount;
  const radius = Math.min(7.5, span / 13);
  const step = radius * 1.65;
  const anchors = times(swagCount + 1, (index) => index * span);
  const leaf = (x: number) =>
    `M${at([x, step * 5.4])}q${-step * 0.9} ${step * 0.9} 0 ${step * 2.5}q${step * 0.9} ${-step * 1.6} 0 ${-step * 2.5}`;
  const strings = anchors.flatMap((x) => times(6, (index): Point => [x, step * index]));
  return [
    ...swags(0, radius * 0.6, span, swagCount, radius),
    { d: anchors.map(leaf).join(''), fill: palette.leaf },
    ...flowers(strings, radius * 0.9, [palette.marigoldLight, palette.gulal]),
  ];
}

/** The wedding canopy, in a box of 300 by 260. */
export function mandap(): Shape[] {
  const { sindoor, sindoorDeep, ivory, gold, marigold, marigoldLight, gulal } = palette;
  return [
    { d: 'M62 88h176v148H62z', fill: ivory, opacity: 0.45 },
    { d: 'M66 88h84c-8 44-38 70-66 84l6 64H66zM234 88h-84c8 44 38 70 66 84l-6 64h24z', fill: ivory },
    { d: 'M66 169h19v6H66zM215 169h19v6h-19z', fill: gold },
    { d: 'M55 86h12v150H55zM233 86h12v150h-12z', fill: sindoor },
    { d: 'M51 222h20v14H51zM229 222h20v14h-20zM32 236h236v9H32z', fill: sindoorDeep },
    { d: 'M16 245h268v9H16z', fill: sindoor, opacity: 0.55 },
    { d: 'M150 22c6 16 50 12 56 38H94c6-26 50-22 56-38z', fill: sindoorDeep },
    { d: 'M72 58h156c6 14 18 22 34 26v5H38v-5c16-4 28-12 34-26z', fill: sindoor },
    { d: `M70 56h160v3H70zM149 8h2v16h-2z${circle([150, 17], 4.5)}`, fill: marigoldLight },
    ...swags(42, 89, 54, 4, 5),
    ...flowers(
      times(5, (index): Point => [150, 98 + index * 9]),
      5,
      [gulal, marigoldLight],
    ),
    { d: 'M150 186c14 14 17 22 13 30a14 12 0 0 1-26 0c-4-10 8-16 13-30z', fill: marigold },
    { d: 'M150 202c7 7 8 11 6 16a7 6 0 0 1-12 0c-2-5 3-9 6-16z', fill: gold },
    { d: 'M128 222h44l-6 14h-32z', fill: sindoorDeep },
  ];
}

/** The foot of a page, in a box of 400 by 160. */
export const waves: Shape[] = [
  { d: 'M0 24c70-22 120 8 170 52s90 30 140-20c34-34 62-52 90-40v144H0z', fill: palette.waveBack },
  { d: 'M0 84c70-26 120 14 180 38s130-14 220-34v72H0z', fill: palette.waveFront, opacity: 0.7 },
];
