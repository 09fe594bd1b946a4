import type {
  LayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from "@maplibre/maplibre-gl-style-spec";
import type { ArchiveKind } from "../map/schema";
import type { Units } from "../messages/format";
import type { MapColours } from "./colours";
import { withoutText } from "./expressions";
import { hillshadeLayer, landLayers, reliefLayers } from "./ground";
import { labelLayers } from "./labels";
import { wayLayers } from "./ways";

/** An archive's address, or a template with the zooms that it serves. */
export type TileAddress = { url: string } | { tiles: string[]; minzoom: number; maxzoom: number };

/** One whole map. Its sources and layers are named "NAME-…". */
export type TileSet = { name: string } & Partial<Record<ArchiveKind, TileAddress>>;

export type StyleOptions = {
  /** From the bottom up. Each hides those beneath wherever it has tiles, and none waits for another. */
  tileSets: TileSet[];
  /** Null when the font could not be unpacked. The map then has no text. */
  glyphs: string | null;
  colours: MapColours;
  units: Units;
};

export function outdoorStyle({ tileSets, glyphs, colours, units }: StyleOptions): StyleSpecification {
  const sources: Record<string, SourceSpecification> = {};
  const drawing: LayerSpecification[] = [];
  const labels: LayerSpecification[] = [];
  for (const { name, vector, terrain } of tileSets) {
    const named = (layer: LayerSpecification): LayerSpecification => ({
      ...layer,
      id: `${name}-${layer.id}`,
    });
    const [lines, heights] = [`${name}-vector`, `${name}-terrain`];
    if (vector) {
      sources[lines] = { type: "vector", ...vector };
      drawing.push(...landLayers(lines, colours).map(named));
    }
    if (terrain) {
      sources[heights] = { type: "raster-dem", encoding: "terrarium", tileSize: 512, ...terrain };
      drawing.push(named(hillshadeLayer(heights, colours)));
    }
    if (vector) {
      drawing.push(...[...reliefLayers(lines, colours), ...wayLayers(lines, colours)].map(named));
      labels.push(...labelLayers(lines, colours, units).map(named));
    }
  }
  return {
    version: 8,
    ...(glyphs !== null && { glyphs }),
    sources,
    layers: [
      { id: "blank", type: "background", paint: { "background-color": colours.blank } },
      { id: "grid", type: "background", paint: { "background-pattern": "grid" } },
      ...drawing,
      ...(glyphs === null ? labels.map(withoutText) : labels),
    ],
  };
}
