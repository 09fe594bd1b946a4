import { expect, test } from "vitest";
import { bearingDeg, compassPoint } from "./bearing";

test.each([
  [{ lat: 60.01, lng: 10 }, 0, "n"],
  [{ lat: 60.01, lng: 9.99999 }, 0, "n"],
  [{ lat: 60.01, lng: 9.995 }, 346, "n"],
  [{ lat: 60.01, lng: 10.02 }, 45, "ne"],
  [{ lat: 60, lng: 9.99 }, 270, "w"],
])("from 60 N 10 E, %j bears %i°", (to, degrees, point) => {
  expect(bearingDeg({ lat: 60, lng: 10 }, to)).toBe(degrees);
  expect(compassPoint(degrees)).toBe(point);
});
