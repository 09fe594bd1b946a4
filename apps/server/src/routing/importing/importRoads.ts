import { randomUUID } from "node:crypto";
import { mkdir, mkdtemp, open, readdir, rm, symlink } from "node:fs/promises";
import { join, resolve } from "node:path";
import { tryLockFile } from "../../db/folderLock";
import { putInService, readManifest, roadsDirOf } from "../graph";
import { VALHALLA_PACKAGE } from "../valhalla";
import { type DrivingSide, settleDrivingSide } from "./drivingSide";
import { isEngineInstalled, runTool } from "./runTool";

type RoadImport = {
  extract: string;
  dataDir: string;
  drivingSide?: DrivingSide;
  onProgress?(line: string): void;
  signal?: AbortSignal;
};

/** The line of Valhalla's log that begins each long stage. */
const STAGES = [
  ["Parsing ways...", "Reading the roads"],
  ["Parsing nodes...", "Reading their points"],
  ["Creating graph edges", "Joining them"],
  ["Enhancing local graph", "Working out speeds and turns"],
  ["Creating shortcuts on level 1", "Preparing long drives"],
  ["Validating, finishing", "Checking the graph"],
] as const;

async function checkIsOsmPbf(extract: string): Promise<void> {
  const file = await open(extract).catch((error) => {
    throw new Error(`${extract} cannot be opened (${error.code}).`);
  });
  try {
    if ((await file.stat()).isFile() && (await file.read({ length: 64 })).buffer.includes("OSMHeader"))
      return;
    throw new Error(`${extract} is not an OpenStreetMap extract in the .osm.pbf format.`);
  } finally {
    await file.close();
  }
}

/** Removes the graphs that are not in service: the previous one, and what a failed import left. */
async function sweep(roadsDir: string): Promise<void> {
  const inService = (await readManifest(roadsDir))?.folder;
  for (const name of await readdir(roadsDir)) {
    if (/^(tiles|work)-/.test(name) && name !== inService)
      await rm(join(roadsDir, name), { recursive: true });
  }
}

async function build(
  roadsDir: string,
  { extract, drivingSide, onProgress, signal }: RoadImport,
): Promise<void> {
  const tileDir = join(roadsDir, `tiles-${randomUUID()}`);
  await mkdir(tileDir);
  const workDir = await mkdtemp(join(roadsDir, "work-"));
  // The tools go by a file's ending, and know it in lower case only.
  const run = { extract: join(workDir, "extract.osm.pbf"), tileDir, signal };
  await symlink(resolve(extract), run.extract);
  const announce = (at: number, stage: string): void => onProgress?.(`[${at}/${STAGES.length + 2}] ${stage}`);

  announce(1, "Finding the driving side");
  const { boundaries, finding } = await settleDrivingSide(drivingSide, run, workDir);
  onProgress?.(finding);
  let isEmpty = false;
  await runTool("valhalla_build_tiles", {
    ...run,
    boundaries,
    onLine(line) {
      isEmpty ||= line.includes("with 0 routable ways");
      for (const [at, [sign, stage]] of STAGES.entries()) if (line.includes(sign)) announce(at + 2, stage);
    },
  }).finally(() => {
    // The tool goes on, and fails later over a file of its own.
    if (isEmpty) throw new Error(`${extract} holds no roads.`);
  });
  announce(STAGES.length + 2, "Saving it");
  await putInService(roadsDir, tileDir);
}

/** Builds a graph beside the one in service, and swaps them only when it is whole. The database is not touched. */
export async function importRoads(job: RoadImport): Promise<void> {
  if (!isEngineInstalled()) {
    throw new Error(
      `The routing engine, ${VALHALLA_PACKAGE}, is not installed. It exists for Linux and Apple silicon, and npm leaves it out with --omit=optional.`,
    );
  }
  await checkIsOsmPbf(job.extract);
  const roadsDir = roadsDirOf(resolve(job.dataDir));
  await mkdir(roadsDir, { recursive: true });
  const unlock = tryLockFile(join(roadsDir, "import.lock"));
  if (!unlock) throw new Error(`Another import-roads is at work in ${roadsDir}. Wait for it to finish.`);
  try {
    await sweep(roadsDir);
    await build(roadsDir, job).finally(() => sweep(roadsDir));
  } finally {
    unlock();
  }
}
