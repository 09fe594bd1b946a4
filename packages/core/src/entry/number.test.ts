import { expect, test } from "vitest";
import { readLengthM, readNumber } from ".";

const outcome = (typed) => (typed.ok ? typed.value : typed.message.key);

test.each([
  [" 12 ", 12],
  ["7,5", 7.5],
  ["7.5", 7.5],
  [",5", 0.5],
  ["0,125", 0.125],
  ["1234.567", 1234.567],
  ["1\u202f200", 1200],
  ["1’200", 1200],
  ["1,200.5", 1200.5],
  ["1.200,5", 1200.5],
  ["1,200,000", 1_200_000],
  ["1,200", "entry.ambiguousNumber"],
  ["1.200", "entry.ambiguousNumber"],
  ...["", "-3", "1e3", "12 5", "1,2,3", "0x10", "Infinity", "9".repeat(400)].map((text) => [
    text,
    "entry.number",
  ]),
])("the number %j gives %s", (text, expected) => {
  expect(outcome(readNumber(text))).toBe(expected);
});

test.each([
  ["25", "m", 25],
  ["200", "ft", 60.96],
  ["25 m", "ft", 25],
  ["7,5M", "m", 7.5],
  ["12 mètres", "m", 12],
  ["1,1 km", "m", 1100],
  ["80 ft.", "m", 24.384],
  ["80’", "m", 24.384],
  ["1,200 m", "m", "entry.ambiguousNumber"],
  ...["", "m", "10-12 m", "2x30", "7m50", "3 pouces"].map((text) => [text, "m", "entry.length"]),
])("the length %j in a field of %s gives %s", (text, unit, expected) => {
  expect(outcome(readLengthM(text, unit))).toBe(expected);
});
