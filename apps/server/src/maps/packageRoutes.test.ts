import { hash } from "node:crypto";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { canyonBbox, packageManifestSchema } from "@canyon-topo/core";
import { expect, test } from "vitest";
import { folderForTest } from "../testing/folders";
import { serverForTest } from "../testing/server";
import { whenCut } from "./testing/download";
import { afterReads, rangeHost } from "./testing/rangeHost";
import { basemapBytes } from "./testing/sources";

const start = { lat: 45.09, lng: 5.975 };
const end = { lat: 45.088, lng: 5.979 };
const ON_THE_CONE = {
  start,
  end,
  departureParking: start,
  arrivalParking: end,
  tracks: [{ segment: "descent", points: [start, end] }],
};

async function published({ fault = () => undefined, changes = {} } = {}) {
  const host = Object.assign(await rangeHost(await basemapBytes()), { fault });
  const server = await serverForTest({ settings: { BASEMAP: host.url } });
  const author = await server.signIn();
  const canyon = await server.addCanyon(author, { ...ON_THE_CONE, ...changes });
  return { host, server, author, canyon, url: `/canyons/${canyon.id}/package` };
}

test("publishing cuts the package, whose files match their hashes and honour ranges", async () => {
  const { server, canyon, url } = await published();
  const folder = join(server.config.dataDir, "map-cache/packages");
  await expect.poll(async () => (await readdir(folder)).join(), { timeout: 60_000 }).toContain(".json");

  const manifest = packageManifestSchema.parse(await server.ok("GET", url));
  const [file] = manifest.files;
  expect(manifest).toMatchObject({
    version: canyon.version,
    bbox: canyonBbox(canyon, 2000),
    sizeBytes: file.sizeBytes,
  });
  const get = (headers) =>
    server.call("GET", file.url, { headers: { "accept-encoding": "gzip", ...headers } });
  const whole = await get({});
  expect([whole.bytes.length, hash("sha256", whole.bytes)]).toEqual([file.sizeBytes, file.sha256]);

  const part = await get({ range: "bytes=100-199", "if-range": whole.headers.etag });
  expect([part.status, part.headers["content-range"]]).toEqual([206, `bytes 100-199/${file.sizeBytes}`]);
  expect(part.bytes).toEqual(whole.bytes.subarray(100, 200));
  expect((await get({ range: `bytes=${file.sizeBytes}-` })).status).toBe(416);
  expect((await get({ "if-none-match": whole.headers.etag })).status).toBe(304);
  expect((await server.call("GET", `${url}/${"0".repeat(64)}.pmtiles`)).status).toBe(404);
  expect((await server.call("GET", `${url}/..%2Fdatabase.pmtiles`)).status).toBe(400);
});

test("an edit keeps the files unless it moves the canyon", async () => {
  const { server, author, canyon, url } = await published();
  const first = (await whenCut(server, url)).body;
  const renamed = await server.editCanyon(author, canyon, { name: "Renamed" });
  expect(await server.ok("GET", url)).toEqual({ ...first, version: renamed.version });
  await server.editCanyon(author, renamed, { arrivalParking: { lat: 45.07, lng: 6 } });
  expect((await whenCut(server, url)).body.files[0].sha256).not.toBe(first.files[0].sha256);
  // A download that began before the edit can still finish.
  expect((await server.call("GET", first.files[0].url)).status).toBe(200);
});

test("a second server with its own cache serves a file that the first one named", async () => {
  const { host, server, url } = await published();
  const [file] = (await whenCut(server, url)).body.files;
  const beside = { ...server, store: { ...server.store, dataDir: await folderForTest() } };
  const second = await serverForTest({ settings: { BASEMAP: host.url }, beside });
  expect(hash("sha256", (await whenCut(second, file.url)).bytes)).toBe(file.sha256);
});

test("it answers 202 while a source keeps the cut waiting", async () => {
  const { server, url } = await published({ fault: afterReads(5, () => "stall") });
  expect(await server.call("GET", url)).toMatchObject({ status: 202, headers: { "retry-after": "1" } });
});

test("it answers 503 while a source fails, and recovers with it", async () => {
  const { host, server, url } = await published({ fault: afterReads(5, () => "error") });
  expect(await whenCut(server, url)).toMatchObject({ status: 503, body: { code: "unavailable" } });
  host.fault = () => undefined;
  expect((await whenCut(server, url)).body.files).toHaveLength(1);
});

test("a draft's package is its author's alone, and needs a place", async () => {
  const { server, author, url } = await published({ changes: { status: "draft" } });
  const [file] = (await whenCut(server, url, { as: author })).body.files;
  expect((await server.call("GET", file.url, { as: author })).headers["cache-control"]).toMatch(/^private/);
  for (const address of [url, file.url]) expect((await server.call("GET", address)).status).toBe(404);

  const nowhere = { start: null, end: null, departureParking: null, arrivalParking: null, tracks: [] };
  const { id } = await server.addCanyon(author, { status: "draft", ...nowhere });
  expect((await server.call("GET", `/canyons/${id}/package`, { as: author })).status).toBe(422);
});

test("with both sources off a package has no files", async () => {
  const server = await serverForTest();
  const { id } = await server.addCanyon(await server.signIn());
  expect(await server.ok("GET", `/canyons/${id}/package`)).toMatchObject({ sizeBytes: 0, files: [] });
});
