import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import type { Bbox } from "@canyon-topo/core";
import { decodeHTML } from "entities";
import { Compression, PMTiles, ResolvedValueCache, TileType } from "pmtiles";
import * as z from "zod";
import { singleFlight } from "../../waiting/singleFlight";
import { fingerprint } from "../fingerprint";
import type { TileAddress, Zooms } from "../grid";
import type { Range, RangeReader } from "./ranges";

export type SourceName = "BASEMAP" | "TERRAIN";

/** One edition of a source. Every read gives that edition's bytes or fails. */
export type Archive = Zooms & {
  edition: string;
  bounds: Bbox;
  /** Plain text. */
  credits: string[];
  /** The metadata's description of each vector layer, passed on to packages. */
  layers: unknown[];
  /** Uncompressed. Null where the archive has no tile. */
  tile(address: TileAddress): Promise<Uint8Array | null>;
};

/** The format keeps the header and the root directory within this many bytes. */
export const HEAD_BYTES = 16_384;

const TILE_TYPES: Record<SourceName, { types: TileType[]; named: string }> = {
  BASEMAP: { types: [TileType.Mvt], named: "vector tiles" },
  TERRAIN: { types: [TileType.Webp, TileType.Png], named: "WebP or PNG height tiles" },
};

const metadataSchema = z.object({
  name: z.string().catch(""),
  attribution: z.string().catch(""),
  encoding: z.string().catch("terrarium"),
  vector_layers: z.array(z.unknown()).catch([]),
});

/** Not the reader's own, which runs on the event loop. */
async function decompress(data: ArrayBuffer, compression: Compression): Promise<ArrayBuffer> {
  if (compression === Compression.None) return data;
  if (compression !== Compression.Gzip) throw new Error("only gzip compression can be read");
  return new Uint8Array(await promisify(gunzip)(data)).buffer;
}

/** The head is part of it, because some hosts send nothing else that tells two editions apart. */
export function editionOf(head: Range): string {
  return fingerprint(head.validator, Buffer.from(head.data).toString("base64"));
}

export async function openArchive(name: SourceName, head: Range, read: RangeReader): Promise<Archive> {
  if (Buffer.from(head.data).toString("latin1", 0, 7) !== "PMTiles") {
    throw new Error("it is not a PMTiles archive");
  }
  const shared = singleFlight<Range>();
  async function getBytes(offset: number, length: number): Promise<{ data: ArrayBuffer }> {
    if (offset === 0) return { data: head.data.slice().buffer };
    const { data, validator } = await shared(`${offset} ${length}`, () => read(offset, length));
    if (validator !== head.validator) throw new Error("it was replaced while it was being read");
    if (data.length !== length) throw new Error("it is cut short");
    return { data: data.slice().buffer };
  }
  // The reader's default cache would keep a failed read of a directory, and fail on it ever after.
  const directories = new ResolvedValueCache(64, true, decompress);
  const reader = new PMTiles({ getKey: () => name, getBytes }, directories, decompress);

  const header = await reader.getHeader();
  if (header.tileDataOffset + (header.tileDataLength ?? 0) > head.archiveBytes)
    throw new Error("it is cut short");
  const { types, named } = TILE_TYPES[name];
  if (!types.includes(header.tileType)) throw new Error(`it does not hold ${named}`);
  const metadata = metadataSchema.parse(await reader.getMetadata());
  if (name === "TERRAIN" && metadata.encoding !== "terrarium") {
    throw new Error(`its heights are encoded as ${metadata.encoding}, not terrarium`);
  }
  const credit = decodeHTML(metadata.attribution.replace(/<[^<>]*>/g, "")).trim();
  return {
    edition: editionOf(head),
    minZoom: header.minZoom,
    maxZoom: header.maxZoom,
    bounds: [header.minLon, header.minLat, header.maxLon, header.maxLat],
    // Protomaps' builds credit OpenStreetMap alone.
    credits: [credit, metadata.name.startsWith("Protomaps") ? "Protomaps" : ""].filter(Boolean),
    layers: metadata.vector_layers,
    async tile({ z, x, y }) {
      const found = await reader.getZxy(z, x, y);
      return found ? new Uint8Array(found.data) : null;
    },
  };
}
