import { stepM } from "../track/length";
import type { TimedFix } from "./follow";
import { isWeak } from "./offTrack";

const WALKING_M_PER_S = 1;

/**
 * The fix to give a rescuer. When the satellites are lost, a phone falls back on mobile masts: the fix before
 * is kept while it agrees with the new one and, with all the walking since, is still the tighter of the two.
 */
export function surerFix(before: TimedFix | null, latest: TimedFix): TimedFix {
  if (!before || before.accuracyM === null || !isWeak(latest, latest.time)) return latest;
  const reachM = before.accuracyM + (WALKING_M_PER_S * Math.abs(latest.time - before.time)) / 1000;
  return Math.max(reachM, stepM(before, latest)) < (latest.accuracyM ?? 0) ? before : latest;
}
