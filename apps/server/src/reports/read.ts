import { mayEdit, type PlacedReport, type Report } from "@canyon-topo/core";
import { and, desc, eq, getTableColumns, max, ne, type SQL, sql } from "drizzle-orm";
import type { Viewer } from "../accounts/users";
import type { Queries } from "../db/engine";
import { only } from "../db/only";
import { canyons, flags, photos, reports, users } from "../db/schema";
import { refuse } from "../http/refusal";

export const IS_PUBLISHED = eq(reports.state, "published");
export const NEWEST_FIRST = [desc(reports.visitDate), desc(reports.createdAt), desc(reports.id)];

export type ReportRow = typeof reports.$inferSelect;
export type Selection = { where: SQL | undefined; orderBy?: SQL[]; limit?: number };

/** Never a deleted one. */
export async function readPlacedReports(
  db: Queries,
  { where, orderBy = [], limit = -1 }: Selection,
): Promise<PlacedReport[]> {
  const rows = await db
    .select({
      ...getTableColumns(reports),
      authorId: users.id,
      authorNickname: users.nickname,
      canyonName: sql<string>`(select facts ->> 'name' from ${canyons} where ${canyons.id} = ${reports.canyonId})`,
      flags: sql<number>`(select count(*)::int from ${flags}
        where target_id = ${reports.id} and target_type = 'report' and not cleared)`,
      photos: sql<{ id: string; width: number; height: number }[]>`(
        select coalesce(json_agg(json_build_object('id', ${photos.id}, 'width', width, 'height', height) order by position), '[]')
        from ${photos} where report_id = ${reports.id})`,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.authorId))
    .where(and(where, ne(reports.state, "deleted")))
    .orderBy(...orderBy)
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    state: row.state as Report["state"],
    createdAt: row.createdAt.toISOString(),
    photos: row.photos.map((photo) => {
      const url = `/canyons/${row.canyonId}/reports/${row.id}/photos/${photo.id}`;
      return { ...photo, url, thumbnailUrl: `${url}?size=thumbnail` };
    }),
  }));
}

export async function readReports(db: Queries, selection: Selection): Promise<Report[]> {
  return (await readPlacedReports(db, selection)).map(({ canyonName: _, ...report }) => report);
}

export async function findReport(db: Queries, id: string): Promise<ReportRow | undefined> {
  const [report] = await db.select().from(reports).where(eq(reports.id, id));
  return report;
}

/** Refuses a report that is missing, deleted, or hidden from this viewer. */
export function visibleReport(report: ReportRow | undefined, viewer: Viewer): ReportRow {
  if (report?.state === "deleted") throw refuse("gone", "posting.deleted");
  if (report && (report.state === "published" || mayEdit(report, viewer))) return report;
  throw refuse("not_found", "posting.notFound");
}

/** Of any report that the canyon ever had. */
export async function lastPostedAt(db: Queries, canyonId: string): Promise<Date | null> {
  return only(
    await db
      .select({ at: max(reports.createdAt) })
      .from(reports)
      .where(eq(reports.canyonId, canyonId)),
  ).at;
}
