import type { LatLng } from "../geo/position";
import { stepM } from "../track/length";
import type { Line, Pass } from "./line";

/** A position from the GPS. `time` is in milliseconds. */
export type TimedFix = LatLng & { accuracyM: number | null; time: number };

/** One account of where the fixes so far have led. The cheaper, the likelier. */
type Guess = { alongM: number; cost: number };

export type Progress = {
  alongM: number;
  /** The best first. Keeping the others lets a wrong choice between two switchbacks mend itself. */
  guesses: Guess[];
  fix: TimedFix | null;
};

const MAX_GUESSES = 8;
/** A pass this much further away than the nearest is not the one being walked. */
const MARGIN_M = 45;
/** GPS error wanders by about this much over this time, so fixes close in time are not fresh evidence. */
const DRIFT_M = 12;
const DRIFT_MS = 30_000;
const COST_PER_METRE_BACK = 0.08;
const COST_PER_METRE_SKIPPED = 0.06;
/** Capped, so that someone who takes a short cut is believed in the end. */
const MAX_SKIP_COST = 12;

export const startProgress = (alongM = 0): Progress => ({
  alongM,
  guesses: [{ alongM, cost: 0 }],
  fix: null,
});

/** Moves along a line by continuity, and gives the nearest place on the whole of it too. */
export function follow(line: Line, before: Progress, fix: TimedFix): { progress: Progress; nearest: Pass } {
  const passes = line.passesNear(fix, MARGIN_M);
  const movedM = before.fix ? stepM(before.fix, fix) : 0;
  const freshness = before.fix
    ? Math.min(1, Math.max((fix.time - before.fix.time) / DRIFT_MS, (movedM / MARGIN_M) ** 2))
    : 1;
  const ranked = passes
    .map(({ alongM, offM }) => {
      let cheapest = Number.POSITIVE_INFINITY;
      for (const guess of before.guesses)
        cheapest = Math.min(cheapest, guess.cost + moveCost(alongM - guess.alongM, movedM));
      return { alongM, cost: cheapest + (freshness * (offM / DRIFT_M) ** 2) / 2 };
    })
    .sort((a, b) => a.cost - b.cost);
  const best = ranked[0] as Guess;
  const guesses: Guess[] = [];
  for (const { alongM, cost } of ranked) {
    // The wiggles of a recorded track make many passes of one place, which must not crowd out the rest.
    if (guesses.length < MAX_GUESSES && guesses.every((kept) => Math.abs(kept.alongM - alongM) > DRIFT_M))
      guesses.push({ alongM, cost: cost - best.cost });
  }
  return { progress: { alongM: best.alongM, guesses, fix }, nearest: passes[0] };
}

function moveCost(advanceM: number, movedM: number): number {
  const skippedM = Math.max(0, Math.abs(advanceM) - movedM);
  const backM = Math.max(0, -advanceM);
  return Math.min(MAX_SKIP_COST, skippedM * COST_PER_METRE_SKIPPED + backM * COST_PER_METRE_BACK);
}
