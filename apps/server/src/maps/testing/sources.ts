import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import sharp from "sharp";
import { onTestFinished } from "vitest";
import { folderForTest } from "../../testing/folders";
import { writeArchive } from "../cutting/writeArchive";
import { tileName } from "../grid";
import { createMaps } from "../maps";

/** A cone whose tip is on the corner of four z12 tiles, at 45.089 N 5.977 E, so that its contours cross their seams. */
export const TIP = { x: 2116, y: 1472, heightM: 2003.3 };
const DROP_M_PER_TILE = 1500;
const COVERED = [5.9, 45.04, 6.05, 45.14];
export const AREA = [5.97, 45.085, 5.983, 45.093];

/** The true height at a place given in tiles of zoom `z`. */
export function coneHeight(z, x, y) {
  const scale = 2 ** (12 - z);
  return Math.max(0, TIP.heightM - DROP_M_PER_TILE * Math.hypot(x * scale - TIP.x, y * scale - TIP.y));
}

async function archiveBytes(content) {
  const path = join(await folderForTest(), "archive.pmtiles");
  await writeArchive(path, {
    kind: "vector",
    bbox: COVERED,
    minZoom: 0,
    maxZoom: 15,
    metadata: {},
    ...content,
  });
  return readFile(path);
}

/** Each tile holds one place, which names the tile and the edition. */
export function basemapBytes(edition = "first", content = {}) {
  return archiveBytes({
    metadata: { name: "Protomaps Basemap", attribution: '<a href="#">&copy; OpenStreetMap</a>' },
    async tile(address) {
      const place = { type: 1, geometry: [[9, 9]], tags: { name: tileName(address), edition } };
      return gzipSync(fromGeojsonVt({ places: { features: [place] } }));
    },
    ...content,
  });
}

/** Terrarium PNG with fractions of a metre. */
export function heightImage(heightAt, size = 512) {
  const pixels = Buffer.alloc(size * size * 3);
  for (let at = 0; at < size * size; at++) {
    const height = heightAt(((at % size) + 0.5) / size, (Math.floor(at / size) + 0.5) / size);
    pixels.writeUIntBE(Math.round((height + 32_768) * 256), at * 3, 3);
  }
  return sharp(pixels, { raw: { width: size, height: size, channels: 3 } })
    .png({ compressionLevel: 1 })
    .toBuffer();
}

let cone = null;
export function terrainBytes(content) {
  const make = () =>
    archiveBytes({
      kind: "terrain",
      minZoom: 9,
      maxZoom: 12,
      metadata: { attribution: "Cone survey" },
      tile: ({ z, x, y }) => heightImage((right, down) => coneHeight(z, x + right, y + down)),
      ...content,
    });
  if (content) return make();
  cone ??= make();
  return cone;
}

export async function testMaps(options) {
  const warnings = [];
  const cacheDir = options.cacheDir ?? (await folderForTest());
  const maps = createMaps({
    basemap: null,
    terrain: null,
    warn: (error) => warnings.push(error),
    ...options,
    cacheDir,
  });
  onTestFinished(() => maps.close());
  const tile = async (kind, address) =>
    (
      await maps.tiles.latest(
        maps.sets.find((set) => set.kind === kind),
        address,
      )
    ).data;
  return { ...maps, cacheDir, warnings, tile };
}
