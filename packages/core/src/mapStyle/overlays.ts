import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import type { FeatureCollection } from "geojson";
import { LEG_PATTERNS } from "../map/drawing";
import { SEGMENTS, type Segment } from "../track/schema";
import type { MapColours } from "./colours";
import { byZoom, icon, ink, text, withoutText } from "./expressions";
import { MAX_MAP_ZOOM } from "./view";

export type OverlayId = "route" | "tracks" | "pins" | "landmarks" | "position";
export type OverlayData = Record<OverlayId, FeatureCollection>;

/** A GeoJSON source and the layers that draw it. None depends on a tile. */
export type Overlay = {
  id: OverlayId;
  options?: { cluster: boolean; clusterRadius: number; clusterMaxZoom: number };
  layers: LayerSpecification[];
};

export type OverlayColours = MapColours & { leg: Record<Segment, string> };

/** The layers whose features answer a tap. */
export const PRESSABLE_LAYERS = ["cluster", "pin"];

const WHITE = "#FFFFFF";
const INK = "#17211F";
const TEAL = "#0B5C66";
const OWN_BLUE = "#1A6FE0";

const ofKind = (kind: Segment | "gap"): ExpressionSpecification => ["==", ["get", "kind"], kind];
const legWidth = (share: number): ExpressionSpecification => byZoom([10, 3.5 * share], [15, 6.5 * share]);

function line(id: string, source: OverlayId, paint: LineLayerSpecification["paint"]): LineLayerSpecification {
  return { id, type: "line", source, layout: { "line-cap": "round", "line-join": "round" }, paint };
}

function arrows(source: OverlayId): LayerSpecification {
  return {
    id: `${source}-direction`,
    type: "symbol",
    source,
    minzoom: 12,
    layout: {
      ...icon("arrow"),
      "symbol-placement": "line",
      "symbol-spacing": 90,
      "icon-allow-overlap": true,
    },
  };
}

/** This source has no text: a tile waits for its glyphs, and a track must wait for nothing. */
function trackLayers({ leg }: OverlayColours): LayerSpecification[] {
  const legLayers = SEGMENTS.flatMap((segment) => {
    const pattern = LEG_PATTERNS[segment];
    const layers = [
      line(`${segment}-edge`, "tracks", { "line-color": INK, "line-width": legWidth(1.4) }),
      line(segment, "tracks", { "line-color": leg[segment], "line-width": legWidth(1) }),
    ];
    if (pattern !== "solid") {
      const middle = pattern === "dots" ? { "line-width": legWidth(0.5), "line-dasharray": [0, 2.4] } : {};
      layers.push(
        line(`${segment}-${pattern}`, "tracks", {
          "line-color": WHITE,
          "line-width": legWidth(0.16),
          ...middle,
        }),
      );
    }
    return layers.map((layer) => ({ ...layer, filter: ofKind(segment) }));
  });
  const gap = [
    line("gap-edge", "tracks", { "line-color": WHITE, "line-width": 5 }),
    line("gap", "tracks", { "line-color": INK, "line-width": 2.5, "line-dasharray": [1.5, 2.5] }),
  ].map((layer) => ({ ...layer, filter: ofKind("gap") }));
  return [...gap, ...legLayers, arrows("tracks")];
}

function pinLayers({ text: colour, halo }: OverlayColours): LayerSpecification[] {
  const clustered: ExpressionSpecification = ["has", "point_count"];
  return [
    {
      id: "pin",
      type: "symbol",
      source: "pins",
      filter: ["!", clustered],
      layout: {
        ...icon("pin"),
        ...text(["get", "name"], 13),
        "icon-anchor": "bottom",
        "icon-allow-overlap": true,
        "text-anchor": "top",
        "text-max-width": 8,
        "text-optional": true,
      },
      paint: ink(colour, halo),
    },
    {
      id: "cluster",
      type: "circle",
      source: "pins",
      filter: clustered,
      paint: {
        "circle-color": TEAL,
        "circle-radius": ["step", ["get", "point_count"], 16, 10, 19, 100, 22, 1000, 25],
        "circle-stroke-color": WHITE,
        "circle-stroke-width": 2.5,
      },
    },
    {
      id: "cluster-count",
      type: "symbol",
      source: "pins",
      filter: clustered,
      layout: { ...text(["to-string", ["get", "point_count"]], 14), "text-allow-overlap": true },
      paint: { "text-color": WHITE, "text-halo-color": WHITE, "text-halo-width": 0.25 },
    },
  ];
}

function landmarkLayers({ text: colour, halo }: OverlayColours): LayerSpecification[] {
  const symbol = { type: "symbol", source: "landmarks" } as const;
  return [
    {
      ...symbol,
      id: "landmark-label",
      minzoom: 12,
      layout: {
        ...text(["get", "label"], 13),
        "text-variable-anchor": ["literal", ["top", "bottom", "left", "right"]],
        "text-radial-offset": 1.6,
        "text-max-width": 7,
        "symbol-sort-key": ["get", "rank"],
      },
      paint: { ...ink(colour, halo), "text-halo-width": 2 },
    },
    {
      ...symbol,
      id: "landmark",
      layout: {
        ...icon(["get", "icon"]),
        "icon-allow-overlap": true,
        "symbol-sort-key": ["-", 0, ["get", "rank"]],
      },
    },
  ];
}

function positionLayers(): LayerSpecification[] {
  const radius: ExpressionSpecification = ["get", "radiusAtZoom0"];
  const closest: ExpressionSpecification = ["*", radius, 2 ** MAX_MAP_ZOOM];
  return [
    {
      id: "accuracy",
      type: "circle",
      source: "position",
      paint: {
        "circle-radius": ["interpolate", ["exponential", 2], ["zoom"], 0, radius, MAX_MAP_ZOOM, closest],
        "circle-color": OWN_BLUE,
        "circle-opacity": 0.18,
      },
    },
    {
      id: "heading",
      type: "symbol",
      source: "position",
      filter: ["has", "heading"],
      layout: {
        ...icon("heading"),
        "icon-rotate": ["get", "heading"],
        "icon-allow-overlap": true,
        "icon-ignore-placement": true,
      },
    },
    {
      id: "position",
      type: "circle",
      source: "position",
      paint: {
        "circle-radius": 7,
        "circle-color": OWN_BLUE,
        "circle-stroke-color": WHITE,
        "circle-stroke-width": 3,
      },
    },
  ];
}

/** From the bottom up. */
export function overlays(colours: OverlayColours, hasFont: boolean): Overlay[] {
  const route = [
    line("route-edge", "route", { "line-color": WHITE, "line-width": 10 }),
    line("route", "route", { "line-color": TEAL, "line-width": 6 }),
    arrows("route"),
  ];
  const lettered = (layers: LayerSpecification[]): LayerSpecification[] =>
    hasFont ? layers : layers.map(withoutText);
  return [
    { id: "route", layers: route },
    { id: "tracks", layers: trackLayers(colours) },
    {
      id: "pins",
      options: { cluster: true, clusterRadius: 48, clusterMaxZoom: 12 },
      layers: lettered(pinLayers(colours)),
    },
    { id: "landmarks", layers: lettered(landmarkLayers(colours)) },
    { id: "position", layers: positionLayers() },
  ];
}
