import { setMaxListeners } from "node:events";
import { join } from "node:path";
import type { TileSources } from "@canyon-topo/core";
import { createPackages, type Packages } from "./cutting/packages";
import { createDiskCache, type DiskCache } from "./diskCache";
import type { SourceName } from "./sources/archive";
import { rangeReader } from "./sources/ranges";
import { createSource } from "./sources/source";
import { describeSets } from "./tiles/describeSets";
import { createTileSets, type MapSources, type TileSet } from "./tiles/tileSets";
import { createTileStore, type TileStore } from "./tiles/tileStore";
import { createTileWorkers } from "./tiles/workers";

type MapOptions = {
  /** A path or a URL. Null when it is off. */
  basemap: string | null;
  terrain: string | null;
  /** Holds only what can be made again. */
  cacheDir: string;
  /** For each of the two caches: tiles and packages. */
  cacheBytes?: number;
  sourceTimeoutMs?: number;
  /** Told of failures that no reply shows. */
  warn(error: unknown): void;
};

export type Maps = {
  sets: TileSet[];
  describe(): Promise<TileSources>;
  tiles: TileStore;
  packages: Packages;
  archives: DiskCache;
  close(): Promise<void>;
};

/** Reads nothing until a map is asked for, so a source that is down never delays the start. */
export function createMaps(options: MapOptions): Maps {
  // Under the app's 10 s, so that it hears why.
  const { cacheDir, cacheBytes = 1_000_000_000, sourceTimeoutMs = 8000 } = options;
  const closing = new AbortController();
  setMaxListeners(0, closing.signal);
  const warn = (error: unknown): void => {
    if (!closing.signal.aborted) options.warn(error);
  };

  function source(name: SourceName, location: string | null): MapSources["basemap"] {
    if (location === null) return null;
    return { location, ...createSource(name, rangeReader(location, sourceTimeoutMs, closing.signal)) };
  }

  const sources = {
    basemap: source("BASEMAP", options.basemap),
    terrain: source("TERRAIN", options.terrain),
  };
  const workers = createTileWorkers(closing.signal);
  const sets = createTileSets(sources, workers);
  const tiles = createTileStore(createDiskCache(join(cacheDir, "tiles"), cacheBytes), warn);
  const archives = createDiskCache(join(cacheDir, "packages"), cacheBytes);
  const packages = createPackages({ sets, tiles, cache: archives, warn });
  return {
    sets,
    describe: describeSets(sets, warn),
    tiles,
    packages,
    archives,
    async close() {
      closing.abort();
      await Promise.all([workers.close(), packages.settled()]);
    },
  };
}
