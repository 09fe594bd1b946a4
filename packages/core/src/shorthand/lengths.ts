import { MAX_HEIGHT_M } from "../canyon/obstacle";
import type { Clause } from "./clauses";
import { skipping, wordAfter } from "./context";
import { hasHeight, type Way } from "./draft";
import type { Name } from "./names";
import { isWithinDrop } from "./remarks";
import { MAX_COPIES } from "./series";
import type { Length, Term } from "./terms";

/** "2xC10", "C10 x2", or "(x2)" in a clause of its own. */
export function copiesAt(terms: readonly Term[], at: number, name: Name): number | undefined {
  const { values, unit } = terms[at] as Length;
  const [count = 0] = values;
  const before = terms[at + 1]?.kind === "times" && terms[at + 2] === name;
  const after =
    terms[at - 1]?.kind === "times" && (terms[at - 2] === name || terms.length === 2) && !name.ranked;
  const plausible = !unit && Number.isInteger(count) && count > 1 && count <= MAX_COPIES;
  return name.figure && plausible && (before || after) ? count : undefined;
}

/** The words after a length may show that it measures something else: "60 m de corde", "2x30", "5m back". */
function measuresOther(terms: readonly Term[], at: number, head: Name | undefined, way: Way): boolean {
  const next = skipping(["filler", "describing"], terms, at + 1);
  const isCount = next?.kind === "times" && !(terms[at] as Length).unit;
  if (isCount || (terms[at - 1]?.kind === "times" && terms[at - 2] !== head)) return true;
  if (head && skipping(["filler"], terms, at - 1, -1) === head)
    return next?.kind === "subject" && next.trailing === true;
  // "R1: 80ft rappel" names one obstacle twice.
  const repeatsHead = next?.kind === "name" && next.type === way.name.type && !next.figure && !hasHeight(way);
  const namesOther = next?.kind === "name" && next !== head && !repeatsHead;
  // "35 m de corde" measures the rope, while "35 m depuis le relais" measures the drop.
  const joiner = terms[at + 1];
  const isOf = joiner?.kind !== "filler" || joiner.measures === true;
  const isThing = next?.kind === "subject" || (!head && next?.kind === "handline");
  return (isOf && isThing) || next?.kind === "level" || namesOther;
}

function weigh(terms: readonly Term[], at: number, clause: Clause): Way["lengths"][number]["weight"] {
  const previous = terms[at - 1];
  // "chaîne à 3 m" places the chain, unlike "a 30ft rappel" and "R5 is 90 ft".
  const leadsName = skipping(["describing"], terms, at + 1)?.kind === "name";
  const [name, verb] = terms;
  const isStated =
    name?.kind === "name" &&
    verb?.kind === "filler" &&
    verb.measures &&
    skipping(["filler"], terms, 1) === terms[at];
  if (previous?.kind === "filler" && !previous.mark && !leadsName && !isStated) return "mention";
  if (wordAfter(terms, at)?.kind !== "word") return "sure";
  return clause.aside || !(terms[at] as Length).unit ? "mention" : "soft";
}

/** What the clause has said before a length: its obstacle, a remark, or something else that has a length. */
type SoFar = { head: Name | undefined; prose: boolean; subject: boolean };

/** Gives a way a length that may be its height. Tells whether the note needs it whatever the height turns out to be. */
export function addLength(way: Way, clause: Clause, at: number, { head, prose, subject }: SoFar): boolean {
  const { terms } = clause;
  const figure = terms[at] as Length;
  const isYear = !figure.unit && (figure.values[0] ?? 0) > MAX_HEIGHT_M;
  const goesOn = !head && clause.lead === "then";
  // The rope must also span the length in "tree 25ft back" and "relais 10 m au-dessus".
  const next = terms[at + 1];
  const setsBack =
    (!head || skipping(["filler"], terms, at - 1, -1) !== head) &&
    (next?.kind === "level" ? next.level === "above" : next?.kind === "subject" && next.setBack);
  if (isYear || (!setsBack && (subject || measuresOther(terms, at, head, way)))) {
    if (figure.unit) way.unlikely.push(figure);
    return true;
  }
  // The 2 of "2 longueurs" most likely counts them.
  const isCount = !figure.unit && (figure.values[0] ?? 0) <= MAX_COPIES;
  if (isCount && next?.kind === "word") {
    way.unlikely.push(figure);
    return true;
  }
  const weight = prose || setsBack ? "mention" : weigh(terms, at, clause);
  const isRemark = weight !== "sure" && clause.prose && !figure.staged && !isCount;
  way.lengths.push({
    figure,
    weight,
    adds: goesOn || setsBack,
    unexplained: isRemark && !isWithinDrop(clause, at),
  });
  return weight === "mention" || terms[at - 1]?.kind === "about";
}
