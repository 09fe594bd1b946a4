import { roundStep } from "../map/drawing";
import { METRES_PER_FOOT, METRES_PER_MILE, type Units } from "../messages/format";
import { type MapCamera, metresPerPixel } from "./view";

/** The longest round distance that fits in `maxPixels`. */
export function scaleBar(
  camera: MapCamera,
  units: Units,
  maxPixels: number,
): { metres: number; pixels: number } {
  const perPixel = metresPerPixel(camera);
  const limit = perPixel * maxPixels;
  const unit = units === "metric" ? 1 : limit < METRES_PER_MILE / 2 ? METRES_PER_FOOT : METRES_PER_MILE;
  const metres = roundStep(limit / unit) * unit;
  return { metres, pixels: metres / perPixel };
}
