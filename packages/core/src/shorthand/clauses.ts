import { skipping } from "./context";
import type { Length, Term } from "./terms";
import type { Link } from "./vocabulary";

/** A stretch of a line that names at most one obstacle. */
export type Clause = {
  /** What joins it to the clause before: nothing but a space, the start of the line, or a link. */
  lead: Link | "space" | "line";
  link?: Term;
  /** In brackets. */
  aside: boolean;
  /** It holds words that fill no field. */
  prose: boolean;
  /** The author's mark follows it. */
  vouched?: boolean;
  terms: Term[];
};

const PLAIN_KINDS = [
  "name",
  "length",
  "bank",
  "anchor",
  "handline",
  "filler",
  "about",
  "times",
  "describing",
];

/** From here on, a clause is a sentence: its words are quoted, and no longer taken one by one. */
export function startsProse(term: Term): boolean {
  return !PLAIN_KINDS.includes(term.kind);
}

/** The terms at the end of a clause that belong to the obstacle after it: "MC 5m", "2x", "grande". */
function prefixLength(terms: readonly Term[]): number {
  const kinds = terms.slice(-4).map(({ kind }) => kind);
  const prefix = /((describing )*length times|handline( length)?( bank)?|(describing )*describing)$/.exec(
    kinds.join(" "),
  );
  return prefix ? prefix[0].split(" ").length : 0;
}

export const isOnward = (term: Term | undefined): boolean => term?.kind === "subject" && term.onward === true;

/** A length with nothing else to say, but perhaps that it leads on: "50 m plus loin". */
export function loneLength({ terms }: Clause): Length | undefined {
  if (terms.length > 5) return undefined;
  const [term, ...others] = terms.filter(({ kind }) => kind !== "about" && kind !== "filler");
  return term?.kind === "length" && others.every(isOnward) ? term : undefined;
}

/** In "R1 - 25m R2" the length may be the height of the first, and so is not the second one's. */
function awaitsHeight(before: Clause | undefined, clause: Clause): boolean {
  const last = before?.terms.at(-1);
  const isLength = clause.lead === "comma" && loneLength(clause) === clause.terms.at(-1);
  return last?.kind === "name" && !last.figure?.unit && isLength;
}

function startsObstacle(term: Term, clause: Clause, lineHasObstacle: boolean): boolean {
  const previous = skipping(["describing"], clause.terms, clause.terms.length - 1, -1);
  if (!previous || clause.aside) return false;
  // "vue sur la C30", "pas de S5" and "après C12" speak of an obstacle without adding one.
  const hasBegun = clause.prose || (term.kind === "name" && clause.terms.some(({ kind }) => kind === "name"));
  const inSentence = hasBegun && previous.kind === "filler" && !previous.mark;
  const refers = previous.kind === "word" && previous.refers;
  if (inSentence || refers || previous.kind === "negation" || previous.kind === "level") return false;
  if (term.kind === "foreign") return true;
  if (term.kind !== "name") return false;
  if (!term.figure)
    return term.type === "swim" && !clause.prose && lineHasObstacle && previous.kind !== "length";
  return term.code === true || (term.type === "rappel" && !(clause.prose && lineHasObstacle));
}

export function splitClauses(terms: readonly Term[]): Clause[] {
  let clause: Clause = { lead: "line", aside: false, prose: false, terms: [] };
  const clauses = [clause];
  let lineHasObstacle = false;
  // A bracket that never closes must not swallow the obstacles after it.
  const lastClose = terms.map((term) => term.kind === "link" && term.link === "close").lastIndexOf(true);

  terms.forEach((term, at) => {
    if (term.kind === "link") {
      // "ou MC + C8" is one way down.
      const isWayDown = clause.lead === "or" || clause.lead === "slash";
      if (isWayDown && term.link === "then" && clause.terms[0]?.kind === "handline" && !clause.prose) return;
      const aside = term.link === "open" ? at < lastClose : clause.aside && term.link !== "close";
      if (clause.terms.length > 0) {
        clause = { lead: term.link, link: term, aside, prose: false, terms: [] };
        clauses.push(clause);
      } else {
        clause.aside = aside;
        // In ", ou" and "(ou" it is the word that counts.
        const stronger = clause.lead !== "line" && !["comma", "open", "close"].includes(term.link);
        if (stronger || clause.lead === "close") Object.assign(clause, { lead: term.link, link: term });
      }
      return;
    }
    const before = clauses.at(-2);
    const next = terms[at + 1];
    if (before && term.kind === "negation" && clause.terms.length === 0 && (!next || next.kind === "link")) {
      // A denial on its own is about what it follows: "chaîne (absente)".
      before.terms.push(term);
      before.prose = true;
      return;
    }
    if (isOnward(clause.terms.at(-1)) && !clause.aside && loneLength(clause)) {
      clause = { lead: "then", aside: false, prose: false, terms: [] };
      clauses.push(clause);
    } else if (startsObstacle(term, clause, lineHasObstacle)) {
      const onlyPrefix = !clause.prose && !clause.terms.some(({ kind }) => kind === "name");
      if (!onlyPrefix || awaitsHeight(before, clause)) {
        const prefix = clause.terms.splice(clause.terms.length - prefixLength(clause.terms));
        clause = { lead: "space", aside: false, prose: false, terms: prefix };
        clauses.push(clause);
      }
    }
    clause.terms.push(term);
    clause.prose ||= startsProse(term);
    lineHasObstacle ||= term.kind === "name" && !clause.prose;
  });
  return clauses.filter(({ terms }) => terms.length > 0);
}
