import { METRES_PER } from "../entry/number";
import type { Way } from "./draft";
import type { Figure } from "./figures";
import { GREATEST_HEIGHT_M } from "./heads";
import type { Span } from "./tokenizer";
import type { Notation } from "./vocabulary";

export type Height = {
  heightM: number | null;
  /** What the author may pick from, when the height is unknown. */
  candidatesM: number[];
  /** Numbers that did not become the height, for the note. */
  leftOver: Span[];
  /** A height was written, but in no form that could be read or offered. */
  illegible?: boolean;
};

/** A rank this small needs no explaining in an English list, even one that starts part-way. */
export const SMALL_RANK = 9;

function toMetres(value: number, unit: Figure["unit"]): number {
  const isMetric = !unit || unit === "m" || unit === "km";
  return Number((value * METRES_PER[unit ?? "m"]).toFixed(isMetric ? 2 : 1));
}

/** A distance needs its unit. */
export function lengthM(figure: Figure | undefined): number | null {
  return figure?.unit && !figure.doubtful ? toMetres(figure.values[0] ?? 0, figure.unit) : null;
}

/** The height that a remark gives a rappel, or 0. A small number after an R is taken for its rank. */
export function rappelHeightM({ values, unit }: Figure, ranked: boolean): number {
  const value = values.at(-1) ?? 0;
  return ranked && !unit && value <= SMALL_RANK ? 0 : toMetres(value, unit);
}

const numberOf = ({ name }: Way): number => name.figure?.values[0] ?? 0;
const statesLength = ({ lengths }: Way): boolean =>
  lengths.some(({ weight, between }) => weight === "sure" && !between);

/** Whether the number after each name is its height, its rank, or either. */
function judgeNumbers(ways: readonly Way[], notation: Notation): Map<Way, "rank" | "either"> {
  const verdicts = new Map<Way, "rank" | "either">();
  const rs = ways.filter(({ name }) => name.ranked);
  const numbers = rs.map(numberOf);
  const steps = numbers.filter((number, at) => number - 1 === numbers[at - 1]).length;
  // "R2, R4, R6": a list may leave out the rappels that can be downclimbed.
  const skips =
    rs.length > 2 &&
    numbers.slice(1).every((number, at) => [1, 2].includes(number - (numbers[at] as number)));
  const counting =
    numbers[0] === 1 ||
    (steps > 0 && steps * 2 >= rs.length - 1) ||
    (skips && (numbers[0] ?? 0) <= SMALL_RANK);
  const usesRanks = notation === "en" || counting || rs.some(statesLength);

  let last = 0;
  for (const way of rs) {
    const number = numberOf(way);
    const stated = way.lengths.filter(({ weight }) => weight !== "mention");
    const inCount = number === 1 || (last > 0 && number >= last && number <= last + 2);
    const plainRank =
      inCount || statesLength(way) || (notation === "en" && (number <= SMALL_RANK || stated.length > 0));
    // "R7 34m plein vide" is a rank, but "R17 5m plein vide" may be a height and a remark.
    const outgrown = stated.some(({ figure, between }) =>
      between ? counting : (figure.values[0] ?? 0) > number,
    );
    // A drop of 2 m has no "corde 50m" or "relais à 20m".
    const outOfScale = number <= SMALL_RANK && way.unlikely.length > 0;
    if (plainRank || outgrown) {
      verdicts.set(way, "rank");
      last = number;
    } else if (usesRanks || stated.length > 0 || outOfScale) verdicts.set(way, "either");
  }

  // Any other letter is ranked only when it counts from one: surely in "C1 25m, C2 12m", and perhaps in "C1, C2".
  const counts: Record<string, number> = {};
  for (const way of ways) {
    const { type, figure } = way.name;
    if (verdicts.has(way) || !figure || figure.unit || numberOf(way) !== (counts[type] ?? 0) + 1) continue;
    const hasLength = way.lengths.some(
      ({ figure, weight, between }) => figure.unit && weight !== "mention" && !between,
    );
    if (!hasLength && type !== "rappel") continue;
    counts[type] = numberOf(way);
    verdicts.set(way, hasLength ? "rank" : "either");
  }
  return verdicts;
}

/** Gives the height of any of a text's ways. They are judged together, since a list numbers all its rappels or none. */
export function createHeightReader(ways: readonly Way[], notation: Notation): (way: Way) => Height {
  const verdicts = judgeNumbers(ways, notation);
  const uses = (unit: Figure["unit"]): boolean =>
    ways.some(
      ({ name, lengths }) => name.figure?.unit === unit || lengths.some(({ figure }) => figure.unit === unit),
    );
  const [usesFeet, usesMetres] = [uses("ft"), uses("m")];

  return (way) => {
    const { name, lengths } = way;
    const verdict = verdicts.get(way);
    const ranked = verdict === "rank";
    const own = name.figure && !ranked ? [name.figure] : [];
    const weighing = (wanted: string): Figure[] =>
      lengths.filter(({ weight }) => weight === wanted).map(({ figure }) => figure);
    const every = [...own, ...lengths.map(({ figure }) => figure)];
    const leftOver = own.length > 0 ? [name, ...every] : every;
    const greatest = GREATEST_HEIGHT_M[name.type];
    if (greatest === undefined) return { heightM: null, candidatesM: [], leftOver: every };

    // In English a height without a unit may be in feet: if others are, or for a rappel, if none is in metres.
    const mayBeFeet = notation === "en" && (usesFeet || (name.type === "rappel" && !usesMetres));
    // In "10-12m" both ends share the unit.
    const sharedUnit = every.find(({ unit }) => unit)?.unit;
    const readings = ({ values, unit = sharedUnit }: Figure): number[] =>
      values.flatMap((value) =>
        !unit && mayBeFeet ? [toMetres(value, "ft"), value] : toMetres(value, unit),
      );
    // In "C45 (15+30)" the stages only say how the height divides, unless they add up to more.
    const stated = [...own, ...weighing("sure")];
    const firm = stated.some(({ staged }) => !staged) ? stated.filter(({ staged }) => !staged) : stated;
    const claims = firm.length > 0 && verdict !== "either" ? firm : [...firm, ...weighing("soft")];
    const claimed = claims.flatMap(readings);
    const tallest = claimed.reduce((a, b) => Math.max(a, b), 0);
    // A remark may give a part of the drop, but a greater length in it may be the drop's true height.
    // So may the sum, in "60ft to a ledge, then 90ft" and wherever another length is not explained.
    const base = claims[0] ?? every[0];
    const added = lengths.flatMap(({ figure, adds, unexplained }) =>
      figure !== base && (adds || (unexplained && (readings(figure)[0] ?? 0) <= tallest)) ? [figure] : [],
    );
    const stages = base && added.length > 0 ? [base, ...added] : [];
    const total = stages.reduce((sum, stage) => sum + (readings(stage)[0] ?? 0), 0);
    const rivals = [...every.flatMap(readings), toMetres(total, "m")].filter(
      (metres) => metres > tallest && metres <= greatest,
    );
    const lastResort = every.length === 0 ? way.unlikely.flatMap(readings) : [];
    const all = [...new Set([...claimed, ...rivals, ...lastResort])].sort((a, b) => a - b);
    const candidatesM = all.filter((metres) => metres > 0 && metres <= greatest);

    // "25 m (80 ft)" is one height, rounded twice.
    const converted =
      new Set(claims.map(({ unit }) => unit)).size === claims.length && claims.every(({ unit }) => unit);
    const agree = all.length === 1 || (converted && rivals.length === 0 && (all[0] ?? 0) >= tallest * 0.95);
    const isClear =
      !claims.some(({ doubtful }) => doubtful) && every.every(({ values }) => values.length > 0);
    const settled = claims.length > 0 && verdict !== "either" && isClear;
    if (settled && agree && candidatesM.length === all.length) {
      return {
        heightM: tallest,
        candidatesM: [],
        leftOver: every.filter((figure) => !claims.includes(figure)),
      };
    }
    return { heightM: null, candidatesM, leftOver, illegible: every.length > 0 && all.length === 0 };
  };
}
