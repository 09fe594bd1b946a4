import type { Token } from "./tokenizer";

/** A line that starts with it is left unread, whatever it says. */
export const SET_ASIDE = "??";

/** One word that stands for them all, and that means nothing. */
export function asPlainWord(tokens: readonly Token[]): Token {
  return { ...(tokens[0] as Token), kind: "word", key: "", end: (tokens.at(-1) as Token).end };
}

export function withoutSetAside(text: string, lines: readonly Token[][]): Token[][] {
  return lines.map((line) =>
    line[0] && text.startsWith(SET_ASIDE, line[0].start) ? [asPlainWord(line)] : line,
  );
}
