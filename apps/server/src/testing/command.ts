import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { onTestFinished } from "vitest";
import { OFFLINE } from "./server";

const MAIN = fileURLToPath(new URL("../cli/main.ts", import.meta.url));

/** Runs `canyon-topo` from source. `ended` gives `{code, stdout, stderr}`. It is killed when the test ends. */
export function runCommand(args, settings = {}) {
  const child = spawn(process.execPath, ["--import", "tsx", MAIN, ...args], {
    env: { ...OFFLINE, ...settings },
  });
  const output = { stdout: "", stderr: "" };
  for (const name of ["stdout", "stderr"]) {
    child[name].on("data", (text) => {
      output[name] += text;
    });
  }
  const ended = once(child, "close").then(([code]) => ({ code, ...output }));
  onTestFinished(async () => {
    child.kill("SIGKILL");
    await ended;
  });
  return { child, output, ended };
}

/** `serve --dev` on a store from `emptyStore`, once it listens. */
export async function serveInChild({ dataDir, databaseUrl }) {
  const run = runCommand(["serve", "--dev", "--port", "0", "--data", dataDir], {
    DATABASE_URL: databaseUrl ?? "",
  });
  const url = await new Promise((resolve, reject) => {
    run.child.stdout.on("data", () => {
      const address = run.output.stdout.match(/(http:\/\/127\.0\.0\.1:\d+)\s/);
      if (address) resolve(address[1]);
    });
    run.ended.then(({ stderr }) => reject(new Error(stderr)));
  });
  const send = (method, path, body, token) =>
    fetch(url + path, {
      method,
      headers: { "content-type": "application/json", authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
  return { ...run, url, send };
}
