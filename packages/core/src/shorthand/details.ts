import { type Clause, startsProse } from "./clauses";
import { lengthBefore, skipping, wordAfter } from "./context";
import { type Draft, lastWay } from "./draft";
import { addLength, copiesAt } from "./lengths";
import type { Name } from "./names";
import type { Term } from "./terms";

const OBSTACLE_DETAILS = ["anchor", "handline", "hazard", "pool", "escape"];

/** "pas de siphon", "chain is missing", "MC ?". */
function isDenied(terms: readonly Term[], at: number): boolean {
  return terms.slice(Math.max(0, at - 3), at + 3).some(({ kind }) => kind === "negation");
}

/** A hazard is dropped only when plainly denied: "siphon dangereux" is still a siphon. */
function isRuledOut(terms: readonly Term[], at: number): boolean {
  const previous = terms[at - 1]?.kind === "filler" ? terms[at - 2] : terms[at - 1];
  return previous?.kind === "negation" && previous.absent === true;
}

/** Reads what follows the word "escape". */
function readEscape(draft: Draft, terms: readonly Term[]): void {
  const { fields } = draft;
  fields.escapeRoute = true;
  draft.inEscape = true;
  let read = -1;
  // A bank or a level counts while nothing else has been said: "avant le pont" is not above the obstacle.
  while (draft.escapeNote.length === 0) {
    const term = wordAfter(terms, read);
    const at = term ? terms.indexOf(term) : read;
    const next = terms[at + 1];
    if ((term?.kind === "bank" || term?.kind === "side") && !fields.escapeBank) fields.escapeBank = term.bank;
    else if (term?.kind === "level" && !fields.escapeAt && (!next || next.kind === "bank"))
      fields.escapeAt = term.level;
    else break;
    read = at;
  }
  for (const term of terms.slice(read + 1)) draft.escapeNote.push(term);
}

/** "S5 (C6)", "S5, rappel possible": the rope rule must count a drop that can be rappelled. */
function offersRappel({ ways }: Draft, { terms, aside }: Clause, at: number): boolean {
  const comesFirst = skipping(["length", "describing", "filler"], terms, 0) === terms[at];
  const isOffer = (aside && comesFirst) || terms[at + 1]?.kind === "option";
  const isDrop = ways.every(({ name }) => ["jump", "slide", "downclimb"].includes(name.type));
  return (terms[at] as Name).type === "rappel" && isOffer && isDrop && !isDenied(terms, at);
}

/** Fills a draft from a clause. Whatever fills no field is quoted in the note. */
export function readDetails(draft: Draft, clause: Clause, head?: Name): void {
  const { terms } = clause;
  const { fields, note } = draft;
  let way = lastWay(draft);
  draft.inEscape &&=
    !head && clause.lead !== "line" && !terms.some(({ kind }) => OBSTACLE_DETAILS.includes(kind));
  if (draft.inEscape) {
    readEscape(draft, terms);
    return;
  }
  // After "puis" or "then" with no obstacle, the words are about what comes next.
  let prose = !head && clause.lead === "then" && clause.prose;
  let subject = false;
  // Fillers wait to see whether they lead to a field ("sur arbre") or to a remark.
  let fillers: Term[] = !head && clause.link && clause.link.end - clause.link.start > 1 ? [clause.link] : [];

  for (const [at, term] of terms.entries()) {
    if (term.kind === "filler" && !prose) {
      if (!term.mark) fillers.push(term);
      continue;
    }
    const next = terms[at + 1];
    const remarkFollows = ["word", "negation", "option"].includes(wordAfter(terms, at)?.kind ?? "");
    let quoted = true;

    if (term === head) {
      if (head.wording) note.push(head.wording);
      quoted = false;
    } else if (term.kind === "escape" && !isDenied(terms, at)) {
      // "dernière échappatoire" reads whole in the note, and a second escape in the first one's.
      if (prose) note.push(term);
      if (fields.escapeRoute) draft.escapeNote.push(term);
      readEscape(draft, terms.slice(at + 1));
      return;
    } else if (term.kind === "hazard") {
      if (!isRuledOut(terms, at)) draft.hazards.push(term.hazard);
    } else if (term.kind === "pool") {
      if (!isDenied(terms, at)) fields.pool = term.pool;
    } else if (term.kind === "length") {
      const copies = copiesAt(terms, at, way.name);
      if (copies) draft.copies = copies;
      quoted = !copies && addLength(way, clause, at, { head, prose, subject });
    } else if (term.kind === "name" && offersRappel(draft, clause, at)) {
      const figure = term.figure ? undefined : lengthBefore(terms, at);
      way = { name: term, lengths: figure ? [{ figure, weight: "sure" }] : [], unlikely: [] };
      draft.ways.push(way);
    } else if (term.kind === "name" && term.figure) {
      if (term.type !== "rappel") way.unlikely.push(term.figure);
      else if (!term.ranked) way.lengths.push({ figure: term.figure, weight: "mention" });
    } else if (term.kind === "times") {
      quoted = ![at - 1, at + 1].some(
        (side) => terms[side]?.kind === "length" && copiesAt(terms, side, way.name),
      );
    } else if (!prose && term.kind === "bank") {
      draft.banks.push({ ...term, way });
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
  for (const filler of fillers) note.push(filler);
}
