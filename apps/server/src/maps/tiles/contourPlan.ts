import type { TileAddress, Zooms } from "../grid";

/** Metres between lines, and between the labelled ones. Further out they would merge into a smear. */
const INTERVALS: Record<number, { lineM: number; indexM: number }> = {
  11: { lineM: 100, indexM: 500 },
  12: { lineM: 50, indexM: 200 },
  13: { lineM: 20, indexM: 100 },
  14: { lineM: 10, indexM: 50 },
  15: { lineM: 10, indexM: 50 },
};

/** A 512 px height tile two zooms out gives 128 heights across, which is as fine as a line can show. */
const ZOOMS_OUT = 2;

export type ContourPlan = {
  lineM: number;
  indexM: number;
  /** The tile is the square at `column` and `row` when its height tile is split `split` ways each way. */
  split: number;
  column: number;
  row: number;
  /** The height tile and its neighbours, row by row. Null for those that the tile does not touch. */
  heightTiles: (TileAddress | null)[];
};

/** What one tile's contours are drawn from. Null where it has none. */
export function planContours({ z, x, y }: TileAddress, terrain: Zooms): ContourPlan | null {
  const intervals = INTERVALS[z];
  const heightZoom = Math.min(Math.max(z - ZOOMS_OUT, terrain.minZoom), terrain.maxZoom);
  // Heights from more than five zooms out are too coarse for lines that look exact.
  if (!intervals || heightZoom > z || z - heightZoom > 5) return null;
  const split = 2 ** (z - heightZoom);
  const across = 2 ** heightZoom;
  const touches = (at: number, step: number): boolean =>
    step === 0 || Math.floor((at + step) / split) !== Math.floor(at / split);
  const heightTiles = [-1, 0, 1].flatMap((down) =>
    [-1, 0, 1].map((right) => {
      const tileY = Math.floor(y / split) + down;
      if (!touches(x, right) || !touches(y, down) || tileY < 0 || tileY >= across) return null;
      return { z: heightZoom, x: (Math.floor(x / split) + right + across) % across, y: tileY };
    }),
  );
  return { ...intervals, split, column: x % split, row: y % split, heightTiles };
}
