import { expect, test } from "vitest";
import { splitAfterLines, textWidth, wrap, wrapPhrases } from "./wrap";

const font = { size: 14, bold: false };

test("a figure keeps its unit, and a line break is kept", () => {
  expect(wrap("then 25 m of rope\r\n\nand 3 minutes", textWidth("then 25 ", font), font)).toEqual([
    "then",
    "25 m of",
    "rope",
    "",
    "and 3",
    "minutes",
  ]);
});

test("French punctuation never starts a line", () => {
  expect(wrap("à gauche : 25 m ; fin", textWidth("à gauche ", font) + 1, font)).toEqual([
    "à",
    "gauche :",
    "25 m ; fin",
  ]);
});

test("text splits after whole lines, and a link that is cut there gains no space", () => {
  const width = textWidth("aaaaaaaa", font) + 1;
  expect(splitAfterLines("aa aa aaaa aa", 1, width, font)).toEqual(["aa aa", "aaaa aa"]);
  expect(splitAfterLines("a".repeat(20), 1, width, font)).toEqual(["a".repeat(8), "a".repeat(12)]);
  expect(splitAfterLines("aa aa", -1, width, font)).toEqual(["", "aa aa"]);
});

test("phrases stay whole", () => {
  const width = textWidth("Chain · left bank · no ", font);
  expect(wrapPhrases(["Chain", "left bank", "no pool"], width, font)).toEqual([
    "Chain · left bank",
    "no pool",
  ]);
  expect(wrapPhrases(["or downclimb, height unknown"], width, font)).toEqual([
    "or downclimb,",
    "height unknown",
  ]);
});

test("a word longer than a line is cut between characters, not inside one", () => {
  expect(wrap("😀😀😀", 40, font)).toEqual(["😀😀", "😀"]);
});
