import { type CatalogueIndex, cataloguePageSchema, createCatalogueIndex } from "@canyon-topo/core";
import { create, type StoreApi, type UseBoundStore } from "zustand";
import { request } from "@/api/request";
import { exclusively } from "@/platform/otherTabs";
import { type CatalogueMark, readCatalogue, SHARDS, shardOf, writeCatalogue } from "./catalogueFiles";

/** A small first page, so that rows show while the rest arrives. */
const FIRST_PAGE_SIZE = 100;
const PAGE_SIZE = 2000;
const INDEX_SLICE = 200;

export type CatalogueState = {
  /** Replaced whenever the index's content changes, so that it can be a hook's dependency. */
  canyons: { index: CatalogueIndex };
  /** Null until the whole catalogue is on the device. */
  mark: CatalogueMark | null;
  syncing: boolean;
  /** Why the latest sync failed, if it did. */
  error: unknown;
};

type Catalogue = { use: UseBoundStore<StoreApi<CatalogueState>>; sync(): Promise<void> };

/** The summaries of every published canyon, kept on the device and brought up to date by changes. */
export function createCatalogue(): Catalogue {
  const use = create<CatalogueState>(() => ({
    canyons: { index: createCatalogueIndex() },
    mark: null,
    syncing: false,
    error: null,
  }));
  const unwritten = new Set<string>();
  let indexing: ReturnType<typeof setTimeout> | undefined;
  let loading: Promise<void> | undefined;
  let waiting: Promise<void> | undefined;

  function show(index: CatalogueIndex): void {
    use.setState({ canyons: { index } });
    clearTimeout(indexing);
    const indexSlice = (): void => {
      if (index.indexSome(INDEX_SLICE) > 0) indexing = setTimeout(indexSlice, 16);
    };
    indexing = setTimeout(indexSlice, 300);
  }

  async function load(): Promise<void> {
    const { index } = use.getState().canyons;
    const mark = await readCatalogue((summaries) => {
      const isFirst = index.size === 0;
      index.upsert(summaries);
      if (isFirst) show(index);
    });
    show(index);
    use.setState({ mark });
  }

  async function fetchChanges(since: CatalogueMark | null): Promise<void> {
    const syncedAt = Date.now();
    const shown = use.getState().canyons.index;
    // Starting again, the old list stays on screen until the new one is whole.
    const index = since || shown.size === 0 ? shown : createCatalogueIndex();
    if (!since) for (const shard of SHARDS) unwritten.add(shard);
    for (let cursor: string | null = null, epoch = since?.epoch; ; ) {
      const limit: number = cursor || since ? PAGE_SIZE : FIRST_PAGE_SIZE;
      const query: Record<string, string | number | null | undefined> = {
        since: since?.version,
        cursor,
        limit,
      };
      const page = await request("/catalogue", cataloguePageSchema, { query, token: null });
      epoch ??= page.epoch;
      // Another server, or this one restored from a backup.
      if (page.epoch !== epoch || page.version < (since?.version ?? 0)) return fetchChanges(null);

      index.upsert(page.canyons);
      index.remove(page.removed);
      const changed = [...page.canyons.map(({ id }) => id), ...page.removed];
      for (const id of changed) unwritten.add(shardOf(id));
      if (index === shown ? changed.length > 0 : !page.next) show(index);
      cursor = page.next;
      if (!cursor) {
        const mark = { epoch, version: page.version, syncedAt };
        use.setState({ mark });
        await writeCatalogue(index, unwritten, mark);
        return unwritten.clear();
      }
    }
  }

  async function syncNow(): Promise<void> {
    waiting = undefined;
    use.setState({ syncing: true });
    try {
      await fetchChanges(use.getState().mark);
      use.setState({ syncing: false, error: null });
    } catch (error) {
      use.setState({ syncing: false, error });
    }
  }

  return {
    use,
    sync() {
      // Storage that cannot be read is no reason to go without the server's list.
      loading ??= load().catch(() => {});
      // A sync under way may have missed the caller's change, so one more follows it, shared by all who ask.
      waiting ??= loading.then(() => exclusively("catalogue", syncNow));
      return waiting;
    },
  };
}

export const { use: useCatalogue, sync: syncCatalogue } = createCatalogue();

/** Whether the catalogue was read after a moment. A time in the future dates from before the clock was set back. */
export function isSyncedSince(mark: CatalogueMark | null, moment: number): boolean {
  if (!mark) return false;
  const now = Date.now();
  return mark.syncedAt > now === moment > now ? mark.syncedAt > moment : moment > now;
}

/** Whether a canyon that was published at `seenAt` has since left the catalogue. */
export function isWithdrawn({ canyons, mark }: CatalogueState, id: string, seenAt: number): boolean {
  return isSyncedSince(mark, seenAt) && !canyons.index.get(id);
}
