import { sql } from "drizzle-orm";
import type { Queries } from "../db/engine";
import { nextRevision } from "../db/revision";
import { canyons } from "../db/schema";

/**
 * Tells lists, caches and phones that these canyons, or their reports, have changed. Every write that alters
 * what a reader would get for a canyon ends with it. Each gets a revision of its own, so that pages can part them.
 */
export async function markChanged(tx: Queries, canyonIds: readonly string[]): Promise<void> {
  if (canyonIds.length === 0) return;
  const before = (await nextRevision(tx, canyonIds.length)) - canyonIds.length;
  const revision = sql`${before}::bigint + changed.place`;
  await tx
    .update(canyons)
    .set({
      revision,
      // What was never public stays out of the catalogue, even as a removal.
      catalogueRevision: sql`case when status = 'published' or catalogue_revision is not null then ${revision} end`,
    })
    .from(sql`unnest(${`{${canyonIds.join()}}`}::text::uuid[]) with ordinality as changed(canyon_id, place)`)
    .where(sql`${canyons.id} = changed.canyon_id`);
}
