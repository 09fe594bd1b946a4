import { availableParallelism } from "node:os";
import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    // Vitest would leave one core idle, which on two doubles the time.
    maxWorkers: Math.min(availableParallelism(), 4),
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
