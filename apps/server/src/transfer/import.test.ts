import { randomUUID } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { canyonBody } from "@canyon-topo/core/testing/canyons";
import { sql } from "drizzle-orm";
import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { readSite } from "../db/revision";
import { canyons, users } from "../db/schema";
import { tell } from "../http/refusal";
import { translators } from "../messages";
import { POSTGRES_URL } from "../testing/database";
import { serverForFile, serverForTest } from "../testing/server";
import { exportCanyons } from "./export";
import { importCanyons } from "./import";

const server = await serverForFile();
const AUTHOR = "importer@example.test";
const document = (changes) => ({ id: randomUUID(), ...canyonBody(changes) });
const asLines = (documents) => documents.map((one) => `${JSON.stringify(one)}\n`).join("");

/** Gives the result or the `error`, and the `bad` lines. */
async function importFile(content, { db, authorEmail = AUTHOR } = server) {
  const path = join(server.store.dataDir, randomUUID());
  writeFileSync(path, content);
  const bad = {};
  const onBadLine = (line, { sentences }) => {
    bad[line] = sentences.map((sentence) => tell(sentence, translators.en)).join(". ");
  };
  const job = { path, authorEmail, onBadLine, onProgress() {} };
  return { bad, ...(await importCanyons(db, job).catch(({ message }) => ({ error: message }))) };
}

test("every bad line is named, and then nothing is imported, not even the author", async () => {
  const as = await server.signIn();
  const [taken, deleted] = [await server.addCanyon(as), await server.addCanyon(as)];
  await server.ok("DELETE", `/canyons/${deleted.id}`, { as });
  const sound = Array.from({ length: 600 }, () => ({ id: randomUUID(), name: "Sound" }));
  const state = async ({ read }) => [
    await readSite(read),
    await read.$count(canyons),
    await read.$count(users),
  ];
  const before = await state(server.db);
  const { bad, error } = await importFile(
    Buffer.concat([
      Buffer.from(
        asLines([
          ...sound,
          document({ tracks: [] }),
          document({ vertical: 9, name: "a\0" }),
          { name: "No id" },
          sound[1],
          { ...taken, name: "Another" },
          deleted,
          [document()],
          null,
          document({ name: "x".repeat(9e6) }),
        ]),
      ),
      Buffer.from(`{"id": "${randomUUID()}", "name": "Été"}\n\n{"name": "Cut`, "latin1"),
    ]),
  );
  expect(bad).toEqual({
    601: "Descent track missing",
    602: expect.stringMatching(/^name: .* vertical: Must be at most 7/),
    603: "id: Required",
    604: "id: The same as on line 2",
    605: "A different canyon already has this id",
    606: "This canyon was deleted",
    607: expect.stringContaining("JSON object"),
    608: expect.stringContaining("JSON object"),
    609: "The line is longer than 8 MB",
    610: expect.stringContaining("UTF-8"),
    612: expect.stringContaining("whole on this line"),
  });
  expect(error).toBe("Nothing was imported. Bad lines: 11");
  expect(await state(server.db)).toEqual(before);
  expect((await importFile("\n")).error).toContain("holds no canyon");
});

test("a file saved on Windows is imported with its ids and statuses, and a second time changes nothing", async () => {
  const documents = [document({ name: "Cañón Importado" }), document({ status: "draft" })];
  const file = `\ufeff${asLines(documents).replaceAll("\n", "\r\n\r\n").trimEnd()}`;
  expect((await server.ok("GET", "/canyons?q=importado")).canyons).toEqual([]);
  expect(await importFile(file)).toEqual({ bad: {}, added: 2, unchanged: 0 });
  expect(await importFile(file)).toEqual({ bad: {}, added: 0, unchanged: 2 });

  expect((await server.ok("GET", "/canyons?q=importado")).canyons).toMatchObject([{ id: documents[0].id }]);
  const as = await server.signIn(AUTHOR);
  const { version } = await server.ok("GET", "/catalogue");
  const later = await server.addCanyon(as);
  expect((await server.ok("GET", `/catalogue?since=${version}`)).canyons).toMatchObject([{ id: later.id }]);
  for (const sent of documents) {
    const read = await server.ok("GET", `/canyons/${sent.id}`, { as });
    expect(read).toMatchObject({ ...sent, version: 1, authorId: as.user.id, ropeM: 60 });
  }
});

test("an export holds what the API gives, and imports into another server as the same canyons", async () => {
  await importFile(asLines(Array.from({ length: 120 }, () => document())));
  const other = await serverForTest();
  async function exported({ db, store }) {
    const path = join(store.dataDir, "canyons.jsonl");
    await exportCanyons(db, path, () => {});
    return readFileSync(path, "utf8");
  }
  const file = await exported(server);
  const parsed = (text) => text.trimEnd().split("\n").map(JSON.parse);
  const published = parsed(file).find(({ status }) => status === "published");
  expect(published).toEqual(await server.ok("GET", `/canyons/${published.id}`));

  expect(await importFile(file, other)).toEqual({ bad: {}, added: 124, unchanged: 0 });
  const authored = (text) =>
    parsed(text).map((one) => ({ ...one, authorId: 0, authorNickname: 0, updatedAt: 0 }));
  expect(authored(await exported(other))).toEqual(authored(file));
});

test.skipIf(!POSTGRES_URL)(
  "a server goes on writing during an import, and a phone in sync misses nothing",
  async () => {
    const command = await serverForTest({ beside: server });
    const [slow, quick] = [document(), document()];
    const authorEmail = "newcomer@example.test";
    const meanwhile = {};
    const db = {
      longWrite: (prepare, finish) =>
        command.db.longWrite(async (tx) => {
          const staged = await prepare(tx);
          meanwhile.as = await server.signIn(authorEmail);
          await server.addCanyon(meanwhile.as);
          await importFile(asLines([quick]));
          meanwhile.version = (await server.ok("GET", "/catalogue")).version;
          return staged;
        }, finish),
    };
    const people = await server.db.read.$count(users);
    expect(await importFile(asLines([slow]), { db, authorEmail })).toMatchObject({ added: 1 });
    expect((await server.ok("GET", `/catalogue?since=${meanwhile.version}`)).canyons).toMatchObject([
      { id: slow.id },
    ]);
    expect((await server.ok("GET", `/canyons/${slow.id}`)).authorId).toBe(meanwhile.as.user.id);
    expect(await server.db.read.$count(users)).toBe(people + 1);
  },
);

// On PostgreSQL, autovacuum could count them at the same moment.
test.skipIf(POSTGRES_URL)("an import leaves the database knowing how many canyons it holds", async () => {
  await importFile(asLines([document()]));
  const { rows } = await server.db.read.execute(
    sql`select reltuples from pg_class where relname = 'canyons'`,
  );
  expect(rows).toEqual([{ reltuples: await server.db.read.$count(canyons) }]);
});

test.skipIf(!POSTGRES_URL)("an import succeeds while a table is being vacuumed", async () => {
  const operator = new pg.Client(server.store.databaseUrl);
  await operator.connect();
  onTestFinished(() => operator.end());
  // The lock that a vacuum holds.
  await operator.query("begin; lock table photos in share update exclusive mode");
  expect(await importFile(asLines([document()]))).toEqual({ bad: {}, added: 1, unchanged: 0 });
});
