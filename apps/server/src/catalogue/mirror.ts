import { setImmediate as nextTurn } from "node:timers/promises";
import { type CatalogueIndex, createCatalogueIndex } from "@canyon-topo/core";
import pLimit from "p-limit";
import type { Queries } from "../db/engine";
import { changesAfter, partChanges } from "./changes";
import type { CatalogueHead } from "./head";
import { toListed } from "./listed";

const BATCH = 2000;

/** Keeps the catalogue in memory, as a phone does. Gives its index of `Listed` canyons, as of `head` or later. */
export function createMirror(db: Queries): (head: CatalogueHead) => Promise<CatalogueIndex> {
  let index = createCatalogueIndex();
  let reached: CatalogueHead = { epoch: "", version: 0 };
  let readTo = 0;
  const inTurn = pLimit(1);

  async function catchUp(head: CatalogueHead): Promise<CatalogueIndex> {
    if (head === reached) return index;
    // Heads arrive in order, so a lower version means that the database was put back to an older state.
    if (head.epoch !== reached.epoch || head.version < reached.version) {
      index = createCatalogueIndex();
      readTo = 0;
    }
    for (let more = true; more; ) {
      const changes = await changesAfter(db, readTo, BATCH);
      const { canyons, removed } = partChanges(changes);
      index.upsert(toListed(canyons));
      index.remove(removed);
      index.indexSome(BATCH);
      readTo = changes.at(-1)?.revision ?? readTo;
      more = changes.length === BATCH;
      // The embedded database answers without leaving this turn, which would keep other requests waiting.
      if (more) await nextTurn();
    }
    reached = head;
    return index;
  }

  return async (head) => (head === reached && inTurn.activeCount === 0 ? index : inTurn(catchUp, head));
}
