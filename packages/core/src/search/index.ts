export * from "./catalogueIndex";
export * from "./filter";
export { foldedWords } from "./fold";
