import { copyFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";

const WORKER = "maplibre-gl-worker.mjs";

/** maplibre-gl starts its worker from a file of its own, which Metro does not emit. */
export function copyMapWorker(folder: string): Promise<void> {
  return copyFile(createRequire(import.meta.url).resolve(`maplibre-gl/dist/${WORKER}`), join(folder, WORKER));
}
