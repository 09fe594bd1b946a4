import { currentWords } from "@/i18n/words";
import { blankFields, fieldsOf, readFields } from "./fields";

const today = "2027-01-06";
const filled = { ...blankFields(today), waterLevel: "low", text: "  Ten letters  " };
const read = (changes, original) =>
  readFields({ ...filled, ...changes }, currentWords().t, { today, original });

test.each([
  [{ visitDate: "2027-01-07" }, "visitDate", /future/],
  [{ visitDate: "2026-01-05" }, "visitDate", /a year ago/],
  [{ visitDate: "" }, "visitDate", /Required/],
  [{ waterLevel: null }, "waterLevel", /Required/],
  [{ text: "Too short   " }, "text", /at least 10/],
  [{ text: "x".repeat(1001) }, "text", /at most 1,000/],
  [{ waterTempC: "cold" }, "waterTempC", /number/],
  [{ waterTempC: "54 °F" }, "waterTempC", /number/],
  [{ waterTempC: "51" }, "waterTempC", /at most 50/],
])("%j is refused beside its field", (changes, field, problem) => {
  const { observation, problems } = read(changes);
  expect([observation, problems[field]]).toEqual([null, expect.stringMatching(problem)]);
});

test.each([
  ["", null],
  ["0", 0],
  ["7,5", 7.5],
  [" 12 °C", 12],
  ["9°", 9],
  ["-0.5", -0.5],
])("a temperature typed as %j is %j, and reads back the same", (typed, waterTempC) => {
  const { observation } = read({ waterTempC: typed });
  expect(observation).toMatchObject({ waterTempC, text: "Ten letters" });
  expect(read(fieldsOf(observation)).observation).toEqual(observation);
});

test("a report of more than a year ago can be edited if it keeps its date", () => {
  const original = { observation: { visitDate: "2025-06-01" } };
  expect(read({ visitDate: "2025-06-01" }, original).observation).not.toBeNull();
  expect(read({ visitDate: "2025-06-02" }, original).observation).toBeNull();
});
