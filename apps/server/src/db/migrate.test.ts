import { readdirSync, readFileSync } from "node:fs";
import { generateDrizzleJson, generateMigration } from "drizzle-kit/api";
import { sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import { MIGRATIONS_DIR } from "../resources";
import { emptyStore, TABLES } from "../testing/database";
import { startServer } from "../testing/server";
import { openDatabase } from "./database";
import { migrate } from "./migrate";
import * as schema from "./schema";

const frozen = (name) => readFileSync(new URL(`frozen/${name}`, import.meta.url), "utf8");
const formats = readdirSync(MIGRATIONS_DIR)
  .filter((name) => name.endsWith(".sql"))
  .map((_, index) => index + 1);

// N.sql is a dump of a database in format N, and N.json what its server answered. Neither is ever edited.
test.each(formats)("a database in format %i opens whole", async (format) => {
  const store = await emptyStore();
  const loader = await openDatabase(store);
  await loader.write(async (tx) => {
    const statements = `drop schema public cascade;\ncreate schema public;\n${frozen(`${format}.sql`)}`.split(
      ";\n",
    );
    for (const statement of statements.filter(Boolean)) await tx.execute(sql.raw(statement));
  });
  await loader.close();

  const server = await startServer({ store });
  onTestFinished(server.close);
  const { takenAt, reads } = JSON.parse(frozen(`${format}.json`));
  server.clock.aheadMs = Date.parse(takenAt) - Date.now();
  for (const { url, token, reply } of reads)
    expect(await server.ok("GET", url, { as: token && { token } })).toMatchObject(reply);
  if (format < formats.length) return;
  for (const table of TABLES) expect(await server.db.read.$count(table)).toBeGreaterThan(0);
});

test("a database from a newer version is refused, and left as it is", async () => {
  const store = await emptyStore();
  onTestFinished(store.remove);
  const db = await openDatabase(store);
  await db.write(async (tx) => {
    await tx.execute(sql`insert into formats values (999)`);
    // Migrating would put this row back.
    await tx.delete(schema.site);
    await expect(migrate(tx)).rejects.toThrow("newer canyon-topo");
    expect(await tx.$count(schema.site)).toBe(0);
  });
  await db.close();
  await expect(openDatabase(store)).rejects.toThrow("newer canyon-topo (format 999");
});

test("the migrations are up to date with the schema", async () => {
  const snapshot = readdirSync(`${MIGRATIONS_DIR}/meta`)
    .filter((name) => name.endsWith("_snapshot.json"))
    .sort()
    .at(-1);
  const migrated = JSON.parse(readFileSync(`${MIGRATIONS_DIR}/meta/${snapshot}`, "utf8"));
  expect(
    await generateMigration(migrated, await generateDrizzleJson(schema, undefined, undefined, "snake_case")),
  ).toEqual([]);
});
