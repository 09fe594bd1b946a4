import type { LatLng } from "../geo/position";
import type { CanyonFilter } from "./filter";
import type { Table } from "./table";

/** Sort keys are whole numbers below this one, or NaN for what is unknown, which comes last. */
export const LAST = 2 ** 28;
const RADIANS = Math.PI / 180;

/** The chord through the Earth, in steps of about 10 cm: it ranks places as the distance over the ground does. */
function chordFrom(from: LatLng): (lat: number, lng: number) => number {
  const cosLat = Math.cos(from.lat * RADIANS);
  return (lat, lng) => {
    const north = Math.sin(((lat - from.lat) * RADIANS) / 2);
    const east = Math.sin(((lng - from.lng) * RADIANS) / 2);
    return Math.round((Math.sqrt(north * north + cosLat * Math.cos(lat * RADIANS) * east * east) * LAST) / 2);
  };
}

/** What to sort slots on, least first. Null when the order is that of the match or the name. */
export function sortKeyOf(
  { figures }: Table,
  { sort, near }: CanyonFilter,
): ((slot: number) => number) | null {
  const { totalMin, reportDay, lat, lng } = figures;
  if (sort === "time") return (slot) => totalMin[slot] as number;
  if (sort === "report") return (slot) => LAST - (reportDay[slot] as number);
  if (sort !== "distance" || !near) return null;
  const chord = chordFrom(near);
  return (slot) => chord(lat[slot] as number, lng[slot] as number);
}

const RANKS = 2 ** 24;

/** Collects canyons by their rank in name order, and gives back the first `limit` by key, then by that rank. */
export function createRanking(limit: number): { add(key: number, rank: number): void; ranks(): number[] } {
  // Key and rank share one number, so that the engine sorts them with no comparison function to interpret.
  let packed: number[] = [];
  let worst = Number.POSITIVE_INFINITY;
  const best = (): number[] => Array.from(Float64Array.from(packed).sort().subarray(0, limit));
  return {
    add(key, rank) {
      const value = (Number.isNaN(key) ? LAST : key) * RANKS + rank;
      if (value > worst || packed.push(value) < limit * 4) return;
      packed = best();
      worst = packed[limit - 1] ?? -1;
    },
    ranks: () => best().map((value) => value % RANKS),
  };
}
