import { type LengthUnit, lengthUnitNamed, readNumber } from "../entry/number";
import type { Span, Token } from "./tokenizer";
import { COUNT_WORDS, type Meaning, type Notation, PLURALS, phraseAt } from "./vocabulary";

/** A number as it was written. `doubtful` when it has another reading, so that only the author can settle it. */
export type Figure = Span & { values: number[]; unit: LengthUnit | undefined; doubtful: boolean };

export type Name = Span & Extract<Meaning, { kind: "name" }> & { figure?: Figure };
export type Length = Figure & { kind: "length" };
/** What may be an obstacle but has no sure reading, such as "S5" in English. */
type Foreign = Span & { kind: "foreign" };
export type Term = Name | Length | Foreign | (Span & Exclude<Meaning, { kind: "name" }>);

type Line = { tokens: readonly Token[]; notation: Notation };

const OTHER_UNITS =
  /^(min|mn|mins|minutes?|h|hrs?|heures?|hours?|mm|cm|%|°|"|'|l|mi|miles?|yds?|yards?|er|ere|e|eme|st|nd|th)$/;
const SIZES = /^(petite?|grande?|gros|grosse|small|little|big)$/;
const FIGURE_LEADS = /^(de|of|[-:.#=])$/;

function boltsAt({ tokens, notation }: Line, at: number): Term | undefined {
  const [count, joiner] = [tokens[at], tokens[at + 1]];
  const wordAt = at + (joiner?.key === "x" || (joiner?.key === "-" && joiner.glued) ? 2 : 1);
  const meaning = phraseAt(tokens, wordAt, notation)?.meaning;
  if (!count || !/^[1-4]$/.test(count.key) || meaning?.kind !== "anchor" || !meaning.countable)
    return undefined;
  const span = { start: count.start, end: (tokens[wordAt] as Token).end };
  const anchor = count.key === "1" ? "bolt" : "double_bolt";
  return { kind: "anchor", anchor, ...span, ...(Number(count.key) > 2 && { quoted: true }) };
}

/** The number at a token, unless it counts minutes, centimetres or the like. */
function figureAt({ tokens, notation }: Line, at: number): Figure | undefined {
  const [number, next] = [tokens[at], tokens[at + 1]];
  if (number?.kind !== "number") return undefined;
  // In a French notebook 10' is ten minutes.
  const unit = next && !(notation === "fr" && next.key === "'") ? lengthUnitNamed(next.key) : undefined;
  if (!unit && next && OTHER_UNITS.test(next.key)) return undefined;
  const read = readNumber(number.key);
  // "10,12" may be two numbers, and the "1O" of "C1O" a slip for ten.
  const listed = !read.ok || (!unit && /,\d\d/.test(number.key));
  const slip = !unit && next?.glued === true && next.kind === "word" && /^[oil]+$|^om$/.test(next.key);
  return {
    start: number.start,
    end: (unit || slip ? (next as Token) : number).end,
    values: !read.ok || slip ? [] : listed ? number.key.split(",").map(Number) : [read.value],
    unit,
    doubtful: listed || slip,
  };
}

function nameAt(line: Line, name: Name, after: number): Term {
  const { tokens } = line;
  const lead = tokens[after];
  const isNumero = lead?.key === "n" && tokens[after + 1]?.key === "°";
  const isLed = lead !== undefined && FIGURE_LEADS.test(lead.key) && (lead.glued || lead.key !== "-");
  const at = after + (isNumero ? 2 : Number(isLed));
  const figure = tokens[at]?.glued || !boltsAt(line, at) ? figureAt(line, at) : undefined;
  if (!figure) return name.needsNumber ? { ...name, kind: "word" } : name;
  const [value = 0] = figure.values;
  // In "Cascade n°3" and "C #3" the number is never a height.
  if (isNumero || lead?.key === "#") return { ...name, end: figure.end, ranked: undefined };
  const ranked = name.ranked && !/^(de|of)$/.test(lead?.key ?? "");
  if (ranked && !Number.isInteger(value)) {
    // "R1,25m" may be the first rappel, of 25 m.
    const decimals = (tokens[at] as Token).key.split(/[.,]/)[1] ?? "";
    if (figure.unit || decimals.length > 1) {
      Object.assign(figure, { values: [value, Number(decimals)], doubtful: true });
    }
  }
  // The "a" of "R2a" is part of the rank.
  const suffix = tokens[at + 1];
  const lettered = ranked && suffix?.glued && /^[abc]$/.test(suffix.key) && tokens[at + 2]?.glued !== true;
  const sure = figure.unit !== undefined || figure.doubtful || !Number.isInteger(value);
  return { ...name, end: (lettered ? suffix : figure).end, figure, ranked: (ranked && !sure) || undefined };
}

function termAt(line: Line, at: number): Term {
  const { tokens, notation } = line;
  const token = tokens[at] as Token;
  const next = tokens[at + 1];
  const { start, end } = token;
  if (token.kind === "number") {
    const figure = figureAt(line, at);
    const otherQuantity: Term = { kind: "word", start, end: next?.end ?? end };
    return boltsAt(line, at) ?? (figure ? { ...figure, kind: "length" } : otherQuantity);
  }
  // Before a number, ">" means "more than".
  if (token.key === ">" && next?.kind === "word") return { kind: "link", link: "then", start, end };
  const phrase = phraseAt(tokens, at, notation);
  const isCode = token.kind === "word" && token.key.length <= 2 && next?.kind === "number" && next.glued;
  // "petit saut 3m" names its obstacle as plainly as "saut 3m".
  const sized = SIZES.test(token.key) && next && !SIZES.test(next.key) && termAt(line, at + 1);
  if (!phrase && sized && sized.kind === "name" && sized.figure) return { kind: "about", start, end };
  // Several rappels must never sink into a note.
  if (PLURALS.get(token.key) === "rappel") return { kind: "foreign", start, end };
  if (!phrase) return isCode ? { kind: "foreign", start, end: next.end } : { kind: "word", start, end };
  const after = at + phrase.keys.length;
  const term = { ...phrase.meaning, start, end: (tokens[after - 1] as Token).end };
  // "amarrage RG" gives the bank, while "relais à 20 m" is a remark.
  if (
    term.kind === "subject" &&
    term.isAnchor &&
    phraseAt(tokens, after, notation)?.meaning.kind === "bank"
  ) {
    return { kind: "anchor", anchor: "unknown", start, end: term.end };
  }
  // A dash that touches both its neighbours makes a range or a compound word, and parts nothing.
  const joins = token.key === "-" && token.glued && next?.glued && !phraseAt(tokens, at + 1, notation);
  if (joins && tokens[at + 2]?.kind !== "number") return { kind: "filler", mark: true, start, end };
  // "C30+" is a height of at least 30 m.
  if (token.key === "+" && token.glued && !next) return { ...term, kind: "word" };
  return term.kind === "name" ? nameAt(line, term, after) : term;
}

/**
 * "3 rappels de 10m" is "3x rappel 10m" where it stands alone. After an obstacle it may be that one's pitches, and
 * in "3 rappels de 10m, 20m et 35m" the heights differ, so those are left unread.
 */
function seriesAt(line: Line, at: number, previous: Term | undefined): Term[] | undefined {
  const [count, plural] = [line.tokens[at] as Token, line.tokens[at + 1]];
  const copies = /^[2-9]$/.test(count.key) ? Number(count.key) : COUNT_WORDS.get(count.key);
  const type = plural && PLURALS.get(plural.key);
  if (!copies || !type) return undefined;
  const name = nameAt(line, { kind: "name", type, start: plural.start, end: plural.end }, at + 2) as Name;
  if (!name.figure) return undefined;
  const [next, afterNext] = line.tokens.slice(at + 2, at + 8).filter(({ start }) => start >= name.end);
  const follows = next && termAt(line, line.tokens.indexOf(next, at)).kind;
  const ends = !follows || (["link", "bank", "anchor"].includes(follows) && afterNext?.kind !== "number");
  const begins = !previous || (previous.kind === "link" && previous.link === "then");
  const { start, end } = count;
  if (!begins || !ends || !name.figure.unit) return [{ kind: "foreign", start, end: name.end }];
  const length: Term = { kind: "length", values: [copies], unit: undefined, doubtful: false, start, end };
  return [length, { kind: "times", start: end, end }, name];
}

/** A line as what its words mean. */
export function readTerms(tokens: readonly Token[], notation: Notation): Term[] {
  const line = { tokens, notation };
  const terms: Term[] = [];
  for (let at = 0; at < tokens.length; ) {
    terms.push(...(seriesAt(line, at, terms.at(-1)) ?? [termAt(line, at)]));
    const { end } = terms.at(-1) as Term;
    while ((tokens[at]?.start ?? end) < end) at += 1;
  }
  return terms;
}
