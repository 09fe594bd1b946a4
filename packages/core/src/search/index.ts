export * from "./catalogueIndex";
export * from "./filter";
