import { gzipSync } from "fflate";
import { LRUCache } from "lru-cache";
import type { ContourPlan } from "./contourPlan";
import { drawContours } from "./contours";
import { decodeHeights, encodeHeights, type Heights } from "./terrarium";

/** `key` is the same for the same image, which spares decoding it for each of the 64 tiles under it. */
export type HeightImage = { key: string; image: Uint8Array };

export type VectorJob = {
  basemap: Uint8Array | null;
  contours: { plan: ContourPlan; images: (HeightImage | null)[] } | null;
};

const decoded = new LRUCache<string, Heights, Uint8Array>({
  max: 12,
  fetchMethod: (_key, _stale, { context }) => decodeHeights(context),
});

/** Gzipped, or no bytes where there is nothing to draw. */
export async function vector({ basemap, contours }: VectorJob): Promise<Uint8Array> {
  const layers = basemap ? [basemap] : [];
  if (contours) {
    const heights = await Promise.all(
      contours.images.map((found) => found && decoded.forceFetch(found.key, { context: found.image })),
    );
    layers.push(drawContours(contours.plan, heights));
  }
  // A vector tile is a list of layers, so two tiles end to end are one tile.
  const tile = Buffer.concat(layers);
  // Node's zlib gives other bytes on other processors, and a package's hash must not depend on the server.
  return tile.length === 0 ? tile : gzipSync(tile, { level: 9, mtime: 0 });
}

export async function terrain(image: Uint8Array): Promise<Uint8Array> {
  return encodeHeights(await decodeHeights(image));
}
