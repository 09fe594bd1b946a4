import { expect, test } from "vitest";
import { reverseTrack, stepM, trackLengthM, trackParts } from "./length";

// At 45° a degree of latitude is 111,132 m; on the equator a degree of longitude is 111,319 m.
const north = (degrees) => ({ lat: 45 + degrees, lng: 7 });

test("steps of a few centimetres add up, with no rounding", () => {
  const points = Array.from({ length: 10_001 }, (_, at) => north(at * 1e-6));
  expect(trackLengthM({ points, breaks: [] })).toBeCloseTo(1111.3, 0);
});

test("the gap between two parts is not walked", () => {
  const track = { points: [0, 0.001, 0.1, 0.101, 0.102].map(north), breaks: [2] };
  expect(trackLengthM(track)).toBeCloseTo(333.4, 0);
  expect(trackParts(reverseTrack(track))).toEqual([[0.102, 0.101, 0.1].map(north), [0.001, 0].map(north)]);
});

test("a step over the antimeridian is a short one", () => {
  expect(stepM({ lat: 0, lng: 179.9999999 }, { lat: 0, lng: -179.9999999 })).toBeCloseTo(0.0223, 3);
});

test("a huge step follows the curve of the Earth", () => {
  expect(stepM({ lat: 60, lng: 0 }, { lat: 60, lng: 180 }) / 6_690_000).toBeCloseTo(1, 2);
});

test("a line that is only begun has no length", () => {
  expect(trackLengthM({ points: [], breaks: [] })).toBe(0);
});
