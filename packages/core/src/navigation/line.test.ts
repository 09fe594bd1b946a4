import CheapRuler from "cheap-ruler";
import fc from "fast-check";
import { expect, test } from "vitest";
import { at } from "../testing/walker";
import { createLine } from "./line";

const spot = fc.tuple(fc.integer({ min: -600, max: 600 }), fc.integer({ min: -600, max: 600 }));

test("the nearest pass is as near as a scan of the whole line finds", () => {
  const ruler = new CheapRuler(44.1, "meters");
  const pair = ({ lng, lat }) => [lng, lat];
  fc.assert(
    fc.property(fc.array(spot, { minLength: 2, maxLength: 80, size: "max" }), spot, (corners, place) => {
      const points = corners.map((corner) => at(...corner));
      const position = at(...place);
      const { point } = ruler.pointOnLine(points.map(pair), pair(position));
      const [nearest] = createLine(points).passesNear(position, 45);
      expect(Math.abs(nearest.offM - ruler.distance(point, pair(position)))).toBeLessThan(2);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test("an out-and-back passes a place twice", () => {
  const passes = createLine([at(0, 0), at(0, 500), at(0, 0)]).passesNear(at(10, 100), 45);
  expect(passes.map(({ alongM }) => Math.round(alongM)).sort()).toEqual([100, 900]);
});

test("a track that never moves, and one across the antimeridian", () => {
  expect(createLine([at(0, 0), at(0, 0)]).passesNear(at(0, 30), 45)[0].offM).toBeCloseTo(30, 1);
  const line = createLine([
    { lat: -16.8, lng: 179.999 },
    { lat: -16.8, lng: -179.999 },
  ]);
  const [nearest] = line.passesNear({ lat: -16.8, lng: -179.9995 }, 45);
  expect(nearest.offM).toBeCloseTo(0, 1);
  expect(nearest.alongM / line.lengthM).toBeCloseTo(0.75);
});
