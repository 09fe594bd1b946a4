import { Marked, type MarkedToken, type Token, type Tokens } from "marked";

const none = (): undefined => undefined;

const markdown = new Marked({
  gfm: true,
  // People end lines with Enter, and expect to see them so.
  breaks: true,
  // Raw HTML stays text, and so does "[R3]: 25m", which would define a link and vanish.
  tokenizer: { html: none, tag: none, def: none },
});

/** Deeper than this there is no width left to indent, and native views overflow their stack. */
const MAX_DEPTH = 8;
/** More would not fit a phone, or a column of the sheet. */
const MAX_TABLE_COLUMNS = 10;
const NESTING = ["blockquote", "list", "strong", "em", "del"];
const BLOCKS = ["blockquote", "list", "table", "code"];

function asTyped({ type, raw }: Pick<Token, "type" | "raw">): MarkedToken {
  return BLOCKS.includes(type) ? { type: "code", raw, text: raw.trim() } : { type: "escape", raw, text: raw };
}

/** Markdown drops the cells of a row that has more than the titles. */
function fitsItsColumns({ header, raw }: Tokens.Table): boolean {
  const cellsIn = (row: string): number => row.replace(/\\\||^\s*\||\|\s*$/g, "").split("|").length;
  return header.length <= MAX_TABLE_COLUMNS && raw.split("\n").every((row) => cellsIn(row) <= header.length);
}

/** Whether formatting it would hide or change something that the author typed. */
function misleads(token: MarkedToken): boolean {
  switch (token.type) {
    case "strong":
    case "em":
      // "2*30 m or 2*40 m" is a product, and must not read as 230 m.
      return /^\*\d.*\d\*$/s.test(token.raw);
    case "del":
      // "~10 m, then ~20 m" means roughly, and must not strike a height out.
      return !token.raw.startsWith("~~");
    case "link":
      // "[R4](25m)" leads nowhere.
      return !/^https?:\/\//i.test(token.href) || Boolean(token.title);
    case "code":
      return Boolean(token.lang);
    case "table":
      return !fitsItsColumns(token);
    default:
      return false;
  }
}

function faithful(tokens: Token[], depth: number): MarkedToken[] {
  return (tokens as MarkedToken[]).map((token) => {
    const isTooDeep = depth > MAX_DEPTH && NESTING.includes(token.type);
    if (isTooDeep || misleads(token)) return asTyped(token);
    const parents =
      token.type === "list"
        ? token.items
        : token.type === "table"
          ? [token.header, ...token.rows].flat()
          : [token];
    for (const parent of parents)
      if ("tokens" in parent && parent.tokens) parent.tokens = faithful(parent.tokens, depth + 1);
    return token;
  });
}

/** A description's Markdown, for the screen and the sheet alike. Every link in it is http(s), and nothing is HTML. */
export function readDescription(source: string): MarkedToken[] {
  try {
    return faithful(markdown.lexer(source), 0);
  } catch {
    // Thousands of nested quotes or lists overflow the stack.
    return [asTyped({ type: "code", raw: source })];
  }
}
