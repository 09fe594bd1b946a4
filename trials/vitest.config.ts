import { defineConfig } from "vitest/config";

/** Checks of the built command that are too slow for `npm test`, or need the registry or root. */
export default defineConfig({
  test: {
    include: ["trials/*.test.ts"],
    testTimeout: 30 * 60_000,
    hookTimeout: 120_000,
    fileParallelism: false,
  },
});
