import { COMMITMENTS } from "../canyon/schema";
import type { CanyonSummary } from "../canyon/summary";
import { foldedWords } from "./fold";

/**
 * The figures that filters and sorts read, each in an array of its own: scanning 100,000 summaries through
 * their objects is tens of times slower. Unknown is NaN, which fails every comparison.
 */
const FIGURES = {
  lat: ({ start }) => start?.lat,
  lng: ({ start }) => start?.lng,
  vertical: ({ vertical }) => vertical,
  aquatic: ({ aquatic }) => aquatic,
  commitment: ({ commitment }) => commitment && COMMITMENTS.indexOf(commitment),
  totalMin: ({ totalMin }) => totalMin,
  // With every height known, no rope figure means no rappel.
  ropeM: ({ ropeM, ropeAtLeast }) => (ropeAtLeast ? null : (ropeM ?? 0)),
  reportDay: ({ latestReportDate: date }) => (date ? Number(date.replace(/-/g, "")) : null),
} satisfies Record<string, (canyon: CanyonSummary) => number | null | undefined>;
export type Figure = keyof typeof FIGURES;
const FIGURE_NAMES = Object.keys(FIGURES) as Figure[];

export const REMOVED = -1;

/** Canyons by slot: their number in order of arrival. A removed canyon keeps its slot. */
export type Table = {
  canyons: CanyonSummary[];
  figures: Record<Figure, number[]>;
  /** Folded. */
  names: string[];
  /** Apart from the names, which are scattered in memory. */
  nameLengths: number[];
  /** Each region as spelt, with the number by which `regions` names it. */
  regionNumbers: Map<string | null, number>;
  regions: number[];
  slotsByRegion: number[][];
  /** By the square of a quarter of a degree in which each canyon starts. */
  slotsByCell: Map<number, number[]>;
  /** Each slot's place in `order`, or REMOVED. Both are right only after `orderByName`. */
  ranks: number[];
  order: number[];
  /** How many slots there were at the last ordering. */
  orderedSlots: number;
};

export function createTable(): Table {
  const figures = Object.fromEntries(FIGURE_NAMES.map((name) => [name, [] as number[]])) as Table["figures"];
  return {
    canyons: [],
    figures,
    names: [],
    nameLengths: [],
    regionNumbers: new Map(),
    regions: [],
    slotsByRegion: [],
    slotsByCell: new Map(),
    ranks: [],
    order: [],
    orderedSlots: 0,
  };
}

export const cellLine = (degrees: number): number => Math.floor(degrees * 4);
export const cellAt = (row: number, column: number): number => row * 2048 + column;
const cellOf = ({ start }: CanyonSummary): number | null =>
  start && cellAt(cellLine(start.lat), cellLine(start.lng));

/** Whether a change leaves a canyon where it is filed, so that `updateRow` can take it. */
export function staysInPlace(before: CanyonSummary, after: CanyonSummary): boolean {
  return before.name === after.name && before.region === after.region && cellOf(before) === cellOf(after);
}

export function updateRow(table: Table, slot: number, canyon: CanyonSummary): void {
  table.canyons[slot] = canyon;
  for (const name of FIGURE_NAMES) table.figures[name][slot] = FIGURES[name](canyon) ?? Number.NaN;
}

export function addRow(table: Table, canyon: CanyonSummary): number {
  const { regionNumbers, slotsByRegion, slotsByCell } = table;
  const slot = table.canyons.length;
  updateRow(table, slot, canyon);
  const name = foldedWords(canyon.name).join(" ");
  table.names.push(name);
  table.nameLengths.push(name.length);
  if (!regionNumbers.has(canyon.region)) regionNumbers.set(canyon.region, slotsByRegion.push([]) - 1);
  const region = regionNumbers.get(canyon.region) as number;
  table.regions.push(region);
  slotsByRegion[region]?.push(slot);
  const cell = cellOf(canyon);
  if (cell !== null && !slotsByCell.get(cell)?.push(slot)) slotsByCell.set(cell, [slot]);
  table.ranks.push(0);
  return slot;
}

/** Merges the new slots into those already in order, and leaves out the removed ones. */
export function orderByName(table: Table): void {
  const { canyons, names, ranks, order, orderedSlots } = table;
  // By code units, since a collation would differ from one machine to the next.
  const compare = (a: number, b: number): number => {
    if (names[a] !== names[b]) return (names[a] as string) < (names[b] as string) ? -1 : 1;
    return (canyons[a] as CanyonSummary).id < (canyons[b] as CanyonSummary).id ? -1 : 1;
  };
  const merged: number[] = [];
  const keep = (slot: number): void => {
    if (ranks[slot] !== REMOVED) ranks[slot] = merged.push(slot) - 1;
  };
  const added = Array.from({ length: canyons.length - orderedSlots }, (_, at) => orderedSlots + at);
  let next = 0;
  for (const slot of added.sort(compare)) {
    while (next < order.length && compare(order[next] as number, slot) < 0) keep(order[next++] as number);
    keep(slot);
  }
  while (next < order.length) keep(order[next++] as number);
  table.order = merged;
  table.orderedSlots = canyons.length;
}
