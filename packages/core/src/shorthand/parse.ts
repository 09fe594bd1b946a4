import { MAX_OBSTACLES, type ObstacleInput, obstacleInputSchema } from "../canyon/obstacle";
import { splitClauses } from "./clauses";
import { inContext } from "./context";
import type { Draft } from "./draft";
import { readLines } from "./grammar";
import { createHeightReader, lengthM } from "./heights";
import { withoutListMarkers } from "./listMarkers";
import { missedRappels } from "./mentions";
import { withSeries } from "./series";
import { SET_ASIDE, withoutSetAside } from "./setAside";
import { settle, withChains } from "./settle";
import { withoutTables } from "./tables";
import { readTerms } from "./terms";
import { type Span, tokenize } from "./tokenizer";
import type { Notation } from "./vocabulary";
import { type Doubt, doubtAbout, vouchFor, withoutMarks } from "./vouching";

export type Shorthand = {
  obstacles: ObstacleInput[];
  /** What could not be placed, as it was typed. */
  unread: string[];
  /** Ways down without a rope that stay unread until the author vouches for them. */
  doubts: Doubt[];
  /** The unread text that is in no doubt, and must be retyped. */
  notUnderstood: string[];
  /** Obstacles, by their index, whose height stays unknown until the author picks one of these. */
  competing: { index: number; heightsM: number[] }[];
};

/** Ample for the most obstacles that a canyon may have, each with a long remark. */
const MAX_TEXT_LENGTH = 100_000;
/** Pitches that add up to less than this share of their fall have one missing or mistyped. */
const LEAST_SHARE_OF_FALL = 0.9;

/** The length of a walk or a swim, which is the distance to what comes next. */
function travelledM(draft: Draft | undefined): number | null {
  const [way, other] = draft?.ways ?? [];
  if (!way || other || (way.name.type !== "walk" && way.name.type !== "swim")) return null;
  return lengthM(way.name.figure ?? way.lengths.find(({ weight }) => weight !== "mention")?.figure);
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
    return run.includes("(") && text[end] === ")" ? `${run})` : run;
  });
}

/** Reads a list of obstacles as canyoners jot it. docs/shorthand.md gives the notation. */
export function parseShorthand(typed: string, notation: Notation): Shorthand {
  if (typed.length > MAX_TEXT_LENGTH)
    return { obstacles: [], unread: [typed], doubts: [], notUnderstood: [typed], competing: [] };
  const { text, marks } = withoutMarks(typed);
  const rows = withoutTables(text, withoutSetAside(text, tokenize(text)), notation);
  const lines = withoutListMarkers(rows).map((tokens) =>
    inContext(withSeries(readTerms({ tokens, notation }))),
  );
  const clauses = lines.map(splitClauses);
  vouchFor(clauses.flat(), text, marks);
  const { drafts, unread } = readLines(clauses, notation);
  const heightOf = createHeightReader(
    drafts.flatMap(({ ways, fall }) => (fall ? [fall, ...ways] : ways)),
    notation,
  );
  const settled = withChains(
    drafts.slice(0, MAX_OBSTACLES).map((draft) => settle(text, draft, heightOf)),
    drafts,
  );
  const obstacles: ObstacleInput[] = [];
  const competing: Shorthand["competing"] = [];
  const doubts: Doubt[] = [];
  // The distances to doubted obstacles, which come in with them.
  const waiting: Span[] = [];

  function pitchesM(first: number): number {
    const later = settled[first + 1]?.fields.fromBelay ? pitchesM(first + 1) : 0;
    return (settled[first]?.fields.heightM ?? Number.NaN) + later;
  }

  drafts.forEach((draft, at) => {
    const { fields, candidatesM = [], illegible, doubt, withheld = [] } = settled[at] ?? {};
    const distance =
      settled[at - 1]?.claimsNextLine && drafts[at - 1]?.followedBy === draft.distance
        ? undefined
        : draft.distance;
    const distanceFromPrevM = lengthM(distance) ?? travelledM(drafts[at - 1]);
    const obstacle = fields && obstacleInputSchema.safeParse({ ...fields, distanceFromPrevM }).data;
    const fits = obstacle && !illegible && obstacles.length + draft.copies <= MAX_OBSTACLES;
    if (fits && doubt) doubts.push(doubtAbout(text, draft));
    if (!fits || (doubt === "obstacle" && !draft.vouched)) {
      for (const span of draft.spans) unread.push(span);
      if (distance) (fits ? waiting : unread).push(distance);
      return;
    }
    for (const span of withheld) unread.push(span);
    const fallM = draft.fall && heightOf(draft.fall).heightM;
    if (fallM && pitchesM(at) < fallM * LEAST_SHARE_OF_FALL) unread.push(draft.spans[0] as Span);
    for (let copy = 0; copy < draft.copies; copy++) {
      if (candidatesM.length > 0) competing.push({ index: obstacles.length, heightsM: candidatesM });
      obstacles.push(copy === 0 ? obstacle : obstacleInputSchema.parse(fields));
    }
  });
  const rappelsM = settled.flatMap(({ fields, candidatesM }) =>
    fields.type === "rappel" ? [fields.heightM ?? 0, ...candidatesM] : [],
  );
  const heads = new Set(
    drafts.flatMap(({ ways, fall }) => [...ways, ...(fall ? [fall] : [])].map(({ name }) => name)),
  );
  for (const span of missedRappels(lines, heads, rappelsM)) unread.push(span);
  const isInDoubt = ({ start, end }: Span): boolean =>
    doubts.some((doubt) => !doubt.vouched && doubt.start <= start && end <= doubt.end);
  return {
    obstacles,
    competing,
    doubts,
    unread: quoteUnread(text, [...unread, ...waiting]),
    notUnderstood: quoteUnread(
      text,
      unread.filter((span) => !isInDoubt(span)),
    ),
  };
}

/**
 * The text that is left once the obstacles are taken. Out of its line, the "saut de 8 m" of "C8, saut de 8 m" would
 * read as a jump, so such text is set aside until the author says that it is one.
 */
export function leftUnread(unread: readonly string[], notation: Notation): string {
  const keptUnread = (text: string): string =>
    parseShorthand(text, notation).obstacles.length > 0 ? `${SET_ASIDE} ${text}` : text;
  return unread.map(keptUnread).join("\n");
}
