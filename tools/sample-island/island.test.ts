import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { canyonInputSchema, distanceM, publishProblems } from "@canyon-topo/core";
import { expect, test } from "vitest";
import { tilesIn } from "../../apps/server/src/maps/grid";
import { featuresOf, readArchive } from "../../apps/server/src/maps/testing/read";
import { folderForTest } from "../../apps/server/src/testing/folders";
import { sampleIsland } from ".";
import { generateIsland } from "./generate";

const island = await sampleIsland();

const track = (canyon, segment) => canyon.tracks.find((found) => found.segment === segment).points;
const sum = (items, field) => items.reduce((total, item) => total + (item[field] ?? 0), 0);
const nodeAt = ({ lat, lng }) => island.roads.nodes.find((node) => node.lat === lat && node.lng === lng);

test("six canyons can be published, and each says that it is invented", () => {
  expect(island.canyons).toHaveLength(6);
  for (const canyon of island.canyons) {
    expect(publishProblems(canyonInputSchema.parse(canyon))).toEqual([]);
    expect(canyon.descriptionMd).toMatch(/^\*This canyon does not exist/);
    expect(canyon.region).toContain("Sample Island");
  }
});

test("each descent runs downhill, and is long and deep enough for its obstacles", () => {
  for (const canyon of island.canyons) {
    const points = track(canyon, "descent");
    const heights = points.map(({ ele }) => ele);
    expect(heights).toEqual(heights.toSorted((a, b) => b - a));
    expect(sum(canyon.obstacles, "heightM")).toBeLessThan(canyon.dropM);
    const lengthM = points.slice(1).reduce((total, point, at) => total + distanceM(points[at], point), 0);
    expect(sum(canyon.obstacles, "distanceFromPrevM")).toBeLessThan(lengthM);
  }
});

test("the walks follow mapped paths and meet the stream", () => {
  for (const canyon of island.canyons) {
    const [approach, back] = [track(canyon, "approach"), track(canyon, "return")];
    expect([...approach, ...back].every(nodeAt)).toBe(true);
    expect(distanceM(approach.at(-1), canyon.start)).toBeLessThan(25);
    expect(distanceM(back[0], canyon.end)).toBeLessThan(25);
  }
});

test("a car can drive from the roundabout to every car park", () => {
  const roads = island.roads.ways.filter(({ tags }) => tags.highway !== "path");
  const reached = new Set(roads.find(({ tags }) => tags.junction === "roundabout").nodes);
  for (const _round of roads) {
    for (const { nodes } of roads.filter((road) => road.nodes.some((id) => reached.has(id)))) {
      for (const id of nodes) reached.add(id);
    }
  }
  for (const { departureParking, arrivalParking } of island.canyons) {
    expect(reached).toContain(nodeAt(departureParking).id);
    expect(reached).toContain(nodeAt(arrivalParking).id);
  }
});

test("the basemap holds what an outdoor map shows, under Protomaps' names", async () => {
  const basemap = readArchive(await readFile(island.basemap));
  const kinds = new Set();
  for (const { z, x, y } of tilesIn([-42, 37.87, -41.84, 37.99], { minZoom: 15, maxZoom: 15 })) {
    for (const { layer, properties } of featuresOf((await basemap.getZxy(z, x, y)).data)) {
      kinds.add(`${layer}/${properties.kind}`);
    }
  }
  const wanted = `earth/earth earth/cliff water/ocean water/river water/stream landuse/forest roads/path
    roads/major_road buildings/building pois/peak pois/parking places/locality`;
  expect([...kinds]).toEqual(expect.arrayContaining(wanted.split(/\s+/)));
});

test("the same island comes out every time", async () => {
  const folder = await folderForTest();
  await generateIsland(folder);
  for (const name of ["basemap", "terrain"]) {
    const again = await readFile(join(folder, `${name}.pmtiles`));
    expect(again.equals(await readFile(island[name]))).toBe(true);
  }
});
