import type { CanyonSummary } from "../canyon/summary";
import type { LatLng } from "../geo/position";
import type { CanyonFilter } from "./filter";
import { figureOf, type Table } from "./table";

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
export function sortKeyOf(table: Table, { sort, near }: CanyonFilter): ((slot: number) => number) | null {
  if (sort === "time") return figureOf(table, "totalMin");
  if (sort === "report") {
    const reportDay = figureOf(table, "reportDay");
    return (slot) => LAST - reportDay(slot);
  }
  if (sort !== "distance" || !near) return null;
  const [lat, lng, chord] = [figureOf(table, "lat"), figureOf(table, "lng"), chordFrom(near)];
  return (slot) => chord(lat(slot), lng(slot));
}

const RANKS = 2 ** 24;

type Ranking = { add(key: number, slot: number): void; best(): CanyonSummary[] };

/** Collects canyons, and gives back the first `limit` by key, then by name. */
export function createRanking({ canyons, ranks, order }: Table, limit: number): Ranking {
  // Key and rank share one number, so that the engine sorts them with no comparison function to interpret.
  const packed = new Float64Array(Math.min(limit * 3, order.length + 1));
  let count = 0;
  let worst = Number.POSITIVE_INFINITY;
  const keepBest = (): void => {
    packed.subarray(0, count).sort();
    count = Math.min(count, limit);
  };
  return {
    add(key, slot) {
      const least = (Number.isNaN(key) ? LAST : key) * RANKS;
      // Most are turned away here, before their rank is fetched from memory.
      if (least > worst) return;
      const value = least + (ranks[slot] as number);
      if (value > worst) return;
      packed[count++] = value;
      if (count < packed.length) return;
      keepBest();
      worst = packed[count - 1] as number;
    },
    best() {
      keepBest();
      const best: CanyonSummary[] = [];
      for (let at = 0; at < count; at++)
        best.push(canyons[order[(packed[at] as number) & (RANKS - 1)] as number] as CanyonSummary);
      return best;
    },
  };
}
