import { getTableName, sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { TABLES } from "../db/schema";
import { photoOf, plainImage } from "../testing/reports";
import { serverForFile } from "../testing/server";

const server = await serverForFile();
const host = await server.signIn();
const jpeg = await plainImage().jpeg().toBuffer();
const statusOf = async ({ id }) => (await server.call("GET", `/canyons/${id}`)).status;

async function activeMember() {
  const as = await server.signIn();
  const nickname = `Member ${as.user.id.slice(0, 8)}`;
  await server.ok("PATCH", "/me", { as, body: { nickname } });
  const published = await server.addCanyon(as);
  const draft = await server.addCanyon(as, {
    status: "draft",
    name: `${nickname}'s find`,
    descriptionMd: nickname,
  });
  const visited = await server.addCanyon(host);
  const report = await server.addReport(as, visited, {
    text: `${nickname} was here`,
    photos: [photoOf(jpeg)],
  });
  await server.ok("POST", "/flags", {
    as,
    body: { targetType: "canyon", targetId: visited.id, reason: nickname },
  });
  await server.ok("PUT", `/me/blocks/${host.user.id}`, { as });
  return { as, nickname, published, draft, visited, report };
}

test.each([
  ["ab", "nickname: Must be at least 3 characters"],
  ["x".repeat(31), "nickname: Must be at most 30 characters"],
  ["ana@example.test", "nickname: Must not be an e-mail address: everyone can see it"],
])("the nickname %s is refused", async (nickname, message) => {
  expect(await server.call("PATCH", "/me", { as: host, body: { nickname } })).toMatchObject({
    status: 400,
    body: { message },
  });
});

test("a new nickname shows on earlier reports", async () => {
  const { as, visited } = await activeMember();
  const before = await server.ok("GET", `/canyons/${visited.id}/reports`);
  expect(await server.ok("PATCH", "/me", { as, body: { nickname: " Loutre " } })).toMatchObject({
    nickname: "Loutre",
    nicknameChosen: true,
  });
  const after = await server.ok("GET", `/canyons/${visited.id}/reports`);
  expect(after.reports[0].authorNickname).toBe("Loutre");
  expect(after.version).toBeGreaterThan(before.version);
});

test("blocking hides an author's reports from me alone, and never their warning", async () => {
  const as = await server.signIn();
  const canyon = await server.addCanyon(host);
  await server.addReport(host, canyon, { warning: true });
  const list = (viewer, feed = "") =>
    server.ok("GET", `/canyons/${canyon.id}/reports${feed}`, { as: viewer });
  const before = await list(as);
  await server.ok("PUT", `/me/blocks/${host.user.id}`, { as });
  const blocked = await list(as);
  expect(blocked).toMatchObject({ reports: [], conditions: { latestWarning: { kind: "warning" } } });
  expect(blocked.version).toBeGreaterThan(before.version);
  expect((await list(as, "/updates")).updates).toEqual([]);
  expect((await list()).reports).toHaveLength(1);
  expect((await server.ok("GET", "/me/blocks", { as })).blocked).toEqual([
    { id: host.user.id, nickname: host.user.nickname },
  ]);
  await server.ok("DELETE", `/me/blocks/${host.user.id}`, { as });
  expect((await list(as)).reports).toEqual(before.reports);
  expect((await server.call("PUT", `/me/blocks/${as.user.id}`, { as })).status).toBe(422);
});

test("my export holds all that I gave, and nobody else's address", async () => {
  const { as, nickname, published, draft, report } = await activeMember();
  const data = await server.ok("GET", "/me/export", { as });
  const photo = (await server.call("GET", report.photos[0].url)).bytes.toString("base64");
  expect(data).toMatchObject({
    user: { email: as.email, nickname },
    reports: [{ text: report.text, photos: [{ data: photo }] }],
    flags: [{ reason: nickname }],
    blocked: [{ id: host.user.id }],
  });
  expect(data.canyons).toEqual([draft, published]);
  expect(JSON.stringify(data)).not.toContain(host.email);
});

test("deleting my account leaves my published canyons unsigned, and no trace of me", async () => {
  const { as, nickname, published, draft, visited, report } = await activeMember();
  await statusOf(published);
  await server.ok("DELETE", "/me?canyons=keep", { as });
  expect((await server.call("GET", "/me", { as })).status).toBe(401);
  expect(await server.ok("GET", `/canyons/${published.id}`)).toEqual({
    ...published,
    authorId: null,
    authorNickname: null,
  });
  expect(await statusOf(draft)).toBe(410);
  expect((await server.ok("GET", `/canyons/${visited.id}`)).latestReportDate).toBeNull();
  for (const table of TABLES) {
    const dump = JSON.stringify(await server.db.read.select({ row: sql`${table}::text` }).from(table));
    for (const trace of [as.email, as.user.id, nickname, report.photos[0].id])
      expect(dump, getTableName(table)).not.toContain(trace);
  }
  expect((await server.signIn(as.email)).user.id).not.toBe(as.user.id);
});

test("or takes them along", async () => {
  const { as, published } = await activeMember();
  const { version } = await server.ok("GET", "/catalogue?limit=2000");
  await server.ok("DELETE", "/me?canyons=delete", { as });
  expect(await statusOf(published)).toBe(410);
  expect((await server.ok("GET", `/catalogue?since=${version}`)).removed).toEqual([published.id]);
});
