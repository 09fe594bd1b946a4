import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import {
  type CanyonInput,
  draftProblems,
  inOutingOrder,
  publishProblems,
  type TrackInput,
  trackLengthM,
} from "@canyon-topo/core";
import type { canyons, Guide } from "../db/schema";
import { brokenRules, refuse } from "../http/refusal";
import type { StoredCanyon, StoredTrack } from "./document";
import { factsOf } from "./summary";

type Content = Pick<typeof canyons.$inferSelect, "status" | "guide" | "facts"> & { legs: StoredTrack[] };

/** What to store for a document, unless it breaks a rule. `keptLegs` stand when it leaves its tracks out. */
export function checkedContent(input: CanyonInput, keptLegs: StoredTrack[] = []): Content {
  const guide = guideOf(input, () => randomUUID());
  const legs = input.tracks ? inOutingOrder(input.tracks).map(measured) : keptLegs;
  const problems = (input.status === "published" ? publishProblems : draftProblems)({
    ...guide,
    tracks: legs,
  });
  if (problems.length > 0) throw brokenRules(problems.map(({ message }) => message));
  return { status: input.status, guide, facts: factsOf(guide), legs };
}

function measured({ segment, points, breaks }: TrackInput): StoredTrack {
  return { segment, points, breaks, lengthM: Math.round(trackLengthM({ points, breaks }) * 10) / 10 };
}

const sameJson = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);
const lineOf = ({ segment, points, breaks }: TrackInput): unknown => [segment, breaks, points];

/** A part that is sent without an id is taken for the one stored at its place. */
export function changesNothing(input: CanyonInput, stored: StoredCanyon): boolean {
  const guide = guideOf(input, (list, index) => stored.guide[list][index]?.id ?? "");
  return (
    input.status === stored.status &&
    // Through JSON, as the stored one went: that turns -0 into 0.
    isDeepStrictEqual(JSON.parse(JSON.stringify(guide)), stored.guide) &&
    (!input.tracks || sameJson(inOutingOrder(input.tracks).map(lineOf), stored.tracks.map(lineOf)))
  );
}

/** Refuses a new canyon whose id is in use, unless it is the very one that is stored. */
export function checkRepeat(input: CanyonInput, stored: StoredCanyon): void {
  if (stored.status === "deleted") throw refuse("gone", "guide.deleted");
  if (!changesNothing(input, stored)) throw refuse("id_taken", "guide.idTaken");
}

function guideOf(
  { status: _, tracks: __, ...guide }: CanyonInput,
  idAt: (list: "obstacles" | "pois", index: number) => string,
): Guide {
  return {
    ...guide,
    obstacles: guide.obstacles.map(({ id, ...obstacle }, index) => ({
      id: id ?? idAt("obstacles", index),
      ...obstacle,
    })),
    pois: guide.pois.map(({ id, ...poi }, index) => ({ id: id ?? idAt("pois", index), ...poi })),
  };
}
