import { fold } from "../search/fold";

/** A stretch of the text, so that notes can quote it as it was typed. */
export type Span = { start: number; end: number };

export type Token = Span & {
  kind: "word" | "number" | "mark";
  /** Without case or accents. */
  key: string;
  /** No space parts it from the token before. */
  glued: boolean;
};

// A word keeps the apostrophe of an elision, so that the "d" of "d'eau" is not a downclimb.
// The "x" of "2xC10" is a word of its own.
const TOKEN =
  /(\d+(?:[.,]\d+)*)|((?<=\d ?)[xX](?=\p{L}{1,2}\d)|\p{L}[\p{L}\p{M}]*(?:['’](?=\p{L}|$))?)|[-=]+>|\S/gu;
const LINE = /[^\n\r\v\f\u0085\u2028\u2029]+/g;
// A joiner between emoji, or between letters of other scripts, changes what is seen.
const INVISIBLE = /(?!(?<=[^\0-\u02ff])(?:\u200c|\u200d))\p{Cf}|\ufe0f/gu;
const SAME_MARK: Record<string, string> = {
  // The frame of a keycap emoji, which makes its digit a list number.
  "\u20e3": ")",
  "«": '"',
  "»": '"',
  "“": '"',
  "”": '"',
  "″": '"',
  "’": "'",
  "′": "'",
  "‘": "'",
  "´": "'",
  "×": "x",
  "≈": "~",
};

/** Without what cannot be seen or stored, and with full-width digits and letters as ordinary ones. */
export function visibleText(text: string): string {
  return text
    .replace(INVISIBLE, "")
    .replace(/[\0\p{Cs}]/gu, " ")
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize("NFKC"));
}

function keyOf(text: string, kind: Token["kind"]): string {
  if (kind === "word") return fold(text);
  if (/^[-=]+>$|^[→⇒↓⇓⇨⟶⟹⬇⮕\u2794\u2799-\u27be]$/.test(text)) return "->";
  return /^[\p{Pd}−]$/u.test(text) ? "-" : (SAME_MARK[text] ?? text);
}

/** The tokens of each line. */
export function tokenize(text: string): Token[][] {
  return [...text.matchAll(LINE)].map((line) => {
    let previousEnd = -1;
    return [...line[0].matchAll(TOKEN)].map(({ 0: typed, 1: number, 2: word, index }): Token => {
      const kind = number ? "number" : word ? "word" : "mark";
      const start = line.index + index;
      const glued = start === previousEnd;
      previousEnd = start + typed.length;
      return { kind, key: keyOf(typed, kind), start, end: previousEnd, glued };
    });
  });
}
