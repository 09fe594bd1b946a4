import fs from "node:fs";
import { join } from "node:path";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { serverForFile } from "../testing/server";
import { keepDailyBackups, LOOK_EVERY_MS } from "./daily";

const { db, store } = await serverForFile();

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test("one backup a day is made and seven are kept, and a failure costs none of them", async () => {
  const folder = join(store.dataDir, "backups");
  const days = (from, to) => Array.from({ length: to - from + 1 }, (_, at) => `2030-01-${from + at}.backup`);
  fs.mkdirSync(folder);
  for (const name of [...days(10, 17), "2030-01-18.backup.partial", "mine.backup"])
    fs.writeFileSync(join(folder, name), "");

  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval", "Date"], now: new Date(2030, 0, 20, 12) });
  const log = { info: vi.fn(), error: vi.fn() };
  const logged = (level, times) =>
    expect.poll(() => log[level].mock.calls.length, { timeout: 60_000 }).toBe(times);
  onTestFinished(keepDailyBackups({ db, dataDir: store.dataDir, log }));
  await logged("info", 1);
  const kept = [...days(12, 17), ...days(20, 20), "mine.backup"];
  expect(fs.readdirSync(folder)).toEqual(kept);

  const full = vi.spyOn(fs, "statfsSync").mockReturnValue({ bavail: 0, bsize: 4096 });
  vi.setSystemTime(new Date(2030, 0, 21));
  vi.advanceTimersByTime(LOOK_EVERY_MS);
  await logged("error", 1);
  expect(log.error.mock.calls[0][0].err.message).toMatch(/disk .* is full/);
  expect(fs.readdirSync(folder)).toEqual(kept);

  full.mockRestore();
  vi.advanceTimersByTime(3 * LOOK_EVERY_MS);
  await logged("info", 2);
  expect(fs.readdirSync(folder)).toEqual([...days(13, 17), ...days(20, 21), "mine.backup"]);
});
