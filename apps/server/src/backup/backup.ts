import { pipeline } from "node:stream/promises";
import { setImmediate as nextTurn } from "node:timers/promises";
import { createGzip } from "node:zlib";
import { getTableName, sql } from "drizzle-orm";
import { getTableConfig, type PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../db/database";
import type { Queries } from "../db/engine";
import { knownFormat } from "../db/migrate";
import { TABLES } from "../db/schema";
import { type OnProgress, writeWhole } from "../transfer/files";
import { MEGABYTE } from "../units";
import { BACKUP_FORMAT, type Header } from "./format";

/** Fewer for the tables in which one row can reach a megabyte. */
const BATCH: Record<string, number> = { canyons: 100, tracks: 25, photos: 4 };
const USUAL_BATCH = 1000;

/** Writes the database as it is at one instant. Returns the number of rows. */
export async function backUp(db: Database, path: string, onProgress: OnProgress): Promise<number> {
  let count = 0;

  async function* lines(state: Queries): AsyncIterable<string> {
    const header: Header = {
      canyonTopoBackup: BACKUP_FORMAT,
      databaseFormat: await knownFormat(state),
      takenAt: new Date().toISOString(),
    };
    yield `${JSON.stringify(header)}\n`;
    for (const table of TABLES) {
      const name = getTableName(table);
      yield `${JSON.stringify(name)}\n`;
      for await (const rows of rowsOf(state, table, BATCH[name] ?? USUAL_BATCH)) {
        yield `${rows.join("\n")}\n`;
        count += rows.length;
        onProgress(`${count} rows, now ${name}`);
      }
    }
    yield `${count}\n`;
  }

  // Photos are most of the bytes, and a higher level gains next to nothing on them.
  const gzip = createGzip({ level: 1, chunkSize: MEGABYTE });
  await writeWhole(path, (file) => db.snapshot((state) => pipeline(lines(state), gzip, file)));
  return count;
}

async function* rowsOf(state: Queries, table: PgTable, limit: number): AsyncIterable<string[]> {
  const { columns, primaryKeys } = getTableConfig(table);
  const names = primaryKeys[0]?.columns.map((column) => column.name);
  const key = columns.filter((column) => column.primary || names?.includes(column.name));
  if (names) key.sort((a, b) => names.indexOf(a.name) - names.indexOf(b.name));
  const keyList = sql.join(key, sql`, `);
  const name = sql.identifier(getTableName(table));
  for (let after: unknown[] | undefined; ; ) {
    // Chosen first and converted after: a plan that sorts would otherwise convert all rows for every batch.
    const chosen = sql`select * from ${table} where ${after ? sql`(${keyList}) > ${after}` : sql`true`}
      order by ${keyList} limit ${limit}`;
    const batch = await state
      .select({
        row: sql<string>`row_to_json(${name})::text`,
        key: sql<unknown[]>`json_build_array(${keyList})`,
      })
      .from(sql`(${chosen}) as ${name}`)
      .orderBy(keyList);
    if (batch.length > 0) yield batch.map(({ row }) => row);
    if (batch.length < limit) return;
    after = batch.at(-1)?.key;
    // The embedded database answers without leaving this turn, which would keep readers waiting.
    await nextTurn();
  }
}
