import { actionListSchema, queueSchema } from "@canyon-topo/core";
import { expect, test } from "vitest";
import { daysAgo, reportBody } from "../testing/reports";
import { MODERATOR, serverForFile } from "../testing/server";

const server = await serverForFile();
const as = await server.signIn();
const moderator = await server.signIn(MODERATOR);
const readers = await Promise.all(Array.from({ length: 6 }, () => server.signIn()));

const flag = (by, targetType, { id }) =>
  server.call("POST", "/flags", { as: by, body: { targetType, targetId: id, reason: "Looks wrong" } });
const flagByThree = (report, from = 0) =>
  Promise.all(readers.slice(from, from + 3).map((by) => flag(by, "report", report)));
const act = (action, targetType, { id }, reason = "Checked on site") =>
  server.call("POST", "/moderation/actions", {
    as: moderator,
    body: { action, targetType, targetId: id, reason },
  });
const queue = (query = "") => server.ok("GET", `/moderation/queue?${query}`, { as: moderator });
const itemFor = async ({ id }, view = "waiting") =>
  (await queue(`view=${view}`)).items.find(({ targetId }) => targetId === id);
const listOf = ({ canyonId }) => server.ok("GET", `/canyons/${canyonId}/reports`);
const newReport = async (changes, by = as) => server.addReport(by, await server.addCanyon(as), changes);
const ownReport = async ({ id }) =>
  (await server.ok("GET", "/me/contributions", { as })).reports.find((own) => own.id === id);

test("the third person's flag hides a report and queues it", async () => {
  const report = await newReport();
  for (const reader of [readers[0], readers[0], readers[0], readers[1]])
    expect((await flag(reader, "report", report)).status).toBe(200);
  expect((await listOf(report)).reports).toMatchObject([{ flags: 2 }]);
  await flag(readers[2], "report", report);
  expect(await listOf(report)).toMatchObject({
    reports: [],
    underReview: [],
    conditions: { latestReportDate: null },
  });
  expect((await server.ok("GET", `/canyons/${report.canyonId}/reports/updates`)).updates).toEqual([]);
  expect((await server.ok("GET", `/canyons/${report.canyonId}`)).latestReportDate).toBeNull();
  expect(await itemFor(report)).toMatchObject({
    flags: 3,
    reasons: Array(3).fill("Looks wrong"),
    author: { id: as.user.id },
    report: { text: report.text, state: "hidden", hiddenBy: "flags" },
  });
  expect(queueSchema.parse(await queue())).toEqual(await queue());
});

test("flags at the same instant all succeed and all count", async () => {
  const report = await newReport();
  const replies = await Promise.all(readers.map((reader) => flag(reader, "report", report)));
  expect(replies.map(({ status }) => status)).toEqual(Array(6).fill(200));
  expect(await itemFor(report)).toMatchObject({ flags: 6, report: { state: "hidden" } });
});

test("nobody flags their own, nor what they cannot see", async () => {
  const report = await newReport();
  const own = [
    await flag(as, "report", report),
    await flag(as, "canyon", { id: report.canyonId }),
    await flag(as, "user", as.user),
  ];
  expect(own.map(({ status }) => status)).toEqual([422, 422, 422]);
  expect((await flag(readers[0], "canyon", await server.addCanyon(as, { status: "draft" }))).status).toBe(
    404,
  );
  expect((await flag(readers[0], "user", report)).status).toBe(404);
});

test("a hidden warning heads the queue, and leaves a notice until it is judged", async () => {
  await flag(readers[0], "canyon", await server.addCanyon(as));
  await flagByThree(await newReport());
  const warning = await newReport({ waterLevel: "dangerous", visitDate: daysAgo(2) });
  await flagByThree(warning);
  const { items } = await queue();
  expect(items[0].targetId).toBe(warning.id);
  expect(items.at(-1).targetType).toBe("canyon");
  const first = await queue("limit=2");
  expect([...first.items, ...(await queue(`cursor=${first.next}`)).items]).toEqual(items);

  const { id, visitDate, createdAt } = warning;
  expect(await listOf(warning)).toMatchObject({
    reports: [],
    underReview: [{ id, visitDate, createdAt }],
    conditions: { latestWaterLevel: null, latestWarning: { visitDate, kind: "under_review" } },
  });
  await act("hide", "report", warning);
  expect(await listOf(warning)).toMatchObject({ underReview: [], conditions: { latestWarning: null } });
});

test("restoring clears the flags, and only new people can flag again", async () => {
  const report = await newReport();
  await flagByThree(report);
  await act("restore", "report", report, "");
  await flagByThree(report);
  expect((await listOf(report)).reports).toMatchObject([{ flags: 0, state: "published" }]);
  expect(await itemFor(report)).toBeUndefined();
  await flagByThree(report, 3);
  expect(await itemFor(report)).toMatchObject({
    flags: 3,
    report: { state: "hidden" },
    lastAction: { action: "restore" },
  });
});

test("the author sees why a report is hidden, and editing it does not bring it back", async () => {
  const report = await newReport();
  await act("hide", "report", report, "Insults");
  await server.ok("PUT", `/canyons/${report.canyonId}/reports/${report.id}`, {
    as,
    body: { ...report, text: "Something more polite." },
  });
  expect(await ownReport(report)).toMatchObject({
    state: "hidden",
    hiddenBy: "moderator",
    moderationReason: "Insults",
  });
  expect((await listOf(report)).reports).toEqual([]);
  expect(await itemFor(report, "decided")).toMatchObject({
    lastAction: { action: "hide", reason: "Insults" },
  });
});

test("only a moderator's restore undoes an unpublishing", async () => {
  const { id } = await server.addCanyon(as);
  const path = `/canyons/${id}`;
  await server.ok("GET", path);
  const { version } = await server.ok("GET", "/catalogue");
  await act("unpublish", "canyon", { id }, "R3 is 45 m, not 28");
  expect((await server.call("GET", path)).status).toBe(404);
  expect((await server.ok("GET", `/catalogue?since=${version}`)).removed).toEqual([id]);

  const held = await server.editCanyon(as, await server.ok("GET", path, { as }), {
    status: "draft",
    dropM: 9,
  });
  expect(held).toMatchObject({ status: "unpublished", moderationReason: "R3 is 45 m, not 28", dropM: 9 });
  // Its author has no other way to ask for it back.
  expect(await itemFor({ id })).toMatchObject({ lastAction: { action: "unpublish" } });
  const republished = await server.call("PUT", path, {
    as,
    body: { ...held, status: "published", moderationReason: null },
  });
  expect(republished).toMatchObject({ status: 403, body: { code: "moderated" } });

  await act("restore", "canyon", { id });
  expect(await server.ok("GET", path)).toMatchObject({
    status: "published",
    moderationReason: null,
    dropM: 9,
  });
});

test("restoring never publishes a draft, or a canyon that has lost its track", async () => {
  const draft = await server.addCanyon(as, { status: "draft" });
  const stripped = await server.addCanyon(as);
  for (const canyon of [draft, stripped]) await act("unpublish", "canyon", canyon);
  await server.editCanyon(as, stripped, { version: 2, status: "unpublished", tracks: [] });
  for (const canyon of [draft, stripped]) {
    expect((await act("restore", "canyon", canyon)).status).toBe(200);
    expect((await server.call("GET", `/canyons/${canyon.id}`)).status).toBe(404);
  }
});

test("a ban counts on the next request, outlives the account, and can be lifted", async () => {
  const troll = await server.signIn();
  const report = await newReport({}, troll);
  const postAs = (by) =>
    server.call("POST", `/canyons/${report.canyonId}/reports`, { as: by, body: reportBody() });
  await act("ban", "report", report, "Spam");
  expect(await postAs(troll)).toMatchObject({
    status: 403,
    body: { code: "banned", message: expect.stringContaining("Spam") },
  });
  expect(await itemFor(troll.user, "decided")).toMatchObject({ author: { banReason: "Spam" } });

  await server.ok("DELETE", "/me", { as: troll });
  const again = await server.signIn(troll.email);
  expect(again.user.banReason).toBe("Spam");
  expect((await postAs(again)).status).toBe(403);
  await act("restore", "user", again.user);
  expect((await postAs(again)).status).toBe(200);
});

test("actions that make no sense are refused, and the others are recorded", async () => {
  const report = await newReport();
  const refused = [
    await act("unpublish", "report", report),
    await act("ban", "user", moderator.user),
    await act("hide", "report", report, " "),
  ];
  expect(refused.map(({ status }) => status)).toEqual([422, 422, 400]);
  await act("hide", "report", report, "First");
  await act("restore", "report", report, "Second");
  const record = await server.ok("GET", "/moderation/actions?limit=1", { as: moderator });
  expect(actionListSchema.parse(record)).toEqual(record);
  expect(record.actions).toMatchObject([
    {
      action: "restore",
      targetId: report.id,
      targetName: `Clue des Hirondelles · ${report.authorNickname}`,
      moderatorNickname: moderator.user.nickname,
    },
  ]);
  const older = await server.ok("GET", `/moderation/actions?limit=1&cursor=${record.next}`, {
    as: moderator,
  });
  expect(older.actions).toMatchObject([{ action: "hide", reason: "First" }]);
});

test("what is deleted leaves the queue, and cannot be restored", async () => {
  const report = await newReport();
  const canyon = { id: report.canyonId };
  await flagByThree(report);
  await flag(readers[0], "canyon", canyon);
  await server.ok("DELETE", `/canyons/${canyon.id}`, { as });
  expect([await itemFor(report), await itemFor(canyon)]).toEqual([undefined, undefined]);
  expect((await act("restore", "report", report)).status).toBe(410);
});

test("a moderator's edit or deletion of another's canyon is on the record, and an author's is not", async () => {
  const own = await server.editCanyon(as, await server.addCanyon(as), { name: "By its author" });
  await act("unpublish", "canyon", own);
  await server.editCanyon(moderator, own, { name: "Mended", status: "draft", version: 3 });
  expect((await itemFor(own, "decided")).lastAction.action).toBe("unpublish");
  for (const _ of [1, 2]) await server.ok("DELETE", `/canyons/${own.id}`, { as: moderator });
  const { actions } = actionListSchema.parse(
    await server.ok("GET", "/moderation/actions", { as: moderator }),
  );
  const { nickname: moderatorNickname } = moderator.user;
  expect(actions.filter(({ targetId }) => targetId === own.id)).toMatchObject([
    { action: "delete", reason: "Mended", moderatorNickname },
    { action: "edit", reason: "Mended", moderatorNickname },
    { action: "unpublish" },
  ]);
});
