import { figureOf, mayBeHeight } from "./context";
import { rappelHeightM } from "./heights";
import type { Name } from "./names";
import type { Length, Term } from "./terms";
import type { Span } from "./tokenizer";

const SOON = 8;

/** The "42 m" of "la cascade du Diable (42 m)", unless something else comes first to claim it. */
function lengthSoonAfter(terms: readonly Term[], at: number): Length | undefined {
  const next = terms
    .slice(at + 1, at + SOON)
    .find(({ kind }) => ["length", "name", "subject", "handline"].includes(kind));
  return mayBeHeight(next) ? next : undefined;
}

/**
 * Rappels that only a remark names, and that the list does not hold: "S4, enchaîner sur la C40". Left in a note
 * they would be missing from the topo and from the rope. In brackets, a small one is a pitch or another way down.
 */
export function missedRappels(
  lines: readonly Term[][],
  heads: ReadonlySet<Name>,
  listedM: readonly number[],
): Span[] {
  const listed = new Set(listedM);
  const tallestM = listedM.reduce((a, b) => Math.max(a, b), 0);
  return lines.flatMap((terms) => {
    let inBrackets = false;
    return terms.flatMap((term, at) => {
      if (term.kind === "link" && (term.link === "open" || term.link === "close"))
        inBrackets = term.link === "open";
      if (term.kind === "foreign") return term.falls && !inBrackets ? [term] : [];
      const isRappel =
        term.kind === "name" ? term.type === "rappel" && !heads.has(term) : term.kind === "word" && term.fall;
      const stated = isRappel ? figureOf(terms, at) : undefined;
      const figure = isRappel && (stated ?? lengthSoonAfter(terms, at));
      if (!figure) return [];
      const metres = rappelHeightM(figure, term.kind === "name" && term.ranked === true);
      const isMissed = metres > (inBrackets || !stated ? tallestM : 0) && !listed.has(metres);
      return isMissed
        ? [{ start: Math.min(term.start, figure.start), end: Math.max(term.end, figure.end) }]
        : [];
    });
  });
}
