import { readFileSync } from "node:fs";
import { sql } from "drizzle-orm";
import { expect } from "vitest";
import { openDatabase } from "../db/database";
import { emptyStore } from "./database";

// N.sql is a dump of a database in format N, and N.json what its server answered. Neither is ever edited.
const frozen = (name) => readFileSync(new URL(`../db/frozen/${name}`, import.meta.url), "utf8");

/** A store that holds the frozen sample, not yet migrated. */
export async function frozenStore(format, options) {
  const store = await emptyStore(options);
  const loader = await openDatabase(store);
  const dump = `drop schema public cascade;\ncreate schema public;\n${frozen(`${format}.sql`)}`;
  await loader.write(async (tx) => {
    for (const statement of dump.split(";\n").filter(Boolean)) await tx.execute(sql.raw(statement));
  });
  await loader.close();
  return store;
}

/** A restored server is told by its `epoch`, in which alone it may differ. */
export async function expectFrozenReplies(server, format, { restored = false } = {}) {
  const { takenAt, reads } = JSON.parse(frozen(`${format}.json`));
  server.clock.aheadMs = Date.parse(takenAt) - Date.now();
  for (const { url, token, reply } of reads) {
    const epoch = restored && reply.epoch && { epoch: expect.not.stringContaining(reply.epoch) };
    expect(await server.ok("GET", url, { as: token && { token } })).toMatchObject({ ...reply, ...epoch });
  }
}
