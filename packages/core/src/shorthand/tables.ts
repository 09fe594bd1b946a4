import { asPlainWord } from "./setAside";
import type { Token } from "./tokenizer";
import type { Notation } from "./vocabulary";

/** `divider` is the ";" or "|" before it. */
type Cell = { tokens: Token[]; divider?: Token };

const TITLES = {
  height: /^(hauteur|haut|h|height|ht|length|drop)?( ?(en|in|\())? ?(m|metres|meters|ft|feet|pieds)?( \))?$/,
  rank: /^(#|n °|no|num|numero|ordre|order|)$/,
  rappelRank: /^(r|rap|rappel|abseil|pitch)( #)?$/,
  words: /^(type|obstacle|nom|name|rive|bank|side|amarrage|anchor|remarque|note|comment|commentaire)s?$/,
};
type Column = keyof typeof TITLES | "unknown";
type Table = { columns: Column[]; unit: string | undefined };

/** Cells between tabs, semicolons or bars. Empty ones count, since columns are known by their place. */
function cellsOf(text: string, tokens: readonly Token[]): Cell[] {
  const cells: Cell[] = [{ tokens: [] }];
  let end = tokens[0]?.start ?? 0;
  while (text[end - 1] === "\t" || text[end - 1] === " ") end -= 1;
  for (const token of tokens) {
    for (const character of text.slice(end, token.start)) if (character === "\t") cells.push({ tokens: [] });
    if (token.key === ";" || token.key === "|") cells.push({ tokens: [], divider: token });
    else cells.at(-1)?.tokens.push(token);
    end = token.end;
  }
  return cells;
}

/** The table that a row of titles begins. It needs a column of heights. */
function tableOf(cells: readonly Cell[], notation: Notation): Table | undefined {
  if (cells.length < 2 || cells.some(({ tokens }) => tokens.some(({ kind }) => kind === "number")))
    return undefined;
  const titles = cells.map(({ tokens }) =>
    tokens
      .map(({ key }) => key)
      .join(" ")
      .replace(/ \.$/, ""),
  );
  const heights = titles.filter((title) => title && TITLES.height.test(title));
  // "Drop" may head the ranks as well as the heights.
  const height = heights.find((title) => title !== "drop") ?? heights[0];
  if (!height) return undefined;
  const columnOf = (title: string): Column =>
    (["rank", "rappelRank", "words"] as const).find((column) => TITLES[column].test(title)) ?? "unknown";
  const inMetres = notation === "fr" || /\b(m|metres|meters)\b/.test(height);
  return {
    columns: titles.map((title) => (title === height ? "height" : columnOf(title))),
    unit: /\b(ft|feet|pieds)\b/.test(height) ? "ft" : inMetres ? "m" : undefined,
  };
}

function readCell({ tokens }: Cell, column: Column, unit: Table["unit"]): Token[] {
  const [first, second] = tokens;
  if (first?.kind !== "number") return tokens;
  if (column === "unknown") return [asPlainWord(tokens)];
  if (second) return tokens;
  if (column === "rank") return [];
  if (column === "rappelRank") return [{ ...first, kind: "word", key: "rappel" }];
  if (column === "words" || !unit) return tokens;
  return [first, { ...first, kind: "word", key: unit }];
}

function readRow(cells: readonly Cell[], { columns, unit }: Table): Token[] {
  const height = columns.indexOf("height");
  // A height must not be parted from its name, on whichever side that is.
  const joined = columns.slice(0, height).every((column) => column === "rank") ? height + 1 : height;
  return cells.flatMap((cell, at) => [
    ...(cell.divider && at !== joined ? [cell.divider] : []),
    ...readCell(cell, columns[at] ?? "words", unit),
  ]);
}

/**
 * Rows pasted from a spreadsheet, as ordinary lines. Heights take the unit in their column's title. A number under
 * an unknown title, such as a rope's length, goes to the note, and the titles then come back as unread.
 */
export function withoutTables(text: string, lines: readonly Token[][], notation: Notation): Token[][] {
  let table: Table | undefined;
  return lines.map((tokens) => {
    const cells = cellsOf(text, tokens);
    const begun = tableOf(cells, notation);
    if (!begun) return table && cells.length > 1 ? readRow(cells, table) : tokens;
    table = begun;
    return table.columns.includes("unknown") ? [asPlainWord(tokens)] : [];
  });
}
