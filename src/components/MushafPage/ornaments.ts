/** The page's ornaments, drawn about their centres in hundredths of an em. */
import {MEASURE} from '../../model/quran/layout';
import type {Theme} from '../../theme';
import {OPENING_HEADING} from './geometry';
import {
  flower,
  fourfold,
  leaf,
  moved,
  rectangle,
  roundel,
  stamped,
  star,
  type Point,
} from './shapes';

type Paint = keyof Theme['page'];

export interface Layer {
  path: string;
  fill?: Paint;
  stroke?: Paint;
  weight?: number;
  opacity?: number;
  transform?: string;
}

export interface Design {
  width: number;
  height: number;
  layers: Layer[];
}

export const UNITS_PER_EM = 100;
const HALF_LINE = (MEASURE * UNITS_PER_EM) / 2;

const onBothSides = (path: string, x: number): string =>
  moved(path, x, 0) + moved(path, -x, 0);

/** A clearing for text, from one quarter of its edge. */
function clearing(quarter: string, stroke: Paint, weight: number): Layer[] {
  return [
    {
      path: fourfold(`${quarter}L0,0Z`),
      fill: 'paper',
      stroke: 'paper',
      weight: 2,
    },
    {path: fourfold(quarter), stroke, weight},
  ];
}

const CARTOUCHE =
  'M0,-70L320,-70C362,-70 380,-56 380,-36C412,-38 418,-12 448,0';
const SCROLL =
  'M58,0C76,-4 76,-54 116,-54C146,-54 152,-18 127,-15C110,-13 106,-34 121,-35';
const SCROLL_LEAVES =
  moved(leaf(0, 0, 36, 0.09), 78, 0) +
  moved(leaf(-0.11, 0, 28, 0.09), 141, -42) +
  moved(leaf(-0.39, 0, 34, 0.09), 82, -38) +
  moved(leaf(0, 0, 24, 0.11), 140, 0) +
  moved(star(4, 8, 6), 123, -33);
const TENDRIL = 'M500,-44C476,-22 458,-62 424,-54';

export const SURAH_FRAME: Design = {
  width: 2 * HALF_LINE + 8,
  height: 176,
  layers: [
    {
      path: rectangle(HALF_LINE, 83),
      fill: 'ornamentWash',
      stroke: 'ornament',
      weight: 6,
    },
    {path: rectangle(HALF_LINE - 13, 70), stroke: 'ornament', weight: 2.5},
    ...clearing(CARTOUCHE, 'ornament', 4),
    {
      path: onBothSides(fourfold(SCROLL), 642) + fourfold(TENDRIL),
      stroke: 'ornament',
      weight: 3.5,
    },
    {
      path: onBothSides(roundel(12, 58), 642),
      fill: 'paper',
      stroke: 'ornament',
      weight: 4,
    },
    {
      path:
        onBothSides(
          flower(8, 42) + star(4, 6, 5) + fourfold(SCROLL_LEAVES),
          642,
        ) + fourfold(moved(leaf(0.5, 0, 32, 0.09), 426, -54)),
      fill: 'ornament',
    },
  ],
};

/** The ruled border of a page that has room for one. */
export function ruledBorder(height: number): Design {
  const [x, y] = [HALF_LINE + 92, height / 2 - 74];
  const atCorners = (path: string): string =>
    onBothSides(moved(path, 0, y) + moved(path, 0, -y), x);
  return {
    width: 2 * x + 100,
    height,
    layers: [
      {path: rectangle(x, y), stroke: 'ornamentWash', weight: 36},
      {path: rectangle(x + 18, y + 18), stroke: 'ornament', weight: 5},
      {path: rectangle(x - 18, y - 18), stroke: 'ornament', weight: 2.5},
      {
        path: atCorners(roundel(8, 44)),
        fill: 'paper',
        stroke: 'ornament',
        weight: 3.5,
      },
      {path: atCorners(flower(8, 30)), fill: 'ornament'},
    ],
  };
}

/** Eight-pointed stars that touch at their tips and fill a rectangle exactly. */
function starLattice(x: number, y: number): {stars: string; hearts: string} {
  const columns = 11;
  const step = (2 * x) / columns;
  const rows = Math.floor((2 * y) / step);
  const centres = Array.from({length: rows * columns}, (_, index): Point => [
    ((index % columns) + 0.5) * step - x,
    (Math.floor(index / columns) + 0.5) * ((2 * y) / rows) - y,
  ]);
  return {
    stars: stamped(star(8, step / 2, step * 0.383), centres),
    hearts: stamped(star(4, step * 0.2, step * 0.07), centres),
  };
}

/** The lapis and gold around the first two pages: an arch for the text, with a heading above it and a rosette below. */
export function illumination(height: number): Design {
  const [x, y] = [HALF_LINE + 10, height / 2 - 30];
  const band = height * OPENING_HEADING;
  const [shoulder, tip] = [height * 0.19, band - 130];
  const arch = (inset: number): string => {
    const at = (across: number, up: number): string =>
      `${Math.round((730 - inset) * across)},${-Math.round(shoulder + (tip - 1.5 * inset - shoulder) * up)}`;
    return `M${at(0, 1)}C${at(0.08, 0.8)} ${at(0.36, 0.92)} ${at(0.42, 0.66)}C${at(0.6, 0.74)} ${at(0.76, 0.6)} ${at(0.77, 0.38)}C${at(0.92, 0.38)} ${at(1, 0.22)} ${at(1, 0)}L${730 - inset},0`;
  };
  const {stars, hearts} = starLattice(x - 34, y - 34);
  const bands = [-band, band].flatMap(down =>
    SURAH_FRAME.layers.map(layer => ({
      ...layer,
      transform: `translate(0 ${down}) scale(${(x - 34) / HALF_LINE})`,
    })),
  );
  return {
    width: 2 * x + 10,
    height,
    layers: [
      {path: rectangle(x, y), fill: 'gilt', stroke: 'ornament', weight: 5},
      {path: rectangle(x - 17, y - 17), stroke: 'lapis', weight: 4},
      {path: rectangle(x - 34, y - 34), fill: 'lapis'},
      {path: stars, stroke: 'gilt', weight: 3.5, opacity: 0.75},
      {path: hearts, fill: 'gilt'},
      {path: fourfold(arch(0)), stroke: 'lapis', weight: 56},
      ...clearing(arch(0), 'gilt', 20),
      {path: fourfold(arch(26)), stroke: 'ornament', weight: 2.5},
      ...bands,
      {
        path: moved(
          flower(8, 44) +
            onBothSides(flower(8, 30), 120) +
            onBothSides(flower(4, 20), 215),
          0,
          band,
        ),
        fill: 'ornament',
      },
    ],
  };
}
