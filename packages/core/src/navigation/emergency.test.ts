import { expect, test } from "vitest";
import { obstacleInputSchema } from "../canyon/obstacle";
import { at } from "../testing/walker";
import { formatDegreesMinutes } from "./degreesMinutes";
import { escapeBehind, escapesAhead } from "./escapes";
import { surerFix } from "./surerFix";

test.each([
  [{ lat: 42.563847, lng: 1.577179 }, "42°33.831'N 1°34.631'E"],
  [{ lat: -0.05, lng: -113.0 }, "0°03.000'S 113°00.000'W"],
  [{ lat: 44.9999999, lng: 6.9999999 }, "45°00.000'N 7°00.000'E"],
])("%o in degrees and minutes", (position, expected) => {
  expect(formatDegreesMinutes(position)).toBe(expected);
});

const drop = (changes) => obstacleInputSchema.parse({ type: "rappel", distanceFromPrevM: 20, ...changes });
const exit = (escapeAt, changes) => drop({ escapeRoute: true, escapeAt, ...changes });
const forbidden = { hazards: ["do_not_descend"] };

test.each([
  ["one behind is not offered", [exit("below"), drop(), drop(), exit("above")], 1, [[3, 40]]],
  ["the obstacle's own, below it", [exit("below"), exit("below")], 0, [[0, 0]]],
  [
    "its own, above it, comes with the next",
    [exit("above"), exit("below")],
    0,
    [
      [0, 0],
      [1, 20],
    ],
  ],
  [
    "as does one of unknown level",
    [exit(null), exit("below")],
    0,
    [
      [0, 0],
      [1, 20],
    ],
  ],
  ["an unknown distance", [drop(), drop({ distanceFromPrevM: null }), exit("above")], 0, [[2, null]]],
  ["none beyond a forbidden drop", [drop(), drop(forbidden), exit("above")], 0, []],
  ["nor below it", [drop(), exit("below", forbidden)], 0, []],
  ["but above it", [drop(), exit("above", forbidden)], 0, [[1, 20]]],
])("escapes ahead: %s", (_name, obstacles, current, expected) => {
  expect(escapesAhead(obstacles, current).map(({ index, distanceM }) => [index, distanceM])).toEqual(
    expected,
  );
});

const walk = drop({ type: "walk" });

test.each([
  ["at the foot of the last drop", [exit("above"), exit("below"), drop(forbidden)], [1, true]],
  ["a walk away", [exit("below"), walk, drop()], [0, true]],
  ["on a walk", [exit(null, { type: "walk" }), drop()], [0, true]],
  ["above the last drop", [exit("above"), drop()], [0, false]],
  ["at an unknown level", [exit(null), drop()], [0, false]],
  ["beyond a drop", [exit("below"), drop(), walk, drop()], [0, false]],
  [
    "beyond a swim, which is against the current",
    [exit("below"), drop({ type: "swim" }), drop()],
    [0, false],
  ],
  ["from a belay in the wall", [exit("below"), drop({ fromBelay: true })], [0, false]],
  ["none but the obstacle's own", [drop(), exit("above")], null],
])("the escape behind the last obstacle: %s", (_name, obstacles, expected) => {
  const found = escapeBehind(obstacles, obstacles.length - 1);
  expect(found && [found.index, found.isWithinReach]).toEqual(expected);
});

test.each([
  ["a mast's fix a few minutes later", { ...at(900, 0), accuracyM: 2000, time: 300_000 }, "before"],
  ["the same an hour later", { ...at(900, 0), accuracyM: 2000, time: 3_600_000 }, "latest"],
  ["one that rules the old place out", { ...at(3000, 0), accuracyM: 2000, time: 300_000 }, "latest"],
  ["a fair fix", { ...at(5, 0), accuracyM: 30, time: 1000 }, "latest"],
  ["one of unknown accuracy", { ...at(5, 0), accuracyM: null, time: 1000 }, "latest"],
])("after a good fix, %s", (_name, latest, surer) => {
  const before = { ...at(0, 0), accuracyM: 8, time: 0 };
  expect(surerFix(before, latest)).toBe({ before, latest }[surer]);
});
