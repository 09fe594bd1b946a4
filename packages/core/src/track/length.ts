import CheapRuler from "cheap-ruler";
import { distanceM, type LatLng } from "../geo/position";
import type { TrackLine, TrackPoint } from "./schema";

const FLAT_STEP_DEGREES = 0.5;

/** Metres between neighbouring points. A flat ruler is exact enough, and far faster, for all but huge steps. */
export function stepM(from: LatLng, to: LatLng): number {
  const east = Math.abs(to.lng - from.lng);
  if (Math.abs(to.lat - from.lat) + Math.min(east, 360 - east) > FLAT_STEP_DEGREES)
    return distanceM(from, to);
  return new CheapRuler((from.lat + to.lat) / 2, "meters").distance([from.lng, from.lat], [to.lng, to.lat]);
}

/** The separately recorded parts of a track, in order. */
export function trackParts({ points, breaks }: TrackLine): TrackPoint[][] {
  return [0, ...breaks].map((start, index) => points.slice(start, breaks[index]));
}

/** The length that was recorded: gaps between parts are left out. */
export function trackLengthM(track: TrackLine): number {
  let length = 0;
  for (const part of trackParts(track)) {
    for (let at = 1; at < part.length; at++) length += stepM(part[at - 1] as LatLng, part[at] as LatLng);
  }
  return length;
}

export function reverseTrack<Line extends TrackLine>(track: Line): Line {
  return {
    ...track,
    points: [...track.points].reverse(),
    breaks: track.breaks.map((at) => track.points.length - at).reverse(),
  };
}
