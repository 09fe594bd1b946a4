import { type Clause, isOnward, loneLength } from "./clauses";
import { mayBeHeight, skipping } from "./context";
import { readDetails } from "./details";
import { createDraft, createWay, type Draft, hasHeight, lastWay } from "./draft";
import type { Figure } from "./figures";
import { findHead, type Head, namesDrop, spanOf } from "./heads";
import { mayHideDrop, saysChained, warningIn } from "./remarks";
import { lastPitchOf, mayBeSameDrop, partingSlashes } from "./sameDrop";
import type { Span } from "./tokenizer";
import type { Notation } from "./vocabulary";

export type Reading = { drafts: Draft[]; unread: Span[] };

type State = Reading & {
  /** The obstacle that details now belong to. None after something unread, which they may belong to instead. */
  current?: Draft | undefined;
  /** Clauses that come before their obstacle, such as a handline. */
  ahead: Clause[];
  distance?: Figure | undefined;
  notation: Notation;
  /** The rank of the last rappel that had one. */
  lastRank: number;
  jumpBan?: Span;
};

/** A clause, and those after it on its line that name no obstacle. */
type Remark = [Clause, ...Clause[]];

const MAX_CLAUSES_OF_REMARK = 20;
const DETAIL_KINDS = ["bank", "anchor", "hazard", "pool", "escape"];

function giveUp(state: State, span?: Span): void {
  for (const clause of state.ahead) state.unread.push(spanOf(clause));
  if (state.distance) state.unread.push(state.distance);
  if (span) state.unread.push(span);
  Object.assign(state, { ahead: [], distance: undefined, current: undefined });
}

function addDetails(draft: Draft, clause: Clause, head?: Head): void {
  draft.spans.push(spanOf(clause));
  const warning = head?.warned ? spanOf(clause) : warningIn(clause);
  if (warning) draft.warnings.push(warning);
  draft.vouched ||= clause.vouched;
  draft.chained ||= saysChained(clause);
  readDetails(draft, clause, head?.name);
}

function addObstacle(state: State, clause: Clause, head: Head): Draft {
  const draft = createDraft(head.name);
  draft.jumpBan = state.jumpBan;
  if (head.distance && state.distance) state.unread.push(state.distance);
  draft.distance = head.distance ?? state.distance;
  for (const early of state.ahead) addDetails(draft, early);
  addDetails(draft, { ...clause, terms: clause.terms.filter((term) => term !== head.distance) }, head);
  state.drafts.push(draft);
  if (head.name.ranked && head.name.figure?.values[0] === state.lastRank + 1) state.lastRank += 1;
  Object.assign(state, { current: draft, ahead: [], distance: undefined });
  return draft;
}

/** "C10/S10" is one obstacle with two ways, "C4/C4" is two, and "C10 ou C12" has two heights. */
function addWay(draft: Draft, clause: Clause, head: Head): boolean {
  const { name } = head;
  if (head.distance) return false;
  const same = draft.ways.find((way) => way.name.type === name.type);
  if (!same) draft.ways.push(createWay(name));
  else if (clause.lead === "or" && name.figure && same === lastWay(draft)) {
    same.lengths.push({ figure: name.figure, weight: "sure" });
    // Both numbers are heights, or the first would be taken for a rank.
    same.name = { ...same.name, ranked: undefined };
  } else return false;
  addDetails(draft, clause, head);
  return true;
}

/** In "C70 = C30 + C40" the fall gives way to its pitches, and stays in the first one's note. */
function replaceByPitch(draft: Draft, clause: Clause, head: Head): void {
  const { name, lengths } = draft.ways[0];
  draft.note.push(name, ...lengths.map(({ figure }) => figure));
  draft.fall = draft.ways[0];
  draft.ways = [createWay(head.name)];
  addDetails(draft, clause, head);
}

/** The "R1" of "R1 C25", which is no obstacle of its own. */
function isLabel({ notation, lastRank }: State, { ways: [{ name, lengths }, other] }: Draft): boolean {
  const rank = name.ranked && name.figure?.values[0];
  return Boolean(rank) && (notation === "en" || rank === lastRank) && lengths.length === 0 && !other;
}

/** A length alone is the way to the next obstacle, unless the last one may still be waiting for its height. */
function readLoneLength(state: State, clause: Clause, length: Figure, obstacleFollows: boolean): void {
  const way = state.current && lastWay(state.current);
  const isDrop = way !== undefined && way.name.type !== "walk" && way.name.type !== "swim";
  const leadsOn = clause.terms.some(isOnward) || ["km", "mi", "yd"].includes(length.unit ?? "");
  const lacksHeight = isDrop && !hasHeight(way) && !leadsOn;
  const between = obstacleFollows && ["comma", "then"].includes(clause.lead) && !clause.aside;
  if (
    clause.lead !== "line" &&
    state.current &&
    (!between || !length.unit || (lacksHeight && clause.lead !== "then"))
  ) {
    addDetails(state.current, clause);
    const last = way?.lengths.at(-1);
    if (between && last) last.between = true;
  } else if (!length.unit || length.doubtful || state.distance) giveUp(state, spanOf(clause));
  else {
    state.distance = length;
    if (lacksHeight && state.current) state.current.followedBy = length;
  }
}

/** A line that opens with a length may give the height that the line before lacks: "35 m plein vide". */
function noteNextLine(draft: Draft, { terms }: Clause): void {
  const length = skipping(["filler", "about"], terms, 0);
  const way = lastWay(draft);
  const measuresDrop = !terms.some(
    ({ kind }) => kind === "subject" || kind === "name" || kind === "handline",
  );
  if (mayBeHeight(length) && measuresDrop && way.name.type === "rappel" && !hasHeight(way))
    draft.followedBy = length;
}

function findHeads(clauses: readonly Clause[]): ReturnType<typeof findHead>[] {
  const heads = clauses.map((clause, at) =>
    findHead(clause, { previous: clauses[at - 1], next: clauses[at + 1] }),
  );
  // What could not be read may be the drop that a jump in words is about.
  heads.forEach((head, at) => {
    const isWordedJump =
      typeof head === "object" && !head.name.code && ["jump", "slide"].includes(head.name.type);
    if (isWordedJump && heads[at - 1] === "unreadable" && clauses[at]?.lead === "comma")
      heads[at] = "unreadable";
  });
  const named = heads.flatMap((head, at) => (typeof head === "object" ? [at] : []));
  const [first = 0, second = 0] = named;
  // In "20 ft or downclimb" it is one way down a drop that the line does not name.
  if (first > 0 && clauses[first]?.lead === "or" && (heads[first] as Head).name.type !== "rappel")
    heads[first] = "unreadable";
  if (named.length === 2 && mayBeSameDrop(clauses[first] as Clause, clauses[second] as Clause))
    // A second rappel competes for the height, while a jump is neither added nor hidden in a note.
    heads[second] = (heads[second] as Head).name.type === "rappel" ? undefined : "unreadable";
  return heads;
}

function readLine(state: State, clauses: readonly Clause[]): void {
  const heads = findHeads(clauses);
  const isObstacle = heads.map((head) => typeof head === "object");
  const [firstObstacle, lastObstacle] = [isObstacle.indexOf(true), isObstacle.lastIndexOf(true)];
  const parting = partingSlashes(clauses, heads);
  let lastPitch = -1;
  if (state.current && clauses[0] && !isObstacle[0]) noteNextLine(state.current, clauses[0]);

  function remarkFrom(at: number): Remark {
    let end = at + 1;
    while (end < at + MAX_CLAUSES_OF_REMARK && end < clauses.length && !heads[end]) end += 1;
    return clauses.slice(at, end) as Remark;
  }

  clauses.forEach((clause, at) => {
    const { lead, terms } = clause;
    const head = heads[at];
    const { current } = state;
    const length = loneLength(clause);
    const isHandline = terms[0]?.kind === "handline" && !clause.prose && !clause.aside;
    // "échappatoire RD, 20 min de marche" is the walk out.
    const walksOut =
      current?.inEscape && lead === "comma" && typeof head === "object" && head.name.type === "walk";

    // After a rappel, such a number competes for its height.
    const followsRappel = at > firstObstacle && current?.ways.some(({ name }) => name.type === "rappel");
    const hidesDrop = !head && !followsRappel && !current?.inEscape && mayHideDrop(clause);

    if (walksOut) addDetails(current, clause);
    else if (hidesDrop) readStrayRemark(state, remarkFrom(at));
    else if (head === "unreadable" || (at < firstObstacle && namesDrop(clause)))
      giveUp(state, spanOf(clause));
    else if (head) {
      const joins = current && at > firstObstacle && state.ahead.length === 0 && !state.distance;
      const isRappel = head.name.type === "rappel";
      const isFall = joins && current.ways.length === 1 && !current.fall;
      const pitchesEnd = isFall && at > lastPitch && lastPitchOf(current.ways[0].name, clauses, heads, at);
      const isOtherWay = lead === "or" || (lead === "slash" && !parting.has(clause));
      if (isFall && pitchesEnd) {
        replaceByPitch(current, clause, head);
        lastPitch = pitchesEnd;
      } else if (
        joins &&
        (lead === "space" || lead === "comma") &&
        isRappel &&
        !(head.name.ranked && head.name.figure) &&
        !head.distance &&
        isLabel(state, current)
      ) {
        current.ways[0].name = head.name;
        addDetails(current, clause, head);
      } else if (!(joins && isOtherWay && addWay(current, clause, head))) {
        addObstacle(state, clause, head).fields.fromBelay = at <= lastPitch;
      }
    } else if (length) readLoneLength(state, clause, length, at < lastObstacle);
    else if (at < firstObstacle || (isHandline && (lead === "line" || isObstacle[at + 1])))
      state.ahead.push(clause);
    else if (
      current &&
      !state.distance &&
      state.ahead.length === 0 &&
      (lead !== "line" || isDetailLine(clause))
    ) {
      addDetails(current, clause);
    } else readStrayRemark(state, remarkFrom(at));
  });
}

/**
 * A remark has no place unless the author vouches for it. It may still warn against the obstacle before it, or
 * forbid every jump after it.
 */
function readStrayRemark(state: State, remark: Remark): void {
  const [clause] = remark;
  const span = spanOf(clause);
  const draft = state.distance ? undefined : state.current;
  if (draft && remark.some(({ vouched }) => vouched)) {
    draft.vouched = true;
    addDetails(draft, clause);
    return;
  }
  if (draft && remark.some(warningIn)) {
    const apart = clause.lead === "line" ? remark.some(mayHideDrop) : clause.lead === "then";
    draft.warnings.push({ start: span.start, end: spanOf(remark.at(-1) as Clause).end, apart });
  }
  if (clause.terms.some((term) => term.kind === "hazard" && term.hazard === "no_jump")) state.jumpBan = span;
  giveUp(state, span);
}

/** A line with no obstacle adds to the one before only if it plainly is a detail. */
function isDetailLine({ terms, aside }: Clause): boolean {
  const [first] = terms;
  // On a line of its own, "échappatoire avant" may be above the last obstacle or the next.
  if (first?.kind === "escape") return !terms.some((term) => term.kind === "level" && term.level === "above");
  const isOption = first?.kind === "name" && terms.some(({ kind }) => kind === "option");
  return aside || isOption || DETAIL_KINDS.includes(first?.kind ?? "");
}

export function readLines(lines: readonly Clause[][], notation: Notation): Reading {
  const state: State = { drafts: [], unread: [], ahead: [], notation, lastRank: 0 };
  for (const clauses of lines) readLine(state, clauses);
  giveUp(state);
  return state;
}
