import { foldedWords } from "./fold";
import type { Table } from "./table";

/** A canyon on a border names several regions, with commas between them. */
function regionKeys(region: string): string[] {
  return region.split(",").map((part) => foldedWords(part).join("") || part.trim());
}

const keysByTable = new WeakMap<Table, string[][]>();

/** The keys of each region, by its number. Each is folded once. */
function keysOf(table: Table): string[][] {
  const keys = keysByTable.get(table) ?? [];
  keysByTable.set(table, keys);
  if (keys.length < table.regionNumbers.size) {
    for (const [region, number] of table.regionNumbers) keys[number] ??= region ? regionKeys(region) : [];
  }
  return keys;
}

export function inRegion(table: Table, region: string): (slot: number) => boolean {
  const wanted = regionKeys(region);
  const passes = keysOf(table).map((own) => wanted.every((key) => own.includes(key)));
  const { regions } = table;
  return (slot) => passes[regions[slot] as number] as boolean;
}

export function regionsInUse(table: Table): string[] {
  const keys = keysOf(table);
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
