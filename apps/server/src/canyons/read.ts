import { type Canyon, type CanyonStatus, inOutingOrder, mayEdit } from "@canyon-topo/core";
import { eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../accounts/users";
import type { Queries } from "../db/engine";
import { canyons, tracks, users } from "../db/schema";
import { refuse } from "../http/refusal";
import { type StoredCanyon, type StoredTrack, toDocument } from "./document";

/** Enough of a canyon to say who may see it. */
export type CanyonState = Pick<
  StoredCanyon,
  "id" | "status" | "authorId" | "revision" | "conditions" | "hold"
>;

export async function findCanyon(db: Queries, id: string): Promise<StoredCanyon | undefined> {
  return (await findCanyons(db, eq(canyons.id, id)))[0];
}

const { facts: _, catalogueRevision: __, ...ownColumns } = getTableColumns(canyons);
/** All that a document is made from, the tracks apart. Join the author's row to read them. */
export const documentColumns = { ...ownColumns, authorNickname: users.nickname };

/** One statement, so that a guide and its tracks are of the same version. */
export async function findCanyons(db: Queries, where: SQL): Promise<StoredCanyon[]> {
  const found = await db
    .select({
      ...documentColumns,
      tracks: sql<StoredTrack[]>`(
        select coalesce(json_agg(json_build_object(
          'segment', segment, 'points', points, 'breaks', breaks, 'lengthM', length_m
        )), '[]') from ${tracks} where canyon_id = ${canyons.id})`,
    })
    .from(canyons)
    .leftJoin(users, eq(users.id, canyons.authorId))
    .where(where);
  return found.map((canyon) => ({ ...canyon, tracks: inOutingOrder(canyon.tracks) }));
}

export async function findCanyonState(db: Queries, canyonId: string): Promise<CanyonState | undefined> {
  const { id, status, authorId, revision, conditions, hold } = canyons;
  const [state] = await db
    .select({ id, status, authorId, revision, conditions, hold })
    .from(canyons)
    .where(eq(id, canyonId));
  return state;
}

type Live<Found> = Found & { status: CanyonStatus };

/** Refuses a canyon that is missing, deleted, or not this viewer's to see. */
export function visible<Found extends CanyonState>(canyon: Found | undefined, viewer: Viewer): Live<Found> {
  if (canyon?.status === "deleted") throw refuse("gone", "guide.deleted");
  if (canyon && (canyon.status === "published" || mayEdit(canyon, viewer))) return canyon as Live<Found>;
  throw refuse("not_found", "guide.notFound");
}

export function editable<Found extends CanyonState>(canyon: Found | undefined, viewer: Viewer): Live<Found> {
  const seen = visible(canyon, viewer);
  if (!mayEdit(seen, viewer)) throw refuse("forbidden", "guide.notYours");
  return seen;
}

/** The document of a canyon that this viewer may see. */
export async function readCanyon(db: Queries, id: string, viewer: Viewer): Promise<Canyon> {
  return toDocument(visible(await findCanyon(db, id), viewer));
}
