import fc from "fast-check";
import { expect, test } from "vitest";
import {
  isOldReport,
  isRecentWarning,
  isWaterLevelStale,
  newestFirst,
  visitDateProblem,
  visitDateProblemOnEarth,
  warningKind,
} from "./rules";

test.each([
  ["2027-06-15", "2027-06-15", undefined],
  ["2027-06-16", "2027-06-15", "report.visitDate.future"],
  ["2026-06-15", "2027-06-15", undefined],
  ["2026-06-14", "2027-06-15", "report.visitDate.tooOld"],
  ["2027-02-28", "2028-02-29", undefined],
  ["2027-02-27", "2028-02-29", "report.visitDate.tooOld"],
])("a visit on %s, reported on %s", (visitDate, today, key) => {
  expect(visitDateProblem(visitDate, today)?.key).toBe(key);
});

test("the server accepts what a form accepts in any time zone", () => {
  const instants = fc.date({ min: new Date("2027-01-01"), max: new Date("2030-01-01"), noInvalidDate: true });
  const daysBack = fc.constantFrom(0, 1, 364, 365, 366);
  fc.assert(
    fc.property(instants, fc.integer({ min: -12, max: 14 }), daysBack, (now, offset, back) => {
      const day = (days) => new Date(+now + (offset - days * 24) * 3_600_000).toISOString().slice(0, 10);
      fc.pre(visitDateProblem(day(back), day(0)) === null);
      expect(visitDateProblemOnEarth(day(back), now)).toBeNull();
    }),
    { seed: 3, numRuns: 500 },
  );
});

test("the server refuses a day that has begun nowhere", () => {
  expect(visitDateProblemOnEarth("2027-06-16", new Date("2027-06-15T09:59:59Z"))).not.toBeNull();
  expect(visitDateProblemOnEarth("2027-06-16", new Date("2027-06-15T10:00:00Z"))).toBeNull();
});

test("reports age by their visit date", () => {
  const today = "2027-04-01";
  expect(["2027-03-02", "2027-03-01"].map((day) => isOldReport(day, today))).toEqual([false, true]);
  expect(["2027-03-26", "2027-03-25"].map((day) => isWaterLevelStale(day, today))).toEqual([false, true]);
  expect(["2027-04-02", "2027-03-25", "2027-03-24"].map((day) => isRecentWarning(day, today))).toEqual([
    true,
    true,
    false,
  ]);
});

test("on a clock that is far behind, no water level looks fresh and no warning is dropped", () => {
  expect(["2027-04-03", "2027-04-04"].map((day) => isWaterLevelStale(day, "2027-04-01"))).toEqual([
    false,
    true,
  ]);
  expect(isRecentWarning("2027-04-04", "2020-01-01")).toBe(true);
});

test("dangerous water is a warning without being marked as one", () => {
  expect(warningKind({ waterLevel: "dangerous", warning: false })).toBe("dangerous_water");
  expect(warningKind({ waterLevel: "low", warning: true })).toBe("warning");
  expect(warningKind({ waterLevel: "high", warning: false })).toBeNull();
});

test("an old visit posted late does not come first", () => {
  const late = { visitDate: "2027-05-01", createdAt: "2027-06-20T10:00:00.000Z" };
  const morning = { visitDate: "2027-06-01", createdAt: "2027-06-01T10:00:00.000Z" };
  const evening = { visitDate: "2027-06-01", createdAt: "2027-06-01T19:00:00.000Z" };
  expect([late, morning, evening].sort(newestFirst)).toEqual([evening, morning, late]);
});
