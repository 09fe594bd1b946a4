import { sql } from "drizzle-orm";
import type { Queries } from "./engine";
import { TABLES } from "./schema";

/**
 * For after many rows came at once: until then, the database plans its reads for tables that are empty. It waits
 * for no table that is being vacuumed or analysed already.
 */
export async function updateStatistics(db: Queries): Promise<void> {
  await db.execute(sql`analyze (skip_locked) ${sql.join(TABLES, sql`, `)}`);
}
