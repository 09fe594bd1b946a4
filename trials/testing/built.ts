import { fileURLToPath } from "node:url";
import { onTestFinished } from "vitest";
import { removeFolder, temporaryFolder } from "../../apps/server/src/testing/database";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));
export const BUILT = { command: [process.execPath, `${ROOT}dist/cli.js`] };

export async function scratchFolder() {
  const folder = await temporaryFolder();
  onTestFinished(() => removeFolder(folder));
  return folder;
}
