import { canyonInputSchema } from "@canyon-topo/core";
import { and, eq, ne } from "drizzle-orm";
import type { Queries } from "../db/engine";
import { only } from "../db/only";
import { canyons, reports, tracks } from "../db/schema";
import { dropCases } from "../moderation/cases";
import { markChanged } from "./changed";
import { factsOf, NO_CONDITIONS } from "./summary";

/** Leaves only the canyon's id and, if it has reports, the name by which their authors still know them. */
export async function deleteCanyon(tx: Queries, id: string, at: Date): Promise<void> {
  const itsReports = and(eq(reports.canyonId, id), ne(reports.state, "deleted"));
  const { facts } = only(await tx.select({ facts: canyons.facts }).from(canyons).where(eq(canyons.id, id)));
  const name = (await tx.$count(reports, itsReports)) > 0 ? facts.name : "-";
  const { status: _, ...blank } = canyonInputSchema.parse({ name });
  const guide = { ...blank, obstacles: [], pois: [] };
  await tx
    .update(canyons)
    .set({
      status: "deleted",
      updatedAt: at,
      guide,
      facts: factsOf(guide),
      conditions: NO_CONDITIONS,
      hold: null,
    })
    .where(eq(canyons.id, id));
  await tx.delete(tracks).where(eq(tracks.canyonId, id));
  await tx
    .update(reports)
    .set({ state: "hidden", hiddenBy: "canyon_deleted", obstacleId: null })
    .where(itsReports);
  await dropCases(tx, "canyon", [id]);
  await dropCases(tx, "report", tx.select({ id: reports.id }).from(reports).where(itsReports));
  await markChanged(tx, [id]);
}
