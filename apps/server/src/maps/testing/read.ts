import { VectorTile } from "@mapbox/vector-tile";
import { PbfReader } from "pbf";
import { PMTiles } from "pmtiles";

/** The format's official reader, on bytes in memory. */
export function readArchive(bytes) {
  return new PMTiles({
    getKey: () => "archive",
    getBytes: async (offset, length) => ({
      data: new Uint8Array(bytes.subarray(offset, offset + length)).buffer,
    }),
  });
}

/** Every feature of an uncompressed vector tile. `lines` are in shares of the tile's side. */
export function featuresOf(tile) {
  return Object.values(new VectorTile(new PbfReader(tile)).layers).flatMap((layer) =>
    Array.from({ length: layer.length }, (_, at) => {
      const feature = layer.feature(at);
      const lines = feature
        .loadGeometry()
        .map((line) => line.map(({ x, y }) => [x / layer.extent, y / layer.extent]));
      return { layer: layer.name, properties: { ...feature.properties }, lines };
    }),
  );
}
