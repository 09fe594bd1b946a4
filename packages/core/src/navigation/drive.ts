import type { LatLng } from "../geo/position";
import type { Route, RouteStep } from "../route/schema";
import { stepM } from "../track/length";
import { follow, type Progress, startProgress, type TimedFix } from "./follow";
import { createLine, type Line } from "./line";
import { isUsable, OFF_TRACK_M } from "./offTrack";

export type Road = {
  route: Route;
  points: LatLng[];
  line: Line;
  /** Where each step's manoeuvre is along the line. */
  turnsM: number[];
};

export type Drive = {
  progress: Progress;
  furthestM: number;
  /** Since when the car has been off the route, or going back along it. */
  astraySince: number | null;
  /** Astray for long enough to need a new route. */
  lost: boolean;
  arrived: boolean;
};

export const STAGES = ["far", "soon", "now"] as const;

export type NextTurn = {
  index: number;
  step: RouteStep;
  inM: number;
  /** How pressing it is at this road's speed. A turn is spoken once at each stage. */
  stage: (typeof STAGES)[number];
  remainingM: number;
  remainingS: number;
};

/** Where and when a route was last asked for. */
export type Asked = LatLng & { time: number };

const LOST_AFTER_MS = 4000;
const WRONG_WAY_M = 100;
const ARRIVAL_M = 40;
/** A turn stays on screen until it is this far behind, since a fix may run ahead of the car. */
const TURN_PASSED_M = 10;
const ROUNDABOUT_M = 80;
const ASK_AGAIN_MS = 10_000;
const ASK_AGAIN_M = 50;

const positionOf = ([lng, lat]: readonly [number, number]): LatLng => ({ lat, lng });

export function createRoad(route: Route): Road {
  const points = route.geometry.coordinates.map(positionOf);
  const line = createLine(points);
  let expectedM = 0;
  const turnsM = route.steps.map(({ maneuver, distance }) => {
    // A route can cross one junction twice: the steps' own lengths say which time is meant.
    const alongM = line
      .passesNear(positionOf(maneuver.location), 5)
      .map((pass) => pass.alongM)
      .reduce((best, other) => (Math.abs(other - expectedM) < Math.abs(best - expectedM) ? other : best));
    expectedM = alongM + distance;
    return alongM;
  });
  return { route, points, line, turnsM };
}

export function startDrive(alongM = 0): Drive {
  return {
    progress: startProgress(alongM),
    furthestM: alongM,
    astraySince: null,
    lost: false,
    arrived: false,
  };
}

const isLostAt = (time: number, astraySince: number | null): boolean =>
  astraySince !== null && time - astraySince >= LOST_AFTER_MS;

export function reduceDrive({ line }: Road, before: Drive, fix: TimedFix): Drive {
  const { progress, nearest } = follow(line, before.progress, fix);
  if (!isUsable(nearest.offM, fix.accuracyM)) return before;
  const isOnRoute = nearest.offM <= OFF_TRACK_M;
  const remainingM = line.lengthM - progress.alongM;
  const arrived = isOnRoute ? remainingM <= (before.arrived ? WRONG_WAY_M : ARRIVAL_M) : before.arrived;
  const isAstray = !arrived && (!isOnRoute || before.furthestM - progress.alongM > WRONG_WAY_M);
  const astraySince = isAstray ? (before.astraySince ?? fix.time) : null;
  const lost = isLostAt(fix.time, astraySince);
  if (!isOnRoute) return { ...before, astraySince, lost };
  // With no new route to be had, someone who went back and turned round again is on this one from there.
  const hasTurnedRound = before.lost && progress.alongM > before.progress.alongM + TURN_PASSED_M / 2;
  if (hasTurnedRound) return { ...startDrive(progress.alongM), progress, arrived };
  return { progress, furthestM: Math.max(before.furthestM, progress.alongM), astraySince, lost, arrived };
}

/** Lets time pass for a car that has stopped off the route and gets no new fix. */
export function tickDrive(drive: Drive, time: number): Drive {
  return isLostAt(time, drive.astraySince) && !drive.lost ? { ...drive, lost: true } : drive;
}

/** Asking again from the same spot would give the same route, as it does from a house far from the road. */
export function mayAskAgain(asked: Asked | null, now: Asked): boolean {
  return !asked || (now.time - asked.time >= ASK_AGAIN_MS && stepM(asked, now) >= ASK_AGAIN_M);
}

export const isRoundabout = ({ maneuver }: RouteStep): boolean => /roundabout|rotary/.test(maneuver.type);

/** A roundabout's step begins at its entry, and the exit's number is needed all the way round. */
const lastsM = (step: RouteStep): number =>
  isRoundabout(step) ? Math.max(TURN_PASSED_M, Math.min(ROUNDABOUT_M, step.distance / 2)) : TURN_PASSED_M;

export function nextTurn({ route: { steps }, line, turnsM }: Road, alongM: number): NextTurn {
  const ahead = steps.findIndex((step, at) => at > 0 && (turnsM[at] as number) + lastsM(step) > alongM);
  const index = ahead === -1 ? steps.length - 1 : ahead;
  const inM = Math.max(0, (turnsM[index] as number) - alongM);
  const current = steps[index - 1];
  const speed = current && current.duration > 0 ? current.distance / current.duration : 0;
  const isWithin = (seconds: number, atLeastM: number): boolean => inM <= Math.max(atLeastM, speed * seconds);
  // On a short road the turn is told as the road begins, and a reminder would follow on its heels.
  const isShort = current !== undefined && current.distance < 2 * Math.max(300, speed * 30);
  return {
    index,
    step: steps[index] as RouteStep,
    inM,
    stage: isWithin(7, 60) ? "now" : isShort || isWithin(30, 300) ? "soon" : "far",
    remainingM: Math.max(0, line.lengthM - alongM),
    remainingS: steps.slice(index).reduce((sum, { duration }) => sum + duration, speed > 0 ? inM / speed : 0),
  };
}
