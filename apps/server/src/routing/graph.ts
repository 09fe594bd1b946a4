import { createReadStream } from "node:fs";
import { readdir, readFile, rename, stat, writeFile } from "node:fs/promises";
import { join, relative } from "node:path";
import { crc32 } from "node:zlib";
import * as z from "zod";
import { syncFolder, syncTree } from "../db/disk";

/** Raise it with any Valhalla whose tiles the previous one cannot read. */
const GRAPH_FORMAT = 1;
const MANIFEST = "graph.json";

/** Names the graph in use. Replacing this one file is what puts a new graph in service. */
const manifestSchema = z.object({
  format: z.literal(GRAPH_FORMAT),
  folder: z.string(),
  /** The CRC-32 of each tile, by its path in the folder. */
  tiles: z.record(z.string(), z.number()),
});
type Manifest = z.infer<typeof manifestSchema>;

export const roadsDirOf = (dataDir: string): string => join(dataDir, "roads");

/** Changes with each import. Null when there has been none. */
export async function graphStamp(roadsDir: string): Promise<string | null> {
  const file = await stat(join(roadsDir, MANIFEST)).catch(() => null);
  return file && `${file.ino}-${file.mtimeMs}`;
}

/** Null when it is missing or damaged, either of which an import mends. */
export async function readManifest(roadsDir: string): Promise<Manifest | null> {
  const stored = await readFile(join(roadsDir, MANIFEST), "utf8")
    .then(JSON.parse)
    .catch(() => null);
  if (stored?.format > GRAPH_FORMAT) {
    throw new Error(`The roads in ${roadsDir} were imported by a newer canyon-topo. Upgrade this one.`);
  }
  return manifestSchema.safeParse(stored).data ?? null;
}

async function checksum(file: string): Promise<number> {
  let sum = 0;
  for await (const chunk of createReadStream(file, { highWaterMark: 1 << 20 })) sum = crc32(chunk, sum);
  return sum;
}

/** Gives the folder of the tiles, having read them all: the engine takes a damaged tile for empty land. */
export async function verifiedTileDir(roadsDir: string, onTile: () => void): Promise<string> {
  const damaged = new Error(`The roads in ${roadsDir} are damaged. Run import-roads again.`);
  const manifest = await readManifest(roadsDir);
  if (!manifest) throw damaged;
  const tileDir = join(roadsDir, manifest.folder);
  for (const [tile, sum] of Object.entries(manifest.tiles)) {
    if ((await checksum(join(tileDir, tile)).catch(() => null)) !== sum) throw damaged;
    onTile();
  }
  return tileDir;
}

/** A power cut at any point leaves the old graph or the new one. */
export async function putInService(roadsDir: string, tileDir: string): Promise<void> {
  const manifest: Manifest = { format: GRAPH_FORMAT, folder: relative(roadsDir, tileDir), tiles: {} };
  const names = await readdir(tileDir, { recursive: true });
  for (const tile of names.filter((name) => name.endsWith(".gph"))) {
    manifest.tiles[tile] = await checksum(join(tileDir, tile));
  }
  await writeFile(join(tileDir, MANIFEST), JSON.stringify(manifest));
  await syncTree(tileDir);
  await rename(join(tileDir, MANIFEST), join(roadsDir, MANIFEST));
  syncFolder(roadsDir);
}
