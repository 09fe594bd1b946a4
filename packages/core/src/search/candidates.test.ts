import fc from "fast-check";
import { expect, test } from "vitest";
import { summary } from "../testing/summaries";
import { createCatalogueIndex } from ".";

test("a region or an area gives exactly its canyons, by name, after moves and removals", () => {
  const degrees = fc.integer({ min: -8, max: 8 }).map((eighths) => eighths / 8);
  const id = fc.nat(15).map((number) => `c${number + 10}`);
  const canyon = fc.record({
    id,
    region: fc.constantFrom(null, "Var", "Isère", "Var, Isère"),
    start: fc.option(fc.record({ lat: degrees, lng: degrees })),
  });
  // Enough of them elsewhere for the others to be looked up rather than scanned for.
  const elsewhere = Array.from({ length: 400 }, (_, at) =>
    summary("Far", { id: `far${at}`, region: "Far", start: { lat: 50, lng: 50 } }),
  );
  const check = (history, corners) => {
    const index = createCatalogueIndex();
    index.upsert(elsewhere);
    const held = new Map();
    for (const step of history) {
      if (typeof step === "string") {
        held.delete(step);
        index.remove([step]);
      } else {
        held.set(step.id, summary(step.id, step));
        index.upsert([held.get(step.id)]);
      }
    }
    const all = [...held.keys()].sort().map((key) => held.get(key));
    const [west, south, east, north] = corners.sort((a, b) => a - b);
    const isInside = ({ start }) =>
      start && start.lng >= west && start.lng <= east && start.lat >= south && start.lat <= north;
    expect(index.search({ bbox: [west, south, east, north] })).toEqual(all.filter(isInside));
    for (const region of ["Var", "Var, Isère"]) {
      expect(index.search({ region })).toEqual(all.filter((each) => each.region?.includes(region)));
    }
  };
  const history = fc.array(fc.oneof(id, canyon, canyon, canyon), { minLength: 20, maxLength: 40 });
  fc.assert(fc.property(history, fc.tuple(degrees, degrees, degrees, degrees), check), {
    seed: 3,
    numRuns: 100,
  });
});
