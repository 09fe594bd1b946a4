import fc from "fast-check";
import { expect, test } from "vitest";
import {
  ALTERNATIVE_TYPES,
  ANCHORS,
  BANKS,
  ESCAPE_LEVELS,
  HAZARDS,
  OBSTACLE_TYPES,
  POOLS,
} from "../canyon/obstacle";
import { obstacle, sampleObstacles } from "../testing/obstacles";
import { readerOf } from "../testing/reader";
import { layoutTopo } from "./layout";
import { describeObstacles } from "./words";
import { textWidth } from "./wrap";

const readers = [readerOf("en"), readerOf("fr"), readerOf("fr", "imperial")];

function lay(obstacles, options = {}, reader = readers[0]) {
  const rows = layoutTopo(obstacles, describeObstacles(obstacles, reader), {
    t: reader.t,
    width: 360,
    ...options,
  });
  return rows.map((row) => ({ ...row, ...row.draw() }));
}

const pointsOf = ({ d }) =>
  [...d.matchAll(/[ML](-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => [Number(x), Number(y)]);
const faceOf = (row) => row.shapes.find(({ stroke, width }) => stroke === "edge" && width > 2);
const ends = (shape) => [pointsOf(shape)[0], pointsOf(shape).at(-1)];
const fallOf = (row) => ends(faceOf(row))[1][1] - ends(faceOf(row))[0][1];
const squeeze = (text) => text.replace(/[\s·]/g, "");
const textOf = (row) => squeeze(row.labels.flatMap(({ lines }) => lines).join(""));

const maybe = (values) => fc.constantFrom(null, ...values);
const height = fc.option(fc.integer({ min: 0, max: 4000 }).map((tenths) => tenths / 10));
const token = fc.constantFrom(
  "Désescalade",
  "à",
  "25 m",
  "WWWW",
  "\n",
  "峡谷",
  "😀",
  `https://x.test/${"w".repeat(60)}`,
);
const note = fc.oneof(
  { weight: 12, arbitrary: fc.constant("") },
  { weight: 6, arbitrary: fc.array(token).map((tokens) => tokens.join(" ")) },
  { weight: 1, arbitrary: fc.constant("Relais très arrosé. ".repeat(100)) },
);
const anyObstacle = fc
  .record({
    type: fc.constantFrom(...OBSTACLE_TYPES),
    heightM: height,
    distanceFromPrevM: maybe([0, 15, 199, 200, 100_000]),
    anchor: fc.constantFrom(...ANCHORS),
    bank: maybe(BANKS),
    alternatives: fc.array(fc.record({ type: fc.constantFrom(...ALTERNATIVE_TYPES), heightM: height }), {
      maxLength: 3,
    }),
    fromBelay: fc.boolean(),
    handline: fc.boolean(),
    pool: maybe(POOLS),
    hazards: fc.subarray([...HAZARDS]),
    note,
    escapeRoute: fc.boolean(),
    escapeAt: maybe(ESCAPE_LEVELS),
    escapeBank: maybe(BANKS),
    escapeNote: note,
  })
  .map(obstacle);

/** Everything that is wrong with one row. Rows are stacked, so what stays inside its own touches no other. */
function faultsOf(row, words, { width, print }, showsNote) {
  const faults = [];
  const boxes = row.labels.map((label) => ({
    name: label.lines[0],
    left: label.x,
    right: label.x + Math.max(...label.lines.map((line) => textWidth(line, label))),
    top: label.y,
    bottom: label.y + label.lines.length * label.lineHeight,
  }));
  boxes.forEach((a, index) => {
    if (a.left < 0 || a.right > width || a.top < 0 || a.bottom > row.height)
      faults.push(`${a.name} is cut off`);
    for (const b of boxes.slice(index + 1)) {
      const apart = a.right <= b.left || b.right <= a.left || a.bottom <= b.top || b.bottom <= a.top;
      if (!apart) faults.push(`${a.name} overlaps ${b.name}`);
    }
  });
  const rock = row.shapes.find(({ fill }) => fill === "rock");
  if (pointsOf(rock).some(([x]) => x > row.card.x)) faults.push("the rock runs under the words");
  const rockEnd = Math.max(...pointsOf(rock).map(([, y]) => y));
  for (const box of boxes) {
    if (box.left === 0 && box.top < rockEnd) faults.push(`${box.name} is on the rock`);
  }
  if (row.shapes.some(({ d }) => /NaN|Infinity/.test(d))) faults.push("a shape has no place");
  const { title, distance, details, caution, hazards, forbidden } = words;
  const said = [
    title,
    print && print.setting !== "roomy" ? words.whereabouts : distance,
    ...details,
    caution,
    ...hazards,
    forbidden?.title,
    forbidden?.advice,
  ];
  const written = textOf(row);
  for (const text of [...said, ...Object.values(words.escape ?? {}), showsNote && words.note]) {
    if (text && !written.includes(squeeze(text))) faults.push(`${text} is missing`);
  }
  return faults;
}

test.each([
  [1, 12, 150],
  [300, 300, 3],
])(
  "no label overlaps, is cut off or is left out, with %i to %i obstacles",
  (minLength, maxLength, numRuns) => {
    const options = fc.record({
      width: fc.constantFrom(280, 360, 390, 760),
      fontScale: fc.constantFrom(0.85, 1, 1.3, 2, 3.1),
      print: fc.option(
        fc.record({
          setting: fc.constantFrom("roomy", "tight", "vignettes"),
          profileWidth: fc.constantFrom(68, 108),
          perMetre: fc.constantFrom(1.3, 15),
          heads: fc.array(fc.nat(12)),
        }),
        { nil: undefined, freq: 2 },
      ),
      open: fc.record({ index: fc.nat(12), slotHeight: fc.nat(300) }),
      reportCounts: fc.array(fc.nat(2000)),
    });
    const obstacles = fc
      .array(anyObstacle, { minLength, maxLength })
      .filter((list) => list.length < 3 || list.some(({ distanceFromPrevM }) => distanceFromPrevM !== null));
    fc.assert(
      fc.property(obstacles, options, fc.constantFrom(...readers), (list, given, reader) => {
        const rows = lay(list, given, reader);
        const faults = describeObstacles(list, reader).flatMap((words, index) =>
          faultsOf(rows[index], words, given, given.print || given.open.index === index),
        );
        expect(faults).toEqual([]);
        expect(rows.slice(1).map(({ top }) => top)).toEqual(
          rows.slice(0, -1).map((row) => row.top + row.height),
        );
      }),
      { seed: 6, numRuns, endOnFailure: true },
    );
  },
  60_000,
);

test("drops are in proportion, whatever is written beside them", () => {
  for (const heights of [
    [5, 10, 40],
    [20, 100, 400],
  ]) {
    const list = heights.map((heightM, index) =>
      obstacle({ type: ["jump", "slide", "rappel"][index], heightM, note: "Long. ".repeat(90) }),
    );
    const scales = lay(list, { open: { index: 0, slotHeight: 80 } }).map(
      (row, index) => fallOf(row) / heights[index],
    );
    for (const scale of scales) expect(scale).toBeCloseTo(scales[2], 1);
  }
});

test("an unknown height is dotted, and each type has a shape of its own", () => {
  const alone = (fields) => lay([obstacle(fields)])[0];
  expect(faceOf(alone({ type: "rappel" })).dash).toBeDefined();
  expect(faceOf(alone({ type: "rappel", heightM: 7 })).dash).toBeUndefined();
  const rocks = OBSTACLE_TYPES.map(
    (type) => alone({ type, heightM: 7 }).shapes.find(({ fill }) => fill === "rock").d,
  );
  expect(new Set(rocks).size).toBe(OBSTACLE_TYPES.length);
});

test("an escape branches off before the lip or after the foot, and from neither when that is not known", () => {
  const rowOf = (escapeAt) =>
    lay([obstacle({ type: "rappel", heightM: 30, escapeRoute: true, escapeAt })])[0];
  const branchOf = (row) => row.shapes.find(({ stroke, dash }) => stroke === "escape" && dash);
  const [above, below] = [rowOf("above"), rowOf("below")];
  expect(pointsOf(branchOf(above))[0][1]).toBeLessThanOrEqual(ends(faceOf(above))[0][1]);
  expect(pointsOf(branchOf(below))[0][1]).toBe(ends(faceOf(below))[1][1]);
  expect(branchOf(rowOf(null))).toBeUndefined();
});

test("no rope hangs down a forbidden drop, and no pool is drawn that was not recorded", () => {
  const inks = (fields) =>
    lay([obstacle({ type: "rappel", heightM: 9, ...fields })])[0].shapes.map(
      (s) => s.fill ?? `${s.stroke}Line`,
    );
  expect(inks({})).toContain("ropeLine");
  expect(inks({ hazards: ["do_not_descend"] })).not.toContain("ropeLine");
  expect(inks({ pool: "deep" })).toContain("water");
  expect(inks({})).not.toContain("water");
});

test("with no distance at all the topo says so once, and otherwise wherever one is missing", () => {
  const said = (distances) =>
    lay(distances.map((distanceFromPrevM) => obstacle({ type: "swim", distanceFromPrevM }))).map(textOf);
  expect(said([null, null, null])).toEqual(["nodistancesrecorded1Swim", "2Swim", "3Swim"]);
  expect(said([null, null, 5])).toEqual(["1Swim", "distanceunknown2Swim", "5mfurtheron3Swim"]);
});

test("on paper, where the columns break changes no row's height", () => {
  const heights = (heads) =>
    lay(sampleObstacles(25), { print: { setting: "tight", profileWidth: 150, perMetre: 6, heads } }).map(
      ({ height }) => height,
    );
  expect(heights([1, 4, 10, 17])).toEqual(heights([]));
});

test("opening a note changes no other row's picture", () => {
  const pictures = (options) =>
    lay(sampleObstacles(25), options).map(({ shapes, labels }) => JSON.stringify([shapes, labels]));
  const [closed, open] = [pictures({}), pictures({ open: { index: 14, slotHeight: 57 } })];
  expect(open.flatMap((picture, index) => (picture === closed[index] ? [] : index))).toEqual([14]);
});
