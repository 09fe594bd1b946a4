import type { LatLng } from "@canyon-topo/core";

/**
 * The island is drawn on four z12 height tiles in the open Atlantic, 900 km from any land.
 * A `Spot` is a place on them, in pixels from the north-west corner.
 */
export const SHEET = { z: 12, x: 1570, y: 1580, size: 1024 };
export const TILE_PIXELS = 512;
export const METRES_PER_PIXEL = 15.06;

export type Spot = [x: number, y: number];

export function toLatLng([x, y]: Spot): LatLng {
  const share = (tile: number, pixel: number): number => (tile + pixel / TILE_PIXELS) / 2 ** SHEET.z;
  const lat = (Math.atan(Math.sinh(Math.PI * (1 - 2 * share(SHEET.y, y)))) * 180) / Math.PI;
  return { lat: Number(lat.toFixed(6)), lng: Number((share(SHEET.x, x) * 360 - 180).toFixed(6)) };
}

export function metresBetween(from: Spot, to: Spot): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]) * METRES_PER_PIXEL;
}

export function between(from: Spot, to: Spot, share: number): Spot {
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

/** For lists that the generator has just made, where a missing item is a fault in it. */
export function item<Item>(list: readonly Item[], index: number): Item {
  const found = list.at(index);
  if (found === undefined) throw new Error(`Sample Island has no item ${index} in a list of ${list.length}`);
  return found;
}

/** Rounds a line's corners and keeps its two ends. */
export function rounded(line: Spot[], passes: number): Spot[] {
  if (passes === 0) return line;
  const cut = line
    .slice(1)
    .flatMap((to, at) => [0.25, 0.75].map((share) => between(item(line, at), to, share)));
  return rounded([item(line, 0), ...cut.slice(1, -1), item(line, -1)], passes - 1);
}

/** The metres from the line's start to each of its spots. */
export function distancesAlong(line: Spot[]): number[] {
  let total = 0;
  return line.map((spot, at) => {
    total += metresBetween(line[at - 1] ?? spot, spot);
    return total;
  });
}

/** The line moved sideways: to the right of its direction when `metres` is positive. */
export function beside(line: Spot[], metres: number): Spot[] {
  return line.map((spot, at) => {
    const from = item(line, Math.max(at - 3, 0));
    const to = item(line, Math.min(at + 3, line.length - 1));
    const scale = metres / metresBetween(from, to);
    return [spot[0] - (to[1] - from[1]) * scale, spot[1] + (to[0] - from[0]) * scale];
  });
}
