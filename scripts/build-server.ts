import { cp, readdir, readFile, rm } from "node:fs/promises";
import { basename } from "node:path";
import { build } from "esbuild";

/** Bundles the command and its workers with the private workspaces. The root package's dependencies stay outside. */
export async function buildServer(): Promise<void> {
  const { dependencies, optionalDependencies } = JSON.parse(await readFile("package.json", "utf8"));
  const workers = (await readdir("apps/server/src", { recursive: true })).filter((file) =>
    file.endsWith(".worker.ts"),
  );
  await build({
    entryPoints: [
      { in: "apps/server/src/cli/main.ts", out: "cli" },
      ...workers.map((file) => ({ in: `apps/server/src/${file}`, out: basename(file, ".ts") })),
    ],
    outdir: "dist",
    bundle: true,
    platform: "node",
    target: "node20",
    format: "esm",
    external: Object.keys({ ...dependencies, ...optionalDependencies }),
    logLevel: "warning",
  });
  await rm("dist/migrations", { recursive: true, force: true });
  await cp("apps/server/migrations", "dist/migrations", { recursive: true });
}
