import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { routeSchema } from "@canyon-topo/core";
import { expect, test, vi } from "vitest";
import { sampleIsland } from "../../../../tools/sample-island";
import { addIslandRoads } from "../../../../tools/sample-island/roads";
import { serverForFile } from "../testing/server";
import { noEngine } from "./testing/roads";

const server = await serverForFile({ settings: { LOG_LEVEL: "debug" } });
const route = (from, to, more = "", headers = {}) =>
  server.call("GET", `/route?from=${from.lat},${from.lng}&to=${to.lat},${to.lng}${more}`, { headers });
/** A busy machine may take longer to start the engine than one request waits. */
const engineIsUp = (place) =>
  vi.waitFor(async () => expect((await route(place, place)).status).toBe(200), 100_000);

test("with no roads the reply says so, and a bad position is named", async () => {
  const place = { lat: 42.5, lng: 1.5 };
  expect(await route(place, place)).toMatchObject({ status: 503, body: { code: "NoRoadData" } });
  expect(await route(place, { lat: 91, lng: 0 })).toMatchObject({
    status: 400,
    body: { problems: [expect.stringMatching(/^to/)] },
  });
});

test.skipIf(noEngine)("every car park of Sample Island can be driven to, in both languages", async () => {
  await addIslandRoads(server.config.dataDir);
  const [home, ...carParks] = (await sampleIsland()).canyons.flatMap((canyon) => [
    canyon.departureParking,
    canyon.arrivalParking,
  ]);
  await engineIsUp(home);
  for (const carPark of carParks) {
    const { steps, geometry, distance, gapM } = routeSchema.parse((await route(home, carPark)).body);
    expect([steps[0].maneuver.type, steps.at(-1).maneuver.type, gapM]).toEqual(["depart", "arrive", 0]);
    expect(steps.reduce((sum, step) => sum + step.distance, 0)).toBeCloseTo(distance, -1);
    for (const { maneuver } of steps) expect(geometry.coordinates).toContainEqual(maneuver.location);
  }

  const said = async (...options) =>
    (await route(home, carParks[5], ...options)).body.steps.map((step) => step.instruction).join(" ");
  const french = { "accept-language": "fr-CH" };
  expect(await said("&lang=en", french)).toContain("Enter the roundabout");
  expect(await said("", french)).toContain("Entrez dans le rond-point");
  expect((await said()) + (await said("&lang=fr"))).not.toMatch(/\d (k?m\b|kilom|m[eè]t|mile|feet)/);

  const atSea = { lat: home.lat + 0.2, lng: home.lng };
  expect(await route(home, atSea)).toMatchObject({ status: 422, body: { code: "NoRoadNearby" } });
  expect(server.logs.join()).not.toContain(String(home.lat));
});

test.skipIf(noEngine || !process.env.TEST_DATA_DIR)(
  "after the command has imported Andorra beside the running server, 25 of 30 drives are within 10%",
  async () => {
    const data = (name) => join(process.env.TEST_DATA_DIR, "andorra", name);
    const command = [
      fileURLToPath(new URL("../cli/main.ts", import.meta.url)),
      "import-roads",
      data("roads.osm.pbf"),
    ];
    const { stderr } = await promisify(execFile)(process.execPath, [
      "--import",
      "tsx",
      ...command,
      "--data",
      server.config.dataDir,
    ]);
    expect(stderr).toContain("Traffic keeps right, as in Andorra.");

    const references = JSON.parse(await readFile(data("routes.json"), "utf8"));
    await engineIsUp(references[0].from);
    let close = 0;
    for (const { from, to, distance } of references) {
      if (Math.abs(routeSchema.parse((await route(from, to)).body).distance / distance - 1) <= 0.1) close++;
    }
    expect(close).toBeGreaterThanOrEqual(25);
  },
);
