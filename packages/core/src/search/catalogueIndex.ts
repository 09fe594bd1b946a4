import type { CanyonSummary } from "../canyon/summary";
import { candidatesOf } from "./candidates";
import { sieveOf } from "./criteria";
import type { CanyonFilter } from "./filter";
import { createRanking, LAST, sortKeyOf } from "./order";
import { regionsInUse } from "./regions";
import { addRow, createTable, LONG_NAME, orderByName, staysInPlace, type Table, updateRow } from "./table";
import { createWordIndex, queryWords, type WordIndex } from "./wordIndex";

/** With this many names that begin as typed, the person is still typing rather than mistaken. */
const ENOUGH_MATCHES = 5;
const STRETCH = 256;

export type SearchOptions = {
  /** Only these canyons, such as the downloaded ones. */
  ids?: ReadonlySet<string>;
  /** Only the first so many, which is quicker than cutting the whole list. */
  limit?: number;
};

export type CatalogueIndex = {
  readonly size: number;
  upsert(summaries: readonly CanyonSummary[]): void;
  remove(ids: readonly string[]): void;
  get(id: string): CanyonSummary | undefined;
  /** The regions in use, in alphabetical order, each in one spelling. */
  regions(): string[];
  /** Indexes the words of up to `count` more canyons, and returns how many are left. Call it when idle. */
  indexSome(count: number): number;
  /** The order depends on the canyons held and on nothing else. A search by words first finishes the index. */
  search(filter: CanyonFilter, options?: SearchOptions): CanyonSummary[];
};

/** Slots, and for each how well it matches, as a sort key. */
type Matches = { slots: number[]; keys: number[] };

/** Typos are a last resort: on a map or sorted by time, they would pass for matches. */
function findWords({ names, nameLengths, removed }: Table, words: WordIndex, query: string): Matches {
  const typed = queryWords(query);
  const phrase = typed.join(" ");
  const phraseLength = Math.min(phrase.length, LONG_NAME);
  const attempt = (typos: boolean): Matches & { anyWhole: boolean; named: number } => {
    const matches = { slots: [] as number[], keys: [] as number[], anyWhole: false, named: 0 };
    words.match(typed, typos, (slot, score, whole, named) => {
      if (removed.has(slot)) return;
      const isExact = whole && nameLengths[slot] === phraseLength && names[slot] === phrase;
      matches.anyWhole ||= whole;
      if (named) matches.named++;
      matches.slots.push(slot);
      // Among equal matches, the name with the least else in it.
      matches.keys.push(isExact ? 0 : LAST - score * (LONG_NAME + 1) + (nameLengths[slot] as number));
    });
    return matches;
  };
  const strict = attempt(false);
  return strict.anyWhole || strict.named >= ENOUGH_MATCHES ? strict : attempt(true);
}

/** Reads the catalogue in order of name, a stretch at a time, and no further than it must. */
function firstByName(table: Table, sieve: (slots: number[]) => number[], limit: number): CanyonSummary[] {
  const { order, canyons } = table;
  const listed: CanyonSummary[] = [];
  for (let from = 0; from < order.length && listed.length < limit; from += STRETCH) {
    const kept = sieve(order.slice(from, from + STRETCH));
    for (const slot of kept.slice(0, limit - listed.length)) listed.push(canyons[slot] as CanyonSummary);
  }
  return listed;
}

export function createCatalogueIndex(): CatalogueIndex {
  const slotOf = new Map<string, number>();
  let table = createTable();
  let words = createWordIndex();
  let ordered = true;

  const canyonAt = (slot: number): CanyonSummary => table.canyons[slot] as CanyonSummary;

  function add(canyon: CanyonSummary): void {
    slotOf.set(canyon.id, addRow(table, canyon));
    ordered = false;
  }

  function drop(id: string): void {
    const slot = slotOf.get(id);
    if (slot === undefined) return;
    table.removed.add(slot);
    slotOf.delete(id);
    ordered = false;
    if (table.canyons.length <= 2 * slotOf.size) return;
    // Most slots are now dead weight, so start afresh.
    const kept = [...slotOf.values()].map(canyonAt);
    table = createTable();
    words = createWordIndex();
    kept.forEach(add);
  }

  function putInOrder(): void {
    if (!ordered) orderByName(table);
    ordered = true;
  }

  function indexSome(count: number): number {
    for (const { name, region } of table.canyons.slice(words.size, words.size + count))
      words.add(name, region);
    return table.canyons.length - words.size;
  }

  return {
    get size() {
      return slotOf.size;
    },
    indexSome,
    get: (id) => table.canyons[slotOf.get(id) ?? -1],
    upsert(summaries) {
      for (const canyon of summaries) {
        const slot = slotOf.get(canyon.id);
        if (slot !== undefined && staysInPlace(canyonAt(slot), canyon)) {
          updateRow(table, slot, canyon);
        } else {
          drop(canyon.id);
          add(canyon);
        }
      }
    },
    remove(ids) {
      for (const id of ids) drop(id);
    },
    regions() {
      putInOrder();
      return regionsInUse(table);
    },
    search(filter, { ids, limit = Number.POSITIVE_INFINITY } = {}) {
      putInOrder();
      const sieve = sieveOf(table, filter, ids);
      const sortKey = sortKeyOf(table, filter);
      const query = filter.q?.trim();
      const candidates = query ? null : candidatesOf(table, filter);
      if (!query && !sortKey && !candidates) return firstByName(table, sieve, limit);
      if (query) indexSome(Number.POSITIVE_INFINITY);
      const { slots, keys } = query
        ? findWords(table, words, query)
        : { slots: candidates ?? table.order, keys: null };
      const kept = sieve(slots);
      const ranking = createRanking(table, Math.min(limit, kept.length));
      if (sortKey) for (const slot of kept) ranking.add(sortKey(slot), slot);
      else if (!keys || filter.sort === "name") for (const slot of kept) ranking.add(0, slot);
      else {
        for (let at = 0, next = 0; next < kept.length; at++)
          if (slots[at] === kept[next]) ranking.add(keys[at] as number, kept[next++] as number);
      }
      return ranking.best();
    },
  };
}
