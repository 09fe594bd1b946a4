import { rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { folderForTest } from "../../testing/folders";
import { rangeHost } from "../testing/rangeHost";
import { featuresOf } from "../testing/read";
import { basemapBytes, terrainBytes } from "../testing/sources";
import { rangeReader } from "./ranges";
import { createSource } from "./source";

const TILE = { z: 15, x: 16_928, y: 11_776 };
const sourceAt = (location, name = "BASEMAP", timeoutMs = 60_000) =>
  createSource(name, rangeReader(location, timeoutMs, new AbortController().signal));
const placeIn = async (archive) => featuresOf(await archive.tile(TILE))[0].properties;

async function fileOf(bytes) {
  const path = join(await folderForTest(), "my map.pmtiles");
  await writeFile(path, bytes);
  return path;
}

test("a file and a URL give the same tiles and credits", async () => {
  const bytes = await basemapBytes();
  for (const location of [await fileOf(bytes), (await rangeHost(bytes)).url]) {
    const archive = await sourceAt(location).open(0);
    expect(await placeIn(archive)).toEqual({ name: "15/16928/11776", edition: "first" });
    expect(await archive.tile({ z: 15, x: 0, y: 0 })).toBeNull();
    expect(archive.credits).toEqual(["© OpenStreetMap", "Protomaps"]);
  }
});

test("a file that is replaced fails the old edition's reads, and opens as a new one", async () => {
  const path = await fileOf(await basemapBytes());
  const source = sourceAt(path);
  const first = await source.open(Infinity);
  await rename(await fileOf(await basemapBytes("the second")), path);
  await expect(first.tile(TILE)).rejects.toThrow("BASEMAP cannot be read: it was replaced");
  expect((await placeIn(await source.open(Infinity))).edition).toBe("the second");
});

test.for([
  ["error", "HTTP 500"],
  ["whole", "does not honour range requests"],
  ["cut", "other side closed"],
])("a host that answers with %s fails without showing its URL, and then recovers", async ([fault, cause]) => {
  // Large enough to have leaves, whose failed read must not be remembered.
  const host = await rangeHost(await basemapBytes("first", { bbox: [5.6, 44.8, 6.3, 45.3] }));
  const archive = await sourceAt(host.url).open(0);
  host.fault = () => fault;
  const { message } = await archive.tile(TILE).catch((error) => error);
  expect(message).toContain(cause);
  expect(message).not.toContain("secret");
  host.fault = () => undefined;
  expect((await placeIn(archive)).edition).toBe("first");
});

test("a host that never answers times out", async () => {
  const host = await rangeHost(await basemapBytes());
  host.fault = () => "stall";
  await expect(sourceAt(host.url, "BASEMAP", 20).open(0)).rejects.toThrow("no answer in 20 ms");
});

test("the wrong file is refused with its cause", async () => {
  const basemap = await basemapBytes();
  const opening = async (name, bytes) => sourceAt(await fileOf(bytes), name).open(0);
  await expect(opening("BASEMAP", "SQLite format 3")).rejects.toThrow("not a PMTiles archive");
  await expect(opening("BASEMAP", "")).rejects.toThrow("not a PMTiles archive");
  await expect(opening("BASEMAP", basemap.subarray(0, -1))).rejects.toThrow("it is cut short");
  await expect(opening("BASEMAP", await terrainBytes())).rejects.toThrow("does not hold vector tiles");
  await expect(opening("TERRAIN", basemap)).rejects.toThrow("does not hold WebP or PNG");
  const mapbox = await terrainBytes({ maxZoom: 9, metadata: { encoding: "mapbox" } });
  await expect(opening("TERRAIN", mapbox)).rejects.toThrow("encoded as mapbox, not terrarium");
});
