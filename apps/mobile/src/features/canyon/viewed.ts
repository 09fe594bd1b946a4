import { receivedCanyonSchema } from "@canyon-topo/core";
import * as z from "zod";
import { viewedReports } from "@/features/conditions/storedReports";
import { createCollection } from "@/storage/collection";
import { createFolder } from "@/storage/folder";
import type { Format } from "@/storage/format";

const MOST_KEPT = 30;

const copySchema = z.object({ canyon: receivedCanyonSchema, fetchedAt: z.number() });
/** A canyon as the server gave it at one time. */
export type CanyonCopy = z.infer<typeof copySchema>;

export const viewedFormat: Format<CanyonCopy> = { name: "viewed", version: 1, schema: copySchema };
export const viewedAtFormat: Format<{ at: number }> = {
  name: "viewed-at",
  version: 1,
  schema: z.object({ at: z.number() }),
};

const copies = createFolder(viewedFormat, { holdsLatest: true });
const viewedAt = createCollection(viewedAtFormat);

/** The latest canyons that were opened stay readable when the server fails, downloaded or not. */
export const readViewed = copies.read;

export const isViewed = (id: string): boolean => id in viewedAt.read();

export async function dropViewed(id: string): Promise<void> {
  await viewedReports.remove(id);
  await copies.remove(id);
  viewedAt.remove(id);
}

/** Only published canyons: a draft is private, and this outlives a session. */
export async function keepViewed(copy: CanyonCopy): Promise<void> {
  const { id, status } = copy.canyon;
  if (status !== "published") return dropViewed(id);
  viewedAt.put(id, { at: copy.fetchedAt });
  await copies.write(id, copy);
  // This one is set apart: on a clock that was set back, it would look the oldest.
  const newestFirst = Object.entries(viewedAt.read())
    .filter(([other]) => other !== id)
    .sort(([, a], [, b]) => b.at - a.at);
  for (const [oldId] of newestFirst.slice(MOST_KEPT - 1)) await dropViewed(oldId);
}
