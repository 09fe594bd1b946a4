import { createHash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { buildOnce } from "./buildOnce";
import type { CanyonDocument } from "./guide/story";
import type { RoadNetwork } from "./ways/network";

export type SampleIsland = {
  /** Paths of PMTiles archives, for BASEMAP and TERRAIN. */
  basemap: string;
  terrain: string;
  /** Each can be posted to `/canyons/{id}` as it is. */
  canyons: CanyonDocument[];
  roads: RoadNetwork;
};

const ROOT = fileURLToPath(new URL("../..", import.meta.url));
/** The generator, and the server's code with which it writes archives and roads. */
const INPUTS = ["tools/sample-island", "apps/server/src/maps", "apps/server/src/routing"];

async function inputsHash(): Promise<string> {
  const hash = createHash("sha256");
  for (const folder of INPUTS) {
    const names = await readdir(join(ROOT, folder), { recursive: true });
    for (const name of names.filter((file) => /(?<!\.test)\.ts$/.test(file)).sort()) {
      hash.update(await readFile(join(ROOT, folder, name)));
    }
  }
  return hash.digest("hex").slice(0, 16);
}

/** Takes a few seconds the first time, and reads its cache after that. Safe to call from several processes. */
export async function sampleIsland(): Promise<SampleIsland> {
  const folder = join(ROOT, "node_modules/.cache/sample-island", await inputsHash());
  await buildOnce(folder, async (draft) => (await import("./generate")).generateIsland(draft));
  const { canyons, roads } = JSON.parse(await readFile(join(folder, "island.json"), "utf8"));
  return {
    basemap: join(folder, "basemap.pmtiles"),
    terrain: join(folder, "terrain.pmtiles"),
    canyons,
    roads,
  };
}
