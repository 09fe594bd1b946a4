import { randomUUID } from "node:crypto";
import { gunzipSync } from "node:zlib";
import { canyonSchema } from "@canyon-topo/core";
import { canyonBody, line, places } from "@canyon-topo/core/testing/canyons";
import { expect, test } from "vitest";
import { serverForFile } from "../testing/server";

const server = await serverForFile();
const as = await server.signIn();
const newPath = () => `/canyons/${randomUUID()}`;
const read = (canyon, options) => server.call("GET", `/canyons/${canyon.id}`, options);
const put = (canyon, changes) =>
  server.call("PUT", `/canyons/${canyon.id}`, { as, body: { ...canyon, ...changes } });

test("a published canyon reads back whole, with its figures, and is found", async () => {
  const canyon = await server.addCanyon(as, { name: "Riou de l’Écureuil" });
  expect(canyonSchema.parse(canyon)).toEqual(canyon);
  expect(canyon).toMatchObject({
    ...canyonBody({ name: "Riou de l’Écureuil" }),
    version: 1,
    totalMin: 255,
    longestRappelM: 28,
    ropeM: 60,
    authorId: as.user.id,
    authorNickname: as.user.nickname,
  });
  expect(canyon.obstacles.map(({ order }) => order)).toEqual([1, 2, 3]);
  expect((await read(canyon)).body).toEqual(canyon);
  expect((await server.ok("GET", "/canyons?q=ecureuil")).canyons).toMatchObject([
    { id: canyon.id, ropeM: 60 },
  ]);
  expect((await server.ok("GET", "/me/contributions", { as })).canyons[0].id).toBe(canyon.id);
});

test("a draft needs only a name, and publishing it lists all that is missing", async () => {
  const draft = await server.ok("POST", newPath(), { as, body: { name: "  Bare  " } });
  expect(draft).toMatchObject({ name: "Bare", status: "draft", totalMin: null, ropeM: null, tracks: [] });
  const { status, body } = await put(draft, { status: "published" });
  expect(status).toBe(422);
  expect(body.problems).toHaveLength(6);
  expect(body.problems).toContain("Descent track missing");
  expect((await read(draft, { as })).body).toEqual(draft);
});

test("refusals are in the reader's language", async () => {
  const headers = { "accept-language": "de, en;q=0.5, fr-CH;q=0.8" };
  const { body } = await server.call("POST", newPath(), { as, headers, body: canyonBody({ tracks: [] }) });
  expect(body).toEqual({
    code: "broken_rule",
    message: "Trace de descente manquante",
    problems: ["Trace de descente manquante"],
  });
});

test("a published canyon cannot be edited into one that could not be published", async () => {
  const canyon = await server.addCanyon(as);
  expect((await put(canyon, { obstacles: [] })).status).toBe(422);
  const moved = await put(canyon, { start: { lat: 44.2, lng: 7.105 }, tracks: undefined });
  expect(moved.body.message).toMatch(/descent track starts [\d,]+ m from the start point/);
  expect((await read(canyon)).body).toEqual(canyon);
});

test("a repeated POST changes nothing, although its obstacles have no ids", async () => {
  const path = newPath();
  const send = (body) => server.call("POST", path, { as, body });
  const [first, twin] = await Promise.all([send(canyonBody()), send(canyonBody())]);
  expect(first.status).toBe(200);
  expect(twin.body).toEqual(first.body);
  expect(await send(canyonBody({ dropM: 1 }))).toMatchObject({ status: 409, body: { code: "id_taken" } });
  const stranger = await server.call("POST", path, { as: await server.signIn(), body: canyonBody() });
  expect(stranger.status).toBe(409);
});

test("a repeated PUT changes nothing, and obstacles keep their ids when they move", async () => {
  const canyon = await server.addCanyon(as);
  const obstacles = [{ type: "swim" }, ...[...canyon.obstacles].reverse()];
  const { body: edited } = await put(canyon, { obstacles });
  expect(edited.version).toBe(2);
  expect(edited.obstacles.slice(1).map(({ id }) => id)).toEqual(
    canyon.obstacles.map(({ id }) => id).reverse(),
  );
  expect((await put(canyon, { obstacles })).body).toEqual(edited);
  expect((await put(edited)).body).toEqual(edited);
});

test("of two edits from one version, exactly one wins", async () => {
  const canyon = await server.addCanyon(as);
  const replies = await Promise.all(["One", "Two"].map((name) => put(canyon, { name })));
  const [won, lost] = replies.sort((a, b) => a.status - b.status);
  expect(lost).toMatchObject({ status: 409, body: { code: "stale_version" } });
  expect((await read(canyon)).body).toEqual(won.body);
});

test("tracks are kept when left out, and replaced as a set when given", async () => {
  const canyon = await server.addCanyon(as);
  const { body: kept } = await put(canyon, { name: "Kept", tracks: undefined });
  expect(kept.tracks).toEqual(canyon.tracks);
  const descent = { segment: "descent", points: line(places.start, places.end, 5), breaks: [2] };
  await put(kept, { tracks: [descent] });
  expect((await read(canyon)).body.tracks).toMatchObject([descent]);
});

test("a read has an ETag that holds until the canyon or its author's name changes", async () => {
  const author = await server.signIn();
  const canyon = await server.addCanyon(author);
  const headers = { "if-none-match": (await read(canyon)).headers.etag };
  await server.addCanyon(as);
  expect(await read(canyon, { headers })).toMatchObject({ status: 304, body: "" });
  await server.ok("PATCH", "/me", { as: author, body: { nickname: "Marmotte" } });
  expect((await read(canyon, { headers })).body).toMatchObject({ authorNickname: "Marmotte", version: 1 });
});

test("a read is compressed for those who ask", async () => {
  const canyon = await server.addCanyon(as);
  const { bytes } = await read(canyon, { headers: { "accept-encoding": "br, gzip" } });
  expect(JSON.parse(gunzipSync(bytes))).toEqual(canyon);
  expect((await read(canyon, { headers: { "accept-encoding": "gzip;q=0" } })).body).toEqual(canyon);
});

test("a withdrawn canyon leaves the cache at once", async () => {
  const canyon = await server.addCanyon(as);
  await read(canyon);
  await put(canyon, { status: "unpublished" });
  expect((await read(canyon)).status).toBe(404);
  expect((await read(canyon, { as })).headers["cache-control"]).toBe("private, no-cache");
});

test("a deleted canyon is gone for good, and deleting it again succeeds", async () => {
  const canyon = await server.addCanyon(as);
  const path = `/canyons/${canyon.id}`;
  await read(canyon);
  await server.ok("DELETE", path, { as, headers: { "content-type": "application/json" } });
  await server.ok("DELETE", path, { as });
  const replies = [
    await read(canyon),
    await put(canyon),
    await server.call("POST", path, { as, body: canyonBody() }),
    await server.call("GET", canyon.tracks[0].gpxUrl),
  ];
  expect(replies.map(({ status }) => status)).toEqual([410, 410, 410, 410]);
});

test.each([
  [{ name: "   " }, "name: Required"],
  [{ name: "a\u0000b" }, "name: Contains a character that cannot be stored (NUL or a broken symbol)"],
  [{ vertical: 8 }, "vertical: Must be at most 7"],
  [{ start: { lat: 91, lng: 0 } }, "start.lat: Must be at most 90"],
  [{ obstacles: [{ type: "rappel", heightM: "12" }] }, "obstacles[0].heightM: Must be a number"],
  [{ obstacles: Array(5000).fill({ type: "walk" }) }, "obstacles: Must hold at most 300"],
])("a bad field is named, and nothing is stored (%#)", async (changes, problem) => {
  const path = newPath();
  const { status, body } = await server.call("POST", path, { as, body: canyonBody(changes) });
  expect([status, body.problems]).toEqual([400, [problem]]);
  expect((await server.call("GET", path, { as })).status).toBe(404);
});
