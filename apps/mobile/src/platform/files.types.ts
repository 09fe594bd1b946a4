/** Large records that never expire. A path is "folder/name". A write is whole or not at all. */
export type Files = {
  readText(path: string): Promise<string | undefined>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  write(path: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
  /** Does nothing when there is no such file. */
  remove(path: string): Promise<void>;
  /** The paths in a folder. */
  list(folder: string): Promise<string[]>;
};
