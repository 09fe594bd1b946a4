import { createReadStream, statSync } from "node:fs";
import { open, rename, rm } from "node:fs/promises";
import { dirname } from "node:path";
import type { Readable, Writable } from "node:stream";
import { syncFolder } from "../db/disk";

/** Hears how far a long job has come, often. It can stop the job by throwing. */
export type OnProgress = (done: string) => void;

export const PARTIAL = ".partial";

/** `share` says how much has been read, such as "40%". */
export function readWithShare(path: string): { stream: Readable; share(): string } {
  const found = statSync(path, { throwIfNoEntry: false });
  if (!found || found.isDirectory()) throw new Error(`There is no file at ${path}`);
  const stream = createReadStream(path, { highWaterMark: 256 * 1024 });
  // A pipe has no size.
  const share = (): string =>
    found.size > 0
      ? `${Math.floor((100 * stream.bytesRead) / found.size)}%`
      : `${Math.floor(stream.bytesRead / 1e6)} MB`;
  return { stream, share };
}

/** Leaves at `path` either all that `fill` wrote, on disk and for its owner's eyes only, or what was there before. */
export async function writeWhole(path: string, fill: (file: Writable) => Promise<void>): Promise<void> {
  // The renaming would replace a device or a pipe, and not write to it.
  if (statSync(path, { throwIfNoEntry: false })?.isFile() === false) {
    throw new Error(`${path} is a folder, a device or a pipe. Name a file.`);
  }
  if (!statSync(dirname(path), { throwIfNoEntry: false }))
    throw new Error(`There is no folder ${dirname(path)}`);
  const partial = path + PARTIAL;
  await rm(partial, { force: true });
  const file = await open(partial, "wx", 0o600);
  try {
    await fill(file.createWriteStream({ flush: true }));
  } catch (error) {
    await file.close();
    await rm(partial);
    if ((error as NodeJS.ErrnoException).code !== "ENOSPC") throw error;
    throw new Error(`The disk that holds ${dirname(path)} is full. Nothing was written.`);
  }
  await rename(partial, path);
  syncFolder(dirname(path));
}
