import type { Contributions } from "@canyon-topo/core";
import { and, eq, inArray, max, ne, type SQL } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";
import { readOwnCanyons } from "../canyons/summary";
import type { Queries } from "../db/engine";
import { only } from "../db/only";
import { canyons, reports } from "../db/schema";
import { NEWEST_FIRST, readPlacedReports } from "../reports/read";

/** The canyons that show this user's name, or once did: as their author, or on a report. */
function signedBy(db: Queries, userId: string): SQL {
  return inArray(
    canyons.id,
    union(
      db.select({ id: canyons.id }).from(canyons).where(eq(canyons.authorId, userId)),
      db.select({ id: reports.canyonId }).from(reports).where(eq(reports.authorId, userId)),
    ),
  );
}

export async function canyonIdsSignedBy(db: Queries, userId: string): Promise<string[]> {
  const rows = await db.select({ id: canyons.id }).from(canyons).where(signedBy(db, userId));
  return rows.map(({ id }) => id);
}

export async function readContributions(db: Queries, userId: string): Promise<Contributions> {
  const { version } = only(
    await db
      .select({ version: max(canyons.revision) })
      .from(canyons)
      .where(signedBy(db, userId)),
  );
  return {
    version: version ?? 0,
    canyons: await readOwnCanyons(db, and(eq(canyons.authorId, userId), ne(canyons.status, "deleted"))),
    reports: await readPlacedReports(db, { where: eq(reports.authorId, userId), orderBy: NEWEST_FIRST }),
  };
}
