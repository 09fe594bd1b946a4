import { stepM } from "./length";
import { inOutingOrder, type Segment, type TrackLine, type TrackPoint } from "./schema";

export type ProfilePoint = Required<TrackPoint> & { alongM: number };

export type LegProfile = {
  segment: Segment;
  /** Stretches of known height. Between them, nothing was recorded. */
  runs: ProfilePoint[][];
  /** Null when heights are missing for more than a tenth of the leg. */
  change: { climbM: number; lossM: number } | null;
};

/** The legs end to end, gaps included. `heights` is null when no height is known. */
export type Profile = { legs: LegProfile[]; totalM: number; heights: { lowM: number; highM: number } | null };

/** Some devices give a height only every few points. */
const LONGEST_BRIDGE_M = 100;
/** A GPS height wanders by about this much, which would add up to a climb on level ground. */
const HEIGHT_NOISE_M = 8;

/** The change that counts at each height: a rise or fall does so once it is clearly more than noise. */
export function heightSteps(heights: readonly number[]): number[] {
  let [reached = 0] = heights;
  let direction = 0;
  return heights.map((height) => {
    const step = height - reached;
    if (Math.sign(step) !== direction && Math.abs(step) < HEIGHT_NOISE_M) return 0;
    [reached, direction] = [height, Math.sign(step)];
    return step;
  });
}

function heightChange(heights: number[]): NonNullable<LegProfile["change"]> {
  let [climbM, lossM] = [0, 0];
  for (const step of heightSteps(heights)) {
    if (step > 0) climbM += step;
    else lossM -= step;
  }
  return { climbM, lossM };
}

function measure(
  { points, breaks }: TrackLine,
  startM: number,
): { runs: ProfilePoint[][]; endM: number; knownShare: number } {
  const starts = new Set(breaks);
  const runs: ProfilePoint[][] = [];
  let [alongM, recordedM, knownM] = [startM, 0, 0];
  let last: ProfilePoint | undefined;
  points.forEach((point, index) => {
    const before = points[index - 1];
    const step = before ? stepM(before, point) : 0;
    alongM += step;
    if (starts.has(index)) last = undefined;
    else recordedM += step;
    if (point.ele === undefined) return;
    if (last && (before?.ele !== undefined || alongM - last.alongM <= LONGEST_BRIDGE_M))
      knownM += alongM - last.alongM;
    else runs.push([]);
    last = { lat: point.lat, lng: point.lng, ele: point.ele, alongM };
    runs.at(-1)?.push(last);
  });
  return { runs, endM: alongM, knownShare: knownM / recordedM };
}

export function elevationProfile(tracks: readonly (TrackLine & { segment: Segment })[]): Profile {
  let [totalM, lowM, highM] = [0, Number.POSITIVE_INFINITY, Number.NEGATIVE_INFINITY];
  const legs = inOutingOrder(tracks).map((track): LegProfile => {
    const { segment } = track;
    const { runs, endM, knownShare } = measure(track, totalM);
    totalM = endM;
    const heights = runs.flat().map(({ ele }) => ele);
    // Apps that know no height often write 0 for every point.
    if (heights.every((height) => height === 0)) return { segment, runs: [], change: null };
    for (const height of heights) [lowM, highM] = [Math.min(lowM, height), Math.max(highM, height)];
    return { segment, runs, change: knownShare >= 0.9 ? heightChange(heights) : null };
  });
  return { legs, totalM, heights: lowM <= highM && totalM > 0 ? { lowM, highM } : null };
}

/** At most the highest and the lowest point of each `columnM`, and both ends: all that a chart can show. */
export function thinRun(run: readonly ProfilePoint[], columnM: number): ProfilePoint[] {
  const columns = new Map<number, [low: ProfilePoint, high: ProfilePoint]>();
  for (const point of run) {
    const column = Math.floor(point.alongM / columnM);
    const [low, high] = columns.get(column) ?? [point, point];
    columns.set(column, [point.ele < low.ele ? point : low, point.ele > high.ele ? point : high]);
  }
  const kept = new Set([run[0], ...[...columns.values()].flat(), run.at(-1)]);
  return run.filter((point) => kept.has(point));
}
