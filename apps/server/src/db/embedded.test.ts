import { spawnSync } from "node:child_process";
import fs from "node:fs";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { afterEach, expect, test, vi } from "vitest";
import { runCommand } from "../testing/command";
import { databaseForTest, emptyStore, storeForTest } from "../testing/database";
import { serverForTest } from "../testing/server";
import { openDatabase } from "./database";
import { CHECKPOINT_EVERY_MS, VACUUM_EVERY_MS } from "./embedded";
import { nextRevision, readSite } from "./revision";

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

async function open() {
  const { db, store } = await databaseForTest({ embedded: true });
  return { db, folder: join(store.dataDir, "database") };
}

/** Records, in order, the writes and syncs that reach the operating system for files in a folder. */
function watch(folder) {
  const calls = [];
  for (const name of ["writeSync", "fsyncSync"]) {
    const real = fs[name];
    vi.spyOn(fs, name).mockImplementation((file, ...rest) => {
      const { ino } = fs.fstatSync(file);
      if (fs.readdirSync(folder).some((entry) => fs.statSync(join(folder, entry)).ino === ino))
        calls.push(name);
      return real(file, ...rest);
    });
  }
  return calls;
}

test("each commit is written to the log and then synced, before it is acknowledged", async () => {
  const { db, folder } = await open();
  const calls = watch(join(folder, "pg_wal"));
  for (let commit = 0; commit < 5; commit++) {
    calls.length = 0;
    await db.write(nextRevision);
    expect(calls.slice(-2)).toEqual(["writeSync", "fsyncSync"]);
  }
});

test("it checkpoints and vacuums by itself", async () => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  const { db, folder } = await open();
  await db.write(nextRevision);
  // A checkpoint ends by syncing pg_control.
  const calls = watch(join(folder, "global"));
  vi.advanceTimersByTime(CHECKPOINT_EVERY_MS);
  await db.read.execute(sql`select`);
  expect(calls).toContain("fsyncSync");

  vi.restoreAllMocks();
  const vacuums = async () =>
    (await db.read.execute(sql`select vacuum_count::int from pg_stat_user_tables where relname = 'site'`))
      .rows;
  expect(await vacuums()).toEqual([{ vacuum_count: 0 }]);
  vi.advanceTimersByTime(VACUUM_EVERY_MS);
  expect(await vacuums()).toEqual([{ vacuum_count: 1 }]);
});

test("a folder from another PostgreSQL is refused before it is opened", async () => {
  const store = await storeForTest({ embedded: true });
  fs.writeFileSync(join(store.dataDir, "database/PG_VERSION"), "99\n");
  // Twice, to see that a refusal lets go of the lock.
  for (const _ of [1, 2]) await expect(openDatabase(store)).rejects.toThrow("is for PostgreSQL 99");
});

test("a full disk refuses writes with the cause, and reading goes on", async () => {
  const server = await serverForTest({ store: await emptyStore({ embedded: true }) });
  const as = await server.signIn();
  const { id } = await server.addCanyon(as);
  const full = vi.spyOn(fs, "statfsSync").mockReturnValue({ bavail: 1000, bsize: 4096 });
  expect(await server.call("DELETE", `/canyons/${id}`, { as })).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining("disk is full") },
  });
  await server.ok("GET", `/canyons/${id}`);
  full.mockRestore();
  await server.ok("DELETE", `/canyons/${id}`, { as });
});

test("a commit whose log cannot be written is never acknowledged, and the next start recovers", async () => {
  const store = await storeForTest({ embedded: true });
  const script = `
    import fs from "node:fs";
    import { openDatabase } from "${new URL("database.ts", import.meta.url)}";
    import { nextRevision } from "${new URL("revision.ts", import.meta.url)}";
    const db = await openDatabase({ dataDir: process.argv[1] });
    console.log(await db.write(nextRevision));
    const write = fs.writeSync;
    fs.writeSync = (file, ...rest) => {
      if (file > 2) throw Object.assign(new Error(), { code: "ENOSPC" });
      return write(file, ...rest);
    };
    console.log(await db.write(nextRevision));`;
  const args = ["--import", "tsx", "--input-type=module", "--eval", script, store.dataDir];
  const run = spawnSync(process.execPath, args, {
    env: {},
    encoding: "utf8",
    timeout: 100_000,
    killSignal: "SIGKILL",
  });
  expect(run).toMatchObject({
    status: 1,
    stdout: "1\n",
    stderr: expect.stringContaining("Is its disk full"),
  });
  const db = await openDatabase(store);
  expect((await readSite(db.read).finally(db.close)).revision).toBe(1);
});

test("a folder that does not start is named, and left as it is", async () => {
  const store = await storeForTest({ embedded: true });
  const control = join(store.dataDir, "database/global/pg_control");
  fs.writeFileSync(control, "damaged");
  const { code, stderr } = await runCommand(["export", `${control}.jsonl`, "--data", store.dataDir]).ended;
  expect([code, stderr]).toEqual([
    1,
    expect.stringContaining(`database in ${join(store.dataDir, "database")}`),
  ]);
  expect(fs.readFileSync(control, "utf8")).toBe("damaged");
});
