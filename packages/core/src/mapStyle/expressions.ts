import type {
  ExpressionSpecification,
  LayerSpecification,
  SymbolLayerSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import { ICON_DENSITY, type MapIcon } from "./assets";

type SymbolLayout = NonNullable<SymbolLayerSpecification["layout"]>;

/** A value that grows with the zoom, from pairs of zoom and value. */
export function byZoom(...stops: [zoom: number, value: number][]): ExpressionSpecification {
  return ["interpolate", ["linear"], ["zoom"], ...stops.flat()];
}

export function oneOf(property: string, ...values: string[]): ExpressionSpecification {
  return ["match", ["get", property], values, true, false];
}

export function shaped(shape: "Point" | "LineString" | "Polygon"): ExpressionSpecification {
  return ["match", ["geometry-type"], [shape, `Multi${shape}`], true, false];
}

export function text(field: ExpressionSpecification, size: number | ExpressionSpecification): SymbolLayout {
  return { "text-field": field, "text-font": ["literal", ["noto"]], "text-size": size };
}

export function withoutText(layer: LayerSpecification): LayerSpecification {
  if (layer.type !== "symbol") return layer;
  const { "text-field": _text, ...layout } = layer.layout ?? {};
  return { ...layer, layout };
}

export function icon(image: MapIcon | ExpressionSpecification, scale = 1): SymbolLayout {
  return { "icon-image": image, "icon-size": scale / ICON_DENSITY };
}

export function ink(colour: string, halo: string): SymbolLayerSpecification["paint"] {
  return { "text-color": colour, "text-halo-color": halo, "text-halo-width": 1.5 };
}
