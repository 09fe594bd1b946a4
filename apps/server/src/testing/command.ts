import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { expect, onTestFinished } from "vitest";
import { OFFLINE } from "./server";

const MAIN = fileURLToPath(new URL("../cli/main.ts", import.meta.url));
const FROM_SOURCE = [process.execPath, "--import", "tsx", MAIN];

/** Runs `canyon-topo`, from source unless `command` names another. `ended` gives `{code, stdout, stderr}`. It is killed when the test ends. */
export function runCommand(args, { settings = {}, command = FROM_SOURCE, cwd } = {}) {
  const child = spawn(command[0], [...command.slice(1), ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...OFFLINE, ...settings },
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
export async function serveInChild({ dataDir, databaseUrl }, options = {}) {
  const run = runCommand(["serve", "--dev", "--port", "0", "--data", dataDir], {
    ...options,
    settings: { DATABASE_URL: databaseUrl ?? "", ...options.settings },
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
  /** The body of a request that must succeed. */
  async function ok(...request) {
    const response = await send(...request);
    const body = await response.json();
    expect(response.status, `${request[1]}: ${body.message}`).toBe(200);
    return body;
  }
  const signIn = async () =>
    (await ok("POST", "/auth/verify", { email: "ana@example.test", code: "000000" })).token;
  return { ...run, url, send, ok, signIn };
}
