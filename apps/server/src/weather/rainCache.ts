import type { LatLng, Rain } from "@canyon-topo/core";
import { LRUCache } from "lru-cache";
import { HOUR_MS } from "../units";
import { singleFlight } from "../waiting/singleFlight";
import { within } from "../waiting/within";
import { BURST, createAllowance } from "./allowance";

/** The source's models run hourly at best. */
const FRESH_MS = HOUR_MS;
/** About 2 km, which is the grid of its finest models. */
const CELLS_PER_DEGREE = 50;
const REST_AFTER_FAILURE_MS = 60_000;
const WAIT_FOR_REFRESH_MS = 1500;

type Options = { fetchAt(place: LatLng): Promise<Rain>; now(): Date; warn(error: unknown): void };

/** The rain at a place: fresh if the source and the allowance permit, else the last known, else undefined. */
export function createRainCache({
  fetchAt,
  now,
  warn,
}: Options): (place: LatLng) => Promise<Rain | undefined> {
  const known = new LRUCache<string, Rain>({ max: 5000 });
  const once = singleFlight<Rain | undefined>();
  const spend = createAllowance(now);
  let restUntil = 0;

  async function refresh(key: string, cell: LatLng): Promise<Rain | undefined> {
    // On a busy day, a place with nothing to show comes before one with an older copy.
    if (now().getTime() < restUntil || !spend(known.has(key) ? BURST / 2 : 0)) return undefined;
    try {
      const rain = await fetchAt(cell);
      known.set(key, rain);
      return rain;
    } catch (error) {
      if (now().getTime() >= restUntil) warn(error);
      restUntil = now().getTime() + REST_AFTER_FAILURE_MS;
      return undefined;
    }
  }

  return async ({ lat, lng }) => {
    const snap = (degrees: number): number => Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
    const cell = { lat: snap(lat), lng: snap(lng) };
    const key = `${cell.lat},${cell.lng}`;
    const last = known.get(key);
    if (last && now().getTime() - Date.parse(last.fetchedAt) < FRESH_MS) return last;
    const fresh = once(key, () => refresh(key, cell));
    return last ? ((await within(WAIT_FOR_REFRESH_MS, fresh)) ?? last) : fresh;
  };
}
