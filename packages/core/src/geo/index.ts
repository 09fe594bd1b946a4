export * from "./bearing";
export * from "./position";
