import { stepM } from "../track/length";
import type { TrackLine } from "../track/schema";
import { climbAhead } from "./climb";
import { follow, type Progress, startProgress, type TimedFix } from "./follow";
import { createLine, type Line, type Pass } from "./line";
import { isUsable, type OffTrack, ON_TRACK, reduceOffTrack } from "./offTrack";

export type Trail = Line & { climbFrom(alongM: number): number | null };

export type Walk = {
  progress: Progress;
  offTrack: OffTrack;
  /** The way back to the track from the latest usable fix. */
  wayBack: { from: TimedFix; to: Pass } | null;
  /** A fix that leapt further than anyone walks. It moves the progress only if the next ones bear it out. */
  leap: { fix: TimedFix; progress: Progress } | null;
  /** Holds until the walker is well back along the track: people wander about at the end of a leg. */
  arrived: boolean;
};

export type WalkEvent = { type: "fix"; fix: TimedFix } | { type: "tick"; time: number };

export const ARRIVAL_M = 25;
const LEFT_AGAIN_M = 150;
const JITTER_M = 25;
const RUNNING_M_PER_S = 3;
/** A browser sends nothing more to someone standing still, so silence this long bears a leap out too. */
const LEAP_STANDS_MS = 2000;

export function createTrail(track: TrackLine): Trail {
  return { ...createLine(track.points), climbFrom: climbAhead(track) };
}

export function startWalk(alongM = 0): Walk {
  return { progress: startProgress(alongM), offTrack: ON_TRACK, wayBack: null, leap: null, arrived: false };
}

export function reduceWalk(trail: Trail, before: Walk, event: WalkEvent): Walk {
  const walk = event.type === "fix" ? withFix(trail, before, event.fix) : withTick(before, event.time);
  const remainingM = trail.lengthM - walk.progress.alongM;
  const isOnTrack = !walk.leap && walk.wayBack !== null && walk.wayBack.to.offM <= ARRIVAL_M;
  const arrived = isOnTrack ? remainingM <= (before.arrived ? LEFT_AGAIN_M : ARRIVAL_M) : before.arrived;
  const { weak, heardAt } = walk.offTrack;
  return { ...walk, arrived, offTrack: arrived ? { ...ON_TRACK, weak, heardAt } : walk.offTrack };
}

function withTick(walk: Walk, time: number): Walk {
  const offTrack = reduceOffTrack(walk.offTrack, { type: "tick", time });
  if (!walk.leap || time - walk.leap.fix.time < LEAP_STANDS_MS) return { ...walk, offTrack };
  return { ...walk, offTrack, progress: walk.leap.progress, leap: null };
}

function withFix(trail: Trail, walk: Walk, fix: TimedFix): Walk {
  const { time, accuracyM } = fix;
  const { progress, nearest } = follow(trail, walk.progress, fix);
  const offTrack = reduceOffTrack(walk.offTrack, { type: "fix", time, offM: nearest.offM, accuracyM });
  if (!isUsable(nearest.offM, accuracyM)) return { ...walk, offTrack };

  const seen = { ...walk, offTrack, wayBack: { from: fix, to: nearest } };
  const last = walk.progress.fix;
  if (!last || isWithinReach(last, fix)) return { ...seen, progress, leap: null };
  const leapt = walk.leap && isWithinReach(walk.leap.fix, fix) ? walk.leap.fix : fix;
  if (time - leapt.time < LEAP_STANDS_MS) return { ...seen, leap: { fix: leapt, progress } };
  return { ...seen, progress, leap: null };
}

function isWithinReach(from: TimedFix, to: TimedFix): boolean {
  return stepM(from, to) <= JITTER_M + (RUNNING_M_PER_S * (to.time - from.time)) / 1000;
}
