#!/usr/bin/env node
import { Command } from "commander";
import packageJson from "../../../../package.json";
import { rootCause } from "../rootCause";
import { dataCommands } from "./data";
import { importRoadsCommand } from "./importRoads";
import { serveCommand } from "./serve";

const program = new Command("canyon-topo").description(packageJson.description).version(packageJson.version);

const commands = [serveCommand(), importRoadsCommand(), ...dataCommands()];
for (const command of commands) {
  program.addCommand(
    command.option("--data <dir>", "the folder for the embedded database, maps and roads", "data"),
  );
}

try {
  await program.parseAsync();
} catch (error) {
  const cause = error instanceof Error ? rootCause(error).message : String(error);
  program.error(`canyon-topo: ${cause}`);
}
