const ES_MODULES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@maplibre",
  "@exodus",
  "burnt",
  "cheap-ruler",
  "encoding-sniffer",
  "flatbush",
  "flatqueue",
  "marked",
  "standard-navigation",
];

module.exports = {
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/src/**/*.test.ts?(x)"],
    setupFilesAfterEnv: ["<rootDir>/src/testing/nativeModules.ts"],
    moduleNameMapper: {
      "\\.pbf$": "<rootDir>/src/testing/fontAsset.ts",
      "^@/(.*)$": "<rootDir>/src/$1",
    },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES.join("|")})`],
  })),
  // Jest would leave one core idle, which on two doubles the time.
  maxWorkers: Math.min(require("node:os").availableParallelism(), 4),
  testTimeout: 60_000,
};
