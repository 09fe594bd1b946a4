import { createHash } from "node:crypto";

export const FINGERPRINT_LENGTH = 32;

/** A short name for a list of values, safe as a file name and as an ETag. */
export function fingerprint(...parts: unknown[]): string {
  return createHash("sha256").update(JSON.stringify(parts)).digest("hex").slice(0, FINGERPRINT_LENGTH);
}
