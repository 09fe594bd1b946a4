import type { LatLng } from "../geo/position";
import { stepM } from "../track/length";
import type { Recording } from "./clean";

/** The indexes, in a recording's points, of the canyon's start and end. */
export type Cuts = [start: number, end: number];

/** Between the pace of a canyon, with its waits at each rope, and that of a walk. */
const DIVIDING_SPEED = 0.55;
/** A longer stop is lunch or changing clothes, and says no more about where it happened. */
const LONGEST_WAIT_S = 300;
/** So near either end, people wait by the car. */
const CAR_PARK_M = 50;
/** A metre climbed takes about as long as this many on the flat, so a slow climb is still a walk. */
const CLIMB_EFFORT = 6;
const SLOPE_SPAN_M = 40;
const LEAST_DROP_M = 10;
/** A place further than this from the recording is not on it. */
const PASSING_M = 150;
/** A receiver's error, by which two passes along one path differ. */
const SAME_PATH_M = 25;

/** The run of steps with the greatest sum. Step `at` leads to point `at`. */
function bestRun(count: number, score: (at: number) => number): Cuts | null {
  let best: Cuts | null = null;
  let [bestSum, sum, start] = [0, 0, 0];
  for (let at = 1; at < count; at++) {
    sum += score(at);
    if (sum <= 0) [sum, start] = [0, at];
    else if (sum > bestSum) [bestSum, best] = [sum, [start, at]];
  }
  return best;
}

/** The slope at each point, taken over enough ground to drown the noise of the heights. */
function slopes({ points, alongM }: Recording): number[] {
  let [behind, ahead] = [0, 0];
  return alongM.map((along) => {
    while ((alongM[behind + 1] as number) < along - SLOPE_SPAN_M) behind++;
    while (ahead < alongM.length - 1 && (alongM[ahead] as number) < along + SLOPE_SPAN_M) ahead++;
    const rise = (points[ahead]?.ele ?? Number.NaN) - (points[behind]?.ele ?? Number.NaN);
    return rise / Math.max(SLOPE_SPAN_M, (alongM[ahead] as number) - (alongM[behind] as number)) || 0;
  });
}

/** The canyon is where the party is slow without climbing. Height alone fails when the approach goes down too. */
function slowStretch(recording: Recording): Cuts | null {
  const { times, alongM } = recording;
  const totalM = alongM.at(-1) ?? 0;
  const slope = slopes(recording);
  const run = bestRun(times.length, (at) => {
    const [from, to, along] = [times[at - 1], times[at], alongM[at] as number];
    if (from == null || to == null || to < from) return 0;
    const byCar = along < CAR_PARK_M || along > totalM - CAR_PARK_M;
    const effortM = (along - (alongM[at - 1] as number)) * (1 + CLIMB_EFFORT * Math.max(0, slope[at] ?? 0));
    return byCar ? 0 : Math.min((to - from) / 1000, LONGEST_WAIT_S) - effortM / DIVIDING_SPEED;
  });
  // A few slow metres are a rest on a day whose pace tells nothing.
  return run && (alongM[run[1]] as number) - (alongM[run[0]] as number) > totalM / 50 ? run : null;
}

/** The steep part of the day's greatest loss of height. */
function steepStretch({ points, alongM }: Recording): Cuts | null {
  let known = points.find(({ ele }) => ele !== undefined)?.ele ?? 0;
  const heights = points.map(({ ele }) => {
    known = ele ?? known;
    return known;
  });
  const change = (values: number[], from: number, to: number): number =>
    (values[to] as number) - (values[from] as number);
  const loss = bestRun(points.length, (at) => change(heights, at, at - 1));
  if (!loss || -change(heights, ...loss) < LEAST_DROP_M) return null;
  const gentleSlope = (0.6 * -change(heights, ...loss)) / Math.max(1, change(alongM, ...loss));
  return bestRun(
    points.length,
    (at) => change(heights, at, at - 1) - gentleSlope * change(alongM, at - 1, at),
  );
}

/** The canyon's start and end, where they are known apart from the recording. */
export type Ends = Partial<Record<"start" | "end", LatLng | null>>;

/** `rough` when a cut rests on neither a known place nor the party's pace. */
type Proposal = { cuts: Cuts; rough: boolean };

/** Where the recording passes a place, from `first` on. Of several passes, the one nearest to the guess. */
function passing({ points }: Recording, place: LatLng, first: number, guess: number): number | undefined {
  const awayM = points.map((point, at) => (at < first ? Number.POSITIVE_INFINITY : stepM(place, point)));
  const nearestM = awayM.reduce((a, b) => Math.min(a, b));
  if (nearestM > PASSING_M) return undefined;
  const passes: number[] = [];
  let isPassing = false;
  awayM.forEach((metres, at) => {
    const isNear = metres <= nearestM + SAME_PATH_M;
    if (isNear && !isPassing) passes.push(at);
    else if (isNear && metres < (awayM[passes.at(-1) as number] as number)) passes[passes.length - 1] = at;
    isPassing = isNear;
  });
  return passes.reduce((a, b) => (Math.abs(a - guess) <= Math.abs(b - guess) ? a : b));
}

/** A first guess for the author to move: at the known ends, else by pace, else by height, else the middle third. */
export function proposeCuts(recording: Recording, { start, end }: Ends = {}): Proposal {
  const last = recording.points.length - 1;
  const byPace = slowStretch(recording);
  const guess = byPace ?? steepStretch(recording) ?? [Math.floor(last / 3), Math.ceil((last * 2) / 3)];
  const from = start ? passing(recording, start, 0, guess[0]) : undefined;
  const to = end ? passing(recording, end, (from ?? 0) + 1, guess[1]) : undefined;
  const cuts: Cuts = [from ?? guess[0], to ?? guess[1]];
  // A guess on the wrong side of a known end is worth nothing.
  if (cuts[0] >= cuts[1])
    return { cuts: to === undefined ? [Math.min(cuts[0], last - 1), last] : [0, to], rough: true };
  return { cuts, rough: !byPace && (from === undefined || to === undefined) };
}
