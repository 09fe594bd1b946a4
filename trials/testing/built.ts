import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("../..", import.meta.url));
export const BUILT = { command: [process.execPath, `${ROOT}dist/cli.js`] };
