import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { serverForFile } from "../testing/server";

const server = await serverForFile();
const as = await server.signIn();

test("canyons read at the same moment each get their own reply, before and after a change", async () => {
  const added = [];
  for (let count = 0; count < 20; count++)
    added.push(await server.addCanyon(as, { name: `Canyon ${count}` }));
  const draft = await server.addCanyon(as, { status: "draft" });
  const ids = [draft.id, randomUUID(), ...added.map(({ id }) => id), added[0].id];
  const readAll = async () =>
    (await Promise.all(ids.map((id) => server.call("GET", `/canyons/${id}`)))).map(
      ({ status, body }) => body.name ?? status,
    );
  const names = added.map(({ name }) => name);
  expect(await readAll()).toEqual([404, 404, ...names, names[0]]);

  await server.editCanyon(as, added[1], { name: "Renamed" });
  await server.editCanyon(as, added[2], { status: "unpublished" });
  await server.ok("DELETE", `/canyons/${added[3].id}`, { as });
  expect(await readAll()).toEqual([404, 404, names[0], "Renamed", 404, 410, ...names.slice(4), names[0]]);
});

test("a statement that hangs, then fails, holds up no other canyon", async () => {
  const [stuck, during, after] = await Promise.all([1, 2, 3].map(() => server.addCanyon(as)));
  const read = async ({ id }) => (await server.call("GET", `/canyons/${id}`)).status;
  let fail = null;
  const hang = () => new Promise((_, reject) => (fail = reject));
  vi.spyOn(server.db.read.$client, "query").mockImplementationOnce(hang);
  const stuckRead = read(stuck);
  await vi.waitUntil(() => fail);
  expect(await read(during)).toBe(200);
  fail(new Error("Query read timeout"));
  expect(await stuckRead).toBe(503);
  expect(await read(after)).toBe(200);
});
