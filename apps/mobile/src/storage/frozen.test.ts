import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { decode } from "./format";

const SOURCE = join(__dirname, "..");
const FROZEN = join(__dirname, "frozen");

const ADDED_LATER = { "drafts.1.json": { cutting: null } };

// Found in the source, so that a new format cannot be forgotten here.
const formats = readdirSync(SOURCE, { recursive: true })
  .filter((file) => /\.tsx?$/.test(file) && !/\.test\./.test(file))
  .flatMap((file) =>
    [...readFileSync(join(SOURCE, file), "utf8").matchAll(/const (\w+): Format</g)].map(([, name]) => ({
      file,
      name,
    })),
  )
  .map(
    ({ file, name }) => require(join(SOURCE, file))[name] ?? { name: `${name}, which ${file} must export` },
  );

// A sample is never edited once released: a change of shape adds a version, a migration and a new sample.
test("every version of every format has its sample, and every sample its format", () => {
  const expected = formats.flatMap(({ name, version = 1 }) =>
    Array.from({ length: version }, (_, older) => `${name}.${older + 1}.json`),
  );
  expect(readdirSync(FROZEN).sort()).toEqual(expected.sort());
});

test.each(readdirSync(FROZEN))("%s opens whole", (sample) => {
  const format = formats.find(({ name }) => sample.startsWith(`${name}.`));
  const stored = readFileSync(join(FROZEN, sample), "utf8");
  // Each version's sample holds the same things, so each must open as the newest is written.
  const newest = JSON.parse(readFileSync(join(FROZEN, `${format.name}.${format.version}.json`), "utf8"));
  // A field that came later opens empty, so that the newest sample can show it filled.
  const later = ADDED_LATER[sample];
  expect(decode(format, stored)).toEqual(later ? { ...newest.data, ...later } : newest.data);
});
