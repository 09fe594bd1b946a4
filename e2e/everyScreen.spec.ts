import { randomUUID } from "node:crypto";
import { readdirSync } from "node:fs";
import { sampleIsland } from "../tools/sample-island";
import { loadIsland, SAMPLE_MODERATOR } from "../tools/sample-island/load";
import { test as base, button, expect, goOffline, openTab, shown } from "./support/fixtures";
import { cutOffTexts, seriousViolations } from "./support/legibility";
import { reportsOn } from "./support/reports";

const LONG_WORD = "Wildwassergletscherschluchtenwanderweg";

const test = base.extend({
  serverSettings: { MODERATORS: SAMPLE_MODERATOR },
  canyons: async ({ server }, use) => {
    const { canyons } = await sampleIsland();
    // Words too long for a line must break.
    Object.assign(canyons[0], {
      accessNote: `https://example.test/${"permit".repeat(9)}`,
      equipment: [LONG_WORD],
    });
    Object.assign(canyons[1], { name: LONG_WORD, region: LONG_WORD });
    await loadIsland(server.url, canyons);
    await use(canyons);
  },
});

/** Each route's file, with the addresses to open. At those that end in "#tabs", each tab is opened in turn. */
const screensOf = ({ id }) => ({
  "(tabs)/index": ["/"],
  "(tabs)/map": ["/map"],
  "(tabs)/offline": ["/offline"],
  "(tabs)/you": ["/you"],
  "+not-found": ["/canyon/none/of/this"],
  "canyon/[id]": [`/canyon/${id}#tabs`],
  contributions: ["/contributions#tabs"],
  "edit/[id]": [`/edit/${id}#tabs`, `/edit/${randomUUID()}?new=1`],
  "emergency/[id]": [`/emergency/${id}`],
  "emergency/plan/[id]": [`/emergency/plan/${id}`],
  "legal/privacy": ["/legal/privacy"],
  "legal/terms": ["/legal/terms"],
  "navigate/[id]": [`/navigate/${id}`],
  // A leg under way, and sign-in, have their own steps below.
  "navigate/index": [],
  "sign-in": [],
  queue: ["/queue#tabs"],
  recent: ["/recent"],
  "report/[canyonId]": [`/report/${id}`],
});

test("the tour below knows every route", () => {
  const routes = readdirSync("apps/mobile/src/app", { recursive: true }).flatMap(
    (file) => file.match(/^.*(?<!_layout)(?=\.tsx$)/) ?? [],
  );
  expect(Object.keys(screensOf({})).sort()).toEqual(routes.sort());
});

for (const [name, device, textScale] of [
  ["in English, light, on a laptop", { viewport: { width: 1280, height: 800 }, isMobile: false }, 1],
  [
    "in French, dark, at 360 px with text at 200%",
    { viewport: { width: 360, height: 740 }, locale: "fr-FR", colorScheme: "dark" },
    2,
  ],
]) {
  test(`every screen passes axe and cuts nothing off ${name}`, async ({
    server,
    canyons: [canyon],
    openApp,
  }) => {
    test.slow();
    const [report] = await reportsOn(server, canyon);
    const flag = { targetType: "report", targetId: report.id, reason: "This is about another canyon." };
    await server.call("POST", "/flags", { ...(await server.signIn()), body: flag });
    const { lat, lng } = canyon.tracks[0].points[20];
    const geolocation = { latitude: lat, longitude: lng, accuracy: 8 };
    const session = await server.signIn(SAMPLE_MODERATOR);
    const page = await openApp("/", { session, permissions: ["geolocation"], geolocation, ...device });
    let count = 0;

    async function check(screen, scale = textScale) {
      await expect(page.getByRole("main").or(page.getByRole("dialog")).last()).toBeVisible();
      await expect(page.getByRole("progressbar", { name: /^(Loading|Chargement)$/ })).toHaveCount(0);
      await page.screenshot({ path: test.info().outputPath(`${String(++count).padStart(2, "0")}.png`) });
      expect.soft(await seriousViolations(page), screen).toEqual([]);
      expect.soft(await cutOffTexts(page, scale), screen).toEqual([]);
      await cutOffTexts(page, 1 / scale);
    }

    for (const address of Object.values(screensOf(canyon)).flat()) {
      await page.goto(address.replace("#tabs", ""));
      if (!address.endsWith("#tabs")) await check(address);
      else {
        await page.getByRole("tab").first().waitFor();
        for (const tab of await page.getByRole("tab").all()) {
          await tab.click();
          const title = await tab.textContent();
          // The topo is laid out for the text size that a phone reports, which a browser cannot feign. Core tests that.
          await check(`${address} ${title}`, title === "Topo" ? 1 : textScale);
        }
      }
    }

    await page.goto("/");
    await button(page, /^Filt/).click();
    await check("filters");
    for (const leg of [/^(Approach|Approche)/, /^(Descent|Descente)/]) {
      await page.goto(`/navigate/${canyon.id}`);
      await button(page, leg).click();
      await expect(page).toHaveURL("/navigate");
      await check(`${leg}`);
    }
    await page.evaluate(() => localStorage.removeItem("canyon-topo\\session"));
    await page.goto("/sign-in");
    await check("sign-in");
  });
}

test("a day is planned offline in French, from search to topo, by keyboard", async ({
  canyons: [canyon, other],
  openApp,
}) => {
  const page = await openApp(`/canyon/${canyon.id}`, { locale: "fr-FR" });
  await button(page, "Ajouter aux favoris").click();
  await button(page, /^Télécharger/).click();
  await button(page, "Enregistrer sans la carte").click();
  await expect(button(page, "Téléchargé, sans carte")).toBeVisible();
  await goOffline(page);

  await page.goto("/");
  await expect(page.getByRole("link", { name: other.name })).toBeVisible();
  await button(page, "Conditions récentes").click();
  await openTab(page, "Favoris");
  await expect(page.getByRole("link")).toHaveText([new RegExp(`${canyon.name}.*Normal.*hier`)]);
  await button(page, "Retour").click();

  /** Tabs forward to the control, as someone without a pointer would, and presses Enter. */
  async function reach(control) {
    for (
      let presses = 0;
      presses < 40 && !(await control.evaluate((node) => node === document.activeElement));
      presses++
    ) {
      await page.keyboard.press("Tab");
    }
    await expect(control).toBeFocused();
    await page.keyboard.press("Enter");
  }
  await page.getByRole("searchbox").focus();
  await page.keyboard.type("unicron");
  await expect(page.getByRole("link")).toHaveText([new RegExp(canyon.name)]);
  await reach(page.getByRole("checkbox", { name: "Téléchargés" }));
  await expect(page.getByRole("checkbox", { name: "Téléchargés" })).toBeChecked();
  await reach(page.getByRole("link"));
  await expect(shown(page, "Durée totale")).toBeVisible();
  await expect(shown(page, /^Coucher du soleil à \d\d:\d\d/)).toBeVisible();
  await reach(button(page, /Comprendre la cotation/));
  await expect(shown(page, "Engagement, de I à VI")).toBeVisible();
  await page.keyboard.press("Escape");
  await reach(page.getByRole("tab", { name: "Topo" }));
  await expect(shown(page, "Ces informations peuvent être périmées")).toBeVisible();
  await expect(shown(page, /Rappel \d+ m/).first()).toBeVisible();
});
