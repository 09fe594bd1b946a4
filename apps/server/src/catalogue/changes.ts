import type { CanyonSummary } from "@canyon-topo/core";
import { gt, sql } from "drizzle-orm";
import { summaryColumns, toSummary } from "../canyons/summary";
import type { Queries } from "../db/engine";
import { canyons } from "../db/schema";

/** `summary` is null for a canyon that has left the catalogue. */
type Change = { id: string; revision: number; summary: CanyonSummary | null };

/** The latest state of each canyon that changed after a version, in the order of their changes. */
export async function changesAfter(db: Queries, version: number, limit: number): Promise<Change[]> {
  const rows = await db
    .select({ ...summaryColumns, status: canyons.status, revision: sql`catalogue_revision`.mapWith(Number) })
    .from(canyons)
    .where(gt(canyons.catalogueRevision, version))
    .orderBy(canyons.catalogueRevision)
    .limit(limit);
  return rows.map((row) => ({
    id: row.id,
    revision: row.revision,
    summary: row.status === "published" ? toSummary(row) : null,
  }));
}

export function partChanges(changes: readonly Change[]): { canyons: CanyonSummary[]; removed: string[] } {
  return {
    canyons: changes.flatMap(({ summary }) => summary ?? []),
    removed: changes.flatMap(({ id, summary }) => (summary ? [] : id)),
  };
}
