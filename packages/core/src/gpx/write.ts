import type { PoiInput, PoiKind } from "../canyon/poi";
import type { Places } from "../canyon/publishing";
import { PLACES, type Place } from "../canyon/schema";
import type { Translate } from "../messages/translate";
import { foldedWords } from "../search/fold";
import { trackParts } from "../track/length";
import { inOutingOrder, type Segment, type TrackLine, type TrackPoint } from "../track/schema";

/** A canyon is a whole outing as it is. For one track, give its name and that track alone. */
export type GpxOuting = Partial<Places> & {
  name: string;
  tracks: readonly (TrackLine & { segment: Segment })[];
  pois?: readonly Pick<PoiInput, "kind" | "name" | "position">[];
};

/** Garmin's names, which most other devices and apps follow. */
const SYMBOLS: Record<Place | PoiKind, string> = {
  departureParking: "Parking Area",
  start: "Flag, Green",
  end: "Flag, Red",
  arrivalParking: "Parking Area",
  parking: "Parking Area",
  spring: "Drinking Water",
  viewpoint: "Scenic Area",
  shelter: "Lodge",
  exit: "Trail Head",
  other: "Flag, Blue",
};

function element(name: string, text: string): string {
  const escaped = text
    // XML cannot hold most of these, even escaped.
    .replace(/[\p{Cc}\p{Cs}\ufffe\uffff]+/gu, " ")
    .replace(/&/g, "&amp;")
    .replace(/</g, "&lt;")
    .replace(/>/g, "&gt;");
  return `<${name}>${escaped}</${name}>`;
}

/** GPX allows no exponent. */
function decimal(value: number): string {
  return value !== 0 && Math.abs(value) < 1e-6 ? value.toFixed(15) : String(value);
}

function point(name: string, { lat, lng, ele }: TrackPoint, details = ""): string {
  const elevation = ele === undefined ? "" : `<ele>${decimal(ele)}</ele>`;
  // In GPX the antimeridian is -180 only.
  return `<${name} lat="${decimal(lat)}" lon="${decimal(lng === 180 ? -180 : lng)}">${elevation}${details}</${name}>`;
}

/** GPX 1.1, to be saved as UTF-8: the places and points of interest, then the legs in the order of the day. */
export function writeGpx(outing: GpxOuting, t: Translate): string {
  const waypoint = (position: TrackPoint, name: string, kind: Place | PoiKind): string =>
    point("wpt", position, element("name", name) + element("sym", SYMBOLS[kind]));
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Canyon Topo" xmlns="http://www.topografix.com/GPX/1/1">',
    `<metadata>${element("name", outing.name)}</metadata>`,
    ...PLACES.flatMap((place) => {
      const position = outing[place];
      return position ? waypoint(position, t(`canyon.place.${place}`), place) : [];
    }),
    ...(outing.pois ?? []).map(({ position, name, kind }) =>
      waypoint(position, name || t(`canyon.poi.${kind}`), kind),
    ),
    ...inOutingOrder(outing.tracks).flatMap((leg) => [
      // The leg comes first because a watch shows only the start of a name.
      `<trk>${element("name", `${t(`canyon.segment.${leg.segment}`)} - ${outing.name}`)}`,
      ...trackParts(leg).map(
        (part) => `<trkseg>\n${part.map((at) => point("trkpt", at)).join("\n")}\n</trkseg>`,
      ),
      "</trk>",
    ]),
    "</gpx>\n",
  ].join("\n");
}

/** Lower-case ASCII, so that it is safe in a header, in a path and on any device. */
export function gpxFileName(canyonName: string, segment?: Segment): string {
  const words = foldedWords(canyonName)
    .join(" ")
    .slice(0, 60)
    .match(/[a-z0-9]+/g) ?? ["canyon"];
  // The ending also keeps a canyon named "Aux" or "Con" clear of the names that Windows reserves.
  return `${words.join("-")}-${segment ?? "outing"}.gpx`;
}
