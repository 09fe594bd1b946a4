import { type LatLng, latLngSchema, type Route, routeSchema } from "@canyon-topo/core";
import {
  type Asked,
  createRoad,
  mayAskAgain,
  nextTurn,
  reduceDrive,
  startDrive,
  type TimedFix,
  tickDrive,
} from "@canyon-topo/core/navigation";
import * as z from "zod";
import { isTemporary } from "@/api/failure";
import { currentWords, type Words } from "@/i18n/words";
import { createFolder } from "@/storage/folder";
import type { Format } from "@/storage/format";
import { type Guidance, type Guide, type Show, say } from "./guidanceState";
import { serverRouter } from "./router";

export const driveFormat: Format<{ goal: LatLng; route: Route }> = {
  name: "drive",
  version: 1,
  schema: z.object({ goal: latLngSchema, route: routeSchema }),
};
const drives = createFolder(driveFormat);
const LATEST = "latest";

const RETRY_MS = 15_000;

/** Rounded as a passenger would say it: a figure that changes at every fix cannot be read at the wheel. */
export function roundedDistance(metres: number, { measures, units }: Words): string {
  const stepM = (metres < 300 ? 10 : 50) * (units === "metric" ? 1 : 0.3048 * 5);
  return measures.distance(Math.round(metres / stepM) * stepM);
}

/** Starts on the route that was last fetched for this goal, so that a drive outlives both the signal and the app. */
export async function driveGuide(goal: LatLng, show: Show): Promise<Guide> {
  let driving: Guidance["driving"] = null;
  let routing: Guidance["routing"] = { busy: false, error: null };
  let fix: TimedFix | null = null;
  let asked: Asked | null = null;
  let spoken = new Set<string>();

  function take(route: Route): void {
    const road = createRoad(route);
    driving = { road, drive: fix ? reduceDrive(road, startDrive(), fix) : startDrive() };
    spoken = new Set();
  }

  async function ask(from: Asked): Promise<void> {
    asked = from;
    routing = { ...routing, busy: true };
    show({ routing });
    try {
      const route = await serverRouter.route(from, goal);
      take(route);
      routing = { busy: false, error: null };
      // With a full disk the drive goes on all the same.
      drives.write(LATEST, { goal, route }).catch(() => {});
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

  function announce(): void {
    if (!driving || !fix || routing.busy || driving.drive.astraySince !== null) return;
    const { index, step, stage, inM } = nextTurn(driving.road, driving.drive.progress.alongM);
    const cue = `${index} ${stage}`;
    if (spoken.has(cue)) return;
    // A fix that falls back must not repeat an earlier stage.
    for (const passed of { now: ["now", "soon", "far"], soon: ["soon", "far"], far: ["far"] }[stage])
      spoken.add(`${index} ${passed}`);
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
    announce();
  }

  const kept = await drives.read(LATEST).catch(() => undefined);
  if (kept?.goal.lat === goal.lat && kept.goal.lng === goal.lng) take(kept.route);
  show({ driving });
  return {
    onFix(latest) {
      fix = latest;
      driving &&= { ...driving, drive: reduceDrive(driving.road, driving.drive, latest) };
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
