import { type Canyon, latLngSchema, receivedCanyonSchema, SEGMENTS } from "@canyon-topo/core";
import * as z from "zod";
import { stopLockedFixes } from "@/platform/lockedFixes";
import { createFolder } from "@/storage/folder";
import type { Format } from "@/storage/format";
import { createRecord } from "@/storage/record";

const outingSchema = z.object({
  canyonId: z.string(),
  /** The file that holds the canyon as it was when the outing began. */
  guideId: z.string(),
  /** A drive is named after its car park. "shuttle" is the drive back to the first car at the end of the day. */
  leg: z.enum(["departureParking", "arrivalParking", ...SEGMENTS, "shuttle"]),
  /** False once the person has left the navigation screen on purpose. */
  running: z.boolean(),
  /** When the person last chose a leg or an obstacle. */
  touchedAt: z.number(),
  /** How far along the leg's track they were. */
  alongM: z.number(),
  /** The obstacle that they last moved to, from 0. */
  mark: z.object({ index: z.int(), time: z.number() }).nullable(),
  /** Kept for a rescue call from where the GPS hears nothing. */
  lastFix: latLngSchema.extend({ accuracyM: z.number().nullable(), time: z.number() }).nullable(),
});
export type Outing = z.infer<typeof outingSchema>;
export type Leg = Outing["leg"];

const navigationSchema = z.object({
  outing: outingSchema.nullable(),
  voice: z.boolean(),
  keepAwake: z.boolean(),
});

export const navigationFormat: Format<z.infer<typeof navigationSchema>> = {
  name: "navigation",
  version: 1,
  schema: navigationSchema,
};
export const outingGuideFormat: Format<Canyon> = {
  name: "outing-guide",
  version: 1,
  schema: receivedCanyonSchema,
};

export const navigation = createRecord(navigationFormat, { outing: null, voice: true, keepAwake: true });
export const outingGuides = createFolder(outingGuideFormat, { holdsLatest: true });

/** Long enough for a night out. An outing that was never ended must not take over the app next weekend. */
const ABANDONED_MS = 24 * 3_600_000;

/** The outing of the last day, running or paused. */
export function recentOuting({ outing } = navigation.get()): Outing | null {
  return outing && Date.now() - outing.touchedAt < ABANDONED_MS ? outing : null;
}

export function changeOuting(changes: Partial<Outing>): void {
  const { outing } = navigation.get();
  if (outing) navigation.update({ outing: { ...outing, ...changes } });
}

export function switchLeg(leg: Leg): void {
  const isSame = leg === navigation.get().outing?.leg;
  changeOuting({ leg, running: true, touchedAt: Date.now(), ...(!isSame && { alongM: 0 }) });
}

const isOnTheWayIn = (leg: Leg): boolean => leg !== "descent" && leg !== "return" && leg !== "shuttle";

/** Goes on from a leg that is done. The way in leads to the first obstacle, whichever was looked at before. */
export function continueTo(leg: Leg): void {
  const done = navigation.get().outing?.leg;
  if (done && isOnTheWayIn(done)) changeOuting({ mark: null });
  switchLeg(leg);
}

export function markObstacle(index: number): void {
  changeOuting({ mark: { index, time: Date.now() }, touchedAt: Date.now() });
}

/** Someone who sets out this long after marking an obstacle did so at home, and is not in the canyon. */
const LEAFED_THROUGH_MS = 4 * 3_600_000;

/** A descent in progress keeps its version of the canyon: obstacles must not be renumbered under the party. */
export async function beginOuting(canyon: Canyon, leg: Leg): Promise<void> {
  const before = recentOuting();
  const isSame = before?.canyonId === canyon.id;
  const markedAt = isSame && (before.mark?.time ?? (before.leg === "descent" && before.touchedAt));
  const isDescending =
    isSame && markedAt && !(isOnTheWayIn(leg) && Date.now() - markedAt > LEAFED_THROUGH_MS);
  if (isDescending && (await outingGuides.read(before.guideId))) return switchLeg(leg);

  const guideId = `${canyon.id}-${canyon.version}`;
  await outingGuides.write(guideId, canyon);
  const alongM = isSame && before.leg === leg && before.guideId === guideId ? before.alongM : 0;
  const lastFix = before?.lastFix ?? null;
  navigation.update({
    outing: {
      canyonId: canyon.id,
      guideId,
      leg,
      running: true,
      touchedAt: Date.now(),
      alongM,
      mark: null,
      lastFix,
    },
  });
  for (const id of await outingGuides.ids()) if (id !== guideId) await outingGuides.remove(id);
}

export async function pauseOuting(): Promise<void> {
  changeOuting({ running: false });
  await stopLockedFixes();
}

export async function endOuting(): Promise<void> {
  navigation.update({ outing: null });
  await stopLockedFixes();
}
