import { roundStep } from "../map/drawing";
import { METRES_PER_FOOT, type Units } from "../messages/format";
import { type MapCamera, metresPerPixel } from "./view";

const FEET_PER_MILE = 5280;

/** The longest round distance that fits in `maxPixels`. */
export function scaleBar(
  camera: MapCamera,
  units: Units,
  maxPixels: number,
): { metres: number; pixels: number } {
  const perPixel = metresPerPixel(camera);
  const limit = perPixel * maxPixels;
  const mile = METRES_PER_FOOT * FEET_PER_MILE;
  const unit = units === "metric" ? 1 : limit < mile / 2 ? METRES_PER_FOOT : mile;
  const metres = roundStep(limit / unit) * unit;
  return { metres, pixels: metres / perPixel };
}
