import { accessOn } from "../canyon/access";
import { COMMITMENTS } from "../canyon/schema";
import type { CanyonSummary } from "../canyon/summary";
import type { CanyonFilter } from "./filter";
import { inRegion } from "./regions";
import { columnOf, type Figure, figureOf, ROW, type Table } from "./table";

type Criterion = (slot: number) => boolean;

/** Whether a slot passes every filter, the words aside. An unknown figure passes no filter on it. */
export function criterionOf(table: Table, filter: CanyonFilter): Criterion {
  const { bbox, vertical, aquatic, commitment, maxTotalMin, maxRopeM, month, openOn, region } = filter;
  const ranges: { column: number; min: number; max: number }[] = [];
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
  if (filter.oneCar) where(({ shuttle }) => shuttle === false);
  if (month !== undefined) where(({ bestMonths }) => bestMonths.includes(month));
  if (openOn) {
    where((canyon) => {
      const { state } = accessOn(canyon, openOn);
      return state !== "closed" && state !== "closedPeriod";
    });
  }

  const { figures } = table;
  // Counted loops: without a JIT, an iterator for each canyon would cost more than the tests do.
  return (slot) => {
    for (let at = 0; at < ranges.length; at++) {
      const { column, min, max } = ranges[at] as (typeof ranges)[number];
      const value = figures[slot * ROW + column] as number;
      if (!(value >= min && value <= max)) return false;
    }
    for (let at = 0; at < others.length; at++) if (!(others[at] as Criterion)(slot)) return false;
    return true;
  };
}
