import { closeSync, openSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

/**
 * Returns the way to unlock it, or null when another process has the lock. The operating system holds the
 * lock, so it ends with the process, however that ends.
 */
export function tryLockFile(path: string): (() => void) | null {
  // A native module, which a server on PostgreSQL does not need. It is pinned: 1.6 crashes Node 20.
  const { tryLock } = createRequire(import.meta.url)("fs-native-extensions") as {
    tryLock(file: number): boolean;
  };
  const file = openSync(path, "a");
  if (tryLock(file)) return () => closeSync(file);
  closeSync(file);
  return null;
}

/** Keeps other processes out of a database's folder, and returns the way to let them in again. */
export function lockFolder(folder: string): () => void {
  const unlock = tryLockFile(join(folder, "database.lock"));
  if (unlock) return unlock;
  throw new Error(`The database in ${folder} is in use by another canyon-topo process. Stop that one first.`);
}
