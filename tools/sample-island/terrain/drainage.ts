import FlatQueue from "flatqueue";
import { cellMetres, type Field } from "./field";

export type Drainage = {
  size: number;
  /** The land's cells, each after the one that it drains into. */
  order: number[];
  /** The cell that each drains into. */
  next: Int32Array;
  catchmentKm2: Float32Array;
};

export function stepLength(size: number, from: number, to: number): number {
  const apart = Math.abs(from - to);
  return apart === 1 || apart === size ? 1 : Math.SQRT2;
}

/**
 * Floods the land from the sea upward, so that every hollow finds its outlet. `bias` weighs each cell's
 * pull on its neighbours: without it, water runs dead straight along the grid.
 */
export function drain({ size, values }: Field, bias: Float32Array): Drainage {
  const steps = [-1, 1, -size, size, -size - 1, -size + 1, size - 1, size + 1];
  const level = Float64Array.from(values);
  const next = new Int32Array(values.length).fill(-1);
  const pull = new Float32Array(values.length);
  const done = new Uint8Array(values.length);
  const queue = new FlatQueue<number>();
  const order: number[] = [];
  for (let cell = size + 1; cell < values.length - size - 1; cell++) {
    if (
      values[cell] === 0 &&
      (values[cell - 1] || values[cell + 1] || values[cell - size] || values[cell + size])
    ) {
      queue.push(cell, 0);
    }
  }
  for (let cell = queue.pop(); cell !== undefined; cell = queue.pop()) {
    done[cell] = 1;
    const here = level[cell] ?? 0;
    if (here > 0) order.push(cell);
    for (const step of steps) {
      const other = cell + step;
      if (done[other] || !values[other]) continue;
      const there = Math.max(level[other] ?? 0, here + 0.01);
      if (next[other] === -1) {
        level[other] = there;
        queue.push(other, there);
      }
      const strength = ((there - here) / stepLength(size, cell, other)) * (bias[cell] ?? 1);
      if (strength > (pull[other] ?? 0)) {
        pull[other] = strength;
        next[other] = cell;
      }
    }
  }
  const catchmentKm2 = new Float32Array(values.length).fill((cellMetres(size) / 1000) ** 2);
  for (const cell of order.toReversed()) {
    const into = next[cell] ?? 0;
    catchmentKm2[into] = (catchmentKm2[into] ?? 0) + (catchmentKm2[cell] ?? 0);
  }
  return { size, order, next, catchmentKm2 };
}
