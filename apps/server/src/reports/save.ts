import { mayEdit, type Observation, visitDateProblemOnEarth } from "@canyon-topo/core";
import { and, eq, inArray, ne, type SQL } from "drizzle-orm";
import type { Account } from "../accounts/users";
import { findCanyonState, visible } from "../canyons/read";
import type { Queries } from "../db/engine";
import { canyons, photos, reports } from "../db/schema";
import { brokenRules, refuse } from "../http/refusal";
import { dropCases } from "../moderation/cases";
import { markReportsChanged } from "./conditions";
import type { SentPhoto } from "./images";
import { hasSamePhotos, replacePhotos } from "./photos";
import { findReport, lastPostedAt, type ReportRow, visibleReport } from "./read";

/** Who writes which report, and when. */
type Posting = { id: string; canyonId: string; author: Pick<Account, "id" | "role">; at: Date };
export type ReportContent = { observation: Observation; photos?: SentPhoto[] };

export async function createReport(tx: Queries, posting: Posting, content: ReportContent): Promise<void> {
  const { id, canyonId, author, at } = posting;
  const { photos: sent = [] } = content;
  const observation = await linked(tx, canyonId, content.observation);
  // A repeat comes before every rule: the date may have aged, or the canyon gone, since the reply was lost.
  const stored = await findReport(tx, id);
  if (stored) {
    if (stored.state === "deleted") throw refuse("gone", "posting.deleted");
    const isRepeat = stored.canyonId === canyonId && stored.authorId === author.id;
    if (isRepeat && (await changesNothing(tx, stored, { observation, photos: sent }))) return;
    throw refuse("id_taken", "posting.idTaken");
  }
  if (visible(await findCanyonState(tx, canyonId), author).status !== "published") {
    throw refuse("broken_rule", "posting.notPublished");
  }
  checkVisitDate(observation, at);
  // Later than every report before it, whatever the servers' clocks say, so that a poller misses none.
  const createdAt = new Date(Math.max(at.getTime(), Number(await lastPostedAt(tx, canyonId)) + 1));
  await tx
    .insert(reports)
    .values({ id, canyonId, authorId: author.id, state: "published", createdAt, ...observation });
  if (sent.length > 0) await replacePhotos(tx, id, sent);
  await markReportsChanged(tx, [canyonId]);
}

/**
 * A hidden report stays hidden. `readAt` is a version of the canyon's reports: of several edits that name the same
 * one only the first applies, even if it changes nothing, so an edit that the network held up undoes no later one.
 */
export async function updateReport(
  tx: Queries,
  posting: Posting,
  content: ReportContent,
  readAt?: number,
): Promise<void> {
  const { id, canyonId, at } = posting;
  const stored = await own(tx, await findReport(tx, id), posting);
  const observation = await linked(tx, canyonId, content.observation);
  if (readAt === undefined) {
    if (await changesNothing(tx, stored, { ...content, observation })) return;
  } else if (readAt !== (await findCanyonState(tx, canyonId))?.revision) {
    throw refuse("stale_version", "posting.stale");
  }
  // Only a new date is checked, so that a slip in a report of last year can still be mended.
  if (observation.visitDate !== stored.visitDate) checkVisitDate(observation, at);
  await tx.update(reports).set(observation).where(eq(reports.id, id));
  if (content.photos) await replacePhotos(tx, id, content.photos);
  await markReportsChanged(tx, [canyonId]);
}

export async function deleteReport(tx: Queries, posting: Posting): Promise<void> {
  const stored = await findReport(tx, posting.id);
  if (stored?.state === "deleted" && [posting.author.id, null].includes(stored.authorId)) return;
  await eraseReports(tx, eq(reports.id, (await own(tx, stored, posting)).id));
  await markReportsChanged(tx, [posting.canyonId]);
}

/** Deletes a report, or takes the id of one that has not arrived, so that it never can. */
export async function discardReport(tx: Queries, posting: Posting): Promise<void> {
  const { id, canyonId, author } = posting;
  if (await findReport(tx, id)) return deleteReport(tx, posting);
  const [canyon] = await tx
    .select({ authorId: canyons.authorId, catalogueRevision: canyons.catalogueRevision })
    .from(canyons)
    .where(and(eq(canyons.id, canyonId), ne(canyons.status, "deleted")));
  // A taken id shows that its canyon exists, which the catalogue already tells of any that was ever published.
  if (!canyon || (canyon.catalogueRevision === null && !mayEdit(canyon, author))) return;
  // With an author, it would show the canyon's revision in the version of their contributions.
  await tx.insert(reports).values({ id, canyonId, createdAt: new Date(0), ...ERASED });
}

/** Leaves only the rows that keep their ids taken. */
export async function eraseReports(tx: Queries, which: SQL): Promise<void> {
  const ids = tx.select({ id: reports.id }).from(reports).where(which);
  await tx.delete(photos).where(inArray(photos.reportId, ids));
  await dropCases(tx, "report", ids);
  await tx.update(reports).set(ERASED).where(which);
}

const ERASED = {
  state: "deleted",
  hiddenBy: null,
  moderationReason: null,
  visitDate: "1970-01-01",
  waterLevel: "normal",
  anchorState: "unknown",
  text: "",
  obstacleId: null,
  warning: false,
  descended: false,
  waterTempC: null,
} as const satisfies Observation & Partial<ReportRow>;

/** An author keeps control of a report whatever becomes of its canyon. */
async function own(
  tx: Queries,
  stored: ReportRow | undefined,
  { canyonId, author }: Posting,
): Promise<ReportRow> {
  const report = visibleReport(stored?.canyonId === canyonId ? stored : undefined, author);
  if (report.authorId === author.id) return report;
  visible(await findCanyonState(tx, canyonId), author);
  throw refuse("forbidden", "posting.notYours");
}

function checkVisitDate({ visitDate }: Observation, now: Date): void {
  const problem = visitDateProblemOnEarth(visitDate, now);
  if (problem) throw brokenRules([problem]);
}

/** A report written offline may name an obstacle that has since been deleted. It goes without the link. */
async function linked(tx: Queries, canyonId: string, observation: Observation): Promise<Observation> {
  if (observation.obstacleId === null) return observation;
  const [canyon] = await tx.select({ guide: canyons.guide }).from(canyons).where(eq(canyons.id, canyonId));
  const exists = canyon?.guide.obstacles.some(({ id }) => id === observation.obstacleId);
  return exists ? observation : { ...observation, obstacleId: null };
}

async function changesNothing(
  tx: Queries,
  stored: ReportRow,
  { observation, photos: sent }: ReportContent,
): Promise<boolean> {
  const sameFields = Object.entries(observation).every(
    ([field, value]) => stored[field as keyof Observation] === value,
  );
  return sameFields && (!sent || hasSamePhotos(tx, stored.id, sent));
}
