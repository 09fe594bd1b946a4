import { files } from "@/platform/files";
import { encode, type Format, refuseNewer } from "./format";
import { decodeOrReport } from "./unreadable";

type Folder<Value> = {
  read(id: string): Promise<Value | undefined>;
  /** Resolves to the size that was stored, in characters. */
  write(id: string, value: Value): Promise<number>;
  remove(id: string): Promise<void>;
  ids(): Promise<string[]>;
};

type Options = {
  /**
   * Holds on to the last record that was read or written, and gives it again while its file is unchanged.
   * For a canyon, whose tracks take long to read and which one screen after another asks for.
   */
  holdsLatest?: boolean;
};

/** Large records, a file each. */
export function createFolder<Value>(format: Format<Value>, { holdsLatest }: Options = {}): Folder<Value> {
  // An id may come from an address, so it is never taken for a path.
  const pathOf = (id: string): string => `${format.name}/${id.replace(/[^\w-]/g, "_")}.json`;
  let latest: { stored: string | undefined; value: Value } | undefined;
  return {
    async read(id) {
      const stored = await files.readText(pathOf(id));
      if (latest && latest.stored === stored) return latest.value;
      const value = decodeOrReport(format, pathOf(id), stored);
      if (holdsLatest && value) latest = { stored, value };
      return value;
    },
    async write(id, value) {
      refuseNewer(format, await files.readText(pathOf(id)));
      const stored = encode(format, value);
      await files.write(pathOf(id), stored);
      if (holdsLatest) latest = { stored, value };
      return stored.length;
    },
    remove: (id) => files.remove(pathOf(id)),
    ids: async () =>
      (await files.list(format.name)).map((path) => path.slice(format.name.length + 1, -".json".length)),
  };
}
