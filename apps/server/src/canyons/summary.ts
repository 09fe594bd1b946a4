import {
  type CanyonStatus,
  type CanyonSummary,
  canyonFigures,
  type OwnCanyon,
  summarySchema,
} from "@canyon-topo/core";
import { desc, type SQL } from "drizzle-orm";
import type { Queries } from "../db/engine";
import { canyons, type Guide } from "../db/schema";

type Row = typeof canyons.$inferSelect;

export const NO_CONDITIONS = { latestReportDate: null, latestWaterLevel: null, latestWarning: null };

const factsSchema = summarySchema.omit({
  id: true,
  version: true,
  latestReportDate: true,
  latestWaterLevel: true,
  latestWarning: true,
});

export function factsOf(guide: Guide): Row["facts"] {
  return factsSchema.parse({ ...guide, ...canyonFigures(guide) });
}

export const summaryColumns = {
  id: canyons.id,
  version: canyons.version,
  facts: canyons.facts,
  conditions: canyons.conditions,
};

export function toSummary({
  id,
  version,
  facts,
  conditions,
}: Pick<Row, keyof typeof summaryColumns>): CanyonSummary {
  return { id, version, ...facts, ...conditions };
}

/** For canyons that are not deleted. */
export async function readOwnCanyons(db: Queries, where: SQL | undefined): Promise<OwnCanyon[]> {
  const rows = await db
    .select({ ...summaryColumns, status: canyons.status, updatedAt: canyons.updatedAt, hold: canyons.hold })
    .from(canyons)
    .where(where)
    .orderBy(desc(canyons.updatedAt), canyons.id);
  return rows.map((row) => ({
    ...toSummary(row),
    status: row.status as CanyonStatus,
    updatedAt: row.updatedAt.toISOString(),
    moderationReason: row.hold?.reason ?? null,
  }));
}
