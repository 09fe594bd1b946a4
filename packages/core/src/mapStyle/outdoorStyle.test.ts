import { createExpression, isExpression, validateStyleMin } from "@maplibre/maplibre-gl-style-spec";
import { expect, test } from "vitest";
import { MAP_COLOURS, outdoorStyle, overlays } from ".";

const leg = { approach: "#D9731A", descent: "#1F7FD1", return: "#7A4BB0" };
const served = { tiles: ["https://topo.example.test/{z}/{x}/{y}"], minzoom: 0, maxzoom: 15 };
const tileSets = [
  { name: "server", vector: served, terrain: served },
  { name: "package", vector: { url: "pmtiles://a" }, terrain: { url: "pmtiles://b" } },
];
const usual = { tileSets, glyphs: "font://{fontstack}/{range}", colours: MAP_COLOURS.light, units: "metric" };

function wholeStyle(changes = {}) {
  const options = { ...usual, ...changes };
  const style = outdoorStyle(options);
  for (const { id, layers, options: source } of overlays(
    { ...options.colours, leg },
    options.glyphs !== null,
  )) {
    style.sources[id] = { type: "geojson", data: { type: "FeatureCollection", features: [] }, ...source };
    style.layers.push(...layers);
  }
  return style;
}

test.each([
  ["the usual style", {}],
  ["dark, in feet", { colours: MAP_COLOURS.dark, units: "imperial" }],
  ["no tiles", { tileSets: [] }],
  ["no terrain", { tileSets: [{ name: "server", vector: served }] }],
  ["no font", { glyphs: null }],
])("MapLibre's validator accepts %s", (_, changes) => {
  expect(validateStyleMin(wholeStyle(changes)).map(({ message }) => message)).toEqual([]);
});

test("lines and the position wait for no glyph, and without a font nothing does", () => {
  const lettered = (style) =>
    new Set(style.layers.filter(({ layout }) => layout?.["text-field"]).map(({ source }) => source));
  expect(lettered(wholeStyle())).toEqual(new Set(["server-vector", "package-vector", "pins", "landmarks"]));
  expect(lettered(wholeStyle({ glyphs: null })).size).toBe(0);
});

// The phone's layer components take any list that starts with a string for an expression.
test("no overlay holds a bare list of strings", () => {
  const values = overlays({ ...usual.colours, leg }, true)
    .flatMap(({ layers }) => layers)
    .flatMap(({ layout, paint }) => Object.values({ ...layout, ...paint }));
  expect(
    values.filter((value) => Array.isArray(value) && typeof value[0] === "string" && !isExpression(value)),
  ).toEqual([]);
});

test.each([
  ["peak", { name: "Pic", elevation: 2942 }, "metric", "Pic\n2942 m"],
  ["peak", { name: "Pic", elevation: "2941.6" }, "metric", "Pic\n2942 m"],
  ["peak", { name: "Pic", elevation: "about 3000" }, "metric", "Pic\n"],
  ["peak", { name: "Pic" }, "imperial", "Pic\n"],
  ["contour-label", { ele: 1500 }, "metric", "1500"],
  ["contour-label", { ele: 1524 }, "imperial", "5000 ft"],
  ["stream-label", { name: "Βοϊδομάτης", script: "Greek", "name:en": "Voidomatis" }, "metric", "Βοϊδομάτης"],
  ["stream-label", { name: "وادي شاب", script: "Arabic", "name:en": "Wadi Shab" }, "metric", "Wadi Shab"],
])("%s %j in %s reads %j", (id, properties, units, label) => {
  const layer = wholeStyle({ units }).layers.find((each) => each.id === `package-${id}`);
  const { value } = createExpression(layer.layout["text-field"], "text-field");
  expect(value.evaluateWithoutErrorHandling({ zoom: 14 }, { properties })).toBe(label);
});
