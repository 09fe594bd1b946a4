import { rootCause } from "../../rootCause";
import { singleFlight } from "../../waiting/singleFlight";
import { type Archive, editionOf, HEAD_BYTES, openArchive, type SourceName } from "./archive";
import type { RangeReader } from "./ranges";

/** Its message names the setting, never its value: a URL may hold a key. */
export class SourceFailure extends Error {
  constructor(name: string, cause: unknown) {
    super(`${name} cannot be read: ${cause instanceof Error ? rootCause(cause).message : cause}`);
  }
}

export type Source = {
  /** The current edition. The source is asked again unless it answered within `maxAgeMs`. */
  open(maxAgeMs: number): Promise<Archive>;
};

export function createSource(name: SourceName, read: RangeReader): Source {
  let archive: Archive | undefined;
  let checkedAt = -Infinity;
  const shared = singleFlight<Archive>();

  function fail(cause: unknown): never {
    // Whatever went wrong, a new edition may be the reason.
    checkedAt = -Infinity;
    throw new SourceFailure(name, cause);
  }

  async function check(): Promise<Archive> {
    const head = await read(0, HEAD_BYTES);
    if (archive?.edition !== editionOf(head)) {
      const opened = await openArchive(name, head, read);
      archive = { ...opened, tile: (address) => opened.tile(address).catch(fail) };
    }
    checkedAt = performance.now();
    return archive;
  }

  return {
    async open(maxAgeMs) {
      if (archive && performance.now() - checkedAt < maxAgeMs) return archive;
      return shared(name, () => check().catch(fail));
    },
  };
}
