import { HOUR_MS } from "@canyon-topo/core/weather";
import { afterAll, beforeEach, expect, test, vi } from "vitest";
import { serverForFile, serverForTest } from "../testing/server";
import { answer, refuse, startWeatherHost } from "./testing/weatherHost";

const HOURS = {
  "-1": { precipitation: 4.2 },
  2: { precipitation: null, weather_code: null },
  5: { weather_code: 96 },
};
const host = await startWeatherHost((hours) => HOURS[hours]);
afterAll(host.close);
const server = await serverForFile({
  settings: { WEATHER_URL: `${host.url}?apikey=secret&precipitation_unit=inch` },
});
const author = await server.signIn();

let places = 0;
/** Each is far enough from the others to need a call of its own. */
const newCanyon = (start = { lat: 10 + ++places, lng: 5.004 }) =>
  server.addCanyon(author, { status: "draft", tracks: [], start });
const rainAt = ({ id }) => server.call("GET", `/canyons/${id}/rain`, { as: author });

beforeEach(() => {
  Object.assign(host, { calls: [], fault: null });
  server.clock.aheadMs += 61_000;
});

test("each value lands on the hour before its stamp, and a missing one stays unknown", async () => {
  const { mm, thunder, from } = (await rainAt(await newCanyon({ lat: 43.817, lng: 6.523 }))).body.rain;
  expect(host.calls).toMatchObject([
    { latitude: "43.82", longitude: "6.52", apikey: "secret", precipitation_unit: "mm" },
  ]);
  const wet = mm.indexOf(4.2);
  expect([mm.length, mm.indexOf(null) - wet, thunder]).toEqual([14 * 24, 3, [wet + 6]]);

  const time = Date.parse("2027-06-01T12:00:00Z") / 1000;
  const hourly = {
    time: [time, time + 7200, time + 10_800],
    precipitation: [1, 2, -9999],
    weather_code: [61, 95],
  };
  host.fault = answer(200, { hourly });
  const { rain } = (await rainAt(await newCanyon())).body;
  expect(from).toMatch(/T23:00:00.000Z$/);
  expect(rain).toMatchObject({ from: "2027-06-01T11:00:00.000Z", thunder: [2] });
  expect(rain.mm.slice(0, 5)).toEqual([1, null, 2, null, null]);
});

test("a crowd at two neighbouring canyons costs one call an hour", async () => {
  const neighbours = [await newCanyon({ lat: 42.5, lng: 1.5 }), await newCanyon({ lat: 42.505, lng: 1.495 })];
  const crowd = () => Promise.all(Array.from({ length: 20 }, (_, at) => rainAt(neighbours[at % 2])));
  await crowd();
  server.clock.aheadMs += HOUR_MS / 2;
  expect((await crowd()).every(({ status }) => status === 200)).toBe(true);
  expect(host.calls).toHaveLength(1);
  server.clock.aheadMs += HOUR_MS / 2;
  await crowd();
  await vi.waitFor(() => expect(host.calls).toHaveLength(2), 30_000);
});

test.each([
  ["refuses the request", refuse(400, "Cannot initialize WeatherVariable from invalid String value")],
  [
    "says that the allowance is spent",
    refuse(429, "Daily API request limit exceeded. Please try again tomorrow."),
  ],
  ["is behind a failing proxy", (response) => response.writeHead(502).end("<html>Bad gateway</html>")],
  ["answers with a page", (response) => response.end("<html>Welcome</html>")],
  ["answers in another shape", answer(200, { hourly: { time: ["2027-06-01T00:00"] } })],
  ["hangs up", (response) => response.destroy()],
])("a source that %s is left alone for a minute, and the last copy keeps its age", async (_, fault) => {
  const [seen, unseen] = [await newCanyon(), await newCanyon()];
  const before = (await rainAt(seen)).body;
  server.clock.aheadMs += 2 * HOUR_MS;
  Object.assign(host, { calls: [], fault });
  expect(await rainAt(unseen)).toMatchObject({ status: 503, body: { code: "unavailable" } });
  expect((await rainAt(seen)).body).toEqual(before);
  expect(host.calls).toHaveLength(1);
  expect(server.logs.join()).not.toContain("secret");

  host.fault = null;
  server.clock.aheadMs += 61_000;
  expect((await rainAt(unseen)).status).toBe(200);
});

test("a stalled source holds up nothing else, and is given up on", async () => {
  const canyon = await newCanyon();
  host.fault = (response) => response.writeHead(200).write('{"hourly":');
  const stalled = rainAt(canyon);
  await vi.waitFor(() => expect(host.calls).toHaveLength(1), 30_000);
  const other = server.editCanyon(author, canyon, { name: "Edited meanwhile" });
  expect(await Promise.race([stalled, other])).toMatchObject({ name: "Edited meanwhile" });
  expect((await stalled).status).toBe(503);
});

test("there is no rain for a draft with no start, nor with the source off", async () => {
  expect((await rainAt(await newCanyon(null))).body).toEqual({ version: 1, rain: null });
  const off = await serverForTest({ beside: server });
  const { id } = await newCanyon();
  expect(await off.ok("GET", `/canyons/${id}/rain`, { as: author })).toEqual({ version: 1, rain: null });
  expect(host.calls).toEqual([]);
});
