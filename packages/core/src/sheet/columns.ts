import { PAGE } from "./paper";

type Sized = { height: number };
/** The columns of the topo on one side of the paper. */
export type Block<Row> = Row[][];
/** The topo's rows, which are measured before `zoom`. */
export type Galley<Row> = {
  rows: readonly Row[];
  columns: number;
  zoom: number;
  /** The lines above and below the columns. */
  frame: number;
};
export type Pages<Row> = {
  blocks: Block<Row>[];
  sides: number;
  /** Left blank on the last side. */
  spare: number;
};

/** Less than this under the text is left blank: the topo would start as a strip of stubs. */
const USEFUL_ROOM = 70;

/** Text that runs on to another side loses a few lines at the break. */
const RUN_ON_SIDE = PAGE.height - 40;

const heightOf = (rows: readonly Sized[]): number => rows.reduce((sum, { height }) => sum + height, 0);

/** Takes rows from the start, in order, for as many columns as a side has. */
function fill<Row extends Sized>(rows: readonly Row[], columns: number, height: number): Block<Row> {
  const block: Row[][] = [[]];
  let used = 0;
  for (const row of rows) {
    if (used + row.height > height) {
      if (block.length === columns || row.height > height) break;
      block.push([]);
      used = 0;
    }
    block.at(-1)?.push(row);
    used += row.height;
  }
  return block;
}

/** The shortest columns that hold every row. */
function balance<Row extends Sized>(rows: readonly Row[], columns: number): Block<Row> {
  let [low, high] = [0, heightOf(rows)];
  while (high - low > 0.5) {
    const middle = (low + high) / 2;
    if (fill(rows, columns, middle).flat().length === rows.length) high = middle;
    else low = middle;
  }
  return fill(rows, columns, high);
}

/**
 * Sets the topo after the text, and after the legend if that comes first. It stays in one piece when it fits under
 * the text or on a side of its own, since nobody wants to turn a sheet over on a rope.
 */
export function paginate<Row extends Sized>(
  { rows, columns, zoom, frame }: Galley<Row>,
  textHeight: number,
  legendHeight = 0,
): Pages<Row> {
  let sides = 1 + Math.max(0, Math.ceil((textHeight - PAGE.height) / RUN_ON_SIDE));
  let spare = PAGE.height + (sides - 1) * RUN_ON_SIDE - textHeight;
  if (spare < legendHeight) [sides, spare] = [sides + 1, PAGE.height];
  spare -= legendHeight;
  const blocks: Block<Row>[] = [];
  let left = rows;
  const fitting = (room: number): number => fill(left, columns, (room - frame) / zoom).flat().length;
  function take(count: number, room: number): void {
    if (count === 0) return;
    const block = balance(left.slice(0, count), columns);
    blocks.push(block);
    left = left.slice(count);
    spare = room - frame - zoom * Math.max(...block.map(heightOf));
  }
  const mustBeSplit = fitting(PAGE.height) < rows.length;
  if (fitting(spare) === rows.length || (mustBeSplit && spare - frame >= USEFUL_ROOM))
    take(fitting(spare), spare);
  for (; left.length > 0; sides++) take(Math.max(1, fitting(PAGE.height)), PAGE.height);
  return { blocks, sides, spare };
}
