import { type CanyonSummary, type CatalogueIndex, summarySchema } from "@canyon-topo/core";
import * as z from "zod";
import { createFolder } from "@/storage/folder";
import type { Format } from "@/storage/format";

const markSchema = z.object({ epoch: z.string(), version: z.int(), syncedAt: z.number() });
/** How far the catalogue has been read. `syncedAt` is when that reading began. */
export type CatalogueMark = z.infer<typeof markSchema>;

export const markFormat: Format<CatalogueMark> = { name: "catalogue-mark", version: 1, schema: markSchema };
export const shardFormat: Format<CanyonSummary[]> = {
  name: "catalogue",
  version: 1,
  schema: z.array(summarySchema),
};

const marks = createFolder(markFormat);
const shards = createFolder(shardFormat);

// A file for each first digit of an id: one change rewrites a sixteenth, and loading pauses between files.
export const SHARDS = [..."0123456789abcdef"];
export const shardOf = (id: string): string => id.charAt(0);

/** Hands over the stored summaries as they are read. Resolves to their mark, or to null when any are missing. */
export async function readCatalogue(
  take: (summaries: CanyonSummary[]) => void,
): Promise<CatalogueMark | null> {
  const mark = await marks.read("mark");
  let isWhole = true;
  for (const shard of SHARDS) {
    const summaries = await shards.read(shard);
    if (summaries) take(summaries);
    else isWhole = false;
  }
  return (isWhole && mark) || null;
}

/** The mark goes last, so that after an interruption the same changes are fetched again. */
export async function writeCatalogue(
  index: CatalogueIndex,
  changed: ReadonlySet<string>,
  mark: CatalogueMark,
): Promise<void> {
  const summaries = changed.size > 0 ? index.search({}) : [];
  for (const shard of changed) {
    await shards.write(
      shard,
      summaries.filter(({ id }) => shardOf(id) === shard),
    );
  }
  await marks.write("mark", mark);
}
