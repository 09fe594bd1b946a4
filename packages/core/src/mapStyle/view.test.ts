import fc from "fast-check";
import { expect, test } from "vitest";
import { distanceM } from "../geo/position";
import { cameraFraming, scaleBar, trackData, visibleBbox } from ".";

const between = (min, max) => fc.double({ min, max, noNaN: true });
const size = fc.record({
  width: fc.integer({ min: 300, max: 2000 }),
  height: fc.integer({ min: 150, max: 1200 }),
});

test("a framed box is wholly in view, be it a point", () => {
  fc.assert(
    fc.property(
      between(-170, 140),
      between(-70, 50),
      between(0, 25),
      between(0, 20),
      size,
      (w, s, across, up, within) => {
        const camera = cameraFraming([w, s, w + across, s + up], within);
        const [west, south, east, north] = visibleBbox(camera, within);
        expect([west < w, south < s, east > w + across, north > s + up, camera.zoom <= 15.5]).not.toContain(
          false,
        );
      },
    ),
    { seed: 1 },
  );
});

test("the scale bar is as long as the ground that it names", () => {
  fc.assert(
    fc.property(
      between(-70, 70),
      between(6, 18),
      fc.constantFrom("metric", "imperial"),
      (lat, zoom, units) => {
        const camera = { center: { lat, lng: 7 }, zoom };
        const { metres, pixels } = scaleBar(camera, units, 110);
        const [west, , east] = visibleBbox(camera, { width: pixels, height: 1 });
        expect(distanceM({ lat, lng: west }, { lat, lng: east }) / metres).toBeCloseTo(1, 1);
        expect(pixels).toBeGreaterThan(40);
        expect(pixels).toBeLessThanOrEqual(110.001);
      },
    ),
    { seed: 1 },
  );
  const camera = { center: { lat: 0, lng: 0 }, zoom: 14 };
  expect(scaleBar(camera, "metric", 110).metres).toBe(500);
  expect(scaleBar(camera, "imperial", 110).metres).toBeCloseTo(304.8);
});

test("gaps are drawn apart from what was recorded, also around a lone point", () => {
  const points = [0, 1, 2, 3, 4].map((lng) => ({ lat: 9, lng }));
  const parts = trackData([{ segment: "descent", points, breaks: [2, 3] }]).features.map(
    ({ properties, geometry }) => [
      properties.kind,
      geometry.coordinates.map((part) => part.map(([lng]) => lng).join("-")),
    ],
  );
  expect(parts).toEqual([
    ["descent", ["0-1", "3-4"]],
    ["gap", ["1-2", "2-3"]],
  ]);
});
