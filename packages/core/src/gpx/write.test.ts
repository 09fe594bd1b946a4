import { execFileSync, spawnSync } from "node:child_process";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { coreMessages, createTranslator } from "../messages";
import { canyonInput } from "../testing/canyons";
import { trackParts } from "../track/length";
import { gpxFileName, readGpxTrack, writeGpx } from ".";

const t = createTranslator(coreMessages, "en");
const HOSTILE = `</name><![CDATA[ "l'eau" & ]]> $& 峽谷 🌊`;
const AWKWARD = {
  name: HOSTILE,
  pois: [{ kind: "exit", name: "a\0\x1b\r\nb\ud800c\uffffd", position: { lat: 1e-7, lng: 180 } }],
  tracks: [
    {
      segment: "descent",
      points: [
        { lat: -1e-7, lng: 2.5e-8, ele: 0 },
        { lat: 90, lng: 180 },
        { lat: -45.123456789, lng: -179.5, ele: -3.25 },
        { lat: -45.2, lng: -179.6, ele: 1e-9 },
      ],
      breaks: [2],
    },
  ],
};

test("an outing has its four places, its points of interest and its legs in the order of the day", () => {
  const canyon = canyonInput({ pois: [{ kind: "spring", position: { lat: 44.2, lng: 7.2 } }] });
  const file = writeGpx(
    { ...canyon, tracks: [...canyon.tracks].reverse() },
    createTranslator(coreMessages, "fr"),
  );
  const { points, breaks, waypoints } = readGpxTrack(Buffer.from(file));
  expect(trackParts({ points, breaks })).toEqual(canyon.tracks.map((track) => track.points));
  expect(waypoints).toEqual([
    { ...canyon.departureParking, name: "Parking de départ", symbol: "Parking Area" },
    { ...canyon.start, name: "Départ", symbol: "Flag, Green" },
    { ...canyon.end, name: "Sortie", symbol: "Flag, Red" },
    { ...canyon.arrivalParking, name: "Parking d’arrivée", symbol: "Parking Area" },
    { lat: 44.2, lng: 7.2, name: "Source", symbol: "Drinking Water" },
  ]);
});

test("numbers stay within GPX's schema: no exponent, and no longitude of 180", () => {
  const file = writeGpx(AWKWARD, t);
  expect(file).not.toMatch(/\de-|lon="180/);
  expect(file).toContain('<trkpt lat="90" lon="-180">');
});

test("any name and any line read back the same", () => {
  const between = (limit) => fc.double({ min: -limit, max: limit, noNaN: true, maxExcluded: true });
  const points = fc.array(fc.record({ lat: between(90), lng: between(180), ele: between(9000) }), {
    minLength: 2,
  });
  const check = (name, line) => {
    const pois = [{ kind: "other", name: `a${name}z`, position: line[0] }];
    const file = writeGpx({ name, pois, tracks: [{ segment: "return", points: line, breaks: [1] }] }, t);
    const read = readGpxTrack(Buffer.from(file));
    const close = ({ lat, lng, ele }) => ({
      lat: expect.closeTo(lat, 12),
      lng: expect.closeTo(lng, 12),
      ele: expect.closeTo(ele, 12),
    });
    expect(read).toMatchObject({ points: line.map(close), breaks: [1] });
    if (!/\p{C}/u.test(name)) expect(read.waypoints[0].name).toBe(`a${name}z`);
  };
  const name = fc.oneof(fc.string({ unit: "binary" }), fc.string());
  fc.assert(fc.property(name, points, check), { seed: 3, numRuns: 500 });
});

describe.skipIf(spawnSync("gpsbabel", ["-V"]).error)("GPSBabel", () => {
  const convert = (file, ...output) =>
    execFileSync("gpsbabel", ["-i", "gpx", "-f", "-", ...output, "-F", "-"], { input: file, stdio: "pipe" });

  test("reads a whole outing back the same", () => {
    const canyon = canyonInput();
    const { features } = JSON.parse(convert(writeGpx(canyon, t), "-o", "geojson"));
    const pair = ({ lat, lng }) => [lng, lat];
    expect(features.map(({ properties, geometry }) => [properties.name, geometry.coordinates])).toEqual([
      ["Departure car park", pair(canyon.departureParking)],
      ["Start", pair(canyon.start)],
      ["End", pair(canyon.end)],
      ["Arrival car park", pair(canyon.arrivalParking)],
      ["Cold spring", pair(canyon.pois[0].position)],
      ...["Approach", "Descent", "Return"].map((leg, at) => [
        `${leg} - Clue des Hirondelles`,
        canyon.tracks[at].points.map((point) => [...pair(point), point.ele]),
      ]),
    ]);
  });

  test("reads hostile names, tiny numbers, gaps and the antimeridian", () => {
    const file = writeGpx(AWKWARD, t);
    const { features } = JSON.parse(convert(file, "-o", "geojson"));
    expect(features.map(({ properties }) => properties.name)).toEqual(["a b c d", `Descent - ${HOSTILE}`]);
    const { points, breaks } = readGpxTrack(convert(file, "-o", "gpx"));
    const [first, , third, last] = AWKWARD.tracks[0].points;
    // GPSBabel writes heights to the millimetre.
    expect(points).toEqual([first, { lat: 90, lng: -180 }, third, { ...last, ele: 0 }]);
    expect(breaks).toEqual([2]);
  });
});

test.each([
  ["Clue de l’Œil (supérieur)", "descent", "clue-de-l-oeil-superieur-descent.gpx"],
  ['../..\\a"; b\r\nSet-Cookie: c', undefined, "a-b-set-cookie-c-outing.gpx"],
  ["雲森瀑布", "return", "canyon-return.gpx"],
  ["x".repeat(200), undefined, `${"x".repeat(60)}-outing.gpx`],
])("the file name for %j is safe", (name, segment, expected) => {
  expect(gpxFileName(name, segment)).toBe(expected);
});
