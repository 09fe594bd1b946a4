import type { Bbox, LatLng } from "../geo/position";

/** Where the camera is. North is always up. */
export type MapCamera = { center: LatLng; zoom: number };
export type Size = { width: number; height: number };

export const MAX_MAP_ZOOM = 18;
const CLOSEST_FRAMING_ZOOM = 15.5;
/** Keeps a marker on the frame's edge clear of the buttons that lie over the map. */
const FRAMING_MARGIN = 72;
const WORLD_PIXELS = 512;
const EQUATOR_M = 40_075_017;
const MERCATOR_LIMIT = 85.05;
const RADIANS = Math.PI / 180;

/** Web Mercator, in worlds from the equator. */
const northing = (lat: number): number =>
  Math.asinh(Math.tan(Math.max(-MERCATOR_LIMIT, Math.min(MERCATOR_LIMIT, lat)) * RADIANS)) / (2 * Math.PI);
const latitudeAt = (north: number): number => Math.atan(Math.sinh(north * 2 * Math.PI)) / RADIANS;

export function metresPerPixel({ center, zoom }: MapCamera): number {
  return (EQUATOR_M * Math.cos(center.lat * RADIANS)) / (WORLD_PIXELS * 2 ** zoom);
}

/** The closest camera that shows the whole box. */
export function cameraFraming([west, south, east, north]: Bbox, { width, height }: Size): MapCamera {
  const inside = (pixels: number): number => Math.max(pixels - 2 * FRAMING_MARGIN, pixels / 2, 1);
  const scale = Math.min(
    inside(width) / ((east - west) / 360),
    inside(height) / (northing(north) - northing(south)),
  );
  return {
    center: { lat: latitudeAt((northing(south) + northing(north)) / 2), lng: (west + east) / 2 },
    zoom: Math.max(0, Math.min(CLOSEST_FRAMING_ZOOM, Math.log2(scale / WORLD_PIXELS))),
  };
}

export function visibleBbox({ center, zoom }: MapCamera, { width, height }: Size): Bbox {
  const half = 1 / (2 * WORLD_PIXELS * 2 ** zoom);
  const [across, up] = [width * half * 360, height * half];
  const middle = northing(center.lat);
  return [center.lng - across, latitudeAt(middle - up), center.lng + across, latitudeAt(middle + up)];
}
