import type { CanyonSummary } from "../canyon/summary";

export type Entry = {
  canyon: CanyonSummary;
  /** The folded name. */
  readonly key: string;
  /** Its place in name order. */
  rank: number;
  removed: boolean;
};

// Code units, not a collation, which would differ from one machine to the next.
function compare(a: Entry, b: Entry): number {
  if (a.key !== b.key) return a.key < b.key ? -1 : 1;
  return a.canyon.id < b.canyon.id ? -1 : 1;
}

/** Merges new entries into those already in order, drops the removed ones and renumbers the rest. */
export function mergeByName(ordered: readonly Entry[], added: Entry[]): Entry[] {
  const merged: Entry[] = [];
  const keep = (entry: Entry): void => {
    if (!entry.removed) entry.rank = merged.push(entry) - 1;
  };
  let next = 0;
  for (const entry of added.sort(compare)) {
    while (next < ordered.length && compare(ordered[next] as Entry, entry) < 0)
      keep(ordered[next++] as Entry);
    keep(entry);
  }
  while (next < ordered.length) keep(ordered[next++] as Entry);
  return merged;
}
