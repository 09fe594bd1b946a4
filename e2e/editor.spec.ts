import { randomUUID } from "node:crypto";
import { line, places } from "@canyon-topo/core/testing/canyons";
import { field, gpxFile, group, newCanyonPath, publish, uploadLeg } from "./support/editor";
import { button, choice, expect, goOffline, openTab, shown, test } from "./support/fixtures";
import { tapMapAt } from "./support/map";
import { MODERATOR } from "./support/server";

const tick = (page, name) => page.getByRole("checkbox", { name, exact: true }).click();
const among = (page, name) => page.getByRole("radiogroup", { name, exact: true });

test("a draft written offline and signed out survives a reload, a sign-in and a lost reply, and stays its writer's", async ({
  server,
  openApp,
}) => {
  const id = randomUUID();
  const page = await openApp(newCanyonPath(id));
  await field(page, "Name").fill("Gorges du Moulin");
  await goOffline(page);
  await field(page, "Approach").fill("1h30");
  await field(page, "Descent").fill("about");
  await openTab(page, "Tracks");
  await uploadLeg(page, "Descent", gpxFile(line(places.start, places.end)));
  await button(page, "Done").click();
  await expect(shown(page, "Saved on this device")).toBeVisible();

  await page.reload();
  await expect(field(page, "Approach")).toHaveValue("1:30");
  await expect(field(page, "Descent")).toHaveValue("about");
  await button(page, "Save draft").click();
  await button(page.getByRole("dialog"), "Descent: “about” cannot be read").click();
  await field(page, "Descent").fill("180");

  await page.context().setOffline(false);
  const loseReply = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.context().route(`**/canyons/${id}`, loseReply, { times: 1 });
  await button(page, "Save draft").click();
  await page.getByRole("textbox", { name: /mail/ }).fill("author@example.test");
  await button(page, "Send me a code").click();
  await field(page, "Code").fill("000000");
  await button(page, "Sign in").click();
  await button(page, "Choose later").click();
  await expect(shown(page, "The server cannot be reached")).toBeVisible();
  await button(page, "Close").click();
  await field(page, "Region").fill("West valley");
  await button(page, "Save draft").click();
  await expect(shown(page, "Draft, in your account")).toBeVisible();
  const author = await server.signIn();
  expect(await server.call("GET", `/canyons/${id}`, author)).toMatchObject({
    status: "draft",
    version: 2,
    region: "West valley",
    approachMin: 90,
    descentMin: 180,
    tracks: [{ segment: "descent" }],
  });

  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Full", "QuotaExceededError");
    };
  });
  await field(page, "Region").fill("East bay");
  await expect(shown(page, "Your latest changes are not saved on this device")).toBeVisible();

  await page.goto("/contributions");
  await expect(group(page, "Gorges du Moulin")).toContainText("West valley");
  await page.goto("/you");
  await button(page, "Sign out").click();
  await expect(shown(page, "You are not signed in")).toBeVisible();
  await page.goto("/contributions");
  await expect(shown(page, "No canyons of yours yet")).toBeVisible();
});

test("the loser of a conflict keeps their text, sees what changed and chooses", async ({
  server,
  openApp,
}) => {
  const session = await server.signIn();
  const moderator = await server.signIn(MODERATOR);
  const canyon = await server.addCanyon(session);
  const page = await openApp("/contributions", { session });
  await button(page, "Edit").click();
  await field(page, "Region").fill("South cape");
  await openTab(page, "Details");
  await field(page, "Description").fill("My long text.");
  await expect(button(page, "Save draft")).toHaveCount(0);
  const obstacles = canyon.obstacles.map((obstacle, at) =>
    at === 2 ? { ...obstacle, heightM: 35 } : obstacle,
  );
  await server.editCanyon(moderator, canyon, { descriptionMd: "Their text.", obstacles });

  await button(page, "Publish changes").click();
  await expect(choice(among(page, "Obstacles"), /^Theirs.*Rappel 35 m/)).toBeChecked();
  await expect(button(page, "Keep these")).toBeDisabled();
  await expect(among(page, "Description")).toContainText("Their text.");
  await choice(page, /^Mine.*My long text/).click();
  await button(page, "Keep these").click();
  await expect(field(page, "Description")).toHaveValue("My long text.");
  expect(await publish(page, server, "Publish changes")).toMatchObject({
    version: 3,
    region: "South cape",
    descriptionMd: "My long text.",
    longestRappelM: 35,
    tracks: canyon.tracks,
  });

  await button(page, "Back").click();
  await expect(group(page, canyon.name)).toContainText("South cape");
  await button(page, "Delete").click();
  await button(page.getByRole("dialog"), "Delete").click();
  await expect(shown(page, "No canyons of yours yet")).toBeVisible();
  await expect(server.call("GET", `/canyons/${canyon.id}`)).rejects.toThrow("410");
});

test("every field can be edited, on a laptop", async ({ server, openApp }) => {
  const session = await server.signIn();
  await server.addCanyon(session, { name: "Clue du Martinet", region: "Haute Vallée" });
  const { id } = await server.addCanyon(session);
  const laptop = { viewport: { width: 1366, height: 800 }, isMobile: false, hasTouch: false };
  const here = { permissions: ["geolocation"], geolocation: { latitude: 44.107, longitude: 7.108 } };
  const page = await openApp(`/edit/${id}`, { session, ...laptop, ...here });

  await field(page, "Name").fill("Martinet");
  await expect(shown(page, "“Clue du Martinet” is already in the guide")).toBeVisible();
  await field(page, "Region").fill("vallee");
  await button(page, "Haute Vallée").click();
  await choice(page, "a3").click();
  await field(page, "Elevation drop (m)").fill("1000 ft");
  await field(page, "Rope (m)").fill("40");
  await expect(button(page, "Rope: Is that one strand or the total?")).toBeVisible();
  await choice(page, "One strand: 2 × 40 m").click();
  await field(page, "Equipment").fill("Helmet\n\n");
  await button(page, "Bolt kit").click();

  await openTab(page, "Tracks");
  await button(group(page, "Return track"), "Draw").click();
  await tapMapAt(page, { lat: 44.104, lng: 7.107 });
  await expect(shown(page, /^Return track · 4\d\d m/)).toBeVisible();
  await button(page, "Done").click();
  await button(group(page, "Approach track"), "Remove").click();
  await button(page, "Undo").click();

  await openTab(page, "Places");
  await button(page, "Add a point of interest").click();
  await choice(page, "Shelter").click();
  await field(page, "Name of the point").fill("Hut");
  await button(group(page, "Position"), "My position").click();
  await expect(field(page, "Position")).toHaveValue("44.10700, 7.10800");

  await openTab(page, "Obstacles");
  await field(page, "Notebook").fill("R4: 20m or 25m");
  await button(page, "Add 1 obstacle").click();
  await button(page, /^4 · Rappel, height unknown/).click();
  await choice(page, "25 m").click();
  await field(page, "Distance (m)").fill("1,2 km");
  await choice(page, "Natural anchor").click();
  await choice(page, "Right").click();
  for (const option of [
    "Handline",
    "From a belay on the same fall",
    "Slide",
    "Siphon",
    "There is an escape here",
  ])
    await tick(page, option);
  await field(page, "Slide: height (m)").fill("8");
  await choice(page, "Deep pool").click();
  await field(page, "Note").fill("Rubs");
  await choice(page, "Above the obstacle").click();
  await choice(among(page, "Escape’s bank, looking downstream"), "Left").click();
  await field(page, "Where the escape leads").fill("The road");
  await button(page, "Duplicate").click();
  await field(page, "Height (m)").fill("5");
  await button(page, "Move up").click();
  await button(page, "Delete").click();
  await button(page, "Undo").click();
  const handles = page.getByTestId("drag-handle");
  await handles.nth(0).dragTo(handles.nth(2));

  await openTab(page, "Details");
  await field(page, "Description").fill("## Way in");
  await expect(page.getByText("Way in", { exact: true })).toBeVisible();
  await choice(page, "Restricted").click();
  for (const [end, month, day] of [
    ["From …", "Oct", "15"],
    ["To …", "Feb", "29"],
  ]) {
    await button(page, end).click();
    await choice(page, month).click();
    await choice(page, day).click();
  }
  await field(page, "Access rules").fill("Groups of eight");
  await page.getByLabel("Access checked on").fill("2024-05-01");
  for (const month of ["Jul", "Jun"]) await tick(page, month);
  await choice(page, "Yes").click();
  await field(page, "Catchment (km²)").fill("7,5");

  const canyon = await publish(page, server, "Publish changes");
  expect(canyon).toMatchObject({
    name: "Martinet",
    region: "Haute Vallée",
    aquatic: null,
    dropM: 305,
    statedRopeM: 80,
    equipment: ["Helmet", "Bolt kit"],
    pois: [{ name: "Cold spring" }, { kind: "shelter", name: "Hut", position: { lat: 44.107, lng: 7.108 } }],
    descriptionMd: "## Way in",
    access: "restricted",
    closedPeriod: { from: "10-15", to: "02-29" },
    accessNote: "Groups of eight",
    accessCheckedOn: "2024-05-01",
    bestMonths: [6, 7],
    damUpstream: true,
    catchmentKm2: 7.5,
  });
  expect(canyon.tracks.map(({ points }) => points.length)).toEqual([20, 20, 2]);
  expect(canyon.obstacles.map(({ heightM }) => heightM)).toEqual([6, 28, 12, 5, 25]);
  expect(canyon.obstacles[4]).toMatchObject({
    distanceFromPrevM: 1200,
    anchor: "natural",
    bank: "right",
    handline: true,
    fromBelay: true,
    alternatives: [{ type: "slide", heightM: 8 }],
    pool: "deep",
    hazards: ["siphon"],
    note: "Rubs",
    escapeRoute: true,
    escapeAt: "above",
    escapeBank: "left",
    escapeNote: "The road",
  });
});

test("an author drags an obstacle down a long list, saves while a moderator holds the canyon, and unpublishes", async ({
  server,
  openApp,
}) => {
  const session = await server.signIn();
  const { token } = await server.signIn(MODERATOR);
  const obstacles = Array.from({ length: 20 }, (_, at) => ({ type: "rappel", heightM: at + 1 }));
  const { id } = await server.addCanyon(session, { obstacles });
  const moderate = (action) =>
    server.call("POST", "/moderation/actions", {
      token,
      body: { action, targetType: "canyon", targetId: id, reason: "Wrong order" },
    });
  const stored = () => server.call("GET", `/canyons/${id}`, session);
  const page = await openApp(`/edit/${id}`, { session });
  const sheet = page.getByRole("dialog");

  await openTab(page, "Obstacles");
  await page.getByTestId("drag-handle").first().hover();
  await page.mouse.down();
  await page.mouse.move(350, 760, { steps: 4 });
  await expect(shown(page, "20 · Rappel 1 m")).toBeInViewport({ timeout: 60_000 });
  await page.mouse.up();

  await openTab(page, "Places");
  await field(page, "Arrival car park").fill("7.1, 44.1");
  await button(page, "Publish changes").click();
  await button(sheet, "Swap").click();
  await expect(sheet).toHaveCount(0);

  await moderate("unpublish");
  await button(page, "Publish changes").click();
  await expect(sheet).toContainText("Wrong order");
  await button(sheet, "Close").click();
  await button(page, "Save draft").click();
  await expect.poll(async () => (await stored()).obstacles.at(-1).heightM).toBe(1);

  await moderate("restore");
  await page.reload();
  await button(page, "Publish changes").waitFor();
  await button(page, "More actions").click();
  await button(sheet, "Unpublish").click();
  await expect(sheet).toContainText("Unpublish this canyon?");
  await button(sheet, "Unpublish").click();
  await expect(shown(page, "It is now a draft")).toBeVisible();
  expect((await stored()).status).toBe("draft");

  await page.goto("/you");
  await button(page, "Sign out").click();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain("Hirondelles");
});
