import { randomUUID } from "node:crypto";
import { afterAll, expect, test } from "vitest";
import { startMailbox } from "./testing/mailbox";
import { MODERATOR, serverForFile } from "./testing/server";

const mailbox = await startMailbox();
afterAll(() => mailbox.close());
const options = { dev: false, settings: { SMTP_URL: mailbox.url } };
const first = await serverForFile(options);
const servers = [first, await serverForFile({ ...options, beside: first })];

let turn = 0;
const next = () => servers[turn++ % 2];
const askCode = (email) => next().call("POST", "/auth/request", { body: { email } });

async function signIn(email) {
  await askCode(email);
  return next().ok("POST", "/auth/verify", { body: { email, code: mailbox.lastCode(email) } });
}

/** Asks each in turn, which also fills both caches for the next write to make stale. */
async function read(url) {
  const [one, other] = [await next().call("GET", url), await next().call("GET", url)];
  expect([other.body, other.headers.etag]).toEqual([one.body, one.headers.etag]);
  return one.body;
}

// Package files are in maps/packageRoutes.test.ts.
test.each([0, 1])(
  "requests that alternate between two servers meet one guide, from server %i",
  async (start) => {
    turn = start;
    const [as, moderator] = [await signIn(`${randomUUID()}@example.test`), await signIn(MODERATOR)];
    const { version } = await read("/catalogue");
    const [search, changes] = ["/canyons?q=alternate", `/catalogue?since=${version}`];
    expect([(await read(search)).canyons, (await read(changes)).canyons]).toEqual([[], []]);

    const canyon = await next().addCanyon(as);
    const path = `/canyons/${canyon.id}`;
    expect(await read(path)).toEqual(canyon);
    await next().editCanyon(as, canyon, { name: "Alternate Falls" });
    expect((await next().call("PUT", path, { as, body: { ...canyon, name: "Late" } })).status).toBe(409);
    expect((await read(search)).canyons).toMatchObject([{ id: canyon.id, version: 2 }]);

    const reports = [
      await next().addReport(as, canyon),
      await next().addReport(as, canyon, { waterLevel: "high" }),
    ];
    const { updates } = await read(`${path}/reports/updates`);
    expect(updates.map(({ reportId }) => reportId)).toEqual(reports.map(({ id }) => id));
    expect((await read(changes)).canyons).toMatchObject([{ latestWaterLevel: "high" }]);

    const body = { action: "unpublish", targetType: "canyon", targetId: canyon.id, reason: "Wrong" };
    await next().ok("POST", "/moderation/actions", { as: moderator, body });
    expect(await read(path)).toMatchObject({ code: "not_found" });
    expect([(await read(search)).canyons, (await read(changes)).removed]).toEqual([[], [canyon.id]]);

    const email = `${randomUUID()}@example.test`;
    const statuses = [];
    for (let code = 0; code < 7; code++) statuses.push((await askCode(email)).status);
    expect(statuses).toEqual([200, 200, 200, 200, 200, 429, 429]);
  },
);
