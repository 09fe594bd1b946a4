import {
  type Canyon,
  type CanyonStatus,
  canyonFigures,
  type Segment,
  type Track,
  type TrackInput,
} from "@canyon-topo/core";
import type { canyons } from "../db/schema";

export type StoredTrack = TrackInput & { lengthM: number };
export type StoredCanyon = Omit<typeof canyons.$inferSelect, "facts" | "catalogueRevision"> & {
  authorNickname: string | null;
  tracks: StoredTrack[];
};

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
