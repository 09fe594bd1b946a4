import { pipeline } from "node:stream/promises";
import { and, gt, ne } from "drizzle-orm";
import { prepareDocumentQuery } from "../canyons/documentJson";
import type { Database } from "../db/database";
import type { Queries } from "../db/engine";
import { canyons } from "../db/schema";
import { type OnProgress, writeWhole } from "./files";

/** A document with three long tracks is 3 MB. */
const BATCH = 50;

/** Writes every canyon, drafts included, as the API gives it. Returns how many. */
export async function exportCanyons(db: Database, path: string, onProgress: OnProgress): Promise<number> {
  let count = 0;

  async function* documents(state: Queries): AsyncIterable<string> {
    const exists = ne(canyons.status, "deleted");
    const total = await state.$count(canyons, exists);
    for (let after: string | undefined; count < total; ) {
      onProgress(`${count} of ${total} canyons`);
      const where = and(exists, after ? gt(canyons.id, after) : undefined);
      const batch = await prepareDocumentQuery(state, where, BATCH)();
      yield batch.map(({ json }) => `${json}\n`).join("");
      count += batch.length;
      after = batch.at(-1)?.id;
    }
  }

  await writeWhole(path, (file) => db.snapshot((state) => pipeline(documents(state), file)));
  return count;
}
