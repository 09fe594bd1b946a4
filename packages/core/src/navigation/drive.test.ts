import { expect, test } from "vitest";
import { at, routeAlong } from "../testing/walker";
import { createRoad, mayAskAgain, nextTurn, reduceDrive, startDrive, tickDrive } from "./drive";

const road = createRoad(
  routeAlong([
    [0, 0],
    [0, 1500],
    [900, 1500],
    [900, 2100],
  ]),
);
const fix = (second, east, north, accuracyM = 5) => ({ ...at(east, north), accuracyM, time: second * 1000 });
const drive = (fixes, from = startDrive()) =>
  fixes.reduce((state, next) => reduceDrive(road, state, next), from);

test.each([
  [0, { index: 1, inM: 1500, stage: "far", remainingM: 3000, remainingS: 200 }],
  [1200, { index: 1, inM: 300, stage: "soon", remainingM: 1800, remainingS: 120 }],
  [1440, { index: 1, inM: 60, stage: "now", remainingM: 1560, remainingS: 104 }],
  [1530, { index: 2, inM: 870, stage: "far", remainingM: 1470, remainingS: 98 }],
  [3000, { index: 3, inM: 0, stage: "now", remainingM: 0, remainingS: 0 }],
])("the next turn after %i m", (alongM, { index, stage, ...figures }) => {
  const turn = nextTurn(road, alongM);
  expect(turn).toMatchObject({ index, stage });
  for (const [name, value] of Object.entries(figures)) expect(turn[name]).toBeCloseTo(value, 0);
});

test("a roundabout's instruction stays while the car is on it, and a short road has no far stage", () => {
  const route = routeAlong([
    [0, 0],
    [0, 600],
    [900, 600],
  ]);
  route.steps[1].maneuver.type = "roundabout";
  const turns = [0, 660, 700].map((alongM) => nextTurn(createRoad(route), alongM));
  expect(turns).toMatchObject([{ index: 1, stage: "soon" }, { index: 1, inM: 0 }, { index: 2 }]);
});

test("a junction that is crossed twice gives two turns", () => {
  const twice = createRoad(
    routeAlong([
      [0, 0],
      [0, 500],
      [300, 500],
      [0, 500],
      [0, 900],
    ]),
  );
  expect(twice.turnsM.map(Math.round)).toEqual([0, 500, 800, 1100, 1500]);
});

test("a wrong turn needs a new route after 4 s, and one stray fix does not", () => {
  const astray = drive([fix(0, 0, 1400), fix(12, 0, 1580)]);
  expect(astray.lost).toBe(false);
  expect(astray.progress.alongM).toBeCloseTo(1400, 0);
  expect(drive([fix(16, 0, 1640)], astray).lost).toBe(true);
  expect(tickDrive(astray, 16_000).lost).toBe(true);
  expect(tickDrive(drive([fix(13, 80, 1500)], astray), 30_000).lost).toBe(false);
  expect(drive([fix(0, 0, 1400), fix(12, 0, 1580, 400), fix(20, 0, 1580, 400)]).lost).toBe(false);
});

test("so does driving back along the route, until the car turns round again", () => {
  const wrongWay = drive([fix(0, 0, 1000), fix(10, 0, 850), fix(15, 0, 780)]);
  expect(wrongWay.lost).toBe(true);
  expect(drive([fix(30, 0, 800)], wrongWay).lost).toBe(false);
});

test("arrival holds while the car looks for a place", () => {
  expect(drive([fix(0, 900, 2000)]).arrived).toBe(false);
  expect(drive([fix(0, 900, 2080), fix(20, 990, 2100), fix(30, 990, 2100)])).toMatchObject({
    arrived: true,
    lost: false,
  });
});

test("a new route is asked for only after some time and some way", () => {
  const asked = fix(0, 0, 0);
  expect([fix(9, 0, 200), fix(600, 0, 20), fix(10, 0, 200)].map((now) => mayAskAgain(asked, now))).toEqual([
    false,
    false,
    true,
  ]);
});
