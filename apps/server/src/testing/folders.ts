import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, onTestFinished } from "vitest";

export const temporaryFolder = () => mkdtemp(join(tmpdir(), "canyon-topo-test-"));
export const removeFolder = (folder) => rm(folder, { recursive: true, force: true, maxRetries: 5 });

export async function folderForTest() {
  const folder = await temporaryFolder();
  onTestFinished(() => removeFolder(folder));
  return folder;
}

/** Await it at the top level. */
export async function folderForFile() {
  const folder = await temporaryFolder();
  afterAll(() => removeFolder(folder));
  return folder;
}
