import { randomUUID } from "node:crypto";
import { reportListSchema, reportReplySchema } from "@canyon-topo/core";
import { expect, onTestFinished, test } from "vitest";
import { daysAgo, reportBody } from "../testing/reports";
import { serverForFile } from "../testing/server";

const server = await serverForFile();
const as = await server.signIn();
const post = (canyon, body, by = as) =>
  server.call("POST", `/canyons/${canyon.id}/reports`, { as: by, body });
const list = (canyon, query = "") => server.ok("GET", `/canyons/${canyon.id}/reports${query}`);
const pathOf = (report) => `/canyons/${report.canyonId}/reports/${report.id}`;
const idsOf = (reports) => reports.map(({ id }) => id);

function moveClock(days) {
  server.clock.aheadMs = days * 86_400_000;
  onTestFinished(() => {
    server.clock.aheadMs = 0;
  });
}

test("a report is listed, and shows in the canyon and the catalogue without counting as an edit", async () => {
  const canyon = await server.addCanyon(as);
  const { version } = await server.ok("GET", "/catalogue");
  const body = reportBody({ waterLevel: "high", obstacleId: canyon.obstacles[2].id, waterTempC: 9.5 });
  const { body: report } = await post(canyon, body);
  expect(reportReplySchema.parse(report)).toEqual(report);
  expect(report).toMatchObject({ ...body, state: "published", flags: 0, authorNickname: as.user.nickname });
  const listed = await list(canyon);
  expect(reportListSchema.parse(listed)).toEqual(listed);
  expect(listed).toMatchObject({ reports: [body], updatesSince: report.createdAt, next: null });
  const conditions = { version: 1, latestReportDate: body.visitDate, latestWaterLevel: "high" };
  expect(await server.ok("GET", `/canyons/${canyon.id}`)).toMatchObject(conditions);
  expect((await server.ok("GET", `/catalogue?since=${version}`)).canyons).toMatchObject([conditions]);
});

test("a report of an older visit still changes the canyon's ETag", async () => {
  const canyon = await server.addCanyon(as);
  const etag = async () => (await server.call("GET", `/canyons/${canyon.id}`)).headers.etag;
  await server.addReport(as, canyon);
  const before = await etag();
  await server.addReport(as, canyon, { visitDate: daysAgo(40) });
  expect(await etag()).not.toBe(before);
});

test("pages run by visit date, then posting time, and a new report does not shift them", async () => {
  const canyon = await server.addCanyon(as);
  const posted = [];
  for (const days of [3, 9, 3, 1])
    posted.push(await server.addReport(as, canyon, { visitDate: daysAgo(days) }));
  const first = await list(canyon, "?limit=2");
  await server.addReport(as, canyon, { visitDate: daysAgo(0) });
  const second = await list(canyon, `?limit=2&cursor=${first.next}`);
  expect(idsOf([...first.reports, ...second.reports])).toEqual([3, 2, 0, 1].map((at) => posted[at].id));
  expect(second.next).toBeNull();
  expect(second.version).toBeGreaterThan(first.version);
});

test("a warning stays beside a later calm report", async () => {
  const canyon = await server.addCanyon(as);
  const visitDate = daysAgo(4);
  await server.addReport(as, canyon, { visitDate, waterLevel: "dangerous" });
  await server.addReport(as, canyon, { waterLevel: "low" });
  expect((await list(canyon)).conditions).toMatchObject({
    latestWaterLevel: "low",
    latestWarning: { visitDate, kind: "dangerous_water" },
  });
});

test.each([
  [{ visitDate: daysAgo(-3) }, 422, "The visit date cannot be in the future"],
  [{ visitDate: daysAgo(370) }, 422, "The visit date cannot be more than a year ago"],
  [{ visitDate: "2027-02-30" }, 400, "visitDate: Must be a date, as YYYY-MM-DD"],
  [{ text: "   too short   " }, 400, "text: Must be at least 10 characters"],
  [{ text: "x".repeat(1001) }, 400, "text: Must be at most 1,000 characters"],
  [{ waterLevel: undefined }, 400, "waterLevel: Must be one of: dry, low, normal, high, dangerous"],
])("a bad report is refused with its cause (%#)", async (changes, status, problem) => {
  const canyon = await server.addCanyon(as);
  expect(await post(canyon, reportBody(changes))).toMatchObject({ status, body: { problems: [problem] } });
  expect((await list(canyon)).reports).toEqual([]);
});

test("a repeat stores nothing, even once its obstacle is gone and its date too old", async () => {
  const canyon = await server.addCanyon(as);
  const body = reportBody({ visitDate: daysAgo(360), obstacleId: canyon.obstacles[0].id });
  const replies = await Promise.all([post(canyon, body), post(canyon, body)]);
  expect(replies[1].body).toEqual(replies[0].body);
  await server.editCanyon(as, canyon, { obstacles: canyon.obstacles.slice(1) });
  moveClock(30);
  const before = await list(canyon);
  expect((await post(canyon, body)).body).toEqual({ ...replies[0].body, obstacleId: null });
  expect(await list(canyon)).toEqual(before);
  expect(before.reports).toHaveLength(1);
});

test("an id is taken for other content, another author and another canyon", async () => {
  const canyon = await server.addCanyon(as);
  const body = reportBody();
  await post(canyon, body);
  const replies = [
    await post(canyon, { ...body, warning: true }),
    await post(canyon, body, await server.signIn()),
    await post(await server.addCanyon(as), body),
  ];
  expect(replies.map((reply) => [reply.status, reply.body.code])).toEqual(Array(3).fill([409, "id_taken"]));
});

test("the server makes a missing id, and drops the link to an unknown obstacle", async () => {
  const report = await server.addReport(as, await server.addCanyon(as), {
    id: undefined,
    obstacleId: "gone",
  });
  expect(report).toMatchObject({ id: expect.stringMatching(/^[0-9a-f-]{36}$/), obstacleId: null });
});

test("a draft takes no reports", async () => {
  const draft = await server.addCanyon(as, { status: "draft" });
  expect((await post(draft, reportBody())).status).toBe(422);
  expect((await post(draft, reportBody(), await server.signIn())).status).toBe(404);
});

test("an old report can be mended, but not moved to a date that a new one could not have", async () => {
  const canyon = await server.addCanyon(as);
  const report = await server.addReport(as, canyon, { visitDate: daysAgo(360) });
  moveClock(30);
  const edit = (changes) => server.call("PUT", pathOf(report), { as, body: { ...report, ...changes } });
  expect((await edit({ waterLevel: "dry" })).body).toEqual({ ...report, waterLevel: "dry" });
  expect((await list(canyon)).conditions.latestWaterLevel).toBe("dry");
  expect((await edit({ visitDate: daysAgo(359) })).status).toBe(422);
});

test("a deleted report leaves the conditions, and a late repeat does not bring it back", async () => {
  const canyon = await server.addCanyon(as);
  const body = reportBody({ warning: true });
  const { body: report } = await post(canyon, body);
  await server.ok("DELETE", pathOf(report), { as });
  await server.ok("DELETE", pathOf(report), { as });
  expect((await post(canyon, body)).status).toBe(410);
  expect(await list(canyon)).toMatchObject({
    reports: [],
    conditions: { latestReportDate: null, latestWarning: null },
  });
});

test("the reports of a deleted canyon are kept, hidden, for their authors", async () => {
  const canyon = await server.addCanyon(as, { name: "Short-lived" });
  const visitor = await server.signIn();
  const { text } = await server.addReport(visitor, canyon);
  const before = await server.ok("GET", "/me/contributions", { as: visitor });
  await server.ok("DELETE", `/canyons/${canyon.id}`, { as });
  const after = await server.ok("GET", "/me/contributions", { as: visitor });
  expect(after.reports).toMatchObject([
    { text, state: "hidden", hiddenBy: "canyon_deleted", canyonName: "Short-lived" },
  ]);
  expect(after.version).toBeGreaterThan(before.version);
  expect((await server.call("GET", `/canyons/${canyon.id}/reports`)).status).toBe(410);
});

test("the feed rises strictly, even when the clock goes back", async () => {
  const canyon = await server.addCanyon(as);
  moveClock(1);
  const first = await server.addReport(as, canyon);
  moveClock(0);
  const later = [await server.addReport(as, canyon), await server.addReport(as, canyon)];
  const events = later.map(({ id, createdAt }) => ({
    type: "report_published",
    reportId: id,
    canyonId: canyon.id,
    createdAt,
  }));
  expect((await list(canyon, `/updates?since=${first.createdAt}`)).updates).toEqual(events);
  const { next } = await list(canyon, "/updates?limit=2");
  expect((await list(canyon, `/updates?cursor=${next}`)).updates).toEqual(events.slice(1));
  expect(
    (await server.call("GET", `/canyons/${canyon.id}/reports/updates?since=yesterday`)).body.message,
  ).toMatch(/^since:/);
});

test("several canyons' reports come in one list, without those of a withdrawn canyon", async () => {
  const canyons = await Promise.all(["A", "B", "C"].map((name) => server.addCanyon(as, { name })));
  for (const [days, canyon] of canyons.entries())
    await server.addReport(as, canyon, { visitDate: daysAgo(5 - days) });
  await server.editCanyon(as, canyons[1], { status: "unpublished" });
  const { reports } = await server.ok("GET", `/reports?canyons=${idsOf(canyons)}`);
  expect(reports.map(({ canyonName }) => canyonName)).toEqual(["C", "A"]);
});

test("an edit that arrives after a later one is refused, even when the later one changed nothing", async () => {
  const report = await server.addReport(as, await server.addCanyon(as));
  const read = () => server.ok("GET", pathOf(report));
  const edit = (version, text) =>
    server.call("PUT", `${pathOf(report)}?version=${version}`, { as, body: { ...report, text } });
  for (const later of ["The water is rising fast.", "The water is rising fast."]) {
    const { version } = await read();
    expect((await edit(version, later)).status).toBe(200);
    expect((await edit(version, "Held up by the network.")).body.code).toBe("stale_version");
    expect((await read()).text).toBe(later);
  }
});

test("a report that arrives after it was forestalled is not published", async () => {
  const canyon = await server.addCanyon(as);
  const body = reportBody();
  const path = pathOf({ canyonId: canyon.id, id: body.id });
  expect((await server.call("DELETE", path, { as })).status).toBe(404);
  expect((await server.call("DELETE", `${path}?forestall=true`, { as })).status).toBe(200);
  expect((await server.call("DELETE", path, { as })).status).toBe(200);
  expect((await post(canyon, body)).status).toBe(410);
  const { updatesSince, reports } = await list(canyon);
  expect(reports).toEqual([]);
  const next = await server.addReport(as, canyon);
  expect((await list(canyon, `/updates?since=${updatesSince}`)).updates).toMatchObject([
    { reportId: next.id },
  ]);
  const byOther = await server.call("DELETE", `${pathOf(next)}?forestall=true`, {
    as: await server.signIn(),
  });
  expect(byOther.status).toBe(403);
});

test.each(["unpublished", "draft"])("a report stays forestalled while its canyon is %s", async (status) => {
  const canyon = await server.editCanyon(as, await server.addCanyon(as), { status });
  const [reporter, body] = [await server.signIn(), reportBody()];
  const path = pathOf({ canyonId: canyon.id, id: body.id });
  await server.call("DELETE", `${path}?forestall=true`, { as: reporter });
  await server.editCanyon(as, canyon, { status: "published" });
  expect((await post(canyon, body, reporter)).status).toBe(410);
  expect((await list(canyon)).reports).toEqual([]);
});

test("forestalling tells an outsider nothing that the catalogue does not", async () => {
  const outsider = await server.signIn();
  async function learn(canyonId) {
    const path = pathOf({ canyonId, id: randomUUID() });
    const forestall = () => server.ok("DELETE", `${path}?forestall=true`, { as: outsider });
    return {
      replies: [await forestall(), await forestall()],
      contributions: await server.ok("GET", "/me/contributions", { as: outsider }),
      readStatus: (await server.call("GET", path, { as: outsider })).status,
    };
  }
  const ofNoCanyon = await learn(randomUUID());
  expect(await learn((await server.addCanyon(as, { status: "draft" })).id)).toEqual(ofNoCanyon);
  const deleted = await server.addCanyon(as);
  await server.ok("DELETE", `/canyons/${deleted.id}`, { as });
  expect(await learn(deleted.id)).toEqual(ofNoCanyon);

  const { version } = await server.ok("GET", "/catalogue");
  const { id } = await server.editCanyon(as, await server.addCanyon(as), { status: "unpublished" });
  expect((await server.ok("GET", `/catalogue?since=${version}`)).removed).toEqual([id]);
  expect(await learn(id)).toEqual({ ...ofNoCanyon, readStatus: 410 });
});

test("a report that is deleted while it is being read is found or gone, and no failure", async () => {
  const canyon = await server.addCanyon(as);
  const statuses = new Set();
  for (let round = 0; round < 5; round++) {
    const path = pathOf(await server.addReport(as, canyon));
    async function readUntilGone() {
      for (let status = 200; status === 200; statuses.add(status)) {
        await new Promise(setImmediate);
        ({ status } = await server.call("GET", path));
      }
    }
    await Promise.all([...Array.from({ length: 8 }, readUntilGone), server.ok("DELETE", path, { as })]);
  }
  expect([200, 410]).toEqual(expect.arrayContaining([...statuses]));
});
