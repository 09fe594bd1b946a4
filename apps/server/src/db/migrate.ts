import { randomBytes, randomUUID } from "node:crypto";
import { max, sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { integer, pgTable } from "drizzle-orm/pg-core";
import { MIGRATIONS_DIR } from "../resources";
import type { Queries } from "./engine";
import { only } from "./only";
import { site } from "./schema";

/** One row for each migration applied. The highest is the database's format version. */
const formats = pgTable("formats", { version: integer().primaryKey() });

/**
 * Brings the database to this version's format. Drizzle's own migrator takes no lock and accepts a newer
 * database, so only its files are used.
 */
export async function migrate(tx: Queries): Promise<void> {
  await checkEncoding(tx);
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });
  await tx.execute(sql`create table if not exists ${formats} (version integer primary key)`);
  const [applied] = await tx.select({ version: max(formats.version) }).from(formats);
  const format = applied?.version ?? 0;
  if (format > migrations.length) {
    throw new Error(
      `The database was written by a newer canyon-topo (format ${format}; this one knows ${migrations.length}). Nothing was changed: upgrade canyon-topo.`,
    );
  }
  for (const [index, migration] of migrations.slice(format).entries()) {
    for (const statement of migration.sql) await tx.execute(sql.raw(statement));
    await tx.insert(formats).values({ version: format + index + 1 });
  }
  if ((await tx.$count(site)) === 0) {
    await tx.insert(site).values({ epoch: randomUUID(), signingKey: randomBytes(32).toString("hex") });
  }
}

/** Any other encoding would refuse some canyon's name one day. SQL_ASCII stores bytes as they come. */
async function checkEncoding(tx: Queries): Promise<void> {
  const { encoding } = only(
    await tx
      .select({ encoding: sql<string>`encoding` })
      .from(sql`current_setting('server_encoding') as encoding`),
  );
  if (encoding !== "UTF8" && encoding !== "SQL_ASCII") {
    throw new Error(`The database at DATABASE_URL is in ${encoding}. Create it with ENCODING 'UTF8'.`);
  }
}
