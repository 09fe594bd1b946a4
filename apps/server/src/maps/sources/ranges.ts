import { open } from "node:fs/promises";

/** `validator` changes when the archive is replaced. `data` is short only at the archive's end. */
export type Range = { data: Uint8Array<ArrayBuffer>; validator: string; archiveBytes: number };
export type RangeReader = (offset: number, length: number) => Promise<Range>;

/** Opened anew for each read, so that a file moved over the old one is noticed. */
function fileReader(path: string, stopped: AbortSignal): RangeReader {
  return async (offset, length) => {
    stopped.throwIfAborted();
    const file = await open(path);
    try {
      const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
      const { size, mtimeMs } = await file.stat();
      return { data: buffer.subarray(0, bytesRead), validator: `${size} ${mtimeMs}`, archiveBytes: size };
    } finally {
      await file.close();
    }
  };
}

function urlReader(url: string, timeoutMs: number, stopped: AbortSignal): RangeReader {
  return async (offset, length) => {
    stopped.throwIfAborted();
    const request = new AbortController();
    const stop = (): void => request.abort();
    const timer = setTimeout(() => request.abort(new Error(`no answer in ${timeoutMs} ms`)), timeoutMs);
    stopped.addEventListener("abort", stop);
    try {
      const response = await fetch(url, {
        headers: { range: `bytes=${offset}-${offset + length - 1}` },
        signal: request.signal,
      });
      const { headers, status } = response;
      const [, start, size] = /^bytes (\d+)-\d+\/(.+)$/.exec(headers.get("content-range") ?? "") ?? [];
      if (status !== 206 || Number(start) !== offset) {
        throw new Error(response.ok ? "the host does not honour range requests" : `HTTP ${status}`);
      }
      return {
        data: new Uint8Array(await response.arrayBuffer()),
        validator: `${size} ${headers.get("etag") ?? headers.get("last-modified")}`,
        archiveBytes: Number(size),
      };
    } finally {
      clearTimeout(timer);
      stopped.removeEventListener("abort", stop);
      // A host that ignores the range would otherwise go on sending the whole planet.
      stop();
    }
  };
}

/** One way to read an archive, whether `location` is a path or a URL. */
export function rangeReader(location: string, timeoutMs: number, stopped: AbortSignal): RangeReader {
  return /^https?:\/\//i.test(location)
    ? urlReader(location, timeoutMs, stopped)
    : fileReader(location, stopped);
}
