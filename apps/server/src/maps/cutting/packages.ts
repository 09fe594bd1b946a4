import type { Bbox } from "@canyon-topo/core";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import { singleFlight } from "../../waiting/singleFlight";
import { within } from "../../waiting/within";
import type { DiskCache } from "../diskCache";
import { fingerprint } from "../fingerprint";
import type { TileSet } from "../tiles/tileSets";
import type { TileStore } from "../tiles/tileStore";
import { archiveName, type Cut, cutArea, cutSchema, openSets } from "./cut";

type AreaMap = Omit<Cut, "formatVersion" | "stamp">;

export type Packages = {
  /** The area's archives, or undefined when they are still being cut after `waitMs`. Rejects if the cut failed. */
  ask(bbox: Bbox, waitMs: number): Promise<AreaMap | undefined>;
  /** Cuts ahead of the first download, unless the server is already busy cutting. */
  prepare(bbox: Bbox): void;
  /** Resolves once no cut is writing. */
  settled(): Promise<void>;
};

type Parts = { sets: TileSet[]; tiles: TileStore; cache: DiskCache; warn(error: unknown): void };

/** Two, so that one vast area does not hold up everyone else's. */
const CUTS_AT_ONCE = 2;
const MAX_QUEUED_AHEAD = 8;
const WAIT_FOR_SOURCES_MS = 1000;

export function createPackages(parts: Parts): Packages {
  const { sets, cache, warn } = parts;
  const queue = pLimit(CUTS_AT_ONCE);
  const shared = singleFlight<Cut>();
  const running = new Set<Promise<Cut>>();
  /** A cut may fail between two polls: the next one is told, and the one after tries again. */
  const untold = new LRUCache<string, { error: unknown }>({ max: 1000, ttl: 30_000 });

  const recordName = (bbox: Bbox): string => `${fingerprint(bbox, ...sets.map(({ id }) => id))}.json`;

  /** The last cut of this area, as long as the cache still has all of it. */
  async function kept(name: string): Promise<Cut | undefined> {
    const record = await cache.read(name);
    if (!record) return undefined;
    const cut = cutSchema.parse(JSON.parse(record.toString()));
    const present = await Promise.all(cut.files.map(({ sha256 }) => cache.has(archiveName(sha256))));
    return present.every(Boolean) ? cut : undefined;
  }

  function cut(name: string, bbox: Bbox): Promise<Cut> {
    return shared(name, () => {
      const work = queue(async () => {
        const made = await cutArea(bbox, parts);
        await cache.write(name, JSON.stringify(made));
        return made;
      }).finally(() => running.delete(work));
      running.add(work);
      return work;
    });
  }

  async function ask(bbox: Bbox, waitMs: number): Promise<AreaMap | undefined> {
    if (sets.length === 0) return { files: [], reducedDetail: false };
    const name = recordName(bbox);
    const last = await kept(name).catch(warn);
    if (last) {
      // While a source is down or slow, an older map that is whole beats none.
      const now = await within(WAIT_FOR_SOURCES_MS, openSets(sets)).catch(warn);
      if (!now || now.stamp === last.stamp) return last;
    }
    try {
      const failure = untold.get(name);
      if (failure) throw failure.error;
      const work = cut(name, bbox);
      const made = await within(waitMs, work);
      if (!made) work.catch((error) => untold.set(name, { error }));
      return made;
    } catch (error) {
      untold.delete(name);
      if (!last) throw error;
      warn(error);
      return last;
    }
  }

  return {
    ask,
    prepare(bbox) {
      if (sets.length === 0 || queue.pendingCount >= MAX_QUEUED_AHEAD) return;
      const name = recordName(bbox);
      kept(name)
        .then((last) => last ?? cut(name, bbox))
        .catch(warn);
    },
    async settled() {
      await Promise.allSettled(running);
    },
  };
}
