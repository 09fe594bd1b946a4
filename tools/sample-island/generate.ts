import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { writeBasemap, writeTerrain } from "./map/archives";
import { basemapLayers } from "./map/layers";
import { toNetwork } from "./ways/network";
import { inventWorld } from "./world";

export async function generateIsland(folder: string): Promise<void> {
  const world = inventWorld();
  await Promise.all([
    writeBasemap(join(folder, "basemap.pmtiles"), basemapLayers(world)),
    writeTerrain(join(folder, "terrain.pmtiles"), world.ground),
    writeFile(
      join(folder, "island.json"),
      JSON.stringify({ canyons: world.canyons, roads: toNetwork(world.ways) }),
    ),
  ]);
}
