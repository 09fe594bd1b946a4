import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { coreMessages, createTranslator } from "../messages";
import { trackInputSchema } from "../track/schema";
import { readGpxTrack, readGpxTrackInSteps } from ".";

const t = createTranslator(coreMessages, "en");
const point = (lat, inside = "", name = "trkpt") => `<${name} lat="${lat}" lon="7">${inside}</${name}>`;
const segment = (...points) => `<trkseg>\n${points.join("\n")}\n</trkseg>`;
const track = (...points) => `<trk>${segment(...points)}</trk>`;
const route = (...lats) => `<rte>${lats.map((lat) => point(lat, "", "rtept")).join("")}</rte>`;
const gpx = (body, encoding = "UTF-8") =>
  `<?xml version="1.0" encoding="${encoding}"?>\n<gpx version="1.1">\n${body}\n</gpx>\n`;
const WALK = track(point(44), point(45));
const named = (name) => point(44, `<name>${name}</name>`, "wpt") + WALK;

const read = (file, options) => readGpxTrack(Buffer.from(file), options);
const lats = (file, options) => read(file, options).points?.map(({ lat }) => lat);
function refusal(file, options) {
  const { message } = read(file, options);
  return message && t(message.key, message.values);
}

describe("the line", () => {
  test("tracks and segments are read in order, and empty ones leave no trace", () => {
    const first = `<trk><trkseg/>${segment(point(1), point(2))}<trkseg/>${segment(point(3))}</trk>`;
    const file = gpx(`${first}<trk/>${track(point(4), point(5))}<trk><trkseg/></trk>`);
    expect(lats(file)).toEqual([1, 2, 3, 4, 5]);
    expect(read(file).breaks).toEqual([2, 3]);
  });

  test("routes count only when there is no track", () => {
    expect(lats(gpx(route(1, 2) + WALK))).toEqual([44, 45]);
    expect(read(gpx(`${route(1, 2)}${route(3)}<trk><trkseg/></trk>`))).toMatchObject({
      ok: true,
      breaks: [2],
    });
  });

  test("so do their faults", () => {
    expect(lats(gpx(route(1, 2, 3) + WALK), { maxPoints: 2 })).toEqual([44, 45]);
    expect(lats(gpx(route(1, "x") + WALK))).toEqual([44, 45]);
    expect(refusal(gpx(route(1, 2, 3)), { maxPoints: 2 })).toMatch("too many points");
    expect(refusal(gpx(route(1, "x", 3)))).toMatch("no valid latitude");
  });

  test("a missing or unreadable elevation is absent, not 0", () => {
    const elevations = ["", "<ele/>", "<ele> </ele>", "<ele>NaN</ele>", "<ele>1e25</ele>", "<ele>0x10</ele>"];
    const { points } = read(
      gpx(track(...elevations.map((ele) => point(44, ele)), point(45, "<ele>0</ele>"))),
    );
    expect(points).toStrictEqual([
      ...elevations.map(() => ({ lat: 44, lng: 7 })),
      { lat: 45, lng: 7, ele: 0 },
    ]);
  });

  test("numbers are read as exporters spell them", () => {
    expect(
      lats(gpx(track(...[" 44.5 ", "44,5", "+44.5", "4.45E1", "-.5"].map((lat) => point(lat))))),
    ).toEqual([44.5, 44.5, 44.5, 44.5, -0.5]);
    expect(
      read(gpx(track(point(1, "<ele>\n 1<!-- x -->2<![CDATA[,5]]></ele>"), point(2)))).points[0].ele,
    ).toBe(12.5);
  });

  test("prefixes are ignored, declared or not, and so is all that extensions hold", () => {
    expect(lats(gpx(WALK).replace(/<(\/?)(?=\w)/g, "<$1ns2:"))).toEqual([44, 45]);
    const extensions = `<extensions><x:ele>9</x:ele>${WALK}</extensions>`;
    const { points } = read(gpx(track(point(1, `<ele>5</ele>${extensions}`), point(2)) + extensions));
    expect(points).toEqual([
      { lat: 1, lng: 7, ele: 5 },
      { lat: 2, lng: 7 },
    ]);
  });

  test("times are UTC unless they say otherwise, and null when unreadable", () => {
    const typed = [
      "T07:00:00Z",
      "T07:00:00",
      "T09:00:00+02:00",
      "T09:00:00+0200",
      " 07:00:00.0000001Z",
      "T25:61:00Z",
    ];
    const { times } = read(
      gpx(track(...typed.map((time) => point(1, `<time>2026-07-01${time}</time>`)), point(1))),
    );
    expect(times).toEqual([...Array(5).fill(Date.UTC(2026, 6, 1, 7)), null, null]);
  });

  test("a flood of waypoints is cut short, and the track is still read", () => {
    const { waypoints, points } = read(gpx(point(44, "", "wpt").repeat(5001) + WALK));
    expect([waypoints.length, points.length]).toEqual([5000, 2]);
  });

  test("waypoints keep their name and symbol, and one with no position is left out", () => {
    const spring = point(44, "<ele>810</ele><name> Eau &amp; ombre </name><sym>Drinking Water</sym>", "wpt");
    expect(read(gpx(`${spring}<wpt/>${point(45, "", "wpt")}${WALK}`)).waypoints).toEqual([
      { lat: 44, lng: 7, ele: 810, name: "Eau & ombre", symbol: "Drinking Water" },
      { lat: 45, lng: 7, name: "", symbol: "" },
    ]);
  });
});

test.each([
  ["UTF-8 with a byte order mark", `\ufeff${gpx(named("Écluse"))}`],
  ["UTF-8 that calls itself UTF-16", `\ufeff${gpx(named("Écluse"), "UTF-16")}`],
  ["UTF-16", Buffer.from(`\ufeff${gpx(named("Écluse"), "UTF-16")}`, "utf16le")],
  ["Latin-1", Buffer.from(gpx(named("Écluse"), "ISO-8859-1"), "latin1")],
  ["no declaration", `<gpx>${named("Écluse")}</gpx>`],
  ["blank lines before the declaration", ` \r\n\r\n  ${gpx(named("Écluse"))}`],
])("reads %s", (_, file) => {
  expect(read(file)).toMatchObject({ points: [{ lat: 44 }, { lat: 45 }], waypoints: [{ name: "Écluse" }] });
});

describe("refusals", () => {
  const zip = (name) => `PK\x03\x04${"\0".repeat(26)}${name}`;
  test.each([
    [" \n", "The file is empty"],
    ["lat,lon\n44,7\n", "not a GPX file"],
    ["<!DOCTYPE html><html lang=en>", "not a GPX file"],
    ['<?xml version="1.0"?><kml><Document/></kml>', "a KML file"],
    [zip("doc.kml"), "a KMZ (KML) file"],
    [zip("walk.gpx"), "compressed archive"],
    [gzipSync(gpx(WALK)), "compressed archive"],
    ["<TrainingCenterDatabase/>", "a TCX file"],
    ["\x0e\x10\0\0\0\0\0\0.FIT", "a FIT file"],
    [gpx(WALK, "ISO-2022-KR"), "not a GPX file"],
    [gpx(WALK).replace("</gpx>", ""), "cut off"],
    [gpx(WALK).replace("</trkseg>", ""), "malformed near line 6"],
    [`\n\n${gpx(WALK).replace("</trkseg>", "")}`, "malformed near line 8"],
    [gpx(named("Eau & ombre")), "malformed near line 3"],
    [gpx(`${named("Eau & ombre")}<desc>;</desc>`), "malformed near line 3"],
    [gpx(named("a\0b")), "malformed near line 3"],
    [gpx(WALK) + gpx(WALK), "malformed near line 8"],
    [gpx(""), "holds no track or route"],
    [gpx(point(44, "", "wpt")), "holds waypoints, but no track"],
    [gpx(track(point(44))), "at least 2"],
    [gpx(track(point(44), point(91))), "line 5 has no valid latitude, from -90 to 90 (it reads “91”)"],
    [gpx(track(point(44), point(""))), "no valid latitude"],
    [gpx(track(point(44), '<trkpt lat="44"/>')), "no valid longitude"],
    [gpx(track(point(44), '<trkpt lat="44" lon="-180.1"/>')), "no valid longitude"],
  ])("the refusal names the cause (%#)", (file, words) => {
    expect(refusal(file)).toContain(words);
  });

  test("20,000 points are read, and one more is refused before the rest of the file", async () => {
    const points = (count) => gpx(`<trk><trkseg>${point(44).repeat(count)}</trkseg></trk>`);
    expect(lats(points(20_000))).toHaveLength(20_000);
    expect(refusal(points(20_001))).toMatch("the limit is 20,000");
    expect(lats(points(20_001), { maxPoints: 100_000 })).toHaveLength(20_001);
    const shares = [];
    await readGpxTrackInSteps(Buffer.from(points(200_000)), {
      onProgress: (share) => void shares.push(share),
    });
    expect(shares.at(-1)).toBeLessThan(0.11);
  });

  test("endless nesting and an endless tag are refused", () => {
    expect(refusal(gpx(WALK + "<a>".repeat(1_000_000)))).toMatch("malformed");
    expect(refusal(gpx(`${WALK}<a b="${"&amp;".repeat(1_000_000)}"/>`))).toMatch("malformed");
  });
});

describe("in steps", () => {
  const name = "峽谷é".repeat(20_000);
  const file = Buffer.from(gpx(named(name)));

  test("progress rises to 1, and characters survive the cuts between chunks", async () => {
    const shares = [];
    const result = await readGpxTrackInSteps(file, { onProgress: async (share) => void shares.push(share) });
    expect(result.waypoints[0].name).toBe(name);
    expect(shares.length).toBeGreaterThan(3);
    expect(shares).toEqual([...shares].sort());
    expect(shares.at(-1)).toBe(1);
  });

  test("the caller can cancel", async () => {
    const onProgress = () => Promise.reject(new Error("cancelled"));
    await expect(readGpxTrackInSteps(file, { onProgress })).rejects.toThrow("cancelled");
  });
});

describe("any input", () => {
  const whole = Buffer.from(gpx(`<!-- é -->${named("<![CDATA[峽]]> &amp; b")}${route(1, 2)}`).trim());

  test("a file cut anywhere is never read as a shorter track", () => {
    const inRoot = whole.indexOf("<gpx ") + 5;
    for (let length = 1; length < whole.length; length++) {
      expect(read(whole.subarray(0, length)).message.key).toBe(length < inRoot ? "gpx.notGpx" : "gpx.cutOff");
    }
  });

  test("a declared entity is never expanded or fetched", () => {
    const definition = fc.constantFrom(
      '"x"',
      '"&e;&e;"',
      'SYSTEM "walk.gpx"',
      `"${WALK.replaceAll('"', "'")}"`,
    );
    const use = fc.constantFrom(named("&e;"), `${WALK}&e;`, track(point(1), point("&e;")));
    const refused = (entity, body) =>
      expect(refusal(`<!DOCTYPE gpx [<!ENTITY e ${entity}>]><gpx>${body}</gpx>`)).toMatch("malformed");
    fc.assert(
      fc.property(definition, use, (entity, body) => void refused(entity, body)),
      { seed: 1 },
    );
  });

  test("a damaged file gives a worded refusal or a track that the API accepts", () => {
    const pieces = [
      "\0",
      "&",
      "&#0;",
      "&#xD800;",
      "<",
      "]]>",
      "<!--",
      '"',
      "1e999",
      "<trkseg>",
      "</trk>",
      "<ele>",
    ];
    const insert = fc.oneof(
      fc
        .constantFrom(...pieces, "<a>".repeat(100), "<trkseg/>", point(3), "<__proto__/>")
        .map((text) => Buffer.from(text)),
      fc.uint8Array({ maxLength: 8 }),
    );
    const edits = fc.array(fc.tuple(fc.nat(whole.length), fc.nat(6), insert), { minLength: 1, maxLength: 3 });
    const check = (changes) => {
      const file = changes.reduce(
        (bytes, [at, cut, added]) => Buffer.concat([bytes.subarray(0, at), added, bytes.subarray(at + cut)]),
        whole,
      );
      const result = read(file);
      if (result.ok) trackInputSchema.parse({ segment: "descent", ...result });
      else expect(t(result.message.key, result.message.values)).toMatch(/^Th(e|is) /);
    };
    fc.assert(fc.property(edits, check), { seed: 2, numRuns: 4000 });
  });
});
