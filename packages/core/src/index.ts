export * from "./account";
export * from "./canyon";
export * from "./contract";
export * from "./geo";
export * from "./map";
export * from "./messages";
export * from "./search";
export * from "./track";
