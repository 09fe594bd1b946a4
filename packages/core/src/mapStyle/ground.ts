import type { LayerSpecification } from "@maplibre/maplibre-gl-style-spec";
import type { MapColours } from "./colours";
import { byZoom, oneOf, shaped } from "./expressions";

const COVER = {
  forest: ["forest", "wood"],
  scrub: ["scrub", "wetland"],
  grass: ["grass", "grassland", "meadow", "farmland", "golf_course", "garden", "pitch", "recreation_ground"],
  rock: ["bare_rock", "barren"],
  sand: ["sand", "beach"],
  ice: ["glacier"],
  built: ["urban_area", "residential", "commercial", "industrial"],
} satisfies Partial<Record<keyof MapColours, string[]>>;

/** What covers the ground. `earth` is opaque, so it hides the grid, and any map beneath. */
export function landLayers(source: string, colours: MapColours): LayerSpecification[] {
  const covers = Object.entries(COVER) as [keyof typeof COVER, string[]][];
  return [
    {
      id: "earth",
      type: "fill",
      source,
      "source-layer": "earth",
      filter: shaped("Polygon"),
      paint: { "fill-color": colours.earth, "fill-antialias": false },
    },
    // The coarse `landcover` stops at zoom 7, where `landuse` has taken over.
    ...["landcover", "landuse"].flatMap((layer) =>
      covers.map(
        ([cover, kinds]): LayerSpecification => ({
          id: `${layer}-${cover}`,
          type: "fill",
          source,
          "source-layer": layer,
          ...(layer === "landcover" && { maxzoom: 8 }),
          filter: oneOf("kind", ...kinds),
          paint: { "fill-color": colours[cover], "fill-antialias": false },
        }),
      ),
    ),
  ];
}

export function hillshadeLayer(source: string, colours: MapColours): LayerSpecification {
  return {
    id: "hillshade",
    type: "hillshade",
    source,
    paint: {
      "hillshade-exaggeration": byZoom([6, 0.2], [12, 0.32], [16, 0.3]),
      "hillshade-shadow-color": colours.shadow,
      "hillshade-accent-color": colours.shadow,
      "hillshade-highlight-color": colours.highlight,
      "hillshade-illumination-direction": 315,
    },
  };
}

/** Contours, water and cliffs: the shape of a gorge. */
export function reliefLayers(source: string, colours: MapColours): LayerSpecification[] {
  const cliff = { type: "line", source, "source-layer": "earth", filter: oneOf("kind", "cliff") } as const;
  return [
    {
      id: "contour",
      type: "line",
      source,
      "source-layer": "contour",
      paint: {
        "line-color": colours.contour,
        "line-width": ["case", [">", ["get", "level"], 0], 1.1, 0.6],
        "line-opacity": ["case", [">", ["get", "level"], 0], 0.65, 0.42],
      },
    },
    {
      id: "water",
      type: "fill",
      source,
      "source-layer": "water",
      filter: shaped("Polygon"),
      paint: { "fill-color": colours.water },
    },
    {
      id: "stream",
      type: "line",
      source,
      "source-layer": "water",
      filter: ["all", shaped("LineString"), oneOf("kind", "river", "stream", "canal", "ditch", "drain")],
      layout: { "line-cap": "round", "line-join": "round" },
      paint: { "line-color": colours.stream, "line-width": byZoom([9, 0.7], [13, 1.3], [17, 2.8]) },
    },
    { ...cliff, id: "cliff", paint: { "line-color": colours.cliff, "line-width": 1.2 } },
    // OpenStreetMap draws a cliff with its foot on the right, which is where the teeth point.
    {
      ...cliff,
      id: "cliff-teeth",
      minzoom: 13,
      paint: { "line-color": colours.cliff, "line-width": 4, "line-offset": 2, "line-dasharray": [0.3, 0.9] },
    },
  ];
}
