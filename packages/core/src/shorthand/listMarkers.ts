import { lengthUnitNamed } from "../entry/number";
import type { Token } from "./tokenizer";

// Any other mark may mean something, as a no-entry sign does.
const BULLET = /^(->|[-+*#>|=_.,;"•◦‣⁃·▪▫■□●○►▶➤➜✓✔\uf0b7\uf0a7])$/;
const LIST_NUMBER = /^\d{1,3}$/;
const AFTER_NUMBER = /^[-.):/|,;]$/;

/** Lines without their bullets and list numbers, which say only what the order already does. */
export function withoutListMarkers(lines: readonly Token[][]): Token[][] {
  let count = 0;

  /** How many tokens a list number takes here. */
  function numberAt(tokens: readonly Token[], at: number, startsLine: boolean): number {
    const [number, mark, next] = [tokens[at], tokens[at + 1], tokens[at + 2]];
    if (!number || !mark || !LIST_NUMBER.test(number.key)) return 0;
    const counts =
      Number(number.key) === count + 1 || (startsLine && /^[#°]$/.test(tokens[at - 1]?.key ?? ""));
    // "10-12m" is a range.
    const marked =
      AFTER_NUMBER.test(mark.key) && next !== undefined && !(next.glued && next.kind === "number");
    if (!startsLine) {
      // Inside a line, the 2 of "C 2. C5" is a height.
      const previous = tokens[at - 1] as Token;
      const free = !number.glued && (previous.kind !== "word" || previous.key.length > 1);
      if (!(free && count > 0 && counts && marked && mark.glued && /^[.)]$/.test(mark.key))) return 0;
    } else if (marked) {
      // The 25 of "25, RG" is a height whose obstacle is on the line above.
      const beforeCode = next.kind === "word" && tokens[at + 3]?.kind === "number";
      if (!(counts || beforeCode || /^[.)]$/.test(mark.key))) return 0;
    } else {
      const beforeCode = mark.kind === "word" && !mark.glued && next?.kind === "number" && mark.key !== "x";
      if (!(counts && beforeCode && !lengthUnitNamed(mark.key))) return 0;
    }
    count = Number(number.key);
    return marked ? 2 : 1;
  }

  return lines.map((tokens) => {
    let start = tokens.findIndex(({ key }) => !BULLET.test(key));
    if (start < 0) return [];
    if (tokens[start]?.key === "n" && tokens[start + 1]?.key === "°") start += 2;
    if (tokens[start]?.key === "(" && tokens[start + 2]?.key === ")" && tokens[start + 1]?.kind === "number")
      start += 1;
    if (/^[a-z]$/.test(tokens[start]?.key ?? "") && tokens[start + 1]?.key === ")") start += 2;
    const kept: Token[] = [];
    for (let at = start; at < tokens.length; ) {
      const skipped = numberAt(tokens, at, at === start);
      const token = tokens[at + Math.max(0, skipped - 1)] as Token;
      if (skipped === 0) kept.push(token);
      else if (at > start) kept.push({ ...token, key: ";" });
      at += skipped || 1;
    }
    return kept;
  });
}
