export * from "./length";
export * from "./schema";
