import { PbfWriter } from "pbf";
import type { Entry } from "pmtiles";

const ENTRIES_PER_LEAF = 1024;

/** Column by column, as varints. An offset of 0 means "right after the entry before". */
function serialise(entries: Entry[]): Uint8Array {
  const out = new PbfWriter();
  out.writeVarint(entries.length);
  for (const [at, { tileId }] of entries.entries()) out.writeVarint(tileId - (entries[at - 1]?.tileId ?? 0));
  for (const { runLength } of entries) out.writeVarint(runLength);
  for (const { length } of entries) out.writeVarint(length);
  for (const [at, { offset }] of entries.entries()) {
    const before = entries[at - 1];
    out.writeVarint(before && offset === before.offset + before.length ? 0 : offset + 1);
  }
  return out.finish();
}

/** A PMTiles root directory of at most `maxRootBytes`, and the leaves that it points to when it must. */
export function directories(
  entries: Entry[],
  maxRootBytes: number,
): { root: Uint8Array; leaves: Uint8Array } {
  const whole = serialise(entries);
  if (whole.length <= maxRootBytes) return { root: whole, leaves: new Uint8Array() };
  const pointers: Entry[] = [];
  const leaves: Uint8Array[] = [];
  let offset = 0;
  for (const [at, { tileId }] of entries.entries()) {
    if (at % ENTRIES_PER_LEAF !== 0) continue;
    const leaf = serialise(entries.slice(at, at + ENTRIES_PER_LEAF));
    pointers.push({ tileId, offset, length: leaf.length, runLength: 0 });
    leaves.push(leaf);
    offset += leaf.length;
  }
  return { root: serialise(pointers), leaves: Buffer.concat(leaves) };
}
