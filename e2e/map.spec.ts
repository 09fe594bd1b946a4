import { sampleIsland } from "../tools/sample-island";
import { test as base, button, expect, goOffline, openTab, shown } from "./support/fixtures";
import { drawn, lookAt, mapOf, mapSettled, tapMapAt } from "./support/map";
import { addReport } from "./support/reports";

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
  island: async ({}, use) => use(await sampleIsland()),
  serverSettings: ({ island }, use) => use({ BASEMAP: island.basemap, TERRAIN: island.terrain }),
});

async function publish(server, canyons) {
  const { token } = await server.signIn();
  for (const body of canyons) await server.call("POST", `/canyons/${body.id}`, { token, body });
}

test("acceptance 6: in airplane mode a downloaded canyon shows its map, its tracks, my position and its reports", async ({
  island,
  server,
  openApp,
}) => {
  const [canyon] = island.canyons;
  await publish(server, [canyon]);
  const report = await addReport(server, await server.signIn(), canyon);
  const here = canyon.tracks[0].points[40];
  const geolocation = { latitude: here.lat, longitude: here.lng, accuracy: 12 };
  const online = await openApp(`/canyon/${canyon.id}`, { permissions: ["geolocation"], geolocation });
  await button(online, /^Download/).click();
  await expect(shown(online, "Downloaded").first()).toBeVisible({ timeout: 60_000 });
  await goOffline(online);
  await server.stop();

  // A cold start, on a device that has never shown a map.
  const page = await online.context().newPage();
  await online.close();
  await page.goto(`/canyon/${canyon.id}`);
  await openTab(page, "Map");
  for (const leg of ["approach", "descent", "return", "tracks-direction"])
    await drawn(page, leg).not.toEqual([]);
  await drawn(page, "landmark", "icon").toEqual(
    expect.arrayContaining(["start", "end", "carPark", "poi-spring"]),
  );
  await drawn(page, "landmark-label", "label").toContain("Start");
  await drawn(page, "position").toHaveLength(1);
  for (const layer of ["earth", "contour", "stream", "path"])
    await drawn(page, `package-${layer}`).not.toEqual([]);
  // A label is on screen only once its glyphs have loaded and it has been placed.
  await drawn(page, "package-contour-label", "ele").toContainEqual(expect.any(Number));
  const hasHeights = ({ map }) => map.style.tileManagers["package-terrain"].getRenderableIds().length > 0;
  await expect.poll(() => mapOf(page).evaluate(hasHeights)).toBe(true);
  await expect(page.getByRole("img", { name: /^Scale: \d+ m$/ })).toBeVisible();

  await page.getByRole("img", { name: /^Elevation profile/ }).tap();
  await drawn(page, "landmark", "icon").toContain("target");

  await button(page, "My position").click();
  const centre = () => mapOf(page).evaluate(({ map }) => ({ ...map.getCenter() }));
  await expect.poll(centre).toEqual({ lat: expect.closeTo(here.lat, 5), lng: expect.closeTo(here.lng, 5) });
  await lookAt(page, canyon.arrivalParking, 14.5);
  await drawn(page, "package-stream-label", "name").toContainEqual(expect.any(String));
  await lookAt(page, here, 17);
  await drawn(page, "package-contour").not.toEqual([]);

  await openTab(page, "Conditions");
  await expect(shown(page, report.text)).toBeVisible();
  await expect(shown(page, /Reports last checked \d/)).toBeVisible();
});

test("the Map leads from a cluster to a canyon, and keeps what was viewed", async ({
  island,
  server,
  openApp,
}) => {
  const [canyon] = island.canyons;
  await publish(server, island.canyons);
  const page = await openApp("/");
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
  await openTab(page, "Map");
  await drawn(page, "pin", "name").toContain(canyon.name);
  await lookAt(page, canyon.start, 7);
  await drawn(page, "cluster-count", "point_count").toEqual([island.canyons.length]);
  await tapMapAt(page, canyon.start);
  await expect.poll(() => mapOf(page).evaluate(({ map }) => map.getZoom())).toBe(9);

  await button(page, "My position").click();
  await expect(shown(page, /^Enable location/)).toBeVisible();

  await button(page, "List the canyons in view").press("Enter");
  await expect(page.getByRole("region", { name: "Selected canyons" }).getByRole("link")).toHaveCount(
    island.canyons.length,
  );
  await button(page, "Close").press("Enter");

  await page.getByRole("searchbox").filter({ visible: true }).fill(canyon.name);
  await drawn(page, "pin", "name").toEqual([canyon.name]);
  await tapMapAt(page, canyon.start);
  await expect(page.getByRole("region", { name: canyon.name })).toBeVisible();
  await drawn(page, "landmark", "icon").toEqual(expect.arrayContaining(["start", "end", "carPark"]));
  await drawn(page, "descent").not.toEqual([]);
  await button(page, "Open the guide").click();
  await page.getByRole("tab", { name: "Map", exact: true }).filter({ visible: true }).click();
  await drawn(page, "server-contour-label").not.toEqual([]);
  await mapSettled(page);

  await goOffline(page);
  await server.stop();
  await page.reload();
  await drawn(page, "server-contour-label").not.toEqual([]);
});

test("of the tiles that were viewed, the oldest go past the bound, and one that hangs is given up", async ({
  openApp,
}) => {
  const page = await openApp("/health");
  // Filling the real bound takes a minute.
  await page.context().route("**/sw.js", async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replace("maxEntries:1e3", "maxEntries:3"),
    });
  });
  await page.goto("/");
  await page.waitForFunction(() => navigator.serviceWorker.controller?.state === "activated");
  const kept = () =>
    page.evaluate(async () =>
      (await (await caches.open("viewed-tiles")).keys()).map(({ url }) => Number(url.split("/").at(-2))),
    );
  for (const column of [0, 1, 2, 3, 4]) {
    await page.evaluate((x) => fetch(`/tiles/vector/15/${x}/0`), column);
    await expect.poll(kept).toEqual([column - 2, column - 1, column].filter((x) => x >= 0));
  }

  await page.context().route("**/tiles/vector/15/9/0", () => {});
  const [worker] = page.context().serviceWorkers();
  await worker.evaluate(() => {
    const timeout = AbortSignal.timeout.bind(AbortSignal);
    AbortSignal.timeout = (ms) => timeout(ms / 100);
  });
  await expect(page.evaluate(() => fetch("/tiles/vector/15/9/0"))).rejects.toThrow("Failed to fetch");
});

base(
  "with no tiles the tracks draw on the grid, and with no worker or no WebGL the places are listed",
  async ({ server, openApp }) => {
    const canyon = await server.addCanyon(await server.signIn());
    const page = await openApp(`/canyon/${canyon.id}?tab=map`, { serviceWorkers: "block" });
    await drawn(page, "descent").not.toEqual([]);
    await expect.poll(() => mapOf(page).evaluate(({ map }) => map.hasImage("grid"))).toBe(true);

    await page.context().route("**/maplibre-gl-worker.mjs", (route) => route.abort());
    await page.reload();
    await expect(shown(page, "The map cannot be shown")).toBeVisible();

    await page.context().unrouteAll();
    await page.addInitScript(() => {
      HTMLCanvasElement.prototype.getContext = () => null;
    });
    await page.reload();
    for (const words of ["The map cannot be shown", "Cold spring", "44.11000, 7.10500", "1.2 km", "20° N"]) {
      await expect(shown(page, words).first()).toBeVisible();
    }
  },
);
