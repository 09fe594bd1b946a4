import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { gunzipSync } from "node:zlib";
import { bboxAround, PACKAGE_MARGIN_M, SEGMENTS } from "@canyon-topo/core";
import { readGpxTrack } from "@canyon-topo/core/gpx";
import { describe, expect, test } from "vitest";
import { archiveName } from "./cutting/cut";
import { tilesIn } from "./grid";
import { featuresOf, readArchive } from "./testing/read";
import { testMaps } from "./testing/sources";
import { decodeHeights } from "./tiles/terrarium";

const data = (name) => join(process.env.TEST_DATA_DIR, name);
const tileOf = async (archive, { z, x, y }) => new Uint8Array((await archive.getZxy(z, x, y)).data);

describe.skipIf(!process.env.TEST_DATA_DIR)("real map data", () => {
  test("the Andorra outing takes at most 2.2 MB, with its whole basemap and contours to z15", async () => {
    const legs = await Promise.all(SEGMENTS.map((leg) => readFile(data(`andorra/outing/${leg}.gpx`))));
    const bbox = bboxAround(
      legs.flatMap((file) => readGpxTrack(file).points),
      PACKAGE_MARGIN_M,
    );
    const sources = { basemap: data("andorra/basemap.pmtiles"), terrain: data("andorra/terrain.pmtiles") };
    const maps = await testMaps(sources);
    const { files } = await maps.packages.ask(bbox, 100_000);
    expect(files[0].sizeBytes + files[1].sizeBytes).toBeLessThanOrEqual(2_200_000);

    const [vector, terrain] = await Promise.all(
      files.map(async ({ sha256 }) => readArchive(await maps.archives.read(archiveName(sha256)))),
    );
    const basemap = readArchive(await readFile(sources.basemap));
    for (const address of tilesIn(bbox, { minZoom: 10, maxZoom: 15 })) {
      const [cut, original] = [Buffer.from(await tileOf(vector, address)), await tileOf(basemap, address)];
      expect(cut.subarray(0, original.length).equals(original)).toBe(true);
      expect(featuresOf(cut.subarray(original.length)).length > 0).toBe(address.z > 10);
    }
    const heights = readArchive(await readFile(sources.terrain));
    for (const address of tilesIn(bbox, { minZoom: 10, maxZoom: 12 })) {
      const cut = await decodeHeights(await tileOf(terrain, address));
      const original = await decodeHeights(await tileOf(heights, address));
      expect(cut.metres.every((height, at) => Math.abs(height - original.metres[at]) <= 0.5)).toBe(true);
    }
  });

  test("a Protomaps build is served with its layers and credits", async () => {
    const maps = await testMaps({ basemap: data("tiles/protomaps-perth.pmtiles") });
    const [address] = tilesIn([115.8, -31.92, 115.8, -31.92], { minZoom: 15, maxZoom: 15 });
    const layers = featuresOf(gunzipSync(await maps.tile("vector", address))).map(({ layer }) => layer);
    expect(layers).toEqual(expect.arrayContaining(["earth", "roads", "landuse"]));
    expect((await maps.describe()).attribution).toBe("© OpenStreetMap · Protomaps");
  });

  test("Mapterhorn's tiles give the Elbe valley its heights", async () => {
    const maps = await testMaps({ terrain: data("tiles/mapterhorn-bad-schandau.pmtiles") });
    const [address] = tilesIn([14.206, 50.909, 14.206, 50.909], { minZoom: 13, maxZoom: 13 });
    const heights = featuresOf(gunzipSync(await maps.tile("vector", address))).map(
      ({ properties }) => properties.ele,
    );
    // The river is at about 120 m, under sandstone tops of 400 m and more.
    expect(Math.min(...heights)).toBe(120);
    expect(Math.max(...heights)).toBeGreaterThanOrEqual(400);
    expect(Math.max(...heights)).toBeLessThan(600);
  });
});
