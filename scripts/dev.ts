import { spawn } from "node:child_process";
import { expo } from "./expo";
import { copyMapWorker } from "./map-worker";

const PORT = "8080";

await copyMapWorker("apps/mobile/public");

// The server restarts and the app reloads whenever their source changes.
const serve = ["apps/server/src/cli/main.ts", "serve", "--dev", "--port", PORT];
const children = [
  spawn(process.execPath, ["--watch", "--watch-preserve-output", "--import", "tsx", ...serve], {
    stdio: ["ignore", "inherit", "inherit"],
  }),
  expo(["start", "--port", "8081"], {
    EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL ?? `http://127.0.0.1:${PORT}`,
  }),
];
console.log("The app is at http://localhost:8081");

function stop(): void {
  for (const child of children) child.kill();
}
for (const child of children) child.on("exit", stop);
process.on("SIGINT", stop).on("SIGTERM", stop);
