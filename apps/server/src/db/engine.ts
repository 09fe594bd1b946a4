import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** A Drizzle handle, in a transaction or not. */
export type Queries = PgDatabase<PgQueryResultHKT>;

/** What the embedded database and PostgreSQL each provide. */
export type Engine = {
  read: Queries;
  transaction<Result>(work: (tx: Queries) => Promise<Result>): Promise<Result>;
  /** Throws when a write could fill the disk. */
  checkRoom?(): void;
  close(): Promise<void>;
};

/** The database could not be reached, as opposed to refusing a statement. */
export class DatabaseDown extends Error {
  constructor(cause: unknown) {
    super("The database cannot be reached", { cause });
  }
}
