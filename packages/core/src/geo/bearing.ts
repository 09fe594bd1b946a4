import { getGreatCircleBearing } from "geolib";
import type { LatLng } from "./position";

const COMPASS_POINTS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Whole degrees clockwise from true north, from 0 to 359. */
export function bearingDeg(from: LatLng, to: LatLng): number {
  return Math.round(getGreatCircleBearing(from, to)) % 360;
}

export function compassPoint(bearing: number): CompassPoint {
  return COMPASS_POINTS[Math.round(bearing / 45) % COMPASS_POINTS.length] ?? "n";
}
