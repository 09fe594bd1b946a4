import type { ArchiveKind, Bbox } from "@canyon-topo/core";
import { tilesIn, type Zooms } from "../grid";
import { TOP_ZOOM } from "../tiles/tileSets";

const MAX_PACKAGE_TILES = 5000;
const FIRST_ZOOM = 10;

type PackagePlan = { zooms: Record<ArchiveKind, Zooms> | null; reducedDetail: boolean };

function fits(bbox: Bbox, ranges: Zooms[]): boolean {
  let count = 0;
  for (const zooms of ranges) {
    for (const _tile of tilesIn(bbox, zooms)) if (++count > MAX_PACKAGE_TILES) return false;
  }
  return true;
}

/** The zooms that a package of this area holds. None when even the first is past the limit. */
export function planPackage(bbox: Bbox): PackagePlan {
  for (let dropped = 0; TOP_ZOOM.vector - dropped >= FIRST_ZOOM; dropped++) {
    // Terrain drops a zoom with the rest, even below the first, because its tiles are ten times heavier.
    const range = (kind: ArchiveKind): Zooms => {
      const maxZoom = TOP_ZOOM[kind] - dropped;
      return { minZoom: Math.min(FIRST_ZOOM, maxZoom), maxZoom };
    };
    const zooms = { vector: range("vector"), terrain: range("terrain") };
    if (fits(bbox, Object.values(zooms))) return { zooms, reducedDetail: dropped > 0 };
  }
  return { zooms: null, reducedDetail: true };
}
