import { readdirSync, readFileSync } from "node:fs";
import { generateDrizzleJson, generateMigration } from "drizzle-kit/api";
import { is, sql, Table } from "drizzle-orm";
import { expect, test } from "vitest";
import { MIGRATIONS_DIR } from "../resources";
import { storeForTest } from "../testing/database";
import { expectFrozenReplies, frozenStore } from "../testing/frozen";
import { serverForTest } from "../testing/server";
import { openDatabase } from "./database";
import { FORMAT, migrate } from "./migrate";
import * as schema from "./schema";

const formats = Array.from({ length: FORMAT }, (_, index) => index + 1);

test.each(formats)("a database in format %i opens whole", async (format) => {
  const server = await serverForTest({ store: await frozenStore(format) });
  await expectFrozenReplies(server, format);
  if (format < FORMAT) return;
  for (const table of schema.TABLES) expect(await server.db.read.$count(table)).toBeGreaterThan(0);
});

test("no table is left off the list that a backup follows", () => {
  expect(new Set(schema.TABLES)).toEqual(new Set(Object.values(schema).filter((value) => is(value, Table))));
});

test("a database from a newer version is refused, and left as it is", async () => {
  const store = await storeForTest();
  const db = await openDatabase(store);
  await db.write(async (tx) => {
    await tx.execute(sql`insert into formats values (999)`);
    // Migrating would put this row back.
    await tx.delete(schema.site);
    await expect(migrate(tx)).rejects.toThrow("newer canyon-topo");
    expect(await tx.$count(schema.site)).toBe(0);
  });
  // As for an old server that is still running beside an upgraded one.
  await expect(db.write((tx) => tx.delete(schema.users))).rejects.toThrow("newer canyon-topo");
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
