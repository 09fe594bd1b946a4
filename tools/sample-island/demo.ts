import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import { createInterface } from "node:readline";
import { sampleIsland } from ".";
import { loadIsland, SAMPLE_MODERATOR } from "./load";
import { addIslandRoads } from "./roads";

const DATA_DIR = "demo-data";
const LOADED = `${DATA_DIR}/island-loaded`;
/** Not the port of `npm start`, so that a browser keeps invented canyons apart from real ones. */
const PORT = "8090";

console.log("Preparing Sample Island…");
const island = await sampleIsland();
await addIslandRoads(DATA_DIR).catch(({ message }) => console.warn(`The demo has no driving. ${message}`));

const server = spawn(
  process.execPath,
  ["dist/cli.js", "serve", "--dev", "--port", PORT, ...process.argv.slice(2), "--data", DATA_DIR],
  {
    env: {
      ...process.env,
      // Whatever the shell has set, the demo touches no real database and sends no mail.
      DATABASE_URL: "",
      SMTP_URL: "",
      WEATHER_URL: "off",
      BASEMAP: island.basemap,
      TERRAIN: island.terrain,
      MODERATORS: SAMPLE_MODERATOR,
    },
    stdio: ["ignore", "pipe", "inherit"],
  },
);
for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => server.kill(signal));
server.on("exit", (code) => process.exit(process.exitCode ?? code ?? 1));

const output = createInterface(server.stdout);
const [greeting] = await once(output, "line");
output.on("line", console.log);
try {
  if (!existsSync(LOADED)) {
    await loadIsland(/http:\S+/.exec(greeting)?.[0] ?? "", island.canyons);
    await writeFile(LOADED, "");
  }
  console.log(`${greeting}
Everything on Sample Island is invented. Sign in with any address and the code 000000.
${SAMPLE_MODERATOR} is a moderator. Delete ${DATA_DIR}/ to start afresh.`);
} catch (error) {
  console.error(`Sample Island could not be loaded. Delete ${DATA_DIR}/ and try again. ${error}`);
  process.exitCode = 1;
  server.kill();
}
