import { LRUCache } from "lru-cache";
import type { CatalogueHead } from "../catalogue/head";
import type { Queries } from "../db/engine";
import { MEGABYTE } from "../http/errors";
import { type Prepared, prepare, sizeOfPrepared } from "../http/prepared";
import { findCanyon, findCanyonState, toDocument } from "./read";

type Entry = { prepared: Prepared; revision: number; checkedAt: CatalogueHead };

/** Gives a published canyon's reply as of `head` or later, and null for any other canyon. */
export function createCanyonCache(
  db: Queries,
): (id: string, head: CatalogueHead) => Promise<Prepared | null> {
  const entries = new LRUCache<string, Entry>({
    maxSize: 64 * MEGABYTE,
    sizeCalculation: ({ prepared }) => sizeOfPrepared(prepared),
  });

  async function isUnchanged(id: string, entry: Entry, head: CatalogueHead): Promise<boolean> {
    return (
      entry.checkedAt.epoch === head.epoch && (await findCanyonState(db, id))?.revision === entry.revision
    );
  }

  return async (id, head) => {
    const entry = entries.get(id);
    if (entry && (entry.checkedAt === head || (await isUnchanged(id, entry, head)))) {
      entry.checkedAt = head;
      return entry.prepared;
    }
    entries.delete(id);
    const canyon = await findCanyon(db, id);
    if (canyon?.status !== "published") return null;
    const prepared = prepare(toDocument(canyon), canyon.revision);
    entries.set(id, { prepared, revision: canyon.revision, checkedAt: head });
    return prepared;
  };
}
