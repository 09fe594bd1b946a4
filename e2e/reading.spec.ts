import { readFile } from "node:fs/promises";
import { storedFiles } from "./support/device";
import { button, expect, openTab, shown, test } from "./support/fixtures";

const row = (page, name) => page.getByRole("link", { name });

test("acceptance 1: a fresh install shows the safety notice, then No canyons yet", async ({ openApp }) => {
  const page = await openApp("/", { fresh: true });
  await expect(shown(page, "Information may be out of date")).toBeVisible();
  await expect(page.locator("[aria-modal] [aria-hidden]:focus")).toHaveCSS("outline-width", "0px");
  await button(page, "I understand").click();
  await expect(shown(page, "No canyons yet")).toBeVisible();
  await expect(page.getByRole("link")).toHaveCount(0);
  await expect(button(page, "Add a canyon")).toHaveCount(0);

  await page.reload();
  await expect(shown(page, "No canyons yet")).toBeVisible();
  await expect(button(page, "I understand")).toHaveCount(0);
});

test("acceptance 4: rappels of 12 m and 28 m show a longest rappel of 28 m and a rope of 60 m", async ({
  server,
  openApp,
}) => {
  const obstacles = [12, 28].map((heightM) => ({ type: "rappel", heightM }));
  const author = await server.signIn();
  const canyon = await server.addCanyon(author, { obstacles });
  const page = await openApp(`/canyon/${canyon.id}`);
  await expect(page.getByRole("group", { name: "Longest rappel" })).toHaveText(/^Longest rappel28 m/);
  await expect(page.getByRole("group", { name: "Rope" })).toHaveText(/^Rope60 m2 × 30 minimum/);

  await server.editCanyon(author, canyon, { obstacles: [...obstacles, { type: "rappel", heightM: null }] });
  await page.reload();
  await expect(page.getByRole("group", { name: "Rope" })).toHaveText(/^Ropeat least60 m/);
});

test("acceptance 5: times of 30, 180 and 45 minutes read 4:15 in the list", async ({ server, openApp }) => {
  await server.addCanyon(await server.signIn(), { approachMin: 30, descentMin: 180, returnMin: 45 });
  const page = await openApp("/");
  await expect(row(page, "Clue des Hirondelles")).toContainText("4:15");
  await expect(row(page, "Clue des Hirondelles")).toContainText("v4a3III");
});

test("search and filters narrow the list, and live in the address", async ({ server, openApp }) => {
  const author = await server.signIn();
  await server.addCanyon(author);
  await server.addCanyon(author, {
    name: "Ravin de l’Écho",
    region: "East bay",
    vertical: 2,
    descentMin: 60,
  });
  await server.addCanyon(author, {
    name: "Ungraded gully",
    vertical: null,
    descentMin: null,
    access: "closed",
  });
  await server.addCanyon(author, { name: "Secret draft", status: "draft" });
  const page = await openApp("/");
  await expect(page.getByRole("link")).toHaveText([
    /Hirondelles/,
    /Écho/,
    /Ungraded gully.*v\?.*Unknown.*Closed/,
  ]);

  await page.getByRole("searchbox").fill("echo");
  await expect(page.getByRole("link")).toHaveText([/Écho/]);
  await page.getByRole("searchbox").fill("nothing like it");
  await button(page, "Show all canyons").click();

  await button(page, "Filters").click();
  for (const grade of ["2", "4"])
    await page.getByRole("group", { name: "Vertical" }).getByText(grade).click();
  await expect(button(page, "Show 2 canyons")).toBeVisible();
  await page.getByRole("radio", { name: "5:00" }).click();
  await page.getByRole("radio", { name: "North ridge" }).click();
  await button(page, "Show 1 canyon").click();
  await expect(page).toHaveURL(/vertical=2-4&maxTotalMin=300&region=North(%20|\+)ridge$/);

  await page.reload();
  await expect(page.getByRole("checkbox", { name: "v2–4" })).toBeChecked();
  await expect(page.getByRole("link")).toHaveText([/Hirondelles/]);
});

test("a description is text, and the outing exports as GPX", async ({ server, openApp }) => {
  const descriptionMd =
    '## Approach\n\n<img src=x onerror="alert(1)">\n\n![Fall](http://127.0.0.1:9/a.png) [x](javascript:alert(1))';
  const canyon = await server.addCanyon(await server.signIn(), { descriptionMd });
  const page = await openApp(`/canyon/${canyon.id}`);
  await openTab(page, "Description");
  await expect(page.getByRole("heading", { name: "Approach" })).toBeVisible();
  await expect(shown(page, "<img src=x")).toBeVisible();
  await expect(page.locator("img, a, [role=link]").filter({ visible: true })).toHaveCount(0);

  await button(page, "More").click();
  const [download] = await Promise.all([page.waitForEvent("download"), button(page, /whole outing/).click()]);
  const gpx = await readFile(await download.path(), "utf8");
  expect(gpx.match(/<trk>/g)).toHaveLength(3);
  expect(gpx).toContain("Cold spring");
});

test("when the server errs, what was read stays with Last updated and a retry", async ({
  server,
  openApp,
}) => {
  await server.addCanyon(await server.signIn());
  const page = await openApp("/", { serviceWorkers: "block" });
  await row(page, "Clue des Hirondelles").click();
  await expect(shown(page, "Total time")).toBeVisible();

  // Both copies are stored behind the screen, and a reload would cut that short.
  for (const folder of ["catalogue-mark/", "viewed/"])
    await expect.poll(() => storedFiles(page, folder)).not.toBe("");
  const api = /\/(catalogue|canyons\/)/;
  await page.route(api, (route) => route.fulfill({ status: 502, body: "<h1>Bad gateway</h1>" }));
  await page.reload();
  await expect(shown(page, "Last updated")).toBeVisible();
  await expect(shown(page, "Total time")).toBeVisible();
  await button(page, "Back").click();
  await expect(row(page, "Clue des Hirondelles")).toBeVisible();
  await expect(shown(page, "Last updated")).toBeVisible();

  await page.unroute(api);
  await button(page, "Retry").click();
  await expect(shown(page, "Last updated")).toHaveCount(0);
});

test("sign-in names its faults, takes a nickname and returns to where it began", async ({ openApp }) => {
  const page = await openApp("/", { serviceWorkers: "block" });
  await button(page, "Sign in to contribute").click();
  await page.getByLabel("E-mail address").fill("no address");
  await button(page, "Send me a code").click();
  await expect(page.getByRole("alert")).toHaveText("Must be an e-mail address");

  await page.getByLabel("E-mail address").fill(" Writer@Example.test ");
  await page.route("**/auth/request", (route) => route.abort(), { times: 1 });
  await button(page, "Send me a code").click();
  await expect(page.getByRole("alert")).toHaveText("Sign-in unavailable, try later");
  await button(page, "Send me a code").click();

  await page.getByLabel("Code").fill("000 000");
  await page.keyboard.press("Enter");
  await page.getByLabel("Nickname").fill("Rope bag");
  await button(page, "Save").click();
  await expect(button(page, "Add a canyon")).toBeVisible();
  await expect(page).toHaveURL("/");

  // The session is kept, so there is nothing more to do at this address.
  await page.goto("/sign-in");
  await openTab(page, "You");
  await expect(page.getByRole("heading", { name: "Rope bag" })).toBeVisible();
  await button(page, "Sign out").click();
  await expect(shown(page, "You are not signed in")).toBeVisible();
});
