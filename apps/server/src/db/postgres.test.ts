import { once } from "node:events";
import { connect, createServer } from "node:net";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { POSTGRES_URL, storeForTest } from "../testing/database";
import { reportBody } from "../testing/reports";
import { serverForTest } from "../testing/server";
import { openDatabase } from "./database";
import { readSite } from "./revision";

/** A relay to the database, which can be cut. */
async function relayTo(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  let up = true;
  const relay = createServer((near) => {
    if (!up) return near.destroy();
    const far = connect(port || 5432, hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(
        from
          .setNoDelay()
          .on("error", () => {})
          .on("close", () => to.destroy()),
      );
      from.pipe(to);
    }
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => relay.close());
  return {
    url: Object.assign(new URL(databaseUrl), { hostname: "127.0.0.1", port: relay.address().port }).href,
    setUp(value) {
      up = value;
      if (!up) for (const socket of sockets) socket.destroy();
    },
  };
}

describe.skipIf(!POSTGRES_URL)("on PostgreSQL", () => {
  test("servers that start at once migrate once and share one key", async () => {
    const store = await storeForTest();
    const databases = await Promise.all([1, 2, 3, 4].map(() => openDatabase(store)));
    onTestFinished(() => Promise.all(databases.map((db) => db.close())));
    const sites = await Promise.all(databases.map((db) => readSite(db.read)));
    expect(new Set(sites.map(({ signingKey }) => signingKey)).size).toBe(1);
  });

  test("a poller misses none of 1,000 reports from eight writers on four servers", async () => {
    const first = await serverForTest();
    const servers = [first, ...(await Promise.all([1, 2, 3].map(() => serverForTest({ beside: first }))))];
    const canyon = await first.addCanyon(await first.signIn());
    const posted = [];
    let writing = true;
    const writers = Promise.all(
      [...servers, ...servers].map(async (server) => {
        const as = await server.signIn();
        for (let count = 0; count < 125; count++) posted.push((await server.addReport(as, canyon)).id);
      }),
    ).finally(() => {
      writing = false;
    });

    const seen = [];
    for (let poll = 0, last = false; !last; poll++) {
      const wasWriting = writing;
      const since = seen.length > 0 ? `?since=${seen.at(-1).createdAt}` : "";
      const { updates, next } = await servers[poll % 4].ok(
        "GET",
        `/canyons/${canyon.id}/reports/updates${since}`,
      );
      seen.push(...updates);
      last = !wasWriting && next === null;
    }
    await writers;
    expect(posted).toHaveLength(1000);
    expect(seen.map(({ reportId }) => reportId).sort()).toEqual(posted.sort());
  }, 300_000);

  test("a lost database gives 503s, and the server recovers by itself", async () => {
    const direct = await serverForTest();
    const relay = await relayTo(direct.store.databaseUrl);
    const server = await serverForTest({ beside: direct, settings: { DATABASE_URL: relay.url } });
    const as = await server.signIn();
    const canyon = await server.addCanyon(as);
    const path = `/canyons/${canyon.id}`;
    const burst = async () => {
      const reads = ["/health", "/canyons", path, `${path}/reports`].map((url) => server.call("GET", url));
      const writes = [1, 2, 3].map(() => server.call("POST", `${path}/reports`, { as, body: reportBody() }));
      const signIn = server.call("POST", "/auth/verify", { body: { email: as.email, code: "000000" } });
      return [...new Set((await Promise.all([...reads, ...writes, signIn])).map(({ status }) => status))];
    };
    for (const delayMs of [0, 2, 5, 10, 20]) {
      const interrupted = burst();
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      relay.setUp(false);
      expect([200, 503]).toEqual(expect.arrayContaining(await interrupted));
      await vi.waitFor(async () => expect(await burst()).toEqual([503]), { timeout: 30_000 });
      relay.setUp(true);
      expect(await burst()).toEqual([200]);
    }
    expect(server.logs.join()).not.toContain(as.email);
  });
});
