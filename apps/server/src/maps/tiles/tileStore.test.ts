import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { folderForTest } from "../../testing/folders";
import { rangeHost } from "../testing/rangeHost";
import { featuresOf } from "../testing/read";
import { basemapBytes, terrainBytes, testMaps } from "../testing/sources";

const TILE = { z: 15, x: 16_928, y: 11_776 };
const NEXT_TILE = { ...TILE, x: TILE.x + 1 };
const editionOf = (tile) => featuresOf(gunzipSync(tile))[0].properties.edition;

test("a tile is read from its source once, however many ask", async () => {
  const host = await rangeHost(await basemapBytes());
  const maps = await testMaps({ basemap: host.url });
  await maps.tile("vector", NEXT_TILE);
  const before = host.offsets.length;
  await Promise.all([1, 2, 3].map(() => maps.tile("vector", TILE)));
  await maps.tile("vector", TILE);
  expect(host.offsets.length - before).toBe(1);
});

test.for(["error", "stall"])(
  "after a restart, cached tiles are served through a source's %s",
  async (fault) => {
    const host = await rangeHost(await basemapBytes());
    const first = await testMaps({ basemap: host.url });
    const tile = await first.tile("vector", TILE);
    host.fault = () => fault;
    const restarted = await testMaps({
      basemap: host.url,
      cacheDir: first.cacheDir,
      sourceTimeoutMs: 600_000,
    });
    expect(await restarted.tile("vector", TILE)).toEqual(tile);
  },
);

test("a source that is replaced is followed without a failed request, in cached tiles too", async () => {
  const host = await rangeHost(await basemapBytes());
  const maps = await testMaps({ basemap: host.url });
  await maps.tile("vector", TILE);
  host.bytes = await basemapBytes("second");
  expect(editionOf(await maps.tile("vector", NEXT_TILE))).toBe("second");
  await expect
    .poll(async () => editionOf(await maps.tile("vector", TILE)), { timeout: 60_000 })
    .toBe("second");
});

test("a tile is never served without its contours because the terrain failed", async () => {
  const [basemap, terrain] = [await rangeHost(await basemapBytes()), await rangeHost(await terrainBytes())];
  const maps = await testMaps({ basemap: basemap.url, terrain: terrain.url });
  await maps.sets[0].open(0);
  terrain.fault = (offset) => (offset > 0 ? "error" : undefined);
  await expect(maps.tile("vector", TILE)).rejects.toThrow("TERRAIN cannot be read: HTTP 500");
  terrain.fault = () => undefined;
  const layers = featuresOf(gunzipSync(await maps.tile("vector", TILE))).map(({ layer }) => layer);
  expect(new Set(layers)).toEqual(new Set(["places", "contour"]));
});

test("a damaged height tile is a failure of the terrain", async () => {
  const host = await rangeHost(await terrainBytes({ tile: async () => Buffer.from("no image") }));
  const maps = await testMaps({ terrain: host.url });
  await expect(maps.tile("vector", TILE)).rejects.toThrow("TERRAIN cannot be read");
});

test("tiles are served when the cache cannot be written", async () => {
  const cacheDir = join(await folderForTest(), "a file");
  await writeFile(cacheDir, "");
  const maps = await testMaps({ basemap: (await rangeHost(await basemapBytes())).url, cacheDir });
  expect(editionOf(await maps.tile("vector", TILE))).toBe("first");
  expect(maps.warnings).toHaveLength(1);
});
