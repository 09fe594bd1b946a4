import { closeSync, openSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

/**
 * Keeps other processes out of a folder, and returns the way to let them in again. The operating system holds
 * the lock, so it ends with the process, however that ends.
 */
export function lockFolder(folder: string): () => void {
  // A native module, which a server on PostgreSQL does not need. It is pinned: 1.6 crashes Node 20.
  const { tryLock } = createRequire(import.meta.url)("fs-native-extensions") as {
    tryLock(file: number): boolean;
  };
  const file = openSync(join(folder, "database.lock"), "a");
  if (!tryLock(file)) {
    closeSync(file);
    throw new Error(
      `The database in ${folder} is in use by another canyon-topo process. Stop that one first.`,
    );
  }
  return () => closeSync(file);
}
