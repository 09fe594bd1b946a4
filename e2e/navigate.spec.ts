import { line } from "@canyon-topo/core/testing/canyons";
import { at } from "@canyon-topo/core/testing/walker";
import { isEngineInstalled } from "../apps/server/src/routing/importing/runTool";
import { sampleIsland } from "../tools/sample-island";
import { addIslandRoads } from "../tools/sample-island/roads";
import { button, expect, goOffline, openTab, shown, test } from "./support/fixtures";

const geolocation = ({ lat, lng }) => ({ latitude: lat, longitude: lng, accuracy: 8 });
const standingAt = (place) => ({ permissions: ["geolocation"], geolocation: geolocation(place) });
const moveTo = (page, place) => page.context().setGeolocation(geolocation(place));
const heading = (page, name) => page.getByRole("heading", { name });
/** A figure with the label under it. */
const figure = (page, label) => shown(page, label, { exact: true }).locator("..");

/** The approach runs 1,000 m due north and climbs 190 m. The return has no track. */
const places = {
  departureParking: at(0, 0),
  start: at(0, 1000),
  end: at(600, 400),
  arrivalParking: at(0, 0),
};
const outing = {
  ...places,
  tracks: [
    {
      segment: "approach",
      points: line(places.departureParking, places.start).map((point, index) => ({
        ...point,
        ele: 700 + index * 10,
      })),
    },
    { segment: "descent", points: line(places.start, places.end) },
  ],
};

test("acceptance 8: with location denied, Navigate says so, and the descent view still works", async ({
  server,
  openApp,
}) => {
  const author = await server.signIn();
  const canyon = await server.addCanyon(author, { access: "restricted", accessNote: "Mornings only." });
  const page = await openApp(`/canyon/${canyon.id}`, { permissions: [] });
  await button(page, "Navigate").click();
  await expect(shown(page, "Enable location to navigate")).toBeVisible();
  await expect(shown(page, /Mornings only/)).toBeVisible();

  await page.evaluate(() => {
    window.open = (url) => Object.assign(window, { opened: url });
  });
  await button(page, "Open in external maps · Departure car park").click();
  expect(await page.evaluate(() => window.opened)).toContain("destination=44.100000,7.100000");

  // Alt+T holds a toast open, so that it is still there above the descent's buttons.
  const toast = page.locator("[data-sonner-toast]");
  await button(page, /^Approach/).click();
  await expect(toast).toHaveText(/Enable location to navigate/);
  await page.keyboard.press("Alt+KeyT");
  await button(page, /^Descent/).click();
  await expect(heading(page, "Rappel 12 m")).toBeVisible();
  await expect(async () => {
    const [{ y, height }, topButton] = [
      await toast.boundingBox(),
      await button(page, "Whole topo").boundingBox(),
    ];
    expect(y + height).toBeLessThan(topButton.y);
  }).toPass({ timeout: 20_000 });
  await expect(shown(page, "Escape · At no. 2 · 40 m")).toBeVisible();

  await button(page, "Lock screen").click();
  await expect(shown(page, "Hold here to unlock")).toHaveCSS("user-select", "none");
  const isOnTopAndRaised = (node) => {
    const { x, y, width, height } = node.getBoundingClientRect();
    node.style.pointerEvents = "auto";
    const onTop = document.elementFromPoint(x + width / 2, y + height / 2);
    node.style.pointerEvents = "none";
    return node.contains(onTop) && y < innerHeight / 4;
  };
  await expect.poll(() => toast.evaluate(isOnTopAndRaised)).toBe(true);
  const next = await shown(page, "Next", { exact: true }).boundingBox();
  await page.touchscreen.tap(next.x + 5, next.y + 5);
  await button(page, "Hold here to unlock").tap();
  await button(page, "Hold here to unlock").hover();
  await page.mouse.down();
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.mouse.up();
  await expect(heading(page, "Obstacle 1 of 3")).toBeVisible();

  await button(page, "Next").click();
  await button(page, "Next").click();
  await expect(shown(page, "No escape recorded ahead")).toBeVisible();

  // The author renumbers the obstacles, and the app is killed: the descent goes on as it began.
  await server.editCanyon(author, canyon, { obstacles: [{ type: "swim" }, ...canyon.obstacles] });
  await page.goto("/");
  await expect(heading(page, "Obstacle 3 of 3")).toBeVisible();
  await button(page, "Emergency").click();
  await expect(shown(page, "No. 3 of 3, Rappel 28 m")).toBeVisible();
  await expect(button(page, "Call 112")).toBeVisible();

  // Leaving it is on purpose, so it no longer takes over the app.
  await page.goBack();
  await button(page, "Pause and leave").click();
  await expect(shown(page, "Navigation paused")).toBeVisible();
  await page.goto("/");
  await expect(shown(page, canyon.name)).toBeVisible();
  await expect(page).toHaveURL("/");
});

test("acceptance 9: 60 m off the approach for 30 s raises the warning, with no signal", async ({
  server,
  openApp,
}) => {
  const canyon = await server.addCanyon(await server.signIn(), outing);
  const page = await openApp(`/canyon/${canyon.id}`, standingAt(at(0, 200)));
  await page.clock.install();
  await page.evaluate(() => {
    window.vibrations = 0;
    navigator.vibrate = () => ++window.vibrations;
  });
  await button(page, "Navigate").click();
  await goOffline(page);
  await button(page, /^Approach/).click();
  await expect(figure(page, "remaining")).toContainText("800 m");
  await expect(figure(page, "to climb")).toContainText("+152 m");

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);
  const stand = async (eastM, seconds) => {
    await moveTo(page, at(eastM, 200));
    await expect(figure(page, "from track")).toContainText(new RegExp(`^${eastM}\\sm`));
    await page.clock.fastForward(seconds * 1000);
  };
  const warning = page.getByRole("alert").filter({ hasText: "Off track" });

  await stand(40, 45);
  await stand(60, 29);
  await expect(heading(page, "Check your way")).toBeVisible();
  await expect(warning).toBeHidden();
  await page.clock.fastForward(1000);
  await expect(warning).toBeVisible();
  await expect(shown(page, "Track is 60 m to the west")).toBeVisible();
  // Once only: the spell at 40 m raised nothing.
  expect(await page.evaluate(() => window.vibrations)).toBe(1);

  await stand(5, 5);
  await expect(heading(page, "Follow the track")).toBeVisible();
  await page.clock.resume();

  await moveTo(page, places.start);
  await button(page, "Start the descent").click();
  await button(page, "Next").click();
  await button(page, "Emergency").click();
  await expect(shown(page, "44°06.540'N 7°06.000'E")).toBeVisible();
  await page.goBack();
  await button(page, "Next").click();
  await button(page, "Start the return").click();
  await expect(shown(page, /This leg has no track/)).toBeVisible();
  await expect(heading(page, "1 km to the south")).toBeVisible();
  await button(page, "Finish").click();
  await openTab(page, "Description");
  await button(page, /^More/).click();
  await button(page, /^Emergency/).click();
  await expect(shown(page, "No obstacle is marked in the descent view.")).toBeVisible();
});

test("a drive takes a new route after a wrong turn, and keeps it with no signal and after a restart", async ({
  server,
  openApp,
}) => {
  test.skip(!isEngineInstalled(), "Valhalla is not installed");
  await addIslandRoads(server.dataDir);
  const [twoCars, elsewhere, wrongTurn] = (await sampleIsland()).canyons;
  const canyon = await server.call("POST", `/canyons/${twoCars.id}`, {
    ...(await server.signIn()),
    body: twoCars,
  });
  const page = await openApp(`/navigate/${canyon.id}`, standingAt(elsewhere.departureParking));
  const routeAfter = async (action) =>
    (await Promise.all([page.waitForResponse(/\/route\?/), action()]))[0].json();

  await expect(button(page, /^Shuttle/)).toContainText(/km · \d+ min/);
  const first = await routeAfter(() => button(page, /^Departure car park/).click());
  await expect(shown(page, "to drive")).toBeVisible();

  const second = await routeAfter(() => moveTo(page, wrongTurn.departureParking));
  expect(second.distance).not.toBe(first.distance);
  await button(page, "Steps").click();
  await expect(page.getByRole("listitem")).toContainText(second.steps.map(({ instruction }) => instruction));

  await goOffline(page);
  await page.goto("/");
  await expect(shown(page, "to drive")).toBeVisible();
  await expect(button(page, /^Open in external maps/)).toBeVisible();
  await moveTo(page, canyon.departureParking);
  await button(page, "Start the approach").click();
  await expect(page.getByRole("heading", { name: "Follow the track" })).toBeVisible();
});
