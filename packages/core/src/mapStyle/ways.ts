import type { ExpressionSpecification, LayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { MapColours } from "./colours";
import { byZoom, oneOf, shaped } from "./expressions";

type Stops = [zoom: number, width: number][];

const ROADS: { colour: keyof MapColours; filter: ExpressionSpecification; widths: Stops }[] = [
  {
    colour: "minorRoad",
    filter: ["any", oneOf("kind", "minor_road"), oneOf("kind_detail", "living_street", "pedestrian")],
    widths: [
      [12, 0.6],
      [15, 2.4],
      [18, 8],
    ],
  },
  {
    colour: "majorRoad",
    filter: oneOf("kind", "major_road"),
    widths: [
      [7, 0.5],
      [12, 1.8],
      [15, 4.2],
      [18, 12],
    ],
  },
  {
    colour: "highway",
    filter: oneOf("kind", "highway"),
    widths: [
      [5, 0.5],
      [12, 2.4],
      [15, 5],
      [18, 14],
    ],
  },
];

const FOOTPATHS = ["path", "footway", "steps", "bridleway", "cycleway"];

/** What people built: buildings, borders, roads and paths. */
export function wayLayers(source: string, colours: MapColours): LayerSpecification[] {
  const road = { type: "line", source, "source-layer": "roads" } as const;
  const layout = { "line-join": "round" } as const;
  const faintInTunnels: ExpressionSpecification = ["case", ["has", "is_tunnel"], 0.35, 1];
  return [
    {
      id: "building",
      type: "fill",
      source,
      "source-layer": "buildings",
      minzoom: 13,
      filter: shaped("Polygon"),
      paint: { "fill-color": colours.building },
    },
    {
      id: "border",
      type: "line",
      source,
      "source-layer": "boundaries",
      filter: oneOf("kind", "country"),
      paint: { "line-color": colours.boundary, "line-width": 1.2, "line-dasharray": [5, 2, 1, 2] },
    },
    {
      ...road,
      id: "dirt-track",
      filter: oneOf("kind_detail", "track"),
      layout,
      paint: {
        "line-color": colours.dirtTrack,
        "line-width": byZoom([12, 0.8], [16, 2]),
        "line-dasharray": [5, 2],
      },
    },
    {
      ...road,
      id: "path",
      filter: oneOf("kind_detail", ...FOOTPATHS),
      layout,
      paint: {
        "line-color": colours.path,
        "line-width": byZoom([13, 1], [16, 1.8]),
        "line-dasharray": [3, 1.6],
      },
    },
    // Not a path: it needs a harness. Dotted and dark, like the cables and rails.
    {
      ...road,
      id: "cable",
      filter: ["any", oneOf("kind", "rail", "aerialway"), oneOf("kind_detail", "via_ferrata")],
      paint: {
        "line-color": colours.cliff,
        "line-width": 1.2,
        "line-dasharray": [1, 2],
        "line-opacity": 0.7,
      },
    },
    ...ROADS.map(
      ({ colour, filter, widths }): LayerSpecification => ({
        ...road,
        id: `${colour}-edge`,
        minzoom: 10,
        filter,
        layout,
        paint: {
          "line-color": colours.roadEdge,
          "line-width": byZoom(...widths.map(([zoom, width]): Stops[number] => [zoom, width + 1.3])),
          "line-opacity": faintInTunnels,
        },
      }),
    ),
    ...ROADS.map(
      ({ colour, filter, widths }): LayerSpecification => ({
        ...road,
        id: colour,
        filter,
        layout: { ...layout, "line-cap": "round" },
        paint: {
          "line-color": colours[colour],
          "line-width": byZoom(...widths),
          "line-opacity": faintInTunnels,
        },
      }),
    ),
  ];
}
