import { button, expect } from "./fixtures";

export async function downloadWithoutMap(page) {
  await button(page, /^Download/).click();
  await button(page, "Save without the map").click();
  await expect(button(page, "Downloaded, no map")).toBeVisible();
}
