import { randomUUID } from "node:crypto";
import { pipeline, type Readable } from "node:stream";
import { createGunzip } from "node:zlib";
import { DrizzleQueryError, sql } from "drizzle-orm";
import type { Database } from "../db/database";
import type { Queries } from "../db/engine";
import { databaseFault } from "../db/faults";
import { dropEverything, FORMAT, migrate, migrateTo } from "../db/migrate";
import { signIns, site, TABLES } from "../db/schema";
import { updateStatistics } from "../db/statistics";
import { type OnProgress, readWithShare } from "../transfer/files";
import { linesOf } from "../transfer/lines";
import { MEGABYTE } from "../units";
import { BACKUP_FORMAT, type Header, headerSchema } from "./format";

/** Well above the largest row that the API can make. */
const MAX_ROW_BYTES = 64 * MEGABYTE;
const BATCH_CHARACTERS = 2 * MEGABYTE;

const damaged = (): Error => new Error("The file is cut off, damaged or not a backup. Nothing was restored.");

/** Fills an empty database with all that the backup holds, or with nothing. */
export async function restore(
  db: Database,
  path: string,
  onProgress: OnProgress,
): Promise<{ rows: number; takenAt: string }> {
  const { stream, share } = readWithShare(path);
  const lines = textLines(stream);
  try {
    const { databaseFormat, takenAt } = readHeader((await lines.next()).value);
    return await db.write(async (tx) => {
      await refuseUnlessEmpty(tx);
      // The rows go into tables of their own day, which are then migrated like any database.
      await dropEverything(tx);
      await migrateTo(tx, databaseFormat);
      const rows = await load(tx, lines, (table) => onProgress(`${share()}, now ${table}`));
      await migrate(tx);
      // Phones and servers may have seen later revisions than these, which are about to be given out again.
      await tx.update(site).set({ epoch: randomUUID() });
      await updateStatistics(tx);
      return { rows, takenAt };
    });
  } finally {
    stream.destroy();
  }
}

async function* textLines(file: Readable): AsyncGenerator<string> {
  // A failure of either stream surfaces in the loop.
  const text = pipeline(file, createGunzip({ chunkSize: MEGABYTE }), () => {});
  try {
    for await (const { bytes } of linesOf(text, MAX_ROW_BYTES)) {
      if (!bytes) throw damaged();
      yield bytes.toString();
    }
  } catch (error) {
    throw (error as NodeJS.ErrnoException).code?.startsWith("Z_") ? damaged() : error;
  }
}

function parse(line: string): unknown {
  try {
    return JSON.parse(line);
  } catch {
    throw damaged();
  }
}

function readHeader(line = ""): Header {
  const { data: header } = headerSchema.safeParse(parse(line));
  if (!header) throw damaged();
  if (header.canyonTopoBackup <= BACKUP_FORMAT && header.databaseFormat <= FORMAT) return header;
  throw new Error("The backup was made by a newer canyon-topo. Nothing was restored: upgrade canyon-topo.");
}

/** A server that has only been started, or asked for a code, holds nothing worth keeping. */
async function refuseUnlessEmpty(tx: Queries): Promise<void> {
  for (const table of TABLES.filter((table) => table !== site && table !== signIns)) {
    if ((await tx.$count(table)) === 0) continue;
    throw new Error("The database already holds data. Restore into a new folder or an empty database.");
  }
}

async function load(
  tx: Queries,
  lines: AsyncIterable<string>,
  onBatch: (table: string) => void,
): Promise<number> {
  let table = "";
  let batch: string[] = [];
  let characters = 0;
  let count = 0;
  let stated: unknown;

  async function flush(): Promise<void> {
    if (batch.length === 0) return;
    const name = sql.identifier(table);
    await tx.execute(
      sql`insert into ${name} select * from json_populate_recordset(null::${name}, ${`[${batch}]`}::text::json)`,
    );
    onBatch(table);
    count += batch.length;
    batch = [];
    characters = 0;
  }

  for await (const line of lines) {
    if (line.startsWith("{")) {
      batch.push(line);
      characters += line.length;
      if (characters >= BATCH_CHARACTERS) await flush().catch(explain);
      continue;
    }
    await flush().catch(explain);
    stated = parse(line);
    if (typeof stated === "string") table = stated;
    // Drizzle does not escape a name.
    if (!/^[a-z_]+$/.test(table)) throw damaged();
  }
  if (stated !== count || batch.length > 0) throw damaged();
  return count;
}

/** gzip's checksum comes last, so damage usually shows first as a row that PostgreSQL refuses. */
function explain(error: unknown): never {
  throw error instanceof DrizzleQueryError && !databaseFault(error) ? damaged() : error;
}
