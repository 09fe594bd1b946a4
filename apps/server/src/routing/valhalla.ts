import { createRequire } from "node:module";
import { dirname, join } from "node:path";
// The output of the package's `valhalla_build_config`, which needs Python, less its paths and sockets.
import defaults from "./valhalla.json" with { type: "json" };

export const VALHALLA_PACKAGE = "@valhallajs/valhallajs";

export type ValhallaSettings = { tileDir: string; boundaries?: string; logs: boolean };

export function valhallaConfig({ tileDir, boundaries = "", logs }: ValhallaSettings): string {
  return JSON.stringify({
    ...defaults,
    logging: { type: logs ? "std_out" : "", color: false },
    mjolnir: { ...defaults.mjolnir, tile_dir: tileDir, admin: boundaries },
  });
}

/** The package's own launcher exits 0 when a tool fails, so tools are run from here. */
export function valhallaTool(name: string): string {
  const root = dirname(createRequire(import.meta.url).resolve(VALHALLA_PACKAGE));
  return join(root, process.platform, process.arch, name);
}
