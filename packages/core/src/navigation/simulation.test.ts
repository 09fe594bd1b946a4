import { describe, expect, test } from "vitest";
import { along, at, seeded, simulatedFixes, wandering } from "../testing/walker";
import { createTrail, reduceWalk, startWalk } from "./walk";

const seeds = (count, first) => Array.from({ length: count }, (_, index) => first + index);
const trailOf = (corners) =>
  createTrail({ points: corners.map(([east, north]) => at(east, north)), breaks: [] });

/** The walk after each second. */
function simulate(trail, random, seconds, truth) {
  let walk = startWalk();
  return Array.from(simulatedFixes(random, seconds, truth), (fix) => {
    walk = reduceWalk(trail, walk, { type: "fix", fix });
    return walk;
  });
}

test("200 half-hour walks on the track raise no warning", { timeout: 120_000 }, () => {
  const warned = seeds(200, 1).filter((seed) => {
    const random = seeded(seed);
    const corners = wandering(random, 120, 20);
    const walks = simulate(trailOf(corners), random, 1800, (second) => along(corners, second));
    return walks.some(({ offTrack }) => offTrack.warning);
  });
  expect(warned).toEqual([]);
});

test("leaving at 1 m/s warns within 40 s of passing 60 m in 95% of walks, and always within 60 s", {
  timeout: 60_000,
}, () => {
  const trail = trailOf([
    [0, 0],
    [0, 1000],
  ]);
  const delays = seeds(400, 1000).map((seed) => {
    const leaving = (second) => [Math.max(0, second - 60), Math.min(second, 60)];
    const walks = simulate(trail, seeded(seed), 200, leaving);
    const warnedAt = walks.findIndex(({ offTrack }) => offTrack.warning);
    return warnedAt === -1 ? Number.POSITIVE_INFINITY : warnedAt - 120;
  });
  expect(delays.filter((delay) => delay <= 40).length / delays.length).toBeGreaterThanOrEqual(0.95);
  expect(Math.max(...delays)).toBeLessThanOrEqual(60);
});

const switchbacks = (apartM) =>
  seeds(10, 0).flatMap((leg) => (leg % 2 ? [150, 0] : [0, 150]).map((east) => [east, leg * apartM]));

describe.each([
  ["switchbacks 15 m apart", switchbacks(15)],
  ["switchbacks 30 m apart", switchbacks(30)],
  [
    "an out-and-back",
    [
      [0, 0],
      [0, 600],
      [0, 0],
    ],
  ],
  [
    "a loop",
    [
      [0, 0],
      [0, 200],
      [200, 200],
      [200, 0],
      [12, 0],
    ],
  ],
  [
    "a figure of eight",
    [
      [0, 0],
      [300, 300],
      [300, 0],
      [0, 300],
    ],
  ],
])("progress on %s", (_name, corners) => {
  const trail = trailOf(corners);

  test("stays with the walker, and arrives at the end only", { timeout: 60_000 }, () => {
    const all = seeds(20, 7000).map((seed) =>
      simulate(trail, seeded(seed), trail.lengthM + 60, (second) => along(corners, second)),
    );
    const errorsM = all.flatMap((walks) =>
      walks.map(({ progress }, second) => Math.abs(progress.alongM - Math.min(second, trail.lengthM))),
    );
    const early = all.map((walks) => trail.lengthM - walks.findIndex(({ arrived }) => arrived));
    expect(errorsM.filter((errorM) => errorM <= 50).length / errorsM.length).toBeGreaterThan(0.98);
    for (const earlyM of early) expect(earlyM).toBeLessThan(80);
  });
});

test("someone who turns back down switchbacks is followed down them", { timeout: 60_000 }, () => {
  const corners = switchbacks(30);
  const truthM = (second) => Math.min(second, 2000 - second);
  const errorsM = seeds(20, 9000).flatMap((seed) =>
    simulate(trailOf(corners), seeded(seed), 2000, (second) => along(corners, truthM(second))).map(
      ({ progress }, second) => Math.abs(progress.alongM - truthM(second)),
    ),
  );
  expect(errorsM.filter((errorM) => errorM <= 50).length / errorsM.length).toBeGreaterThan(0.8);
});
