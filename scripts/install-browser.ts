import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { findBrowser } from "./find-browser";

function run(command: string): boolean {
  return spawnSync(command, { shell: true, stdio: "inherit" }).status === 0;
}

function installDebianPackage(): boolean {
  if (!existsSync("/etc/debian_version")) return false;
  // sudo -n fails rather than ask for a password.
  const apt = `${process.getuid?.() === 0 ? "" : "sudo -n "}env DEBIAN_FRONTEND=noninteractive apt-get -qq`;
  return run(`${apt} update && ${apt} install -y chromium-headless-shell fonts-liberation`);
}

if (!findBrowser()) {
  console.log("Installing Chromium for the browser tests…");
  if (!(installDebianPackage() && findBrowser())) run("npx playwright install chromium");
  if (!findBrowser()) throw new Error("Chromium could not be installed. Install it, or set CHROMIUM_PATH.");
}
