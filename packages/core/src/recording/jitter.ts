import { type Fix, merge } from "./fix";

/** Detail finer than this is beyond a receiver, jagged or not. */
const FINEST_STEP_M = 2;
/** A step up to this long may be averaged for each recorded point at its ends: a drawn zigzag has few. */
const STEP_PER_POINT_M = 6;
/** Steps longer than this are real progress, however they turn. */
const COARSEST_STEP_M = 60;
/** The turns on each side of a step that are weighed with it, so that one hairpin is outvoted. */
const NEIGHBOURS = 4;
const MAX_PASSES = 24;

/**
 * The mean cosine of the turns below which a step is jitter. Real paths turn little in a short way, and
 * the more points a metre of line stands for, the likelier it is that its turns are a receiver at rest.
 */
function leastStraightness(stepM: number, weight: number): number {
  return Math.min(0.95 - stepM / 50, 0.2 + weight / stepM);
}

/** Averages each step that is jitter with its neighbour, leaving the rest as it is. */
function calm(fixes: readonly Fix[], finestStepM: number): Fix[] {
  const count = fixes.length - 1;
  const steps = new Float64Array(count);
  // Running sums of the cosine of each turn, for a window's mean in one subtraction.
  const cosines = new Float64Array(count);
  let [lastX, lastY, sum] = [0, 0, 0];
  for (let at = 0; at < count; at++) {
    const from = fixes[at] as Fix;
    const to = fixes[at + 1] as Fix;
    const x = to.x - from.x;
    const y = to.y - from.y;
    const step = Math.sqrt(x * x + y * y);
    steps[at] = step;
    if (step > 0) {
      sum += (x * lastX + y * lastY) / step;
      lastX = x / step;
      lastY = y / step;
    }
    cosines[at] = sum;
  }

  const calmer: Fix[] = [];
  for (let at = 0; at <= count; at++) {
    const fix = fixes[at] as Fix;
    const step = steps[at] ?? Number.POSITIVE_INFINITY;
    let isJitter = step < finestStepM;
    const weight = fix.weight + (fixes[at + 1]?.weight ?? 0);
    if (!isJitter && step < COARSEST_STEP_M && step < STEP_PER_POINT_M * weight) {
      const first = Math.max(0, at - NEIGHBOURS);
      const last = Math.min(count - 1, at + NEIGHBOURS);
      const straightness = ((cosines[last] as number) - (cosines[first] as number)) / (last - first);
      isJitter = straightness < leastStraightness(step, weight);
    }
    calmer.push(isJitter ? merge(fix, fixes[++at] as Fix) : fix);
  }
  return calmer;
}

/**
 * Averages a line only where, and only as much as, it is jagged: an hour at a belay becomes a point, and a
 * clean path stays as it is. So the recording needs no times, and its noise need not be known or even.
 */
export function withoutJitter(fixes: Fix[], finestStepM = FINEST_STEP_M): Fix[] {
  let line = fixes;
  for (let pass = 0; pass < MAX_PASSES && line.length > 2; pass++) {
    const calmer = calm(line, finestStepM);
    if (calmer.length === line.length) break;
    line = calmer;
  }
  return line;
}
