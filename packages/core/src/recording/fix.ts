import CheapRuler from "cheap-ruler";
import type { TrackPoint } from "../track/schema";

/** One recorded point, or the mean of several in a row, in metres east and north of the day's origin. */
export type Fix = {
  x: number;
  y: number;
  ele: number | undefined;
  /** How many recorded points it stands for. */
  weight: number;
  /** The index and time of the first of them. */
  source: number;
  time: number | null;
  /** The time of the last. */
  until: number | null;
};

type Plane = {
  toFix(point: TrackPoint, source: number, time: number | null): Fix;
  toPoint(fix: Fix): TrackPoint;
};

const wrap = (degrees: number): number => degrees - 360 * Math.round(degrees / 360);

/** A day's outing is small enough to be flat. */
export function planeAround(origin: TrackPoint): Plane {
  const ruler = new CheapRuler(Math.max(-85, Math.min(85, origin.lat)), "meters");
  const [east, north] = [ruler.distance([0, 0], [1, 0]), ruler.distance([0, 0], [0, 1])];
  return {
    toFix: ({ lat, lng, ele }, source, time) => ({
      x: wrap(lng - origin.lng) * east,
      y: (lat - origin.lat) * north,
      ele,
      weight: 1,
      source,
      time,
      until: time,
    }),
    toPoint: ({ x, y, ele }) => ({
      lat: Math.round((origin.lat + y / north) * 1e6) / 1e6,
      lng: Math.round(wrap(origin.lng + x / east) * 1e6) / 1e6,
      ...(ele !== undefined && { ele: Math.round(ele * 10) / 10 }),
    }),
  };
}

export function apartM(a: Fix, b: Fix): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

/** Null when either has no time, or the clock stood still or ran backwards. */
export function secondsBetween(from: Fix, to: Fix): number | null {
  return from.time !== null && to.time !== null && to.time > from.time ? (to.time - from.time) / 1000 : null;
}

export function merge(a: Fix, b: Fix): Fix {
  const weight = a.weight + b.weight;
  const share = b.weight / weight;
  return {
    x: a.x + (b.x - a.x) * share,
    y: a.y + (b.y - a.y) * share,
    ele: a.ele === undefined || b.ele === undefined ? (a.ele ?? b.ele) : a.ele + (b.ele - a.ele) * share,
    weight,
    source: a.source,
    time: a.time ?? b.time,
    until: b.until ?? a.until,
  };
}

export function median(values: readonly number[]): number | undefined {
  return Float64Array.from(values).sort()[values.length >> 1];
}
