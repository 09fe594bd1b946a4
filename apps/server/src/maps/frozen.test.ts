import { hash } from "node:crypto";
import { cp } from "node:fs/promises";
import { gunzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { folderForTest } from "../testing/folders";
import { archiveName } from "./cutting/cut";
import { tilesIn } from "./grid";
import { featuresOf, readArchive } from "./testing/read";
import { testMaps } from "./testing/sources";
import { decodeHeights } from "./tiles/terrarium";

const AREA = [5.98, 45.084, 5.981, 45.085];

test("a version 1 cache serves its package and its tiles whole, with its sources gone", async () => {
  const cacheDir = await folderForTest();
  await cp(new URL("frozen/cache-v1", import.meta.url), cacheDir, { recursive: true });
  const maps = await testMaps({ basemap: "gone-basemap.pmtiles", terrain: "gone-terrain.pmtiles", cacheDir });

  const { files } = await maps.packages.ask(AREA, 60_000);
  expect(files.map(({ kind }) => kind)).toEqual(["vector", "terrain"]);
  for (const file of files) {
    const bytes = await maps.archives.read(archiveName(file.sha256));
    expect(hash("sha256", bytes)).toBe(file.sha256);
    const archive = readArchive(bytes);
    expect(await archive.getMetadata()).toMatchObject({ formatVersion: 1 });
    for (const address of tilesIn(AREA, file)) {
      const packed = Buffer.from((await archive.getZxy(address.z, address.x, address.y)).data);
      const served = await maps.tile(file.kind, address);
      expect(file.kind === "vector" ? gunzipSync(served) : served).toEqual(packed);
      if (file.kind === "terrain")
        expect(Math.max(...(await decodeHeights(packed)).metres)).toBeGreaterThan(200);
      else expect(featuresOf(packed).at(-1).layer).toBe(address.z > 10 ? "contour" : "places");
    }
  }
});
