import type { Target } from "@canyon-topo/core";
import { findUser, type UserRow, type Viewer } from "../accounts/users";
import { type CanyonState, findCanyonState, visible } from "../canyons/read";
import type { Queries } from "../db/engine";
import { refuse } from "../http/refusal";
import { findReport, type ReportRow, visibleReport } from "../reports/read";

export type Found = { authorId: string | null } & (
  | { type: "report"; report: ReportRow }
  | { type: "canyon"; canyon: ReturnType<typeof visible<CanyonState>> }
  | { type: "user"; user: UserRow }
);

/** Refuses a target that is missing, deleted, or out of this viewer's sight. */
export async function findTarget(
  tx: Queries,
  { targetType, targetId }: Target,
  viewer: Viewer,
): Promise<Found> {
  switch (targetType) {
    case "report": {
      const found = await findReport(tx, targetId);
      // A hidden one counts as seen: others' flags may have hidden it while this viewer was reading it.
      const report = found?.state === "hidden" ? found : visibleReport(found, viewer);
      visible(await findCanyonState(tx, report.canyonId), viewer);
      return { type: "report", report, authorId: report.authorId };
    }
    case "canyon": {
      const canyon = visible(await findCanyonState(tx, targetId), viewer);
      return { type: "canyon", canyon, authorId: canyon.authorId };
    }
    case "user": {
      const user = await findUser(tx, targetId);
      if (!user) throw refuse("not_found", "account.notFound");
      return { type: "user", user, authorId: user.id };
    }
  }
}
