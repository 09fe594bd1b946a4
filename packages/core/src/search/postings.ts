/** A start of up to this many letters is shared by so many terms that it has a list of its own. */
const SHORT_START = 4;

/** Lists of numbers, filed under terms. The numbers must be added in rising order. */
type Postings = {
  /** Returns whether the term is new. */
  add(term: string, posting: number): boolean;
  of(term: string): readonly number[] | undefined;
  ofBoth(term: string, other: string): readonly number[] | undefined;
  /** Calls back with lists that together hold the postings of every term that starts so. */
  startingWith(start: string, found: (postings: readonly number[] | undefined) => void): void;
};

/** Returns whether the key is new. */
function file<Item>(lists: Map<string, Item[]>, key: string, item: Item): boolean {
  const isNew = !lists.get(key)?.push(item);
  if (isNew) lists.set(key, [item]);
  return isNew;
}

function holds(rising: readonly number[], wanted: number): boolean {
  let low = 0;
  for (let high = rising.length; low < high; ) {
    const middle = (low + high) >> 1;
    if ((rising[middle] as number) < wanted) low = middle + 1;
    else high = middle;
  }
  return rising[low] === wanted;
}

/** Flat lists rather than a tree of letters, whose branches are scattered in memory and slow to walk. */
export function createPostings(): Postings {
  const byTerm = new Map<string, number[]>();
  const byShortStart = new Map<string, number[]>();
  const termsByLongStart = new Map<string, string[]>();
  return {
    add(term, posting) {
      for (let length = Math.min(SHORT_START, term.length); length > 0; length--)
        file(byShortStart, term.slice(0, length), posting);
      const isNew = file(byTerm, term, posting);
      if (isNew && term.length > SHORT_START) file(termsByLongStart, term.slice(0, SHORT_START + 1), term);
      return isNew;
    },
    of: (term) => byTerm.get(term),
    ofBoth(term, other) {
      const first = byTerm.get(term);
      const second = first && byTerm.get(other);
      if (!first || !second) return undefined;
      const [few, many] = first.length < second.length ? [first, second] : [second, first];
      return few.filter((posting) => holds(many, posting));
    },
    startingWith(start, found) {
      if (start.length <= SHORT_START) return found(byShortStart.get(start));
      for (const term of termsByLongStart.get(start.slice(0, SHORT_START + 1)) ?? [])
        if (term.startsWith(start)) found(byTerm.get(term));
    },
  };
}
