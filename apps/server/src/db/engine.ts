import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** A Drizzle handle, in a transaction or not. */
export type Queries = PgDatabase<PgQueryResultHKT>;

export type Transact = <Result>(work: (tx: Queries) => Promise<Result>) => Promise<Result>;

/** What the embedded database and PostgreSQL each provide. */
export type Engine = {
  read: Queries;
  transaction: Transact;
  /** Reads one state of the database, for however long. On the embedded database, writes wait until it ends. */
  snapshot: Transact;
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

/** A newer version has migrated the database, perhaps while this one was running. */
export class NewerDatabase extends Error {
  constructor(found: number, known: number) {
    super(
      `The database was written by a newer canyon-topo (format ${found}; this one knows ${known}). Nothing was changed: upgrade canyon-topo.`,
    );
  }
}
