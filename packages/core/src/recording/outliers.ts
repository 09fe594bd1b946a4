import { apartM, type Fix, secondsBetween } from "./fix";

const LEAP_M = 30;
/** Faster than anyone covers `LEAP_M` on foot. */
const LEAP_SPEED = 6;
/** Without times, a leap is a step this many times the usual one, in a recording this dense. */
const LEAP_RATIO = 6;
const DENSE_STEP_M = 8;
/** How many fixes a receiver may stay wrong for. */
const LONGEST_EXCURSION = 60;
const COLD_START_M = 300;
const COLD_START_SPEED = 60;

/** Without the fixes that a reflected signal threw far off: a leap away, then a leap back. */
export function withoutOutliers(fixes: readonly Fix[], usualStepM: number): Fix[] {
  function isLeap(from: Fix, to: Fix, leastM = LEAP_M, speed = LEAP_SPEED): boolean {
    const metres = apartM(from, to);
    if (metres <= leastM) return false;
    const seconds = secondsBetween(from, to);
    if (seconds !== null) return metres > speed * seconds && metres > usualStepM * 2;
    return usualStepM < DENSE_STEP_M && metres > usualStepM * LEAP_RATIO;
  }

  /** The first fix after an excursion that starts at `at`. */
  function comeback(from: Fix, at: number): number | undefined {
    const leapM = apartM(from, fixes[at] as Fix);
    const end = Math.min(fixes.length, at + LONGEST_EXCURSION);
    for (let next = at + 1; next < end; next++) {
      const fix = fixes[next] as Fix;
      if (isLeap(fixes[next - 1] as Fix, fix, LEAP_M / 2) && apartM(from, fix) < leapM / 2) return next;
    }
    return undefined;
  }

  let kept: Fix[] = [];
  for (let at = 0; at < fixes.length; at++) {
    const last = kept.at(-1);
    const fix = fixes[at] as Fix;
    if (last && isLeap(last, fix)) {
      const back = comeback(last, at);
      if (back !== undefined) at = back;
      else if (isLeap(last, fix, COLD_START_M, COLD_START_SPEED)) {
        // At either end there is no way back to wait for. A receiver often starts where it was last switched off.
        const remaining = fixes.length - at;
        if (at < LONGEST_EXCURSION && at < remaining) kept = [];
        else if (remaining < LONGEST_EXCURSION) break;
      }
    }
    kept.push(fixes[at] as Fix);
  }
  return kept;
}
