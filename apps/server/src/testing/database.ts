import { hash, randomUUID } from "node:crypto";
import { cpSync, existsSync, readFileSync } from "node:fs";
import { rename } from "node:fs/promises";
import { join } from "node:path";
import { readMigrationFiles } from "drizzle-orm/migrator";
import pg from "pg";
import { onTestFinished } from "vitest";
import { openDatabase } from "../db/database";
import * as schema from "../db/schema";
import { MIGRATIONS_DIR } from "../resources";
import { removeFolder, temporaryFolder } from "./folders";

/** Set, the tests run on this PostgreSQL, each in a database of its own. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function onPostgres(statement, url = POSTGRES_URL) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** Creating an embedded database takes seconds and copying one does not, so the first is kept for later runs. */
async function embeddedTemplate() {
  const root = join(MIGRATIONS_DIR, "../../..");
  const inputs = [
    JSON.parse(readFileSync(join(root, "package.json"), "utf8")).dependencies["@electric-sql/pglite"],
    ...readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map((migration) => migration.hash),
  ];
  const cache = join(root, "node_modules/.cache/canyon-topo");
  const template = join(cache, `database-${hash("sha1", inputs.join())}`);
  if (!existsSync(template)) {
    const dataDir = join(cache, randomUUID());
    const db = await openDatabase({ databaseUrl: null, dataDir });
    // Each copy then makes its own signing key and epoch.
    await db.write((tx) => tx.delete(schema.site));
    await db.close();
    // Another test file may have got there first.
    await rename(join(dataDir, "database"), template).catch(() => {});
    await removeFolder(dataDir);
  }
  return template;
}

/** A new data folder and an empty database, on the engine under test unless `embedded` is asked for. */
export async function emptyStore({ embedded = !POSTGRES_URL } = {}) {
  const dataDir = await temporaryFolder();
  if (embedded) {
    // A quarter of the CPU that the asynchronous copy takes.
    cpSync(await embeddedTemplate(), join(dataDir, "database"), { recursive: true });
    return { dataDir, databaseUrl: null, remove: () => removeFolder(dataDir) };
  }
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await onPostgres(`create database ${name}`);
  const databaseUrl = Object.assign(new URL(POSTGRES_URL), { pathname: name }).href;
  const remove = () => Promise.all([onPostgres(`drop database ${name} with (force)`), removeFolder(dataDir)]);
  return { dataDir, databaseUrl, remove };
}

/** The same, removed when the test ends. */
export async function storeForTest(options) {
  const store = await emptyStore(options);
  onTestFinished(store.remove);
  return store;
}

/** An open, empty database and its store, for one test. */
export async function databaseForTest(options) {
  const store = await storeForTest(options);
  const db = await openDatabase(store);
  onTestFinished(db.close);
  return { db, store };
}
