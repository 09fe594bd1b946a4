import { type PackageFile, type PackageManifest, packageManifestSchema } from "@canyon-topo/core";
import { Unreachable } from "@/api/failure";
import { parseReply, path, send } from "@/api/request";
import { type Received, transfer } from "@/api/transfer";
import { sha256 } from "@/platform/crypto";

const LONGEST_CUT_MS = 180_000;

/** Cut short by `signal`, so that a cancelled download does not hold up the next in the queue. */
function pause(ms: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const end = (): void => {
      clearTimeout(timer);
      signal.removeEventListener("abort", end);
      resolve();
    };
    const timer = setTimeout(end, signal.aborted ? 0 : ms);
    signal.addEventListener("abort", end);
  });
}

/** Asks again for as long as the server says, with `busyStatus` and Retry-After, that it is cutting the archives. */
async function onceCut(
  busyStatus: number,
  signal: AbortSignal,
  ask: () => Promise<Received>,
): Promise<Received> {
  for (const deadline = Date.now() + LONGEST_CUT_MS; Date.now() < deadline; ) {
    const reply = await ask();
    const seconds = Number(reply.headers.get("retry-after"));
    if (reply.status !== busyStatus || !(seconds > 0 && seconds <= 5)) return reply;
    await pause(seconds * 1000, signal);
  }
  throw new Unreachable();
}

export async function fetchManifest(canyonId: string, signal: AbortSignal): Promise<PackageManifest> {
  return parseReply(
    await onceCut(202, signal, () => send(path`/canyons/${canyonId}/package`, { signal })),
    packageManifestSchema,
  );
}

/** Resolves only to bytes that match the manifest's hash. */
export async function fetchArchive(
  file: PackageFile,
  signal: AbortSignal,
  onProgress: (receivedBytes: number) => void,
): Promise<Uint8Array<ArrayBuffer>> {
  // Behind a balancer, the server that gets this request may not have cut its own copy yet.
  const { status, bytes } = await onceCut(503, signal, () => transfer(file.url, { signal, onProgress }));
  if (status !== 200) throw new Unreachable();
  if ((await sha256(bytes)) !== file.sha256) throw new Unreachable("damaged");
  return bytes;
}
