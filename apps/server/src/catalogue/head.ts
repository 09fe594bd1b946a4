import { sql } from "drizzle-orm";
import { SETTLE_MS } from "../db/database";
import type { Queries } from "../db/engine";
import { only } from "../db/only";
import { canyons, site } from "../db/schema";

export type CatalogueHead = { epoch: string; version: number };

/**
 * Gives the catalogue's version, as the same object for as long as it has not changed. However many requests
 * ask, the database is asked at most once in SETTLE_MS, and still no acknowledged write is missed.
 */
export function watchCatalogue(db: Queries): () => Promise<CatalogueHead> {
  const query = db
    .select({
      epoch: site.epoch,
      version: sql`(select coalesce(max(catalogue_revision), 0) from ${canyons})`.mapWith(Number),
    })
    .from(site)
    .prepare("");
  let head: CatalogueHead = { epoch: "", version: 0 };
  let trustedUntil = Number.NEGATIVE_INFINITY;
  let looking: Promise<void> | null = null;

  async function look(): Promise<void> {
    const askedAt = performance.now();
    const found = only(await query.execute());
    if (found.epoch !== head.epoch || found.version !== head.version) head = found;
    trustedUntil = askedAt + SETTLE_MS;
  }

  return async () => {
    const arrivedAt = performance.now();
    while (trustedUntil <= arrivedAt) {
      looking ??= look().finally(() => {
        looking = null;
      });
      await looking;
    }
    return head;
  };
}
