import { readFileSync } from "node:fs";
import { join } from "node:path";
import CheapRuler from "cheap-ruler";
import fc from "fast-check";
import { expect, test } from "vitest";
import { distanceM } from "../geo/position";
import { readGpxTrack } from "../gpx";
import { DAYS, simulateDay } from "../testing/days";
import { MAX_TRACK_POINTS, SEGMENTS, trackInputSchema, trackLengthM } from "../track";
import { cleanRecording, proposeCuts, splitRecording, waypointEnds } from ".";

const data = process.env.TEST_DATA_DIR;
const ruler = new CheapRuler(44.1, "meters");
const at = (east, north) => {
  const [lng, lat] = ruler.offset([7.1, 44.1], east, north);
  return { lat, lng };
};
const untimed = (points, breaks = []) => ({ points, breaks, times: points.map(() => null) });
const cutAt = ({ sourceIndexes }, source) => sourceIndexes.findLastIndex((index) => index <= source);
const expectNear = (value, truth, share) => expect(Math.abs(value / truth - 1)).toBeLessThan(share);

const RECEIVERS = {
  "a phone": { seed: 11 },
  "a poor receiver": { seed: 12, errorM: 8 },
  "a smoothing watch": { seed: 13, errorM: 5, memory: 0.99 },
  "a fix every ten seconds": { seed: 14, everyS: 10 },
};

test.each(Object.keys(DAYS).flatMap((day) => Object.keys(RECEIVERS).map((receiver) => [day, receiver])))(
  "a %s day on %s gives its legs, places, times and drop",
  (name, receiver) => {
    const legs = DAYS[name];
    const day = simulateDay(legs, RECEIVERS[receiver]);
    const recording = cleanRecording(day);
    const [start, end] = day.cuts;
    const outing = splitRecording(recording, [cutAt(recording, start), cutAt(recording, end)]);
    expect(outing.tracks.map(({ segment }) => segment)).toEqual(SEGMENTS);
    outing.tracks.forEach((track, leg) => {
      expectNear(trackLengthM(track), legs[leg].lengthM, 0.15);
      expect(outing.lengthsM[track.segment]).toBeCloseTo(trackLengthM(track));
    });
    expectNear(outing.descentMin, (day.times[end] - day.times[start]) / 60_000, 0.05);
    expectNear(outing.dropM, -legs[1].slope * legs[1].lengthM, 0.1);

    const proposed = splitRecording(recording, proposeCuts(recording).cuts).places;
    const truth = { departureParking: 0, start, end, arrivalParking: day.truth.length - 1 };
    for (const [place, index] of Object.entries(truth)) {
      expect(distanceM(proposed[place], day.truth[index]), place).toBeLessThan(100);
    }
  },
);

test("without times the cuts follow the heights, and without those they are thirds", () => {
  const day = simulateDay(DAYS.loop, { seed: 15 });
  const recording = cleanRecording(untimed(day.points));
  const outing = splitRecording(recording, proposeCuts(recording).cuts);
  for (const [leg, segment] of SEGMENTS.entries())
    expectNear(outing.lengthsM[segment], DAYS.loop[leg].lengthM, 0.2);
  expect([outing.approachMin, outing.descentMin, outing.returnMin]).toEqual([null, null, null]);

  const bare = cleanRecording(untimed(Array.from({ length: 31 }, (_, index) => at(index * 20, 0))));
  expect(proposeCuts(bare)).toEqual({ cuts: [10, 20], rough: true });
  expect(splitRecording(bare, [10, 20]).dropM).toBeNull();
});

test("without times, known ends keep a downhill approach out of the descent", () => {
  const day = simulateDay(DAYS.shuttle, { seed: 16 });
  const [start, end] = day.cuts.map((index) => day.truth[index]);
  const recording = cleanRecording(untimed(day.points));
  expect(proposeCuts(recording).rough).toBe(true);
  expect(proposeCuts(recording, { start, end: at(-9000, 0) }).rough).toBe(true);
  expect(proposeCuts(cleanRecording(day)).rough).toBe(false);

  const waypoints = [
    { ...day.truth[0], name: "Start" },
    { ...day.truth[900], name: "Départ du sentier" },
    { ...start, name: "Départ du canyon" },
    { ...day.truth[day.cuts[0] + 3000], name: "Sortie" },
    { ...end, name: "Canyon end" },
  ];
  const { cuts, rough } = proposeCuts(recording, waypointEnds({ points: day.points, waypoints }));
  const { places } = splitRecording(recording, cuts);
  expect(rough).toBe(false);
  expect(Math.max(distanceM(places.start, start), distanceM(places.end, end))).toBeLessThan(30);
});

test("an end that the approach also passes is cut on the way down", () => {
  const upAndBack = Array.from({ length: 61 }, (_, index) => at((30 - Math.abs(index - 30)) * 20, index / 4));
  const recording = cleanRecording(untimed(upAndBack));
  expect(proposeCuts(recording, { start: at(600, 0), end: at(100, 0) }).cuts).toEqual([30, 55]);
  expect(proposeCuts(recording, { start: upAndBack[60], end: null }).cuts).toEqual([0, 40]);
});

test("a clean line keeps its points, hairpins included", () => {
  const zigzag = Array.from({ length: 30 }, (_, index) => at((index % 2) * 20, index * 4));
  const switchbacks = Array.from({ length: 120 }, (_, index) => at(Math.abs((index % 16) - 8) * 5, index));
  for (const line of [zigzag, switchbacks]) {
    const { points } = cleanRecording(untimed(line));
    expect(points).toHaveLength(line.length);
    expect(Math.max(...points.map((point, index) => distanceM(point, line[index])))).toBeLessThan(0.2);
  }
});

test("leaps and a cold start far away are dropped", () => {
  const points = Array.from({ length: 200 }, (_, index) =>
    at(index * 3, index >= 80 && index < 90 ? 150 : 0),
  );
  points[0] = { lat: 48.85, lng: 2.35 };
  points[199] = { lat: 0, lng: 0 };
  for (const times of [points.map((_, index) => index * 2000), points.map(() => null)]) {
    expect(trackLengthM(cleanRecording({ points, times, breaks: [] }))).toBeCloseTo(197 * 3, 0);
  }
});

test("each leg keeps its gaps, and a long silence becomes one", () => {
  const points = Array.from({ length: 90 }, (_, index) => at(index * 5 + (index >= 70 ? 200 : 0), 0));
  const times = points.map((_, index) => (index * 5 + (index >= 70 ? 600 : 0)) * 1000);
  const outing = splitRecording(cleanRecording({ points, times, breaks: [10, 40] }), [60, 30]);
  expect(outing.tracks.map(({ breaks }) => breaks)).toEqual([[10], [10], [10]]);
  expect(outing.lengthsM.return).toBeCloseTo(28 * 5, 0);
});

test("a day that ends where it began has one car park, and an empty leg is unknown", () => {
  const recording = cleanRecording({
    points: [at(0, 0), at(500, 0), at(500, 500), at(0, 30)],
    times: [0, 600_000, 1_800_000, 2_100_000],
    breaks: [],
  });
  const { places, tracks, approachMin, descentMin, returnMin } = splitRecording(recording, [0, 2]);
  expect(places.arrivalParking).toEqual(places.departureParking);
  expect(tracks.map(({ segment }) => segment)).toEqual(["descent", "return"]);
  expect([approachMin, descentMin, returnMin]).toEqual([null, 30, 5]);
});

test("100,000 points that all count are thinned to what one leg may hold", () => {
  const line = Array.from({ length: 100_000 }, (_, index) => at(index * 3, 0));
  for (const breaks of [[], line.map((_, index) => index).slice(1)]) {
    const recording = cleanRecording(untimed(line, breaks));
    expect(recording.points.length).toBeLessThanOrEqual(MAX_TRACK_POINTS);
    expectNear(trackLengthM(recording), 300_000, 0.1);
  }
});

test("any points, times and cuts give tracks that can be saved", () => {
  const near = fc.tuple(fc.nat(60), fc.nat(60)).map(([east, north]) => at(east, north));
  const anywhere = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lng: fc.integer({ min: -180, max: 180 }),
  });
  const fix = fc.tuple(fc.oneof(near, near, anywhere), fc.option(fc.nat(100_000)), fc.boolean());
  fc.assert(
    fc.property(
      fc.array(fix, { minLength: 2, maxLength: 30 }),
      fc.integer({ min: -2, max: 40 }),
      (fixes, cut) => {
        const recording = cleanRecording({
          points: fixes.map(([point]) => point),
          times: fixes.map(([, time]) => time),
          breaks: fixes.flatMap(([, , starts], index) => (starts && index > 0 ? [index] : [])),
        });
        for (const cuts of [proposeCuts(recording).cuts, [cut, 3]]) {
          const { tracks } = splitRecording(recording, cuts);
          expect(tracks.length).toBeGreaterThan(0);
          trackInputSchema.array().parse(tracks);
        }
      },
    ),
    { seed: 5, numRuns: 500 },
  );
});

test.skipIf(!data)("the Andorra day gives each leg within 25% of its true length", () => {
  const read = (file) => readFileSync(join(data, "andorra/outing", file));
  const truth = JSON.parse(read("outing.json"));
  const file = readGpxTrack(read("whole-day.gpx"));
  const recording = cleanRecording(file);
  const cuts = ["descent", "return"].map((leg) =>
    cutAt(recording, file.times.indexOf(Date.parse(truth.wholeDay.legs[leg].from))),
  );
  const outing = splitRecording(recording, cuts);
  for (const segment of SEGMENTS) expectNear(outing.lengthsM[segment], truth.lengths[segment], 0.25);
  expect(outing.tracks.map(({ breaks }) => breaks.length)).toEqual([0, 1, 0]);
  expectNear(outing.dropM, truth.dropM, 0.1);
  for (const [place, position] of Object.entries(
    splitRecording(recording, proposeCuts(recording).cuts).places,
  )) {
    expect(distanceM(position, truth[place]), place).toBeLessThan(100);
  }
});
