import FlatQueue from "flatqueue";
import type { Spot } from "../ground";
import { cellMetres, cellOf, type Field, fieldOf, sample, slopeAt, spotOf } from "../terrain/field";
import type { Stream } from "../terrain/streams";

/** Ways are laid from cell to cell of this grid, 30 m apart. */
const WAY_GRID = 512;

/** Above `easyGrade` a way soon prefers a detour, which is what makes switchbacks. */
type Gait = { easyGrade: number; turnM: number; maxSideSlope: number };
export const ROAD: Gait = { easyGrade: 0.075, turnM: 70, maxSideSlope: 0.75 };
export const PATH: Gait = { easyGrade: 0.26, turnM: 14, maxSideSlope: 0.95 };

export type Router = {
  /** The cheapest line of cells from `from` to the first for which `arrived` holds. */
  route(
    from: number,
    gait: Gait,
    arrived: (cell: number) => boolean,
    avoid?: (cell: number) => boolean,
  ): number[];
  heightAt(cell: number): number;
  slopeAt(cell: number): number;
};

const MOVES = [-2, -1, 0, 1, 2]
  .flatMap((down) => [-2, -1, 0, 1, 2].map((right) => ({ right, down })))
  .filter(({ right, down }) => right % 2 !== 0 || down % 2 !== 0)
  .map(({ right, down }) => ({
    step: down * WAY_GRID + right,
    metres: Math.hypot(right, down) * cellMetres(WAY_GRID),
    heading: Math.atan2(down, right),
  }));

export const wayCell = (spot: Spot): number => cellOf(WAY_GRID, spot);
export const waySpot = (cell: number): Spot => spotOf(WAY_GRID, cell);

export function createRouter(ground: Field, streams: Stream[]): Router {
  const heights = fieldOf(WAY_GRID, (spot) => sample(ground, spot)).values;
  const slopes = fieldOf(WAY_GRID, (spot, cell) => (heights[cell] ? slopeAt(ground, spot) : 0)).values;
  const wet = new Uint8Array(heights.length);
  for (const spot of streams.flatMap(({ line }) => line)) wet[wayCell(spot)] = 1;

  const route: Router["route"] = (from, gait, arrived, avoid) => {
    const cost = new Float64Array(heights.length).fill(Infinity);
    const previous = new Int32Array(heights.length);
    const headings = new Float32Array(heights.length);
    const done = new Uint8Array(heights.length);
    const queue = new FlatQueue<number>();
    cost[from] = 0;
    queue.push(from, 0);
    for (let cell = queue.pop(); cell !== undefined; cell = queue.pop()) {
      if (done[cell]) continue;
      done[cell] = 1;
      if (arrived(cell)) {
        const line = [cell];
        for (let back = cell; back !== from; line.push(back)) back = previous[back] ?? from;
        return line.reverse();
      }
      for (const { step, metres, heading } of MOVES) {
        const to = cell + step;
        const height = heights[to] ?? 0;
        if (done[to] || height < 4) continue;
        const grade = Math.abs(height - (heights[cell] ?? 0)) / metres / gait.easyGrade;
        const sideSlope = (slopes[to] ?? 0) / gait.maxSideSlope;
        const turn = cell === from ? 0 : 1 - Math.cos(heading - (headings[cell] ?? 0));
        const dislike =
          grade * grade + (sideSlope > 1 ? 30 : sideSlope) + (wet[to] ? 3 : 0) + (avoid?.(to) ? 30 : 0);
        const total = (cost[cell] ?? 0) + metres * (1 + dislike) + turn * gait.turnM;
        if (total >= (cost[to] ?? 0)) continue;
        cost[to] = total;
        previous[to] = cell;
        headings[to] = heading;
        queue.push(to, total);
      }
    }
    throw new Error(`No way leads on from ${waySpot(from)}`);
  };
  return { route, heightAt: (cell) => heights[cell] ?? 0, slopeAt: (cell) => slopes[cell] ?? 0 };
}
