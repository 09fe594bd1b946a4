import type { LatLng, Route } from "@canyon-topo/core";
import { METRES_PER_FOOT } from "@canyon-topo/core";
import {
  type Asked,
  createRoad,
  mayAskAgain,
  nextTurn,
  type Road,
  reduceDrive,
  STAGES,
  startDrive,
  type TimedFix,
  tickDrive,
} from "@canyon-topo/core/navigation";
import { isTemporary } from "@/api/failure";
import { currentWords, type Words } from "@/i18n/words";
import { type Guidance, type Guide, type Show, say } from "./guidanceState";
import { keepRoute, keptRoutes, SAME_JOURNEY_M } from "./keptRoutes";
import { serverRouter } from "./router";

const RETRY_MS = 15_000;
/** A stored route keeps quiet this long, so that a new one does not say the same turn over it. */
const QUICK_ANSWER_MS = 1000;

/** Rounded as a passenger would say it: a figure that changes at every fix cannot be read at the wheel. */
export function roundedDistance(metres: number, { measures, units }: Words): string {
  const stepM = (metres < 300 ? 10 : 50) * (units === "metric" ? 1 : 5 * METRES_PER_FOOT);
  return measures.distance(Math.round(metres / stepM) * stepM);
}

/** Starts on a route that was fetched earlier, so that a drive outlives both the signal and the app. */
export async function driveGuide(goal: LatLng, show: Show): Promise<Guide> {
  let driving: Guidance["driving"] = null;
  let routing: Guidance["routing"] = { busy: false, error: null };
  let fix: TimedFix | null = null;
  let asked: Asked | null = null;
  let spokenCue = -1;

  const kept = (await keptRoutes(goal)).map(createRoad);

  function take(road: Road | undefined): void {
    if (!road || !fix) return;
    driving = { road, drive: reduceDrive(road, startDrive(), fix) };
    spokenCue = -1;
  }

  async function ask(from: Asked): Promise<void> {
    asked = from;
    routing = { ...routing, busy: true };
    show({ routing });
    try {
      const route = await serverRouter.route(from, goal);
      take(createRoad(route));
      routing = { busy: false, error: null };
      keepRoute("latest", goal, route);
    } catch (error) {
      routing = { busy: false, error };
    }
    show({ driving, routing });
  }

  function askIfNeeded(time: number): void {
    if (!fix || routing.busy) return;
    const now = { ...fix, time };
    const isDue = asked && isTemporary(routing.error) && time - asked.time >= RETRY_MS;
    const isWanted = !driving || driving.drive.lost;
    if (!asked || (isWanted && (isDue || mayAskAgain(asked, now)))) void ask(now);
  }

  function announce(time: number): void {
    if (driving?.drive.lost) spokenCue = -1;
    const isAwaited = routing.busy && asked !== null && time - asked.time < QUICK_ANSWER_MS;
    if (!driving || isAwaited || driving.drive.astraySince !== null) return;
    const { index, step, stage, inM } = nextTurn(driving.road, driving.drive.progress.alongM);
    const cue = index * STAGES.length + STAGES.indexOf(stage);
    // Cues only rise, so that a fix that falls back repeats nothing.
    if (cue <= spokenCue) return;
    spokenCue = cue;
    const words = currentWords();
    const instruction = stepText(step, stage === "now", words);
    say(
      stage === "now"
        ? instruction
        : words.t("navigate.drive.inDistance", { distance: roundedDistance(inM, words), instruction }),
    );
  }

  function settle(time: number): void {
    show({ driving });
    askIfNeeded(time);
    announce(time);
  }

  return {
    onFix(latest) {
      fix = latest;
      if (driving) driving = { ...driving, drive: reduceDrive(driving.road, driving.drive, latest) };
      else take(kept.find(({ line }) => line.passesNear(latest, 0)[0].offM <= SAME_JOURNEY_M));
      settle(latest.time);
    },
    onTick(time) {
      driving &&= { ...driving, drive: tickDrive(driving.drive, time) };
      settle(time);
    },
    askAgain: () => void (fix && !routing.busy && ask({ ...fix, time: Date.now() })),
  };
}

/** The engine's last instruction says "you have arrived", which is wrong while that is still ahead. */
export function stepText(step: Route["steps"][number], isThere: boolean, { t }: Words): string {
  return step.maneuver.type === "arrive" && !isThere ? t("navigate.drive.arrivalAhead") : step.instruction;
}
