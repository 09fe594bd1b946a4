import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { canyonBody } from "@canyon-topo/core/testing/canyons";

export const MODERATOR = "moderator@example.test";

/** The built command, serving `dataDir` on a free port. */
export async function startServer(dataDir, settings = {}) {
  // Optimising the embedded database's WebAssembly would take a second of CPU, which one test never wins back.
  const child = spawn(
    process.execPath,
    ["--liftoff-only", "dist/cli.js", "serve", "--dev", "--port", "0", "--data", dataDir],
    {
      env: {
        PATH: process.env.PATH,
        BASEMAP: "off",
        TERRAIN: "off",
        WEATHER_URL: "off",
        MODERATORS: MODERATOR,
        ...settings,
      },
      stdio: ["ignore", "pipe", "inherit"],
    },
  );
  const exited = once(child, "exit");
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on("line", (line) => {
      const address = line.match(/http:\/\/127\.0\.0\.1:\d+/);
      if (address) resolve(address[0]);
    });
    exited.then(([code]) => reject(new Error(`The server exited with ${code}`)));
  });

  /** Calls the API, and fails on a refusal. */
  async function call(method, path, { token, body } = {}) {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { "content-type": "application/json" }),
      },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${await response.text()}`);
    return response.json();
  }

  return {
    url,
    dataDir,
    call,
    /** Gives `{token, user}`, with the part before the @ as the chosen nickname. */
    async signIn(email = "author@example.test") {
      const { token } = await call("POST", "/auth/verify", { body: { email, code: "000000" } });
      return { token, user: await call("PATCH", "/me", { token, body: { nickname: email.split("@")[0] } }) };
    },
    /** Stores core's test canyon, published unless `changes` say otherwise. */
    addCanyon: ({ token }, changes = {}) =>
      call("POST", `/canyons/${randomUUID()}`, { token, body: canyonBody(changes) }),
    editCanyon: ({ token }, canyon, changes) =>
      call("PUT", `/canyons/${canyon.id}`, { token, body: { ...canyon, ...changes } }),
    async stop() {
      child.kill();
      await exited;
    },
  };
}
