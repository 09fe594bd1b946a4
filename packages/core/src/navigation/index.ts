export * from "./degreesMinutes";
export * from "./drive";
export * from "./escapes";
export type { TimedFix } from "./follow";
export { isWeak, OFF_TRACK_M } from "./offTrack";
export * from "./surerFix";
export * from "./walk";
