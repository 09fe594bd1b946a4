import { expect, test } from "vitest";
import { canyonInput } from "../testing/canyons";
import { fullCanyon } from "../testing/fullCanyon";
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

/** The topo's pieces, one to a side, and the size in points of its words and of the description. */
function settingOf(html) {
  const [, drawn, box] = html.match(
    /class="columns"><svg width="([\d.]+)" height="[\d.]+" viewBox="0 0 (\d+)/,
  );
  const sizes = [...html.matchAll(/<div style="font-size:([\d.]+)px/g)].map(([, size]) => size * 0.75);
  return {
    pieces: html.match(/class="topo"/g).length,
    topoPt: 13.5 * (drawn / box) * 0.75,
    textPt: sizes[0],
  };
}

test("a small canyon is drawn large, and a full one of 30 obstacles keeps its topo on one side", () => {
  expect(settingOf(sheet(fullCanyon(1, "en", 500))).topoPt).toBeGreaterThan(13);
  expect(settingOf(sheet(fullCanyon(8, "en", 1500))).topoPt).toBeGreaterThan(8.5);
  const french = sheetHtml(canyonInput(fullCanyon(30, "fr")), factsOf("fait"), readerOf("fr"));
  expect(settingOf(french).pieces).toBe(1);
});

test.each([30, 64, 300])("no note of %i obstacles is lost, or set under 7 pt, to save paper", (count) => {
  const canyon = fullCanyon(count, "fr");
  const html = sheet(canyon);
  const { topoPt, textPt } = settingOf(html);
  expect(Math.min(topoPt, textPt)).toBeGreaterThan(6.99);
  const squeeze = (text) => text.replace(/\s/g, "");
  const rows = html.split("<g ").map((row) => squeeze(row.replace(/<[^>]*>/g, "")));
  const missing = canyon.obstacles.filter(({ note, escapeNote }, index) => {
    const row = rows.find((text) => new RegExp(`(?<!\\d)${index + 1}·\\p{Lu}`, "u").test(text));
    return !row.includes(squeeze(note)) || !row.includes(squeeze(escapeNote ?? ""));
  });
  expect(missing).toEqual([]);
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
  expect(html).toContain(`<b>2.</b> Rappel 9\u00a0m. ${note}`);
  expect(html).toContain("See note 2.");
});

test("coordinates are printed, or said to be unknown, and a forbidden drop heads the sheet", () => {
  const html = sheet({ end: null, obstacles: sampleObstacles(25) });
  expect(html).toContain("Start<b>44.11000, 7.10500</b>");
  expect(html).toContain("End<b>unknown</b>");
  expect(html).toMatch(/class="warnings".*<p>Do not descend no.\s25. Leave by the escape below no.\s24./);
});
