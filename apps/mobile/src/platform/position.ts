import { gps } from "./gps";
import type { Fix, PositionPermission } from "./gps.types";

export type { Fix, PositionPermission };

/** A cold GPS with no network to help it needs about this long. */
const FIRST_FIX_MS = 45_000;
const STILL_CURRENT_MS = 60_000;

const listeners = new Set<(fix: Fix) => void>();
let stopGps: (() => void) | null = null;
let latest: Fix | null = null;

function startGps(): void {
  stopGps?.();
  stopGps = gps.watch((fix) => {
    latest = fix;
    for (const listener of [...listeners]) listener(fix);
  });
}

/** Never shows a question. */
export const positionPermission = (): Promise<PositionPermission> => gps.permission();

/** Shows the system's question where it still can. Call it from a tap only. */
export async function askPositionPermission(): Promise<PositionPermission> {
  if ((await gps.permission()) !== "granted" && (await gps.ask()) !== "granted") return "denied";
  // A watch that has given nothing may have begun before this permission, or with location switched off.
  if (listeners.size > 0 && !latest) startGps();
  return "granted";
}

/**
 * Gives each new fix, beginning with the latest if others are already watching. All share one watch on the GPS.
 * It never asks for permission, and gives nothing without it. Returns the way to stop.
 */
export function watchPosition(onFix: (fix: Fix) => void): () => void {
  const listener = (fix: Fix): void => onFix(fix);
  listeners.add(listener);
  void gps.permission().then((permission) => {
    if (permission !== "granted" || !listeners.has(listener)) return;
    if (!stopGps) startGps();
    else if (latest) listener(latest);
  });
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    stopGps?.();
    stopGps = null;
    latest = null;
  };
}

/** Where the device is now, or null without permission or when no fix comes. It never asks. */
export async function currentFix(): Promise<Fix | null> {
  if ((await gps.permission()) !== "granted") return null;
  // A browser repeats nothing to someone standing still, so an old fix calls for a new watch.
  if (latest && Date.now() - latest.time > STILL_CURRENT_MS) {
    latest = null;
    startGps();
  }
  return new Promise((resolve) => {
    const finish = (fix: Fix | null): void => {
      clearTimeout(timer);
      stop();
      resolve(fix);
    };
    const timer = setTimeout(finish, FIRST_FIX_MS, null);
    const stop = watchPosition(finish);
  });
}
