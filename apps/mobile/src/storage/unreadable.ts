import { create } from "zustand";
import { decode, type Format } from "./format";

/** The keys of records that are on the device but that this version cannot open. The app says so. */
export const useUnreadable = create<{ keys: ReadonlySet<string> }>(() => ({ keys: new Set() }));

/** One bad record must not take the others, or the app, down with it. */
export function decodeOrReport<Value>(
  format: Format<Value>,
  key: string,
  stored: string | undefined,
): Value | undefined {
  if (stored === undefined) return undefined;
  try {
    return decode(format, stored);
  } catch {
    useUnreadable.setState(({ keys }) => ({ keys: new Set(keys).add(key) }));
    return undefined;
  }
}
