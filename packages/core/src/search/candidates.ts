import type { Bbox } from "../geo/position";
import type { CanyonFilter } from "./filter";
import { matchingRegions } from "./regions";
import { cellAt, cellLine, type Table } from "./table";

const MOST_CELLS = 1024;
/** Above this share of the catalogue, reading it in order of name is quicker than sorting the candidates. */
const LARGEST_SHARE = 1 / 8;

type Groups = (readonly number[] | undefined)[];

function inCells({ slotsByCell }: Table, bbox: Bbox): Groups | null {
  const [west, south, east, north] = bbox.map(cellLine) as Bbox;
  if (bbox[0] > bbox[2] || (east - west + 1) * (north - south + 1) > MOST_CELLS) return null;
  const groups: Groups = [];
  for (let row = south; row <= north; row++) {
    for (let column = west; column <= east; column++) groups.push(slotsByCell.get(cellAt(row, column)));
  }
  return groups;
}

/** A few slots that hold all that can pass the filter, or null when it narrows nothing down. */
export function candidatesOf(table: Table, { bbox, region }: CanyonFilter): number[] | null {
  const groups = region
    ? matchingRegions(table, region).map((number) => table.slotsByRegion[number])
    : bbox && inCells(table, bbox);
  if (!groups) return null;
  const count = groups.reduce((sum, slots) => sum + (slots?.length ?? 0), 0);
  if (count > table.order.length * LARGEST_SHARE) return null;
  const { removed } = table;
  const candidates = ([] as number[]).concat(...groups.map((slots) => slots ?? []));
  return removed.size > 0 ? candidates.filter((slot) => !removed.has(slot)) : candidates;
}
