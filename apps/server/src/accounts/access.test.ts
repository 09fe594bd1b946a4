import { randomUUID } from "node:crypto";
import { canyonBody } from "@canyon-topo/core/testing/canyons";
import { expect, test, vi } from "vitest";
import { reportBody } from "../testing/reports";
import { gpxOf, operationsOf, setScene } from "../testing/scene";
import { MODERATOR, serverForFile } from "../testing/server";

const server = await serverForFile();
vi.spyOn(console, "log").mockImplementation(() => {});

// The statuses for: anonymous, a stranger, the author, the author once banned, a moderator.
const ANYONE = [200, 200, 200, 200, 200];
const ANY_ACCOUNT = [401, 200, 200, 200, 200];
const CONTRIBUTORS = [401, 200, 200, 403, 200];
const EDITORS = [401, 403, 200, 403, 200];
const AUTHOR_ONLY = [401, 403, 200, 403, 403];
const MODERATORS = [401, 403, 403, 403, 200];
/** Open to all, with nothing to give on a server that has no map, road or weather data. */
const allGet = (status) => Array(5).fill(status);

const bystander = await server.signIn();
const aboutBystander = { params: { userId: bystander.user.id } };
const onBystander = { targetType: "user", targetId: bystander.user.id, reason: "A reason" };

/** Every endpoint: who may call it, and what a sound request adds to the scene's path. */
const TABLE = {
  "GET /health": [ANYONE],
  "GET /openapi.json": [ANYONE],
  "GET /operator": [ANYONE],
  "POST /auth/request": [ANYONE, () => ({ body: { email: `${randomUUID()}@example.test` } })],
  "POST /auth/verify": [ANYONE, () => ({ body: { email: bystander.email, code: "000000" } })],
  "GET /me": [ANY_ACCOUNT],
  "PATCH /me": [CONTRIBUTORS, () => ({ body: { nickname: "Renamed" } })],
  "GET /me/contributions": [ANY_ACCOUNT],
  "GET /me/export": [ANY_ACCOUNT],
  "GET /me/blocks": [ANY_ACCOUNT],
  "PUT /me/blocks/{userId}": [ANY_ACCOUNT, () => aboutBystander],
  "DELETE /me/blocks/{userId}": [ANY_ACCOUNT, () => aboutBystander],
  "GET /canyons": [ANYONE],
  "GET /catalogue": [ANYONE],
  "GET /canyons/{id}": [ANYONE],
  "POST /canyons/{id}": [CONTRIBUTORS, () => ({ params: { id: randomUUID() }, body: canyonBody() })],
  "PUT /canyons/{id}": [EDITORS, ({ canyon }) => ({ body: canyon })],
  "POST /canyons/{id}/tracks": [
    EDITORS,
    ({ canyon }) => ({ query: "segment=descent", body: gpxOf(canyon.tracks[1].points) }),
  ],
  "GET /canyons/{id}/tracks/{segment}.gpx": [ANYONE],
  "GET /canyons/{id}/outing.gpx": [ANYONE],
  "GET /canyons/{id}/reports": [ANYONE],
  "GET /canyons/{id}/reports/updates": [ANYONE],
  "GET /canyons/{id}/photos": [ANYONE],
  "GET /canyons/{id}/reports/{reportId}": [ANYONE],
  "GET /canyons/{id}/reports/{reportId}/photos/{photoId}": [ANYONE],
  "GET /reports": [ANYONE, ({ canyon }) => ({ query: `canyons=${canyon.id}` })],
  "POST /canyons/{id}/reports": [CONTRIBUTORS, () => ({ body: reportBody() })],
  "PUT /canyons/{id}/reports/{reportId}": [
    AUTHOR_ONLY,
    ({ report }) => ({ body: { ...report, warning: true } }),
  ],
  "POST /flags": [CONTRIBUTORS, () => ({ body: onBystander })],
  "GET /moderation/queue": [MODERATORS],
  "GET /moderation/actions": [MODERATORS],
  "POST /moderation/actions": [MODERATORS, () => ({ body: { ...onBystander, action: "restore" } })],
  "GET /route": [allGet(503), () => ({ query: "from=42.5,1.5&to=42.6,1.6" })],
  "GET /tiles": [ANYONE],
  "GET /tiles/{kind}/{z}/{x}/{y}": [allGet(204), () => ({ params: { kind: "vector" } })],
  "GET /glyphs/{fontstack}/{range}.pbf": [ANYONE, () => ({ params: { range: "0-255" } })],
  "GET /canyons/{id}/package": [ANYONE],
  "GET /canyons/{id}/rain": [ANYONE],
  "GET /canyons/{id}/package/{sha256}.pmtiles": [allGet(404), () => ({ params: { sha256: "0".repeat(64) } })],
  "DELETE /canyons/{id}/reports/{reportId}": [AUTHOR_ONLY],
  "DELETE /canyons/{id}": [EDITORS],
  "DELETE /me": [ANY_ACCOUNT],
};

/** The five callers, each with a canyon and a report to aim at. With `withdrawn`, those are not public. */
async function cast({ withdrawn = false } = {}) {
  const [stranger, author, banned, moderator] = await Promise.all(
    [undefined, undefined, undefined, MODERATOR].map(server.signIn),
  );
  const [scene, ofBanned] = await Promise.all([author, banned].map((as) => setScene(server, as)));
  if (withdrawn) {
    scene.canyon = await server.editCanyon(author, scene.canyon, { status: "draft" });
    ofBanned.canyon = await server.editCanyon(banned, ofBanned.canyon, { status: "draft" });
  }
  const ban = { action: "ban", targetType: "user", targetId: banned.user.id, reason: "Spam" };
  await server.ok("POST", "/moderation/actions", { as: moderator, body: ban });
  return [
    [undefined, scene],
    [stranger, scene],
    [author, scene],
    [banned, ofBanned],
    [moderator, scene],
  ];
}

async function send(endpoint, [as, scene]) {
  const [method, path] = endpoint.split(" ");
  const { params, query = "", body } = TABLE[endpoint][1]?.(scene) ?? {};
  return server.call(method, `${scene.fill(path, params)}?${query}`, { as, body });
}

const callers = await cast();
const callersOfDraft = await cast({ withdrawn: true });
const endpoints = Object.keys(TABLE);
const destroys = (endpoint) => /^DELETE \/(canyons|me$)/.test(endpoint);

test("the table has every endpoint, and the API's description says which need a token", async () => {
  const described = (await operationsOf(server)).map(({ method, path, security }) => [
    `${method} ${path}`,
    Boolean(security),
  ]);
  const tabled = endpoints.map((endpoint) => [endpoint, TABLE[endpoint][0][0] === 401]);
  expect(Object.fromEntries(described)).toEqual(Object.fromEntries(tabled));
});

test.each(
  endpoints.filter((endpoint) => endpoint.includes(" /canyons/{id}") && endpoint !== "POST /canyons/{id}"),
)("%s says nothing of a draft to an outsider", async (endpoint) => {
  const [anonymous, stranger] = await Promise.all(
    callersOfDraft.slice(0, 2).map((caller) => send(endpoint, caller)),
  );
  expect([anonymous.status, stranger.status]).toEqual([endpoint.startsWith("GET") ? 404 : 401, 404]);
  if (!endpoint.startsWith("GET")) return;
  const insiders = await Promise.all(callersOfDraft.slice(2).map((caller) => send(endpoint, caller)));
  expect(insiders.map(({ status }) => status)).toEqual(TABLE[endpoint][0].slice(2));
});

test.each(endpoints)("who may %s", async (endpoint) => {
  const own = destroys(endpoint) ? await cast() : callers;
  // The moderator aims at a scene that the author has not just emptied.
  if (destroys(endpoint)) own[4][1] = await setScene(server, bystander);
  const statuses = [];
  for (const caller of own) {
    const { status, bytes } = await send(endpoint, caller);
    statuses.push(status);
    if (endpoint !== "GET /me/export") expect(bytes.includes("@example.test")).toBe(false);
  }
  expect(statuses).toEqual(TABLE[endpoint][0]);
});
