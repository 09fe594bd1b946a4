import { type Bbox, bboxAround, type LatLng } from "../geo/position";
import type { Places } from "./publishing";
import { PLACES } from "./schema";

/** The box around a canyon's four places and its tracks. Null while it has neither. */
export function canyonBbox(
  canyon: Places & { tracks: readonly { points: readonly LatLng[] }[] },
  marginM = 0,
): Bbox | null {
  const places = PLACES.flatMap((place) => canyon[place] ?? []);
  return bboxAround([...places, ...canyon.tracks.flatMap(({ points }) => points)], marginM);
}
