import { DrizzleQueryError } from "drizzle-orm";
import { DatabaseDown, NewerDatabase } from "./engine";

type DatabaseFault = "down" | "full" | "missing_reference";

/** Why a statement failed, when the statement itself was not at fault. */
export function databaseFault(error: unknown): DatabaseFault | null {
  if (error instanceof DatabaseDown || error instanceof NewerDatabase) return "down";
  if (!(error instanceof DrizzleQueryError)) return null;
  const { severity, code = "" } = error.cause as { severity?: string; code?: string };
  if (code === "53100") return "full";
  if (code === "23503") return "missing_reference";
  // With no severity, the error is the network's or the pool's and not an answer from PostgreSQL.
  // The classes are connection, authorisation, missing database, rollback, resources, shutdown and I/O.
  return severity === undefined || /^(08|28|3D|40|53|55|57|58|25006|25P03)/.test(code) ? "down" : null;
}
