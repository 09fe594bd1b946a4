import { accessOn } from "../canyon/access";
import { COMMITMENTS } from "../canyon/schema";
import type { CanyonSummary } from "../canyon/summary";
import type { Bbox, LatLng } from "../geo/position";
import type { CanyonFilter } from "./filter";
import { foldedWords } from "./fold";

export type Criterion = (canyon: CanyonSummary) => boolean;

/** A canyon on a border names several regions, with commas between them. */
export function regionKeys(region: string): string[] {
  return region.split(",").map((part) => foldedWords(part).join("") || part.trim());
}

function inRegion(wanted: string): Criterion {
  const keys = regionKeys(wanted);
  const verdicts = new Map<string | null, boolean>([[null, false]]);
  return ({ region }) => {
    let verdict = verdicts.get(region);
    if (verdict === undefined) {
      const own = regionKeys(region as string);
      verdict = keys.every((key) => own.includes(key));
      verdicts.set(region, verdict);
    }
    return verdict;
  };
}

function inBbox({ lat, lng }: LatLng, bbox: Bbox): boolean {
  if (lat < bbox[1] || lat > bbox[3]) return false;
  return bbox[0] <= bbox[2] ? lng >= bbox[0] && lng <= bbox[2] : lng >= bbox[0] || lng <= bbox[2];
}

function within(value: number | null, min: number, max: number): boolean {
  return value !== null && value >= min && value <= max;
}

/** One test for each filter in use, the words aside. An unknown figure passes no filter on it. */
export function criteriaOf(filter: CanyonFilter): Criterion[] {
  const { bbox, vertical, aquatic, commitment, maxTotalMin, maxRopeM, month, openOn, region } = filter;
  const criteria: Criterion[] = [];
  if (bbox) criteria.push(({ start }) => start !== null && inBbox(start, bbox));
  if (vertical) criteria.push((canyon) => within(canyon.vertical, vertical.min, vertical.max));
  if (aquatic) criteria.push((canyon) => within(canyon.aquatic, aquatic.min, aquatic.max));
  if (commitment) {
    const allowed = COMMITMENTS.slice(
      COMMITMENTS.indexOf(commitment.min),
      COMMITMENTS.indexOf(commitment.max) + 1,
    );
    criteria.push((canyon) => canyon.commitment !== null && allowed.includes(canyon.commitment));
  }
  if (maxTotalMin !== undefined) criteria.push(({ totalMin }) => within(totalMin, 0, maxTotalMin));
  // With every height known, no rope figure means no rappel.
  if (maxRopeM !== undefined)
    criteria.push(({ ropeM, ropeAtLeast }) => !ropeAtLeast && (ropeM ?? 0) <= maxRopeM);
  if (filter.oneCar) criteria.push(({ shuttle }) => shuttle === false);
  if (month !== undefined) criteria.push(({ bestMonths }) => bestMonths.includes(month));
  if (openOn) {
    criteria.push((canyon) => {
      const { state } = accessOn(canyon, openOn);
      return state !== "closed" && state !== "closedPeriod";
    });
  }
  if (region) criteria.push(inRegion(region));
  return criteria;
}
