export * from "./parse";
export { NOTATIONS, type Notation } from "./vocabulary";
