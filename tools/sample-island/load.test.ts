import { expect, test } from "vitest";
import { serverForFile } from "../../apps/server/src/testing/server";
import { sampleIsland } from ".";
import { loadIsland } from "./load";

const server = await serverForFile();

test("the API accepts the island, and loading it twice stores it once", async () => {
  const url = await server.app.listen({ port: 0, host: "127.0.0.1" });
  const { canyons } = await sampleIsland();
  const today = new Date();
  await loadIsland(url, canyons, today);
  await loadIsland(url, canyons, today);

  expect((await server.ok("GET", "/canyons")).canyons).toHaveLength(6);
  const { reports } = await server.ok("GET", `/canyons/${canyons[0].id}/reports`);
  expect(reports.map(({ authorNickname }) => authorNickname)).toEqual(
    ["A", "B", "C"].map((letter) => `Sample account ${letter}`),
  );
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  expect(reports[0].visitDate).toBe(yesterday.toLocaleDateString("sv"));
});
