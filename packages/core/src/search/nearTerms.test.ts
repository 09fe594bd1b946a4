import fc from "fast-check";
import SearchableMap from "minisearch/SearchableMap";
import { expect, test } from "vitest";
import { createNearTerms } from "./nearTerms";

test("it finds the terms that MiniSearch's walk through a tree finds", () => {
  const word = fc.string({ unit: fc.constantFrom(..."abcd1ρ瀑"), minLength: 1, maxLength: 9 });
  // Random words are seldom near each other, so half of the terms are the typed word, spoilt up to three times.
  const slip = fc.tuple(fc.nat(9), fc.nat(1), fc.constantFrom("", ..."abx瀑"));
  const spoil = (text, [at, dropped, added]) => text.slice(0, at) + added + text.slice(at + dropped);
  const check = (others, slips, typed, most) => {
    const spoilt = slips.map((each) => each.reduce(spoil, typed)).filter(Boolean);
    const terms = [...new Set([...others, ...spoilt])];
    const near = createNearTerms();
    terms.forEach(near.add);
    const found = new Map();
    near.within(typed, most, (term, edits) => found.set(term, edits));
    const walked = SearchableMap.from(terms.map((term) => [term, null])).fuzzyGet(typed, most);
    expect(found).toEqual(new Map([...walked].map(([term, [, edits]]) => [term, edits])));
  };
  const forty = (each) => fc.array(each, { minLength: 40, maxLength: 40 });
  const slips = forty(fc.array(slip, { minLength: 1, maxLength: 3 }));
  fc.assert(fc.property(forty(word), slips, word, fc.constantFrom(1, 2), check), { seed: 7, numRuns: 300 });
});
