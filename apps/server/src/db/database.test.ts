import { existsSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { POSTGRES_URL, storeForTest } from "../testing/database";
import { folderForTest } from "../testing/folders";
import { openDatabase } from "./database";

test("a backup of a mistyped folder is refused, and no database is made there", async () => {
  const parent = await folderForTest();
  const dataDir = join(parent, "dtaa");
  await expect(openDatabase({ dataDir }, { mustExist: true })).rejects.toThrow(`no database in ${dataDir}`);
  expect(existsSync(dataDir)).toBe(false);
});

test.skipIf(!POSTGRES_URL)("and so is one of a PostgreSQL database that was never used", async () => {
  const store = await storeForTest();
  await expect(openDatabase(store, { mustExist: true })).rejects.toThrow("is empty");
  await (await openDatabase(store)).close();
  await (await openDatabase(store, { mustExist: true })).close();
});
