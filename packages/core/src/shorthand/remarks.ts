import type { Clause } from "./clauses";
import { wordAfter } from "./context";
import type { Term } from "./terms";

// No list could hold every way to warn against a jump or to lengthen a drop. So a remark is trusted only as far as
// it is understood, and the vocabulary lists the words that do neither.

function isSuspect(term: Term, at: number, terms: readonly Term[]): boolean {
  switch (term.kind) {
    case "word":
      return !term.harmless;
    case "negation":
      return !term.absent || !["hazard", "escape", "handline"].includes(wordAfter(terms, at)?.kind ?? "");
    case "pool":
      return term.pool !== "deep";
    case "subject":
      return !term.isAnchor && !term.gear;
    default:
      return term.kind === "foreign";
  }
}

/** Whether a clause may speak against going down without a rope. What it says of an escape does not. */
export function mayWarn({ terms }: Clause): boolean {
  const first = terms.findIndex(isSuspect);
  return first >= 0 && !terms.slice(0, first).some(({ kind }) => kind === "escape");
}

/** "à enchaîner", "pas de relais". */
export function saysChained({ terms }: Clause): boolean {
  return terms.some((term, at) => {
    const denied = term.kind === "negation" && term.absent ? wordAfter(terms, at) : undefined;
    return (term.kind === "word" && term.chains) || (denied?.kind === "subject" && denied.isAnchor);
  });
}

/** Whether a length is plainly a part of its drop, or a place on it: "dont 10 m", "10 m plein vide", "à 10 m". */
export function isWithinDrop({ terms }: Clause, at: number): boolean {
  const before = terms.slice(Math.max(0, at - 2), at);
  return (
    before.some((term) => "places" in term) ||
    [...before, ...terms.slice(at + 1, at + 3)].some((term) => term.kind === "word" && term.part)
  );
}

/** A number among words that are not understood may be an obstacle's height: "calata 15 m". */
export function mayHideDrop({ terms }: Clause): boolean {
  const hasNumber = terms.some(
    (term) => term.kind === "length" && (!term.unit || term.unit === "m" || term.unit === "ft"),
  );
  const isExplained = terms.some(({ kind }) => ["subject", "handline", "escape"].includes(kind));
  return hasNumber && !isExplained && terms.some((term) => term.kind === "word" && !term.harmless);
}
