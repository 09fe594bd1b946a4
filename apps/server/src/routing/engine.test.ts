import { execFileSync } from "node:child_process";
import { cp, open, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { readManifest, roadsDirOf } from "./graph";
import { importRoads } from "./importing/importRoads";
import { at, crossroads, noEngine, workshop } from "./testing/roads";

const { folder, file, driver } = await workshop();
const LONG_WAIT = { timeout: 100_000 };
/** The crossroads, as the first release imported them. */
const FROZEN = new URL("frozen/roads-v1", import.meta.url);

async function frozenGraph() {
  const dataDir = await folder();
  await cp(FROZEN, roadsDirOf(dataDir), { recursive: true });
  return dataDir;
}
const expectGone = (pid) => vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow("ESRCH"), LONG_WAIT);
const expectDrives = (drive) =>
  vi.waitFor(async () => expect(await drive()).toMatchObject({ code: "Ok" }), LONG_WAIT);

describe.skipIf(noEngine)("a drive on the frozen graph", async () => {
  const { drive } = driver(await frozenGraph());

  test("has one step for a roundabout, and a road's number where it has no name", async () => {
    const { steps, distance, gapM } = await drive(at(0, -0.9), at(0.9, 0), "fr");
    expect(steps.map(({ name, maneuver }) => [maneuver.type, name])).toEqual([
      ["depart", "South Road"],
      ["roundabout", "D 12"],
      ["arrive", "D 12"],
    ]);
    expect(steps[1].instruction).toBe("Entrez dans le rond-point et prenez la 1re sortie dans D 12.");
    expect([Math.round(distance / 100), gapM]).toEqual([18, 0]);
  });

  test("says how far short of the goal a closed road stops it", async () => {
    expect((await drive(at(0, -0.9), at(0, 2.5))).gapM).toBeCloseTo(1500, -1);
  });

  test.each([
    ["a goal over 2 km along a closed road", at(0, -0.9), at(0, 3.1), "noRoadNearby"],
    ["a goal 2.1 km from the road", at(0, -0.9), at(-3.1, 0), "noRoadNearby"],
    ["a start 2.1 km from the road", at(-3.1, 0), at(0, -0.9), "noRoadNearby"],
    ["the pole", { lat: 90, lng: 180 }, { lat: 90, lng: -180 }, "noRoadNearby"],
    ["roads that do not meet", at(0, -0.9), at(8.5, 0), "noRoute"],
    ["another continent", at(0, -0.9), { lat: -37, lng: 141 }, "noRoute"],
  ])("is refused for %s", async (_, from, to, reason) => expect(await drive(from, to)).toBe(reason));

  test("may start 1.9 km from the road, or at its goal", async () => {
    expect(await drive(at(-2.9, 0), at(0, -0.9))).toMatchObject({ code: "Ok" });
    expect(await drive(at(0, -0.9), at(0, -0.9))).toMatchObject({ distance: 0, steps: [{}, {}] });
  });

  test("is its own caller's when many ask at once", async () => {
    const lengths = [2, 3, 4, 5, 6, 7, 8];
    const drives = await Promise.all(lengths.map((length) => drive(at(0, -0.9), at(0, -0.9 + length / 10))));
    expect(drives.map(({ distance }) => Math.round(distance / 100))).toEqual(lengths);
  });
});

describe.skipIf(noEngine)("the engine", () => {
  test("comes back after a crash, takes up a new import, and ends with the server", async () => {
    const dataDir = await frozenGraph();
    const { drive, pids, warnings, close } = driver(dataDir);
    await drive();
    process.kill(pids[0], "SIGSTOP");
    const interrupted = drive();
    process.kill(pids[0], "SIGKILL");
    await interrupted;
    expect((await drive()).steps[0].name).toBe("South Road");

    await importRoads({
      extract: await file(crossroads({ southName: "New Road" })),
      dataDir,
      drivingSide: "left",
    });
    expect((await drive()).steps[0].name).toBe("New Road");

    process.kill(pids[2], "SIGKILL");
    await expectGone(pids[2]);
    expect((await drive()).steps[0].name).toBe("New Road");
    expect(warnings).toEqual([expect.any(String), "The routing engine ended with SIGKILL"]);
    expect(pids).toHaveLength(4);
    await close();
    await Promise.all(pids.map(expectGone));
  });

  test("is replaced when it stalls", async () => {
    const { drive, pids, warnings } = driver(await frozenGraph(), { patienceMs: 1500 });
    await expectDrives(drive);
    const stalled = pids.at(-1);
    process.kill(stalled, "SIGSTOP");
    expect(await Promise.all([drive(), drive(), drive()])).toEqual(["down", "down", "down"]);
    await expectGone(stalled);
    expect(warnings, warnings.join("; ")).toContain("The routing engine stalled");
    await expectDrives(drive);
  });

  test("is left to start while it gets through its tiles, and replaced when it hangs on one", async () => {
    const dataDir = await frozenGraph();
    const { folder: tileDir, tiles } = await readManifest(roadsDirOf(dataDir));
    const [slow, hung] = Object.keys(tiles).map((tile) => join(roadsDirOf(dataDir), tileDir, tile));
    const slowBytes = await readFile(slow);
    // Reading a named pipe waits for its writer, as on a disk that does not answer.
    await Promise.all([rm(slow), rm(hung)]);
    execFileSync("mkfifo", [slow, hung]);
    const { drive, pids, warnings, clock } = driver(dataDir, { patienceMs: 1500 });
    expect(await drive()).toBe("down");

    clock.now += 50_000;
    await writeFile(slow, slowBytes);
    const silentWriter = await open(hung, "w");
    onTestFinished(() => silentWriter.close());
    clock.now += 50_000;
    expect([await drive(), pids.length]).toEqual(["down", 1]);

    await Promise.all([rm(slow), rm(hung)]);
    await cp(FROZEN, roadsDirOf(dataDir), { recursive: true, force: false });
    clock.now += 70_000;
    await expectDrives(drive);
    await expectGone(pids[0]);
    expect(warnings[0]).toBe("The routing engine hung while starting");
  });

  test("does not take a damaged tile for empty land, rests, and starts once it is mended", async () => {
    const dataDir = await frozenGraph();
    const { folder: tileDir, tiles } = await readManifest(roadsDirOf(dataDir));
    const tile = join(roadsDirOf(dataDir), tileDir, Object.keys(tiles).at(-1));
    const whole = await readFile(tile);
    await writeFile(tile, Buffer.from(whole).fill(0, 300, 400));
    const { drive, pids, warnings, clock } = driver(dataDir);
    expect([await drive(), await drive(), pids.length]).toEqual(["down", "down", 1]);
    expect(warnings).toEqual([expect.stringContaining("are damaged. Run import-roads again")]);

    await writeFile(tile, whole);
    clock.now += 10_000;
    expect(await drive()).toMatchObject({ code: "Ok" });
  });
});
