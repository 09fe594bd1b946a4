import { readFile } from "node:fs/promises";
import sharp from "sharp";
import { button, choice, expect, openTab, shown, test } from "./support/fixtures";
import { addReport, conditionsOf, fillReport, reportsOn, sendReport } from "./support/reports";
import { MODERATOR } from "./support/server";

const TEXT = "Brown water over every anchor.";
const inSheet = (page, name) => button(page.getByRole("dialog"), name).click();

async function decide(page, action, reason) {
  await button(page, action).first().click();
  if (reason) await page.getByLabel("Reason", { exact: true }).fill(reason);
  await inSheet(page, action);
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

test("acceptance 11: a third flag hides a report and puts it in the Moderation Queue", async ({
  server,
  openApp,
}) => {
  const [author, first, second, third, moderator] = await Promise.all(
    ["author@example.test", "first@example.test", "second@example.test", "third@example.test", MODERATOR].map(
      server.signIn,
    ),
  );
  const canyon = await server.addCanyon(author);
  const image = await sharp({ create: { width: 90, height: 60, channels: 3, background: "brown" } })
    .png()
    .toBuffer();
  const photos = [{ id: crypto.randomUUID(), data: image.toString("base64") }];
  const report = await addReport(server, author, canyon, { waterLevel: "dangerous", text: TEXT, photos });
  for (const { token } of [first, second]) {
    await server.call("POST", "/flags", {
      token,
      body: { targetType: "report", targetId: report.id, reason: "Spam" },
    });
  }

  const reader = await openApp(conditionsOf(canyon), { session: third });
  await button(reader, "Actions on the report by author").click();
  await button(reader, "Flag this report").click();
  await inSheet(reader, "Flag");
  await expect(shown(reader, "Required")).toBeVisible();
  await inSheet(reader, "Wrong or unsafe");
  await inSheet(reader, "Flag");
  await expect(shown(reader, "A warning is under review")).toBeVisible();
  await expect(shown(reader, TEXT)).toHaveCount(0);
  await expect(shown(reader, "No reports yet")).toHaveCount(0);
  expect(await reportsOn(server, canyon)).toEqual([]);

  const queue = await openApp("/you", { session: moderator });
  await button(queue, "Moderation Queue").click();
  for (const text of [TEXT, "3 flags", "Hidden warning", "Wrong or unsafe"])
    await expect(shown(queue, text)).toBeVisible();
  await expect(button(queue, "Photo 1 of 1").locator("img")).toHaveJSProperty("complete", true);
  await decide(queue, "Restore");
  await expect(shown(queue, "Nothing is waiting")).toBeVisible();
  await button(reader, "Refresh").click();
  await expect(shown(reader, TEXT)).toBeVisible();

  await button(reader, "More").click();
  await button(reader, "Flag this canyon").click();
  await inSheet(reader, "Copied without permission");
  await inSheet(reader, "Flag");
  await expect(reader.getByRole("dialog")).toHaveCount(0);
  await openTab(queue, "Decided");
  await decide(queue, "Hide", "The water was low that day");
  await openTab(queue, "Waiting");
  await decide(queue, "Ban", "Copies guidebooks");
  await decide(queue, "Unpublish", "Taken from a book");
  await openTab(queue, "Log");
  await expect(shown(queue, /· moderator ·/)).toHaveText([/^Unpublished/, /^Banned/, /^Hidden/, /^Restored/]);
  await expect(shown(queue, `Report · ${canyon.name} · author`)).toHaveCount(2);
  await expect(shown(queue, "Person · author")).toBeVisible();

  const own = await openApp("/you", { session: author });
  await expect(shown(own, "Copies guidebooks")).toBeVisible();
  await button(own, "My Contributions").click();
  await expect(shown(own, "Taken from a book")).toBeVisible();
  await openTab(own, "Reports");
  await expect(shown(own, "By a moderator: The water was low that day")).toBeVisible();

  // Someone who has written no report is flagged from their canyon.
  const other = await server.addCanyon(await server.signIn("quiet@example.test"));
  await reader.goto(`/canyon/${other.id}`);
  await button(reader, "More").click();
  await button(reader, "Flag quiet").click();
  await reader.getByRole("dialog").getByRole("textbox").fill("Copies guidebooks");
  await inSheet(reader, "Flag");
  await expect(reader.getByRole("dialog")).toHaveCount(0);
  await openTab(queue, "Waiting");
  await expect(shown(queue, "quiet", { exact: true })).toBeVisible();
});

test.describe(() => {
  test.use({ serverSettings: { OPERATOR_CONTACT: "The Example Club, club@example.test" } });

  test("a person blocks an author, exports their data, and deletes their account leaving their canyon", async ({
    server,
    openApp,
  }) => {
    const session = await server.signIn("leaver@example.test");
    const canyon = await server.addCanyon(session);
    await addReport(server, await server.signIn("pest@example.test"), canyon, { text: TEXT });
    const page = await openApp(conditionsOf(canyon), { session });
    await button(page, "Actions on the report by pest").click();
    await button(page, "Block pest").click();
    await inSheet(page, "Block");
    await expect(shown(page, "by people you have blocked")).toBeVisible();
    await expect(shown(page, TEXT)).toHaveCount(0);
    await fillReport(page, "My last word on this canyon.");
    await sendReport(page);
    await expect.poll(() => reportsOn(server, canyon)).toHaveLength(2);

    await page.goto("/you");
    const [file] = await Promise.all([page.waitForEvent("download"), button(page, "Export my data").click()]);
    expect(JSON.parse(await readFile(await file.path(), "utf8"))).toMatchObject({
      user: { email: "leaver@example.test" },
      blocked: [{ nickname: "pest" }],
      canyons: [{ id: canyon.id }],
      reports: [{ text: "My last word on this canyon." }],
    });
    await button(page, "Blocked people").click();
    await inSheet(page, "Unblock pest");
    await expect(shown(page, "You have blocked nobody")).toBeVisible();
    await inSheet(page, "Close");

    await button(page, "Delete my account").click();
    await choice(page, "Leave them unsigned").click();
    await inSheet(page, "Delete for good");
    await expect(shown(page, "You are not signed in")).toBeVisible();
    expect(await server.call("GET", `/canyons/${canyon.id}`)).toMatchObject({ authorNickname: null });
    expect(await reportsOn(server, canyon)).toMatchObject([{ authorNickname: "pest" }]);
    await button(page, "Privacy").click();
    await expect(shown(page, "The Example Club, club@example.test")).toBeVisible();
  });
});
