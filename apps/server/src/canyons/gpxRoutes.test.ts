import { readGpxTrack } from "@canyon-topo/core/gpx";
import { line, places } from "@canyon-topo/core/testing/canyons";
import { expect, test } from "vitest";
import { gpxOf } from "../testing/scene";
import { serverForFile } from "../testing/server";

const server = await serverForFile();
const as = await server.signIn();
const descent = line(places.start, places.end, 50);
const upload = ({ id }, body, type) =>
  server.call("POST", `/canyons/${id}/tracks?segment=descent`, {
    as,
    body,
    headers: type ? { "content-type": type } : {},
  });

test.each([undefined, "application/gpx+xml", "application/json", "application/x-www-form-urlencoded", "gpx"])(
  "a file sent as %s replaces that leg alone",
  async (type) => {
    const canyon = await server.addCanyon(as);
    const { body } = await upload(canyon, gpxOf(descent), type);
    const { version, ...track } = body;
    expect([version, track.points.length, Math.round(track.lengthM / 10)]).toEqual([2, 50, 96]);
    expect((await server.ok("GET", `/canyons/${canyon.id}`)).tracks).toEqual(canyon.tracks.with(1, track));
    expect((await upload(canyon, gpxOf(descent), type)).body).toEqual(body);
  },
);

test("a draft with no places takes a track, and checks it once it has them", async () => {
  const draft = await server.addCanyon(as, { status: "draft", start: null, tracks: [] });
  const { version, gpxUrl } = (await upload(draft, gpxOf(descent))).body;
  expect((await server.call("GET", gpxUrl)).status).toBe(404);
  const body = { ...draft, version, tracks: undefined, start: { lat: 45, lng: 7 } };
  expect((await server.call("PUT", `/canyons/${draft.id}`, { as, body })).status).toBe(422);
});

test.each([
  ["nothing", undefined, 422, /GPX|empty/],
  ["KML", "<kml><Document/></kml>", 422, /KML/],
  ["half a file", gpxOf(descent).slice(0, 900), 422, /cut/],
  [
    "a track walked backwards",
    gpxOf(descent.toReversed()),
    422,
    /starts 9\d\d m from the start point .* reverse it/,
  ],
  ["too many points", gpxOf(line(places.start, places.end, 20_001)), 422, /20,000/],
  ["too many bytes", Buffer.alloc(25 * 2 ** 20 + 1, " "), 413, /25 MB/],
])("%s is refused with the cause", async (_, file, status, cause) => {
  const canyon = await server.addCanyon(as);
  expect(await upload(canyon, file)).toMatchObject({
    status,
    body: { message: expect.stringMatching(cause) },
  });
  expect(await server.ok("GET", `/canyons/${canyon.id}`)).toEqual(canyon);
});

test("a leg and the whole outing download as GPX, under a safe name", async () => {
  const canyon = await server.addCanyon(as, { name: 'Clue "d’Été"\r\n<b>' });
  const leg = await server.call("GET", canyon.tracks[1].gpxUrl);
  expect(leg.headers["content-disposition"]).toMatch(/^attachment; filename="clue[a-z-]+-descent\.gpx"$/);
  expect(readGpxTrack(leg.bytes).points).toEqual(canyon.tracks[1].points);
  const outing = readGpxTrack((await server.call("GET", `/canyons/${canyon.id}/outing.gpx`)).bytes);
  expect(outing.points).toEqual(canyon.tracks.flatMap(({ points }) => points));
  expect(outing.waypoints.map(({ name }) => name)).toContain("Cold spring");
});
