import { type ChildProcess, spawn } from "node:child_process";
import { createRequire } from "node:module";

const cli = createRequire(import.meta.url).resolve("expo/bin/cli");

/** Runs Expo's command in the app's folder, with its calls home turned off. */
export function expo(args: string[], env: NodeJS.ProcessEnv = {}): ChildProcess {
  return spawn(process.execPath, [cli, ...args], {
    cwd: "apps/mobile",
    stdio: "inherit",
    // Unless it is headless, `expo start` downloads a debugger and announces itself on the local network.
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1", ...env },
  });
}
