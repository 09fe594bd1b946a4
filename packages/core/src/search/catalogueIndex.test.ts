import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { summary } from "../testing/summaries";
import { CANYON_SORTS, canyonFilterSchema, createCatalogueIndex } from ".";

function indexOf(canyons) {
  const index = createCatalogueIndex();
  index.upsert(canyons);
  return index;
}
const find = (index, params, options) =>
  index.search(canyonFilterSchema.parse(params), options).map(({ name }) => name);

describe("words", () => {
  const names = [
    "Clue de l’Échelle",
    "Weißenbach",
    "Ravin du Bœuf",
    "Saint-Orlin",
    "Mont Perdrix",
    "Pierrefroide",
    "Barranco del Lobo",
    "Lobos",
    "Globo",
    "Rio Val",
    "Łysa Struga",
    "Φαράγγι Νερός",
    "北勢溪雲海瀑布",
    "Sector 12",
  ];
  const index = indexOf([
    ...names.map((name) => summary(name)),
    summary("Tine", { region: "Haute-Perdrix" }),
  ]);

  test.each([
    [
      "Clue de l’Échelle",
      ["ECHELLE", "l'echelle", "l´e\u0301chelle", "lechelle", "l echelle", "ech", "echlle"],
    ],
    ["Weißenbach", ["weissenbach", "WEIẞENBACH", "weisenbah", "weissen bach"]],
    ["Ravin du Bœuf", ["boeuf", "beouf", "barranco del boeuf", "canyon de boeuf", "boeuf ravin"]],
    ["Saint-Orlin", ["saint orlin", "saintorlin", "saint–orlin", "st orlin", "S. Orlin", "orlinn"]],
    ["Mont Perdrix", ["mont-perdrix", "montperdrix"]],
    ["Pierrefroide", ["pierre-froide", "pierre fr"]],
    ["Rio Val", ["rio val", "val"]],
    ["Łysa Struga", ["lysa"]],
    ["Φαράγγι Νερός", ["ΝΕΡΟΣ"]],
    ["北勢溪雲海瀑布", ["雲海", "瀑布", "北勢溪 瀑布", "雲"]],
    ["Tine", ["tine haute perdrix"]],
  ])("%s is found as %j", (name, queries) => {
    for (const q of queries) expect(find(index, { q }), q).toEqual([name]);
  });

  test("a whole word beats a beginning, a name beats a region, and a right word brings no look-alikes", () => {
    expect(find(index, { q: "lobo" })).toEqual(["Barranco del Lobo", "Lobos"]);
    expect(find(index, { q: "perdrix" })).toEqual(["Mont Perdrix", "Tine"]);
  });

  test("a typo in a name is forgiven although it begins the name of a large region", () => {
    const region = ["Ia", "Ib", "Ic", "Id", "Ie"].map((name) => summary(name, { region: "Varese" }));
    const found = find(indexOf([...region, summary("Ravin de Vabre")]), { q: "vare" });
    expect(found).toEqual(["Ravin de Vabre", "Ia", "Ib", "Ic", "Id", "Ie"]);
  });

  test("every word that names the canyon must match, and a number is no typo", () => {
    for (const q of ["lobo boeuf", "sector 13", "zzz", "?!", "constructor"])
      expect(find(index, { q }), q).toEqual([]);
  });

  test("the kind of watercourse tells namesakes apart", () => {
    const namesakes = indexOf(["Rio Nero", "Torrente Nero"].map((name) => summary(name)));
    expect(find(namesakes, { q: "torrente nero" })).toEqual(["Torrente Nero", "Rio Nero"]);
  });

  test("listing needs no word index, which is built in slices or on demand", () => {
    const fresh = indexOf(names.map((name) => summary(name)));
    expect(find(fresh, {})).toHaveLength(names.length);
    expect(fresh.indexSome(4)).toBe(names.length - 4);
    expect(find(fresh, { q: "sector" })).toEqual(["Sector 12"]);
    expect(fresh.indexSome(4)).toBe(0);
  });
});

describe("filters and sorts", () => {
  const index = indexOf([
    summary("Unknown", { ropeAtLeast: true, ropeM: 20 }),
    summary("Éasy", {
      ...{ vertical: 1, aquatic: 3, commitment: "I", totalMin: 120, shuttle: false, bestMonths: [7, 8] },
      ...{ region: "Isère", start: { lat: -17, lng: 179.9 }, access: "open", latestReportDate: "2026-12-31" },
    }),
    summary("Hard", {
      ...{
        vertical: 5,
        aquatic: 4,
        commitment: "IV",
        totalMin: 480,
        shuttle: true,
        bestMonths: [8],
        ropeM: 120,
      },
      ...{ region: "Savoie, isere", start: { lat: -17, lng: -179.9 }, latestReportDate: "2027-01-02" },
      closedPeriod: { from: "11-01", to: "03-31" },
    }),
    summary("Closed", {
      access: "closed",
      totalMin: 121,
      ropeM: 60,
      region: "ISERE",
      start: { lat: -17, lng: 178 },
    }),
  ]);

  test.each([
    [{}, ["Closed", "Éasy", "Hard", "Unknown"]],
    [{ vertical: "1-7" }, ["Éasy", "Hard"]],
    [{ aquatic: "4" }, ["Hard"]],
    [{ commitment: "I-III" }, ["Éasy"]],
    [{ maxTotalMin: "120" }, ["Éasy"]],
    [{ maxRopeM: "60" }, ["Closed", "Éasy"]],
    [{ maxRopeM: "0" }, ["Éasy"]],
    [{ oneCar: "true" }, ["Éasy"]],
    [{ month: "7" }, ["Éasy"]],
    [{ openOn: "2027-03-31" }, ["Éasy", "Unknown"]],
    [{ openOn: "2027-04-01" }, ["Éasy", "Hard", "Unknown"]],
    [{ region: "isere" }, ["Closed", "Éasy", "Hard"]],
    [{ region: "Savoie, isere" }, ["Hard"]],
    [{ region: "Sav" }, []],
    [{ bbox: "-180,-90,180,90" }, ["Closed", "Éasy", "Hard"]],
    [{ bbox: "179,-18,-179,-16" }, ["Éasy", "Hard"]],
    [{ bbox: "179,0,-179,1" }, []],
    [{ q: "isere", vertical: "5" }, ["Hard"]],
    [{ sort: "time" }, ["Éasy", "Closed", "Hard", "Unknown"]],
    [{ sort: "report" }, ["Hard", "Éasy", "Closed", "Unknown"]],
    [{ sort: "distance", near: "-17,179.8" }, ["Éasy", "Hard", "Closed", "Unknown"]],
    [{ sort: "distance" }, ["Closed", "Éasy", "Hard", "Unknown"]],
    [{ q: "isere" }, ["Éasy", "Hard", "Closed"]],
    [{ q: "isere", sort: "name" }, ["Closed", "Éasy", "Hard"]],
    [{ q: "isere", sort: "report" }, ["Hard", "Éasy", "Closed"]],
  ])("%j gives %j", (params, expected) => {
    expect(find(index, params)).toEqual(expected);
  });

  test("a set of ids narrows any search", () => {
    const ids = new Set(["Hard", "Unknown", "gone"]);
    expect(find(index, {}, { ids })).toEqual(["Hard", "Unknown"]);
    expect(find(index, { q: "isere" }, { ids })).toEqual(["Hard"]);
  });
});

test("regions are listed once each, in their commonest spelling, while a canyon has them", () => {
  const regions = ["Var", "ISERE", "Isère", "Isère", "Écrins", null];
  const index = indexOf(regions.map((region, at) => summary(`${at}`, { region })));
  expect(index.regions()).toEqual(["Écrins", "Isère", "Var"]);
  index.remove(["0"]);
  expect(index.regions()).toEqual(["Écrins", "Isère"]);
});

test("results depend on the canyons held, not on how they came, and a limit gives their beginning", () => {
  const words = fc.array(fc.constantFrom("rio", "de", "nero", "Néro", "vero", "ver", "l'eau"), {
    minLength: 1,
    maxLength: 3,
  });
  const text = words.map((chosen) => chosen.join(" "));
  const id = fc.nat(25).map(String);
  const canyon = fc.record({
    id,
    name: text,
    region: fc.constantFrom(null, "Vero", "Var"),
    totalMin: fc.option(fc.nat(3)),
  });
  const steps = fc.array(fc.oneof(id, canyon, canyon, fc.constant(null)), { size: "medium" });
  const filter = fc.record(
    { q: text, sort: fc.constantFrom(...CANYON_SORTS), maxTotalMin: fc.nat(3) },
    { requiredKeys: [] },
  );
  const check = (history, wanted, limit) => {
    const index = createCatalogueIndex();
    const held = new Map();
    for (const step of history) {
      if (step === null) index.search(wanted);
      else if (typeof step === "string") {
        held.delete(step);
        index.remove([step]);
      } else {
        held.set(step.id, summary("", step));
        index.upsert([held.get(step.id)]);
      }
    }
    const fresh = indexOf([...held.values()].reverse());
    expect(index.search(wanted)).toEqual(fresh.search(wanted));
    expect(index.search(wanted, { limit })).toEqual(fresh.search(wanted).slice(0, limit));
    expect(index.regions()).toEqual(fresh.regions());
    expect([index.size, index.search({}).length, index.get("3")]).toEqual([
      held.size,
      held.size,
      held.get("3"),
    ]);
  };
  fc.assert(fc.property(steps, filter, fc.nat(4), check), { seed: 5, numRuns: 500 });
});
