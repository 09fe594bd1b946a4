import fs from "node:fs";
import { open, readdir } from "node:fs/promises";
import { join } from "node:path";
import pLimit from "p-limit";
import { MEGABYTE } from "../units";

/** PostgreSQL cannot go on once its log fails to grow. Writes stop short of that, so that reads continue. */
const RESERVE_BYTES = 100 * MEGABYTE;

export function checkRoom(folder: string): void {
  const { bavail, bsize } = fs.statfsSync(folder);
  if (bavail * bsize >= RESERVE_BYTES) return;
  throw Object.assign(new Error(`The disk that holds ${folder} is full`), { code: "ENOSPC" });
}

/** Makes the creation or renaming of a folder's entries survive a power cut. */
export function syncFolder(folder: string): void {
  // Windows cannot sync a folder, and journals its entries itself.
  if (process.platform === "win32") return;
  const handle = fs.openSync(folder, "r");
  try {
    fs.fsyncSync(handle);
  } finally {
    fs.closeSync(handle);
  }
}

/** Makes all that a folder holds survive a power cut. */
export async function syncTree(folder: string): Promise<void> {
  const entries = await readdir(folder, { withFileTypes: true });
  await pLimit(16).map(entries, async (entry) => {
    const path = join(folder, entry.name);
    if (entry.isDirectory()) return syncTree(path);
    const file = await open(path, "r+");
    await file.sync().finally(() => file.close());
  });
  syncFolder(folder);
}
