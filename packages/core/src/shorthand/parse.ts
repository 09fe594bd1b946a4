import {
  type Anchor,
  MAX_HEIGHT_M,
  MAX_OBSTACLES,
  type ObstacleInput,
  obstacleInputSchema,
} from "../canyon/obstacle";
import { splitClauses } from "./clauses";
import { type Draft, quote, type Way } from "./draft";
import { readLines } from "./grammar";
import { createHeightReader, type Height, toMetres } from "./heights";
import { withoutListMarkers } from "./listMarkers";
import { type Figure, readTerms } from "./terms";
import { type Span, tokenize, visibleText } from "./tokenizer";
import type { Notation } from "./vocabulary";

export type Shorthand = {
  obstacles: ObstacleInput[];
  /** What could not be placed, as it was typed. */
  unread: string[];
  /** Obstacles, by their index, whose height stays unknown until the author picks one of these. */
  competing: { index: number; heightsM: number[] }[];
};

/** Ample for the most obstacles that a canyon may have, each with a long remark. */
const MAX_TEXT_LENGTH = 100_000;

const lengthM = (figure: Figure | undefined): number | null =>
  figure?.unit && !figure.doubtful ? toMetres(figure.values[0] ?? 0, figure.unit) : null;

/** What every mention agrees on. Mentions that disagree go to the note instead. */
function agreed<Mention extends Span, Value>(
  mentions: Mention[],
  valueIn: (mention: Mention) => Value,
  note: Span[],
): Value | undefined {
  const values = new Set(mentions.map(valueIn));
  if (values.size <= 1) return [...values][0];
  note.push(...mentions);
  return undefined;
}

function anchorOf({ anchors }: Draft, note: Span[]): Anchor | undefined {
  const known = anchors.filter(({ anchor }) => anchor !== "unknown");
  // A chain hangs from two bolts.
  const chained = known.some(({ anchor }) => anchor === "chain");
  return agreed(known, ({ anchor }) => (chained && anchor === "double_bolt" ? "chain" : anchor), note);
}

function walkedM(draft: Draft | undefined): number | null {
  const [way, other] = draft?.ways ?? [];
  if (!way || other || (way.name.type !== "walk" && way.name.type !== "swim")) return null;
  return lengthM(way.name.figure ?? way.lengths.find(({ weight }) => weight !== "mention")?.figure);
}

function describe(
  text: string,
  draft: Draft,
  heightOf: (way: Way) => Height,
): { fields: object; candidatesM: number[] } {
  // What can be rappelled has the type rappel, so that the rope rule counts it.
  const main = draft.ways.find(({ name }) => name.type === "rappel") ?? draft.ways[0];
  const note = draft.note.concat(draft.ways.flatMap((way) => heightOf(way).leftOver));
  const { heightM, candidatesM } = heightOf(main);
  const nextLineM = heightM === null && candidatesM.length === 0 ? lengthM(draft.followedBy) : null;
  const hazards = [...new Set(draft.hazards)];
  const others = draft.ways.filter((way) => way !== main);
  const barred = others.filter(({ name }) => name.type === "jump" && hazards.includes("no_jump"));
  note.push(...barred.flatMap(({ name, lengths }) => [name, ...lengths.map(({ figure }) => figure)]));
  const fields = {
    ...draft.fields,
    type: main.name.type,
    heightM,
    hazards,
    alternatives: others
      .filter((way) => !barred.includes(way))
      .map((way) => ({ type: way.name.type, heightM: heightOf(way).heightM })),
    bank: agreed(draft.banks, ({ bank }) => bank, note),
    anchor: anchorOf(draft, note),
  };
  return {
    fields: { ...fields, note: quote(text, note), escapeNote: quote(text, draft.escapeNote) },
    candidatesM: nextLineM && nextLineM <= MAX_HEIGHT_M ? [nextLineM] : candidatesM,
  };
}

/** Reads a list of obstacles as canyoners jot it. docs/shorthand.md gives the notation. */
export function parseShorthand(typed: string, notation: Notation): Shorthand {
  if (typed.length > MAX_TEXT_LENGTH) return { obstacles: [], unread: [typed], competing: [] };
  const text = visibleText(typed);
  const lines = withoutListMarkers(tokenize(text)).map((tokens) => splitClauses(readTerms(tokens, notation)));
  const { drafts, unread } = readLines(lines);
  const heightOf = createHeightReader(
    drafts.flatMap(({ ways }) => ways),
    notation,
  );
  const obstacles: ObstacleInput[] = [];
  const competing: Shorthand["competing"] = [];

  drafts.forEach((draft, at) => {
    const { fields, candidatesM } = describe(text, draft, heightOf);
    const distanceFromPrevM = lengthM(draft.distance) ?? walkedM(drafts[at - 1]);
    const obstacle = obstacleInputSchema.safeParse({ ...fields, distanceFromPrevM });
    if (!obstacle.success || obstacles.length + draft.copies > MAX_OBSTACLES) {
      unread.push(...draft.spans, ...(draft.distance ? [draft.distance] : []));
      return;
    }
    for (let copy = 0; copy < draft.copies; copy++) {
      if (candidatesM.length > 0) competing.push({ index: obstacles.length, heightsM: candidatesM });
      obstacles.push(copy === 0 ? obstacle.data : obstacleInputSchema.parse(fields));
    }
  });
  return { obstacles, competing, unread: quoteUnread(text, unread) };
}

/** One entry for each run of unread clauses on a line. */
function quoteUnread(text: string, spans: Span[]): string[] {
  const runs: Span[] = [];
  for (const { start, end } of spans.sort((a, b) => a.start - b.start)) {
    const run = runs.at(-1);
    if (run && !/[\p{L}\p{N}\n\r]/u.test(text.slice(run.end, start))) run.end = Math.max(run.end, end);
    else runs.push({ start, end });
  }
  return runs.map(({ start, end }) => {
    const run = text.slice(start, end);
    return run.includes("(") && !run.includes(")") && text[end] === ")" ? `${run})` : run;
  });
}
