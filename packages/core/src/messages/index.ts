export * from "./areas";
export * from "./define";
export * from "./format";
export * from "./translate";
