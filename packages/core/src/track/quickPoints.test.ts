import fc from "fast-check";
import { expect, test } from "vitest";
import { quickPointsSchema } from "./quickPoints";
import { trackPointSchema } from "./schema";

const odd = fc.constantFrom(Number.NaN, Infinity, -Infinity, null, undefined, "1", [], {});
const mostly = (usual) => fc.oneof({ arbitrary: usual, weight: 20 }, { arbitrary: odd, weight: 1 });
const around = (limit) =>
  mostly(fc.oneof(fc.integer({ min: -limit - 9, max: limit + 9 }), fc.constant(limit)));
const point = fc.record(
  {
    lat: around(90),
    lng: around(180),
    ele: mostly(fc.constantFrom(-100_001, -100_000, 0, 900, 900, 100_001)),
  },
  { requiredKeys: ["lat", "lng"] },
);

test("the quick check agrees with checking each point", () => {
  const verdicts = new Set();
  const agrees = (points) => {
    const { success } = trackPointSchema.array().safeParse(points);
    verdicts.add(success);
    expect(quickPointsSchema.safeParse(points).success).toBe(success);
  };
  fc.assert(fc.property(mostly(fc.array(mostly(point), { maxLength: 3 })), agrees), {
    seed: 9,
    numRuns: 2000,
  });
  expect(verdicts.size).toBe(2);
});
