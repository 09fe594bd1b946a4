import { type Anchor, type Bank, MAX_HEIGHT_M } from "../canyon/obstacle";
import { type Draft, quote, type Way } from "./draft";
import { type Height, lengthM, SMALL_RANK } from "./heights";
import type { Span } from "./tokenizer";

export type Settled = {
  /** For `obstacleInputSchema`, which fills in the rest. */
  fields: { heightM: number | null } & Record<string, unknown>;
  candidatesM: number[];
  illegible: boolean;
  /** Its remark may warn against going down without a rope: the obstacle itself, or only another way down it. */
  doubt: "obstacle" | "way" | undefined;
  /** Other ways down that its remark may warn against, with that remark. */
  withheld: Span[];
  /** The length on the next line may be its height, so it is not taken for a distance. */
  claimsNextLine: boolean;
};

/** What every mention agrees on. Mentions that disagree go to the note instead. */
function agreed<Mention extends Span, Value>(
  mentions: Mention[],
  valueIn: (mention: Mention) => Value,
  note: Span[][],
): Value | undefined {
  const values = new Set(mentions.map(valueIn));
  if (values.size <= 1) return [...values][0];
  note.push(mentions);
  return undefined;
}

function anchorOf({ anchors }: Draft, note: Span[][]): Anchor | undefined {
  const known = anchors.filter(({ anchor }) => anchor !== "unknown");
  // A chain hangs from two bolts.
  const chained = known.some(({ anchor }) => anchor === "chain");
  return agreed(known, ({ anchor }) => (chained && anchor === "double_bolt" ? "chain" : anchor), note);
}

/** In "C10/S10 RD" the bank is the obstacle's. In "C10 RG/S8 RD" it is the rappel's, and the note has the jump's. */
function bankOf({ banks }: Draft, main: Way, note: Span[][]): Bank | undefined {
  const own = banks.filter(({ way }) => way === main);
  if (own.length === 0) return agreed(banks, ({ bank }) => bank, note);
  note.push(banks.flatMap((bank) => (bank.way === main ? [] : [bank.way.name, bank])));
  return agreed(own, ({ bank }) => bank, note);
}

/** From here up, a length on a line of its own is far more often a walk than a rappel. */
const USUAL_DISTANCE_M = 100;

/** Above a line that says "34 m", the 7 of "R7" may be a rank. */
function unlessRank(height: Height, { name }: Way, nextLineM: number): Height {
  const { heightM } = height;
  if (!name.ranked || heightM === null || nextLineM <= heightM || nextLineM >= USUAL_DISTANCE_M)
    return height;
  return heightM > SMALL_RANK ? height : { ...height, heightM: null, candidatesM: [heightM] };
}

/** "C15, C22 à enchaîner" may take one rope for both, so a rappel's sum with each neighbour is offered. */
export function withChains(settled: readonly Settled[], drafts: readonly Draft[]): Settled[] {
  const rappelM = (at: number): number =>
    (settled[at]?.fields.type === "rappel" && settled[at].fields.heightM) || 0;
  return settled.map((one, at) => {
    const ownM = rappelM(at);
    const sumsM = [rappelM(at - 1), rappelM(at + 1)]
      .map((otherM) => Number((ownM + otherM).toFixed(2)))
      .filter((sumM) => sumM > ownM && sumM <= MAX_HEIGHT_M);
    if (!drafts[at]?.chained || ownM === 0 || sumsM.length === 0) return one;
    const candidatesM = [...new Set([ownM, ...sumsM])].sort((a, b) => a - b);
    return { ...one, fields: { ...one.fields, heightM: null }, candidatesM };
  });
}

/** Turns all that was said of an obstacle into its fields. */
export function settle(text: string, draft: Draft, heightOf: (way: Way) => Height): Settled {
  const { ways, followedBy } = draft;
  // What can be rappelled has the type rappel, so that the rope rule counts it.
  const main = ways.find(({ name }) => name.type === "rappel") ?? ways[0];
  const note = [draft.note, ...ways.map((way) => heightOf(way).leftOver)];
  const nextLineM = lengthM(followedBy) ?? 0;
  const { heightM, candidatesM, illegible = false } = unlessRank(heightOf(main), main, nextLineM);
  const claimsNextLine = heightM === null && nextLineM > 0 && nextLineM <= MAX_HEIGHT_M;
  if (claimsNextLine && followedBy) note.push([followedBy]);

  const hazards = [...new Set(draft.hazards)];
  const others = ways.filter((way) => way !== main);
  // With nothing to rappel, a tree is no anchor, and may lie in the pool.
  const hasStrayAnchor = main.name.type !== "rappel" && draft.anchors.length > 0;
  const isForbidden = ({ name }: Way): boolean =>
    name.type === "jump" && (draft.jumpBan !== undefined || hazards.includes("no_jump"));
  const isDoubted = ({ name }: Way): boolean =>
    ["jump", "slide", "downclimb"].includes(name.type) &&
    (hasStrayAnchor ||
      draft.warnings.some(({ sparesDownclimb }) => !sparesDownclimb || name.type !== "downclimb"));
  const doubted = others.filter((way) => isDoubted(way) && !isForbidden(way));
  const withheld = draft.vouched ? [] : doubted;
  const barred = others.filter((way) => isForbidden(way) || withheld.includes(way));
  if (draft.jumpBan && isForbidden(main)) note.push([draft.jumpBan]);
  note.push(barred.flatMap(({ name, lengths }) => [name, ...lengths.map(({ figure }) => figure)]));
  const alternatives = others
    .filter((way) => !barred.includes(way))
    .map((way) => ({ type: way.name.type, heightM: heightOf(way).heightM }));
  // In "abseil or jump 8m" the one height may be that of both ways.
  const sharedM =
    heightM === null && candidatesM.length === 0 ? alternatives.flatMap((way) => way.heightM ?? []) : [];
  const bank = bankOf(draft, main, note);
  const anchor = anchorOf(draft, note);
  return {
    fields: {
      ...draft.fields,
      type: main.name.type,
      heightM,
      hazards,
      bank,
      anchor,
      alternatives,
      note: quote(text, note.flat()),
      escapeNote: quote(text, draft.escapeNote),
    },
    candidatesM: [...new Set([...candidatesM, ...sharedM, ...(claimsNextLine ? [nextLineM] : [])])].sort(
      (a, b) => a - b,
    ),
    illegible,
    doubt: isForbidden(main) || isDoubted(main) ? "obstacle" : doubted.length > 0 ? "way" : undefined,
    withheld: withheld.length > 0 ? [...withheld.map(({ name }) => name), ...draft.warnings] : [],
    claimsNextLine,
  };
}
