import { createRequire } from "node:module";
import { availableParallelism } from "node:os";
import { pathToFileURL } from "node:url";
import { Piscina } from "piscina";
// With glibc, sharp needs loading here too, or its libraries are unloaded when a worker ends.
import "sharp";
import type { VectorJob } from "./tiles.worker";

/** Tiles are drawn off the event loop, and at a low priority, so that they delay no other request. */
export type TileWorkers = {
  vector(job: VectorJob): Promise<Uint8Array>;
  terrain(image: Uint8Array): Promise<Uint8Array>;
  close(): Promise<void>;
};

/** The build puts the worker beside the bundle. From source, each thread needs its own TypeScript loader. */
function workerEntry(): { filename: string; execArgv: string[] } {
  if (!import.meta.url.endsWith(".ts")) {
    return { filename: new URL("tiles.worker.js", import.meta.url).href, execArgv: [] };
  }
  const loader = pathToFileURL(createRequire(import.meta.url).resolve("tsx/package.json"));
  const register = `import { register } from "${new URL("dist/esm/api/index.mjs", loader)}"; register();`;
  return {
    filename: new URL("tiles.worker.ts", import.meta.url).href,
    execArgv: ["--import", `data:text/javascript,${encodeURIComponent(register)}`],
  };
}

export function createTileWorkers(stopped: AbortSignal): TileWorkers {
  const pool = new Piscina({
    ...workerEntry(),
    minThreads: 0,
    maxThreads: Math.min(Math.max(availableParallelism() - 1, 1), 3),
    idleTimeout: 60_000,
    niceIncrement: 5,
  });
  async function run(name: "vector" | "terrain", job: unknown): Promise<Uint8Array> {
    stopped.throwIfAborted();
    return pool.run(job, { name });
  }
  return {
    vector: (job) => run("vector", job),
    terrain: (image) => run("terrain", image),
    // Jobs in hand finish first: ending a thread inside the image library can abort the process.
    close: () => pool.close({ force: true }),
  };
}
