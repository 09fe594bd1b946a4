export type Font = { size: number; bold: boolean };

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

function letterWidth(letter: string): number {
  const known = WIDTHS.get(letter) ?? WIDTHS.get(letter.normalize("NFD").charAt(0));
  // Other alphabets and ideographs fit a square; symbols and emoji can be wider.
  return known ?? (/[\u2190-\u2bff\ud800-\udfff]/.test(letter) ? 1.4 : 1.05);
}

export function textWidth(text: string, { size, bold }: Font): number {
  let ems = 0;
  for (const letter of text) ems += letterWidth(letter);
  return ems * size * (bold ? BOLD : 1);
}

/** Breaks text into lines no wider than `width`. A figure keeps its unit. */
export function wrap(text: string, width: number, font: Font): string[] {
  return text.split(/\r\n?|\n/).flatMap((paragraph) => {
    const words = paragraph.match(/[^ \t]+(?: (?:m|ft|km|mi)[,.]?(?![^ \t]))?/g) ?? [];
    const parts = words.flatMap((word) => cut(word, width, font));
    return pack(parts, " ", width, font);
  });
}

/** Breaks between phrases where it can, so that "no pool" is never read as "pool". */
export function wrapPhrases(phrases: readonly string[], joint: string, width: number, font: Font): string[] {
  return pack(phrases, joint, width, font).flatMap((line) => wrap(line, width, font));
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
