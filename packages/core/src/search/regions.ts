import { foldedWords } from "./fold";
import type { Table } from "./table";

/** A canyon on a border names several regions, with commas between them. */
function regionKeys(region: string): string[] {
  return region.split(",").map((part) => foldedWords(part).join("") || part.trim());
}

/** The keys of each region by its number, and the regions that have each key. */
type Keys = { ofRegion: string[][]; regionsWith: Map<string, Set<number>> };

const keysByTable = new WeakMap<Table, Keys>();

/** Each region is folded once. */
function keysOf(table: Table): Keys {
  const keys: Keys = keysByTable.get(table) ?? { ofRegion: [], regionsWith: new Map() };
  keysByTable.set(table, keys);
  const { ofRegion, regionsWith } = keys;
  if (ofRegion.length === table.regionNumbers.size) return keys;
  for (const [region, number] of table.regionNumbers) {
    if (ofRegion[number]) continue;
    ofRegion[number] = region ? regionKeys(region) : [];
    for (const key of ofRegion[number]) regionsWith.set(key, (regionsWith.get(key) ?? new Set()).add(number));
  }
  return keys;
}

/** The numbers of the regions that name all that this one does. */
export function matchingRegions(table: Table, region: string): number[] {
  const { regionsWith } = keysOf(table);
  const [first = [], ...others] = regionKeys(region).map((key) => regionsWith.get(key));
  return [...first].filter((number) => others.every((numbers) => numbers?.has(number)));
}

export function inRegion(table: Table, region: string): (slot: number) => boolean {
  const wanted = new Set(matchingRegions(table, region));
  const { regions } = table;
  return (slot) => wanted.has(regions[slot] as number);
}

export function regionsInUse(table: Table): string[] {
  const keys = keysOf(table).ofRegion;
  const uses = keys.map(() => 0);
  for (const slot of table.order) (uses[table.regions[slot] as number] as number)++;
  const used = [...table.regionNumbers].flatMap(([region, number]) =>
    region && uses[number] ? { region, count: uses[number], key: String(keys[number]) } : [],
  );
  // Among the spellings of one region the commonest comes first, and is the one kept.
  return used
    .sort((a, b) =>
      a.key === b.key ? b.count - a.count || (a.region < b.region ? -1 : 1) : a.key < b.key ? -1 : 1,
    )
    .filter(({ key }, at, sorted) => key !== sorted[at - 1]?.key)
    .map(({ region }) => region);
}
