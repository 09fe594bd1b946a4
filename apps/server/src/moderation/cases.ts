import type { Target, TargetType } from "@canyon-topo/core";
import { and, eq, inArray, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Queries } from "../db/engine";
import { nextRevision } from "../db/revision";
import { cases, flags } from "../db/schema";

/** For the flags table: those that count against a target. */
export function standingOn({ targetType, targetId }: Target): SQL | undefined {
  return and(eq(flags.targetId, targetId), eq(flags.targetType, targetType), eq(flags.cleared, false));
}

/** Puts a target in the queue. One that already waits keeps its place. */
export async function openCase(tx: Queries, target: Target): Promise<void> {
  const set = { waiting: true, revision: await nextRevision(tx) };
  await tx
    .insert(cases)
    .values({ ...target, ...set })
    .onConflictDoUpdate({
      target: [cases.targetId, cases.targetType],
      set,
      setWhere: eq(cases.waiting, false),
    });
}

export async function decideCase(tx: Queries, target: Target, revision: number): Promise<void> {
  const set = { waiting: false, revision };
  await tx
    .insert(cases)
    .values({ ...target, ...set })
    .onConflictDoUpdate({ target: [cases.targetId, cases.targetType], set });
}

/** For targets that no longer exist. The record of actions stays. */
export async function dropCases(tx: Queries, type: TargetType, ids: string[] | SQLWrapper): Promise<void> {
  await tx.delete(cases).where(and(eq(cases.targetType, type), inArray(cases.targetId, ids)));
}
