import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    projects: [
      { test: { name: "core", include: ["packages/core/src/**/*.test.ts"], testTimeout: 60_000 } },
      { test: { name: "prebuild", include: ["apps/mobile/build/*.test.ts"], testTimeout: 120_000 } },
      {
        test: {
          name: "server",
          include: ["apps/server/src/**/*.test.ts", "tools/**/*.test.ts"],
          // Files share a worker, which then loads the server and compiles the embedded database only once.
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
