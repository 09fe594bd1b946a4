import { randomUUID } from "node:crypto";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { canyonBody, line, places } from "@canyon-topo/core/testing/canyons";
import { expect, test } from "vitest";
import { runCommand, serveInChild } from "../apps/server/src/testing/command";
import { folderForTest } from "../apps/server/src/testing/folders";
import { reportBody } from "../apps/server/src/testing/reports";
import { seededRandom } from "../bench/measure";
import { BUILT } from "./testing/built";

const ROUNDS = 50;
const tracks = [{ segment: "descent", points: line(places.start, places.end, 500) }];

test(`${ROUNDS} kills during writes lose nothing that was acknowledged, and need no repair`, async () => {
  const store = { dataDir: await folderForTest() };
  const random = seededRandom(9);
  /** Each canyon's last acknowledged version. */
  const versions = new Map();
  const reportIds = [];
  let writes = 0;
  let server = await serveInChild(store, BUILT);
  const token = await server.signIn();

  async function writeUntilKilled(acknowledged) {
    const ok = async (...request) => {
      const body = await server.ok(...request, token);
      writes++;
      acknowledged();
      return body;
    };
    try {
      for (;;) {
        const path = `/canyons/${randomUUID()}`;
        const canyon = await ok("POST", path, canyonBody({ tracks }));
        versions.set(canyon.id, canyon.version);
        versions.set(canyon.id, (await ok("PUT", path, { ...canyon, name: "Edited" })).version);
        reportIds.push((await ok("POST", `${path}/reports`, reportBody())).id);
      }
    } catch (error) {
      // What fetch throws when the connection breaks.
      if (!(error instanceof TypeError)) throw error;
    }
  }

  for (let round = 0; round < ROUNDS; round++) {
    const earlier = new Set(
      (await server.ok("GET", "/me/contributions", undefined, token)).canyons.map(({ id }) => id),
    );
    let writers = [];
    await new Promise((acknowledged) => {
      writers = [1, 2, 3, 4].map(() => writeUntilKilled(acknowledged));
    });
    await sleep(random() * 700);
    server.child.kill("SIGKILL");
    await Promise.all([server.ended, ...writers]);

    if (round % 10 === 5) {
      // Once more, somewhere in its start or its recovery.
      const starting = runCommand(["serve", "--dev", "--port", "0", "--data", store.dataDir], BUILT);
      await sleep(500 + random() * 2000);
      starting.child.kill("SIGKILL");
      await starting.ended;
    }

    server = await serveInChild(store, BUILT);
    const { canyons, reports } = await server.ok("GET", "/me/contributions", undefined, token);
    const stored = new Map(canyons.map(({ id, version }) => [id, version]));
    expect([...versions].filter(([id, version]) => !(stored.get(id) >= version))).toEqual([]);
    expect(reports.map(({ id }) => id)).toEqual(expect.arrayContaining(reportIds));
    // A write that was cut short is there whole or not at all.
    for (const { id } of canyons.filter(({ id }) => !earlier.has(id))) {
      const canyon = await server.ok("GET", `/canyons/${id}`);
      expect([canyon.tracks[0].points.length, canyon.name === "Edited"]).toEqual([500, canyon.version === 2]);
    }
  }

  server.child.kill();
  expect(await server.ended).toMatchObject({ code: 0, stderr: "" });
  // A backup reads every row.
  const backup = runCommand(["backup", join(store.dataDir, "last.backup"), "--data", store.dataDir], BUILT);
  expect((await backup.ended).code).toBe(0);
  console.log(`${writes} acknowledged writes, none lost`);
});
