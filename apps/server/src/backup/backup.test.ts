import { randomUUID } from "node:crypto";
import { readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { gunzipSync, gzipSync } from "node:zlib";
import { describe, expect, test } from "vitest";
import { readSite } from "../db/revision";
import { blocks, photos, TABLES, users } from "../db/schema";
import { databaseForTest, emptyStore } from "../testing/database";
import { folderForFile, folderForTest } from "../testing/folders";
import { expectFrozenReplies } from "../testing/frozen";
import { serverForFile, serverForTest } from "../testing/server";
import { backUp } from "./backup";
import { BACKUP_FORMAT } from "./format";
import { restore } from "./restore";

const folder = await folderForFile();
const newPath = () => join(folder, randomUUID());
const quiet = () => {};

// Each was taken from the frozen database in format 1, and is never edited.
const frozenBackup = (format) => fileURLToPath(new URL(`frozen/${format}.backup`, import.meta.url));

/** Read through Drizzle, and so not by the means that a backup uses. */
async function allRows(db) {
  const tables = [];
  for (const table of TABLES) {
    const rows = await db.read.select().from(table);
    tables.push(rows.map(({ epoch: _, ...row }) => JSON.stringify(row)).sort());
  }
  return tables;
}

test.each(Array.from({ length: BACKUP_FORMAT }, (_, index) => index + 1))(
  "a backup in format %i restores whole, even under a running server, and its tokens still work",
  async (format) => {
    const server = await serverForTest();
    await server.ok("GET", "/canyons");
    expect((await server.call("GET", "/me", { as: { token: "early" } })).status).toBe(401);
    await restore(server.db, frozenBackup(format), quiet);
    await expectFrozenReplies(server, 1, { restored: true });
  },
);

describe("a database with a row in every table", async () => {
  const server = await serverForFile({ store: await emptyStore({ embedded: true }) });
  await restore(server.db, frozenBackup(1), quiet);
  const as = await server.signIn();
  const awkward = 'é😀 \\ \\u0000 "quoted" \'; --\n\r\t\u2028 {a,b} null';
  const canyon = await server.addCanyon(as, { name: awkward, catchmentKm2: 0.1 + 0.2 });
  const report = await server.addReport(as, canyon, { text: awkward, waterTempC: 0.1 + 0.2 });
  // More than a batch of each, under a single and a double key.
  await server.db.write(async (tx) => {
    const crowd = Array.from({ length: 2000 }, () => randomUUID());
    await tx
      .insert(users)
      .values(crowd.map((id) => ({ id, email: id, nickname: id, createdAt: new Date() })));
    await tx.insert(blocks).values(crowd.map((id, at) => ({ userId: crowd[at % 3], blockedId: id })));
    const image = Buffer.from(Array.from({ length: 256 }, (_, byte) => byte));
    const photo = { reportId: report.id, sentSha256: "", width: 1, height: 1, image, thumbnail: image };
    await tx.insert(photos).values(crowd.slice(0, 9).map((id, position) => ({ ...photo, id, position })));
  });

  test("goes from the embedded database to the engine under test and back, with every row the same", async () => {
    const original = await allRows(server.db);
    let from = server.db;
    for (const options of [{}, { embedded: true }]) {
      const [path, { db: to }] = [newPath(), await databaseForTest(options)];
      expect(await backUp(from, path, quiet)).toBe(original.flat().length);
      expect(statSync(path).mode & 0o777).toBe(0o600);
      await restore(to, path, quiet);
      expect(await allRows(to)).toEqual(original);
      expect((await readSite(to.read)).epoch).not.toBe((await readSite(from.read)).epoch);
      from = to;
    }
  });

  test("is not restored over", async () => {
    const before = await allRows(server.db);
    await expect(restore(server.db, frozenBackup(1), quiet)).rejects.toThrow("already holds data");
    expect(await allRows(server.db)).toEqual(before);
  });

  test("keeps its last backup when the next one fails", async () => {
    const path = join(await folderForTest(), "last");
    writeFileSync(path, "earlier");
    const fillDisk = () => {
      throw Object.assign(new Error(), { code: "ENOSPC" });
    };
    await expect(backUp(server.db, path, fillDisk)).rejects.toThrow(/disk .* is full/);
    expect(readdirSync(join(path, ".."))).toEqual(["last"]);
    expect(readFileSync(path, "utf8")).toBe("earlier");
    await expect(backUp(server.db, folder, quiet)).rejects.toThrow("Name a file");
  });
});

describe("on a running server", async () => {
  const server = await serverForFile();

  test("a file that is damaged or too new is refused, and changes nothing", async () => {
    const packed = readFileSync(frozenBackup(1));
    const text = gunzipSync(packed).toString();
    const flipped = packed.map((byte, at) => (at === packed.length >> 1 ? ~byte : byte));
    const before = await readSite(server.db.read);
    for (const [bytes, cause] of [
      ["", "not a backup"],
      ['{"name": "A"}\n', "not a backup"],
      [gzipSync("a text"), "not a backup"],
      [packed.subarray(0, -1), "cut off"],
      [flipped, "damaged"],
      [gzipSync(text.replace(/\d+\n$/, "")), "cut off"],
      [gzipSync(text.replace(/("flags"\n).*\n/, "$1")), "damaged"],
      [gzipSync(text.replace('"users"', '"users\\"; --"')), "damaged"],
      [gzipSync(text.replace('"canyonTopoBackup":1', '"canyonTopoBackup":999')), "newer canyon-topo"],
      [gzipSync(text.replace('"databaseFormat":1', '"databaseFormat":999')), "newer canyon-topo"],
    ]) {
      const path = newPath();
      writeFileSync(path, bytes);
      await expect(restore(server.db, path, quiet)).rejects.toThrow(cause);
    }
    expect(await readSite(server.db.read)).toEqual(before);
    expect(await server.db.read.$count(users)).toBe(0);
  });

  test("a snapshot holds one instant, while reads go on and no write is refused", async () => {
    const as = await server.signIn();
    let write = null;
    await server.db.snapshot(async (state) => {
      const before = await state.$count(users);
      write = server.signIn();
      // On PostgreSQL the write does not wait.
      if (server.store.databaseUrl) await write;
      for (let read = 0; read < 20; read++) await server.ok("GET", "/me", { as });
      expect(await state.$count(users)).toBe(before);
    });
    await server.ok("GET", "/me", { as: await write });
  });
});
