/** `printed` text is never in San Francisco, the widest of the fonts that the table allows for. */
export type Font = { size: number; bold: boolean; printed?: boolean };

/** Widths in ems, no less than in Roboto, San Francisco or Arial. Real text is a few percent narrower. */
const WIDTHS = new Map<string, number>(
  (
    [
      [" \u00a0\u202f.,:;'’‘|ilIj", 0.28],
      ["!·ftr()[]/\\-", 0.37],
      ['"*°“”cksvxyz', 0.52],
      ["abdeghnopqu?_«»J", 0.57],
      ["0123456789+=<>×#$€ßEFLTZ", 0.63],
      ["ABKPRSVXY&~–", 0.68],
      ["CDGHNOQUw", 0.77],
      ["mM%", 0.88],
    ] as const
  ).flatMap(([letters, width]) => [...letters].map((letter) => [letter, width] as const)),
);
const BOLD = 1.08;
const PRINTED = 0.95;

function letterWidth(letter: string): number {
  const known = WIDTHS.get(letter) ?? WIDTHS.get(letter.normalize("NFD").charAt(0));
  // Other alphabets and ideographs fit a square; symbols and emoji can be wider.
  return known ?? (/[\u2190-\u2bff\ud800-\udfff]/.test(letter) ? 1.4 : 1.05);
}

export function textWidth(text: string, { size, bold, printed }: Font): number {
  let ems = 0;
  for (const letter of text) ems += letterWidth(letter);
  return ems * size * (bold ? BOLD : 1) * (printed ? PRINTED : 1);
}

/** Breaks text into lines no wider than `width`. A figure keeps its unit, and French punctuation its word. */
export function wrap(text: string, width: number, font: Font): string[] {
  return text.split(/\r\n?|\n/).flatMap((paragraph) => {
    const words = paragraph.match(/[^ \t]+(?: (?:m|ft|km|mi)[,.]?(?![^ \t]))?(?: [:;!?»](?![^ \t]))?/g) ?? [];
    const parts = words.flatMap((word) => cut(word, width, font));
    return pack(parts, " ", width, font);
  });
}

/** Breaks between phrases where it can, so that "no pool" is never read as "pool", and failing that at a comma. */
export function wrapPhrases(phrases: readonly string[], width: number, font: Font): string[] {
  return pack(phrases, " · ", width, font).flatMap((line) => {
    if (textWidth(line, font) <= width) return line;
    const clauses = line.replace(/, /g, ",\n").split("\n");
    return pack(clauses, " ", width, font).flatMap((part) => wrap(part, width, font));
  });
}

/** The text that fills the first `count` lines, and the rest of it. */
export function splitAfterLines(text: string, count: number, width: number, font: Font): [string, string] {
  let end = 0;
  for (const line of wrap(text, width, font).slice(0, Math.max(0, count))) {
    for (const word of line.split(" ")) end = text.indexOf(word, end) + word.length;
  }
  return [text.slice(0, end), text.slice(end).trim()];
}

function pack(parts: readonly string[], joint: string, width: number, font: Font): string[] {
  const gap = textWidth(joint, font);
  const lines: string[] = [];
  let line = "";
  let used = 0;
  for (const part of parts) {
    const needed = textWidth(part, font);
    const fits = line !== "" && used + gap + needed <= width;
    if (!fits && line !== "") lines.push(line);
    line = fits ? line + joint + part : part;
    used = fits ? used + gap + needed : needed;
  }
  return [...lines, line];
}

/** A word too long for any line, such as a link, is cut where the line ends. */
function cut(word: string, width: number, font: Font): string[] {
  if (textWidth(word, font) <= width) return [word];
  if (word.includes(" ")) return word.split(" ").flatMap((part) => cut(part, width, font));
  return pack([...word], "", width, font);
}
