import { readdir, utimes, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";
import { folderForTest } from "../testing/folders";
import { createDiskCache } from "./diskCache";

const THREE_BLOCKS = 3 * 4096;

test("past its bound it deletes the files that were used longest ago, however small they are", async () => {
  const folder = await folderForTest();
  const cache = createDiskCache(folder, THREE_BLOCKS);
  for (const name of ["a", "b", "c"]) await cache.write(name, name);
  expect(`${await cache.read("a")}`).toBe("a");
  await cache.write("d", "");
  await expect.poll(() => readdir(folder)).toEqual(["a", "c", "d"]);
  expect(await cache.read("b")).toBeNull();
});

test("what an earlier run left counts toward the bound, half-written files too", async () => {
  const folder = await folderForTest();
  for (const [age, name] of ["c", "b", "killed.part"].entries()) {
    await writeFile(join(folder, name), name);
    await utimes(join(folder, name), 1000 - age, 1000 - age);
  }
  await createDiskCache(folder, THREE_BLOCKS).write("d", "d");
  await expect.poll(() => readdir(folder)).toEqual(["b", "c", "d"]);
});

test("a file larger than the bound pushes out all others, and goes with the next", async () => {
  const folder = await folderForTest();
  const cache = createDiskCache(folder, THREE_BLOCKS);
  await cache.write("small", "");
  await cache.write("large", Buffer.alloc(10 * THREE_BLOCKS));
  await expect.poll(() => readdir(folder)).toEqual(["large"]);
  await cache.write("next", "");
  await expect.poll(() => readdir(folder)).toEqual(["next"]);
});

test("a write that fails leaves nothing", async () => {
  const folder = await folderForTest();
  const fill = (path) => writeFile(path, "half").then(() => Promise.reject(new Error("disk full")));
  await expect(createDiskCache(folder, THREE_BLOCKS).add(fill)).rejects.toThrow("disk full");
  expect(await readdir(folder)).toEqual([]);
});
