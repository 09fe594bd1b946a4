import sharp from "sharp";
import { storedFiles } from "./support/device";
import { button, choice, expect, goOffline, openTab, shown, test } from "./support/fixtures";
import { downloadWithoutMap } from "./support/library";
import { addReport, conditionsOf, daysAgo, fillReport, reportsOn, sendReport } from "./support/reports";
import { MODERATOR } from "./support/server";

const TEXT = "A tree lies across the last rappel.";
const pending = (page) => shown(page, "Pending", { exact: true });

async function choosePhotos(page, files) {
  const choosing = page.waitForEvent("filechooser");
  await button(page, "Add a photo").click();
  await (await choosing).setFiles(files);
}

async function signInAs(page, email) {
  await page.getByLabel("E-mail address").fill(email);
  await button(page, "Send me a code").click();
  await page.getByLabel("Code").fill("000000");
  await page.getByLabel("Code").press("Enter");
}

test("acceptance 7: a report written offline is pending, then published, and announced on another device", async ({
  server,
  openApp,
}) => {
  const session = await server.signIn();
  const canyon = await server.addCanyon(session);
  const writer = await openApp(`/canyon/${canyon.id}`, { session });
  await downloadWithoutMap(writer);
  await goOffline(writer);

  await openTab(writer, "Conditions");
  await fillReport(writer, TEXT);
  await choice(writer, "Worn").click();
  await button(writer, "Pick from the topo").click();
  await button(writer, /Rappel 28 m/).click();
  // As a camera saves it: on its side, with a note of which way is up.
  const buffer = await sharp({ create: { width: 4000, height: 3000, channels: 3, background: "teal" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await choosePhotos(writer, [
    { name: "notes.jpg", mimeType: "image/jpeg", buffer: Buffer.from("Not a photo") },
    { name: "tree.jpg", mimeType: "image/jpeg", buffer },
  ]);
  await expect(shown(writer, "notes.jpg is not an image")).toBeVisible();
  await sendReport(writer);
  await expect(pending(writer)).toBeVisible();

  await writer.reload();
  await expect(pending(writer)).toBeVisible();
  await button(writer, "Edit").click();
  await writer.getByLabel("What did you find?").fill(`${TEXT} Bring a saw.`);
  await sendReport(writer);
  expect(await reportsOn(server, canyon)).toEqual([]);

  const reader = await openApp(conditionsOf(canyon));
  await expect(shown(reader, "No reports yet")).toBeVisible();
  // It is sent whichever screen is open.
  await writer.goto("/offline");
  await expect(shown(writer, "Clue des Hirondelles")).toBeVisible();
  await writer.context().setOffline(false);
  await expect(shown(writer, "Report sent: Clue des Hirondelles")).toBeVisible();
  expect(await reportsOn(server, canyon)).toMatchObject([
    { state: "published", waterLevel: "high", anchorState: "worn", photos: [{ width: 1200, height: 1600 }] },
  ]);

  await button(reader, "1 new report").click({ timeout: 60_000 });
  await expect(shown(reader, `${TEXT} Bring a saw.`)).toBeVisible();
  await expect(shown(reader, "At obstacle 3 · Rappel 28 m")).toBeVisible();
  await expect(button(reader, "1 new report")).toHaveCount(0);
  await openTab(reader, "Topo");
  await button(reader, /Rappel 28 m/).click();
  await expect(shown(reader, "Bring a saw.")).toBeVisible();
  await openTab(reader, "Overview");
  await button(reader, "Photo 1 of 1").click();
  await expect(reader.getByRole("dialog").locator("img")).toHaveJSProperty("naturalHeight", 1600);

  await writer.goto(conditionsOf(canyon));
  await expect(shown(writer, "Bring a saw.")).toBeVisible();
  await expect(pending(writer)).toHaveCount(0);
});

test("acceptance 12: a future visit date is refused, and the report is not saved", async ({
  server,
  openApp,
}) => {
  const session = await server.signIn();
  const canyon = await server.addCanyon(session);
  const page = await openApp(conditionsOf(canyon), { session });
  await fillReport(page, TEXT);
  await expect(page.getByLabel("Visit date")).toHaveValue(daysAgo(0));
  await page.getByLabel("Visit date").fill(daysAgo(-1));
  await button(page, "Send").click();
  await expect(shown(page, "The visit date cannot be in the future")).toBeVisible();
  await button(page, "Back").click();
  await expect(shown(page, "No reports yet")).toBeVisible();
  await expect(pending(page)).toHaveCount(0);
  expect(await reportsOn(server, canyon)).toEqual([]);

  // The words outlast the form, and go once the date is right. Their author can then change and delete them.
  await page.reload();
  await button(page, "Write a report").click();
  await expect(page.getByLabel("What did you find?")).toHaveValue(TEXT);
  await page.getByLabel("Visit date").fill(daysAgo(40));
  await sendReport(page);
  await button(page, "Actions on the report by author").click();
  await button(page, "Edit").click();
  await choice(page, "Low").click();
  await sendReport(page);
  await expect
    .poll(() => reportsOn(server, canyon))
    .toMatchObject([{ visitDate: daysAgo(40), waterLevel: "low" }]);
  await expect(shown(page, "Old report")).toBeVisible();
  await button(page, "Actions on the report by author").click();
  await button(page, "Delete").click();
  await expect(shown(page, "Delete this report?")).toBeVisible();
  await button(page, "Delete").click();
  await expect(shown(page, "No reports yet")).toBeVisible();
  await expect.poll(() => reportsOn(server, canyon)).toEqual([]);
});

test("two tabs and a lost reply make no duplicate", async ({ server, openApp }) => {
  const session = await server.signIn();
  const canyon = await server.addCanyon(session);
  const first = await openApp(conditionsOf(canyon), { session, serviceWorkers: "block" });
  const second = await first.context().newPage();
  await second.goto(conditionsOf(canyon));
  let losesReplies = true;
  let writes = 0;
  await first.context().route(/\/reports/, async (route) => {
    if (route.request().method() === "GET" || !losesReplies) return route.continue();
    await route.fetch();
    writes++;
    await route.abort();
  });
  await fillReport(first, TEXT);
  await sendReport(first);
  await expect(pending(second)).toBeVisible();
  await expect.poll(() => writes).toBeGreaterThanOrEqual(2);

  await button(second, "Edit").click();
  await second.getByLabel("What did you find?").fill("The tree has gone after all.");
  await sendReport(second);
  losesReplies = false;
  for (const page of [first, second]) {
    await expect(pending(page)).toHaveCount(0, { timeout: 60_000 });
    await expect(shown(page, "The tree has gone after all.")).toHaveCount(1);
  }
  expect(await reportsOn(server, canyon)).toMatchObject([{ text: "The tree has gone after all." }]);
});

test("a report waits for its own author, and one written signed out for someone to sign it", async ({
  server,
  openApp,
}) => {
  const anna = await server.signIn("anna@example.test");
  await server.signIn("bruno@example.test");
  const canyon = await server.addCanyon(anna);
  const page = await openApp(conditionsOf(canyon), { session: { ...anna, token: "expired" } });
  await fillReport(page, "Written by Anna, whose session ended.");
  await button(page, "Send").click();
  await expect(shown(page, "CC BY-SA 4.0")).toBeVisible();
  await button(page, "Back").click();
  await expect(shown(page, "It is sent when anna signs in")).toBeVisible();

  await fillReport(page, "Written by Bruno, on Anna's phone.");
  await button(page, "Send").click();
  await signInAs(page, "bruno@example.test");
  await expect(shown(page, "Did you write this report?")).toBeVisible();
  expect(await reportsOn(server, canyon)).toEqual([]);
  await button(page.getByRole("dialog"), "Send as bruno").click();
  await expect(button(page, "Actions on the report by bruno")).toBeVisible();
  await expect(shown(page, "It is sent when anna signs in")).toBeVisible();
  await expect(button(page, "Edit")).toHaveCount(0);

  await page.goto("/you");
  await button(page, "Sign out").click();
  await page.goto(conditionsOf(canyon));
  await fillReport(page, "Written by Anna, signed out.");
  await button(page, "Send").click();
  await signInAs(page, "anna@example.test");
  await expect(button(page, "Actions on the report by anna")).toHaveCount(2);
  await expect(page).toHaveURL(conditionsOf(canyon));
  expect(
    (await reportsOn(server, canyon)).map(({ text, authorNickname }) => [authorNickname, text]).sort(),
  ).toEqual([
    ["anna", "Written by Anna, signed out."],
    ["anna", "Written by Anna, whose session ended."],
    ["bruno", "Written by Bruno, on Anna's phone."],
  ]);
});

test("a download's reports are refreshed unopened, and read offline with a warning beside the latest", async ({
  server,
  openApp,
}) => {
  const session = await server.signIn();
  const canyon = await server.addCanyon(session);
  const mistaken = await addReport(server, session, canyon, { text: "Posted on the wrong canyon." });
  const page = await openApp(`/canyon/${canyon.id}`);
  await downloadWithoutMap(page);

  await server.call("POST", "/moderation/actions", {
    token: (await server.signIn(MODERATOR)).token,
    body: { action: "hide", targetType: "report", targetId: mistaken.id, reason: "Misplaced" },
  });
  await addReport(server, session, canyon, { visitDate: daysAgo(3), warning: true, text: TEXT });
  await addReport(server, session, canyon, { visitDate: daysAgo(1), waterLevel: "low" });
  await page.goto("/");
  await expect(page.getByRole("link", { name: /Water: Low.*yesterday.*Warning/ })).toBeVisible();
  await expect.poll(() => storedFiles(page, "guide-reports")).toMatch(TEXT);
  expect(await storedFiles(page, "")).not.toMatch("wrong canyon");

  await goOffline(page);
  await page.goto(`/canyon/${canyon.id}`);
  await expect(page.getByRole("alert").filter({ hasText: TEXT })).toContainText("3 days ago");
  await button(page, /Latest report.*yesterday.*Clear water/).click();
  await expect(shown(page, /Reports last checked \d/)).toBeVisible();
  await expect(shown(page, "Anchors good")).toHaveCount(2);
});

test("a form that is left keeps its words and photos, for its writer alone", async ({ server, openApp }) => {
  const anna = await server.signIn("anna@example.test");
  const canyon = await server.addCanyon(anna);
  const page = await openApp(conditionsOf(canyon), { session: anna });
  await fillReport(page, TEXT);
  const picture = sharp({ create: { width: 90, height: 60, channels: 3, background: "brown" } });
  const file = { name: "tree.png", mimeType: "image/png", buffer: await picture.png().toBuffer() };
  await choosePhotos(page, file);
  await expect(button(page, "Remove photo 1")).toBeVisible();

  await page.goto("/you");
  await button(page, "Sign out").click();
  await page.goto(`/report/${canyon.id}`);
  await expect(page.getByLabel("What did you find?")).toHaveValue("");

  await page.goto("/you");
  await button(page, "Sign in").click();
  await signInAs(page, "anna@example.test");
  await expect(button(page, "Sign out")).toBeVisible();
  await page.goto(`/report/${canyon.id}`);
  await expect(page.getByLabel("What did you find?")).toHaveValue(TEXT);
  const otherTab = await page.context().newPage();
  await otherTab.goto(`/report/${canyon.id}`);
  await choice(otherTab, "Dry").click();
  await page.evaluate(() => {
    window.setItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await choice(page, "Low").click();
  await expect(shown(page, "not saved on this device")).toBeVisible();
  await page.evaluate(() => {
    Storage.prototype.setItem = window.setItem;
  });
  await sendReport(page);
  await expect.poll(() => reportsOn(server, canyon)).toMatchObject([{ text: TEXT, photos: [{ width: 90 }] }]);

  // The same form, resumed in another tab, is the same report.
  await sendReport(otherTab);
  await expect
    .poll(() => reportsOn(server, canyon))
    .toMatchObject([{ waterLevel: "dry", photos: [{ width: 90 }] }]);
  await expect.poll(() => storedFiles(page, "outbox-photos")).toBe("");
});
