import { type KeyValue, keyValue } from "./keyValue";

/** A browser has no keychain: the origin's own storage is the most private place there is. */
export const secrets: KeyValue = keyValue;
