import {
  type Canyon,
  type CanyonStatus,
  canyonFigures,
  mayEdit,
  SEGMENTS,
  type Track,
  type TrackInput,
} from "@canyon-topo/core";
import { eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../accounts/users";
import type { Queries } from "../db/engine";
import { canyons, tracks, users } from "../db/schema";
import { refuse } from "../http/refusal";

export type StoredTrack = TrackInput & { lengthM: number };
export type StoredCanyon = typeof canyons.$inferSelect & {
  authorNickname: string | null;
  tracks: StoredTrack[];
};
/** Enough of a canyon to say who may see it. */
export type CanyonState = Pick<
  StoredCanyon,
  "id" | "status" | "authorId" | "revision" | "conditions" | "hold"
>;

export async function findCanyon(db: Queries, id: string): Promise<StoredCanyon | undefined> {
  return (await findCanyons(db, eq(canyons.id, id)))[0];
}

/** In the order of their ids. One statement, so that a guide and its tracks are of the same version. */
export function findCanyons(db: Queries, where: SQL | undefined, limit = -1): Promise<StoredCanyon[]> {
  return prepareCanyonQuery(db, where, limit)();
}

/** Builds the statement once, which takes longer than running it. Call the result with its placeholders' values. */
export function prepareCanyonQuery(
  db: Queries,
  where: SQL | undefined,
  limit = -1,
): (values?: Record<string, unknown>) => Promise<StoredCanyon[]> {
  const query = db
    .select({
      ...getTableColumns(canyons),
      authorNickname: users.nickname,
      tracks: sql<StoredTrack[]>`(
        select coalesce(json_agg(json_build_object(
          'segment', segment, 'points', points, 'breaks', breaks, 'lengthM', length_m
        )), '[]') from ${tracks} where canyon_id = ${canyons.id})`,
    })
    .from(canyons)
    .leftJoin(users, eq(users.id, canyons.authorId))
    .where(where)
    .orderBy(canyons.id)
    .limit(limit)
    .prepare("");
  return async (values) =>
    (await query.execute(values)).map((canyon) => ({ ...canyon, tracks: inOutingOrder(canyon.tracks) }));
}

export async function findCanyonState(db: Queries, canyonId: string): Promise<CanyonState | undefined> {
  const { id, status, authorId, revision, conditions, hold } = canyons;
  const [state] = await db
    .select({ id, status, authorId, revision, conditions, hold })
    .from(canyons)
    .where(eq(id, canyonId));
  return state;
}

export function inOutingOrder<Leg extends Pick<Track, "segment">>(legs: readonly Leg[]): Leg[] {
  return SEGMENTS.flatMap((segment) => legs.filter((leg) => leg.segment === segment));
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

export function toDocument(canyon: StoredCanyon): Canyon {
  const { id: canyonId, guide } = canyon;
  return {
    id: canyonId,
    version: canyon.version,
    status: canyon.status as CanyonStatus,
    authorId: canyon.authorId,
    authorNickname: canyon.authorNickname,
    updatedAt: canyon.updatedAt.toISOString(),
    moderationReason: canyon.hold?.reason ?? null,
    ...canyonFigures(guide),
    ...canyon.conditions,
    ...guide,
    obstacles: guide.obstacles.map((obstacle, index) => ({ ...obstacle, canyonId, order: index + 1 })),
    pois: guide.pois.map((poi) => ({ ...poi, canyonId })),
    tracks: canyon.tracks.map((track) => toTrack(canyonId, track)),
  };
}

function toTrack(canyonId: string, track: StoredTrack): Track {
  const gpxUrl = `/canyons/${canyonId}/tracks/${track.segment}.gpx`;
  return { id: `${canyonId}:${track.segment}`, canyonId, gpxUrl, ...track };
}
