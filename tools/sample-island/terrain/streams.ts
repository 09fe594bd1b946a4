import { between, distancesAlong, item, rounded, type Spot } from "../ground";
import type { Drainage } from "./drainage";
import { type Field, sample, spotOf } from "./field";
import { bent } from "./meander";

/** From the source downstream, to the sea or to a larger stream. `bedM` never rises. */
export type Stream = { line: Spot[]; bedM: number[]; catchmentKm2: number[]; reachesSea: boolean };

/** A stream flows where this much ground drains. */
const SOURCE_KM2 = 0.2;
const MIN_CELLS = 8;

/** The largest first. At a fork, the branch with more water keeps the stream's identity. */
export function traceStreams(heights: Field, { size, order, next, catchmentKm2 }: Drainage): Stream[] {
  const area = (cell: number): number => catchmentKm2[cell] ?? 0;
  const wet = order.filter((cell) => area(cell) >= SOURCE_KM2).sort((a, b) => area(b) - area(a));
  const courses: number[][] = [];
  const endingAt = new Map<number, number[]>();
  for (const cell of wet) {
    const into = next[cell] ?? 0;
    const course = endingAt.get(into) ?? [into];
    if (course.length === 1) courses.push(course);
    endingAt.delete(into);
    endingAt.set(cell, course);
    course.unshift(cell);
  }
  return courses
    .filter((course) => course.length >= MIN_CELLS)
    .map((course) => {
      const corners = course.map((cell) => spotOf(size, cell));
      const reachesSea = next[item(course, -1)] === -1;
      if (reachesSea) corners.push(between(item(corners, -3), item(corners, -1), 1.5));
      const line = rounded(corners, 2);
      let lowest = Infinity;
      return {
        line: line.map(bent),
        bedM: line.map((spot) => {
          lowest = Math.min(lowest, sample(heights, spot));
          return lowest;
        }),
        catchmentKm2: line.map((_spot, at) =>
          area(item(course, Math.floor((at / line.length) * course.length))),
        ),
        reachesSea,
      };
    });
}

/** The part of a stream that is `lengthM` long and ends where its bed comes down to `endM`. */
export function reachOf(stream: Stream, endM: number, lengthM: number): Stream {
  const along = distancesAlong(stream.line);
  const end = stream.bedM.findIndex((height) => height <= endM);
  const start = along.findLastIndex((metres) => metres <= item(along, end) - lengthM);
  if (start < 0) throw new Error(`The stream has no ${lengthM} m above ${endM} m`);
  const part = <Item>(list: Item[]): Item[] => list.slice(start, end + 1);
  return {
    line: part(stream.line),
    bedM: part(stream.bedM),
    catchmentKm2: part(stream.catchmentKm2),
    reachesSea: false,
  };
}
