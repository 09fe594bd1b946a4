import { cp, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { roadsDirOf } from "../../apps/server/src/routing/graph";
import { importRoads } from "../../apps/server/src/routing/importing/importRoads";
import { writeOsmPbf } from "../../apps/server/src/routing/importing/osmPbf";
import { sampleIsland } from ".";
import { buildOnce } from "./buildOnce";

/** Gives a data folder the island's road graph, which is built once and then copied. A running server picks it up. */
export async function addIslandRoads(dataDir: string): Promise<void> {
  const { basemap, roads } = await sampleIsland();
  const built = join(dirname(basemap), "driving");
  await buildOnce(built, async (draft) => {
    const extract = join(draft, "island.osm.pbf");
    await writeFile(extract, writeOsmPbf(roads));
    await importRoads({ extract, dataDir: draft, drivingSide: "right" });
  });
  await cp(roadsDirOf(built), roadsDirOf(dataDir), { recursive: true });
}
