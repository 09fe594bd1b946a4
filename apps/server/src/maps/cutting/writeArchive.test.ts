import { createHash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { Compression, TileType } from "pmtiles";
import { expect, test } from "vitest";
import { folderForTest } from "../../testing/folders";
import { tileName, tilesIn } from "../grid";
import { readArchive } from "../testing/read";
import { writeArchive } from "./writeArchive";

const bbox = [-70.6, -33.5, -70.5, -33.4];

async function written(content) {
  const path = join(await folderForTest(), "out.pmtiles");
  const full = { kind: "terrain", bbox, minZoom: 10, maxZoom: 13, metadata: { name: "Río" }, ...content };
  const result = await writeArchive(path, full);
  const bytes = await readFile(path);
  const reader = readArchive(bytes);
  const addresses = [...tilesIn(full.bbox, full)];
  for (const address of addresses) {
    const found = await reader.getZxy(address.z, address.x, address.y);
    expect(Buffer.from(found?.data ?? []).toString()).toBe((await full.tile(address)).toString());
  }
  return { result, bytes, reader, header: await reader.getHeader(), count: addresses.length };
}

test("the official reader finds every tile, the metadata and a full header", async () => {
  const { result, bytes, reader, header, count } = await written({
    tile: async (at) => Buffer.from(tileName(at)),
  });
  expect(header).toMatchObject({
    specVersion: 3,
    clustered: true,
    internalCompression: Compression.None,
    tileCompression: Compression.None,
    tileType: TileType.Webp,
    minZoom: 10,
    maxZoom: 13,
    minLon: -70.6,
    minLat: -33.5,
    maxLon: -70.5,
    maxLat: -33.4,
    centerLon: -70.55,
    centerLat: -33.45,
    numAddressedTiles: count,
    numTileEntries: count,
    numTileContents: count,
  });
  expect(header.tileDataOffset + header.tileDataLength).toBe(bytes.length);
  expect(await reader.getMetadata()).toEqual({ name: "Río" });
  const sha256 = createHash("sha256").update(bytes).digest("hex");
  expect(result).toEqual({ sha256, sizeBytes: bytes.length, tileCount: count });
});

test("equal tiles are stored once, and absent ones not at all", async () => {
  const { header } = await written({
    tile: async ({ z, x }) => Buffer.from(z === 11 ? "" : x % 4 ? "sea" : "land"),
  });
  expect(header.numTileContents).toBe(2);
  expect(header.tileDataLength).toBe("sealand".length);
  expect(header.numTileEntries).toBeLessThan(header.numAddressedTiles);
});

test("thousands of tiles go into leaves, so that the root stays in the first 16 KiB", async () => {
  const { header, count } = await written({
    bbox: [5, 45, 5.7, 45.5],
    maxZoom: 15,
    tile: async (at) => Buffer.from(tileName(at)),
  });
  expect(count).toBeGreaterThan(5000);
  expect(header.leafDirectoryLength).toBeGreaterThan(0);
  expect(header.rootDirectoryOffset + header.rootDirectoryLength).toBeLessThanOrEqual(16_384);
});

test("one tile that fails fails the archive and leaves no file", async () => {
  const folder = await folderForTest();
  const tile = async ({ z }) => (z === 12 ? Promise.reject(new Error("gone")) : Buffer.from("tile"));
  const content = { kind: "terrain", bbox, minZoom: 10, maxZoom: 13, metadata: {}, tile };
  await expect(writeArchive(join(folder, "out"), content)).rejects.toThrow("gone");
  expect(await readdir(folder)).toEqual([]);
});
