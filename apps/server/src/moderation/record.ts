import type { ActionRecord, TargetType } from "@canyon-topo/core";
import { desc, eq, getTableColumns, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { CanyonState } from "../canyons/read";
import type { Queries } from "../db/engine";
import { nextRevision } from "../db/revision";
import { actions, canyons, reports, users } from "../db/schema";
import { openCase } from "./cases";

/**
 * Records a change to a canyon when its editor is not its author, and so a moderator. Call it before a deletion:
 * nobody is asked for a reason, so the record holds the canyon's name in its place.
 * An author who mends an unpublished canyon cannot publish it, so it goes back to the queue.
 */
export async function noteCanyonChange(
  tx: Queries,
  action: "edit" | "delete",
  { id, authorId, hold }: Pick<CanyonState, "id" | "authorId" | "hold">,
  { editor, at }: { editor: { id: string }; at: Date },
): Promise<void> {
  if (editor.id === authorId) {
    if (action === "edit" && hold) await openCase(tx, { targetType: "canyon", targetId: id });
    return;
  }
  await tx.insert(actions).values({
    revision: await nextRevision(tx),
    targetType: "canyon",
    targetId: id,
    action,
    reason: sql`(select facts ->> 'name' from ${canyons} where id = ${id})`,
    moderatorId: editor.id,
    createdAt: at,
  });
}

const person = alias(users, "person");
const targetIf = (type: TargetType): SQL =>
  sql`case when ${actions.targetType} = ${type} then ${actions.targetId} end`;
const targetName = sql<string>`concat_ws(' · ', nullif(${canyons.facts} ->> 'name', '-'), ${person.nickname})`;

/** Newest first. */
export async function readActions(
  db: Queries,
  where: SQL | undefined,
  limit = -1,
): Promise<{ revision: number; record: ActionRecord }[]> {
  const rows = await db
    .select({ ...getTableColumns(actions), moderatorNickname: users.nickname, targetName })
    .from(actions)
    .leftJoin(users, eq(users.id, actions.moderatorId))
    // By type too: a client chooses the id of its report, and could give it a canyon's.
    .leftJoin(reports, eq(reports.id, targetIf("report")))
    .leftJoin(canyons, eq(canyons.id, sql`coalesce(${reports.canyonId}, ${targetIf("canyon")})`))
    .leftJoin(person, eq(person.id, sql`coalesce(${reports.authorId}, ${targetIf("user")})`))
    .where(where)
    .orderBy(desc(actions.revision))
    .limit(limit);
  return rows.map(({ revision, moderatorId: _, createdAt, ...record }) => ({
    revision,
    record: { ...record, createdAt: createdAt.toISOString() },
  }));
}
