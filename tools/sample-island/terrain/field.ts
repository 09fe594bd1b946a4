import { METRES_PER_PIXEL, SHEET, type Spot } from "../ground";

/** A square grid of numbers over the whole sheet. A cell is an index into `values`. */
export type Field = { size: number; values: Float32Array };

export function cellMetres(size: number): number {
  return (SHEET.size / size) * METRES_PER_PIXEL;
}

export function spotOf(size: number, cell: number): Spot {
  const scale = SHEET.size / size;
  return [((cell % size) + 0.5) * scale, (Math.floor(cell / size) + 0.5) * scale];
}

export function cellOf(size: number, [x, y]: Spot): number {
  const scale = size / SHEET.size;
  return Math.floor(y * scale) * size + Math.floor(x * scale);
}

export function fieldOf(size: number, valueAt: (spot: Spot, cell: number) => number): Field {
  const values = new Float32Array(size * size);
  for (let cell = 0; cell < values.length; cell++) values[cell] = valueAt(spotOf(size, cell), cell);
  return { size, values };
}

/** Between cells it blends the four nearest. Off the sheet it is 0. */
export function sample({ size, values }: Field, spot: Spot): number {
  const x = (spot[0] * size) / SHEET.size - 0.5;
  const y = (spot[1] * size) / SHEET.size - 0.5;
  if (x < 0 || y < 0 || x >= size - 1 || y >= size - 1) return 0;
  const cell = Math.floor(y) * size + Math.floor(x);
  const right = x % 1;
  const top = (values[cell] ?? 0) * (1 - right) + (values[cell + 1] ?? 0) * right;
  const bottom = (values[cell + size] ?? 0) * (1 - right) + (values[cell + size + 1] ?? 0) * right;
  return top + (bottom - top) * (y % 1);
}

export function blurred({ size, values }: Field): Field {
  const along = (from: Float32Array, step: number): Float32Array =>
    from.map((value, cell) => ((from[cell - step] ?? 0) + 2 * value + (from[cell + step] ?? 0)) / 4);
  return { size, values: along(along(values, 1), size) };
}

/** Rise over run. */
export function slopeAt(heights: Field, [x, y]: Spot): number {
  const east = sample(heights, [x + 1, y]) - sample(heights, [x - 1, y]);
  const south = sample(heights, [x, y + 1]) - sample(heights, [x, y - 1]);
  return Math.hypot(east, south) / (2 * METRES_PER_PIXEL);
}
