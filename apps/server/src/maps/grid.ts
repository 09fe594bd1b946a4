import type { Bbox } from "@canyon-topo/core";

export type TileAddress = { z: number; x: number; y: number };
export type Zooms = { minZoom: number; maxZoom: number };

const MAX_MERCATOR_LAT = 85.051128;

function tileAt(lng: number, lat: number, z: number): { x: number; y: number } {
  const sine = Math.sin((Math.min(Math.max(lat, -MAX_MERCATOR_LAT), MAX_MERCATOR_LAT) * Math.PI) / 180);
  const index = (share: number): number => Math.min(Math.floor(share * 2 ** z), 2 ** z - 1);
  return { x: index(lng / 360 + 0.5), y: index(0.5 - Math.atanh(sine) / (2 * Math.PI)) };
}

/** Lazy, so that a caller can give up early on an area that is far too large. */
export function* tilesIn([west, south, east, north]: Bbox, zooms: Zooms): Generator<TileAddress> {
  for (let z = zooms.minZoom; z <= zooms.maxZoom; z++) {
    const first = tileAt(west, north, z);
    const last = tileAt(east, south, z);
    for (let y = first.y; y <= last.y; y++) {
      for (let x = first.x; x <= last.x; x++) yield { z, x, y };
    }
  }
}

export function tileName({ z, x, y }: TileAddress): string {
  return `${z}/${x}/${y}`;
}
