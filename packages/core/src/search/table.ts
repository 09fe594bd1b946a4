import { COMMITMENTS } from "../canyon/schema";
import type { CanyonSummary } from "../canyon/summary";
import { foldedWords } from "./fold";

/**
 * The figures that filters and sorts read, in rows of one array: scanning 100,000 summaries through their
 * objects is tens of times slower. Unknown is NaN, which fails every comparison.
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

/** A slot's figure is at `slot * ROW + columnOf(figure)`. */
export const ROW = FIGURE_NAMES.length;
export const columnOf = (figure: Figure): number => FIGURE_NAMES.indexOf(figure);

export function figureOf({ figures }: Table, figure: Figure): (slot: number) => number {
  const column = columnOf(figure);
  return (slot) => figures[slot * ROW + column] as number;
}

/** The longest name that `nameLengths` tells apart. */
export const LONG_NAME = 255;

/** Canyons by slot: their number in order of arrival. A removed canyon keeps its slot. */
export type Table = {
  canyons: CanyonSummary[];
  removed: Set<number>;
  figures: number[];
  /** Folded. */
  names: string[];
  /** Read for every match, so kept small enough to stay in the processor's cache. */
  nameLengths: Uint8Array;
  /** Each region as spelt, with the number by which `regions` names it. */
  regionNumbers: Map<string | null, number>;
  regions: number[];
  slotsByRegion: number[][];
  /** By the square of a quarter of a degree in which each canyon starts. */
  slotsByCell: Map<number, number[]>;
  /** Each slot's place in `order`. Both are right only after `orderByName`. */
  ranks: Int32Array;
  order: number[];
};

export function createTable(): Table {
  return {
    canyons: [],
    removed: new Set(),
    figures: [],
    names: [],
    nameLengths: new Uint8Array(64),
    regionNumbers: new Map(),
    regions: [],
    slotsByRegion: [],
    slotsByCell: new Map(),
    ranks: new Int32Array(),
    order: [],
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
  let at = slot * ROW;
  for (const name of FIGURE_NAMES) table.figures[at++] = FIGURES[name](canyon) ?? Number.NaN;
}

export function addRow(table: Table, canyon: CanyonSummary): number {
  const { regionNumbers, slotsByRegion, slotsByCell } = table;
  const slot = table.canyons.length;
  updateRow(table, slot, canyon);
  const name = foldedWords(canyon.name).join(" ");
  table.names.push(name);
  if (slot === table.nameLengths.length) {
    const grown = new Uint8Array(slot * 2);
    grown.set(table.nameLengths);
    table.nameLengths = grown;
  }
  table.nameLengths[slot] = Math.min(name.length, LONG_NAME);
  if (!regionNumbers.has(canyon.region)) regionNumbers.set(canyon.region, slotsByRegion.push([]) - 1);
  const region = regionNumbers.get(canyon.region) as number;
  table.regions.push(region);
  slotsByRegion[region]?.push(slot);
  const cell = cellOf(canyon);
  if (cell !== null && !slotsByCell.get(cell)?.push(slot)) slotsByCell.set(cell, [slot]);
  return slot;
}

/** Merges the new slots into those already in order, and leaves out the removed ones. */
export function orderByName(table: Table): void {
  const { canyons, removed, names, order } = table;
  const orderedSlots = table.ranks.length;
  // By code units, since a collation would differ from one machine to the next.
  const compare = (a: number, b: number): number => {
    if (names[a] !== names[b]) return (names[a] as string) < (names[b] as string) ? -1 : 1;
    return (canyons[a] as CanyonSummary).id < (canyons[b] as CanyonSummary).id ? -1 : 1;
  };
  const merged: number[] = [];
  const ranks = new Int32Array(canyons.length);
  const keep = (slot: number): void => {
    if (!removed.has(slot)) ranks[slot] = merged.push(slot) - 1;
  };
  const added = Array.from({ length: canyons.length - orderedSlots }, (_, at) => orderedSlots + at);
  let next = 0;
  for (const slot of added.sort(compare)) {
    while (next < order.length && compare(order[next] as number, slot) < 0) keep(order[next++] as number);
    keep(slot);
  }
  while (next < order.length) keep(order[next++] as number);
  table.order = merged;
  table.ranks = ranks;
}
