import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readdirSync } from "node:fs";
import { request } from "node:http";
import { join } from "node:path";
import { canyonBody } from "@canyon-topo/core/testing/canyons";
import { expect, test, vi } from "vitest";
import { runCommand, serveInChild } from "../testing/command";
import { storeForTest } from "../testing/database";

test("without SMTP_URL it starts only in development, and says so in a line", async () => {
  const { code, stderr } = await runCommand([
    "serve",
    "--port",
    "0",
    "--data",
    (await storeForTest()).dataDir,
  ]).ended;
  expect([code, stderr]).toEqual([1, expect.stringMatching(/^canyon-topo: SMTP_URL is not set.*\n$/)]);
});

test("SIGTERM lets a request in flight finish", async () => {
  const { url, child, ended } = await serveInChild(await storeForTest());
  const headers = { "content-type": "application/json", expect: "100-continue" };
  const slow = request(`${url}/auth/verify`, { method: "POST", headers });
  await once(slow, "continue");
  child.kill("SIGTERM");
  await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), { timeout: 60_000 });
  slow.end(JSON.stringify({ email: "late@example.test", code: "000000" }));
  const [response] = await once(slow, "response");
  expect(response.resume().statusCode).toBe(200);
  expect(await ended).toMatchObject({ code: 0, stderr: "" });
});

test("the embedded database refuses a second process, and survives a kill with every acknowledged write", async () => {
  const store = await storeForTest({ embedded: true });
  const first = await serveInChild(store);
  for (const args of [
    ["serve", "--dev", "--port", "0"],
    ["backup", join(store.dataDir, "mine.backup")],
  ]) {
    expect(await runCommand([...args, "--data", store.dataDir]).ended).toMatchObject({
      code: 1,
      stderr: expect.stringContaining("in use by another canyon-topo process"),
    });
  }
  await vi.waitFor(
    () => expect(readdirSync(join(store.dataDir, "backups"))).toEqual([expect.stringMatching(/\.backup$/)]),
    { timeout: 60_000 },
  );

  const token = await first.signIn();
  const acknowledged = [];
  async function writeUntilKilled() {
    for (;;) {
      const id = randomUUID();
      const response = await first.send("POST", `/canyons/${id}`, canyonBody(), token).catch(() => null);
      if (!response) return;
      expect(response.status).toBe(200);
      if (acknowledged.push(id) === 20) first.child.kill("SIGKILL");
    }
  }
  await Promise.all([writeUntilKilled(), writeUntilKilled(), writeUntilKilled(), first.ended]);

  const restarted = await serveInChild(store);
  const { canyons } = await (await restarted.send("GET", "/me/contributions", undefined, token)).json();
  expect(acknowledged.length).toBeGreaterThanOrEqual(20);
  expect(canyons.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
});
