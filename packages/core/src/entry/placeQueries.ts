import type { Places } from "../canyon/publishing";
import { PLACES, type Place } from "../canyon/schema";
import { distanceM, type LatLng } from "../geo/position";
import type { Message } from "../messages/translate";

/** Further than nearly any canyon, approach or shuttle spans in a straight line. */
const FAR_M = 15_000;

export type PlaceQuery = {
  place: Place;
  message: Message;
  /** The position with its latitude and longitude exchanged, when that brings it beside the others. */
  swapped: LatLng | null;
};

const near = (a: LatLng, b: LatLng): boolean => distanceM(a, b) <= FAR_M;

/** The places to ask the author about. When two groups are as large, either may be wrong, so both are named. */
export function placeQueries(places: Places): PlaceQuery[] {
  const known = PLACES.flatMap((place) => places[place] ?? []);
  const company = (position: LatLng): number => known.filter((other) => near(position, other)).length;
  return PLACES.flatMap((place): PlaceQuery[] => {
    const position = places[place];
    if (!position) return [];
    const rivals = known.filter((other) => !near(position, other) && company(other) >= company(position));
    if (rivals.length === 0) return [];
    const mends = (mended: LatLng): boolean => rivals.some((other) => near(mended, other));
    const { lat, lng } = position;
    const swapped = { lat: lng, lng: lat };
    if (Math.abs(lng) <= 90 && mends(swapped)) return [{ place, message: { key: "entry.swapped" }, swapped }];
    const wrongSign = mends({ lat, lng: -lng }) || mends({ lat: -lat, lng });
    return [{ place, message: { key: wrongSign ? "entry.wrongSign" : "entry.far" }, swapped: null }];
  });
}
