export * from "./coordinate";
export { readLengthM, readNumber } from "./number";
export * from "./placeQueries";
export * from "./time";
export type { Typed } from "./typed";
