import { MAX_POIS, type PoiInput, type PoiKind } from "../canyon/poi";
import type { GpxWaypoint } from "../gpx/collector";
import { foldedWords } from "../search/fold";

const MAX_NAME_LENGTH = 200;

/** Words of names in English and French, and of Garmin's symbols. */
const KINDS: [PoiKind, RegExp][] = [
  ["parking", /\b(parking|car ?park|stationnement|voiture)\b/],
  ["exit", /\b(echappatoire|echap|escape|sortie|exit)\b/],
  ["spring", /\b(source|fontaine|spring|fountain|drinking water|eau potable)\b/],
  ["viewpoint", /\b(belvedere|point de vue|panorama|viewpoint|scenic area|overlook|lookout)\b/],
  ["shelter", /\b(abri|cabane|refuge|shelter|hut|bothy)\b/],
];

function kindNamed(text: string): PoiKind | undefined {
  const words = foldedWords(text).join(" ");
  return KINDS.find(([, names]) => names.test(words))?.[0];
}

/** A file's first waypoints, as many as a canyon may have, for the author to choose from. */
export function waypointPois(waypoints: readonly GpxWaypoint[]): PoiInput[] {
  return waypoints.slice(0, MAX_POIS).map(({ lat, lng, name, symbol }) => ({
    kind: kindNamed(symbol) ?? kindNamed(name) ?? "other",
    name: name.slice(0, MAX_NAME_LENGTH).replace(/\p{Cs}$/u, ""),
    position: { lat, lng },
  }));
}
