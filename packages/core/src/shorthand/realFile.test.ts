import { readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { parseShorthand } from ".";

const data = process.env.TEST_DATA_DIR;

test.skipIf(!data)("every list in shorthand.json gives its expected obstacles", () => {
  const cases = JSON.parse(readFileSync(join(data, "shorthand.json"), "utf8"));
  expect(cases.length).toBeGreaterThan(20);
  for (const { text, notation, obstacles, unread = [] } of cases) {
    expect.soft(parseShorthand(text, notation), text).toMatchObject({ obstacles, unread });
  }
});
