import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "drizzle-orm";
import type { Config } from "../config";
import { rootCause } from "../http/logging";
import { DatabaseDown, type Engine, type Queries } from "./engine";
import { migrate } from "./migrate";
import { openPostgres } from "./postgres";

export type Database = {
  /** Never use it inside `write`: the embedded database has one connection, and would wait for itself. */
  read: Queries;
  /**
   * Runs one transaction. Writes take turns across all servers, so each sees all that came before it and none
   * needs locks of its own. Do slow work (mail, images, parsing) before calling.
   */
  write: Engine["transaction"];
  close(): Promise<void>;
};

/**
 * A write is acknowledged no sooner than this after its commit. Whoever looked at the database within the last
 * so many milliseconds has therefore seen every acknowledged write, on any server, and may answer from memory.
 */
export const SETTLE_MS = 5;

const WRITE_LOCK = 0x746f706f;

export async function openDatabase(config: Pick<Config, "databaseUrl" | "dataDir">): Promise<Database> {
  const engine = config.databaseUrl
    ? openPostgres(config.databaseUrl)
    : await (await import("./embedded")).openEmbedded(config.dataDir);

  const takeTurn: Database["write"] = async (work) => {
    const result = await engine.transaction(async (tx) => {
      await tx.execute(sql.raw(`select pg_advisory_xact_lock(${WRITE_LOCK})`));
      return work(tx);
    });
    const settled = performance.now() + SETTLE_MS;
    // A timer counts from the start of the event loop's turn, so it can fire early.
    while (performance.now() < settled) await sleep(settled - performance.now());
    return result;
  };

  try {
    await takeTurn(migrate);
  } catch (error) {
    await engine.close();
    if (!(error instanceof DatabaseDown)) throw error;
    throw new Error(`The database at DATABASE_URL cannot be reached: ${rootCause(error).message}`);
  }
  return {
    read: engine.read,
    async write(work) {
      engine.checkRoom?.();
      return takeTurn(work);
    },
    close: engine.close,
  };
}
