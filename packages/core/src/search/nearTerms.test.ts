import fc from "fast-check";
import SearchableMap from "minisearch/SearchableMap";
import { expect, test } from "vitest";
import { createNearTerms } from "./nearTerms";

test("it finds the terms that MiniSearch's walk through a tree finds", () => {
  const word = fc.string({ unit: fc.constantFrom(..."abcd1ρ瀑"), minLength: 1, maxLength: 9 });
  const check = (terms, typed, most) => {
    const near = createNearTerms();
    terms.forEach(near.add);
    const found = new Map();
    near.within(typed, most, (term, edits) => found.set(term, edits));
    const walked = SearchableMap.from(terms.map((term) => [term, null])).fuzzyGet(typed, most);
    expect(found).toEqual(new Map([...walked].map(([term, [, edits]]) => [term, edits])));
  };
  const terms = fc.uniqueArray(word, { minLength: 40, maxLength: 80 });
  fc.assert(fc.property(terms, word, fc.constantFrom(1, 2), check), { seed: 7, numRuns: 300 });
});
