export * from "./parse";
export { SET_ASIDE } from "./setAside";
export { NOTATIONS, type Notation } from "./vocabulary";
export { type Doubt, toggleVouched, withAnswers } from "./vouching";
