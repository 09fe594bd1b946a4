import { inArray } from "drizzle-orm";
import { findOrCreateUser } from "../accounts/users";
import { markChanged } from "../canyons/changed";
import { findCanyons } from "../canyons/read";
import { checkedContent, checkRepeat, NO_CONDITIONS } from "../canyons/save";
import type { Database } from "../db/database";
import type { Queries } from "../db/engine";
import { canyons, tracks } from "../db/schema";
import { Refusal } from "../http/refusal";
import { type Document, documentsIn, type OnBadLine } from "./documents";
import { type OnProgress, readWithShare } from "./files";

type Import = { path: string; authorEmail: string; onBadLine: OnBadLine; onProgress: OnProgress };
type Newcomer = { id: string } & ReturnType<typeof checkedContent>;

/** Adds all the file's canyons or, if a line is bad, none. Those that are already stored as they are stay. */
export function importCanyons(db: Database, job: Import): Promise<{ added: number; unchanged: number }> {
  const at = new Date();
  let badLines = 0;
  let unchanged = 0;
  const onBadLine: OnBadLine = (line, refusal) => {
    badLines++;
    job.onBadLine(line, refusal);
  };

  async function insertAll(tx: Queries): Promise<string[]> {
    const { stream, share } = readWithShare(job.path);
    const added: string[] = [];
    for await (const batch of documentsIn(stream, onBadLine)) {
      const newcomers = await newcomersIn(tx, batch, onBadLine);
      unchanged += batch.length - newcomers.length;
      if (badLines === 0) await insert(tx, newcomers, at);
      added.push(...newcomers.map(({ id }) => id));
      job.onProgress(`${share()}, ${added.length + unchanged} canyons`);
    }
    if (badLines > 0) throw new Error(`Nothing was imported. Bad lines: ${badLines}`);
    if (added.length + unchanged === 0) throw new Error(`${job.path} holds no canyon`);
    return added;
  }

  // The author comes last: one who signed in meanwhile would wait for the import, and all writes behind them.
  return db.longWrite(insertAll, async (tx, added) => {
    const author = await findOrCreateUser(tx, { email: job.authorEmail, createdAt: at });
    await markChanged(tx, added, { authorId: author.id });
    return { added: added.length, unchanged };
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

async function insert(tx: Queries, newcomers: Newcomer[], updatedAt: Date): Promise<void> {
  const rows = newcomers.map(({ legs: _, ...row }) => ({
    ...row,
    version: 1,
    updatedAt,
    conditions: NO_CONDITIONS,
  }));
  const legs = newcomers.flatMap(({ id, legs }) => legs.map((leg) => ({ canyonId: id, ...leg })));
  if (rows.length > 0) await tx.insert(canyons).values(rows);
  if (legs.length > 0) await tx.insert(tracks).values(legs);
}
