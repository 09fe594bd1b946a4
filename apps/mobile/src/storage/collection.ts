import { create, type StoreApi, type UseBoundStore } from "zustand";
import { keyValue } from "@/platform/keyValue";
import { onChangeElsewhere } from "@/platform/otherTabs";
import { encode, type Format, refuseNewer } from "./format";
import { decodeOrReport } from "./unreadable";

export type Items<Item> = Readonly<Record<string, Item>>;

type Collection<Item> = {
  use: UseBoundStore<StoreApi<Items<Item>>>;
  /** What is on disk now, which another tab may just have changed. */
  read(): Items<Item>;
  /** False while some item is unreadable: files that look unused may then belong to it. */
  isWhole(): boolean;
  /** On disk before any screen shows it. Throws, changing nothing, when it cannot be stored. */
  put(id: string, item: Item): void;
  remove(id: string): void;
};

/** Small records with a key each, so that two tabs never overwrite each other's items. */
export function createCollection<Item>(format: Format<Item>): Collection<Item> {
  const prefix = `${format.name}/`;
  // Items whose text is unchanged keep their identity, so that their rows do not draw again.
  let seen = new Map<string, { stored: string | undefined; item: Item | undefined }>();
  const use = create<Items<Item>>(() => ({}));

  function read(): Items<Item> {
    const before = seen;
    const keys = keyValue.keys().filter((key) => key.startsWith(prefix));
    seen = new Map(
      keys.map((key) => {
        const stored = keyValue.get(key);
        const known = before.get(key);
        return [
          key,
          known && known.stored === stored ? known : { stored, item: decodeOrReport(format, key, stored) },
        ];
      }),
    );
    if (seen.size !== before.size || keys.some((key) => seen.get(key) !== before.get(key))) publish();
    return use.getState();
  }

  function publish(): void {
    const entries = [...seen].flatMap(([key, { item }]) =>
      item ? [[key.slice(prefix.length), item] as const] : [],
    );
    // No prototype, because ids come from addresses and "constructor" is no item.
    use.setState(Object.assign(Object.create(null), Object.fromEntries(entries)), true);
  }

  read();
  publish();
  onChangeElsewhere(read);
  return {
    use,
    read,
    isWhole: () => Object.keys(read()).length === seen.size,
    put(id, item) {
      refuseNewer(format, keyValue.get(prefix + id));
      const stored = encode(format, item);
      keyValue.set(prefix + id, stored);
      seen.set(prefix + id, { stored, item });
      publish();
    },
    remove(id) {
      keyValue.remove(prefix + id);
      seen.delete(prefix + id);
      publish();
    },
  };
}
