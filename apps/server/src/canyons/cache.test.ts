import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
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
