import { isSegment, legOf, PARTS, type Part, type Prints, type Version, withLeg } from "../draft/content";
import type { Draft } from "../draft/format";

export type Side = "mine" | "theirs";
type Base = NonNullable<Draft["base"]>;

export type Conflict = {
  theirs: Version;
  current: Base;
  /** What the other person changed. `byBoth` when this author changed it too, to something else. */
  changes: { part: Part; byBoth: boolean }[];
};

type Versions = Pick<Conflict, "theirs" | "current"> & { before: Prints | undefined; mine: Prints };

/** Null when sending the draft would overwrite nothing of theirs. */
export function findConflict({ before, mine, theirs, current }: Versions): Conflict | null {
  const changes = PARTS.filter((part) => ![before?.[part], mine[part]].includes(current.prints[part])).map(
    (part) => ({ part, byBoth: mine[part] !== before?.[part] }),
  );
  return changes.length > 0 ? { theirs, current, changes } : null;
}

/** The draft on top of their version, with the parts that the author took from it. */
export function resolveConflict(draft: Draft, { theirs, current }: Conflict, taken: readonly Part[]): Draft {
  let { content, tracks } = draft;
  for (const part of taken) {
    if (isSegment(part)) tracks = withLeg(tracks, part, legOf(theirs.tracks, part));
    else content = { ...content, [part]: theirs.content[part] };
  }
  const ropeMeans = taken.includes("statedRopeM") ? "total" : draft.ropeMeans;
  return { ...draft, content, tracks, ropeMeans, base: current, unanswered: [] };
}
