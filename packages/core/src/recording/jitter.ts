import { type Fix, merge } from "./fix";

/** Detail finer than this is beyond a receiver, jagged or not. */
const FINEST_STEP_M = 2;
/** Steps longer than this are real progress, however they turn. */
const COARSEST_STEP_M = 25;
/** The turns on each side of a step that are weighed with it, so that one hairpin is outvoted. */
const NEIGHBOURS = 4;
const MAX_PASSES = 24;

/** The mean cosine of the turns below which steps of this length are jitter: real paths turn little in a short way. */
function leastStraightness(stepM: number): number {
  return 0.95 - (0.5 * stepM) / COARSEST_STEP_M;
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
    if (!isJitter && step < COARSEST_STEP_M) {
      const first = Math.max(0, at - NEIGHBOURS);
      const last = Math.min(count - 1, at + NEIGHBOURS);
      const straightness = ((cosines[last] as number) - (cosines[first] as number)) / (last - first);
      isJitter = straightness < leastStraightness(step);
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
