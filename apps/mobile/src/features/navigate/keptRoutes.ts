import { type LatLng, latLngSchema, type Route, routeSchema } from "@canyon-topo/core";
import * as z from "zod";
import { createFolder } from "@/storage/folder";
import type { Format } from "@/storage/format";

export const driveFormat: Format<{ goal: LatLng; route: Route }> = {
  name: "drive",
  version: 1,
  schema: z.object({ goal: latLngSchema, route: routeSchema }),
};
const drives = createFolder(driveFormat);

/** The shuttle has a place of its own: it is fetched at home, and driven from a car park with no signal. */
const SLOTS = ["latest", "shuttle"] as const;
type Slot = (typeof SLOTS)[number];

/** A stored route that passes no nearer than this was for another journey. */
export const SAME_JOURNEY_M = 500;

export function keepRoute(slot: Slot, goal: LatLng, route: Route): void {
  // With a full disk the drive goes on all the same.
  drives.write(slot, { goal, route }).catch(() => {});
}

/** The stored routes that lead to this goal. */
export async function keptRoutes(goal: LatLng, slots: readonly Slot[] = SLOTS): Promise<Route[]> {
  const kept = await Promise.all(slots.map((slot) => drives.read(slot).catch(() => undefined)));
  return kept.flatMap((drive) =>
    drive?.goal.lat === goal.lat && drive.goal.lng === goal.lng ? drive.route : [],
  );
}
