import { drizzle } from "drizzle-orm/node-postgres";
import type { PgTransactionConfig } from "drizzle-orm/pg-core";
import pg from "pg";
import { DatabaseDown, type Engine, type Transact } from "./engine";
import { databaseFault } from "./faults";

/** Less than the ten seconds after which the app gives up, so that it hears why. */
const PATIENCE_MS = 8000;

export function openPostgres(url: string): Engine {
  const readers = createPool({ connectionString: url, max: 10, query_timeout: PATIENCE_MS });
  // Writes take turns anyway. With a connection of their own, those that wait never starve the readers.
  const writer = createPool({
    connectionString: url,
    max: 1,
    // Room for a migration, or for waiting behind one, and still an end to a connection that has gone silent.
    query_timeout: 120_000,
    // A server that froze in mid-write must not hold up the others for ever.
    idle_in_transaction_session_timeout: 60_000,
  });
  return {
    read: drizzle(readers, { casing: "snake_case" }),
    // At a stricter level, a write that waited for its turn would not see the one before it.
    transaction: transactOn(writer, { isolationLevel: "read committed" }),
    snapshot: transactOn(readers, { isolationLevel: "repeatable read", accessMode: "read only" }),
    async close() {
      await Promise.all([readers.end(), writer.end()]);
    },
  };
}

/** Given a pool, Drizzle never returns a connection on which BEGIN failed, as after a restart. */
function transactOn(pool: pg.Pool, mode: PgTransactionConfig): Transact {
  return async (work) => {
    const client = await pool.connect().catch((error: unknown) => {
      throw new DatabaseDown(error);
    });
    let broken = false;
    try {
      return await drizzle(client, { casing: "snake_case" }).transaction(work, mode);
    } catch (error) {
      broken = databaseFault(error) === "down";
      throw error;
    } finally {
      client.release(broken);
    }
  };
}

function createPool(options: pg.PoolConfig): pg.Pool {
  const pool = new pg.Pool({
    ...options,
    connectionTimeoutMillis: PATIENCE_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  });
  // A lost connection fails its query and leaves the pool. Its error event, unheard, would end the process.
  const ignore = (): void => {};
  return pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
}
