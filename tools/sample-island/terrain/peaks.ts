import { metresBetween, type Spot } from "../ground";
import { type Field, spotOf } from "./field";

export type Peak = { spot: Spot; heightM: number };

const APART_M = 1100;

/** The highest summits, leaving out bumps on the side of a higher one. */
export function findPeaks({ size, values }: Field, count: number): Peak[] {
  const steps = [1, size - 1, size, size + 1];
  const summits: Peak[] = [];
  values.forEach((heightM, cell) => {
    const tops = (step: number): boolean =>
      heightM > Math.max(values[cell - step] ?? 0, values[cell + step] ?? 0);
    if (heightM > 300 && steps.every(tops)) summits.push({ spot: spotOf(size, cell), heightM });
  });
  const peaks: Peak[] = [];
  for (const summit of summits.sort((a, b) => b.heightM - a.heightM)) {
    if (peaks.every(({ spot }) => metresBetween(spot, summit.spot) > APART_M)) peaks.push(summit);
  }
  return peaks.slice(0, count);
}
