import sharp from "sharp";
import { button, expect, goOffline, openTab, shown, test } from "./support/fixtures";
import { downloadWithoutMap } from "./support/library";
import { addReport, daysAgo } from "./support/reports";

test("acceptance 10: an edit shows Update available on a device that downloaded the canyon", async ({
  server,
  openApp,
}) => {
  const author = await server.signIn();
  const canyon = await server.addCanyon(author);
  const page = await openApp(`/canyon/${canyon.id}`);
  await downloadWithoutMap(page);
  await button(page, "Back").click();
  await expect(page.getByRole("link", { name: canyon.name })).toContainText("Downloaded");

  await server.editCanyon(author, canyon, { statedRopeM: 80, access: "closed", dropM: 333 });
  await openTab(page, "Offline");
  await expect(shown(page, "Update available")).toBeVisible();

  // The closure and the longer rope show before the update, with no signal.
  await goOffline(page);
  await page.getByRole("link", { name: /kB · saved/ }).click();
  await expect(shown(page, "has been edited since")).toBeVisible();
  await expect(page.getByRole("group", { name: "Rope" })).toContainText("80 m");
  await expect(page.getByRole("alert").filter({ hasText: "Closed" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Drop" })).toContainText("210 m");

  await button(page, "Back").click();
  await page.context().setOffline(false);
  await button(page, "Update all").click();
  await expect(shown(page, "Update available")).toHaveCount(0);
  await goOffline(page);
  await page.goto(`/canyon/${canyon.id}`);
  await expect(page.getByRole("group", { name: "Drop" })).toContainText("333 m");
});

test("with no network the app reloads at any address, and a withdrawn canyon stays readable until deleted", async ({
  server,
  openApp,
}) => {
  const author = await server.signIn();
  const canyon = await server.addCanyon(author);
  const other = await server.addCanyon(author, { name: "Never opened" });
  const page = await openApp(`/canyon/${canyon.id}`);
  await downloadWithoutMap(page);
  const devtools = await page.context().newCDPSession(page);
  // What a browser needs to install the app: a manifest that it can read, with real icons.
  const { errors, data } = await devtools.send("Page.getAppManifest");
  const { icons, ...manifest } = JSON.parse(data);
  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({ name: "Canyon Topo", start_url: "/", display: "standalone" });
  const pictures = icons.map(async ({ src }) => sharp(await (await page.request.get(src)).body()).metadata());
  expect((await Promise.all(pictures)).map(({ width }) => width)).toEqual([192, 512, 512]);

  await server.call("DELETE", `/canyons/${canyon.id}`, author);
  await page.reload();
  await expect(shown(page, "Withdrawn")).toBeVisible();
  await page.goto("/offline");
  await expect(shown(page, "Withdrawn")).toBeVisible();

  await goOffline(page);
  await page.goto(`/canyon/${canyon.id}?tab=description`);
  await expect(shown(page, "limestone gorge")).toBeVisible();
  await expect(shown(page, "Withdrawn")).toBeVisible();
  await page.goto(`/canyon/${other.id}`);
  await expect(shown(page, "not on your device")).toBeVisible();
  await page.goto("/?q=never");
  await expect(page.getByRole("link")).toHaveText([/Never opened/]);

  await page.goto("/offline");
  await button(page, `Delete ${canyon.name}`).click();
  await button(page, "Delete").click();
  await expect(shown(page, "Nothing downloaded yet")).toBeVisible();
});

test("the list sorts by distance, Overview offers a plan B, and the favourites download in one go", async ({
  server,
  openApp,
}) => {
  const author = await server.signIn();
  const at = (name, lat) => {
    const start = { lat, lng: 7.1 };
    const end = { lat: lat - 0.005, lng: 7.1 };
    return server.addCanyon(author, {
      name,
      start,
      end,
      tracks: [{ segment: "descent", points: [start, end] }],
    });
  };
  await Promise.all([at("Alpha", 46), at("Bravo", 44.3), at("Charlie", 44.1)]);
  const page = await openApp("/", {
    permissions: ["geolocation"],
    geolocation: { latitude: 44, longitude: 7.1 },
  });
  await page.getByRole("checkbox", { name: "Near me" }).click();
  await expect(page.getByRole("link")).toHaveText([/Charlie.*11 km/, /Bravo.*33 km/, /Alpha.*223 km/]);

  await page.getByRole("link", { name: "Charlie" }).click();
  await button(page, "Add to favourites").click();
  await expect(page.getByRole("link")).toHaveText([/Bravo.*22 km/]);
  await page.getByRole("link").click();
  await expect(page.getByRole("heading", { name: "Bravo" })).toBeVisible();
  await button(page, "Add to favourites").click();

  await page.goto("/?favourites=true");
  await button(page, "Download these 2 canyons").click();
  await button(page, "Save without the map").click();
  await expect(page.getByRole("link")).toHaveText([/Bravo.*Downloaded/, /Charlie.*Downloaded/]);
});

test("a clock that was set back hides no edit, no withdrawal and no report's age", async ({
  server,
  openApp,
}) => {
  const author = await server.signIn();
  const canyon = await server.addCanyon(author);
  await addReport(server, author, canyon, { visitDate: daysAgo(60) });
  const page = await openApp(`/canyon/${canyon.id}`);
  await downloadWithoutMap(page);
  await page.clock.setFixedTime(new Date("2020-01-01"));

  const edited = await server.editCanyon(author, canyon, { statedRopeM: 80 });
  await page.reload();
  await expect(page.getByRole("group", { name: "Rope" })).toContainText("80 m");
  await expect(button(page, /Latest report.*Clear water/)).not.toContainText("today");

  await server.editCanyon(author, edited, { access: "closed" });
  await page.context().route(`**/canyons/${canyon.id}`, (route) => route.abort());
  await button(page, "Back").click();
  await page.getByRole("link", { name: /Closed/ }).click();
  await expect(page.getByRole("alert").filter({ hasText: "Closed" })).toBeVisible();

  await server.call("DELETE", `/canyons/${canyon.id}`, author);
  await page.goto("/offline");
  await expect(shown(page, "Withdrawn")).toBeVisible();
});
