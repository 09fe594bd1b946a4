import { constants, getPriority, setPriority } from "node:os";
import { Command, Option } from "commander";
import { DRIVING_SIDES, type DrivingSide } from "../routing/importing/drivingSide";
import { importRoads } from "../routing/importing/importRoads";

export function importRoadsCommand(): Command {
  return new Command("import-roads")
    .description("build the road graph for driving directions; a running server picks it up")
    .argument("<file.osm.pbf>", "an OpenStreetMap extract")
    .addOption(
      new Option(
        "--driving-side <side>",
        "for every road; needed unless the extract holds a whole country",
      ).choices(DRIVING_SIDES),
    )
    .action(async (extract: string, { data, drivingSide }: { data: string; drivingSide?: DrivingSide }) => {
      // A server on the same machine comes first. The tools inherit this.
      setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
      const stopped = new AbortController();
      const stop = (): void =>
        stopped.abort(new Error("The import was stopped. The roads are as they were."));
      process.once("SIGINT", stop).once("SIGTERM", stop);
      await importRoads({
        extract,
        dataDir: data,
        drivingSide,
        onProgress: console.error,
        signal: stopped.signal,
      });
      console.log("The roads are imported. A running server uses them from its next route.");
    });
}
