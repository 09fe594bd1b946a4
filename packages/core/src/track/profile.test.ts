import { expect, test } from "vitest";
import { elevationProfile, thinRun } from "./profile";

/** A point every 11 m, going north. */
const leg = (segment, heights, breaks = []) => ({
  segment,
  breaks,
  points: heights.map((ele, at) => ({ lat: 44 + at / 10_000, lng: 7, ele })),
});
const only = (heights, breaks) => elevationProfile([leg("approach", heights, breaks)]).legs[0];
const unknown = (count) => Array(count).fill(undefined);

test("the legs follow each other in the order of an outing", () => {
  const { legs, totalM, heights } = elevationProfile([
    leg("return", [500, 520]),
    leg("approach", [520, 700, 650]),
  ]);
  expect(legs).toMatchObject([
    { segment: "approach", change: { climbM: 180, lossM: 50 } },
    { segment: "return", change: { climbM: 20, lossM: 0 } },
  ]);
  expect(legs[1].runs[0][0].alongM).toBeCloseTo(22.2, 0);
  expect(totalM).toBeCloseTo(33.3, 0);
  expect(heights).toEqual({ lowM: 500, highM: 700 });
});

test("a wandering height is no climb, and a gentle slope is one", () => {
  expect(only(Array.from({ length: 500 }, (_, at) => 900 + 3 * Math.sin(at))).change).toEqual({
    climbM: 0,
    lossM: 0,
  });
  expect(only(Array.from({ length: 501 }, (_, at) => 900 + at / 10)).change.climbM).toBeCloseTo(50);
});

test("missing heights are bridged over a few steps, and are otherwise unknown", () => {
  expect(only([100, ...unknown(3), 140])).toMatchObject({ runs: [{ length: 2 }], change: { climbM: 40 } });
  expect(only([100, 110, ...unknown(20), 140, 150])).toMatchObject({ runs: { length: 2 }, change: null });
  for (const heights of [unknown(5), [0, 0, 0]]) {
    expect(elevationProfile([leg("descent", heights)])).toMatchObject({
      heights: null,
      legs: [{ change: null }],
    });
  }
});

test("a gap is left blank, and the height lost in it counts", () => {
  expect(only([900, 890, 800, 790], [2])).toMatchObject({ runs: { length: 2 }, change: { lossM: 110 } });
});

test("thinning keeps the ends and every summit", () => {
  const [run] = only(Array.from({ length: 20_000 }, (_, at) => (at === 12_345 ? 999 : 500 + (at % 7)))).runs;
  const thin = thinRun(run, run.at(-1).alongM / 300);
  expect(thin.length).toBeLessThanOrEqual(604);
  expect(thin).toEqual(expect.arrayContaining([run[0], run[12_345], run.at(-1)]));
});
