import { randomUUID } from "node:crypto";
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { LRUCache } from "lru-cache";

/** A folder of files that never outgrows its bound: the least recently used go first. */
export type DiskCache = {
  folder: string;
  read(name: string): Promise<Buffer | null>;
  /** Counts as a use. */
  has(name: string): Promise<boolean>;
  write(name: string, data: Uint8Array | string): Promise<void>;
  /** `fill` writes a file at the path that it is given, and says what to call it. */
  add<Filled extends { name: string }>(fill: (path: string) => Promise<Filled>): Promise<Filled>;
};

/** A file takes whole blocks, so a million empty tiles are not free. */
const BLOCK_BYTES = 4096;

export function createDiskCache(folder: string, maxBytes: number): DiskCache {
  const index = new LRUCache<string, { size: number }>({
    maxSize: maxBytes,
    sizeCalculation: ({ size }) => Math.min(maxBytes, Math.ceil(size / BLOCK_BYTES + 0.001) * BLOCK_BYTES),
    dispose(_file, name, reason) {
      if (reason === "evict") rm(join(folder, name), { force: true }).catch(() => {});
    },
  });

  /** Files that a killed server left half written are counted too, and so age out. */
  async function countFiles(): Promise<void> {
    const files = [];
    for (const name of await readdir(folder).catch(() => [])) {
      const found = await stat(join(folder, name)).catch(() => null);
      if (found) files.push({ name, size: found.size, at: found.mtimeMs });
    }
    for (const { name, size } of files.sort((a, b) => a.at - b.at)) {
      if (!index.has(name)) index.set(name, { size });
    }
  }
  const counted = countFiles();

  const add: DiskCache["add"] = async (fill) => {
    await counted;
    await mkdir(folder, { recursive: true });
    const path = join(folder, `${randomUUID()}.part`);
    try {
      const filled = await fill(path);
      const { size } = await stat(path);
      await rename(path, join(folder, filled.name));
      index.set(filled.name, { size });
      return filled;
    } catch (error) {
      await rm(path, { force: true });
      throw error;
    }
  };

  return {
    folder,
    add,
    read(name) {
      index.get(name);
      return readFile(join(folder, name)).catch(() => null);
    },
    async has(name) {
      index.get(name);
      return (await stat(join(folder, name)).catch(() => null)) !== null;
    },
    async write(name, data) {
      // Flushed before it gets its name, so that a power cut cannot leave half a tile.
      await add((path) => writeFile(path, data, { flush: true }).then(() => ({ name })));
    },
  };
}
