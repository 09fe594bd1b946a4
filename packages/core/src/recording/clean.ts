import type { GpxTrack } from "../gpx/collector";
import { stepM } from "../track/length";
import { MAX_TRACK_POINTS, type TrackLine, type TrackPoint } from "../track/schema";
import { apartM, type Fix, median, planeAround, secondsBetween } from "./fix";
import { withoutJitter } from "./jitter";
import { withoutOutliers } from "./outliers";

/** A whole day, cleaned. It has no more points than one leg may, so it can be cut anywhere. */
export type Recording = TrackLine & {
  /** When each point was reached, in milliseconds since 1970. */
  times: (number | null)[];
  /** When it was left, which is later where the party waited. */
  leavingTimes: (number | null)[];
  /** The first of the file's points that each stands for. */
  sourceIndexes: number[];
  /** The length recorded up to each point, without the gaps. */
  alongM: number[];
};

const SAMPLES = 1000;
const MAX_GAPS = 1000;
/** A receiver that logs every few seconds, then is silent this long and this far, has lost the sky. */
const SILENCE = { usualSeconds: 10, seconds: 120, metres: 50 };

function usual(fixes: readonly Fix[], measure: (from: Fix, to: Fix) => number | null): number | undefined {
  const values: number[] = [];
  for (let at = 1; at < fixes.length; at += Math.ceil(fixes.length / SAMPLES)) {
    const value = measure(fixes[at - 1] as Fix, fixes[at] as Fix);
    if (value !== null) values.push(value);
  }
  return median(values);
}

/** The file's own gaps, and those that it joins with a straight line. Of very many, the widest. */
function splitAtGaps(fixes: readonly Fix[], breaks: readonly number[]): Fix[][] {
  const logsOften = (usual(fixes, secondsBetween) ?? Number.POSITIVE_INFINITY) <= SILENCE.usualSeconds;
  const gaps: { at: number; metres: number }[] = [];
  let nextBreak = 0;
  for (let at = 1; at < fixes.length; at++) {
    const from = fixes[at - 1] as Fix;
    const to = fixes[at] as Fix;
    const firstBreak = nextBreak;
    while ((breaks[nextBreak] ?? Number.POSITIVE_INFINITY) <= to.source) nextBreak++;
    const silent =
      logsOften && (secondsBetween(from, to) ?? 0) > SILENCE.seconds && apartM(from, to) > SILENCE.metres;
    if (silent || nextBreak > firstBreak) gaps.push({ at, metres: apartM(from, to) });
  }
  const widest = gaps.sort((a, b) => b.metres - a.metres).slice(0, MAX_GAPS);
  const starts = [0, ...widest.map(({ at }) => at).sort((a, b) => a - b)];
  return starts.map((start, index) => fixes.slice(start, starts[index + 1]));
}

/** The slow step, done once for a file, so that moving a cut only slices its result. */
export function cleanRecording({ points, breaks, times }: Omit<GpxTrack, "waypoints">): Recording {
  const plane = planeAround(points[points.length >> 1] as TrackPoint);
  const recorded = points.map((point, index) => plane.toFix(point, index, times[index] ?? null));
  const trusted = withoutOutliers(recorded, usual(recorded, apartM) ?? 0);
  let parts = splitAtGaps(trusted, breaks).map((part) => withoutJitter(part));
  for (let finestStepM = 4; parts.flat().length > MAX_TRACK_POINTS; finestStepM *= 2) {
    parts = parts.map((part) => withoutJitter(part, finestStepM));
  }

  const recording: Recording = {
    points: [],
    breaks: [],
    times: [],
    leavingTimes: [],
    sourceIndexes: [],
    alongM: [],
  };
  let alongM = 0;
  for (const part of parts) {
    if (recording.points.length > 0) recording.breaks.push(recording.points.length);
    let previous: TrackPoint | undefined;
    for (const fix of part) {
      const point = plane.toPoint(fix);
      alongM += previous ? stepM(previous, point) : 0;
      previous = point;
      recording.points.push(point);
      recording.times.push(fix.time);
      recording.leavingTimes.push(fix.until);
      recording.sourceIndexes.push(fix.source);
      recording.alongM.push(alongM);
    }
  }
  return recording;
}
