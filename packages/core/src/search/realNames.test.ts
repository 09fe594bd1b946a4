import { readFileSync } from "node:fs";
import { join } from "node:path";
import { beforeAll, describe, expect, test } from "vitest";
import { summary } from "../testing/summaries";
import { createCatalogueIndex } from ".";

const data = process.env.TEST_DATA_DIR;

const TYPOS = {
  "left out": (word, at) => word.slice(0, at) + word.slice(at + 1),
  added: (word, at) => `${word.slice(0, at)}e${word.slice(at)}`,
  replaced: (word, at) => word.slice(0, at) + (word[at] === "a" ? "s" : "a") + word.slice(at + 1),
  swapped: (word, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
};

describe.skipIf(!data)("real names", () => {
  const index = createCatalogueIndex();
  let canyons = [];

  beforeAll(() => {
    const lines = readFileSync(join(data, "catalogue.jsonl"), "utf8").trim().split("\n");
    const rows = lines.map((line, at) => summary("", { ...JSON.parse(line), id: String(at) }));
    index.upsert(rows);
    const wordsOf = (name) =>
      name
        .normalize("NFD")
        .replace(/\p{M}/gu, "")
        .toLowerCase()
        .match(/\p{L}+|\d+/gu);
    const uses = new Map();
    for (const word of rows.flatMap(({ name }) => wordsOf(name))) uses.set(word, (uses.get(word) ?? 0) + 1);
    canyons = rows.map(({ id, name }) => {
      // People type one of a canyon's names, and its own word is the rarest in that one.
      const words = wordsOf(name.split(",")[0]);
      const long = words.filter((word) => word.length >= 4);
      const [own] = (long.length > 0 ? long : [...words]).sort((a, b) => uses.get(a) - uses.get(b));
      return { id, words, own };
    });
  });

  function shareInFirstFive(typed) {
    const found = canyons.filter((canyon, at) =>
      index.search({ q: typed(canyon, at) }, { limit: 5 }).some(({ id }) => id === canyon.id),
    );
    return found.length / canyons.length;
  }

  test("typed without accents, 99% are in the first five", () => {
    expect(shareInFirstFive(({ words }) => words.join(" "))).toBeGreaterThanOrEqual(0.99);
  });

  const slip = (typo, word, at) => (word.length > 1 ? typo(word, at % (word.length - 1)) : word);

  test.each(Object.entries(TYPOS))("with a letter %s in the canyon's own word, 95% are", (_, typo) => {
    const typed = ({ words, own }, at) =>
      words.map((word) => (word === own ? slip(typo, word, at) : word)).join(" ");
    expect(shareInFirstFive(typed)).toBeGreaterThanOrEqual(0.95);
  });

  test("with that word typed alone, and a typo of any kind in it, 95% are", () => {
    const typos = Object.values(TYPOS);
    const typed = ({ own }, at) => slip(typos[at % 4], own, at >> 2);
    expect(shareInFirstFive(typed)).toBeGreaterThanOrEqual(0.95);
  });
});
