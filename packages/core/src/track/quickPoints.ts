import * as z from "zod";
import { type TrackPoint, trackPointSchema } from "./schema";

function arePoints(points: unknown): boolean {
  if (!Array.isArray(points)) return false;
  const [least, most] = [
    { lat: 0, lng: 0, ele: 0 },
    { lat: 0, lng: 0, ele: 0 },
  ];
  for (const point of points) {
    const { lat, lng, ele = 0 } = point ?? {};
    if (typeof lat !== "number" || typeof lng !== "number" || typeof ele !== "number") return false;
    least.lat = Math.min(least.lat, lat);
    least.lng = Math.min(least.lng, lng);
    least.ele = Math.min(least.ele, ele);
    most.lat = Math.max(most.lat, lat);
    most.lng = Math.max(most.lng, lng);
    most.ele = Math.max(most.ele, ele);
  }
  return trackPointSchema.safeParse(least).success && trackPointSchema.safeParse(most).success;
}

/**
 * Accepts the same lists as `trackPointSchema` does point by point, but asks it only about the extremes.
 * It neither copies the points nor names the one at fault, so it is not for what a person sends.
 */
export const quickPointsSchema = z.custom<TrackPoint[]>(arePoints);
