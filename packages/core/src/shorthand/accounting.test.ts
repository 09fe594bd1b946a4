import fc from "fast-check";
import { expect, test } from "vitest";
import { MAX_OBSTACLES, obstacleInputSchema } from "../canyon/obstacle";
import { leftUnread, parseShorthand, toggleVouched } from ".";

// Each # becomes a number, and each § a word, found nowhere else in the text.
const PIECES = [
  ..."C#|C #m|R#m|R1 #m|R2: #ft|rappel de # m|cascade #m|S#|J#|T#|SL#|D#|DC#|saut #m|#m jump".split("|"),
  ..."#m|# m|#ft|#|# min|marche #m|nage|swim|slide|rappel|x2|2x|corde #m|E#|C#-#|~#m|§|§ §|de|la|:".split(
    "|",
  ),
  ..."beau|grande|two|rappels|#m + #m|bief|exit|left|environ|drop|plus loin|Hauteur\tCorde|\t#".split("|"),
  ..."RG|TR|chaîne|2 bolts|MC|MC #m|siphon|échappatoire|deep pool|ne pas sauter|pas|possible|avant".split(
    "|",
  ),
];
const SEPARATORS = [
  " ",
  " ",
  " ",
  ", ",
  "; ",
  "\n",
  "\n",
  " / ",
  " + ",
  " ou ",
  " puis ",
  " (",
  ") ",
  " = ",
  " - ",
];
/** The words that fill a field, with how that shows. */
const KEYWORDS = {
  RG: ({ bank, escapeBank }) => bank === "left" || escapeBank === "left",
  chaîne: ({ anchor }) => anchor === "chain",
  "2 bolts": ({ anchor }) => anchor === "double_bolt" || anchor === "chain",
  MC: ({ handline }) => handline,
  échappatoire: ({ escapeRoute }) => escapeRoute,
  avant: ({ escapeAt }) => escapeAt === "above",
  nage: ({ type, alternatives }) => [{ type }, ...alternatives].some((way) => way.type === "swim"),
  beau: () => false,
  grande: () => false,
  siphon: () => false,
  possible: () => false,
  pas: () => false,
};

const notation = fc.constantFrom("fr", "en");
const notebook = fc
  .array(fc.tuple(fc.constantFrom(...PIECES), fc.constantFrom(...SEPARATORS)), {
    minLength: 1,
    maxLength: 10,
  })
  .map((parts) => {
    const numbers = [];
    const words = [];
    const text = parts
      .flat()
      .join("")
      // With a decimal, a number is neither a rank nor a list number, and far enough from the last not to round to it.
      .replace(/#/g, () =>
        numbers[numbers.push(Number((3.1 * 1.12 ** numbers.length).toFixed(1)) + 0.01) - 1].toFixed(2),
      )
      .replace(/§/g, () => words[words.push(`zz${String.fromCharCode(97 + words.length)}z`) - 1]);
    return { text, numbers, words };
  });

test("every number and word ends up in a field, a note or unread", () => {
  fc.assert(
    fc.property(notebook, notation, ({ text, numbers, words }, notation) => {
      const { obstacles, unread } = parseShorthand(text, notation);
      const quoted = [...obstacles.flatMap(({ note, escapeNote }) => [note, escapeNote]), ...unread].join(
        "\n",
      );
      const figures = obstacles.flatMap((obstacle) => [
        obstacle.distanceFromPrevM,
        ...[obstacle, ...obstacle.alternatives].map(({ heightM }) => heightM),
      ]);
      const inField = (number) =>
        figures.some(
          (figure) => Math.abs(figure - number) < 0.001 || Math.abs(figure - number * 0.3048) < 0.051,
        );
      expect(numbers.filter((number) => !inField(number) && !quoted.includes(number.toFixed(2)))).toEqual([]);
      expect(words.filter((word) => !quoted.includes(word))).toEqual([]);
      for (const [word, shows] of Object.entries(KEYWORDS)) {
        if (text.includes(word)) expect(quoted.includes(word) || obstacles.some(shows), word).toBe(true);
      }
    }),
    { seed: 3, numRuns: 2000 },
  );
});

test("what was left unread adds no obstacle by being read again", () => {
  const { unread } = parseShorthand("Canyon du Riou\nC8, beau saut de 8 m", "fr");
  expect(leftUnread(unread, "fr")).toBe("Canyon du Riou\n?? beau saut de 8 m");
  fc.assert(
    fc.property(notebook, notation, ({ text }, notation) => {
      const left = leftUnread(parseShorthand(text, notation).unread, notation);
      expect(parseShorthand(left, notation).obstacles).toEqual([]);
    }),
    { seed: 6, numRuns: 500 },
  );
});

test("one answer takes a doubted way down, and no other", () => {
  let answered = 0;
  fc.assert(
    fc.property(notebook, notation, ({ text }, notation) => {
      const { doubts } = parseShorthand(text, notation);
      doubts.forEach((doubt, at) => {
        const after = parseShorthand(toggleVouched(text, doubt), notation);
        expect(after.doubts.map(({ vouched }) => vouched)).toEqual(doubts.map((_, other) => other === at));
        answered += 1;
      });
    }),
    { seed: 7, numRuns: 600 },
  );
  expect(answered).toBeGreaterThan(30);
});

test("any text gives obstacles that can be saved", () => {
  const scraps = [
    ..."CRSTJDm0159.,;/()-+=x?' \n\0\ud800😀",
    "ou",
    "MC",
    "ft",
    "échap",
    "1e999",
    "9".repeat(40),
  ];
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...scraps), maxLength: 40, size: "max" }),
      notation,
      (text, notation) => {
        const { obstacles, competing } = parseShorthand(text, notation);
        expect(obstacleInputSchema.array().parse(obstacles)).toEqual(obstacles);
        for (const { index, heightsM } of competing) {
          expect(obstacles[index].heightM).toBeNull();
          for (const heightM of heightsM) obstacleInputSchema.parse({ type: "rappel", heightM });
        }
      },
    ),
    { seed: 4, numRuns: 1500 },
  );
});

test("what passes a limit is handed back", () => {
  const many = parseShorthand(`${"C5\n".repeat(MAX_OBSTACLES)}C45 RG`, "fr");
  expect([many.obstacles.length, many.unread]).toEqual([MAX_OBSTACLES, ["C45 RG"]]);
  for (const text of [`C12 ${"joli ".repeat(500)}fin`, "(".repeat(200_000)]) {
    expect(parseShorthand(text, "fr")).toEqual({
      obstacles: [],
      unread: [text],
      doubts: [],
      notUnderstood: [text],
      competing: [],
    });
  }
});
