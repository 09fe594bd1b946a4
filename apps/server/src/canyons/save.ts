import { type Canyon, type CanyonInput, mayEdit, type TrackInput } from "@canyon-topo/core";
import { and, eq, inArray } from "drizzle-orm";
import type { Account } from "../accounts/users";
import type { Queries } from "../db/engine";
import { only } from "../db/only";
import { canyons, type Guide, reports, tracks } from "../db/schema";
import { refuse } from "../http/refusal";
import { noteCanyonChange } from "../moderation/record";
import { markChanged } from "./changed";
import { changesNothing, checkedContent, checkRepeat } from "./content";
import { type StoredCanyon, toDocument } from "./document";
import { editable, findCanyon } from "./read";
import { NO_CONDITIONS } from "./summary";

/** Who changes which canyon, and when. */
export type Edit = { id: string; editor: Pick<Account, "id" | "role" | "nickname">; at: Date };

export async function createCanyon(tx: Queries, edit: Edit, input: CanyonInput): Promise<Canyon> {
  const stored = await findCanyon(tx, edit.id);
  if (!stored) return store(tx, edit, input);
  checkRepeat(input, stored);
  if (!mayEdit(stored, edit.editor)) throw refuse("id_taken", "guide.idTaken");
  return toDocument(stored);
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
