import { mkdir, readdir, rm } from "node:fs/promises";
import { join } from "node:path";
import type { FastifyBaseLogger } from "fastify";
import type { Database } from "../db/database";
import { checkRoom } from "../db/disk";
import { PARTIAL } from "../transfer/files";
import { HOUR_MS } from "../units";
import { backUp } from "./backup";

const KEPT = 7;
export const LOOK_EVERY_MS = HOUR_MS;

const DAILY_NAME = /^\d{4}-\d\d-\d\d\.backup$/;

type Site = { db: Database; dataDir: string; log: FastifyBaseLogger };

/**
 * Takes the day's backup now if it is missing, and then within the first hour of each day, when the writes that it
 * holds up are fewest. A failure is tried again each hour. Returns the way to stop.
 */
export function keepDailyBackups({ db, dataDir, log }: Site): () => Promise<void> {
  const folder = join(dataDir, "backups");
  const stopped = new AbortController();

  async function takeIfDue(): Promise<void> {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const names = await readdir(folder);
    // Swedish writes a date as YYYY-MM-DD, here in the machine's time zone.
    const today = `${new Date().toLocaleDateString("sv")}.backup`;
    if (names.includes(today)) return;
    const remove = (doomed: string[]): Promise<unknown> =>
      Promise.all(doomed.map((name) => rm(join(folder, name))));
    await remove(names.filter((name) => name.endsWith(`.backup${PARTIAL}`)));
    const rows = await backUp(db, join(folder, today), () => {
      stopped.signal.throwIfAborted();
      checkRoom(folder);
    });
    // By number and not by age, and only now: a month of failures or of rest must not cost the last good one.
    await remove(
      names
        .filter((name) => DAILY_NAME.test(name))
        .sort()
        .slice(0, 1 - KEPT),
    );
    log.info({ file: today, rows }, "daily backup made");
  }

  let running = Promise.resolve();
  function look(): void {
    running = running.then(takeIfDue).catch((error: unknown) => {
      if (!stopped.signal.aborted) log.error({ err: error }, "daily backup failed");
    });
  }
  look();
  const timer = setInterval(look, LOOK_EVERY_MS);
  return () => {
    clearInterval(timer);
    stopped.abort();
    return running;
  };
}
