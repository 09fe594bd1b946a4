import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { readGpxTrack } from "../gpx";
import { at } from "../testing/walker";
import { createTrail, reduceWalk, startWalk } from "./walk";

const trailOf = (points) => createTrail({ points, breaks: [] });
const straight = trailOf([at(0, 0), at(0, 1000)]);
const fix = (second, position, accuracyM = 5) => ({
  type: "fix",
  fix: { ...position, accuracyM, time: second * 1000 },
});
const tick = (second) => ({ type: "tick", time: second * 1000 });
const walk = (trail, events, from = startWalk()) =>
  events.reduce((state, event) => reduceWalk(trail, state, event), from);

test("one wild fix does not move the progress, but a leap that stands does", () => {
  const leapt = walk(straight, [fix(0, at(0, 100)), fix(1, at(0, 240))]);
  expect(leapt.progress.alongM).toBeCloseTo(100, 0);
  expect(walk(straight, [fix(2, at(0, 102)), tick(9)], leapt).progress.alongM).toBeCloseTo(102, 0);
  expect(walk(straight, [tick(3)], leapt).progress.alongM).toBeCloseTo(240, 0);
  expect(walk(straight, [fix(2, at(0, 241)), fix(3, at(0, 242))], leapt).progress.alongM).toBeCloseTo(242, 0);
});

test("a vague fix moves nothing", () => {
  const state = walk(straight, [fix(0, at(3, 100)), fix(100, at(0, 990), 300), tick(110)]);
  expect(state).toMatchObject({ arrived: false, offTrack: { weak: true } });
  expect(state.progress.alongM).toBeCloseTo(100, 0);
  expect(state.wayBack.to.offM).toBeCloseTo(3, 1);
});

test("after arriving, wandering off raises no warning; walking back along the track guards again", () => {
  const arrived = walk(straight, [fix(0, at(0, 900)), fix(90, at(0, 985))]);
  expect(walk(straight, [fix(200, at(90, 1000)), tick(250)], arrived)).toMatchObject({
    arrived: true,
    offTrack: { warning: false },
  });
  expect(walk(straight, [fix(400, at(0, 700)), fix(500, at(70, 700)), tick(530)], arrived)).toMatchObject({
    arrived: false,
    offTrack: { warning: true },
  });
});

test("being level with the end but far from it is no arrival", () => {
  expect(walk(straight, [fix(0, at(200, 1000))]).arrived).toBe(false);
});

test("a walk that is resumed on the way back of an out-and-back stays on the way back", () => {
  const trail = trailOf([at(0, 0), at(0, 500), at(0, 0)]);
  expect(walk(trail, [fix(0, at(0, 180))], startWalk(800)).progress.alongM).toBeCloseTo(820, 0);
});

test("a loop starts at its start, though its end is nearer", () => {
  const trail = trailOf([at(0, 0), at(0, 200), at(200, 200), at(200, 0), at(12, 0)]);
  expect(walk(trail, [fix(0, at(8, 0))])).toMatchObject({ arrived: false, progress: { alongM: 0 } });
});

test.skipIf(!process.env.TEST_DATA_DIR)("the recorded loop gives its expected progress", () => {
  const folder = join(process.env.TEST_DATA_DIR, "gpx/reports");
  const { file, fixesInOrder } = JSON.parse(readFileSync(join(folder, "expected.json"), "utf8")).find(
    (entry) => entry.fixesInOrder,
  );
  const trail = createTrail(readGpxTrack(readFileSync(join(folder, file))));
  let state = startWalk();
  for (const {
    at: [lat, lng],
    alongM,
    toleranceM,
  } of fixesInOrder) {
    state = reduceWalk(trail, state, fix(alongM, { lat, lng }));
    expect(Math.abs(state.progress.alongM - alongM)).toBeLessThan(toleranceM);
  }
  expect(state.arrived).toBe(true);
});

const withHeights = (heights) => trailOf(heights.map((ele, index) => ({ ...at(0, index * 40), ele })));

test("the climb left counts every rise, but not the noise in heights", () => {
  const trail = withHeights([100, 200, 150, 152, 150, 152, 150, 190]);
  expect([0, 20, 40, 240, 280].map((alongM) => Math.round(trail.climbFrom(alongM)))).toEqual([
    140, 90, 40, 40, 0,
  ]);
});

test("the climb is unknown without heights, and a missing one is not 0", () => {
  expect(straight.climbFrom(0)).toBeNull();
  expect(withHeights([100, 200, undefined, undefined]).climbFrom(0)).toBeNull();
  expect(withHeights([100, undefined, 120]).climbFrom(0)).toBe(20);
});
