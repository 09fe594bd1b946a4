import { MAX_POIS, type PoiInput, type PoiKind } from "../canyon/poi";
import { distanceM } from "../geo/position";
import type { GpxTrack, GpxWaypoint } from "../gpx/collector";
import { foldedWords } from "../search/fold";
import type { Ends } from "./cuts";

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

/** Whole names only: "Départ du sentier" is no canyon's start, and a bare "Sortie" may be an escape. */
const END_NAMES = {
  start: /^(start|depart|debut|entree|entry|drop in|mise a l eau)$/,
  end: /^(end|fin|arrivee|finish|take out)$/,
};
const OF_CANYON = /\b(canyon|canyoning|descente|descent|du|de|la|of|the)\b/g;
/** Apps mark where the recording itself starts and ends with the same words. */
const BY_THE_CAR_M = 100;

/** The waypoints that are named as the canyon's start and end. */
export function waypointEnds({ points, waypoints }: Pick<GpxTrack, "points" | "waypoints">): Ends {
  const cars = [...points.slice(0, 1), ...points.slice(-1)];
  const named = (end: keyof Ends): GpxWaypoint | undefined =>
    waypoints.slice(0, MAX_POIS).find((waypoint) => {
      const name = foldedWords(waypoint.name).join(" ");
      const isExit = end === "end" && /^(sortie (du )?canyon|canyon exit)$/.test(name);
      const isNamed = isExit || END_NAMES[end].test(name.replace(OF_CANYON, "").trim());
      return isNamed && cars.every((car) => distanceM(car, waypoint) > BY_THE_CAR_M);
    });
  return { start: named("start"), end: named("end") };
}
