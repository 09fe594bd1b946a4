import { contours } from "d3-contour";
import type { Feature, Geometry, Position } from "geojson";
import { item, rounded, SHEET, type Spot, toLatLng } from "../ground";
import type { Field } from "../terrain/field";

/** `min_zoom` is Protomaps' own property. Here it also decides which tiles hold the feature. */
export type Tags = { kind: string; min_zoom: number } & Record<string, string | number | undefined>;
export type Shape = Feature<Geometry, Tags>;

function position(spot: Spot): Position {
  const { lat, lng } = toLatLng(spot);
  return [lng, lat];
}

function shape(geometry: Geometry, tags: Tags): Shape {
  const known = Object.fromEntries(Object.entries(tags).filter(([, value]) => value !== undefined));
  return { type: "Feature", geometry, properties: known as Tags };
}

export function point(spot: Spot, tags: Tags): Shape {
  return shape({ type: "Point", coordinates: position(spot) }, tags);
}

export function line(spots: Spot[], tags: Tags): Shape {
  return shape({ type: "LineString", coordinates: spots.map(position) }, tags);
}

/** The outline, then any holes. */
export function area(rings: Spot[][], tags: Tags): Shape {
  return shape(
    { type: "Polygon", coordinates: rings.map((ring) => [...ring, item(ring, 0)].map(position)) },
    tags,
  );
}

/** The patches in which a field is above `level`, leaving out specks. Each is an outline, then its holes. */
export function patchesAbove({ size, values }: Field, level: number): Spot[][][] {
  const scale = SHEET.size / size;
  const { coordinates } = contours().size([size, size]).contour(Array.from(values), level);
  return coordinates
    .map((rings) =>
      rings
        .filter((ring) => ring.length > 10)
        .map((ring) =>
          rounded(
            ring.slice(1).map(([x = 0, y = 0]): Spot => [x * scale, y * scale]),
            1,
          ),
        ),
    )
    .filter((rings) => rings.length > 0);
}
