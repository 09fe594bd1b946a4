import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { trackLengthM } from "../track/length";
import { readGpxTrack } from ".";

const data = process.env.TEST_DATA_DIR;
const REFUSALS = {
  "no line": /^gpx\.(noTrack|onlyWaypoints)$/,
  "< 2 points": /^gpx\.tooFewPoints$/,
  "> 20,000 points": /^gpx\.tooManyPoints$/,
  "not GPX": /^gpx\.otherFormat$/,
  "malformed XML": /^gpx\.cutOff$/,
};

test.skipIf(!data).each(["gpx", "gpx/reports"])("every file in %s gives its expected result", (folder) => {
  const cases = JSON.parse(readFileSync(join(data, folder, "expected.json"), "utf8"));
  expect(cases.length).toBeGreaterThan(5);
  for (const { file, outcome, reason, first, last, lengthM, ...counts } of cases) {
    const result = readGpxTrack(readFileSync(join(data, folder, file)));
    if (outcome === "refuse") {
      expect.soft(result.message?.key, file).toMatch(REFUSALS[reason]);
      continue;
    }
    expect(result.message, file).toBeUndefined();
    const { points, breaks, waypoints } = result;
    expect
      .soft([points.length, breaks.length + 1, waypoints.length], file)
      .toEqual([counts.points, counts.segments, counts.waypoints]);
    expect
      .soft(
        [points[0], points.at(-1)].map(({ lat, lng }) => [lat, lng]),
        file,
      )
      .toEqual([first, last]);
    expect.soft(Math.abs(trackLengthM(result) - lengthM), file).toBeLessThanOrEqual(lengthM * 0.005);
    if ("pointsWithEle" in counts) {
      expect.soft(points.filter((point) => "ele" in point).length, file).toBe(counts.pointsWithEle);
    }
  }
});
