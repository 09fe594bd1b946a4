import { type PackageFile, type PackageManifest, packageManifestSchema } from "@canyon-topo/core";
import { Unreachable } from "@/api/failure";
import { parseReply, path, send } from "@/api/request";
import { transfer } from "@/api/transfer";
import { sha256 } from "@/platform/crypto";

const LONGEST_CUT_MS = 180_000;

/** Waits while the server cuts the archives. */
export async function fetchManifest(canyonId: string, signal: AbortSignal): Promise<PackageManifest> {
  for (const deadline = Date.now() + LONGEST_CUT_MS; Date.now() < deadline; ) {
    const reply = await send(path`/canyons/${canyonId}/package`, { signal });
    if (reply.status !== 202) return parseReply(reply, packageManifestSchema);
    const seconds = Math.min(Number(reply.headers.get("retry-after")) || 1, 5);
    await new Promise((resolve) => setTimeout(resolve, seconds * 1000));
  }
  throw new Unreachable();
}

/** Resolves only to bytes that match the manifest's hash. */
export async function fetchArchive(
  file: PackageFile,
  signal: AbortSignal,
  onProgress: (receivedBytes: number) => void,
): Promise<Uint8Array<ArrayBuffer>> {
  const { status, bytes } = await transfer(file.url, { signal, onProgress });
  if (status !== 200) throw new Unreachable();
  if ((await sha256(bytes)) !== file.sha256) throw new Unreachable("damaged");
  return bytes;
}
