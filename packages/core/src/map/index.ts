export * from "./drawing";
export * from "./schema";
