import { expect, test } from "vitest";
import { textWidth, wrap, wrapPhrases } from "./wrap";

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

test("phrases stay whole", () => {
  const width = textWidth("Chain · left bank · no ", font);
  expect(wrapPhrases(["Chain", "left bank", "no pool"], " · ", width, font)).toEqual([
    "Chain · left bank",
    "no pool",
  ]);
});

test("a word longer than a line is cut between characters, not inside one", () => {
  expect(wrap("😀😀😀", 40, font)).toEqual(["😀😀", "😀"]);
});
