import { randomBytes, randomUUID } from "node:crypto";
import { max, sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { integer, pgTable } from "drizzle-orm/pg-core";
import { MIGRATIONS_DIR } from "../resources";
import { NewerDatabase, type Queries } from "./engine";
import { only } from "./only";
import { site, TABLES } from "./schema";

/** One row for each migration applied. The highest is the database's format version. */
const formats = pgTable("formats", { version: integer().primaryKey() });

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

/** The format of the database that this version reads and writes. */
export const FORMAT = migrations.length;

/** Brings the database to this version's format, and gives a new one its signing key. */
export async function migrate(tx: Queries): Promise<void> {
  await checkEncoding(tx);
  await migrateTo(tx, FORMAT);
  if ((await tx.$count(site)) === 0) {
    await tx.insert(site).values({ epoch: randomUUID(), signingKey: randomBytes(32).toString("hex") });
  }
}

/** Drizzle's own migrator takes no lock and accepts a newer database, so only its files are used. */
export async function migrateTo(tx: Queries, goal: number): Promise<void> {
  await tx.execute(sql`create table if not exists ${formats} (version integer primary key)`);
  const format = await knownFormat(tx);
  for (const [index, migration] of migrations.slice(format, goal).entries()) {
    for (const statement of migration.sql) await tx.execute(sql.raw(statement));
    await tx.insert(formats).values({ version: format + index + 1 });
  }
}

/** The database's format, unless it is a newer version's. */
export async function knownFormat(tx: Queries): Promise<number> {
  const format = only(await tx.select({ version: max(formats.version) }).from(formats)).version ?? 0;
  if (format > FORMAT) throw new NewerDatabase(format, FORMAT);
  return format;
}

/** Back to before the first migration. */
export async function dropEverything(tx: Queries): Promise<void> {
  await tx.execute(sql`drop table ${sql.join([formats, ...TABLES], sql`, `)}`);
}

export async function wasEverMigrated(db: Queries): Promise<boolean> {
  return (await db.$count(sql`to_regclass('formats') as found`, sql`found is not null`)) > 0;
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
