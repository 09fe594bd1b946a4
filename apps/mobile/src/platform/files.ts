import { Directory, File, Paths } from "expo-file-system";
import type { Files } from "./files.types";

const UNFINISHED = ".unfinished";
const FINISHED = ".finished";

// Under documents, because iOS purges caches.
const fileAt = (path: string): File => new File(Paths.document, path);

/**
 * Replacing a file is a delete and then a move. The new content is first marked as finished,
 * so that if the app is killed between the two, the next access completes the job.
 */
function settled(path: string): File {
  const finished = fileAt(path + FINISHED);
  if (finished.exists) finished.moveSync(fileAt(path), { overwrite: true });
  return fileAt(path);
}

function deleteIfPresent(file: File): void {
  if (file.exists) file.delete();
}

export const files: Files = {
  async readText(path) {
    const file = settled(path);
    return file.exists ? file.text() : undefined;
  },
  async readBytes(path) {
    const file = settled(path);
    return file.exists ? file.bytes() : undefined;
  },
  async write(path, content) {
    settled(path);
    try {
      const unfinished = fileAt(path + UNFINISHED);
      unfinished.create({ intermediates: true, overwrite: true });
      unfinished.write(content);
      unfinished.moveSync(fileAt(path + FINISHED));
    } finally {
      deleteIfPresent(fileAt(path + UNFINISHED));
    }
    settled(path);
  },
  async remove(path) {
    deleteIfPresent(settled(path));
  },
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    const paths = new Set<string>();
    for (const { name } of directory.exists ? directory.list() : []) {
      const path = `${folder}/${name}`;
      // Writes are synchronous, so an unfinished file was left by an app that was killed.
      if (name.endsWith(UNFINISHED)) fileAt(path).delete();
      else paths.add(name.endsWith(FINISHED) ? path.slice(0, -FINISHED.length) : path);
    }
    return [...paths];
  },
};

/** The address at which native views (the map, images) open a stored file. Phone only. */
export function fileUri(path: string): string {
  return settled(path).uri;
}
