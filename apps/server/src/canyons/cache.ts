import { setImmediate as endOfTurn, setTimeout as sleep } from "node:timers/promises";
import { and, eq, gt, sql } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import type { CatalogueHead } from "../catalogue/head";
import type { Queries } from "../db/engine";
import { canyons } from "../db/schema";
import { type Prepared, prepareBytes, sizeOfPrepared } from "../http/prepared";
import { MEGABYTE } from "../units";
import { prepareDocumentQuery } from "./documentJson";

const CAPACITY = 64 * MEGABYTE;
/** Past this many changes, all is forgotten. */
const MOST_CHANGES = 5000;
/** Bounds the memory that one statement takes, since a canyon can weigh megabytes. */
const MOST_AT_ONCE = 16;
/** A statement costs as much as several canyons, so a batch fills while the last is away. A slow one holds up no other. */
const LONGEST_FILLING_MS = 4;

type Batch = { ids: Set<string>; found: Promise<Map<string, Prepared>> };

/** Gives a published canyon's reply, never behind an acknowledged write, and null for any other canyon. */
export function createCanyonCache(
  db: Queries,
  catalogueHead: () => Promise<CatalogueHead>,
): (id: string) => Promise<Prepared | null> {
  const entries = new LRUCache<string, Prepared>({ maxSize: CAPACITY, sizeCalculation: sizeOfPrepared });
  const readOnce = new LRUCache<string, true>({ max: 4000 });
  const findPublished = prepareDocumentQuery(
    db,
    and(sql`${canyons.id} = any(${sql.placeholder("ids")}::text::uuid[])`, eq(canyons.status, "published")),
  );
  /** Every entry is as of this head or later. */
  let reached: CatalogueHead = { epoch: "", version: 0 };
  const inTurn = pLimit(1);
  let filling: Batch | null = null;
  let lastAway: Promise<unknown> = Promise.resolve();

  async function dropChanged(head: CatalogueHead): Promise<void> {
    if (head === reached) return;
    // Heads arrive in order, so a lower version means that the database was put back to an older state.
    const changed =
      head.epoch === reached.epoch && head.version > reached.version
        ? await db
            .select({ id: canyons.id })
            .from(canyons)
            .where(gt(canyons.catalogueRevision, reached.version))
            .orderBy(canyons.catalogueRevision)
            .limit(MOST_CHANGES)
        : null;
    if (changed && changed.length < MOST_CHANGES) for (const { id } of changed) entries.delete(id);
    else entries.clear();
    reached = head;
  }

  /** Once memory is nearly full, a canyon must be read twice, so that a crawler does not push out the popular ones. */
  function isWorthKeeping(id: string): boolean {
    if (entries.calculatedSize < CAPACITY * 0.9 || readOnce.delete(id)) return true;
    readOnce.set(id, true);
    return false;
  }

  async function load(ids: Set<string>): Promise<Map<string, Prepared>> {
    await Promise.race([lastAway, sleep(LONGEST_FILLING_MS)]);
    await endOfTurn();
    if (filling?.ids === ids) filling = null;
    const askedAt = reached;
    const asked = findPublished({ ids: `{${[...ids].join()}}` });
    lastAway = asked.catch(() => {});
    const found = new Map<string, Prepared>();
    for (const canyon of await asked) {
      const prepared = prepareBytes(Buffer.from(canyon.json), canyon.revision);
      found.set(canyon.id, prepared);
      // Otherwise it may have changed since it was read, and that change will not be told again.
      if (reached === askedAt && isWorthKeeping(canyon.id)) entries.set(canyon.id, prepared);
    }
    return found;
  }

  /** Those asked for together share a statement. None joins one that has been sent. */
  async function loadWithOthers(id: string): Promise<Prepared | null> {
    if (!filling || filling.ids.size === MOST_AT_ONCE) {
      const ids = new Set<string>();
      filling = { ids, found: load(ids) };
    }
    filling.ids.add(id);
    return (await filling.found).get(id) ?? null;
  }

  return async (id) => {
    // Only what is in memory can be out of date.
    if (!entries.has(id)) return loadWithOthers(id);
    const head = await catalogueHead();
    if (head !== reached) await inTurn(dropChanged, head);
    return entries.get(id) ?? loadWithOthers(id);
  };
}
