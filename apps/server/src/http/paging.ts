import type * as z from "zod";
import { refuse } from "./refusal";

/** A page of `limit` rows out of the `limit + 1` that were asked for, and the cursor of the next if there is one. */
export function pageOf<Row>(
  rows: readonly Row[],
  limit: number,
  placeAfter: (last: Row) => unknown,
): { page: Row[]; next: string | null } {
  const page = rows.slice(0, limit);
  const last = rows.length > limit ? page.at(-1) : undefined;
  return {
    page,
    next: last === undefined ? null : Buffer.from(JSON.stringify(placeAfter(last))).toString("base64url"),
  };
}

/** The place that `pageOf` put in a cursor. */
export function readCursor<Place>(cursor: string | undefined, schema: z.ZodType<Place>): Place | undefined {
  try {
    return cursor ? schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString())) : undefined;
  } catch {
    throw refuse("invalid", "http.badCursor");
  }
}
