import { METRES_PER } from "../entry/number";
import type { Clause } from "./clauses";
import type { findHead } from "./heads";
import type { Name } from "./names";
import type { Length } from "./terms";

// Whether obstacles named side by side are one drop or several.

type Heads = readonly ReturnType<typeof findHead>[];

/** A jump or slide shorter than this share of a rappel is no way down the same drop. */
const LEAST_SHARE_OF_WAY = 1 / 3;
const MAX_CLAUSES_OF_FALL = 60;

/** The first name in a clause, with its height or 0. */
function dropIn({ terms }: Clause): { name: Name; metres: number } {
  const name = terms.find((term) => term.kind === "name") as Name;
  const length = terms.find((term): term is Length => term.kind === "length" && term.unit !== undefined);
  const figure = name.ranked ? length : (name.figure ?? length);
  return { name, metres: (figure?.values[figure.staged ? 1 : 0] ?? 0) * METRES_PER[figure?.unit ?? "m"] };
}

/** "C8, beau saut de 8 m" and "cascade de 25 m, rappel de 30 m" may each be one drop or two. */
export function mayBeSameDrop(first: Clause, second: Clause): boolean {
  const [fall, way] = [dropIn(first), dropIn(second)];
  const isWayDown =
    way.name.type === "rappel"
      ? fall.name.needsNumber && !way.name.needsNumber
      : way.name.type === "jump" || way.name.type === "slide";
  const areAlike = fall.metres > 0 && way.metres * 2 >= fall.metres;
  return fall.name.type === "rappel" && second.lead === "comma" && !way.name.code && !!isWayDown && areAlike;
}

/**
 * The clauses whose slash parts two obstacles. "C10/S8" is one drop, but "C38/S3" is not, and a run that repeats a
 * type, as "C12/S5/C20" does, is a list in which only equal heights go together.
 */
export function partingSlashes(clauses: readonly Clause[], heads: Heads): Set<Clause> {
  const runs: Clause[][] = [];
  clauses.forEach((clause, at) => {
    if (typeof heads[at] !== "object") return;
    if (clause.lead === "slash" && runs.length > 0) runs.at(-1)?.push(clause);
    else runs.push([clause]);
  });
  return new Set(
    runs.flatMap((run) => {
      const drops = run.map(dropIn);
      const isList = new Set(drops.map(({ name }) => name.type)).size < run.length;
      return run.filter((_, at) => {
        const [before = 0, metres = 0] = [drops[at - 1]?.metres, drops[at]?.metres];
        const share = Math.min(before, metres) / Math.max(before, metres);
        return share > 0 && share < (isList ? 1 : LEAST_SHARE_OF_WAY);
      });
    }),
  );
}

/** "C70 = C30 + …", or "C70 : C30 + …" where the second is the smaller. */
function isSpelledOut(before: Clause | undefined, clause: Clause): boolean {
  if (clause.lead === "equals") return true;
  const [fall, mark] = before?.terms.slice(-2) ?? [];
  if (fall?.kind !== "name" || fall.ranked || mark?.kind !== "filler" || !mark.mark) return false;
  const [pitch] = clause.terms;
  return pitch?.kind === "name" && (pitch.figure?.values[0] ?? Number.NaN) < (fall.figure?.values[0] ?? 0);
}

/**
 * Where the pitches of a fall end, if they begin at this clause. Those of "C70 = C30 + C40" are always its pitches.
 * Those of "C70 fractionnée, C30, C40" may be the next rappels, and are taken only because they add up.
 */
export function lastPitchOf(
  fall: Name,
  clauses: readonly Clause[],
  heads: Heads,
  first: number,
): number | undefined {
  const before = clauses[first - 1];
  let isJoined = isSpelledOut(before, clauses[first] as Clause);
  if (!isJoined && !before?.terms.some((term) => term.kind === "word" && term.divides)) return undefined;
  let lastJoined: number | undefined;
  let sum = 0;
  for (const [offset, head] of heads.slice(first, first + MAX_CLAUSES_OF_FALL).entries()) {
    const at = first + offset;
    if (!head) continue;
    if (head === "unreadable" || head.name.type !== "rappel" || head.distance) break;
    sum += head.name.figure?.values[0] ?? Number.NaN;
    if (at === first) continue;
    if (sum === fall.figure?.values[0]) return at;
    isJoined &&= clauses[at]?.lead === "then";
    if (isJoined) lastJoined = at;
  }
  return lastJoined;
}
