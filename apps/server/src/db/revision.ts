import { sql } from "drizzle-orm";
import type { Queries } from "./engine";
import { only } from "./only";
import { site } from "./schema";

export async function readSite(db: Queries): Promise<typeof site.$inferSelect> {
  return only(await db.select().from(site));
}

/** The last of `count` numbers above all before. Writes take turns, so revisions become visible in order. */
export async function nextRevision(tx: Queries, count = 1): Promise<number> {
  const raised = tx.update(site).set({ revision: sql`${site.revision} + ${count}` });
  return only(await raised.returning({ revision: site.revision })).revision;
}
