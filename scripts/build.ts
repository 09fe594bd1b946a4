import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { buildServer } from "./build-server";
import { buildWeb } from "./build-web";

const NOT_AN_INPUT = /^(\..*|node_modules|dist|ios|android|testing|frozen)$|\.(test\.tsx?|tsbuildinfo)$/;
const STAMP = "dist/web.sha256";

async function inputsUnder(folder: string): Promise<string[]> {
  const entries = (await readdir(folder, { withFileTypes: true })).filter(
    ({ name }) => !NOT_AN_INPUT.test(name),
  );
  const paths = entries.map((entry) =>
    entry.isDirectory() ? inputsUnder(join(folder, entry.name)) : join(folder, entry.name),
  );
  return (await Promise.all(paths)).flat().sort();
}

async function hashOfWebInputs(): Promise<string> {
  const hash = createHash("sha256").update(process.env.QUICK_BUILD ?? "");
  const sources = await Promise.all(["apps/mobile", "packages/core", "scripts"].map(inputsUnder));
  for (const file of ["package-lock.json", ...sources.flat()]) hash.update(file).update(await readFile(file));
  return hash.digest("hex");
}

await buildServer();

// npm runs this on every install, and the web app takes a minute when Metro's cache is cold.
const inputs = await hashOfWebInputs();
if (!existsSync(STAMP) || !existsSync("dist/web/sw.js") || (await readFile(STAMP, "utf8")) !== inputs) {
  await rm(STAMP, { force: true });
  await buildWeb();
  await writeFile(STAMP, inputs);
}
