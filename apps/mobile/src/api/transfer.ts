import { serverUrl } from "@/platform/serverUrl";
import { streamingFetch } from "@/platform/streamingFetch";
import { Unreachable } from "./failure";

const STALL_MS = 10_000;
/** Sending reports no progress, so a large body gets the time that a poor link needs. */
const SLOWEST_UPLOAD_BYTES_PER_MS = 20;

type Transfer = {
  method?: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  signal?: AbortSignal;
  onProgress?(receivedBytes: number): void;
};

export type Received = { status: number; headers: Pick<Headers, "get">; bytes: Uint8Array<ArrayBuffer> };

/** Replies give addresses that may be relative to the server. */
export const absoluteUrl = (url: string): string => (url.startsWith("/") ? serverUrl + url : url);

/** One exchange with the server, given up after 10 s without a byte. */
export async function transfer(
  url: string,
  { signal, onProgress, ...init }: Transfer = {},
): Promise<Received> {
  const exchange = new AbortController();
  const abort = (): void => exchange.abort();
  let timer = setTimeout(abort, STALL_MS + (init.body?.length ?? 0) / SLOWEST_UPLOAD_BYTES_PER_MS);
  const keepAlive = (): void => {
    clearTimeout(timer);
    timer = setTimeout(abort, STALL_MS);
  };
  // On iOS, Expo's fetch stops listening to the signal if the link drops just after the headers, and never settles.
  const aborted = new Promise<never>((_resolve, reject) => exchange.signal.addEventListener("abort", reject));
  if (signal?.aborted) abort();
  signal?.addEventListener("abort", abort);
  try {
    const response = await Promise.race([
      aborted,
      streamingFetch(absoluteUrl(url), { ...init, signal: exchange.signal }),
    ]);
    const reader = response.body?.getReader();
    const chunks: Uint8Array[] = [];
    let received = 0;
    for (;;) {
      keepAlive();
      const chunk = await Promise.race([aborted, reader?.read()]);
      if (!chunk || chunk.done) break;
      chunks.push(chunk.value);
      received += chunk.value.length;
      onProgress?.(received);
    }
    const bytes = new Uint8Array(received);
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return { status: response.status, headers: response.headers, bytes };
  } catch {
    throw new Unreachable();
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener("abort", abort);
  }
}
