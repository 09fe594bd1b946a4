import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { createInterface } from "node:readline";
import { type ValhallaSettings, valhallaConfig, valhallaTool } from "../valhalla";

export type ToolRun = Omit<ValhallaSettings, "logs"> & {
  extract: string;
  signal?: AbortSignal;
  onLine?(line: string): void;
};

export function isEngineInstalled(): boolean {
  try {
    return existsSync(valhallaTool("valhalla_build_tiles"));
  } catch {
    return false;
  }
}

/** Rejects with the tool's last complaint. */
export async function runTool(
  name: "valhalla_build_admins" | "valhalla_build_tiles",
  { extract, signal, onLine, ...settings }: ToolRun,
): Promise<void> {
  signal?.throwIfAborted();
  const config = valhallaConfig({ ...settings, logs: true });
  const tool = spawn(valhallaTool(name), ["--inline-config", config, extract], {
    stdio: ["ignore", "pipe", "pipe"],
  });
  const stop = (): boolean => tool.kill("SIGKILL");
  signal?.addEventListener("abort", stop);
  let complaint = "";
  createInterface(tool.stdout).on("line", (line) => {
    complaint = /\[ERROR\] (.*)/.exec(line)?.[1] ?? complaint;
    onLine?.(line);
  });
  createInterface(tool.stderr).on("line", (line) => {
    complaint = line.replace("what():", "").trim() || complaint;
  });
  const [code, killedBy] = await once(tool, "close");
  signal?.removeEventListener("abort", stop);
  signal?.throwIfAborted();
  if (code === 0) return;
  if (killedBy === "SIGKILL") complaint = "it was killed, perhaps for lack of memory";
  if (killedBy === "SIGBUS") complaint = "it could not write its files, perhaps because the disk is full";
  throw new Error(
    `Valhalla could not import the extract: ${complaint || `it ended with ${killedBy ?? code}`}`,
  );
}
