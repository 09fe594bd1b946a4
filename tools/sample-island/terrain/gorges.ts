import { noiseFor } from "../chance";
import { distancesAlong, item, METRES_PER_PIXEL, SHEET, type Spot } from "../ground";
import { blurred, type Field, fieldOf, sample } from "./field";
import { unbent } from "./meander";
import type { Stream } from "./streams";

export type Gorge = { reach: Stream; wallM: number };

/** From the stream to the top of the wall. */
export const RIM_M = 55;
const SHOULDER_M = 420;
const BANK_SLOPE = 2;

function ease(share: number): number {
  const within = Math.min(Math.max(share, 0), 1);
  return within * within * (3 - 2 * within);
}

function around([x, y]: Spot, radiusM: number, visit: (cell: number, metres: number) => void): void {
  const reach = Math.ceil(radiusM / METRES_PER_PIXEL);
  for (let row = Math.floor(y) - reach; row <= y + reach; row++) {
    for (let column = Math.floor(x) - reach; column <= x + reach; column++) {
      const metres = Math.sqrt((column + 0.5 - x) ** 2 + (row + 0.5 - y) ** 2) * METRES_PER_PIXEL;
      visit(row * SHEET.size + column, metres);
    }
  }
}

/** The rock that stands on both sides of each gorge, fading out toward its ends. */
function shoulders(gorges: Gorge[]): Field {
  const { size, values } = fieldOf(SHEET.size, () => 0);
  for (const { reach, wallM } of gorges) {
    const along = distancesAlong(reach.line);
    for (const [at, spot] of reach.line.entries()) {
      if (at % 3 !== 0) continue;
      const fromEnd = Math.min(item(along, at), item(along, -1) - item(along, at));
      const strength = ease(fromEnd / 300);
      around(spot, SHOULDER_M, (cell, metres) => {
        const height = wallM * strength * ease(1 - metres / SHOULDER_M);
        values[cell] = Math.max(values[cell] ?? 0, height);
      });
    }
  }
  return { size, values };
}

/** The island at full detail: rough ground, hard rock beside the gorges, and every stream cut down through it. */
export function carve(eroded: Field, streams: Stream[], gorges: Gorge[]): Field {
  const roughness = noiseFor("roughness", 330, 3);
  const rock = blurred(blurred(shoulders(gorges))).values;
  const { size, values } = fieldOf(SHEET.size, (spot, cell) => {
    if (sample(eroded, spot) === 0) return 0;
    const height = sample(eroded, unbent(spot));
    return height + (rock[cell] ?? 0) + roughness(spot) * Math.min(5, height / 25);
  });
  for (const { line, bedM } of streams) {
    for (const [at, spot] of line.entries()) {
      const bed = item(bedM, at) - Math.min(5, item(bedM, at) / 10);
      around(spot, 2 * RIM_M, (cell, metres) => {
        values[cell] = Math.min(values[cell] ?? 0, bed + BANK_SLOPE * Math.max(0, metres - 10));
      });
    }
  }
  return blurred({ size, values });
}
