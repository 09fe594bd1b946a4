import { files } from "@/platform/files";
import { encode, type Format, refuseNewer } from "./format";
import { decodeOrReport } from "./unreadable";

export type Folder<Value> = {
  read(id: string): Promise<Value | undefined>;
  /** Resolves to the size that was stored, in characters. */
  write(id: string, value: Value): Promise<number>;
  remove(id: string): Promise<void>;
  ids(): Promise<string[]>;
};

/** Large records, a file each. */
export function createFolder<Value>(format: Format<Value>): Folder<Value> {
  // An id may come from an address, so it is never taken for a path.
  const pathOf = (id: string): string => `${format.name}/${id.replace(/[^\w-]/g, "_")}.json`;
  return {
    read: async (id) => decodeOrReport(format, pathOf(id), await files.readText(pathOf(id))),
    async write(id, value) {
      refuseNewer(format, await files.readText(pathOf(id)));
      const stored = encode(format, value);
      await files.write(pathOf(id), stored);
      return stored.length;
    },
    remove: (id) => files.remove(pathOf(id)),
    ids: async () =>
      (await files.list(format.name)).map((path) => path.slice(format.name.length + 1, -".json".length)),
  };
}
