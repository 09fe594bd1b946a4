import fc from "fast-check";
import { expect, test } from "vitest";
import { describeFieldIssue } from "../contract";
import { coreMessages, createTranslator } from "../messages";
import { canyonFilterParams, canyonFilterSchema } from ".";

const t = createTranslator(coreMessages, "en");
const PARAMS = {
  q: "clue",
  bbox: "170,-50,-170,-10.5",
  vertical: "2-4",
  aquatic: "3",
  commitment: "I-III",
  maxTotalMin: "240",
  region: "Isère",
  maxRopeM: "60.96",
  oneCar: "true",
  month: "7",
  openOn: "2028-02-29",
  near: "1e-7,6.5",
  sort: "distance",
};

test("every parameter is read, and written back as it was", () => {
  const filter = canyonFilterSchema.parse(PARAMS);
  expect(filter).toEqual({
    ...PARAMS,
    bbox: [170, -50, -170, -10.5],
    vertical: { min: 2, max: 4 },
    aquatic: { min: 3, max: 3 },
    commitment: { min: "I", max: "III" },
    maxTotalMin: 240,
    maxRopeM: 60.96,
    oneCar: true,
    month: 7,
    near: { lat: 1e-7, lng: 6.5 },
  });
  expect(canyonFilterParams(filter)).toEqual(PARAMS);
});

test("an empty parameter filters nothing, but 0 does", () => {
  const blank = Object.fromEntries(Object.keys(PARAMS).map((name) => [name, " "]));
  const filter = canyonFilterSchema.parse({ ...blank, oneCar: "false", maxRopeM: "0" });
  expect(canyonFilterParams(filter)).toStrictEqual({ maxRopeM: "0" });
});

test.each([
  [
    "bbox",
    ["1,2,3", "1,2,3,4,5", "1,5,3,4", "1,2,181,4", "1,,3,4", "a,b,c,d"],
    "Must be west,south,east,north",
  ],
  ["vertical", ["0", "8", "4-2", "2-", "-2", "1-2-3", "2.5"], "Must be a grade from 1 to 7"],
  ["commitment", ["VII", "III-I", "3"], "Must be a grade from I to VI"],
  ["maxTotalMin", ["-1", "4:15", "Infinity", "1e999", "0x10"], "Must be a number"],
  ["oneCar", ["maybe"], "Must be true or false"],
  ["month", ["0", "13", "July"], "Must be a month"],
  ["openOn", ["2027-02-29", "1/2/2027"], "Must be a date"],
  ["near", ["91,0", "44", "44,5,6,5"], "Must be latitude,longitude"],
  ["sort", ["best"], "Must be one of: match, distance, report, time, name"],
  ["q", ["a\0"], "Contains a character"],
  ["q", ["a".repeat(201)], "Must be at most 200"],
  ["region", [["a", "b"]], "Must be text"],
])("a bad %s is refused by name (%#)", (name, values, words) => {
  for (const value of values) {
    const { error } = canyonFilterSchema.safeParse({ [name]: value }, { reportInput: true });
    expect(
      error?.issues.map((issue) => describeFieldIssue(issue, t)),
      String(value),
    ).toEqual([expect.stringContaining(`${name}: ${words}`)]);
  }
});

test("whatever is accepted survives a trip through the address", () => {
  const value = fc.string({ unit: fc.constantFrom(..."0137-,. eIvi", "99999999999"), maxLength: 8 });
  const check = (name, typed) => {
    const filter = canyonFilterSchema.safeParse({ [name]: typed }).data;
    if (!filter) return;
    const params = canyonFilterParams(filter);
    expect(canyonFilterParams(canyonFilterSchema.parse(params))).toEqual(params);
  };
  fc.assert(fc.property(fc.constantFrom(...Object.keys(PARAMS)), value, check), { seed: 4, numRuns: 3000 });
});
