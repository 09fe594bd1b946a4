import { expect, test } from "vitest";
import { canyonInput } from "../testing/canyons";
import { sampleObstacles } from "../testing/obstacles";
import { readerOf } from "../testing/reader";
import { sheetHtml } from "./sheet";

const factsOf = (text) => ({
  grade: text,
  figures: [{ name: text, value: text, detail: text }],
  rope: text,
  warnings: [text],
  facts: [text],
  edition: text,
  safety: text,
});
const sheet = (changes, text = "fact") => sheetHtml(canyonInput(changes), factsOf(text), readerOf());

test.each([0, 1, 30, 64, 300])("each of %i obstacles is printed once, in order", (count) => {
  const numbers = [...sheet({ obstacles: sampleObstacles(count) }).matchAll(/>(\d+) · /g)].map(([, number]) =>
    Number(number),
  );
  expect(numbers).toEqual(Array.from({ length: count }, (_, index) => index + 1));
});

test("a person's text stays text, wherever it goes", () => {
  const text = "</title></text><xss>";
  const long = text.repeat(20);
  const html = sheet(
    {
      name: text,
      region: text,
      descriptionMd: text,
      pois: [{ kind: "other", name: text, position: { lat: 1, lng: 2 } }],
      obstacles: [{ type: "swim", note: text, escapeRoute: true, escapeNote: long }],
    },
    text,
  );
  expect(html).not.toContain("<xss");
  expect(html).toContain("&lt;xss&gt;");
});

test("a note too long for a column is printed whole with the running text", () => {
  const note = "Traverse left on the ledge. ".repeat(70).trim();
  const html = sheet({ obstacles: [{ type: "walk" }, { type: "rappel", heightM: 9, note }] });
  expect(html).toContain(`<b>2.</b> Rappel 9 m. ${note}`);
  expect(html).toContain("See note 2.");
});

test("coordinates are printed, or said to be unknown, and a forbidden drop heads the sheet", () => {
  const html = sheet({ end: null, obstacles: sampleObstacles(25) });
  expect(html).toContain("Start<b>44.11000, 7.10500</b>");
  expect(html).toContain("End<b>unknown</b>");
  expect(html).toMatch(/class="warning">Do not descend no.\s25. Leave by the escape below no.\s24./);
});
