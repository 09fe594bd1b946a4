import { availableParallelism } from "node:os";
import { Piscina } from "piscina";
// With glibc, sharp needs loading here too, or its libraries are unloaded when a worker ends.
import "sharp";
import { workerEntry } from "../../resources";
import type { VectorJob } from "./tiles.worker";

/** Tiles are drawn off the event loop, and at a low priority, so that they delay no other request. */
export type TileWorkers = {
  vector(job: VectorJob): Promise<Uint8Array>;
  terrain(image: Uint8Array): Promise<Uint8Array>;
  close(): Promise<void>;
};

export function createTileWorkers(stopped: AbortSignal): TileWorkers {
  const pool = new Piscina({
    ...workerEntry("maps/tiles/tiles.worker"),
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
