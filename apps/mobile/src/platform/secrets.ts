import * as SecureStore from "expo-secure-store";
import type { KeyValue } from "./keyValue";

// Readable while the screen is locked, when navigation keeps the app running; never restored onto another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: KeyValue = {
  get: (key) => SecureStore.getItem(key, options) ?? undefined,
  set: (key, value) => SecureStore.setItem(key, value, options),
};
