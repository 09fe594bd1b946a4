import fc from "fast-check";
import { expect, test } from "vitest";
import { tilesIn } from "../grid";
import { planPackage } from "./plan";

const count = (bbox, zooms) => Object.values(zooms).flatMap((range) => [...tilesIn(bbox, range)]).length;

test("an ordinary canyon gets z10 to z15, and terrain to z12", () => {
  expect(planPackage([1.54, 42.53, 1.62, 42.59])).toEqual({
    zooms: { vector: { minZoom: 10, maxZoom: 15 }, terrain: { minZoom: 10, maxZoom: 12 } },
    reducedDetail: false,
  });
});

test("a large area loses only as many zooms as it takes to fit 5,000 tiles, and says so", () => {
  const degrees = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(degrees(-170, 170), degrees(-70, 70), degrees(0.01, 5), (west, south, side) => {
      const bbox = [west, south, west + side, south + side];
      const { zooms, reducedDetail } = planPackage(bbox);
      expect(count(bbox, zooms)).toBeLessThanOrEqual(5000);
      expect(reducedDetail).toBe(zooms.vector.maxZoom < 15);
      if (!reducedDetail) return;
      const closer = Object.values(zooms).map(({ maxZoom }) => ({
        minZoom: Math.min(10, maxZoom + 1),
        maxZoom: maxZoom + 1,
      }));
      expect(count(bbox, closer)).toBeGreaterThan(5000);
    }),
    { seed: 4, numRuns: 50 },
  );
});

test("an area as wide as the world gets no map", () => {
  expect(planPackage([-180, -90, 180, 90])).toEqual({ zooms: null, reducedDetail: true });
});
