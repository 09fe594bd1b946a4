import { noiseFor, randomFor } from "../chance";
import { SHEET, type Spot } from "../ground";
import { type Drainage, drain, stepLength } from "./drainage";
import { blurred, cellMetres, type Field, fieldOf, sample } from "./field";

/** Coarse grids settle the big valleys cheaply; fine ones add the gullies. */
const STAGES = [
  { size: 128, rounds: 30 },
  { size: 256, rounds: 12 },
  { size: 512, rounds: 5 },
];

/** 0 at sea, rising to about 1 in the middle of the island. */
function shapeOfIsland(): Field {
  const bays = noiseFor("coast", 5200, 5);
  return fieldOf(256, (spot: Spot) => {
    const [east, south] = [spot[0] - SHEET.size / 2, spot[1] - SHEET.size / 2];
    const out = Math.hypot((east * 0.94 - south * 0.34) / 410, (east * 0.34 + south * 0.94) / 315);
    return 1 - out * (1 + 0.16 * bays(spot));
  });
}

/**
 * Gives each cell the height at which erosion balances uplift: the more ground drains through it,
 * the gentler its slope, up to the steepest that a hillside can hold.
 */
function settle({ size, order, next, catchmentKm2 }: Drainage, steepness: Field): Field {
  const values = new Float32Array(size * size);
  for (const cell of order) {
    const into = next[cell] ?? 0;
    const slope = (steepness.values[cell] ?? 0) * Math.min(2.1, (catchmentKm2[cell] ?? 0) ** -0.27);
    values[cell] = (values[into] ?? 0) + slope * stepLength(size, cell, into) * cellMetres(size);
  }
  return { size, values };
}

/** Heights in metres, exactly 0 at sea, and how they drain. */
export function erodeIsland(): { heights: Field; drainage: Drainage } {
  const shape = shapeOfIsland();
  const rock = noiseFor("rock", 2600, 3);
  const hills = noiseFor("hills", 2400, 4);
  const random = randomFor("drainage");
  let heights = fieldOf(128, (spot) => Math.max(0, sample(shape, spot)) * (500 + 420 * hills(spot)));
  let drainage: Drainage | undefined;

  for (const { size, rounds } of STAGES) {
    const coarse = heights;
    const inland = fieldOf(size, (spot) => Math.max(0, sample(shape, spot)));
    heights = fieldOf(size, (spot, cell) => (inland.values[cell] ? Math.max(sample(coarse, spot), 0.1) : 0));
    // A gentle shore, a band of hard rock, then a softer upland.
    const steepness = fieldOf(size, (spot, cell) => {
      const depth = inland.values[cell] ?? 0;
      if (depth === 0) return 0;
      const band = Math.min(1, (depth / 0.3) ** 1.5) * (1 - 0.3 * depth);
      return 0.05 + 0.3 * band * (1 + 0.35 * rock(spot));
    });
    const bias = fieldOf(size, () => 0.6 + random()).values;
    for (let round = 0; round < rounds; round++) {
      drainage = drain(heights, bias);
      const settled = settle(drainage, steepness).values;
      heights = { size, values: heights.values.map((old, cell) => (old + (settled[cell] ?? 0)) / 2) };
    }
  }
  if (!drainage) throw new Error("Erosion needs at least one round");
  return { heights: blurred(heights), drainage };
}
