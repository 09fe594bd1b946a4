import { expect, test } from "vitest";
import { parseShorthand, toggleVouched, withAnswers } from ".";

const read = (text) => parseShorthand(text, "fr");
const takeFirst = (text) => toggleVouched(text, read(text).doubts[0]);

test.each([
  ["S8 viser le centre", "S8 viser le centre [ok]", "viser le centre"],
  ["S8 (tronc), T2", "S8 (tronc) [ok], T2", "tronc"],
  ["2. S8 pas si haut.", "2. S8 pas si haut [ok].", "pas si haut"],
  ["S8 superbe, 4 m d'eau", "S8 superbe, 4 m d'eau [ok]", "superbe, 4 m d'eau"],
  [
    "S8\nviser le centre, bras serrés",
    "S8\nviser le centre, bras serrés [ok]",
    "viser le centre, bras serrés",
  ],
  ["Sauts interdits ici\nS8", "Sauts interdits ici\nS8 [ok]", "Sauts interdits ici"],
])("%j is taken in its place with its remark, and can be given back", (line, marked, note) => {
  const around = (text) => `C12\nmarche\nMC\nC5\nPont romain\n${text}\nC20`;
  const taken = takeFirst(around(line));
  expect(taken).toBe(around(marked));
  const { obstacles, doubts } = read(taken);
  expect(obstacles[3]).toMatchObject({ type: "jump", note: expect.stringContaining(note) });
  expect(doubts).toMatchObject([{ vouched: true }]);
  expect(takeFirst(taken)).toBe(around(line));
});

test("a doubt is told apart from what is not understood, and brings its distance with it", () => {
  const text = "Canyon du Riou\nC12\n200 m\nS8 tronc\nC10/S10 gravier\nS80 énorme";
  expect(read(text)).toMatchObject({
    doubts: [{ text: "S8 tronc" }, { text: "C10/S10 gravier" }],
    notUnderstood: ["Canyon du Riou", "S80 énorme"],
  });
  expect(read(takeFirst(text)).obstacles[1]).toMatchObject({ heightM: 8, distanceFromPrevM: 200 });
});

test.each(["calata 15 m", "?? C15"])(
  "taking a jump does not sink the next line, %j, into its note",
  (next) => {
    expect(read(`S8\n${next}`).doubts).toMatchObject([{ text: `S8\n${next}` }]);
    expect(read(takeFirst(`S8\n${next}`))).toMatchObject({
      obstacles: [{ note: "" }],
      notUnderstood: [next],
    });
  },
);

test("an answer holds after other answers, but not after the text has moved", () => {
  const text = "S8 tronc\nS4 gravier";
  const [first, second] = read(text).doubts;
  expect([first, second].reduce(toggleVouched, text)).toBe("S8 tronc [ok]\nS4 gravier [ok]");
  const undone = [first, second, first].reduce(toggleVouched, text);
  expect(withAnswers(undone, [first, second])).toMatchObject([{ vouched: false }, { vouched: true }]);
  expect(toggleVouched(`S9 sable\n${text}`, first)).toBe(`S9 sable\n${text}`);
});
