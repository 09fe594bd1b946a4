import CheapRuler from "cheap-ruler";
import { getDistance } from "geolib";
import * as z from "zod";

export const latLngSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type LatLng = z.infer<typeof latLngSchema>;

/** West, south, east, north. */
export const bboxSchema = z.tuple([z.number(), z.number(), z.number(), z.number()]);
export type Bbox = z.infer<typeof bboxSchema>;

/** Metres between two places, however far apart. */
export function distanceM(from: LatLng, to: LatLng): number {
  return getDistance(from, to, 0.01);
}

export function bboxAround(positions: readonly LatLng[], marginM = 0): Bbox | null {
  if (positions.length === 0) return null;
  // Not geolib's getBounds, which tests each figure against a pattern and holds up a map of long tracks.
  let [minLng, minLat, maxLng, maxLat] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of positions) {
    minLng = Math.min(minLng, lng);
    minLat = Math.min(minLat, lat);
    maxLng = Math.max(maxLng, lng);
    maxLat = Math.max(maxLat, lat);
  }
  // A degree of longitude is shortest at the edge nearest the pole, so the margin holds everywhere.
  const ruler = new CheapRuler(Math.min(85, Math.max(Math.abs(minLat), Math.abs(maxLat))), "meters");
  const [west, south, east, north] = ruler.bufferBBox([minLng, minLat, maxLng, maxLat], marginM);
  return [Math.max(west, -180), Math.max(south, -90), Math.min(east, 180), Math.min(north, 90)];
}

/** Decimal degrees, to about a metre. */
export function formatPosition({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
