import { readdir, readFile, rm, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { folderForTest } from "../../testing/folders";
import { tileName, tilesIn } from "../grid";
import { afterReads, rangeHost } from "../testing/rangeHost";
import { featuresOf, readArchive } from "../testing/read";
import { AREA, basemapBytes, terrainBytes, testMaps } from "../testing/sources";
import { archiveName } from "./cut";

const PATIENT_MS = 100_000;
const cut = (maps, area = AREA) => maps.packages.ask(area, PATIENT_MS);
const pathOf = (maps, { sha256 }) => join(maps.archives.folder, archiveName(sha256));

/** The editions in a package's vector archive. Fails on a missing tile. */
async function editionsIn(maps, { files: [file] }) {
  const archive = readArchive(await readFile(pathOf(maps, file)));
  const editions = new Set();
  for (const address of tilesIn(AREA, file)) {
    const [{ properties }] = featuresOf((await archive.getZxy(address.z, address.x, address.y)).data);
    expect(properties.name).toBe(tileName(address));
    editions.add(properties.edition);
  }
  return [...editions];
}

async function hosted(options = {}, hostOptions = {}) {
  const host = await rangeHost(await basemapBytes(), hostOptions);
  return { host, maps: await testMaps({ basemap: host.url, ...options }) };
}

test("a server that reads files and one that reads URLs cut the same bytes", async () => {
  const folder = await folderForTest();
  const [files, urls] = [{}, {}];
  for (const [name, bytes] of Object.entries({
    basemap: await basemapBytes(),
    terrain: await terrainBytes(),
  })) {
    files[name] = join(folder, name);
    await writeFile(files[name], bytes);
    urls[name] = (await rangeHost(bytes)).url;
  }
  const made = await cut(await testMaps(files));
  expect(made).toMatchObject({ reducedDetail: false, partlyCovered: false });
  expect(made.files).toMatchObject([
    { kind: "vector", minZoom: 10, maxZoom: 15 },
    { kind: "terrain", minZoom: 10, maxZoom: 12 },
  ]);
  expect((await cut(await testMaps(urls))).files).toEqual(made.files);
});

test("an area is cut again only when its source changes or its file has left the cache", async () => {
  const { host, maps } = await hosted();
  const first = await cut(maps);
  const { ino } = await stat(pathOf(maps, first.files[0]));
  const restarted = await testMaps({ basemap: host.url, cacheDir: maps.cacheDir });
  expect(await cut(restarted)).toEqual(first);
  expect((await stat(pathOf(maps, first.files[0]))).ino).toBe(ino);

  await rm(pathOf(maps, first.files[0]));
  expect(await editionsIn(maps, await cut(maps))).toEqual(["first"]);

  host.bytes = await basemapBytes("second");
  await expect
    .poll(async () => editionsIn(maps, await cut(maps)), { timeout: PATIENT_MS })
    .toEqual(["second"]);
});

test.for(["error", "cut", "stall"])(
  "a source's %s midway fails the cut and keeps no part of it",
  async (fault) => {
    const { host, maps } = await hosted({ sourceTimeoutMs: fault === "stall" ? 500 : PATIENT_MS });
    host.fault = afterReads(12, () => fault);
    await expect(cut(maps)).rejects.toThrow("BASEMAP cannot be read");
    expect(await readdir(maps.archives.folder).catch(() => [])).toEqual([]);
    host.fault = () => undefined;
    const restarted = await testMaps({
      basemap: host.url,
      cacheDir: maps.cacheDir,
      sourceTimeoutMs: PATIENT_MS,
    });
    expect(await editionsIn(restarted, await cut(restarted))).toEqual(["first"]);
  },
);

test.for([true, false])(
  "a source replaced midway never gives a mix of editions (ETags: %s)",
  async (etags) => {
    const { host, maps } = await hosted({}, { etags });
    const second = await basemapBytes("other");
    host.fault = afterReads(12, () => {
      host.bytes = second;
    });
    await expect(cut(maps)).rejects.toThrow();
    expect(await editionsIn(maps, await cut(maps))).toEqual(["other"]);
  },
);

test("a cut that fails between two polls is reported once, and then tried again", async () => {
  const { host, maps } = await hosted();
  host.fault = afterReads(12, () => "error");
  expect(await maps.packages.ask(AREA, 0)).toBeUndefined();
  await maps.packages.settled();
  host.fault = () => undefined;
  await expect(cut(maps)).rejects.toThrow("HTTP 500");
  expect(await editionsIn(maps, await cut(maps))).toEqual(["first"]);
});

test("the last whole package is served while its source fails, stalls or has a broken new edition", async () => {
  const { host, maps } = await hosted({ sourceTimeoutMs: 600_000 });
  const first = await cut(maps);
  host.fault = () => "error";
  expect(await cut(maps)).toEqual(first);
  host.bytes = await basemapBytes("second");
  host.fault = afterReads(12, () => "error");
  expect(await cut(maps)).toEqual(first);
  host.fault = () => "stall";
  expect(await cut(maps)).toEqual(first);
});

test("an area on the edge of the sources says so, and one beyond them has no files", async () => {
  const { maps } = await hosted();
  expect(await cut(maps, [6.04, 45.08, 6.07, 45.09])).toMatchObject({ files: [{}], partlyCovered: true });
  // Inside the basemap's z10 tile, which alone is no map to walk by.
  expect((await cut(maps, [6.2, 45.1, 6.21, 45.11])).files).toEqual([]);
});

test("a basemap that stops at z13 gives a package that stops there, and says so", async () => {
  const host = await rangeHost(await basemapBytes("first", { maxZoom: 13 }));
  const made = await cut(await testMaps({ basemap: host.url }));
  expect(made).toMatchObject({ files: [{ maxZoom: 13 }], reducedDetail: true });
});

test("packages stay within the cache's bound", async () => {
  const { maps } = await hosted({ cacheBytes: 4 * 4096 });
  for (let step = 0; step < 5; step++) await cut(maps, [5.97, 45.085, 5.971 + step / 1000, 45.086]);
  await expect.poll(async () => (await readdir(maps.archives.folder)).length).toBe(4);
});
