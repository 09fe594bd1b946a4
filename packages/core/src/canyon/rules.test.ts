import { describe, expect, test } from "vitest";
import {
  accessOn,
  canyonBbox,
  canyonFigures,
  canyonInputSchema,
  coreMessages,
  createTranslator,
  describeFieldIssue,
  distanceM,
  draftProblems,
  minimumRopeM,
  monthRuns,
  publishProblems,
  reverseTrack,
  withFresherSummary,
} from "..";
import { canyonBody, canyonInput, line, places } from "../testing/canyons";
import { summary } from "../testing/summaries";

const t = createTranslator(coreMessages, "en");
const sentences = (problems) => problems.map(({ message }) => t(message.key, message.values));
const rappels = (...heights) => heights.map((heightM) => ({ type: "rappel", heightM }));

describe("figures", () => {
  test("rappels of 12 m and 28 m need 60 m of rope, and the legs add up", () => {
    expect(canyonFigures(canyonInput())).toEqual({
      totalMin: 255,
      longestRappelM: 28,
      ropeM: 60,
      ropeAtLeast: false,
      shuttle: false,
    });
  });

  test.each([
    [25, 50],
    [25.1, 60],
    [0.5, 10],
    [30, 60],
  ])("a %d m rappel needs %d m", (height, rope) => expect(minimumRopeM(height)).toBe(rope));

  test("a stated rope counts only when it is longer", () => {
    expect(canyonFigures(canyonInput({ statedRopeM: 80 })).ropeM).toBe(80);
    expect(canyonFigures(canyonInput({ statedRopeM: 30 })).ropeM).toBe(60);
  });

  test("unknown is never taken for zero", () => {
    expect(canyonFigures(canyonInput({ obstacles: rappels(12, null), returnMin: null }))).toMatchObject({
      ropeM: 30,
      ropeAtLeast: true,
      totalMin: null,
    });
    expect(canyonFigures(canyonInput({ obstacles: rappels(null) }))).toMatchObject({
      ropeM: null,
      ropeAtLeast: true,
    });
  });

  test("a high jump is no rappel", () => {
    const figures = canyonFigures(canyonInput({ obstacles: [{ type: "jump", heightM: 15 }] }));
    expect(figures).toMatchObject({ longestRappelM: null, ropeM: null, ropeAtLeast: false });
  });
});

describe("publishing", () => {
  test("a complete canyon has no problem", () => expect(publishProblems(canyonInput())).toEqual([]));

  test("everything that is missing is listed", () => {
    expect(sentences(publishProblems({ ...canyonInputSchema.parse({ name: "New" }), tracks: [] }))).toEqual([
      "At least one obstacle is needed",
      "Departure car park missing",
      "Start point missing",
      "End point missing",
      "Arrival car park missing",
      "Descent track missing",
    ]);
  });

  test("moving a place checks its track again", () => {
    const moved = canyonInput({ start: { lat: 44.12, lng: 7.105 } });
    expect(sentences(draftProblems(moved))).toEqual([
      "The descent track starts 1,114 m from the start point; the limit is 500 m",
    ]);
  });

  test("a track recorded the other way can be reversed", () => {
    const backwards = { segment: "descent", points: line(places.end, places.start), breaks: [5] };
    expect(draftProblems({ ...places, tracks: [backwards] })).toMatchObject([{ reversible: "descent" }]);
    expect(draftProblems({ ...places, tracks: [reverseTrack(backwards)] })).toEqual([]);
    expect(reverseTrack(backwards).breaks).toEqual([15]);
  });
});

test.each([
  [{ name: "  " }, "name: Required"],
  [{ name: undefined }, "name: Required"],
  [{ name: "a\u0000b" }, "name: Contains a character that cannot be stored (NUL or a broken symbol)"],
  [{ region: "\ud83d" }, "region: Contains a character that cannot be stored (NUL or a broken symbol)"],
  [{ vertical: 8 }, "vertical: Must be at most 7"],
  [{ vertical: 2.5 }, "vertical: Must be a whole number"],
  [{ obstacles: rappels(1001) }, "obstacles[0].heightM: Must be at most 1,000"],
  [
    { closedPeriod: { from: "02-30", to: "03-01" } },
    "closedPeriod.from: Must be a day of the year, as MM-DD",
  ],
  [
    { obstacles: rappels(1, 2).map((drop) => ({ ...drop, id: "a" })) },
    "obstacles[1].id: Must not appear twice",
  ],
])("%j is refused by field", (change, sentence) => {
  const { error } = canyonInputSchema.safeParse(canyonBody(change), { reportInput: true });
  expect(error.issues.map((issue) => describeFieldIssue(issue, t))).toEqual([sentence]);
});

test("text is trimmed before its length counts, and an emoji is text", () => {
  expect(canyonInput({ name: ` ${"a".repeat(200)} ` }).name).toHaveLength(200);
  expect(canyonInput({ name: "Gorge 🌊", region: " " })).toMatchObject({ name: "Gorge 🌊", region: null });
});

test("a closed period runs over the new year and includes both days", () => {
  const canyon = { access: "open", closedPeriod: { from: "11-01", to: "03-31" } };
  const states = ["2027-10-31", "2027-11-01", "2027-01-06", "2027-03-31", "2027-04-01"].map(
    (date) => accessOn(canyon, date).state,
  );
  expect(states).toEqual(["open", "closedPeriod", "closedPeriod", "closedPeriod", "open"]);
  expect(accessOn({ ...canyon, access: "closed" }, "2027-01-06")).toEqual({ state: "closed" });
});

test("best months are told as runs", () => {
  expect(monthRuns([11, 12, 1, 6])).toEqual([
    [6, 6],
    [11, 1],
  ]);
});

test("the box's margin is in metres", () => {
  const [west, south] = canyonBbox(canyonInput(), 2000);
  expect(distanceM({ lat: south, lng: 7.1 }, places.departureParking)).toBeCloseTo(2000, -1);
  expect(distanceM({ lat: 44.1, lng: west }, places.departureParking)).toBeCloseTo(2000, -1);
});

test("a stored canyon takes a closure and a longer rope from a fresher summary, but not a shorter rope", () => {
  const stored = { ...summary("Echo", { access: "open", ropeM: 60 }), accessNote: "Free access" };
  expect(withFresherSummary(stored, summary("Echo", { access: "closed", ropeM: 80 }))).toMatchObject({
    access: "closed",
    accessNote: null,
    ropeM: 80,
  });
  expect(withFresherSummary(stored, summary("Echo", { access: "open", ropeM: 40 }))).toMatchObject({
    accessNote: "Free access",
    ropeM: 60,
  });
});
