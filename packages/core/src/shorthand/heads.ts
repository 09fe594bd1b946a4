import { MAX_HEIGHT_M, type ObstacleType } from "../canyon/obstacle";
import { METRES_PER } from "../entry/number";
import { type Clause, startsProse } from "./clauses";
import { figureOf } from "./context";
import type { Name } from "./names";
import type { Length, Term } from "./terms";
import type { Span } from "./tokenizer";

/** The obstacle that a clause names, the distance written before it, and whether it is plainly warned against. */
export type Head = { name: Name; distance?: Length | undefined; warned?: boolean };

type Neighbours = Record<"previous" | "next", Clause | undefined>;

/** Beyond these a number is more likely a road ("D66") or a slip than a height. */
export const GREATEST_HEIGHT_M: Partial<Record<ObstacleType, number>> = {
  rappel: MAX_HEIGHT_M,
  jump: 25,
  slide: 50,
  downclimb: 20,
};

export function spanOf({ terms, link }: Clause): Span {
  const isWord = link !== undefined && link.end - link.start > 1;
  return { start: (isWord ? link : (terms[0] as Term)).start, end: (terms.at(-1) as Term).end };
}

/** It gives some obstacle a height, so it cannot pass for a mere remark. */
export function namesDrop({ terms }: Clause): boolean {
  return terms.some(
    (term, at) => term.kind === "name" && GREATEST_HEIGHT_M[term.type] && figureOf(terms, at),
  );
}

function isPlausible({ type, figure, ranked }: Name): boolean {
  const [value] = figure?.values ?? [];
  if (!figure || value === undefined || ranked || figure.doubtful) return true;
  const metres = value * METRES_PER[figure.unit ?? "m"];
  return value > 0 && metres <= (GREATEST_HEIGHT_M[type] ?? Number.POSITIVE_INFINITY);
}

const OWN_SUBJECTS = ["name", "anchor", "handline", "escape"];

/** A jump or slide is added only when nothing suggests that the words are a remark, or a warning against it. */
function judgeJump(
  name: Name,
  clause: Clause,
  { previous, next }: Neighbours,
): "head" | "warned" | "remark" | "unreadable" {
  const { terms, lead } = clause;
  const isAlternative = lead === "slash" || lead === "or";
  const warns = (term: Term | undefined): boolean =>
    term?.kind === "negation"
      ? !term.absent
      : term?.kind === "hazard" && term.hazard === "no_jump" && name.type === "jump";
  // "S8 (vasque engravée)" warns against the jump, and "S8, C12 dangereuse" against something else.
  const remark = next?.terms.some(({ kind }) => OWN_SUBJECTS.includes(kind))
    ? next.terms.slice(0, 1)
    : next?.terms;
  const forbidden = terms.some((term) => term.kind === "negation" || warns(term)) || remark?.some(warns);
  const measured = name.figure !== undefined || terms.some((term) => term.kind === "length" && term.unit);
  if (forbidden) {
    if (lead !== "line" && lead !== "then" && (!name.code || isAlternative)) return "remark";
    return figureOf(terms, terms.indexOf(name)) && !(lead === "space" && previous?.prose)
      ? "warned"
      : "unreadable";
  }
  if (isAlternative) return previous?.prose ? "remark" : "head";
  if (terms.some(({ kind }) => kind === "option")) return measured && lead === "line" ? "head" : "remark";
  if (lead === "space" && previous?.prose) return "unreadable";
  // "then jump the last 3m" is the end of the drop before.
  const height = terms.findIndex(({ kind }) => kind === "length");
  if (lead === "then" && !name.figure && height > 0 && terms.slice(0, height).some(startsProse))
    return "unreadable";
  if (lead === "line" || lead === "then") return measured || !clause.prose ? "head" : "unreadable";
  if (name.code && measured) return "head";
  if (clause.prose) return name.figure ? "unreadable" : "remark";
  if (!measured && terms[0]?.kind === "describing") return "remark";
  return measured ? "head" : "unreadable";
}

/** Nothing for a clause of details, and "unreadable" for one that may be an obstacle but cannot be trusted. */
export function findHead(clause: Clause, neighbours: Neighbours): Head | "unreadable" | undefined {
  const { terms, lead, aside } = clause;
  const at = terms.findIndex((term) => term.kind === "name" || startsProse(term));
  const name = terms[at];
  if (aside || !name) return undefined;
  if (name.kind === "foreign") return "unreadable";
  const goesOn = lead === "then" || (terms[0]?.kind === "level" && terms[0].level === "below");
  if (name.kind !== "name") return goesOn && namesDrop(clause) ? "unreadable" : undefined;
  if (!isPlausible(name)) return "unreadable";

  const lengths = terms.filter((term) => term.kind === "length");
  let warned = false;
  if (name.type === "rappel") {
    // "C12, rappel guidé" is still about the C12.
    const isWorded = clause.prose || terms.some(({ kind }) => kind === "describing");
    const isRemark =
      !name.figure && lengths.length === 0 && isWorded && !["line", "then", "or"].includes(lead);
    if (isRemark) return undefined;
  } else if (name.type !== "swim" && name.type !== "walk") {
    const verdict = judgeJump(name, clause, neighbours);
    if (verdict === "remark") return undefined;
    if (verdict === "unreadable") return verdict;
    warned = verdict === "warned";
  } else if (lead === "comma" && !name.figure && lengths.length === 0) {
    // "Walk 300 m, boulder hopping" is one walk.
    const [before] = neighbours.previous?.terms.filter((term) => term.kind === "name") ?? [];
    if (before?.type === name.type) return undefined;
  }

  const [first] = terms;
  const leads = first?.kind === "length" && terms[1]?.kind !== "times" && terms[1]?.kind !== "filler";
  if (!leads || !name.figure) return { name, warned };
  if (!first.unit || first.doubtful) return "unreadable";
  // "200m C25" is a distance and a height, while "25m R1" is a height and a rank.
  return { name, warned, distance: !name.ranked || lengths.length > 1 ? first : undefined };
}
