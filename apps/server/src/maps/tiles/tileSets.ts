import type { ArchiveKind, Bbox } from "@canyon-topo/core";
import { LRUCache } from "lru-cache";
import { singleFlight } from "../../waiting/singleFlight";
import { fingerprint } from "../fingerprint";
import { type TileAddress, tileName, type Zooms } from "../grid";
import type { Archive } from "../sources/archive";
import { type Source, SourceFailure } from "../sources/source";
import { planContours } from "./contourPlan";
import type { HeightImage } from "./tiles.worker";
import type { TileWorkers } from "./workers";

/** Raise it when the same sources would give other tiles: cached tiles and packages are then made again. */
export const MAP_FORMAT_VERSION = 1;

/** The closest zooms that are served. Maps draw them enlarged beyond that. */
export const TOP_ZOOM: Record<ArchiveKind, number> = { vector: 15, terrain: 12 };

const CONTOUR_LAYER = { id: "contour", fields: { ele: "Number", level: "Number" } };

/** A tile set as its sources stand at one moment. */
export type TileEdition = Zooms & {
  stamp: string;
  /** The area that each of its sources covers. */
  bounds: Bbox[];
  credits: string[];
  layers: unknown[];
  /** No bytes where there is no tile. */
  draw(address: TileAddress): Promise<Uint8Array>;
};

export type TileSet = {
  kind: ArchiveKind;
  /** Stays the same while the settings and the format do. */
  id: string;
  open(maxAgeMs: number): Promise<TileEdition>;
};

export type MapSources = Record<"basemap" | "terrain", (Source & { location: string }) | null>;

/** `lead` sets the zooms: past a basemap's last one, contours alone would replace its enlarged tiles. */
function describe(kind: ArchiveKind, lead: Zooms, archives: Archive[]): Omit<TileEdition, "draw"> {
  return {
    minZoom: lead.minZoom,
    maxZoom: Math.min(lead.maxZoom, TOP_ZOOM[kind]),
    stamp: fingerprint(...archives.map(({ edition }) => edition)),
    bounds: archives.map(({ bounds }) => bounds),
    credits: archives.flatMap(({ credits }) => credits),
    layers: archives.flatMap(({ layers }) => layers),
  };
}

/** With the basemap off, the vector set holds the contours alone. */
export function createTileSets({ basemap, terrain }: MapSources, workers: TileWorkers): TileSet[] {
  const images = new LRUCache<string, { image: Uint8Array | null }>({
    maxSize: 16_000_000,
    sizeCalculation: ({ image }) => 1000 + (image?.length ?? 0),
  });
  const shared = singleFlight<Uint8Array | null>();

  async function heightImage(archive: Archive, address: TileAddress): Promise<HeightImage | null> {
    const key = `${archive.edition} ${tileName(address)}`;
    const { image } = images.get(key) ?? { image: await shared(key, () => archive.tile(address)) };
    images.set(key, { image });
    return image && { key, image };
  }

  /** A worker fails on an image that is damaged, which the source may yet send whole. */
  function unreadable(cause: unknown): never {
    images.clear();
    throw new SourceFailure("TERRAIN", cause);
  }

  async function openVector(maxAgeMs: number): Promise<TileEdition> {
    const [base, heights] = await Promise.all([basemap?.open(maxAgeMs), terrain?.open(maxAgeMs)]);
    const archives = [base ?? [], heights ? { ...heights, layers: [CONTOUR_LAYER] } : []].flat();
    return {
      ...describe("vector", base ?? { minZoom: 0, maxZoom: TOP_ZOOM.vector }, archives),
      async draw(address) {
        const plan = heights && planContours(address, heights);
        const [tile = null, ...found] = await Promise.all([
          base?.tile(address),
          ...(plan ? plan.heightTiles.map((at) => at && heightImage(heights, at)) : []),
        ]);
        const contours = plan && found.some(Boolean) ? { plan, images: found } : null;
        if (!tile && !contours) return new Uint8Array();
        return workers.vector({ basemap: tile, contours }).catch(unreadable);
      },
    };
  }

  async function openTerrain(source: Source, maxAgeMs: number): Promise<TileEdition> {
    const heights = await source.open(maxAgeMs);
    return {
      ...describe("terrain", heights, [heights]),
      async draw(address) {
        const found = await heightImage(heights, address);
        return found ? workers.terrain(found.image).catch(unreadable) : new Uint8Array();
      },
    };
  }

  const sets: TileSet[] = [];
  if (basemap || terrain) {
    const id = fingerprint(MAP_FORMAT_VERSION, "vector", basemap?.location, terrain?.location);
    sets.push({ kind: "vector", id, open: openVector });
  }
  if (terrain) {
    const id = fingerprint(MAP_FORMAT_VERSION, "terrain", terrain.location);
    sets.push({ kind: "terrain", id, open: (maxAgeMs) => openTerrain(terrain, maxAgeMs) });
  }
  return sets;
}
