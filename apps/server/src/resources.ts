import { createRequire } from "node:module";
import { basename } from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";

// The build bundles this module into dist/, beside the resources. As source, it is far from them.
const isSource = import.meta.url.endsWith(".ts");
const locate = (built: string, source: string): string =>
  fileURLToPath(new URL(isSource ? source : built, import.meta.url));

export const MIGRATIONS_DIR = locate("migrations", "../migrations");
export const WEB_DIR = locate("web", "../../../dist/web");

/** The file of a `NAME.worker.ts`, given as its path from here with no ending, and Node's options for running it. */
export function workerEntry(path: string): { filename: string; execArgv: string[] } {
  const filename = locate(`${basename(path)}.js`, `${path}.ts`);
  if (!isSource) return { filename, execArgv: [] };
  // `--import tsx` alone would not load TypeScript in a thread.
  const tsx = pathToFileURL(createRequire(import.meta.url).resolve("tsx/package.json"));
  const register = `import { register } from "${new URL("dist/esm/api/index.mjs", tsx)}"; register();`;
  return { filename, execArgv: ["--import", `data:text/javascript,${encodeURIComponent(register)}`] };
}
