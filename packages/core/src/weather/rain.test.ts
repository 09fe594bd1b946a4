import { describe, expect, test } from "vitest";
import { HOUR_MS, heavyRainSince, outlookOf } from "./rain";

const FROM = "2027-06-01T00:00:00.000Z";
const NOW = Date.parse("2027-06-09T10:40:00Z");
const indexOf = (hour) => (Date.parse(`2027-06-${hour}:00:00Z`) - Date.parse(FROM)) / HOUR_MS;

/** Fourteen dry days, but for `hours`, such as { "09T10": 2 } for the hour that begins then. */
function rainWith(hours = {}, thunder = []) {
  const mm = Array(14 * 24).fill(0);
  for (const [hour, value] of Object.entries(hours)) mm[indexOf(hour)] = value;
  return { fetchedAt: new Date(NOW).toISOString(), from: FROM, mm, thunder: thunder.map(indexOf) };
}

describe("the outlook", () => {
  test("counts exactly 72 hours on each side, the present one as to come", () => {
    const rain = rainWith({ "06T09": 100, "06T10": 1, "09T09": 2, "09T10": 4, "12T09": 8, "12T10": 100 });
    const { past, next, periods } = outlookOf(rain, NOW);
    expect([past.mm, next.mm]).toEqual([3, 12]);
    expect(periods.map(({ mm }) => mm)).toEqual([1, ...Array(10).fill(0), 2, 4, ...Array(10).fill(0), 8]);
    expect(periods.map(({ isForecast }) => isForecast)).toEqual([
      ...Array(12).fill(false),
      ...Array(12).fill(true),
    ]);
  });

  test("takes a missing hour as unknown, never as dry", () => {
    const { past, next, periods } = outlookOf(rainWith({ "09T08": null, "09T10": null, "09T11": 3 }), NOW);
    expect(past).toMatchObject({ mm: null, hasGaps: true });
    expect(next).toMatchObject({ mm: 3, hasGaps: true });
    expect(periods.filter(({ hasGaps }) => hasGaps).map(({ mm }) => mm)).toEqual([null, 3]);
  });

  test("gives the first thunderstorm of each side, also one with no rain", () => {
    const { past, next, periods } = outlookOf(rainWith({}, ["02T15", "10T14", "10T15", "11T14"]), NOW);
    expect([past.thunderAt, next.thunderAt]).toEqual([null, Date.parse("2027-06-10T14:00:00Z")]);
    expect(periods.flatMap(({ thunderAt }, at) => (thunderAt ? at : []))).toEqual([16, 20]);
  });

  test("of an old copy moves with the clock, runs out into the unknown, and then is gone", () => {
    const rain = rainWith({ "11T12": 5 });
    const { past, next, periods } = outlookOf(rain, Date.parse("2027-06-13T00:00:00Z"));
    expect(past).toMatchObject({ mm: 5, hasGaps: false, isForecast: true });
    expect(next.mm).toBeNull();
    expect(periods.filter(({ mm }) => mm === null)).toHaveLength(4);
    expect(outlookOf(rain, Date.parse("2027-06-18T00:00:00Z"))).toBeNull();
  });
});

const wetDay = (mm) =>
  Object.fromEntries(Array.from({ length: 20 }, (_, at) => [`08T${String(at).padStart(2, "0")}`, mm]));

test.each([
  ["a downpour the next day", true, { "08T15": 6, "08T17": 4 }],
  ["the same rain, spread out", false, { "08T15": 6, "08T18": 4 }],
  ["a wet day", true, wetDay(1)],
  ["a day of drizzle", false, wetDay(0.9)],
  ["a storm on the afternoon of the visit", true, { "07T12": 12 }],
  ["a storm that morning", false, { "07T11": 12 }],
  ["a storm in the last whole hour", true, { "09T09": 12 }],
  ["a storm that is only forecast", false, { "09T10": 50 }],
  ["a storm among missing hours", true, { "08T14": null, "08T15": 12, "08T16": null }],
])("%s: heavy rain since is %s", (_, expected, hours) => {
  expect(heavyRainSince(rainWith(hours), "2027-06-07", 0)).toBe(expected);
});

test("noon is the canyon's, and a visit older than the data counts all of it", () => {
  const rain = rainWith({ "07T10": 12 });
  expect([heavyRainSince(rain, "2027-06-07", 55.5), heavyRainSince(rain, "2027-06-07", -113)]).toEqual([
    true,
    false,
  ]);
  expect(heavyRainSince(rain, "2026-08-01", 0)).toBe(true);
});
