import { existsSync } from "node:fs";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "drizzle-orm";
import type { Config } from "../config";
import { rootCause } from "../rootCause";
import { DatabaseDown, type Engine, type Queries, type Transact } from "./engine";
import { knownFormat, migrate, wasEverMigrated } from "./migrate";
import { openPostgres } from "./postgres";

export type Database = Pick<Engine, "snapshot" | "close"> & {
  /** Never use it inside `write`: the embedded database has one connection, and would wait for itself. */
  read: Queries;
  /**
   * Runs one transaction. Writes take turns across all servers, so each sees all that came before it and none
   * needs locks of its own. Do slow work (mail, images, parsing) before calling.
   */
  write: Transact;
  /**
   * One transaction in two parts, of which only `finish` takes a turn. `prepare` runs beside other writes, so it
   * may only add rows under new keys.
   */
  longWrite<Prepared, Result>(
    prepare: (tx: Queries) => Promise<Prepared>,
    finish: (tx: Queries, prepared: Prepared) => Promise<Result>,
  ): Promise<Result>;
};

/**
 * A write is acknowledged no sooner than this after its commit. Whoever looked at the database within the last
 * so many milliseconds has therefore seen every acknowledged write, on any server, and may answer from memory.
 */
export const SETTLE_MS = 5;

const TAKE_TURN = sql.raw(`select pg_advisory_xact_lock(${0x746f706f})`);

/** With `mustExist`, a mistyped place is refused rather than given a new, empty database. */
export async function openDatabase(
  { databaseUrl, dataDir }: Pick<Config, "databaseUrl" | "dataDir">,
  { mustExist = false } = {},
): Promise<Database> {
  if (mustExist && !databaseUrl && !existsSync(join(dataDir, "database"))) {
    throw new Error(`There is no database in ${dataDir}. Name its folder with --data, or set DATABASE_URL.`);
  }
  const engine = databaseUrl
    ? openPostgres(databaseUrl)
    : await (await import("./embedded")).openEmbedded(dataDir);

  try {
    await engine.transaction(async (tx) => {
      await tx.execute(TAKE_TURN);
      if (mustExist && !(await wasEverMigrated(tx)))
        throw new Error("The database at DATABASE_URL is empty.");
      await migrate(tx);
    });
  } catch (error) {
    await engine.close();
    if (!(error instanceof DatabaseDown)) throw error;
    throw new Error(`The database at DATABASE_URL cannot be reached: ${rootCause(error).message}`);
  }

  const longWrite: Database["longWrite"] = async (prepare, finish) => {
    engine.checkRoom?.();
    const result = await engine.transaction(async (tx) => {
      const prepared = await prepare(tx);
      await tx.execute(TAKE_TURN);
      await knownFormat(tx);
      return finish(tx, prepared);
    });
    const settled = performance.now() + SETTLE_MS;
    // A timer counts from the start of the event loop's turn, so it can fire early.
    while (performance.now() < settled) await sleep(settled - performance.now());
    return result;
  };

  return {
    read: engine.read,
    write: (work) => longWrite(async () => {}, work),
    longWrite,
    snapshot: engine.snapshot,
    close: engine.close,
  };
}
