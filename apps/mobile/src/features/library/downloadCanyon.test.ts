import { createHash } from "node:crypto";
import { canyonBbox, PACKAGE_MARGIN_M } from "@canyon-topo/core";
import { packagedReports } from "@/features/conditions/storedReports";
import { files } from "@/platform/files";
import { keyValue } from "@/platform/keyValue";
import { canyonDocument } from "@/testing/canyons";
import { answerRequests, refusal } from "@/testing/network";
import { reportList } from "@/testing/reports";
import { downloadCanyon } from "./downloadCanyon";
import { deleteDownload, downloads, guides, mapPath, spaceUsed, tidyLibrary } from "./downloads";

const first = canyonDocument({ version: 1 });
const renamed = canyonDocument({ version: 2, name: "Renamed" });
const moved = canyonDocument({ version: 2, start: { lat: 44.2, lng: 7.2 } });
const { id } = first;
const ARCHIVE = /^\/packages\//;

/** A server whose archives depend on the canyon's area. `fault` may answer in its place. */
function serve(canyon, fault = () => null) {
  const bbox = canyonBbox(canyon, PACKAGE_MARGIN_M);
  const archives = ["vector", "terrain"].map((kind) => {
    const bytes = new TextEncoder().encode(`${kind} of ${bbox}`);
    const sha256 = createHash("sha256").update(bytes).digest("hex");
    return {
      bytes,
      file: { kind, url: `/packages/${kind}`, sizeBytes: bytes.length, sha256, minZoom: 10, maxZoom: 15 },
    };
  });
  const manifest = {
    version: canyon.version,
    bbox,
    sizeBytes: 0,
    files: archives.map(({ file }) => file),
    reducedDetail: false,
  };
  return answerRequests((request) => {
    const instead = fault(request, manifest);
    if (instead !== null) return instead;
    if (request.path === `/canyons/${canyon.id}`) return { body: canyon };
    if (request.path.endsWith("/reports")) return { body: reportList() };
    if (request.path.endsWith("/package")) return { body: manifest };
    return ARCHIVE.test(request.path)
      ? { body: archives.find(({ file }) => file.url === request.path).bytes }
      : undefined;
  });
}

const download = (hooks = {}, canyonId = id) =>
  downloadCanyon(canyonId, {
    signal: new AbortController().signal,
    onProgress() {},
    confirmWithoutMap: async () => false,
    ...hooks,
  });

async function onDevice() {
  const paths = (await Promise.all(["guides", "guide-reports", "maps"].map(files.list))).flat();
  return {
    entries: { ...downloads.read() },
    files: await Promise.all(paths.map(async (path) => [path, await files.readText(path)])),
  };
}

function failWrite(number) {
  const { write } = files;
  let count = 0;
  jest
    .spyOn(files, "write")
    .mockImplementation((...args) =>
      ++count === number ? Promise.reject(new Error("Disk full")) : write(...args),
    );
}

afterEach(async () => {
  jest.restoreAllMocks();
  for (const canyonId of Object.keys(downloads.read())) await deleteDownload(canyonId);
  expect(await onDevice()).toEqual({ entries: {}, files: [] });
});

test("a download holds the canyon and its verified maps, and reports its progress", async () => {
  serve(first);
  const onProgress = jest.fn();
  expect(await download({ onProgress })).toBe(true);
  const entry = downloads.read()[id];
  expect(entry).toMatchObject({
    version: 1,
    mapMissing: false,
    maps: [{ kind: "vector" }, { kind: "terrain" }],
  });
  expect(await guides.read(entry.guideId)).toEqual(first);
  expect(await packagedReports.read(entry.guideId)).toMatchObject(reportList());
  expect(await files.readText(mapPath(entry.maps[1].sha256))).toMatch(/^terrain of/);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

const at = (ending, answer) => (request) => (request.path.endsWith(ending) ? answer : null);
const FAILURES = [
  ["the canyon does not arrive", (canyon) => serve(canyon, at(id, undefined))],
  ["the reports do not arrive", (canyon) => serve(canyon, at("/reports", undefined))],
  ["the manifest is refused", (canyon) => serve(canyon, at("/package", refusal(503, "unavailable")))],
  ["the first archive does not arrive", (canyon) => serve(canyon, at("/vector", undefined))],
  ["the last archive is gone", (canyon) => serve(canyon, at("/terrain", refusal(404, "not_found")))],
  ["an archive is damaged", (canyon) => serve(canyon, at("/terrain", { body: Uint8Array.of(1, 2, 3) }))],
  ...[1, 2, 3, 4].map((number) => [
    `the disk fills at file ${number}`,
    (canyon) => [serve(canyon), failWrite(number)],
  ]),
  [
    "the library's record cannot be stored",
    (canyon) => {
      serve(canyon);
      const { set } = keyValue;
      jest.spyOn(keyValue, "set").mockImplementation((key, value) => {
        if (key.startsWith("downloads/")) throw new Error("Quota exceeded");
        set(key, value);
      });
    },
  ],
];

describe.each(FAILURES)("when %s", (_, breakIt) => {
  test("a download leaves nothing", async () => {
    breakIt(first);
    expect(await download().catch(() => false)).toBe(false);
    expect(await onDevice()).toEqual({ entries: {}, files: [] });
  });

  test("an update leaves the old package whole", async () => {
    serve(first);
    await download();
    const before = await onDevice();
    breakIt(moved);
    expect(await download().catch(() => false)).toBe(false);
    expect(await onDevice()).toEqual(before);
  });
});

test("cancelling leaves nothing, and asks no question", async () => {
  const job = new AbortController();
  const confirmWithoutMap = jest.fn();
  serve(first, ({ path }) => (path.endsWith("/terrain") ? new Promise(() => job.abort()) : null));
  await expect(download({ signal: job.signal, confirmWithoutMap })).rejects.toThrow();
  expect(confirmWithoutMap).not.toHaveBeenCalled();
  expect(await onDevice()).toEqual({ entries: {}, files: [] });
});

test("what a killed app left behind goes at the next start, and what was whole stays", async () => {
  serve(first);
  await download();
  const before = await onDevice();
  await files.write(mapPath("c".repeat(64)), Uint8Array.of(1));
  await guides.write("orphan", moved);
  await tidyLibrary();
  expect(await onDevice()).toEqual(before);
});

test("an update that did not move the canyon fetches no map, even when the map source is down", async () => {
  serve(first);
  await download();
  const { maps } = downloads.read()[id];
  const requests = serve(renamed);
  await download();
  expect(requests.filter(({ path }) => ARCHIVE.test(path))).toEqual([]);

  serve({ ...renamed, version: 3 }, at("/package", refusal(503, "unavailable")));
  expect(await download()).toBe(true);
  expect(downloads.read()[id]).toMatchObject({ version: 3, name: "Renamed", maps, mapMissing: false });
  expect((await onDevice()).files).toHaveLength(4);
});

test("with no map to be had the guide is saved on request, and gets its map later", async () => {
  serve(first, ({ path }, manifest) =>
    path.endsWith("/package") ? { body: { ...manifest, files: [] } } : null,
  );
  const confirmWithoutMap = jest.fn(async () => true);
  await download({ confirmWithoutMap });
  expect(confirmWithoutMap).toHaveBeenCalledWith(null);
  expect(downloads.read()[id]).toMatchObject({ mapMissing: true, maps: [] });
  serve(first);
  await download();
  expect(downloads.read()[id]).toMatchObject({ mapMissing: false, maps: [{}, {}] });
});

test("the download waits while the server cuts the archives", async () => {
  let asked = 0;
  serve(first, ({ path }) =>
    path.endsWith("/package") && ++asked === 1
      ? { status: 202, body: { version: 1 }, headers: { "retry-after": "0.01" } }
      : null,
  );
  expect([await download(), asked]).toEqual([true, 2]);
});

test("a map that two canyons share is counted once, and outlives one of them", async () => {
  const twin = canyonDocument({ id: "twin" });
  for (const canyon of [first, twin]) {
    serve(canyon);
    await download({}, canyon.id);
  }
  const [one, other] = Object.values(downloads.read());
  expect(spaceUsed([one, other])).toBe(
    one.sizeBytes + other.sizeBytes - one.maps[0].sizeBytes - one.maps[1].sizeBytes,
  );
  await deleteDownload(id);
  expect(await files.list("maps")).toHaveLength(2);
});
