import { figureOf } from "./context";
import { rappelHeightM } from "./heights";
import type { Name } from "./names";
import type { Term } from "./terms";
import type { Span } from "./tokenizer";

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
      const figure = figureOf(terms, at);
      if (term.kind !== "name" || !figure || heads.has(term)) return [];
      const metres = rappelHeightM(term, figure);
      const isMissed = metres > (inBrackets ? tallestM : 0) && !listed.has(metres);
      return isMissed ? [{ start: Math.min(term.start, figure.start), end: term.end }] : [];
    });
  });
}
