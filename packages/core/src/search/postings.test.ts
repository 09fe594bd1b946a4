import fc from "fast-check";
import { expect, test } from "vitest";
import { createPostings } from "./postings";

test("a start, or two terms, give what a scan of all the postings gives", () => {
  const term = fc.string({ unit: fc.constantFrom("a", "b"), minLength: 1, maxLength: 7 });
  const check = (canyons, start, other) => {
    const postings = createPostings();
    canyons.forEach((terms, number) => {
      for (const each of terms) postings.add(each, number);
    });
    const scan = (passes) => new Set(canyons.flatMap((terms, number) => (passes(terms) ? number : [])));
    const found = [];
    postings.startingWith(start, (list) => found.push(...(list ?? [])));
    expect(new Set(found)).toEqual(scan((terms) => terms.some((each) => each.startsWith(start))));
    expect(new Set(postings.ofBoth(start, other))).toEqual(
      scan((terms) => terms.includes(start) && terms.includes(other)),
    );
  };
  const canyons = fc.array(fc.array(term, { maxLength: 12 }), { minLength: 30, maxLength: 60 });
  fc.assert(fc.property(canyons, term, term, check), { seed: 11, numRuns: 200 });
});
