import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { startServer } from "./server";

/** Creating a database takes seconds and copying one does not, so each test starts from a copy of this one. */
export default async function createEmptyDatabase() {
  const folder = await mkdtemp(join(tmpdir(), "canyon-topo-empty-"));
  await (await startServer(folder)).stop();
  process.env.EMPTY_DATA_DIR = folder;
  return () => rm(folder, { recursive: true });
}
