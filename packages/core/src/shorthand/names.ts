import { type Figure, figureAt, indexAfter, type Line, meaningAt } from "./figures";
import type { Span, Token } from "./tokenizer";
import { type Meaning, phraseAt } from "./vocabulary";

export type Name = Span &
  Extract<Meaning, { kind: "name" }> & {
    figure?: Figure;
    /** Words between the name and its height, for the note. */
    wording?: Span | undefined;
  };

type Bolts = Span & Extract<Meaning, { kind: "anchor" }>;

export function boltsAt(line: Line, at: number): Bolts | undefined {
  const { tokens } = line;
  const [count, joiner] = [tokens[at], tokens[at + 1]];
  if (!count || !/^[1-4]$/.test(count.key)) return undefined;
  const wordAt = at + (joiner?.key === "x" || (joiner?.key === "-" && joiner.glued) ? 2 : 1);
  const meaning = meaningAt(line, wordAt);
  if (meaning?.kind !== "anchor" || !meaning.countable) return undefined;
  const span = { start: count.start, end: (tokens[wordAt] as Token).end };
  const anchor = count.key === "1" ? "bolt" : "double_bolt";
  return { kind: "anchor", anchor, ...span, ...(Number(count.key) > 2 && { quoted: true }) };
}

const MAX_LEAD_TOKENS = 8;

/** What leads from a name to its height: "de", "guidé de", "is about". */
function leadAt({ tokens, notation }: Line, from: number): { at: number; wording?: Span; about: boolean } {
  const lead: ReturnType<typeof leadAt> = { at: from, about: false };
  while (lead.at < from + MAX_LEAD_TOKENS) {
    const { meaning, keys = [] } = phraseAt(tokens, lead.at, notation) ?? {};
    const isWording = meaning?.kind === "about" || (meaning?.kind === "describing" && !meaning.ordinal);
    if (!isWording && !(meaning?.kind === "filler" && meaning.measures)) break;
    const { start } = lead.wording ?? (tokens[lead.at] as Token);
    lead.at += keys.length;
    lead.about ||= meaning?.kind === "about";
    if (isWording) lead.wording = { start, end: (tokens[lead.at - 1] as Token).end };
  }
  return lead;
}

/** "R3-R5" stands for rappels that it does not list. */
export function rankRangeAt({ tokens, notation }: Line, at: number): Span | undefined {
  if (tokens[at]?.key !== "r") return undefined;
  const range = tokens.slice(at, at + 5);
  const [, from, sign, to] = /^r (\d+) (-|a|to) r (\d+)$/.exec(range.map(({ key }) => key).join(" ")) ?? [];
  const areRanks = notation === "en" || from === "1";
  if (!sign || !areRanks || Number(to) <= Number(from) + 1) return undefined;
  return { start: (range[0] as Token).start, end: (range[4] as Token).end };
}

/** A name with the number that follows it, if there is one. */
export function nameAt(line: Line, name: Name, after: number): Name {
  const { tokens } = line;
  const mark = tokens[after];
  const isNumero = mark?.key === "n" && tokens[after + 1]?.key === "°";
  const isMarked = mark !== undefined && /^[-:.#=]$/.test(mark.key) && (mark.glued || mark.key !== "-");
  const from = after + (isNumero ? 2 : Number(isMarked));
  const { at, wording, about } = leadAt(line, from);
  const figure = tokens[at]?.glued || !boltsAt(line, at) ? figureAt(line, at) : undefined;
  if (!figure || (wording && !about && !figure.unit)) return name;
  // In "Cascade n°3" and "C #3" the number is never a height.
  if (isNumero || mark?.key === "#")
    return { ...name, end: (tokens[at] as Token).end, ranked: undefined, needsNumber: undefined };

  const [value = 0] = figure.values;
  const ranked = name.ranked && at === from;
  if (ranked && !Number.isInteger(value)) {
    // "R1,25m" may be the first rappel, of 25 m.
    const decimals = (tokens[at] as Token).key.split(/[.,]/)[1] ?? "";
    if (decimals && (figure.unit || decimals.length > 1))
      Object.assign(figure, { values: [value, Number(decimals)], doubtful: true });
  }
  // "cascade 50 m plus loin" may give a distance.
  const next = meaningAt(line, indexAfter(line, at, figure));
  const isDrop = name.type !== "walk" && name.type !== "swim";
  if (isDrop && figure.unit && next?.kind === "subject" && next.trailing) figure.doubtful = true;
  // The "a" of "R2a" is part of the rank.
  const suffix = tokens[at + 1];
  const runsOn = tokens[at + 2]?.glued && tokens[at + 2]?.kind !== "mark";
  const lettered = ranked && suffix?.glued && /^[abc]$/.test(suffix.key) && !runsOn;
  const sure = figure.unit !== undefined || figure.doubtful || !Number.isInteger(value);
  return {
    ...name,
    end: (lettered ? suffix : figure).end,
    figure,
    wording: wording && about ? { start: wording.start, end: figure.end } : wording,
    ranked: (ranked && !sure) || undefined,
  };
}
