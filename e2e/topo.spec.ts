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

test("30 obstacles with notes print offline on the two sides of one A4 or Letter sheet", async ({
  server,
  openApp,
}) => {
  const { id } = await server.addCanyon(await server.signIn(), {
    obstacles: sampleObstacles(30).map((obstacle) => ({
      ...obstacle,
      note: obstacle.note || "Stay out of the main flow on the way down.",
    })),
    descriptionMd: `<img src=x> ${"Follow the yellow marks up the left side of the valley, then go down at the cairn. ".repeat(24)}`,
    access: "restricted",
    accessNote: "Groups of eight at most.",
    accessCheckedOn: "2021-05-04",
    closedPeriod: { from: "11-01", to: "03-31" },
    damUpstream: true,
  });
  const page = await openApp(`/canyon/${id}?tab=topo`, { colorScheme: "dark" });
  await button(page, /^1\. /).waitFor();
  await goOffline(page);
  // The browser's own dialog cannot be driven. What it would print is what `page.pdf` prints.
  await page.evaluate(() => {
    window.print = () => document.body.setAttribute("data-printing", "");
  });
  await button(page, "Print or save as PDF").click();
  await page.locator("[data-printing]").waitFor();

  const sheet = page.locator("#printed");
  for (const text of [
    "v4 a3 III",
    "Emergency 112",
    "at least 70 m",
    "Restricted · Closed every year from 1 Nov to 31 Mar · Groups of eight at most. · Access checked on 4 May 2021",
    "Dam upstream",
    "44.11000, 7.10500",
    "<img src=x> Follow",
    "Version 1",
    "30 · Downclimb 3 m",
  ]) {
    await expect(sheet).toContainText(text);
  }
  for (const format of ["A4", "Letter"]) {
    const pdf = await page.pdf({ format });
    expect(pdf.toString("latin1").match(/\/Type \/Page\b/g), format).toHaveLength(2);
  }

  await button(page, /^1\. /).click();
  await expect(sheet).not.toBeAttached();
});
