import { execFile } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { chromium } from "@playwright/test";
import { expect, onTestFinished, test, vi } from "vitest";
import { writeOsmPbf } from "../apps/server/src/routing/importing/osmPbf";
import { runCommand, serveInChild } from "../apps/server/src/testing/command";
import { folderForTest } from "../apps/server/src/testing/folders";
import { photoOf, plainImage, reportBody } from "../apps/server/src/testing/reports";
import { findBrowser } from "../scripts/find-browser";
import { sampleIsland } from "../tools/sample-island";
import { ROOT } from "./testing/built";

const TOOLING =
  /^(expo|react|metro|vitest|jest|playwright|typescript|tsx|esbuild|drizzle-kit|fast-check)(-|$)/;

// `npm run` hands its own folders down as settings.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_config_(local_)?prefix$/.test(name)),
);
const npm = (args, cwd) => promisify(execFile)("npm", args, { cwd, env, maxBuffer: 1e8 });

const install = (args, folder) => npm(["install", "--engine-strict", "--prefer-offline", ...args], folder);

/** Each installs into a folder, and gives the command's path. */
const SOURCES = {
  async tarball(folder) {
    await npm(["pack", "--pack-destination", folder], ROOT);
    await install(["--global", "--prefix", folder, join(folder, readdirSync(folder)[0])], folder);
    return join(folder, "bin/canyon-topo");
  },
  // The last commit, and not the working tree.
  async git(folder) {
    writeFileSync(join(folder, "package.json"), "{}");
    await install([`git+${pathToFileURL(ROOT)}`], folder);
    return join(folder, "node_modules/.bin/canyon-topo");
  },
};

test.each(Object.keys(SOURCES))(
  "installed from %s, it serves the app and does the main job",
  async (source) => {
    const folder = await folderForTest();
    const bin = await SOURCES[source](folder);
    const packages = readdirSync(folder, { recursive: true })
      .filter((path) => /node_modules\/(@[^/]+\/)?[^/]+\/package\.json$/.test(path))
      .map((path) => basename(join(path, "..")));
    expect(packages).toContain("fastify");
    expect(packages.filter((name) => TOOLING.test(name))).toEqual([]);

    const { basemap, terrain, canyons, roads } = await sampleIsland();
    const installed = {
      command: [bin],
      cwd: folder,
      settings: { BASEMAP: basemap, TERRAIN: terrain },
    };
    async function succeed(...args) {
      const { code, stderr } = await runCommand(args, installed).ended;
      expect(code, stderr).toBe(0);
    }
    const [canyon, ...others] = canyons;
    writeFileSync(join(folder, "island.jsonl"), others.map((one) => JSON.stringify(one)).join("\n"));
    writeFileSync(join(folder, "island.osm.pbf"), writeOsmPbf(roads));
    await succeed("import", "island.jsonl", "--author", "ana@example.test");
    await succeed("import-roads", "island.osm.pbf", "--driving-side", "right");

    const server = await serveInChild({ dataDir: "data" }, installed);
    const token = await server.signIn();
    const path = `/canyons/${canyon.id}`;
    await server.ok("POST", path, canyon, token);
    const photos = [photoOf(await plainImage().jpeg().toBuffer())];
    await server.ok("POST", `${path}/reports`, reportBody({ photos }), token);
    const { files } = await vi.waitFor(() => server.ok("GET", `${path}/package`), { timeout: 120_000 });
    expect(files).toHaveLength(2);
    const at = ({ departureParking: { lat, lng } }) => `${lat},${lng}`;
    expect((await server.ok("GET", `/route?from=${at(others[0])}&to=${at(canyon)}`)).code).toBe("Ok");

    const browser = await chromium.launch({ executablePath: findBrowser() });
    onTestFinished(() => browser.close());
    const page = await browser.newPage();
    await page.goto(server.url);
    await page.getByText(canyon.name).first().waitFor({ state: "attached", timeout: 120_000 });

    server.child.kill();
    expect((await server.ended).code).toBe(0);
    await succeed("backup", "club.backup");
    await succeed("restore", "club.backup", "--data", "restored");
    await succeed("export", "all.jsonl", "--data", "restored");
    expect(readFileSync(join(folder, "all.jsonl"), "utf8").trimEnd().split("\n")).toHaveLength(
      canyons.length,
    );
  },
);
