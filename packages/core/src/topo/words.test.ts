import { expect, test } from "vitest";
import { obstacle } from "../testing/obstacles";
import { readerOf } from "../testing/reader";
import { describeObstacles } from "./words";

const english = readerOf();
const describe = (list, reader = english) =>
  JSON.parse(JSON.stringify(describeObstacles(list.map(obstacle), reader)).replaceAll("\u00a0", " "));
const forbidden = { type: "rappel", heightM: 20, hazards: ["do_not_descend"] };
const exit = (escapeAt) => ({ type: "walk", escapeRoute: true, escapeAt });

test("what is unknown says so, but a swim needs no height or anchor", () => {
  const [rappel, jump, swim] = describe([
    { type: "rappel" },
    { type: "jump" },
    { type: "swim", distanceFromPrevM: 0 },
  ]);
  expect(rappel).toMatchObject({
    title: "Rappel, height unknown",
    details: ["Anchor unknown"],
    distance: null,
  });
  expect(jump).toMatchObject({ title: "Jump, height unknown", distance: "distance unknown" });
  expect(swim).toMatchObject({ title: "Swim", details: [], distance: "0 m further on" });
});

test("whatever can be jumped or slid says to check the pool, deep or not, unless it is forbidden", () => {
  const cautions = describe([
    { type: "jump", pool: "deep" },
    { type: "slide" },
    { type: "rappel", alternatives: [{ type: "downclimb" }, { type: "slide", heightM: 4 }] },
    { type: "rappel", alternatives: [{ type: "downclimb" }] },
    { ...forbidden, type: "jump" },
  ]).map(({ caution }) => caution);
  expect(cautions).toEqual([...Array(3).fill("Check the pool first"), null, null]);
});

test("an escape is above, below, or said to be not known", () => {
  const words = describe([{ ...exit("above"), escapeBank: "left" }, exit("below"), exit(null)]);
  expect(words.map((each) => each.escape.title)).toEqual([
    "Escape above, left bank",
    "Escape below",
    "Escape (above or below not known)",
  ]);
});

test.each([
  ["its own, when above", [exit("below"), { ...forbidden, ...exit("above") }], 2, "above no. 2"],
  ["never its own when below", [exit("below"), { ...forbidden, ...exit("below") }], 1, "below no. 1"],
  ["never its own when not known", [exit("above"), { ...forbidden, ...exit(null) }], 1, "above no. 1"],
  ["the last of several", [exit("above"), exit(null), { type: "swim" }, forbidden], 2, "not known"],
])("the exit before a forbidden drop is %s", (_, list, number, advice) => {
  const words = describe(list);
  expect(words.filter((each) => each.escape?.lastExit).map((each) => each.number)).toEqual([number]);
  expect(words.at(-1).forbidden.advice).toContain(advice);
});

test("one exit before two forbidden drops names the first, and a drop with no exit says so", () => {
  const words = describe([forbidden, exit("below"), forbidden, forbidden]);
  expect(words[0].forbidden.summary).toBe("Do not descend no. 1. No exit is recorded before it.");
  expect(words[1].escape.lastExit).toContain("no. 3");
  expect(words[3].forbidden.advice).toBe("Leave by the escape below no. 2.");
});

test("a screen reader hears it all, in the reader's language and units", () => {
  const rappel = {
    type: "rappel",
    heightM: 30.48,
    distanceFromPrevM: 61,
    anchor: "chain",
    bank: "right",
    handline: true,
    alternatives: [{ type: "jump", heightM: 6.1 }],
    hazards: ["siphon", "siphon"],
    escapeRoute: true,
    escapeAt: "below",
    escapeNote: "Sente raide.",
  };
  expect(describe([{ type: "walk" }, rappel], readerOf("fr", "imperial"))[1].spoken).toBe(
    "2. Rappel 100 ft. 200 ft plus loin. Chaîne, rive droite, main courante, ou saut 20 ft. " +
      "Sondez la vasque. Siphon. Échappatoire en bas. Sente raide.",
  );
});
