import { readFileSync } from "node:fs";
import { join } from "node:path";
import { line, places } from "@canyon-topo/core/testing/canyons";
import { DAYS, simulateDay } from "@canyon-topo/core/testing/days";
import {
  chooseFile,
  field,
  gpxFile,
  group,
  newCanyonPath,
  publish,
  typePlaces,
  uploadLeg,
} from "./support/editor";
import { button, choice, expect, goOffline, openTab, shown, test } from "./support/fixtures";
import { drawn } from "./support/map";

test("acceptance 2: a canyon with an obstacle, four points and a descent track is published", async ({
  server,
  openApp,
}) => {
  const page = await openApp("/", { session: await server.signIn() });
  await button(page, "Add a canyon").click();
  await field(page, "Name").fill("Clue des Hirondelles");

  await openTab(page, "Places");
  await field(page, "Departure car park").fill("44°06'00\"N 7°06'00\"E");
  await field(page, "Start").fill("7.105, 44.11");
  await field(page, "End").fill("44.103, 7.112");
  await button(page, "Same car park").click();
  await expect(shown(page, "its latitude and longitude look swapped")).toBeVisible();
  await button(page, "Swap").click();

  await openTab(page, "Tracks");
  await uploadLeg(page, "Descent", { name: "day.kml", mimeType: "text/xml", buffer: Buffer.from("<kml/>") });
  await expect(shown(page, "day.kml: This is a KML file")).toBeVisible();
  await uploadLeg(page, "Descent", gpxFile(line(places.end, places.start)));
  await expect(shown(page, /starts [\d,]+ m from the start point but ends near it/)).toBeVisible();
  await drawn(page, "descent").not.toEqual([]);
  await button(page, "Reverse the track").click();

  await openTab(page, "Obstacles");
  await button(page, "Rappel").click();
  await field(page, "Height (m)").fill("12,5");
  await button(page, "Done").click();
  await expect(button(page, "Ready")).toBeVisible();

  const canyon = await publish(page, server);
  expect(canyon).toMatchObject({
    status: "published",
    ...places,
    obstacles: [{ type: "rappel", heightM: 12.5 }],
  });
  expect(canyon.tracks[0].points[0]).toMatchObject(places.start);
  await button(page, "Back").click();
  await expect(shown(page, "Clue des Hirondelles")).toBeVisible();
  await openTab(page, "Map");
  await drawn(page, "pin", "name").toEqual(["Clue des Hirondelles"]);
});

test("acceptance 3: a draft with no descent track is not published", async ({ server, openApp }) => {
  const session = await server.signIn();
  const { id } = await server.addCanyon(session, { status: "draft", tracks: [] });
  const page = await openApp(`/edit/${id}`, { session });
  await button(page, "Publish").click();
  const refusal = page.getByRole("dialog", { name: "Not published yet" });
  await button(refusal, "Descent track missing").click();
  await expect(group(page, "Descent track")).toBeVisible();
  expect(await server.call("GET", `/canyons/${id}`, session)).toMatchObject({ status: "draft", version: 1 });
});

test("25 obstacles and three legs are published from one paste and one file, in at most 25 interactions", async ({
  server,
  openApp,
}) => {
  const page = await openApp("/", { session: await server.signIn() });
  // Counted by the page itself, so that no step goes uncounted: each press, and each field or file filled in.
  await page.evaluate(() => {
    window.interactions = 0;
    let lastFilled = null;
    const onInput = ({ target }) => {
      if (target !== lastFilled) window.interactions++;
      lastFilled = target;
    };
    window.addEventListener("input", onInput, true);
    window.addEventListener("click", ({ isTrusted }) => isTrusted && window.interactions++, true);
  });
  const day = simulateDay(DAYS.loop, { everyS: 5 });
  const spring = { ...day.points[100], name: "Cold spring" };
  const notebook = Array.from(
    { length: 5 },
    (_, at) => `MC C${10 + at}/S10 RD, T5, S3, D2, C25 chaîne RG`,
  ).join("\n");

  await button(page, "Add a canyon").click();
  await field(page, "Name").fill("Ravin de l’Écho");
  await field(page, "Region").fill("East bay");
  for (const grade of ["v4", "a3", "III"]) await choice(page, grade).click();
  await openTab(page, "Tracks");
  await chooseFile(
    button(page, "Choose the recording"),
    gpxFile(day.points, { ...day, waypoints: [spring] }),
  );
  await page.getByRole("checkbox", { name: "Cold spring" }).click();
  await button(group(page, "The descent starts"), "Later").click();
  await button(page, "Use these legs").click();
  await openTab(page, "Obstacles");
  await field(page, "Notebook").fill(notebook);
  await choice(page, /^French/).click();
  await button(page, "Add 25 obstacles").click();
  const canyon = await publish(page, server);

  const interactions = await page.evaluate(() => window.interactions);
  expect(interactions).toBeGreaterThan(10);
  expect(interactions).toBeLessThanOrEqual(25);
  expect(canyon).toMatchObject({ vertical: 4, ropeM: 50, pois: [{ name: "Cold spring" }] });
  expect(canyon.obstacles).toHaveLength(25);
  expect(canyon.obstacles[20]).toMatchObject({ type: "rappel", heightM: 14, handline: true, bank: "right" });
  expect(canyon.tracks.map(({ segment }) => segment)).toEqual(["approach", "descent", "return"]);
  for (const [at, { lengthM }] of DAYS.loop.entries()) {
    expect(Math.abs(canyon.tracks[at].lengthM / lengthM - 1)).toBeLessThan(0.25);
  }
  expect(Math.abs(canyon.dropM / 390 - 1)).toBeLessThan(0.25);
  expect(canyon.totalMin).toBeGreaterThan(100);
});

test("a real outing is published, then found, downloaded and read offline by someone else", async ({
  server,
  openApp,
}) => {
  test.skip(!process.env.TEST_DATA_DIR, "TEST_DATA_DIR is not set");
  const folder = join(process.env.TEST_DATA_DIR, "andorra/outing");
  const outing = JSON.parse(readFileSync(join(folder, "outing.json"), "utf8"));
  const page = await openApp(newCanyonPath(), { session: await server.signIn() });
  await field(page, "Name").fill("Riu d’Urina");
  await openTab(page, "Places");
  await typePlaces(page, outing);
  await openTab(page, "Tracks");
  for (const leg of ["Approach", "Descent", "Return"]) {
    await uploadLeg(page, leg, join(folder, `${leg.toLowerCase()}.gpx`));
    await button(page, "Done").click();
  }
  await openTab(page, "Obstacles");
  await field(page, "Notebook").fill("R1: 12m, 2 bolts\nR2: 28m");
  await button(page, "Add 2 obstacles").click();
  const { tracks } = await publish(page, server);
  expect(tracks).toHaveLength(3);
  for (const { segment, lengthM } of tracks) expect(lengthM / outing.lengths[segment]).toBeCloseTo(1, 2);

  const reader = await openApp("/");
  await shown(reader, "Riu d’Urina").click();
  await button(reader, /^Download/).click();
  await button(reader, "Save without the map").click();
  await expect(button(reader, "Downloaded, no map")).toBeVisible();
  await goOffline(reader);
  await reader.reload();
  await openTab(reader, "Topo");
  await expect(button(reader, /Rappel 28 m/)).toBeVisible();
  await openTab(reader, "Map");
  for (const leg of ["approach", "descent", "return"]) await drawn(reader, leg).not.toEqual([]);
});
