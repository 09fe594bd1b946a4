import type { Feature, FeatureCollection, Geometry } from "geojson";
import type { LatLng } from "../geo/position";
import { trackParts } from "../track/length";
import type { Segment, TrackLine } from "../track/schema";
import type { MapIcon } from "./assets";
import { metresPerPixel } from "./view";

export type Leg = TrackLine & { segment: Segment };
export type Landmark = { position: LatLng; icon: MapIcon; label: string };
export type Pin = { id: string; name: string; start: LatLng | null };
export type OwnPosition = LatLng & { accuracyM: number | null; headingDeg: number | null };

const collect = (features: Feature[]): FeatureCollection => ({ type: "FeatureCollection", features });
const feature = (geometry: Geometry, properties: object): Feature => ({
  type: "Feature",
  geometry,
  properties,
});
const point = ({ lat, lng }: LatLng): Geometry => ({ type: "Point", coordinates: [lng, lat] });
const lines = (parts: readonly (readonly LatLng[])[]): Geometry => ({
  type: "MultiLineString",
  coordinates: parts.map((part) => part.map(({ lat, lng }) => [lng, lat])),
});

/** Earlier landmarks are drawn over later ones. */
export function landmarkData(landmarks: readonly Landmark[]): FeatureCollection {
  return collect(
    landmarks.map(({ position, icon, label }, rank) => feature(point(position), { icon, label, rank })),
  );
}

/** Each leg's recorded parts, and the straight gaps between them. */
export function trackData(tracks: readonly Leg[] = []): FeatureCollection {
  return collect(
    tracks.flatMap((track) => {
      const drawn = {
        [track.segment]: trackParts(track).filter((part) => part.length > 1),
        gap: track.breaks.map((at) => track.points.slice(at - 1, at + 1)),
      };
      return Object.entries(drawn).flatMap(([kind, parts]) =>
        parts.length > 0 ? feature(lines(parts), { kind, segment: track.segment }) : [],
      );
    }),
  );
}

export function routeData(route: readonly LatLng[] = []): FeatureCollection {
  return collect(route.length > 1 ? [feature(lines([route]), {})] : []);
}

export function pinData(pins: readonly Pin[] = []): FeatureCollection {
  return collect(pins.flatMap(({ id, name, start }) => (start ? feature(point(start), { id, name }) : [])));
}

export function positionData(own: OwnPosition | null): FeatureCollection {
  if (!own) return collect([]);
  const radiusAtZoom0 = (own.accuracyM ?? 0) / metresPerPixel({ center: own, zoom: 0 });
  return collect([
    feature(point(own), { radiusAtZoom0, ...(own.headingDeg !== null && { heading: own.headingDeg }) }),
  ]);
}
