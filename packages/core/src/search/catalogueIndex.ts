import type { CanyonSummary } from "../canyon/summary";
import { criteriaOf, regionKeys } from "./criteria";
import type { CanyonFilter } from "./filter";
import { foldedWords } from "./fold";
import { type Entry, mergeByName } from "./nameOrder";
import { createRanking, LAST, sortKeyOf } from "./order";
import { createWordIndex, queryWords } from "./wordIndex";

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

export function createCatalogueIndex(): CatalogueIndex {
  const byId = new Map<string, Entry>();
  /** In order of arrival, as the word index numbers them. Removed entries stay until they are the majority. */
  let slots: Entry[] = [];
  let words = createWordIndex();
  let ordered: Entry[] = [];
  /** Null while `ordered` is up to date. */
  let unordered: Entry[] | null = null;

  function byName(): Entry[] {
    if (unordered) ordered = mergeByName(ordered, unordered);
    unordered = null;
    return ordered;
  }

  function drop(id: string): void {
    const entry = byId.get(id);
    if (!entry) return;
    entry.removed = true;
    byId.delete(id);
    unordered ??= [];
    if (slots.length > 2 * byId.size) {
      slots = slots.filter(({ removed }) => !removed);
      words = createWordIndex();
    }
  }

  function indexSome(count: number): number {
    for (const { canyon } of slots.slice(words.size, words.size + count))
      words.add(canyon.name, canyon.region);
    return slots.length - words.size;
  }

  /** Best first by key. Typos are considered only when no canyon has every word as it was typed. */
  function matching(typed: readonly string[]): { entries: Entry[]; keys: number[] } {
    indexSome(slots.length);
    const phrase = typed.join(" ");
    let entries: Entry[] = [];
    let keys: number[] = [];
    let anyWhole = false;
    const found = (slot: number, score: number, whole: boolean): void => {
      const entry = slots[slot] as Entry;
      if (entry.removed) return;
      anyWhole ||= whole;
      entries.push(entry);
      // Among equal matches, the name with the least else in it.
      keys.push(entry.key === phrase ? 0 : LAST - score * 256 + Math.min(entry.key.length, 255));
    };
    words.match(typed, false, found);
    if (!anyWhole) {
      entries = [];
      keys = [];
      words.match(typed, true, found);
    }
    return { entries, keys };
  }

  return {
    get size() {
      return byId.size;
    },
    get: (id) => byId.get(id)?.canyon,
    indexSome,
    upsert(summaries) {
      for (const canyon of summaries) {
        const known = byId.get(canyon.id);
        if (known?.canyon.name === canyon.name && known.canyon.region === canyon.region) {
          known.canyon = canyon;
          continue;
        }
        drop(canyon.id);
        const entry = { canyon, key: foldedWords(canyon.name).join(" "), rank: 0, removed: false };
        byId.set(canyon.id, entry);
        slots.push(entry);
        unordered ??= [];
        unordered.push(entry);
      }
    },
    remove(ids) {
      for (const id of ids) drop(id);
    },
    regions() {
      const uses = new Map<string, number>();
      for (const { canyon } of byName()) {
        if (canyon.region) uses.set(canyon.region, (uses.get(canyon.region) ?? 0) + 1);
      }
      // The commonest spelling comes last, and so stays.
      const rarestFirst = [...uses].sort(([a, aUses], [b, bUses]) => aUses - bUses || (a < b ? -1 : 1));
      const spellings = new Map(rarestFirst.map(([region]) => [regionKeys(region).join(), region]));
      return [...spellings].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, region]) => region);
    },
    search(filter, { ids, limit = Number.POSITIVE_INFINITY } = {}) {
      const all = byName();
      const criteria = criteriaOf(filter);
      if (ids) criteria.unshift(({ id }) => ids.has(id));
      const passes = criteria.reduce(
        (before, next) => (canyon) => before(canyon) && next(canyon),
        () => true,
      );
      const sortKey = sortKeyOf(filter);
      const typed = queryWords(filter.q ?? "");
      const matches = filter.q?.trim() ? matching(typed) : null;
      if (!matches && !sortKey) {
        const listed: CanyonSummary[] = [];
        for (let rank = 0; rank < all.length && listed.length < limit; rank++) {
          const { canyon } = all[rank] as Entry;
          if (passes(canyon)) listed.push(canyon);
        }
        return listed;
      }
      const ranking = createRanking(Math.min(limit, all.length));
      const matchKeys = filter.sort === "name" ? undefined : matches?.keys;
      (matches?.entries ?? all).forEach(({ canyon, rank }, at) => {
        if (passes(canyon)) ranking.add(sortKey ? sortKey(canyon) : (matchKeys?.[at] ?? 0), rank);
      });
      return ranking.ranks().map((rank) => (all[rank] as Entry).canyon);
    },
  };
}
