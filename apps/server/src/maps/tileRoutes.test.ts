import { gunzipSync } from "node:zlib";
import { tileSourcesSchema } from "@canyon-topo/core";
import { expect, test } from "vitest";
import { serverForTest } from "../testing/server";
import { rangeHost } from "./testing/rangeHost";
import { featuresOf } from "./testing/read";
import { basemapBytes, coneHeight, TIP, terrainBytes } from "./testing/sources";
import { decodeHeights } from "./tiles/terrarium";

const VECTOR = "/tiles/vector/15/16928/11776";

test("tiles hold the basemap with contours, and heights to the metre", async () => {
  const [basemap, terrain] = [await rangeHost(await basemapBytes()), await rangeHost(await terrainBytes())];
  const { call, ok } = await serverForTest({ settings: { BASEMAP: basemap.url, TERRAIN: terrain.url } });

  const vector = await call("GET", VECTOR, { headers: { "accept-encoding": "br, gzip" } });
  expect(vector.headers).toMatchObject({
    "content-encoding": "gzip",
    "cache-control": expect.stringMatching(/^public, max-age=86400/),
  });
  const features = featuresOf(gunzipSync(vector.bytes));
  expect(features[0]).toMatchObject({ layer: "places", properties: { name: "15/16928/11776" } });
  expect(features).toContainEqual(
    expect.objectContaining({ layer: "contour", properties: { ele: 1900, level: 1 } }),
  );
  expect((await call("GET", VECTOR, { headers: { "if-none-match": vector.headers.etag } })).status).toBe(304);

  const image = await call("GET", `/tiles/terrain/12/${TIP.x}/${TIP.y}`);
  expect(image.headers["content-type"]).toBe("image/webp");
  const { size, metres } = await decodeHeights(image.bytes);
  expect([size, metres[0]]).toEqual([512, Math.round(coneHeight(12, TIP.x + 1 / 1024, TIP.y + 1 / 1024))]);

  expect(tileSourcesSchema.parse(await ok("GET", "/tiles"))).toEqual({
    version: 1,
    vector: { url: "/tiles/vector/{z}/{x}/{y}", minZoom: 0, maxZoom: 15 },
    terrain: { url: "/tiles/terrain/{z}/{x}/{y}", minZoom: 9, maxZoom: 12 },
    attribution: "© OpenStreetMap · Protomaps · Cone survey",
    bounds: [5.9, 45.04, 6.05, 45.14],
  });

  for (const absent of [
    "vector/15/1/1",
    "vector/16/33856/23552",
    "vector/2/4/0",
    "vector/5000/1/1",
    "terrain/13/4232/2944",
  ]) {
    expect((await call("GET", `/tiles/${absent}`)).status, absent).toBe(204);
  }
  for (const malformed of ["vector/-1/0/0", "vector/1.5/0/0", "vector/a/b/c", "raster/0/0/0"]) {
    expect((await call("GET", `/tiles/${malformed}`)).status, malformed).toBe(400);
  }
});

test("a source that fails is a 503, logged once and without its URL; one that stalls holds up nothing else", async () => {
  const host = await rangeHost(await basemapBytes());
  const { call, ok, logs } = await serverForTest({ settings: { BASEMAP: host.url } });
  host.fault = () => "error";
  for (const _attempt of [1, 2]) {
    expect(await call("GET", VECTOR)).toMatchObject({
      status: 503,
      body: { code: "unavailable" },
      headers: { "cache-control": "no-store" },
    });
  }
  expect(logs.filter((line) => line.includes("BASEMAP cannot be read: HTTP 500"))).toHaveLength(1);
  expect(logs.join()).not.toContain("secret");

  host.fault = () => "stall";
  const sources = ok("GET", "/tiles");
  expect(await Promise.race([sources, call("GET", VECTOR)])).toMatchObject({
    vector: { maxZoom: 15 },
    terrain: null,
  });
});

test("with both sources off there are no tiles, and every glyph range still answers", async () => {
  const { call, ok } = await serverForTest();
  expect(await ok("GET", "/tiles")).toEqual({ version: 1, vector: null, terrain: null, attribution: "" });
  expect((await call("GET", VECTOR)).status).toBe(204);

  const sizes = [];
  for (let first = 0; first < 65_536; first += 256) {
    const { status, headers, bytes } = await call(
      "GET",
      `/glyphs/Noto%20Sans%20Regular/${first}-${first + 255}.pbf`,
    );
    expect(status).toBe(200);
    sizes.push((headers["content-encoding"] ? gunzipSync(bytes) : bytes).length);
  }
  expect(sizes[0]).toBeGreaterThan(10_000);
  expect(sizes[200]).toBe(0);
  for (const range of ["1-256", "..%2F..%2Fpackage"]) {
    expect((await call("GET", `/glyphs/Noto/${range}.pbf`)).status).toBe(404);
  }
});
