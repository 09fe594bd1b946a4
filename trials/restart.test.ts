import { exec } from "node:child_process";
import { promisify } from "node:util";
import { canyonBody } from "@canyon-topo/core/testing/canyons";
import { expect, test, vi } from "vitest";
import { serveInChild } from "../apps/server/src/testing/command";
import { storeForTest } from "../apps/server/src/testing/database";
import { reportBody } from "../apps/server/src/testing/reports";
import { BUILT } from "./testing/built";

const pgCtl = (args) => promisify(exec)(`${process.env.TEST_PG_CTL} ${args}`);

test("PostgreSQL restarted under load gives 503s, and two servers recover with every acknowledged write", async () => {
  expect(process.env.TEST_PG_CTL, "Run this with npm run trial").toBeDefined();
  const store = await storeForTest();
  const servers = await Promise.all([1, 2].map(() => serveInChild(store, BUILT)));
  const token = await servers[0].signIn();
  const path = `/canyons/${crypto.randomUUID()}`;
  await servers[1].ok("POST", path, canyonBody(), token);

  const acknowledged = [];
  const counts = {};
  let running = true;
  const requests = [
    () => ["POST", `${path}/reports`, reportBody(), token],
    () => ["POST", `${path}/reports`, reportBody(), token],
    ...["/health", "/canyons?q=clue", path, `${path}/reports`].map((url) => () => ["GET", url]),
  ];
  const clients = servers.flatMap((server) => requests.map((request) => ({ server, request, streak: 0 })));
  const load = Promise.all(
    clients.map(async (client) => {
      while (running) {
        const [method, ...rest] = client.request();
        const response = await client.server.send(method, ...rest);
        const { id } = await response.json();
        counts[response.status] = (counts[response.status] ?? 0) + 1;
        client.streak = response.ok ? client.streak + 1 : 0;
        if (response.ok && method === "POST") acknowledged.push(id);
      }
    }),
  );
  async function allAreServed() {
    for (const client of clients) client.streak = 0;
    await vi.waitUntil(() => clients.every(({ streak }) => streak >= 10), { timeout: 120_000 });
  }

  try {
    await allAreServed();
    // "immediate" is a crash, with recovery from the log.
    for (const mode of ["fast", "immediate", "fast", "immediate"]) {
      const refusedBefore = counts[503] ?? 0;
      await pgCtl(`restart -m ${mode}`);
      await allAreServed();
      expect(counts[503]).toBeGreaterThan(refusedBefore);
    }
  } finally {
    running = false;
    await load;
  }

  expect(Object.keys(counts)).toEqual(["200", "503"]);
  const { reports } = await servers[0].ok("GET", "/me/contributions", undefined, token);
  expect(reports.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  console.log(
    `${counts[200]} served, ${counts[503]} refused, ${acknowledged.length} acknowledged writes kept`,
  );
});
