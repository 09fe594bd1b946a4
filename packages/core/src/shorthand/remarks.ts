import type { Clause } from "./clauses";
import { wordAfter } from "./context";
import type { Warning } from "./draft";
import { spanOf } from "./heads";
import type { Term } from "./terms";

// No list could hold every way to warn against a jump or to lengthen a drop. So a remark is trusted only as far as
// it is understood, and the vocabulary lists the words that do neither.

const nearby = (terms: readonly Term[], at: number): Term[] => terms.slice(Math.max(0, at - 3), at + 4);

const isRope = (term: Term): boolean =>
  term.kind === "name" ? term.type === "rappel" : term.kind === "subject" && term.gear === true;

/** "vasque 1 m", "vasque ?" and "petite vasque". */
const belittlesPool = (term: Term): boolean =>
  term.kind === "length" || term.kind === "option" || "small" in term;

function isSuspect(term: Term, at: number, terms: readonly Term[]): boolean {
  switch (term.kind) {
    case "word":
      return !term.harmless || (term.compels === true && nearby(terms, at).some(isRope));
    case "negation":
      return !term.absent || !["hazard", "escape", "handline"].includes(wordAfter(terms, at)?.kind ?? "");
    case "pool":
      return term.pool !== "deep";
    case "subject":
      return !term.isAnchor && !term.gear && !(term.harmless && !nearby(terms, at).some(belittlesPool));
    default:
      return term.kind === "foreign";
  }
}

/** How a clause may speak against going down without a rope, if it may. What it says of an escape does not. */
export function warningIn(clause: Clause): Warning | undefined {
  const { terms } = clause;
  const first = terms.findIndex(isSuspect);
  if (first < 0 || terms.slice(0, first).some(({ kind }) => kind === "escape")) return undefined;
  const sparesDownclimb = terms.every(
    (term, at) => (term.kind === "word" && term.terrain) || !isSuspect(term, at, terms),
  );
  return { ...spanOf(clause), sparesDownclimb };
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
