import { FLAGS_TO_HIDE, type FlagInput } from "@canyon-topo/core";
import { eq } from "drizzle-orm";
import type { Account } from "../accounts/users";
import type { Queries } from "../db/engine";
import { flags, reports } from "../db/schema";
import { refuse } from "../http/refusal";
import { markReportsChanged } from "../reports/conditions";
import { openCase, standingOn } from "./cases";
import { findTarget } from "./target";

export async function addFlag(
  tx: Queries,
  { reason, ...target }: FlagInput,
  reporter: Account,
  at: Date,
): Promise<void> {
  const { authorId, report } = await findTarget(tx, target, reporter);
  if (authorId === reporter.id) throw refuse("broken_rule", "moderation.flagOwn");
  const added = await tx
    .insert(flags)
    .values({ ...target, reason, reporterId: reporter.id, createdAt: at })
    .onConflictDoNothing()
    .returning();
  if (added.length === 0) return;

  const alreadyJudged = report?.hiddenBy === "moderator";
  if (!alreadyJudged) await openCase(tx, target);
  if (!report) return;
  if (report.state === "published" && (await tx.$count(flags, standingOn(target))) >= FLAGS_TO_HIDE) {
    await tx
      .update(reports)
      .set({ state: "hidden", hiddenBy: "flags" })
      .where(eq(reports.id, target.targetId));
  }
  await markReportsChanged(tx, [report.canyonId]);
}
