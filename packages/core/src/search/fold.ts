/** Letters that Unicode does not split into a base and an accent, and marks typed for an apostrophe. */
const PLAIN: Record<string, string> = {
  ß: "ss",
  œ: "oe",
  æ: "ae",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ħ: "h",
  ı: "i",
  ς: "σ",
};
const JOINER = /[\p{Pd}'`´‘’ʻʼ′·]/u;
const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u3040-\u30ff\u3400-\u9fff\u{20000}-\u{3ffff}]/u;

// Unicode tables are slow on a phone, and a catalogue uses few characters.
const folded = new Map<string, string>();

function foldCharacter(character: string): string {
  if (JOINER.test(character)) return "-";
  return character
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, "")
    .replace(/./gsu, (base) => {
      if (!/[\p{L}\p{N}]/u.test(base)) return " ";
      return UNSPACED_SCRIPT.test(base) ? `-${base}-` : (PLAIN[base] ?? base);
    });
}

/**
 * Text without case, accents or punctuation. A hyphen stands wherever people may or may not type a gap:
 * for a dash, for an apostrophe, and between the characters of a script that has no spaces.
 */
export function fold(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9 ]/gu, (character) => {
    let plain = folded.get(character);
    if (plain === undefined) {
      plain = foldCharacter(character);
      if (folded.size < 10_000) folded.set(character, plain);
    }
    return plain;
  });
}

export function foldedWords(text: string): string[] {
  return fold(text).match(/[^ -]+/g) ?? [];
}
