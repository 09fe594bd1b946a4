import { and, eq, ne } from "drizzle-orm";
import { markChanged } from "../canyons/changed";
import { deleteCanyon } from "../canyons/delete";
import type { Queries } from "../db/engine";
import { canyons, reports, users } from "../db/schema";
import { dropCases } from "../moderation/cases";
import { markReportsChanged } from "../reports/conditions";
import { eraseReports } from "../reports/save";
import { markListsNaming } from "./blocks";
import { type Attempt, updateSignIn } from "./codes";
import { canyonIdsSignedBy } from "./contributions";

type Departure = Attempt & { userId: string; keepPublished: boolean };

export async function deleteAccount(tx: Queries, departure: Departure): Promise<void> {
  const { userId, keepPublished, at } = departure;
  const signed = await canyonIdsSignedBy(tx, userId);
  const leaving = await tx
    .select({ id: canyons.id })
    .from(canyons)
    .where(
      and(
        eq(canyons.authorId, userId),
        ne(canyons.status, "deleted"),
        keepPublished ? ne(canyons.status, "published") : undefined,
      ),
    );
  for (const { id } of leaving) await deleteCanyon(tx, id, at);
  const reported = await tx
    .selectDistinct({ id: reports.canyonId })
    .from(reports)
    .where(eq(reports.authorId, userId));
  await eraseReports(tx, eq(reports.authorId, userId));
  await dropCases(tx, "user", [userId]);
  await markListsNaming(tx, userId);
  // The database unsigns what stays, and removes their flags and blocks.
  const [user] = await tx.delete(users).where(eq(users.id, userId)).returning();
  if (user?.banReason) await updateSignIn(tx, departure, { banReason: user.banReason });
  await markReportsChanged(
    tx,
    reported.map(({ id }) => id),
  );
  await markChanged(tx, signed);
}
