import { noiseFor, randomFor } from "../chance";
import { beside, distancesAlong, item, metresBetween, SHEET, type Spot } from "../ground";
import { fieldOf, sample, slopeAt } from "../terrain/field";
import { RIM_M } from "../terrain/gorges";
import type { WayTags } from "../ways/network";
import type { World } from "../world";
import { area, line, patchesAbove, point, type Shape, type Tags } from "./shapes";

/** How Protomaps files each kind of way, and from which zoom. */
const ROAD_TAGS: Record<WayTags["highway"], Tags> = {
  secondary: { kind: "major_road", kind_detail: "secondary", min_zoom: 9 },
  tertiary: { kind: "major_road", kind_detail: "tertiary", min_zoom: 10 },
  residential: { kind: "minor_road", kind_detail: "residential", min_zoom: 12 },
  path: { kind: "path", kind_detail: "path", min_zoom: 13 },
};

const VILLAGE_M = 330;
const FAR = 600_000;
const OCEAN: Spot[] = [
  [-FAR, -FAR],
  [FAR, -FAR],
  [FAR, FAR],
  [-FAR, FAR],
];

function landuse({ ground, villages }: World): Shape[] {
  const patchy = noiseFor("cover", 1100, 4);
  const fromVillage = (at: Spot): number => Math.min(...villages.map(({ spot }) => metresBetween(spot, at)));
  // Each is positive where that cover grows.
  const covers: Record<string, (spot: Spot, height: number) => number> = {
    grassland: (spot, height) => (height - 930) / 300 + patchy(spot),
    scrub: (spot, height) => Math.min((height - 20) / 50, (170 - height) / 120 - patchy(spot)),
    farmland: (spot, height) =>
      Math.min((height - 12) / 20, (850 - fromVillage(spot)) / 600 + patchy(spot) - height / 200),
    forest: (spot, height) => Math.min((height - 110) / 110, (900 - height) / 300, 0.55) - patchy(spot),
    bare_rock: (spot, height) => (height - 1200) / 200 + patchy(spot) + slopeAt(ground, spot) - 0.5,
    residential: (spot, height) =>
      Math.min((height - 5) / 10, 1 - fromVillage(spot) / VILLAGE_M + patchy(spot) / 4),
  };
  return Object.entries(covers).flatMap(([kind, growth]) => {
    const field = fieldOf(256, (spot) => {
      const height = sample(ground, spot);
      return height > 1 ? growth(spot, height) : -1;
    });
    return patchesAbove(field, 0).map((rings) => area(rings, { kind, min_zoom: 8 }));
  });
}

/** As in OpenStreetMap, the drop is on the line's right. */
function cliffs({ gorges, ground }: World): Shape[] {
  return gorges.flatMap(({ reach }) =>
    [reach.line, reach.line.toReversed()].flatMap((course) => {
      const coarse = course.filter((_spot, at) => at % 4 === 0);
      const wall = beside(coarse, -RIM_M / 2);
      const runs: Spot[][] = [[]];
      for (const [at, spot] of beside(coarse, -RIM_M).entries()) {
        if (slopeAt(ground, item(wall, at)) > 1.3) item(runs, -1).push(spot);
        else runs.push([]);
      }
      return runs.filter((run) => run.length > 3).map((run) => line(run, { kind: "cliff", min_zoom: 13 }));
    }),
  );
}

function houses({ ways, villages, ground }: World): Shape[] {
  const random = randomFor("houses");
  const taken = ways.flatMap((way) => way.line);
  const built: Shape[] = [];
  for (const way of ways.filter(({ tags }) => tags.highway !== "path" && !tags.junction)) {
    for (const side of [-1, 1]) {
      const [front, back] = [beside(way.line, side * 13), beside(way.line, side * 24)];
      const along = distancesAlong(way.line);
      for (const [at, spot] of back.entries()) {
        const next = along.findIndex((metres) => metres > item(along, at) + 11);
        const inVillage = villages.some(
          (village) => metresBetween(village.spot, spot) < VILLAGE_M * random() * 1.3,
        );
        if (!inVillage || next < 0 || sample(ground, spot) < 4) continue;
        if (taken.some((other) => metresBetween(other, spot) < 21)) continue;
        taken.push(spot, item(back, next));
        const walls = [item(front, at), item(front, next), item(back, next), spot];
        built.push(area([walls], { kind: "building", min_zoom: 13 }));
      }
    }
  }
  return built;
}

/** The island in the layers and properties of the Protomaps basemap. */
export function basemapLayers(world: World): Record<string, Shape[]> {
  const coasts = patchesAbove(world.ground, 0.9).map((rings) => item(rings, 0));
  return {
    earth: [...coasts.map((coast) => area([coast], { kind: "earth", min_zoom: 0 })), ...cliffs(world)],
    landuse: landuse(world),
    water: [
      area([OCEAN, ...coasts], { kind: "ocean", min_zoom: 0 }),
      ...world.streams.map(({ line: course, name, catchmentKm2 }) =>
        line(
          course,
          item(catchmentKm2, -1) > 4
            ? { kind: "river", min_zoom: 10, name }
            : { kind: "stream", min_zoom: 13, name },
        ),
      ),
    ],
    roads: world.ways.map((way) =>
      line(way.line, { ...ROAD_TAGS[way.tags.highway], name: way.tags.name, ref: way.tags.ref }),
    ),
    buildings: houses(world),
    pois: [
      ...world.peaks.map(({ spot, name, heightM }) =>
        point(spot, { kind: "peak", min_zoom: 11, name, elevation: Math.round(heightM) }),
      ),
      ...world.carParks.map((spot) => point(spot, { kind: "parking", min_zoom: 15 })),
    ],
    places: [
      point([SHEET.size / 2, SHEET.size * 0.87], {
        kind: "locality",
        kind_detail: "city",
        min_zoom: 2,
        name: "Sample Island (invented)",
        population_rank: 9,
      }),
      ...world.villages.map(({ spot, name }) =>
        point(spot, { kind: "locality", kind_detail: "village", min_zoom: 10, name, population_rank: 4 }),
      ),
    ],
  };
}
