import { SEGMENTS, type Segment } from "@canyon-topo/core";
import { eq, type SQL, sql } from "drizzle-orm";
import type { Queries } from "../db/engine";
import { canyons, tracks, users } from "../db/schema";
import { completeGuide, headingOf, trackNames } from "./document";
import { documentColumns } from "./read";

type DocumentJson = { id: string; revision: number; json: string };

/** An object's JSON, with more members that are JSON already. */
const withMembers = (object: object, members: string): string =>
  `${JSON.stringify(object).slice(0, -1)},${members}}`;

/** A track's JSON, for the database's `format` to fill in. None of its values needs escaping. */
const TRACK = withMembers(
  trackNames("%1$s", "%2$s" as Segment),
  '"lengthM":%3$s,"breaks":%4$s,"points":%5$s',
);

const TRACKS = sql<string | null>`(
  select string_agg(
    format(${TRACK}::text, canyon_id, segment, length_m, breaks, points),
    ',' order by strpos(${SEGMENTS.join()}::text, segment))
  from ${tracks} where canyon_id = ${canyons.id})`;

/**
 * Reads canyons' documents as JSON, in the order of their ids. The tracks' points go out as the database holds them,
 * since parsing and writing them again would be most of the work. The statement is built once, which takes longer
 * than running it: call the result with its placeholders' values.
 */
export function prepareDocumentQuery(
  db: Queries,
  where: SQL | undefined,
  limit = -1,
): (values?: Record<string, unknown>) => Promise<DocumentJson[]> {
  const query = db
    .select({ ...documentColumns, tracks: TRACKS })
    .from(canyons)
    .leftJoin(users, eq(users.id, canyons.authorId))
    .where(where)
    .orderBy(canyons.id)
    .limit(limit)
    .prepare("");
  return async (values) =>
    (await query.execute(values)).map((row) => {
      const guide = JSON.stringify(completeGuide(row.id, row.guide)).slice(1, -1);
      const json = withMembers(headingOf(row), `${guide},"tracks":[${row.tracks ?? ""}]`);
      return { id: row.id, revision: row.revision, json };
    });
}
