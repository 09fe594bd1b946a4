import { type Figure, figureAt, indexAfter, type Line, meaningAt, ORDINAL, spelledFigureAt } from "./figures";
import { boltsAt, type Name, nameAt, rankRangeAt } from "./names";
import type { Span, Token } from "./tokenizer";
import { type Meaning, phraseAt } from "./vocabulary";

export type Length = Figure & { kind: "length" };
export type Term = Name | Length | (Span & Exclude<Meaning, { kind: "name" }>);

const DURATION = /^(min|mn|mins|minutes?|h|hrs?|heures?|hours?|')$/;

function numberAt(line: Line, at: number): Term {
  const figure = boltsAt(line, at) ?? figureAt(line, at);
  if (figure) return "kind" in figure ? figure : { ...figure, kind: "length" };
  const [{ start }, unit] = [line.tokens[at] as Token, line.tokens[at + 1] as Token];
  // "2e rappel" and "10 min de marche" name their obstacle as plainly as it would be without them.
  const describes = ORDINAL.test(unit.key) || DURATION.test(unit.key);
  const minutes = line.tokens[at + 2];
  const { end } = unit.key === "h" && minutes?.kind === "number" && minutes.glued ? minutes : unit;
  return { kind: describes ? "describing" : "word", start, end };
}

function termAt(line: Line, at: number): Term {
  const { tokens, notation } = line;
  const token = tokens[at] as Token;
  const next = tokens[at + 1];
  const { start, end } = token;
  if (token.kind === "number") return numberAt(line, at);
  // Before a number, ">" means "more than".
  if (token.key === ">" && next?.kind === "word") return { kind: "link", link: "then", start, end };
  if (token.key === "=" && next?.kind === "number") return { kind: "filler", mark: true, start, end };
  const range = rankRangeAt(line, at);
  if (range) return { ...range, kind: "foreign" };
  const phrase = phraseAt(tokens, at, notation);
  const isCode = token.kind === "word" && token.key.length <= 2 && next?.kind === "number" && next.glued;
  // The A of "A15" is no article.
  if (isCode && phrase?.meaning.kind === "filler" && !figureAt(line, at + 1)?.unit)
    return { kind: "foreign", start, end: next.end };
  if (!phrase) {
    const spelled = spelledFigureAt(line, at);
    if (spelled) return { ...spelled, kind: "length" };
    return isCode ? { kind: "foreign", start, end: next.end } : { kind: "word", start, end };
  }
  const after = at + phrase.keys.length;
  const term = { ...phrase.meaning, start, end: (tokens[after - 1] as Token).end };
  // "amarrage RG" gives the bank, while "relais à 20 m" is a remark.
  if (term.kind === "subject" && term.isAnchor && meaningAt(line, after)?.kind === "bank")
    return { kind: "anchor", anchor: "unknown", start, end: term.end };
  // A dash that touches both its neighbours makes a range or a compound word, and parts nothing.
  const joins = token.key === "-" && token.glued && next?.glued && !meaningAt(line, at + 1);
  if (joins && tokens[at + 2]?.kind !== "number") return { kind: "filler", mark: true, start, end };
  // "déviation à -5 m" counts down from the anchor.
  if (
    token.key === "-" &&
    next?.glued &&
    next.kind === "number" &&
    /^(a|at)$/.test(tokens[at - 1]?.key ?? "")
  )
    return { kind: "filler", mark: true, start, end };
  // "C30+" is a height of at least 30 m.
  if (token.key === "+" && token.glued && !next) return { ...term, kind: "word" };
  return term.kind === "name" ? nameAt(line, term, after) : term;
}

/** A line as what its words mean, each taken alone. */
export function readTerms(line: Line): Term[] {
  const terms: Term[] = [];
  for (let at = 0; at < line.tokens.length; at = indexAfter(line, at, terms.at(-1) as Term))
    terms.push(termAt(line, at));
  return terms;
}
