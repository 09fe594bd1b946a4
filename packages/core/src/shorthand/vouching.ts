import type { Clause } from "./clauses";
import type { Draft } from "./draft";
import { SET_ASIDE } from "./setAside";
import type { Term } from "./terms";
import { type Span, visibleText } from "./tokenizer";

/**
 * After a remark, the author's word that the jump, slide or downclimb belongs on the topo. Quotes would not do: a
 * spreadsheet puts them around any cell, warnings included.
 */
const VOUCHED = "[ok]";

const MARK = /(?<=\S) *\[ok\]/i;

/** A jump, slide or downclimb whose remark may warn against it. Its span counts in the text without marks. */
export type Doubt = Span & { text: string; vouched: boolean };

/** The text without its marks, and where they stood. */
type Unmarked = { text: string; marks: number[] };

export function withoutMarks(typed: string): Unmarked {
  const parts = visibleText(typed).split(MARK);
  let end = 0;
  const marks = parts.slice(0, -1).map(({ length }) => {
    end += length;
    return end;
  });
  return { text: parts.join(""), marks };
}

/** Gives each mark to the clause that it follows on its line. */
export function vouchFor(clauses: readonly Clause[], text: string, marks: readonly number[]): void {
  let next = 0;
  clauses.forEach((clause, at) => {
    const { start } = clause.terms[0] as Term;
    const limit = clauses[at + 1]?.terms[0]?.start ?? text.length;
    while ((marks[next] ?? Number.POSITIVE_INFINITY) <= start) next += 1;
    const mark = marks[next];
    const follows = mark !== undefined && mark <= limit && !/[\n\r]/.test(text.slice(start, mark));
    clause.vouched = follows && !text.startsWith(SET_ASIDE, start);
  });
}

/** Its text also shows the lines that cast the doubt without being its remark. */
export function doubtAbout(text: string, { spans, warnings, jumpBan, ways, vouched }: Draft): Doubt {
  const others = warnings.filter(({ apart, start }) => apart || text.startsWith(SET_ASIDE, start));
  const own = [...spans, ...warnings.filter((warning) => !others.includes(warning))];
  const start = own.reduce((least, span) => Math.min(least, span.start), text.length);
  const last = own.reduce((most, span) => Math.max(most, span.end), 0);
  const end = last + Number(/[)\]]/.test(text[last] ?? ""));
  const ban = jumpBan && ways.some(({ name }) => name.type === "jump") ? [jumpBan] : [];
  const shown = [...ban, { start, end }, ...others].map((span) => text.slice(span.start, span.end));
  return { start, end, text: shown.join("\n"), vouched: vouched === true };
}

const isInPlace = (text: string, doubt: Doubt): boolean =>
  doubt.end <= text.length && doubt.text.includes(text.slice(doubt.start, doubt.end));

function marksOf({ text, marks }: Unmarked, { start, end }: Doubt): number[] {
  // A typed mark may stand after a full stop.
  const reach = end + text.slice(end).search(/[\p{L}\p{N}\n\r]|$/u);
  return marks.filter((mark) => start < mark && mark <= reach);
}

/** The doubts of an earlier reading, with the answers that the notebook holds now. */
export function withAnswers(typed: string, doubts: readonly Doubt[]): Doubt[] {
  const unmarked = withoutMarks(typed);
  return doubts.map((doubt) =>
    isInPlace(unmarked.text, doubt) ? { ...doubt, vouched: marksOf(unmarked, doubt).length > 0 } : doubt,
  );
}

/** The notebook with the author's answer to a doubt changed, unless that text has been edited since. */
export function toggleVouched(typed: string, doubt: Doubt): string {
  const { text, marks } = withoutMarks(typed);
  if (!isInPlace(text, doubt)) return typed;
  const own = marksOf({ text, marks }, doubt);
  const cuts =
    own.length > 0
      ? marks.filter((mark) => !own.includes(mark))
      : [...marks, doubt.end].sort((a, b) => a - b);
  return [0, ...cuts].map((from, at) => text.slice(from, cuts[at])).join(` ${VOUCHED}`);
}
