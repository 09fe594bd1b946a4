import type { Person } from "@canyon-topo/core";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { Queries } from "../db/engine";
import { nextRevision } from "../db/revision";
import { blocks, reports, users } from "../db/schema";
import { refuse } from "../http/refusal";
import { findUser, type Viewer } from "./users";

type Block = typeof blocks.$inferSelect;

/** For the reports table. Canyons and their warnings are never left out: they bear on the blocker's safety. */
export function notBlockedBy(viewer: Viewer): SQL | undefined {
  if (!viewer) return undefined;
  return sql`not exists (select from ${blocks} where user_id = ${viewer.id} and blocked_id = ${reports.authorId})`;
}

export function readBlocked(db: Queries, userId: string): Promise<Person[]> {
  return db
    .select({ id: users.id, nickname: users.nickname })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(eq(blocks.userId, userId))
    .orderBy(users.nickname, users.id);
}

export async function block(tx: Queries, { userId, blockedId }: Block): Promise<void> {
  if (userId === blockedId) throw refuse("broken_rule", "account.blockSelf");
  if (!(await findUser(tx, blockedId))) throw refuse("not_found", "account.notFound");
  await tx.insert(blocks).values({ userId, blockedId }).onConflictDoNothing();
  await markLists(tx, eq(users.id, userId));
}

export async function unblock(tx: Queries, { userId, blockedId }: Block): Promise<void> {
  await tx.delete(blocks).where(and(eq(blocks.userId, userId), eq(blocks.blockedId, blockedId)));
  await markLists(tx, eq(users.id, userId));
}

/** For a user who changes their name or leaves. */
export async function markListsNaming(tx: Queries, blockedId: string): Promise<void> {
  await markLists(tx, sql`${users.id} in (select user_id from ${blocks} where blocked_id = ${blockedId})`);
}

async function markLists(tx: Queries, ofWhom: SQL): Promise<void> {
  await tx
    .update(users)
    .set({ revision: await nextRevision(tx) })
    .where(ofWhom);
}
