import {
  type Canyon,
  type CanyonStatus,
  canyonFigures,
  mayEdit,
  SEGMENTS,
  type Segment,
  type Track,
  type TrackInput,
} from "@canyon-topo/core";
import { eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../accounts/users";
import type { Queries } from "../db/engine";
import { canyons, tracks, users } from "../db/schema";
import { refuse } from "../http/refusal";

export type StoredTrack = TrackInput & { lengthM: number };
export type StoredCanyon = Omit<typeof canyons.$inferSelect, "facts" | "catalogueRevision"> & {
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
  const legs = canyon.tracks.map((track) => ({ ...trackNames(canyon.id, track.segment), ...track }));
  return { ...documentWithoutTracks(canyon), tracks: legs };
}

/** With `Object.assign`, which V8 runs several times faster than a spread that adds members. */
export function documentWithoutTracks(canyon: Omit<StoredCanyon, "tracks">): Omit<Canyon, "tracks"> {
  const { id: canyonId, guide } = canyon;
  const identity = {
    id: canyonId,
    version: canyon.version,
    status: canyon.status as CanyonStatus,
    authorId: canyon.authorId,
    authorNickname: canyon.authorNickname,
    updatedAt: canyon.updatedAt.toISOString(),
    moderationReason: canyon.hold?.reason ?? null,
  };
  return Object.assign(Object.assign(identity, canyonFigures(guide), canyon.conditions), guide, {
    obstacles: guide.obstacles.map((obstacle, index) =>
      Object.assign({ canyonId, order: index + 1 }, obstacle),
    ),
    pois: guide.pois.map((poi) => Object.assign({ canyonId }, poi)),
  });
}

export function trackNames(
  canyonId: string,
  segment: Segment,
): Pick<Track, "id" | "canyonId" | "gpxUrl" | "segment"> {
  return {
    id: `${canyonId}:${segment}`,
    canyonId,
    gpxUrl: `/canyons/${canyonId}/tracks/${segment}.gpx`,
    segment,
  };
}
