import { type Conditions, type Report, warningKind } from "@canyon-topo/core";
import { and, eq, or, type SQL } from "drizzle-orm";
import { markChanged } from "../canyons/changed";
import type { Queries } from "../db/engine";
import { canyons, IS_WARNING, reports } from "../db/schema";
import { IS_PUBLISHED, NEWEST_FIRST, type ReportRow } from "./read";

const IS_UNDER_REVIEW = eq(reports.hiddenBy, "flags");

async function newest(
  db: Queries,
  canyonId: string,
  where: SQL | undefined,
  limit = 1,
): Promise<ReportRow[]> {
  return db
    .select()
    .from(reports)
    .where(and(eq(reports.canyonId, canyonId), where))
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

/** Every write to a report ends with this. */
export async function markReportsChanged(tx: Queries, canyonIds: readonly string[]): Promise<void> {
  for (const id of canyonIds) {
    await tx
      .update(canyons)
      .set({ conditions: await conditionsOf(tx, id) })
      .where(eq(canyons.id, id));
  }
  await markChanged(tx, canyonIds);
}

async function conditionsOf(tx: Queries, canyonId: string): Promise<Conditions> {
  const [latest] = await newest(tx, canyonId, IS_PUBLISHED);
  const [warning] = await newest(tx, canyonId, and(IS_WARNING, or(IS_PUBLISHED, IS_UNDER_REVIEW)));
  const kind = warning && (warning.state === "hidden" ? "under_review" : warningKind(warning));
  return {
    latestReportDate: latest?.visitDate ?? null,
    latestWaterLevel: latest?.waterLevel ?? null,
    latestWarning: kind ? { visitDate: warning.visitDate, kind } : null,
  };
}

/** Three flags must not be enough to make a danger vanish without trace. */
export async function warningsUnderReview(
  db: Queries,
  canyonId: string,
): Promise<Pick<Report, "id" | "visitDate" | "createdAt">[]> {
  const hidden = await newest(db, canyonId, and(IS_WARNING, IS_UNDER_REVIEW), 20);
  return hidden.map(({ id, visitDate, createdAt }) => ({
    id,
    visitDate,
    createdAt: createdAt.toISOString(),
  }));
}
