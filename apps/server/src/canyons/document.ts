import {
  type Canyon,
  type CanyonStatus,
  canyonFigures,
  type Segment,
  type Track,
  type TrackInput,
} from "@canyon-topo/core";
import type { canyons, Guide } from "../db/schema";

export type StoredTrack = TrackInput & { lengthM: number };
export type StoredCanyon = Omit<typeof canyons.$inferSelect, "facts" | "catalogueRevision"> & {
  authorNickname: string | null;
  tracks: StoredTrack[];
};

export function toDocument(canyon: StoredCanyon): Canyon {
  const legs = canyon.tracks.map((track) => ({ ...trackNames(canyon.id, track.segment), ...track }));
  return { ...headingOf(canyon), ...completeGuide(canyon.id, structuredClone(canyon.guide)), tracks: legs };
}

/** All of a document that its author did not write. */
export function headingOf(canyon: Omit<StoredCanyon, "tracks">): Omit<Canyon, keyof Guide | "tracks"> {
  const identity = {
    id: canyon.id,
    version: canyon.version,
    status: canyon.status as CanyonStatus,
    authorId: canyon.authorId,
    authorNickname: canyon.authorNickname,
    updatedAt: canyon.updatedAt.toISOString(),
    moderationReason: canyon.hold?.reason ?? null,
  };
  return Object.assign(identity, canyonFigures(canyon.guide), canyon.conditions);
}

/** Changes the guide that it is given, since a copy costs as much as reading it. */
export function completeGuide(canyonId: string, guide: Guide): Pick<Canyon, keyof Guide> {
  return Object.assign(guide, {
    obstacles: guide.obstacles.map((obstacle, index) =>
      Object.assign(obstacle, { canyonId, order: index + 1 }),
    ),
    pois: guide.pois.map((poi) => Object.assign(poi, { canyonId })),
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
