import { COLUMNS, PAGE, TOPO_FRAME } from "./paper";

type Sized = { height: number };
/** The columns of the topo on one side of the paper. */
export type Block<Row> = Row[][];

/** Less than this under the text is left blank: the topo would start as a strip of stubs. */
const USEFUL_ROOM = 150;

/** Takes rows from the start, in order, for as many columns as a side has. */
function fill<Row extends Sized>(rows: readonly Row[], height: number): Block<Row> {
  const columns: Row[][] = [[]];
  let used = 0;
  for (const row of rows) {
    if (used + row.height > height) {
      if (columns.length === COLUMNS || row.height > height) break;
      columns.push([]);
      used = 0;
    }
    columns.at(-1)?.push(row);
    used += row.height;
  }
  return columns;
}

const holds = (rows: readonly Sized[], height: number): boolean =>
  fill(rows, height).flat().length === rows.length;

function balance<Row extends Sized>(rows: readonly Row[]): Block<Row> {
  let height = rows.reduce((sum, row) => sum + row.height, 0) / COLUMNS;
  while (!holds(rows, height)) height += 4;
  return fill(rows, height);
}

/**
 * Sets the topo after `textHeight` of text. It stays in one piece when it fits under the text or on a side of its
 * own, since nobody wants to turn a sheet over on a rope. Rows are measured before `zoom`.
 */
export function paginate<Row extends Sized>(
  rows: readonly Row[],
  zoom: number,
  textHeight: number,
): { blocks: Block<Row>[]; sides: number } {
  let sides = Math.ceil(textHeight / PAGE.height);
  const room = sides * PAGE.height - textHeight - TOPO_FRAME;
  const side = (PAGE.height - TOPO_FRAME) / zoom;
  const blocks: Block<Row>[] = [];
  let left = rows;
  const take = (count: number): void => {
    if (count > 0) blocks.push(balance(left.slice(0, count)));
    left = left.slice(count);
  };
  const startsUnderText = holds(rows, room / zoom) || (room >= USEFUL_ROOM && !holds(rows, side));
  if (startsUnderText) take(fill(left, room / zoom).flat().length);
  for (; left.length > 0; sides++) take(Math.max(1, fill(left, side).flat().length));
  return { blocks, sides };
}
