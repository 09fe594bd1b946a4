import { singleFlight } from "../../waiting/singleFlight";
import { within } from "../../waiting/within";
import type { DiskCache } from "../diskCache";
import { FINGERPRINT_LENGTH, fingerprint } from "../fingerprint";
import { type TileAddress, tileName } from "../grid";
import type { TileEdition, TileSet } from "./tileSets";

/** `data` is empty where there is no tile. */
type Tile = { stamp: string; data: Buffer };

export type TileStore = {
  /** The tile of exactly this edition, as a package needs it. */
  ofEdition(set: TileSet, edition: TileEdition, address: TileAddress): Promise<Tile>;
  /** The current tile, or the last one that was made while its sources fail or keep it waiting. */
  latest(set: TileSet, address: TileAddress): Promise<Tile>;
};

/** How long tiles trust that a source is unchanged. */
export const SOURCE_MAX_AGE_MS = 60_000;
const WAIT_FOR_NEWER_MS = 300;

export function createTileStore(cache: DiskCache, warn: (error: unknown) => void): TileStore {
  const shared = singleFlight<Tile>();
  const fileName = (set: TileSet, address: TileAddress): string => fingerprint(set.id, tileName(address));

  /** A cached file is its edition's stamp, then the tile. */
  async function cached(name: string): Promise<Tile | null> {
    const file = await cache.read(name);
    return (
      file && {
        stamp: file.toString("latin1", 0, FINGERPRINT_LENGTH),
        data: file.subarray(FINGERPRINT_LENGTH),
      }
    );
  }

  async function current(
    name: string,
    kept: Tile | null,
    { stamp, draw, minZoom, maxZoom }: TileEdition,
    address: TileAddress,
  ): Promise<Tile> {
    if (kept?.stamp === stamp) return kept;
    if (address.z < minZoom || address.z > maxZoom) return { stamp, data: Buffer.alloc(0) };
    return shared(stamp + name, async () => {
      const data = Buffer.from(await draw(address));
      // On a full disk the tile is still served.
      await cache.write(name, Buffer.concat([Buffer.from(stamp), data])).catch(warn);
      return { stamp, data };
    });
  }

  return {
    async ofEdition(set, edition, address) {
      const name = fileName(set, address);
      return current(name, await cached(name), edition, address);
    },
    async latest(set, address) {
      const name = fileName(set, address);
      const kept = await cached(name);
      const fresh = set.open(SOURCE_MAX_AGE_MS).then(async (edition) => {
        try {
          return await current(name, kept, edition, address);
        } catch (error) {
          // The first read after a source is replaced is what reveals it.
          const next = await set.open(SOURCE_MAX_AGE_MS);
          if (next.stamp === edition.stamp) throw error;
          return current(name, kept, next, address);
        }
      });
      if (!kept) return fresh;
      return (await within(WAIT_FOR_NEWER_MS, fresh).catch(warn)) ?? kept;
    },
  };
}
