import { randomUUID } from "node:crypto";
import { eq, inArray } from "drizzle-orm";
import { findOrCreateUser, findUserByEmail, type UserRow } from "../accounts/users";
import { markChanged } from "../canyons/changed";
import { checkedContent, checkRepeat } from "../canyons/content";
import { findCanyons } from "../canyons/read";
import { NO_CONDITIONS } from "../canyons/summary";
import type { Database } from "../db/database";
import type { Queries } from "../db/engine";
import { readSite } from "../db/revision";
import { canyons, site, tracks, users } from "../db/schema";
import { updateStatistics } from "../db/statistics";
import { Refusal } from "../http/refusal";
import { type Document, documentsIn, type OnBadLine } from "./documents";
import { type OnProgress, readWithShare } from "./files";

type Import = { path: string; authorEmail: string; onBadLine: OnBadLine; onProgress: OnProgress };
type Newcomer = { id: string } & ReturnType<typeof checkedContent>;

/** What is inserted and not yet committed. The canyons have the revisions that follow `baseRevision`. */
type Staged = { author: UserRow; baseRevision: number; ids: string[]; at: Date };

/** More revisions than the servers will give out during an import. */
const HEADROOM = 1_000_000;

/**
 * Adds all the file's canyons or, if a line is bad, none. Those that are already stored as they are stay. However
 * long the file, the servers' own writes wait for a few statements only.
 */
export function importCanyons(db: Database, job: Import): Promise<{ added: number; unchanged: number }> {
  let badLines = 0;
  let unchanged = 0;
  const onBadLine: OnBadLine = (line, refusal) => {
    badLines++;
    job.onBadLine(line, refusal);
  };

  async function stage(tx: Queries): Promise<Staged> {
    const at = new Date();
    // A new author has no address yet: signing in would wait for this row, and all writes behind that one.
    const author =
      (await findUserByEmail(tx, job.authorEmail)) ??
      (await findOrCreateUser(tx, { email: randomUUID(), createdAt: at }));
    const staged: Staged = { author, baseRevision: (await readSite(tx)).revision + HEADROOM, ids: [], at };
    const { stream, share } = readWithShare(job.path);
    for await (const batch of documentsIn(stream, onBadLine)) {
      const newcomers = await newcomersIn(tx, batch, onBadLine);
      unchanged += batch.length - newcomers.length;
      if (badLines === 0) await insert(tx, newcomers, staged);
      job.onProgress(`${share()}, ${staged.ids.length + unchanged} canyons`);
    }
    if (badLines > 0) throw new Error(`Nothing was imported. Bad lines: ${badLines}`);
    if (staged.ids.length + unchanged === 0) throw new Error(`${job.path} holds no canyon`);
    await updateStatistics(tx);
    return staged;
  }

  return db.longWrite(stage, async (tx, staged) => {
    await settleAuthor(tx, staged.author, job.authorEmail);
    await settleRevisions(tx, staged);
    return { added: staged.ids.length, unchanged };
  });
}

async function newcomersIn(tx: Queries, batch: Document[], onBadLine: OnBadLine): Promise<Newcomer[]> {
  const ids = batch.map(({ id }) => id);
  const stored = new Map(
    (await findCanyons(tx, inArray(canyons.id, ids))).map((canyon) => [canyon.id, canyon]),
  );
  return batch.flatMap(({ line, id, input }) => {
    try {
      const namesake = stored.get(id);
      if (!namesake) return { id, ...checkedContent(input) };
      checkRepeat(input, namesake);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      onBadLine(line, error);
    }
    return [];
  });
}

async function insert(
  tx: Queries,
  newcomers: Newcomer[],
  { author, baseRevision, ids, at }: Staged,
): Promise<void> {
  const rows = newcomers.map(({ legs: _, ...row }) => {
    const revision = baseRevision + ids.push(row.id);
    const catalogueRevision = row.status === "published" ? revision : null;
    return {
      ...row,
      authorId: author.id,
      version: 1,
      updatedAt: at,
      conditions: NO_CONDITIONS,
      revision,
      catalogueRevision,
    };
  });
  const legs = newcomers.flatMap(({ id, legs }) => legs.map((leg) => ({ canyonId: id, ...leg })));
  if (rows.length > 0) await tx.insert(canyons).values(rows);
  if (legs.length > 0) await tx.insert(tracks).values(legs);
}

async function settleAuthor(tx: Queries, { id }: UserRow, email: string): Promise<void> {
  const holder = await findUserByEmail(tx, email);
  if (!holder) {
    await tx.update(users).set({ email }).where(eq(users.id, id));
  } else if (holder.id !== id) {
    // They signed in for the first time during the import.
    await tx.update(canyons).set({ authorId: holder.id }).where(eq(canyons.authorId, id));
    await tx.delete(users).where(eq(users.id, id));
  }
}

async function settleRevisions(tx: Queries, { baseRevision, ids }: Staged): Promise<void> {
  if (ids.length === 0) return;
  // Another import has taken these numbers, and readers may already be past them.
  if ((await readSite(tx)).revision > baseRevision) return markChanged(tx, ids);
  await tx.update(site).set({ revision: baseRevision + ids.length });
}
