import { randomUUID } from "node:crypto";
import { canyonListSchema, cataloguePageSchema, summarySchema } from "@canyon-topo/core";
import { expect, test } from "vitest";
import { canyons, site } from "../db/schema";
import { serverForFile } from "../testing/server";

const server = await serverForFile();
const twin = await serverForFile({ beside: server });
const as = await server.signIn();
const namesFor = async (query, on = server) =>
  (await on.ok("GET", `/canyons?${query}`)).canyons.map(({ name }) => name);

test("the guide starts empty, and a draft leaves no trace in it", async () => {
  const empty = await server.ok("GET", "/catalogue");
  expect(empty).toMatchObject({ version: 0, canyons: [], removed: [], next: null });
  const draft = await server.addCanyon(as, { status: "draft" });
  expect(await namesFor("")).toEqual([]);
  await server.ok("DELETE", `/canyons/${draft.id}`, { as });
  expect(await server.ok("GET", "/catalogue")).toEqual(empty);
});

test("search filters and pages, and an unknown value passes no filter", async () => {
  const region = "Filterland";
  const easy = await server.addCanyon(as, {
    region,
    name: "Gours Doux",
    vertical: 2,
    commitment: "I",
    descentMin: 60,
  });
  await server.addCanyon(as, { region, name: "Höllenschlucht", vertical: 6 });
  await server.addCanyon(as, { region, name: "Inconnu", vertical: null, commitment: null, descentMin: null });
  const found = await server.ok(
    "GET",
    "/canyons?region=filterland&vertical=1-4&commitment=I-III&maxTotalMin=200",
  );
  expect(canyonListSchema.parse(found)).toEqual(found);
  expect(found.canyons).toEqual([summarySchema.parse(easy)]);
  expect(await namesFor("q=hollenschlutch")).toEqual(["Höllenschlucht"]);
  expect(await namesFor("bbox=0,0,1,1")).toEqual([]);
  const { next } = await server.ok("GET", "/canyons?region=filterland&limit=2");
  expect(await namesFor(`region=filterland&limit=2&cursor=${next}`)).toEqual(["Inconnu"]);
});

test.each(["bbox=1,2,3", "vertical=9", "limit=201", "limit=0", "cursor=nonsense", "q=a&q=b", "q=%00"])(
  "%s is refused by name",
  async (query) => {
    const { status, body } = await server.call("GET", `/canyons?${query}`);
    expect([status, body.message.split(":")[0]]).toEqual([400, query.split("=")[0]]);
  },
);

test("a sync that pages while canyons change ends with the same catalogue as the server", async () => {
  const added = [];
  for (const name of "ABCDEF") added.push(await server.addCanyon(as, { name }));
  const changes = [
    () => server.ok("PATCH", "/me", { as, body: { nickname: "Touches them all" } }),
    () => server.editCanyon(as, added[0], { name: "Renamed" }),
    () => server.ok("DELETE", `/canyons/${added[1].id}`, { as }),
    () => server.editCanyon(as, added[2], { status: "unpublished" }),
  ];
  const phone = new Map();
  let page = { next: "" };
  while (page.next !== null) {
    page = await server.ok("GET", `/catalogue?limit=2&cursor=${page.next}`);
    expect(cataloguePageSchema.parse(page)).toEqual(page);
    for (const canyon of page.canyons) phone.set(canyon.id, canyon);
    for (const id of page.removed) phone.delete(id);
    await changes.shift()?.();
  }
  expect(changes).toEqual([]);
  expect(phone).toEqual(
    new Map((await server.ok("GET", "/canyons")).canyons.map((canyon) => [canyon.id, canyon])),
  );

  await server.editCanyon(as, added[3], { access: "closed" });
  const delta = await server.call("GET", `/catalogue?since=${page.version}`);
  expect(delta.body).toMatchObject({ canyons: [{ id: added[3].id, access: "closed" }], removed: [] });
  expect(delta.bytes.length).toBeLessThan(2000);
});

test("two busy servers never answer with what came before an acknowledged write", async () => {
  let canyon = await server.addCanyon(as, { region: "Relay" });
  const path = `/canyons/${canyon.id}`;
  let busy = true;
  // These keep both servers' memory warm, which is when a stale answer could be given.
  const readers = [server, twin].map(async (on) => {
    while (busy)
      await Promise.all([on.ok("GET", path), namesFor("region=relay", on), new Promise(setImmediate)]);
  });
  try {
    for (let round = 0; round < 40; round++) {
      const [writer, reader] = round % 2 ? [server, twin] : [twin, server];
      canyon = await writer.editCanyon(as, canyon, { name: `Round ${round}` });
      const [document, names] = await Promise.all([reader.ok("GET", path), namesFor("region=relay", reader)]);
      expect([document.name, ...names]).toEqual([canyon.name, canyon.name]);
    }
  } finally {
    busy = false;
    await Promise.all(readers);
  }
});

test("a database that is replaced under a running server is read again from nothing", async () => {
  const canyon = await server.addCanyon(as);
  await server.ok("GET", `/canyons/${canyon.id}`);
  expect(await namesFor("")).not.toEqual([]);
  const epoch = randomUUID();
  await server.db.write(async (tx) => {
    await tx.update(canyons).set({ status: "draft" });
    await tx.update(site).set({ epoch });
  });
  expect(await namesFor("")).toEqual([]);
  expect((await server.call("GET", `/canyons/${canyon.id}`)).status).toBe(404);
  expect((await server.ok("GET", "/catalogue")).epoch).toBe(epoch);
});
