import { createStore, del, get, promisifyRequest, set } from "idb-keyval";
import type { Files } from "./files.types";

const store = createStore("canyon-topo", "files");

export const files: Files = {
  readText: (path) => get<string>(path, store),
  readBytes: (path) => get<Uint8Array<ArrayBuffer>>(path, store),
  write: (path, content) => set(path, content, store),
  remove: (path) => del(path, store),
  list: (folder) =>
    store("readonly", async (entries) => {
      const paths = await promisifyRequest(
        entries.getAllKeys(IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`)),
      );
      return paths.map(String);
    }),
};
