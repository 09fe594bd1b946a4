import { randomUUID } from "node:crypto";
import { startWeatherHost } from "../apps/server/src/weather/testing/weatherHost";
import { test as base, expect, goOffline, shown } from "./support/fixtures";
import { downloadWithoutMap } from "./support/library";

const HOURS = {
  "-20": { precipitation: 14 },
  "-19": { precipitation: 22 },
  10: { precipitation: null },
  30: { precipitation: 14, weather_code: 95 },
};
const DAY_MS = 86_400_000;

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  serverSettings: async ({}, use) => {
    const host = await startWeatherHost((hours) => HOURS[hours]);
    await use({ WEATHER_URL: host.url });
    host.close();
  },
});

test("rain shows on Overview and beside an older report, and goes offline with the download", async ({
  server,
  openApp,
}) => {
  const author = await server.signIn();
  const canyon = await server.addCanyon(author);
  const visitDate = new Date(Date.now() - 3 * DAY_MS).toISOString().slice(0, 10);
  await server.call("POST", `/canyons/${canyon.id}/reports`, {
    ...author,
    body: {
      id: randomUUID(),
      visitDate,
      waterLevel: "normal",
      anchorState: "worn",
      text: "Clear pools all the way.",
    },
  });
  const page = await openApp(`/canyon/${canyon.id}`);
  await expect(page.getByRole("group", { name: "Past 72 h, 36 mm" })).toBeVisible();
  await expect(page.getByRole("group", { name: "Next 72 h, at least 14 mm" })).toBeVisible();
  await expect(page.getByRole("img", { name: /Unknown\..*14 mm, thunderstorm/i })).toBeVisible();
  for (const text of [
    "Rain since",
    "Thunderstorm forecast",
    "Rain upstream is not covered",
    "Open-Meteo.com",
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }

  await downloadWithoutMap(page);
  await goOffline(page);
  // In a second tab, since the rain is written a moment after the download counts.
  const later = await page.context().newPage();
  await page.clock.setFixedTime(Date.now() + 2 * DAY_MS + 60_000);
  await expect(async () => {
    await later.goto(`/canyon/${canyon.id}`);
    await expect(shown(later, "2 days old")).toBeVisible();
  }).toPass();
  await expect(later.getByRole("group", { name: "Past 72 h, as forecast, at least 50 mm" })).toBeVisible();
  await expect(shown(later, "Rain since")).toBeVisible();
  await expect(shown(later, "Thunderstorm forecast")).toHaveCount(0);
});
