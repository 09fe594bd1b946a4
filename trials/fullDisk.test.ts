import { execFileSync, spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { readdirSync, rmSync, statfsSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { canyonBody } from "@canyon-topo/core/testing/canyons";
import { expect, onTestFinished, test } from "vitest";
import { runCommand, serveInChild } from "../apps/server/src/testing/command";
import { folderForTest } from "../apps/server/src/testing/folders";
import { BUILT } from "./testing/built";

test("a full disk is a clear error, and loses nothing", async ({ skip }) => {
  const disk = await folderForTest();
  const mounted = spawnSync("mount", ["-t", "tmpfs", "-o", "size=220m", "tmpfs", disk]).status === 0;
  skip(!mounted, "Mounting a small disk needs root on Linux");
  onTestFinished(() => void execFileSync("umount", ["--lazy", disk]));
  const ballast = join(disk, "ballast");
  function fill() {
    const { bavail, bsize } = statfsSync(disk);
    writeFileSync(ballast, Buffer.alloc(bavail * bsize), { flag: "a" });
  }
  const store = { dataDir: join(disk, "data") };
  const run = (...args) => runCommand([...args, "--data", store.dataDir], BUILT).ended;
  const saysFull = { code: 1, stderr: expect.stringMatching(/canyon-topo: .*disk.* full.*\n$/) };

  fill();
  expect(await run("serve", "--dev", "--port", "0")).toMatchObject(saysFull);
  rmSync(ballast);

  let server = await serveInChild(store, BUILT);
  const token = await server.signIn();
  const post = () => ["POST", `/canyons/${randomUUID()}`, canyonBody(), token];
  const { id } = await server.ok(...post());
  fill();
  const refused = await server.send(...post());
  expect([refused.status, (await refused.json()).message]).toEqual([
    503,
    expect.stringContaining("disk is full"),
  ]);
  await server.ok("GET", `/canyons/${id}`);
  rmSync(ballast);
  await server.ok(...post());

  fill();
  server.child.kill("SIGKILL");
  await server.ended;
  expect(await run("backup", join(disk, "mine.backup"))).toMatchObject(saysFull);
  expect(readdirSync(disk).sort()).toEqual(["ballast", "data"]);
  rmSync(ballast);

  server = await serveInChild(store, BUILT);
  expect((await server.ok("GET", "/canyons")).canyons).toHaveLength(2);
});
