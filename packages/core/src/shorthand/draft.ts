import type { Anchor, Bank, Hazard, ObstacleInput } from "../canyon/obstacle";
import type { Figure } from "./figures";
import type { Name } from "./names";
import type { Span } from "./tokenizer";

/** One way past an obstacle, with every number that may be its height. */
export type Way = {
  name: Name;
  /** `sure` stands alone, `soft` leads a remark ("25m overhanging"), `mention` sits inside one. */
  lengths: {
    figure: Figure;
    weight: "sure" | "soft" | "mention";
    /** It stands between two obstacles, so it may be a distance. */
    between?: true;
    /** It follows "puis" or "then", or leads back to the anchor, so it may add to the length before. */
    adds?: boolean | undefined;
    /** Nothing in its remark shows that it lies within the drop. */
    unexplained?: boolean;
  }[];
  /** Lengths that seem to measure something else. They are offered only when there is no other. */
  unlikely: Figure[];
};

export function hasHeight({ name, lengths }: Way): boolean {
  return lengths.some(({ weight }) => weight !== "mention") || (name.figure !== undefined && !name.ranked);
}

/** A remark that may speak against going down without a rope. */
export type Warning = Span & {
  /** It names only rock or wood, which is in the way of a jump but is what a downclimb is made of. */
  sparesDownclimb?: boolean;
  /** It may be an obstacle of its own, so it stays unread whatever the author says of this one. */
  apart?: boolean;
};

/** All that the text says of one obstacle, before contradictions are settled. */
export type Draft = {
  ways: [Way, ...Way[]];
  spans: Span[];
  copies: number;
  distance?: Figure | undefined;
  /** A length on the next line, which is a distance unless this obstacle turns out to lack a height. */
  followedBy?: Figure;
  /** The whole fall that this is the first pitch of. */
  fall?: Way;
  /** The rest of the line is about the escape. */
  inEscape?: boolean;
  /** Its remark says that it shares a rope with the rappel before or after. */
  chained?: boolean;
  /** The line above it that forbids jumping. */
  jumpBan?: Span | undefined;
  warnings: Warning[];
  /** The author has answered for its remarks. */
  vouched?: boolean | undefined;
  banks: (Span & { bank: Bank; way: Way })[];
  anchors: (Span & { anchor: Anchor })[];
  hazards: Hazard[];
  note: Span[];
  escapeNote: Span[];
  fields: Partial<
    Pick<ObstacleInput, "handline" | "fromBelay" | "pool" | "escapeRoute" | "escapeAt" | "escapeBank">
  >;
};

export const createWay = (name: Name): Way => ({ name, lengths: [], unlikely: [] });

export function createDraft(name: Name): Draft {
  return {
    ways: [createWay(name)],
    spans: [],
    copies: 1,
    warnings: [],
    banks: [],
    anchors: [],
    hazards: [],
    note: [],
    escapeNote: [],
    fields: {},
  };
}

export function lastWay(draft: Draft): Way {
  return draft.ways.at(-1) as Way;
}

const OR = /^ +(ou|or) +\p{L}?$/iu;

/** The spans as they were typed, in order. A comma stands for whatever was taken out between them. */
export function quote(text: string, spans: readonly Span[]): string {
  let quoted = "";
  let end = -1;
  for (const span of [...spans].sort((a, b) => a.start - b.start)) {
    if (span.end <= end) continue;
    const gap = end < 0 ? "" : text.slice(end, span.start);
    quoted +=
      (/[\p{L}\p{N}()[\]\n\r]/u.test(gap) && !OR.test(gap) ? ", " : gap) +
      text.slice(Math.max(span.start, end), span.end);
    end = span.end;
  }
  return quoted.replace(/\s+/g, " ").replace(/ ?:$/, "");
}
