import type { ExpressionSpecification, LayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import { METRES_PER_FOOT, type Units } from "../messages/format";
import type { MapColours } from "./colours";
import { byZoom, icon, ink, oneOf, shaped, text } from "./expressions";

/** The name on the signposts, unless it is in a script that the app's font lacks. */
const name: ExpressionSpecification = [
  "match",
  ["coalesce", ["get", "script"], "Latin"],
  ["Latin", "Greek", "Cyrillic"],
  ["coalesce", ["get", "name"], ""],
  ["coalesce", ["get", "name:en"], ["get", "name"], ""],
];

/** Heights come as numbers or as text. One that is not a number gives no label. */
function height(property: string, units: Units, metreSuffix: string): ExpressionSpecification {
  const metres: ExpressionSpecification = ["to-number", ["get", property], 0];
  const [unit, suffix] = units === "metric" ? [1, metreSuffix] : [METRES_PER_FOOT, " ft"];
  return ["case", ["==", metres, 0], "", ["concat", ["to-string", ["round", ["/", metres, unit]]], suffix]];
}

/** From the least to the most important: where two collide, the later one stays. */
export function labelLayers(source: string, colours: MapColours, units: Units): LayerSpecification[] {
  const symbol = { type: "symbol", source } as const;
  const plain = ink(colours.text, colours.halo);
  const watery = ink(colours.waterText, colours.halo);
  const along = { "symbol-placement": "line", "symbol-spacing": 320, "text-max-angle": 35 } as const;
  const below = { "text-anchor": "top", "text-max-width": 8, "text-optional": true } as const;
  return [
    {
      ...symbol,
      id: "contour-label",
      "source-layer": "contour",
      filter: [">", ["get", "level"], 0],
      layout: {
        ...text(height("ele", units, ""), 10.5),
        ...along,
        "symbol-spacing": 160,
        "text-max-angle": 45,
        "text-padding": 10,
      },
      paint: ink(colours.contourText, colours.halo),
    },
    {
      ...symbol,
      id: "road-label",
      "source-layer": "roads",
      minzoom: 12,
      filter: oneOf("kind", "highway", "major_road", "minor_road", "path"),
      layout: { ...text(["coalesce", ["get", "ref"], name], 11), ...along },
      paint: plain,
    },
    {
      ...symbol,
      id: "lake-label",
      "source-layer": "water",
      filter: ["all", shaped("Point"), oneOf("kind", "water", "lake", "bay", "sea", "ocean")],
      layout: { ...text(name, 12), "text-max-width": 7 },
      paint: watery,
    },
    {
      ...symbol,
      id: "stream-label",
      "source-layer": "water",
      minzoom: 11,
      filter: shaped("LineString"),
      layout: {
        ...text(name, 12.5),
        ...along,
        "symbol-spacing": 200,
        "text-max-angle": 50,
        "text-offset": [0, -0.9],
      },
      paint: watery,
    },
    {
      ...symbol,
      id: "public-car-park",
      "source-layer": "pois",
      minzoom: 14,
      filter: oneOf("kind", "parking"),
      layout: { ...icon("publicCarPark"), "icon-padding": 8 },
    },
    {
      ...symbol,
      id: "hut",
      "source-layer": "pois",
      minzoom: 13,
      filter: oneOf("kind", "alpine_hut", "wilderness_hut", "camp_site"),
      layout: { ...icon("poi-shelter", 0.65), ...text(name, 11), ...below, "text-offset": [0, 0.9] },
      paint: plain,
    },
    {
      ...symbol,
      id: "peak",
      "source-layer": "pois",
      filter: oneOf("kind", "peak", "volcano"),
      layout: {
        ...icon("peak"),
        ...text(["concat", name, "\n", height("elevation", units, " m")], 11.5),
        ...below,
        "text-offset": [0, 0.6],
      },
      paint: plain,
    },
    {
      ...symbol,
      id: "hamlet-label",
      "source-layer": "places",
      filter: ["all", ["!", oneOf("kind", "country", "region")], ["!", oneOf("kind_detail", "city", "town")]],
      layout: { ...text(name, byZoom([10, 11], [15, 13])), "text-max-width": 7, "text-padding": 6 },
      paint: plain,
    },
    {
      ...symbol,
      id: "town-label",
      "source-layer": "places",
      filter: oneOf("kind_detail", "city", "town"),
      layout: {
        ...text(name, byZoom([4, 11], [14, 16])),
        "text-padding": 8,
        "symbol-sort-key": ["coalesce", ["get", "min_zoom"], 20],
      },
      paint: plain,
    },
    {
      ...symbol,
      id: "country-label",
      "source-layer": "places",
      maxzoom: 8,
      filter: oneOf("kind", "country"),
      layout: { ...text(name, 12), "text-transform": "uppercase", "text-letter-spacing": 0.1 },
      paint: plain,
    },
  ];
}
