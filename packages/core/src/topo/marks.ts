import type { Font } from "./wrap";

/** What a colour is for. The screen and the printer each choose their own. */
export type Ink =
  | "paper"
  | "text"
  | "muted"
  | "faint"
  | "rock"
  | "strata"
  | "edge"
  | "water"
  | "shallows"
  | "rope"
  | "primary"
  | "onPrimary"
  | "badge"
  | "escape"
  | "escapeFill"
  | "caution"
  | "cautionFill"
  | "danger"
  | "alarm"
  | "onAlarm";

export type Point = readonly [x: number, y: number];
export type Stroke = { stroke: Ink; width: number; dash?: string };

/** An SVG path, with round caps and joins. */
export type Shape = { d: string; fill?: Ink; transform?: string } & Partial<Stroke>;

/** Text already broken into lines, in the box that it may fill. */
export type Label = Font & {
  x: number;
  y: number;
  width: number;
  lines: string[];
  lineHeight: number;
  ink: Ink;
  /** Only on paper. */
  flushRight?: boolean;
};

/** Shapes are painted in order, and labels over them. */
export type Picture = { shapes: Shape[]; labels: Label[] };

const tenths = (value: number): number => Math.round(value * 10) / 10;
const pair = ([x, y]: Point): string => `${tenths(x)} ${tenths(y)}`;
const path = (points: readonly Point[]): string => `M${points.map(pair).join("L")}`;

export const line = (points: readonly Point[], stroke: Stroke): Shape => ({ d: path(points), ...stroke });
export const area = (points: readonly Point[], fill: Ink): Shape => ({ d: `${path(points)}Z`, fill });

export function disc([x, y]: Point, radius: number, fill: Ink): Shape {
  const half = `a${radius} ${radius} 0 1 0`;
  return { d: `M${pair([x - radius, y])}${half} ${2 * radius} 0${half} ${-2 * radius} 0`, fill };
}

export function box([x, y]: Point, width: number, height: number, radius: number, fill: Ink): Shape {
  const [across, down] = [tenths(width - 2 * radius), tenths(height - 2 * radius)];
  const corner = (dx: number, dy: number): string =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const d = `M${pair([x + radius, y])}h${across}${corner(1, 1)}v${down}${corner(-1, 1)}h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}Z`;
  return { d, fill };
}

/** A 24 × 24 icon, centred on a point. */
export function icon(d: string, [x, y]: Point, size: number, fill: Ink): Shape {
  const scale = (size / 24).toFixed(3);
  return { d, fill, transform: `translate(${pair([x - size / 2, y - size / 2])}) scale(${scale})` };
}

/** A cubic Bézier curve as points, so that it can be part of an outline that is hatched. */
export function curve(from: Point, a: Point, b: Point, to: Point): Point[] {
  const steps = 12;
  return Array.from({ length: steps + 1 }, (_, step) => {
    const t = step / steps;
    const u = 1 - t;
    const along = (axis: 0 | 1): number =>
      u * u * u * from[axis] + 3 * u * u * t * a[axis] + 3 * u * t * t * b[axis] + t * t * t * to[axis];
    return [along(0), along(1)];
  });
}

export const shift = (points: readonly Point[], dx: number, dy: number): Point[] =>
  points.map(([x, y]) => [x + dx, y + dy]);

export const HATCH_SPACING = 11;

/** Rising lines across an outline. `top` is the outline's place in the drawing, so that rows' lines meet. */
export function hatch(outline: readonly Point[], top: number): Shape {
  const rise = 0.6;
  const level = ([x, y]: Point): number => ((top % HATCH_SPACING) + y + x * rise) / HATCH_SPACING + 0.01;
  const crossings = new Map<number, Point[]>();
  outline.forEach((from, index) => {
    const to = outline[(index + 1) % outline.length] ?? from;
    const [a, b] = [level(from), level(to)];
    for (let stratum = Math.ceil(Math.min(a, b)); stratum < Math.max(a, b); stratum++) {
      const share = (stratum - a) / (b - a);
      const point: Point = [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
      crossings.set(stratum, [...(crossings.get(stratum) ?? []), point]);
    }
  });
  const strokes = [...crossings.values()].flatMap((points) =>
    points.sort((a, b) => a[0] - b[0]).map((point, index) => (index % 2 ? "L" : "M") + pair(point)),
  );
  return { d: strokes.join(""), stroke: "strata", width: 1 };
}
