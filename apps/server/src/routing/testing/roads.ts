import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll } from "vitest";
import { findDrive } from "../drive";
import { createEngine } from "../engine";
import { roadsDirOf } from "../graph";
import { boxCountry, writeOsmPbf } from "../importing/osmPbf";
import { isEngineInstalled } from "../importing/runTool";

export const noEngine = !isEngineInstalled();

/** So many kilometres east and north of a point in the open Atlantic. */
export const at = (east, north) => ({ lat: 0.1 + north / 111.2, lng: -30.1 + east / 111.2 });

/**
 * A roundabout, driven anticlockwise, with four arms. North Road goes on as a closed road, East Road has only
 * a number, and Lost Lane joins nothing. `countries` are `[name, bbox]`. `mirrored` swaps east and west,
 * for a country that keeps left.
 */
export function crossroads({ southName = "South Road", countries = [], mirrored = false } = {}) {
  const nodes = new Map();
  const ways = [];
  function way(tags, ...spots) {
    const ids = spots.map((spot) => {
      if (!nodes.has(`${spot}`))
        nodes.set(`${spot}`, { id: nodes.size + 1, ...at(mirrored ? -spot[0] : spot[0], spot[1]) });
      return nodes.get(`${spot}`).id;
    });
    ways.push({ id: ways.length + 1, nodes: ids, tags: { highway: "secondary", ...tags } });
  }
  const [r, d] = [0.02, 0.014];
  way(
    { junction: "roundabout" },
    [0, -r],
    [d, -d],
    [r, 0],
    [d, d],
    [0, r],
    [-d, d],
    [-r, 0],
    [-d, -d],
    [0, -r],
  );
  way({ name: southName }, [0, -r], [0, -1]);
  way({ ref: "D 12" }, [r, 0], [1, 0]);
  way({ name: "North Road" }, [0, r], [0, 1]);
  way({ name: "West Road" }, [-r, 0], [-1, 0]);
  way({ name: "Closed Road", access: "no" }, [0, 1], [0, 6]);
  way({ name: "Lost Lane" }, [8, 0], [9, 0]);
  const borders = countries.map(([name, bbox], index) => boxCountry(name, bbox, 100 + 10 * index));
  return writeOsmPbf({
    nodes: [...nodes.values(), ...borders.flatMap((border) => border.nodes)],
    ways: [...ways, ...borders.flatMap((border) => border.ways)],
    relations: borders.flatMap((border) => border.relations),
  });
}

/** Scratch space for one test file. Await it at the top level. */
export async function workshop() {
  const root = await mkdtemp(join(tmpdir(), "canyon-topo-roads-"));
  const engines = [];
  afterAll(async () => {
    await Promise.all(engines.map((engine) => engine.close()));
    await rm(root, { recursive: true });
  });
  const folder = () => mkdtemp(join(root, "é data "));
  return {
    folder,
    async file(bytes, name = "roads.osm.pbf") {
      const path = join(await folder(), name);
      await writeFile(path, bytes);
      return path;
    },
    /** `drive` goes from the south arm to the west one unless told otherwise. */
    driver(dataDir, { patienceMs = 100_000 } = {}) {
      const [pids, warnings, clock] = [[], [], { now: Date.now() }];
      const log = {
        info: ({ enginePid }) => pids.push(enginePid),
        warn: ({ err }) => warnings.push(err.message),
      };
      const engine = createEngine({
        roadsDir: roadsDirOf(dataDir),
        log,
        now: () => new Date(clock.now),
        patienceMs,
      });
      engines.push(engine);
      const drive = (from = at(0, -0.9), to = at(-0.9, 0), language = "en") =>
        findDrive(engine, { from, to, language });
      return { drive, pids, warnings, clock, close: engine.close };
    },
  };
}
