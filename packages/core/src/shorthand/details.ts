import { type Clause, isMeasuredRappel, startsProse } from "./clauses";
import { type Draft, lastWay, type Way } from "./draft";
import type { Length, Name, Term } from "./terms";

const MAX_COPIES = 9;

/** "pas de siphon", "chain is missing", "MC ?". */
function isDenied(terms: readonly Term[], at: number): boolean {
  return terms.slice(Math.max(0, at - 3), at + 3).some(({ kind }) => kind === "negation");
}

/** A hazard is dropped only when plainly denied: "siphon dangereux" is still a siphon. */
function isRuledOut(terms: readonly Term[], at: number): boolean {
  const previous = terms[at - 1]?.kind === "filler" ? terms[at - 2] : terms[at - 1];
  return previous?.kind === "negation" && previous.absent === true;
}

function readEscape(draft: Draft, terms: readonly Term[]): void {
  const { fields } = draft;
  if (fields.escapeRoute) {
    draft.escapeNote.push(...terms);
    return;
  }
  fields.escapeRoute = true;
  let rest = terms.slice(1);
  // A bank or a level counts while nothing else has been said: "avant le pont" is not above the obstacle.
  for (;;) {
    const [term, next] = rest[0]?.kind === "filler" ? rest.slice(1, 3) : rest;
    if (term?.kind === "bank" && !fields.escapeBank) fields.escapeBank = term.bank;
    else if (term?.kind === "level" && !fields.escapeAt && (!next || next.kind === "bank"))
      fields.escapeAt = term.level;
    else break;
    rest = rest.slice(rest.indexOf(term) + 1);
  }
  draft.escapeNote = draft.escapeNote.concat(rest);
}

function copiesAt(terms: readonly Term[], at: number, head: Name | undefined): number | undefined {
  const { values, unit } = terms[at] as Length;
  const [count = 0] = values;
  const before = terms[at + 1]?.kind === "times" && terms[at + 2] === head;
  const after = terms[at - 1]?.kind === "times" && terms[at - 2] === head && !head?.ranked;
  const plausible = !unit && Number.isInteger(count) && count > 1 && count <= MAX_COPIES;
  return head?.figure && plausible && (before || after) ? count : undefined;
}

/** The words after a length may show that it measures something else: "60 m de corde", "2x30", "5m back". */
function measuresOther(terms: readonly Term[], at: number, head: Name | undefined): boolean {
  const next = terms[at + 1]?.kind === "filler" ? terms[at + 2] : terms[at + 1];
  if (next?.kind === "times" || (terms[at - 1]?.kind === "times" && terms[at - 2] !== head)) return true;
  if (head && terms[at - 1] === head) return next?.kind === "subject" && next.trailing === true;
  return next?.kind === "subject" || next?.kind === "level" || (next?.kind === "name" && next !== head);
}

function weigh(terms: readonly Term[], at: number, clause: Clause): Way["lengths"][number]["weight"] {
  const next = terms[at + 1]?.kind === "filler" ? terms[at + 2] : terms[at + 1];
  if (next?.kind !== "word") return "sure";
  return clause.aside || !(terms[at] as Length).unit ? "mention" : "soft";
}

/** Fills a draft from a clause. Whatever fills no field is quoted in the note. */
export function readDetails(draft: Draft, clause: Clause, head?: Name): void {
  const { terms } = clause;
  const { fields, note } = draft;
  const way = lastWay(draft);
  // After "puis" or "then" with no obstacle, the words are about what comes next.
  let prose = !head && clause.lead === "then" && clause.prose;
  let subject = false;
  // Fillers wait to see whether they lead to a field ("sur arbre") or to a remark.
  let fillers: Term[] = !head && clause.link && clause.link.end - clause.link.start > 1 ? [clause.link] : [];

  for (const [at, term] of terms.entries()) {
    if (term.kind === "filler" && !prose) {
      fillers.push(term);
      continue;
    }
    const next = terms[at + 1];
    const remarkFollows =
      next !== undefined && (next.kind === "word" || next.kind === "negation" || next.kind === "option");
    let quoted = true;

    if (term === head) quoted = false;
    else if (term.kind === "escape" && !isDenied(terms, at)) {
      readEscape(draft, terms.slice(at));
      return;
    } else if (term.kind === "hazard") {
      if (!isRuledOut(terms, at)) draft.hazards.push(term.hazard);
    } else if (term.kind === "pool") {
      if (!isDenied(terms, at)) fields.pool = term.pool;
    } else if (term.kind === "length") {
      const copies = copiesAt(terms, at, head);
      if (copies) draft.copies = copies;
      else if (!subject && !measuresOther(terms, at, head) && (term.unit || !prose)) {
        const weight = prose ? "mention" : weigh(terms, at, clause);
        way.lengths.push({ figure: term, weight });
        quoted = weight === "mention" || terms[at - 1]?.kind === "about";
      }
      quoted &&= !copies;
    } else if (isMeasuredRappel(term)) {
      if (term.figure && !term.ranked) way.lengths.push({ figure: term.figure, weight: "mention" });
    } else if (term.kind === "times") {
      quoted = ![at - 1, at + 1].some(
        (side) => terms[side]?.kind === "length" && copiesAt(terms, side, head),
      );
    } else if (!prose && term.kind === "bank") {
      draft.banks.push(term);
      quoted = false;
    } else if (!prose && term.kind === "anchor" && !isDenied(terms, at)) {
      draft.anchors.push(term);
      quoted = term.quoted === true || remarkFollows;
    } else if (!prose && term.kind === "handline" && !isDenied(terms, at)) {
      fields.handline = true;
      quoted = remarkFollows || next?.kind === "length" || next?.kind === "filler";
    }

    if (quoted) for (const kept of [...fillers, term]) note.push(kept);
    fillers = [];
    const isOtherName = term.kind === "name" && term !== head;
    prose ||= startsProse(term) || isOtherName;
    if (term.kind === "subject" || term.kind === "handline" || (isOtherName && term.type !== "rappel"))
      subject = true;
    else if (term.kind === "length" || term === head || term.kind === "word") subject = false;
  }
  for (const filler of fillers) if (filler.end - filler.start > 1) note.push(filler);
}
