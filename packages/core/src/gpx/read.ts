import { isomorphicDecode, TextDecoder } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";
import type { Message } from "../messages/translate";
import { MAX_TRACK_POINTS } from "../track/schema";
import { createCollector, GpxRefusal, type GpxTrack } from "./collector";
import { createGpxParser } from "./parser";

export type GpxResult = ({ ok: true } & GpxTrack) | { ok: false; message: Message };
export type GpxOptions = { maxPoints?: number };

/** About a frame's work on a phone. */
const STEP_BYTES = 32 * 1024;

/** Names the binary files that people mistake for GPX. */
function binaryFormat(bytes: Uint8Array): Message | null {
  const head = isomorphicDecode(bytes.subarray(0, 512));
  const isZip = head.startsWith("PK\x03\x04");
  // A ZIP lists its files at its end.
  const isKmz = isZip && /\.kml/i.test(isomorphicDecode(bytes.subarray(-16_384)));
  if (isKmz) return { key: "gpx.otherFormat", values: { format: "KMZ (KML)" } };
  if (isZip || head.startsWith("\x1f\x8b")) return { key: "gpx.archive" };
  return head.startsWith(".FIT", 8) ? { key: "gpx.otherFormat", values: { format: "FIT" } } : null;
}

/** Yields the share of the file that has been read. */
function* readSteps(
  bytes: Uint8Array,
  { maxPoints = MAX_TRACK_POINTS }: GpxOptions,
): Generator<number, GpxResult> {
  const message = binaryFormat(bytes);
  if (message) return { ok: false, message };
  const encoding = getEncoding(bytes, { defaultEncoding: "UTF-8" });
  // The Encoding Standard's name for those that it declines to decode.
  if (encoding === "replacement") return { ok: false, message: { key: "gpx.notGpx" } };
  const decoder = new TextDecoder(encoding);
  const collector = createCollector(maxPoints);
  const parser = createGpxParser(collector.root);
  try {
    for (let start = 0; start < bytes.length; start += STEP_BYTES) {
      const end = Math.min(start + STEP_BYTES, bytes.length);
      parser.write(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
      yield end / bytes.length;
    }
    parser.end();
    return { ok: true, ...collector.finish() };
  } catch (error) {
    if (error instanceof GpxRefusal) return { ok: false, message: error.reason };
    throw error;
  }
}

/** A file's tracks and segments in order, or its routes when it has no track. */
export function readGpxTrack(bytes: Uint8Array, options: GpxOptions = {}): GpxResult {
  const steps = readSteps(bytes, options);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/**
 * The same, awaiting `onProgress` after each chunk with the share read so far. The caller gives the screen or
 * other requests their turn there, and throws there to cancel.
 */
export async function readGpxTrackInSteps(
  bytes: Uint8Array,
  options: GpxOptions & { onProgress(share: number): Promise<void> | void },
): Promise<GpxResult> {
  const steps = readSteps(bytes, options);
  let step = steps.next();
  for (; !step.done; step = steps.next()) await options.onProgress(step.value);
  return step.value;
}
