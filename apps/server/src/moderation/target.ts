import type { Target } from "@canyon-topo/core";
import { findUser, type Viewer } from "../accounts/users";
import { findCanyonState, visible } from "../canyons/read";
import type { Queries } from "../db/engine";
import { refuse } from "../http/refusal";
import { findReport, type ReportRow, visibleReport } from "../reports/read";

/** A user counts as their own author. */
type Found = { authorId: string | null; report?: ReportRow };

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
      return { authorId: report.authorId, report };
    }
    case "canyon":
      return { authorId: visible(await findCanyonState(tx, targetId), viewer).authorId };
    case "user": {
      const user = await findUser(tx, targetId);
      if (!user) throw refuse("not_found", "account.notFound");
      return { authorId: user.id };
    }
  }
}
