import { createMMKV } from "react-native-mmkv";

const mmkv = createMMKV({ id: "canyon-topo" });

/** Small records, written at once. On the web all of them share 5 MB, and `set` throws beyond it. */
export const keyValue = {
  get: (key: string): string | undefined => mmkv.getString(key),
  set: (key: string, value: string): void => mmkv.set(key, value),
  remove: (key: string): void => void mmkv.remove(key),
  keys: (): string[] => mmkv.getAllKeys(),
};

export type KeyValue = Pick<typeof keyValue, "get" | "set">;
