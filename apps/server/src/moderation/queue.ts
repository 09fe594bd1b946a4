import { MODERATION_ACTIONS, type QueueItem, type QueueView, type Target } from "@canyon-topo/core";
import { and, eq, gt, inArray, sql } from "drizzle-orm";
import { readOwnCanyons } from "../canyons/summary";
import type { Queries } from "../db/engine";
import { actions, canyons, cases, flags, IS_WARNING, reports, users } from "../db/schema";
import { readPlacedReports } from "../reports/read";
import { readActions } from "./record";

/** `rank` is its place in the view, and does not shift when others are decided. */
type Case = Target & { rank: number; authorId: string | null };

const SHOWN_REASONS = 20;

/** Hidden warnings, then other hidden reports, then the rest, each in order of arrival. */
const WAITING_RANK = sql`${cases.revision} + 1e12::bigint *
  case when hidden_by = 'flags' and ${IS_WARNING} then 0 when hidden_by = 'flags' then 1 else 2 end`;
const DECIDED_RANK = sql`-${cases.revision}`;

export function readCases(
  db: Queries,
  view: QueueView,
  after: number | undefined,
  limit: number,
): Promise<Case[]> {
  const rank = sql`(${view === "waiting" ? WAITING_RANK : DECIDED_RANK})`.mapWith(Number);
  return db
    .select({
      targetType: cases.targetType,
      targetId: cases.targetId,
      rank,
      authorId: sql<
        string | null
      >`case when target_type = 'user' then target_id else coalesce(${reports.authorId}, ${canyons.authorId}) end`,
    })
    .from(cases)
    .leftJoin(reports, and(eq(cases.targetType, "report"), eq(reports.id, cases.targetId)))
    .leftJoin(canyons, and(eq(cases.targetType, "canyon"), eq(canyons.id, cases.targetId)))
    .where(and(eq(cases.waiting, view === "waiting"), after === undefined ? undefined : gt(rank, after)))
    .orderBy(rank)
    .limit(limit);
}

/** Adds what a moderator needs in order to judge. */
export async function describeCases(db: Queries, page: readonly Case[]): Promise<QueueItem[]> {
  const ids = page.map(({ targetId }) => targetId);
  const [flagged, authors, foundReports, foundCanyons, history] = await Promise.all([
    db
      .select({
        targetType: flags.targetType,
        targetId: flags.targetId,
        count: sql<number>`count(*)::int`,
        reasons: sql<
          string[]
        >`to_json((array_agg(reason order by created_at desc))[1:${sql.raw(String(SHOWN_REASONS))}])`,
      })
      .from(flags)
      .where(and(inArray(flags.targetId, ids), eq(flags.cleared, false)))
      .groupBy(flags.targetType, flags.targetId),
    db
      .select({ id: users.id, nickname: users.nickname, banReason: users.banReason })
      .from(users)
      .where(
        inArray(
          users.id,
          page.flatMap(({ authorId }) => authorId ?? []),
        ),
      ),
    readPlacedReports(db, { where: inArray(reports.id, ids) }),
    readOwnCanyons(db, inArray(canyons.id, ids)),
    readActions(db, and(inArray(actions.targetId, ids), inArray(actions.action, MODERATION_ACTIONS))),
  ]);
  return page.map(({ targetType, targetId, authorId }) => {
    const isTarget = (other: Target): boolean =>
      other.targetId === targetId && other.targetType === targetType;
    const standing = flagged.find(isTarget);
    return {
      targetType,
      targetId,
      flags: standing?.count ?? 0,
      reasons: standing?.reasons ?? [],
      author: authors.find(({ id }) => id === authorId) ?? null,
      report: foundReports.find(({ id }) => isTarget({ targetType: "report", targetId: id })) ?? null,
      canyon: foundCanyons.find(({ id }) => isTarget({ targetType: "canyon", targetId: id })) ?? null,
      lastAction: history.find(({ record }) => isTarget(record))?.record ?? null,
    };
  });
}
