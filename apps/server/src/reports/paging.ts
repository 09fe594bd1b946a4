import { dateSchema, idSchema, type pageQuerySchema, type Report, refusal } from "@canyon-topo/core";
import { and, type SQL, sql } from "drizzle-orm";
import * as z from "zod";
import type { Queries } from "../db/engine";
import { reports } from "../db/schema";
import { pageOf, readCursor } from "../http/paging";
import { NEWEST_FIRST, type Selection } from "./read";

// The years that both PostgreSQL and toISOString write with four digits.
export const momentSchema = z.iso
  .datetime({ offset: true })
  .refine((at) => at > "1000" && at < "9999", refusal("field.format.datetime"));
const placeSchema = z.tuple([dateSchema, momentSchema, idSchema]);
const placeOf = ({ visitDate, createdAt, id }: Report): z.infer<typeof placeSchema> => [
  visitDate,
  createdAt,
  id,
];

/** One page of reports, newest visit first, in the form that `read` gives them. */
export async function newestPage<Listed extends Report>(
  db: Queries,
  read: (db: Queries, selection: Selection) => Promise<Listed[]>,
  where: SQL | undefined,
  { cursor, limit }: z.infer<typeof pageQuerySchema>,
): Promise<{ reports: Listed[]; next: string | null }> {
  const place = readCursor(cursor, placeSchema);
  const older =
    place &&
    sql`(${reports.visitDate}, ${reports.createdAt}, ${reports.id})
      < (${place[0]}::date, ${new Date(place[1]).toISOString()}::timestamptz, ${place[2]}::uuid)`;
  const found = await read(db, { where: and(where, older), orderBy: NEWEST_FIRST, limit: limit + 1 });
  const { page, next } = pageOf(found, limit, placeOf);
  return { reports: page, next };
}
