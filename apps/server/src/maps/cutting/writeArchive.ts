import { createHash } from "node:crypto";
import { createReadStream, createWriteStream } from "node:fs";
import { rm } from "node:fs/promises";
import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import type { ArchiveKind, Bbox } from "@canyon-topo/core";
import { Compression, type Entry, TileType, zxyToTileId } from "pmtiles";
import { type TileAddress, tilesIn, type Zooms } from "../grid";
import { HEAD_BYTES } from "../sources/archive";
import { directories } from "./directory";

type ArchiveContent = Zooms & {
  kind: ArchiveKind;
  bbox: Bbox;
  metadata: Record<string, unknown>;
  /** Gzipped vector tiles or WebP. No bytes where there is no tile. */
  tile(address: TileAddress): Promise<Uint8Array>;
};

type WrittenArchive = { sha256: string; sizeBytes: number; tileCount: number };

const HEADER_BYTES = 127;
/** Enough to hide a source's latency, and few enough that a live tile never queues behind many. */
const TILES_AT_ONCE = 8;

const FORMATS: Record<ArchiveKind, [Compression, TileType]> = {
  vector: [Compression.Gzip, TileType.Mvt],
  terrain: [Compression.None, TileType.Webp],
};

type TileIndex = { entries: Entry[]; tileCount: number; contentCount: number; dataBytes: number };

/** Writes each distinct tile once, in the order of the tile ids. */
async function writeTiles(path: string, content: ArchiveContent): Promise<TileIndex> {
  const wanted = [...tilesIn(content.bbox, content)]
    .map((address) => ({ address, tileId: zxyToTileId(address.z, address.x, address.y) }))
    .sort((a, b) => a.tileId - b.tileId);
  const tiles: AsyncIterable<{ tileId: number; data: Uint8Array }> = Readable.from(wanted).map(
    async ({ address, tileId }) => ({ tileId, data: await content.tile(address) }),
    { concurrency: TILES_AT_ONCE },
  );
  const offsets = new Map<string, number>();
  const entries: Entry[] = [];
  let tileCount = 0;
  let dataBytes = 0;
  async function* distinct(): AsyncGenerator<Uint8Array> {
    for await (const { tileId, data } of tiles) {
      if (data.length === 0) continue;
      tileCount++;
      const hash = createHash("sha256").update(data).digest("base64");
      const offset = offsets.get(hash) ?? dataBytes;
      const last = entries.at(-1);
      if (last?.offset === offset && last.tileId + last.runLength === tileId) last.runLength++;
      else entries.push({ tileId, offset, length: data.length, runLength: 1 });
      if (offsets.has(hash)) continue;
      offsets.set(hash, offset);
      dataBytes += data.length;
      yield data;
    }
  }
  await pipeline(distinct, createWriteStream(path));
  return { entries, tileCount, contentCount: offsets.size, dataBytes };
}

/** Everything before the tiles. Directories stay uncompressed: MapLibre on iOS misreads gzipped ones. */
function head(content: ArchiveContent, index: TileIndex): Buffer {
  const { root, leaves } = directories(index.entries, HEAD_BYTES - HEADER_BYTES);
  const metadata = Buffer.from(JSON.stringify(content.metadata));
  const header = Buffer.alloc(HEADER_BYTES);
  header.write("PMTiles\x03");

  let at = 8;
  let offset = HEADER_BYTES;
  for (const length of [root.length, metadata.length, leaves.length, index.dataBytes]) {
    at = header.writeBigUInt64LE(BigInt(offset), at);
    at = header.writeBigUInt64LE(BigInt(length), at);
    offset += length;
  }
  for (const count of [index.tileCount, index.entries.length, index.contentCount]) {
    at = header.writeBigUInt64LE(BigInt(count), at);
  }
  const clustered = 1;
  for (const byte of [
    clustered,
    Compression.None,
    ...FORMATS[content.kind],
    content.minZoom,
    content.maxZoom,
  ]) {
    at = header.writeUInt8(byte, at);
  }
  const [west, south, east, north] = content.bbox;
  for (const degrees of content.bbox) at = header.writeInt32LE(Math.round(degrees * 1e7), at);
  at = header.writeUInt8(content.minZoom, at);
  for (const degrees of [(west + east) / 2, (south + north) / 2]) {
    at = header.writeInt32LE(Math.round(degrees * 1e7), at);
  }
  return Buffer.concat([header, root, metadata, leaves]);
}

/** Writes a PMTiles v3 archive of every tile in the area, holding only a few in memory. Fails if any tile does. */
export async function writeArchive(path: string, content: ArchiveContent): Promise<WrittenArchive> {
  const spool = `${path}.tiles`;
  try {
    const index = await writeTiles(spool, content);
    const start = head(content, index);
    const hash = createHash("sha256").update(start);
    async function* whole(): AsyncGenerator<Buffer> {
      yield start;
      for await (const chunk of createReadStream(spool)) {
        hash.update(chunk);
        yield chunk;
      }
    }
    await pipeline(whole, createWriteStream(path, { flush: true }));
    return {
      sha256: hash.digest("hex"),
      sizeBytes: start.length + index.dataBytes,
      tileCount: index.tileCount,
    };
  } finally {
    await rm(spool, { force: true });
  }
}
