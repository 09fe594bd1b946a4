import { accessOn } from "../canyon/access";
import { COMMITMENTS } from "../canyon/schema";
import type { CanyonSummary } from "../canyon/summary";
import type { CanyonFilter } from "./filter";
import { inRegion } from "./regions";
import { columnOf, type Figure, figureOf, ROW, type Table } from "./table";

type Criterion = (slot: number) => boolean;
type Range = { column: number; min: number; max: number };

/** In a loop this short, the processor fetches many rows from memory at once, and an interpreter calls nothing. */
function inRange({ figures }: Table, slots: readonly number[], { column, min, max }: Range): number[] {
  const kept = slots.slice();
  let count = 0;
  for (let at = 0; at < slots.length; at++) {
    const slot = slots[at] as number;
    const value = figures[slot * ROW + column] as number;
    kept[count] = slot;
    count += +(value >= min) & +(value <= max);
  }
  kept.length = count;
  return kept;
}

/** Keeps, in their order, the slots that pass every filter, the words aside. An unknown figure passes no filter on it. */
export function sieveOf(
  table: Table,
  filter: CanyonFilter,
  ids: ReadonlySet<string> | undefined,
): (slots: number[]) => number[] {
  const { bbox, vertical, aquatic, commitment, maxTotalMin, maxRopeM, month, openOn, region } = filter;
  const ranges: Range[] = [];
  const others: Criterion[] = [];
  const within = (figure: Figure, min: number, max: number): void => {
    ranges.push({ column: columnOf(figure), min, max });
  };
  const where = (passes: (canyon: CanyonSummary) => boolean): void => {
    others.push((slot) => passes(table.canyons[slot] as CanyonSummary));
  };

  if (bbox) {
    const [west, south, east, north] = bbox;
    const lng = figureOf(table, "lng");
    within("lat", south, north);
    if (west <= east) within("lng", west, east);
    else others.push((slot) => lng(slot) >= west || lng(slot) <= east);
  }
  if (vertical) within("vertical", vertical.min, vertical.max);
  if (aquatic) within("aquatic", aquatic.min, aquatic.max);
  if (commitment)
    within("commitment", COMMITMENTS.indexOf(commitment.min), COMMITMENTS.indexOf(commitment.max));
  if (maxTotalMin !== undefined) within("totalMin", 0, maxTotalMin);
  if (maxRopeM !== undefined) within("ropeM", 0, maxRopeM);
  if (region) others.push(inRegion(table, region));
  if (ids) where(({ id }) => ids.has(id));
  if (filter.oneCar) where(({ shuttle }) => shuttle === false);
  if (month !== undefined) where(({ bestMonths }) => bestMonths.includes(month));
  if (openOn) {
    where((canyon) => {
      const { state } = accessOn(canyon, openOn);
      return state !== "closed" && state !== "closedPeriod";
    });
  }

  return (slots) => {
    let kept = slots;
    for (const range of ranges) kept = inRange(table, kept, range);
    for (const passes of others) kept = kept.filter(passes);
    return kept;
  };
}
