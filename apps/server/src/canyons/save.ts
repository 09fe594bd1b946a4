import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import {
  type Canyon,
  type CanyonInput,
  draftProblems,
  mayEdit,
  publishProblems,
  type TrackInput,
  trackLengthM,
} from "@canyon-topo/core";
import { and, eq, inArray } from "drizzle-orm";
import type { Account } from "../accounts/users";
import type { Queries } from "../db/engine";
import { only } from "../db/only";
import { canyons, type Guide, reports, tracks } from "../db/schema";
import { brokenRules, refuse } from "../http/refusal";
import { noteCanyonChange } from "../moderation/record";
import { markChanged } from "./changed";
import { editable, findCanyon, inOutingOrder, type StoredCanyon, type StoredTrack, toDocument } from "./read";
import { factsOf } from "./summary";

/** Who changes which canyon, and when. */
export type Edit = { id: string; editor: Pick<Account, "id" | "role" | "nickname">; at: Date };

export const NO_CONDITIONS = { latestReportDate: null, latestWaterLevel: null, latestWarning: null };

export async function createCanyon(tx: Queries, edit: Edit, input: CanyonInput): Promise<Canyon> {
  const stored = await findCanyon(tx, edit.id);
  if (!stored) return store(tx, edit, input);
  checkRepeat(input, stored);
  if (!mayEdit(stored, edit.editor)) throw refuse("id_taken", "guide.idTaken");
  return toDocument(stored);
}

/** Refuses a new canyon whose id is in use, unless it is the very one that is stored. */
export function checkRepeat(input: CanyonInput, stored: StoredCanyon): void {
  if (stored.status === "deleted") throw refuse("gone", "guide.deleted");
  if (!changesNothing(input, stored)) throw refuse("id_taken", "guide.idTaken");
}

export async function updateCanyon(
  tx: Queries,
  edit: Edit,
  { version, ...sent }: CanyonInput & { version: number },
): Promise<Canyon> {
  const stored = editable(await findCanyon(tx, edit.id), edit.editor);
  if (stored.hold && sent.status === "published")
    throw refuse("moderated", "guide.held", { reason: stored.hold.reason });
  const input = stored.hold ? { ...sent, status: stored.status } : sent;
  // Before the version is compared: a repeat whose first reply was lost carries the old one.
  if (version <= stored.version && changesNothing(input, stored)) return toDocument(stored);
  if (version !== stored.version) throw refuse("stale_version", "guide.stale", { version: stored.version });
  return store(tx, edit, input, stored);
}

export async function replaceTrack(tx: Queries, edit: Edit, track: TrackInput): Promise<Canyon> {
  const stored = editable(await findCanyon(tx, edit.id), edit.editor);
  const others = stored.tracks.filter(({ segment }) => segment !== track.segment);
  const input = { ...stored.guide, status: stored.status, tracks: [...others, track] };
  return changesNothing(input, stored) ? toDocument(stored) : store(tx, edit, input, stored);
}

const sameJson = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);
const lineOf = ({ segment, points, breaks }: TrackInput): unknown => [segment, breaks, points];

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

/** A part that is sent without an id is taken for the one stored at its place. */
function changesNothing(input: CanyonInput, stored: StoredCanyon): boolean {
  const guide = guideOf(input, (list, index) => stored.guide[list][index]?.id ?? "");
  return (
    input.status === stored.status &&
    // Through JSON, as the stored one went: that turns -0 into 0.
    isDeepStrictEqual(JSON.parse(JSON.stringify(guide)), stored.guide) &&
    (!input.tracks || sameJson(inOutingOrder(input.tracks).map(lineOf), stored.tracks.map(lineOf)))
  );
}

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

async function store(tx: Queries, edit: Edit, input: CanyonInput, before?: StoredCanyon): Promise<Canyon> {
  const { id, editor, at } = edit;
  const { legs, ...content } = checkedContent(input, before?.tracks);
  const set = { ...content, version: (before?.version ?? 0) + 1, updatedAt: at };
  const saved = only(
    before
      ? await tx.update(canyons).set(set).where(eq(canyons.id, id)).returning()
      : await tx
          .insert(canyons)
          .values({ id, authorId: editor.id, conditions: NO_CONDITIONS, ...set })
          .returning(),
  );
  if (input.tracks) {
    if (before) await tx.delete(tracks).where(eq(tracks.canyonId, id));
    if (legs.length > 0) await tx.insert(tracks).values(legs.map((leg) => ({ canyonId: id, ...leg })));
  }
  if (before) {
    await unlinkReports(tx, before, content.guide);
    await noteCanyonChange(tx, "edit", before, edit);
  }
  await markChanged(tx, [id]);
  return toDocument({
    ...saved,
    authorNickname: before ? before.authorNickname : editor.nickname,
    tracks: legs,
  });
}

function measured({ segment, points, breaks }: TrackInput): StoredTrack {
  return { segment, points, breaks, lengthM: Math.round(trackLengthM({ points, breaks }) * 10) / 10 };
}

/** A report outlives the obstacle that it was about. */
async function unlinkReports(tx: Queries, before: StoredCanyon, guide: Guide): Promise<void> {
  const kept = new Set(guide.obstacles.map(({ id }) => id));
  const gone = before.guide.obstacles.map(({ id }) => id).filter((id) => !kept.has(id));
  if (gone.length === 0) return;
  await tx
    .update(reports)
    .set({ obstacleId: null })
    .where(and(eq(reports.canyonId, before.id), inArray(reports.obstacleId, gone)));
}
