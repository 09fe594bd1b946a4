import { fullCanyon } from "@canyon-topo/core/testing/fullCanyon";
import { sampleObstacles } from "@canyon-topo/core/testing/obstacles";
import { button, expect, goOffline, shown, test } from "./support/fixtures";

/** The lines of the drawn rows, in the browser's real font, that leave their row, touch another or wrap again. */
const labelFaults = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll("[aria-expanded]")].flatMap((row) => {
      const frame = row.getBoundingClientRect();
      const boxes = [...row.querySelectorAll("div[dir]")].map((label) => {
        const range = document.createRange();
        range.selectNodeContents(label);
        const { left, right } = range.getBoundingClientRect();
        const { top, bottom } = label.getBoundingClientRect();
        return { text: label.textContent, left, right, top, bottom };
      });
      const touch = (a, b) =>
        a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom - 0.5 && b.top < a.bottom - 0.5;
      const outside = (box) => box.right > frame.right - 10 || box.bottom > frame.bottom;
      if (boxes.length === 0) return ["A row has no labels"];
      return boxes.filter((a) => outside(a) || boxes.some((b) => touch(a, b))).map(({ text }) => text);
    }),
  );

test("300 obstacles read one by one at 360 px in French, with no label cut off or overlapping", async ({
  server,
  openApp,
}) => {
  const obstacles = sampleObstacles(300);
  obstacles[0].note = `Relais TRÈS arrosé, œil au RAPPEL D’EAU (30 m) : ${"https://example.test/".repeat(9)} ${"fil, tir, ".repeat(60)}fin`;
  const { id } = await server.addCanyon(await server.signIn(), { obstacles });
  const page = await openApp(`/canyon/${id}?tab=topo`, {
    locale: "fr-FR",
    viewport: { width: 360, height: 740 },
  });
  await expect(shown(page, "Ces informations peuvent être périmées")).toBeVisible();
  await expect(shown(page, /Ne descendez pas le n°\s25/)).toBeVisible();
  await expect(shown(page, "Relais TRÈS")).toBeHidden();
  await button(page, /^1\. Rappel 12 m\. Deux points, rive gauche/).click();
  await expect(shown(page, "Relais TRÈS")).toBeVisible();
  expect(await labelFaults(page)).toEqual([]);

  await button(page, "Légende").click();
  await expect(page.getByRole("dialog").getByText("Longue marche")).toBeVisible();
  await button(page, "Fermer").click();

  await expect(async () => {
    await page
      .locator("[aria-expanded]")
      .last()
      .evaluate((row) => {
        let list = row;
        while (getComputedStyle(list).overflowY !== "auto") list = list.parentElement;
        list.scrollTop = list.scrollHeight;
      });
    await expect(button(page, /^300\. Rappel 20 m\. Ne pas descendre/)).toBeAttached({ timeout: 1000 });
  }).toPass();
  expect(await labelFaults(page)).toEqual([]);
  expect(await page.locator("[aria-expanded]").count()).toBeLessThan(150);
});

test("30 obstacles with notes and a long description print offline on the two sides of one A4 or Letter sheet", async ({
  server,
  openApp,
}) => {
  const canyon = fullCanyon(30, "fr");
  const { id } = await server.addCanyon(await server.signIn(), {
    ...canyon,
    descriptionMd: `<img src=x> ${canyon.descriptionMd.slice(3)}`,
  });
  const page = await openApp(`/canyon/${id}?tab=topo`, { colorScheme: "dark", locale: "fr-FR" });
  await button(page, /^1\. /).waitFor();
  await goOffline(page);
  // The browser's own dialog cannot be driven. What it would print is what `page.pdf` prints.
  await page.evaluate(() => {
    window.print = () => document.body.setAttribute("data-printing", "");
  });
  await button(page, "Imprimer ou enregistrer en PDF").click();
  await page.locator("[data-printing]").waitFor();

  const sheet = page.locator("#printed");
  for (const text of [
    "v4 a3 III",
    "Secours 112",
    "au moins 70 m",
    "Réglementé · Interdit chaque année du 1 nov. au 31 mars · Groupes de huit personnes au plus. · Accès vérifié le 4 mai 2021",
    "Barrage en amont",
    "44.11000, 7.10500",
    "<img src=x> Approche",
    "Version 1",
    "30 · Désescalade 3 m",
  ]) {
    await expect(sheet).toContainText(text);
  }
  const pagesOf = async (format) => (await page.pdf({ format })).toString("latin1").match(/\/Type \/Page\b/g);
  expect(await pagesOf("A4")).toHaveLength(2);
  // The shorter paper, on a device that has none of the fonts that the sheet names.
  await sheet.locator(".sheet").evaluate((element) => element.style.setProperty("font-family", "sans-serif"));
  expect(await pagesOf("Letter")).toHaveLength(2);

  await button(page, /^1\. /).click();
  await expect(sheet).not.toBeAttached();
});
