import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { findBrowser } from "./scripts/find-browser";

export default defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/emptyDatabase.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Math.min(3, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: "en-GB",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findBrowser(),
      args: [
        // No name but the loopback's resolves, so neither the app nor the browser can reach an outside host.
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
        "--enable-unsafe-swiftshader",
      ],
    },
  },
});
