export * from "./position";
