import { fileURLToPath } from "node:url";

// The build bundles this module into dist/, beside the resources. As source, it is far from them.
const isSource = import.meta.url.endsWith(".ts");
const locate = (built: string, source: string): string =>
  fileURLToPath(new URL(isSource ? source : built, import.meta.url));

export const MIGRATIONS_DIR = locate("migrations", "../migrations");
export const WEB_DIR = locate("web", "../../../dist/web");
