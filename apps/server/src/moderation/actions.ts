import { ACTIONS_ON, type ActionInput, publishProblems, type Target } from "@canyon-topo/core";
import { eq } from "drizzle-orm";
import { type Account, findUser, withRole } from "../accounts/users";
import { markChanged } from "../canyons/changed";
import type { StoredCanyon } from "../canyons/document";
import { findCanyon, visible } from "../canyons/read";
import type { Config } from "../config";
import type { Queries } from "../db/engine";
import { nextRevision } from "../db/revision";
import { actions, canyons, flags, reports, users } from "../db/schema";
import { refuse } from "../http/refusal";
import { markReportsChanged } from "../reports/conditions";
import type { ReportRow } from "../reports/read";
import { decideCase, standingOn } from "./cases";
import { findTarget } from "./target";

type Sitting = Pick<Config, "moderators"> & { moderator: Account; at: Date };

export async function takeAction(
  tx: Queries,
  { action, reason, ...target }: ActionInput,
  sitting: Sitting,
): Promise<void> {
  const allowed = ACTIONS_ON[target.targetType];
  if (!allowed.includes(action))
    throw refuse("broken_rule", "moderation.wrongAction", { actions: allowed.join(", ") });
  const { authorId, report } = await findTarget(tx, target, sitting.moderator);
  const measure = action === "restore" ? null : reason;
  if (action === "restore") await tx.update(flags).set({ cleared: true }).where(standingOn(target));

  // A ban is the author's case. Their report or canyon still waits for a decision of its own.
  let decided = target;
  if (action === "ban" || target.targetType === "user")
    decided = await setBan(tx, authorId, measure, sitting);
  else if (report) await setHidden(tx, report, measure);
  else await setHold(tx, target.targetId, measure, sitting);

  const revision = await nextRevision(tx);
  await decideCase(tx, decided, revision);
  await tx.insert(actions).values({
    revision,
    ...decided,
    action,
    reason,
    moderatorId: sitting.moderator.id,
    createdAt: sitting.at,
  });
}

// In each of these, a null reason lifts the measure.

async function setBan(
  tx: Queries,
  userId: string | null,
  banReason: string | null,
  sitting: Sitting,
): Promise<Target> {
  const user = userId && (await findUser(tx, userId));
  if (!user) throw refuse("broken_rule", "moderation.noAuthor");
  if (banReason !== null && withRole(user, sitting).role === "moderator")
    throw refuse("broken_rule", "moderation.banModerator");
  await tx.update(users).set({ banReason }).where(eq(users.id, user.id));
  return { targetType: "user", targetId: user.id };
}

async function setHidden(tx: Queries, report: ReportRow, moderationReason: string | null): Promise<void> {
  const state =
    moderationReason === null
      ? ({ state: "published", hiddenBy: null } as const)
      : ({ state: "hidden", hiddenBy: "moderator" } as const);
  await tx
    .update(reports)
    .set({ ...state, moderationReason })
    .where(eq(reports.id, report.id));
  await markReportsChanged(tx, [report.canyonId]);
}

async function setHold(
  tx: Queries,
  id: string,
  reason: string | null,
  { moderator, at }: Sitting,
): Promise<void> {
  const canyon = visible(await findCanyon(tx, id), moderator);
  if (reason === null && !canyon.hold) return;
  const change =
    reason === null
      ? { hold: null, status: statusAfterHold(canyon) }
      : { hold: { reason, status: canyon.hold?.status ?? canyon.status }, status: "unpublished" as const };
  await tx
    .update(canyons)
    .set({ ...change, version: canyon.version + 1, updatedAt: at })
    .where(eq(canyons.id, id));
  await markChanged(tx, [id]);
}

/** Its author may have taken it apart in the meantime. */
function statusAfterHold({ hold, status, guide, tracks }: StoredCanyon): StoredCanyon["status"] {
  const unfit = hold?.status === "published" && publishProblems({ ...guide, tracks }).length > 0;
  return hold && !unfit ? hold.status : status;
}
