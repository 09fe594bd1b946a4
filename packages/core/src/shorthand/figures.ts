import { type LengthUnit, lengthUnitNamed, readNumber } from "../entry/number";
import type { Span, Token } from "./tokenizer";
import { type Meaning, type Notation, phraseAt } from "./vocabulary";

export type Line = { tokens: readonly Token[]; notation: Notation };

/** A number as it was written. It has no values when it cannot be read at all. */
export type Figure = Span & {
  values: number[];
  unit: LengthUnit | undefined;
  /** It has another reading, so that only the author can settle it. */
  doubtful: boolean;
  /** Stages such as "15+30", whose values are the tallest and the sum. */
  staged?: true;
};

const OTHER_UNITS =
  /^(min|mn|mins|minutes?|h|hrs?|heures?|hours?|mm|cm|%|°|"|'|l|er|ere|re|e|eme|st|nd|rd|th)$/;
export const ORDINAL = /^(er|ere|re|e|eme|st|nd|rd|th)$/;
const UNIT_WORDS = /^(metres|meters|metros|metri|feet|ft)$/;
/** As Spanish and Italian notebooks write them. */
const OTHER_METRES = /^(mts?|metros|metri)$/;
const INCHES_PER_FOOT = 12;

export function meaningAt({ tokens, notation }: Line, at: number): Meaning | undefined {
  return phraseAt(tokens, at, notation)?.meaning;
}

/** The first token past a span. */
export function indexAfter({ tokens }: Line, from: number, { end }: Span): number {
  let at = from;
  while ((tokens[at]?.start ?? end) < end) at += 1;
  return at;
}

function unitAt({ tokens, notation }: Line, at: number): LengthUnit | undefined {
  const key = tokens[at]?.key ?? "";
  if (OTHER_METRES.test(key)) return "m";
  // In a French notebook 10' is ten minutes.
  return notation === "fr" && key === "'" ? undefined : lengthUnitNamed(key);
}

/** The centimetres of "1m50" and the inches of 5'6". */
function withFraction(figure: Figure, [unit, part, after]: readonly Token[]): Figure {
  if (!unit?.glued || !part?.glued || !/^\d\d?$/.test(part.key) || figure.doubtful) return figure;
  const [whole = 0] = figure.values;
  const fraction = figure.unit === "ft" ? Number(part.key) / INCHES_PER_FOOT : Number(`0.${part.key}`);
  const end = (after?.glued && after.key === '"' ? after : part).end;
  return { ...figure, end, values: [whole + fraction], doubtful: figure.unit === "km" };
}

/** "1/4 mile". In metres or feet the same marks give two heights. */
function shareAt(line: Line, at: number): Figure | undefined {
  const [over, bar, under, name] = line.tokens.slice(at, at + 4);
  const unit = bar?.key === "/" && unitAt(line, at + 3);
  const value = Number(over?.key) / Number(under?.key);
  if (!over || !name || (unit !== "mi" && unit !== "km") || !(value < 1)) return undefined;
  return { start: over.start, end: name.end, values: [value], unit, doubtful: false };
}

function singleFigureAt(line: Line, at: number): Figure | undefined {
  const { tokens } = line;
  const [number, next] = [tokens[at], tokens[at + 1]];
  if (number?.kind !== "number") return undefined;
  // "100-foot", and "60+ ft", which may be any height above that.
  const joined = next?.glued && /^[-+]$/.test(next.key) && unitAt(line, at + 2) !== undefined;
  const unitIndex = at + (joined ? 2 : 1);
  const unit = unitAt(line, unitIndex);
  // The "rd" of "3rd" is no bank, while that of a French "C3RD" is.
  const isBank = next?.key === "rd" && line.notation === "fr";
  // 80" is no webbing's width, but a slip for feet.
  const isQuoted = next?.key === '"' && (number.glued || Number(number.key) > INCHES_PER_FOOT);
  // The "re" and "l" of "C29 re" and "C29 l" are banks in German, and no ordinal or litres.
  const previous = tokens[at - 1];
  const ofCode =
    number.glued && previous?.kind === "word" && previous.key.length <= 2 && next?.kind === "word";
  const isApart = next?.glued === false && ORDINAL.test(next.key);
  if (!unit && next && !(isBank || isQuoted || ofCode || isApart) && OTHER_UNITS.test(next.key))
    return undefined;
  const read = readNumber(number.key);
  // "10,12" may be two numbers, and the "1O" of "C1O" a slip for ten.
  const listed = !read.ok || (!unit && /,\d\d/.test(number.key));
  const slip = !unit && next?.glued === true && next.kind === "word" && /^[oil]+$|^om$/.test(next.key);
  // "60m rope" may be the rope's length, unlike "20m rope 50m".
  const after = unit && meaningAt(line, unitIndex + 1);
  const ofGear = after?.kind === "subject" && after.gear === true && tokens[unitIndex + 2]?.kind !== "number";
  const figure = {
    start: number.start,
    end: (unit || slip ? (tokens[unitIndex] as Token) : number).end,
    values: !read.ok || slip ? [] : listed ? number.key.split(",").map(Number) : [read.value],
    unit,
    doubtful: listed || slip || ofGear || (joined === true && next.key === "+"),
  };
  return unit ? withFraction(figure, tokens.slice(unitIndex, unitIndex + 3)) : figure;
}

/** Whether the words from here give a number to something of their own: "2 spits", "50 m de marche". */
function takesNumber(line: Line, at: number): boolean {
  const meaning = meaningAt(line, /^(de|of)$/.test(line.tokens[at]?.key ?? "") ? at + 1 : at);
  if (meaning?.kind === "anchor") return meaning.countable === true;
  return ["name", "handline", "subject", "times", "describing"].includes(meaning?.kind ?? "");
}

const MAX_STAGES = 9;

/** The number at a token, or a sum of stages. Nothing when it counts minutes, centimetres or the like. */
export function figureAt(line: Line, at: number): Figure | undefined {
  const first = shareAt(line, at) ?? singleFigureAt(line, at);
  if (!first) return undefined;
  const stages = [first];
  let after = indexAfter(line, at, first);
  while (line.tokens[after]?.key === "+" && stages.length < MAX_STAGES) {
    const stage = singleFigureAt(line, after + 1);
    // In "C12 + 200m + C25" the signs part a list.
    if (!stage) return first;
    const next = indexAfter(line, after, stage);
    if (takesNumber(line, next)) break;
    stages.push(stage);
    after = next;
  }
  const units = new Set(stages.flatMap(({ unit }) => unit ?? []));
  if (stages.length === 1 || units.size > 1 || stages.some(({ doubtful }) => doubtful)) return first;
  const values = stages.flatMap((stage) => stage.values);
  return {
    start: first.start,
    end: (stages.at(-1) as Figure).end,
    values: [Math.max(...values), values.reduce((sum, value) => sum + value)],
    unit: [...units][0],
    doubtful: true,
    staged: true,
  };
}

/** The unit of "twenty feet" shows a length that is not written in figures. */
export function spelledFigureAt({ tokens }: Line, at: number): Figure | undefined {
  const { key, start, end } = tokens[at] as Token;
  if (!UNIT_WORDS.test(key)) return undefined;
  return { start, end, values: [], unit: lengthUnitNamed(key), doubtful: true };
}
