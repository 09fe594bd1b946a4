import { create, type StoreApi, type UseBoundStore } from "zustand";
import { type KeyValue, keyValue } from "@/platform/keyValue";
import { onChangeElsewhere } from "@/platform/otherTabs";
import { encode, type Format, refuseNewer } from "./format";
import { decodeOrReport } from "./unreadable";

type StoredRecord<Value> = {
  use: UseBoundStore<StoreApi<Value>>;
  get(): Value;
  /** On disk before any screen shows it. Throws, changing nothing, when it cannot be stored. */
  update(changes: Partial<Value>): void;
};

/** One small record, such as the settings. */
export function createRecord<Value extends object>(
  format: Format<Value>,
  initial: NoInfer<Value>,
  place: KeyValue = keyValue,
): StoredRecord<Value> {
  let seen = place.get(format.name);
  const load = (): Value => decodeOrReport(format, format.name, seen) ?? initial;
  const use = create<Value>(load);
  const refresh = (): void => {
    const stored = place.get(format.name);
    if (stored === seen) return;
    seen = stored;
    use.setState(load(), true);
  };
  onChangeElsewhere(refresh);
  return {
    use,
    get: use.getState,
    update(changes) {
      refresh();
      refuseNewer(format, seen);
      const value = { ...use.getState(), ...changes };
      const stored = encode(format, value);
      place.set(format.name, stored);
      seen = stored;
      use.setState(value, true);
    },
  };
}
