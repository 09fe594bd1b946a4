import { existsSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { boxCountry, writeOsmPbf } from "./osmPbf";
import { runTool, type ToolRun } from "./runTool";

export const DRIVING_SIDES = ["left", "right"] as const;
export type DrivingSide = (typeof DRIVING_SIDES)[number];

type Country = { name: string; side: DrivingSide };

async function countriesIn(boundaries: string): Promise<Country[]> {
  if (!existsSync(boundaries)) return [];
  const { default: sqlite } = await import("node-sqlite3-wasm");
  const db = new sqlite.Database(boundaries, { readOnly: true });
  try {
    return db
      .all("select name, drive_on_right from admins where admin_level = 2 order by name")
      .map((row) => ({ name: String(row.name), side: row.drive_on_right ? "right" : "left" }));
  } finally {
    db.close();
  }
}

/** Valhalla drives on the left outside every boundary that it knows, so only the right needs one. */
async function boundariesFor(side: DrivingSide, run: ToolRun, workDir: string): Promise<string | undefined> {
  if (side === "left") return undefined;
  const extract = join(workDir, "world.osm.pbf");
  const boundaries = join(workDir, "world.sqlite");
  await writeFile(extract, writeOsmPbf(boxCountry("World", [-180, -90, 180, 90])));
  await runTool("valhalla_build_admins", { ...run, extract, boundaries });
  return boundaries;
}

/**
 * Gives the boundaries to build with, and a sentence about them. Roundabout exits are counted on the driving
 * side. A region's extract may hold a small country whole (Provence holds Monaco) and its own only in part,
 * so the side of the whole countries is spread over every road.
 */
export async function settleDrivingSide(
  given: DrivingSide | undefined,
  run: ToolRun,
  workDir: string,
): Promise<{ boundaries?: string; finding: string }> {
  if (given)
    return { boundaries: await boundariesFor(given, run, workDir), finding: `Traffic keeps ${given}.` };

  const boundaries = join(workDir, "countries.sqlite");
  await runTool("valhalla_build_admins", { ...run, boundaries });
  const countries = await countriesIn(boundaries);
  const side = countries[0]?.side;
  if (!side) {
    throw new Error(
      "The extract holds no whole country boundary, so roundabout exits could be counted on the wrong side. Add --driving-side right, or left.",
    );
  }
  const names = countries.map(({ name }) => name).join(", ");
  if (countries.some((country) => country.side !== side)) {
    return {
      boundaries,
      finding: `Each of these has its own driving side: ${names}. Elsewhere it is the left.`,
    };
  }
  return {
    boundaries: await boundariesFor(side, run, workDir),
    finding: `Traffic keeps ${side}, as in ${names}.`,
  };
}
