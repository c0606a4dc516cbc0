/** The figures that the ornaments are made of, as SVG paths about the origin. Each point is written "x,y". */
export type Point = [x: number, y: number];

const TURN = 2 * Math.PI;
const POINT = /(-?[\d.]+),(-?[\d.]+)/g;

const written = ([x, y]: Point): string =>
  `${Math.round(x * 10) / 10},${Math.round(y * 10) / 10}`;

const polar = (radius: number, turns: number): string =>
  written([radius * Math.cos(turns * TURN), radius * Math.sin(turns * TURN)]);

function mapped(path: string, map: (x: number, y: number) => Point): string {
  return path.replace(POINT, (_, x, y) => written(map(Number(x), Number(y))));
}

export function repeated(
  count: number,
  draw: (index: number) => string,
): string {
  return Array.from({length: count}, (_, index) => draw(index)).join('');
}

export function moved(path: string, right: number, down: number): string {
  return mapped(path, (x, y) => [x + right, y + down]);
}

/** A path with its reflections in both axes. */
export function fourfold(path: string): string {
  const half = path + mapped(path, (x, y) => [-x, y]);
  return half + mapped(half, (x, y) => [x, -y]);
}

/** A polygon at each of many centres. It is worked out once, as steps from its centre. */
export function stamped(polygon: string, centres: Point[]): string {
  let [lastX, lastY] = [0, 0];
  const steps = mapped(polygon, (x, y) => {
    const step: Point = [x - lastX, y - lastY];
    [lastX, lastY] = [x, y];
    return step;
  }).toLowerCase();
  return centres.map(centre => `M${written(centre)}${steps}`).join('');
}

export function rectangle(x: number, y: number): string {
  return `M${-x},${-y} ${x},${-y} ${x},${y} ${-x},${y}Z`;
}

export function star(points: number, outer: number, inner: number): string {
  return `M${repeated(2 * points, index => `${polar(index % 2 ? inner : outer, index / (2 * points))} `)}Z`;
}

/** A circle with a scalloped edge. */
export function roundel(lobes: number, radius: number): string {
  const at = (reach: number, lobe: number): string =>
    polar(reach * radius, (lobe + 0.5) / lobes);
  return `M${at(0.88, 0)}${repeated(lobes, lobe => `C${at(1.06, lobe + 0.15)} ${at(1.06, lobe + 0.85)} ${at(0.88, lobe + 1)}`)}Z`;
}

/** A leaf that points away from the origin. Its breadth is a share of a turn. */
export function leaf(
  turns: number,
  from: number,
  to: number,
  breadth: number,
): string {
  const side = (sign: number): string =>
    polar(from + (to - from) * 0.68, turns + sign * breadth);
  return `M${polar(from, turns)}Q${side(1)} ${polar(to, turns)}Q${side(-1)} ${polar(from, turns)}Z`;
}

export function flower(petals: number, radius: number): string {
  return repeated(petals, petal =>
    leaf(petal / petals, radius * 0.2, radius, 0.6 / petals),
  );
}
