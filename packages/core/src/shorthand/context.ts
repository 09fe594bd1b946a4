import type { Name } from "./names";
import type { Length, Term } from "./terms";

const asWord = ({ start, end }: Term): Term => ({ kind: "word", start, end });
const NEARBY = 5;

/** The first term from here on, in the given direction, that is of none of these kinds. */
export function skipping(
  kinds: readonly Term["kind"][],
  terms: readonly Term[],
  from: number,
  step: 1 | -1 = 1,
): Term | undefined {
  for (let at = from; Math.abs(at - from) < NEARBY; at += step) {
    const term = terms[at];
    if (!term || !kinds.includes(term.kind)) return term;
  }
  return undefined;
}

export function wordAfter(terms: readonly Term[], at: number): Term | undefined {
  return skipping(["filler"], terms, at + 1);
}

/** The "30ft" of "30ft rappel" and "30ft free rappel". */
export function lengthBefore(terms: readonly Term[], at: number): Length | undefined {
  const term = skipping(["describing"], terms, at - 1, -1);
  return term?.kind === "length" && term.unit ? term : undefined;
}

/** The height that a name is given, after it or before. */
export function figureOf(terms: readonly Term[], at: number): Name["figure"] {
  const term = terms[at];
  return term?.kind === "name" ? (term.figure ?? lengthBefore(terms, at)) : undefined;
}

export function mayBeHeight(term: Term | undefined): term is Length {
  return term?.kind === "length" && (term.unit === "m" || term.unit === "ft");
}

const isWater = (term: Term): boolean =>
  term.kind === "pool" ||
  term.kind === "hazard" ||
  (term.kind === "subject" && term.water === true) ||
  (term.kind === "name" && ["swim", "jump", "slide"].includes(term.type));

/** Makes plain words of those that have their meaning only beside certain others. */
export function inContext(read: readonly Term[]): Term[] {
  // "Cascade du Diable (45 m)" names a rappel, which "Cascade du Diable : C45" leaves to the code.
  const hasOneName = read.filter(({ kind }) => kind === "name").length === 1;
  const hasLength = read.some(mayBeHeight);
  const title = hasOneName && hasLength && skipping(["describing", "filler"], read, 0);
  let inWater = false;
  const terms = read.map((term, at): Term => {
    if (term.kind === "name" && !figureOf(read, at)) {
      const next = wordAfter(read, at);
      const isSummary = next?.kind === "word" && next.refers;
      if (isSummary || (term.needsNumber && term !== title))
        return {
          kind: "word",
          start: term.start,
          end: term.end,
          ...(term.type === "rappel" && { fall: true }),
        };
    }
    inWater = isWater(term) || (inWater && term.kind !== "name");
    if (term.kind === "count") return asWord(term);
    if (term.kind !== "escape" || !term.needsSide) return term;
    // "exit right" leaves the canyon, but after a pool it may only leave the pool.
    const next = wordAfter(read, at);
    const hasSide = next?.kind === "bank" || next?.kind === "side";
    return hasSide && !inWater ? term : asWord(term);
  });
  return terms.map((term, at) => {
    if (term.kind !== "describing") return term;
    const next = terms[at + 1];
    // The "de" of "10 min de marche".
    const from = at + (next?.kind === "filler" && next.measures ? 2 : 1);
    const described = skipping(["describing", "about", "length", "times"], terms, from);
    return described?.kind === "name" ? term : { ...term, kind: "word" };
  });
}
