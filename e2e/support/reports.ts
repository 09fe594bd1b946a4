import { expect } from "@playwright/test";
import { button, choice, shown } from "./fixtures";

/** A calendar date where the tests run, which is also where their browsers are. */
export function daysAgo(days) {
  const date = new Date();
  date.setDate(date.getDate() - days);
  return date.toLocaleDateString("sv");
}

export const addReport = (server, { token }, canyon, changes = {}) =>
  server.call("POST", `/canyons/${canyon.id}/reports`, {
    token,
    body: {
      visitDate: daysAgo(0),
      waterLevel: "normal",
      anchorState: "good",
      text: "Clear water, and every pool is deep.",
      ...changes,
    },
  });

export const reportsOn = async (server, canyon) =>
  (await server.call("GET", `/canyons/${canyon.id}/reports`)).reports;

/** From the Conditions tab, fills in a new report without sending it. */
export async function fillReport(page, text, water = "High") {
  await button(page, "Write a report").click();
  await choice(page, water).click();
  await page.getByLabel("What did you find?").fill(text);
}

export async function sendReport(page) {
  await button(page, "Send").click();
  await expect(shown(page, "What did you find?")).toHaveCount(0);
}

export const conditionsOf = (canyon) => `/canyon/${canyon.id}?tab=conditions`;
