import { mkdir, readdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { roadsDirOf } from "../graph";
import { at, crossroads, noEngine, workshop } from "../testing/roads";
import { importRoads } from "./importRoads";
import { boxCountry, writeOsmPbf } from "./osmPbf";

const { folder, file, driver } = await workshop();
const AROUND = [-31, -1, -29, 1];
const ELSEWHERE = [-35, -1, -34, 1];

async function imported(bytes, options = {}) {
  const [dataDir, progress] = [await folder(), []];
  await importRoads({
    extract: await file(bytes),
    dataDir,
    onProgress: (line) => progress.push(line),
    ...options,
  });
  return { dataDir, progress };
}

describe.skipIf(noEngine)("the driving side", () => {
  // An engine that believes in the other side misses exits, and counts two.
  test.each([
    ["is the one given", [], "right", "Traffic keeps right.", true],
    ["may be the left", [], "left", "Traffic keeps left.", false],
    [
      "of a small whole country covers the roads outside it",
      [["Monaco", ELSEWHERE]],
      undefined,
      "Traffic keeps right, as in Monaco.",
      true,
    ],
    [
      "of a country that keeps left is known",
      [["Malta", AROUND]],
      undefined,
      "Traffic keeps left, as in Malta.",
      false,
    ],
    [
      "is each country's own where they differ",
      [
        ["Italia", AROUND],
        ["Malta", ELSEWHERE],
      ],
      undefined,
      "own driving side: Italia, Malta",
      true,
    ],
  ])("%s", async (_, countries, drivingSide, finding, keepsRight) => {
    const { dataDir, progress } = await imported(crossroads({ countries, mirrored: !keepsRight }), {
      drivingSide,
    });
    expect(progress[1]).toContain(finding);
    expect(progress.flatMap((line) => /^\[(\d)\/8\]/.exec(line)?.[1] ?? []).join("")).toBe("12345678");
    const { drive, close } = driver(dataDir);
    const { steps } = await drive(at(0, -0.9), at(keepsRight ? -0.9 : 0.9, 0));
    expect(steps[1].instruction).toContain("3rd exit onto West Road");
    await close();
  });
});

describe.skipIf(noEngine)("an import that fails leaves the graph as it was", async () => {
  const good = crossroads();
  const dataDir = noEngine ? "" : (await imported(good, { drivingSide: "right" })).dataDir;
  const contents = async () => [
    (await readdir(roadsDirOf(dataDir), { recursive: true })).sort(),
    await readFile(join(roadsDirOf(dataDir), "graph.json"), "utf8"),
  ];
  async function expectFailure(job, message) {
    const before = await contents();
    await expect(importRoads({ dataDir, drivingSide: "right", ...job })).rejects.toThrow(message);
    expect(await contents()).toEqual(before);
  }

  test.each([
    ["an empty file", "", "is not an OpenStreetMap extract"],
    ["an error page", "<!DOCTYPE html><title>404</title>", "is not an OpenStreetMap extract"],
    ["a compressed file", gzipSync(Buffer.concat([good, good])), "is not an OpenStreetMap extract"],
    ["a download cut short", good.subarray(0, -20), /could not import .*(truncated|EOF)/],
    ["a damaged file", Buffer.from(good).fill(7, 120, 160), /could not import .*uncompress/],
    ["a file with no roads", writeOsmPbf(boxCountry("Nowhere", AROUND)), "holds no roads"],
  ])("%s", async (_, bytes, message) => expectFailure({ extract: await file(bytes) }, message));

  test("a missing file, or a folder", async () => {
    await expectFailure({ extract: join(dataDir, "missing.pbf") }, "cannot be opened (ENOENT)");
    await expectFailure({ extract: dataDir }, "is not an OpenStreetMap extract");
  });

  test("no whole country, and no side given", async () =>
    expectFailure({ extract: await file(good), drivingSide: undefined }, "Add --driving-side"));

  test("one that is stopped, during which a second is turned away", async () => {
    const [extract, stop, seconds] = [await file(good), new AbortController(), []];
    function onProgress(line) {
      if (!line.startsWith("[1/")) return;
      const second = importRoads({ extract, dataDir }).catch(({ message }) => message);
      seconds.push(second.finally(() => stop.abort(new Error("Stopped"))));
    }
    await expectFailure({ extract, signal: stop.signal, onProgress }, "Stopped");
    expect(await seconds[0]).toContain("Another import-roads is at work");
  });

  test("a graph of a newer version", async () => {
    await writeFile(join(roadsDirOf(dataDir), "graph.json"), '{"format":2}');
    await expectFailure({ extract: await file(good) }, "newer canyon-topo");
  });
});

test.skipIf(noEngine)(
  "an extract is read whatever its name, and what a killed import left is cleared",
  async () => {
    const dataDir = await folder();
    await mkdir(join(roadsDirOf(dataDir), "tiles-left-behind"), { recursive: true });
    await importRoads({ extract: await file(crossroads(), "-région (1).PBF"), dataDir, drivingSide: "left" });
    expect((await readdir(roadsDirOf(dataDir))).sort()).toEqual([
      "graph.json",
      "import.lock",
      expect.stringMatching(/^tiles-\w{8}-/),
    ]);
  },
);
