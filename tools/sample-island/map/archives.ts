import { gzipSync } from "node:zlib";
import type { Bbox } from "@canyon-topo/core";
import { GeoJSONVT } from "@maplibre/geojson-vt";
import { fromGeojsonVt } from "@maplibre/vt-pbf";
import { writeArchive } from "../../../apps/server/src/maps/cutting/writeArchive";
import type { TileAddress } from "../../../apps/server/src/maps/grid";
import { encodeHeights } from "../../../apps/server/src/maps/tiles/terrarium";
import { SHEET, TILE_PIXELS, toLatLng } from "../ground";
import { type Field, fieldOf, sample } from "../terrain/field";
import type { Shape } from "./shapes";

const ATTRIBUTION = "Sample Island is invented";
/** Enough sea that a wide screen showing the whole island sees no edge. */
const SEA_PIXELS = 1000;

function bounds(margin: number): Bbox {
  const southWest = toLatLng([-margin, SHEET.size + margin]);
  const northEast = toLatLng([SHEET.size + margin, -margin]);
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

export async function writeBasemap(path: string, layers: Record<string, Shape[]>): Promise<void> {
  const indexes = Object.entries(layers).map(([id, features]) => ({
    id,
    index: new GeoJSONVT({ type: "FeatureCollection", features }, { maxZoom: 15, tolerance: 2, wrap: false }),
  }));
  await writeArchive(path, {
    kind: "vector",
    bbox: bounds(SEA_PIXELS),
    minZoom: 0,
    maxZoom: 15,
    metadata: {
      name: "Sample Island",
      attribution: ATTRIBUTION,
      vector_layers: indexes.map(({ id }) => ({ id, fields: {} })),
    },
    async tile({ z, x, y }) {
      const present = indexes.flatMap(({ id, index }) => {
        const features = index.getTile(z, x, y)?.features.filter(({ tags }) => tags?.min_zoom <= z) ?? [];
        return features.length > 0 ? [[id, { features }] as const] : [];
      });
      return gzipSync(fromGeojsonVt(Object.fromEntries(present), { version: 2, extent: 4096 }));
    },
  });
}

export async function writeTerrain(path: string, ground: Field): Promise<void> {
  async function tile({ z, x, y }: TileAddress): Promise<Uint8Array> {
    const scale = 2 ** (SHEET.z - z);
    const [left, top] = [(x * scale - SHEET.x) * TILE_PIXELS, (y * scale - SHEET.y) * TILE_PIXELS];
    const stretch = (scale * TILE_PIXELS) / SHEET.size;
    const { values } = fieldOf(TILE_PIXELS, ([across, down]) =>
      sample(ground, [left + across * stretch, top + down * stretch]),
    );
    return encodeHeights({ size: TILE_PIXELS, metres: values });
  }
  await writeArchive(path, {
    kind: "terrain",
    bbox: bounds(250),
    minZoom: 5,
    maxZoom: SHEET.z,
    metadata: { name: "Sample Island", attribution: ATTRIBUTION, encoding: "terrarium" },
    tile,
  });
}
