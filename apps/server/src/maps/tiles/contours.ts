import { type Feature, fromGeojsonVt } from "@maplibre/vt-pbf";
import contour from "maplibre-contour";
import simplify from "simplify-js";
import type { ContourPlan } from "./contourPlan";
import type { Heights } from "./terrarium";

const { HeightTile, generateIsolines } = contour;

/** Four steps to a screen pixel at the tile's own zoom. */
const EXTENT = 2048;
/** Lines are traced finer than they are stored, so that rounding does not pass for detail. */
const TRACE_SCALE = 8;
/** How far a stored line may stray, in steps. Dropping the points within it halves the tile. */
const TOLERANCE = 0.5;
const MIN_HEIGHTS_ACROSS = 128;

function thinned(flat: number[]): [number, number][] {
  const points = [];
  for (let at = 0; at < flat.length; at += 2) {
    points.push({ x: (flat[at] ?? 0) / TRACE_SCALE, y: (flat[at + 1] ?? 0) / TRACE_SCALE });
  }
  return simplify(points, TOLERANCE, true).map(({ x, y }) => [Math.round(x), Math.round(y)]);
}

/** An uncompressed vector tile with a `contour` layer, or no bytes on flat ground. `heights` follows the plan's `heightTiles`. */
export function drawContours(plan: ContourPlan, heights: (Heights | null)[]): Uint8Array {
  const around = HeightTile.combineNeighbors(
    heights.map((tile) =>
      tile ? HeightTile.fromRawDem({ width: tile.size, height: tile.size, data: tile.metres }) : undefined,
    ),
  );
  if (!around) return new Uint8Array();
  let grid = around.split(Math.log2(plan.split), plan.column, plan.row).materialize(2);
  while (grid.width < MIN_HEIGHTS_ACROSS) grid = grid.subsamplePixelCenters(2).materialize(2);
  const corners = grid.averagePixelCentersToGrid().materialize(1);

  const features = Object.entries(generateIsolines(plan.lineM, corners, EXTENT * TRACE_SCALE, 1)).flatMap(
    ([height, lines]): Feature[] => {
      const ele = Number(height);
      // A ring too small to draw shrinks to its two ends, which are one point.
      const geometry = lines.map(thinned).filter((line) => line.length > 2 || `${line[0]}` !== `${line[1]}`);
      // The basemap draws the coast better than the 0 m line does.
      if (ele === 0 || geometry.length === 0) return [];
      return [{ type: 2, geometry, tags: { ele, level: ele % plan.indexM === 0 ? 1 : 0 } }];
    },
  );
  if (features.length === 0) return new Uint8Array();
  return fromGeojsonVt({ contour: { features } }, { version: 2, extent: EXTENT });
}
