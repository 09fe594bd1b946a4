import {
  API_VERSION,
  distanceM,
  type Language,
  type LatLng,
  MAX_ROAD_DISTANCE_M,
  type Route,
  type RouteStep,
} from "@canyon-topo/core";
import type { Engine } from "./engine";

export type NoDrive = "noRoute" | "noRoadNearby" | "noGraph" | "down";
export type Trip = { from: LatLng; to: LatLng; language: Language };

type OsrmStep = Pick<RouteStep, "name" | "distance" | "duration"> & {
  ref?: string;
  maneuver: RouteStep["maneuver"] & { instruction: string };
};
type OsrmRoute = Pick<Route, "distance" | "duration" | "geometry"> & { legs: [{ steps: OsrmStep[] }] };

const LOCALES: Record<Language, string> = { en: "en-US", fr: "fr-FR" };

/** The binding passes on an error's words but not its number: 171, then 170, 442 and 154. */
const REFUSALS: [RegExp, NoDrive][] = [
  [/^No suitable edges/, "noRoadNearby"],
  [/unconnected regions|^No path could be found|^Path distance exceeds/, "noRoute"],
];

function queryFor({ from, to, language }: Trip): object {
  return {
    // Left to itself, the engine looks for a road up to 35 km away.
    locations: [from, to].map(({ lat, lng }) => ({ lat, lon: lng, search_cutoff: MAX_ROAD_DISTANCE_M })),
    costing: "auto",
    language: LOCALES[language],
    format: "osrm",
    shape_format: "geojson",
    // One step for a roundabout, which names the exit.
    roundabout_exits: false,
  };
}

/** The engine's French has an exit in the masculine, mixes "2e" with "3ème", and says "at once" for a sharp turn. */
function corrected(instruction: string): string {
  return instruction
    .replace("la 1er sortie", "la 1re sortie")
    .replace(/(?<=\d)ème sortie/, "e sortie")
    .replace(/tout de suite à (?=droite|gauche)/, "franchement à ");
}

function stepOf({ name, ref, distance, duration, maneuver }: OsrmStep): RouteStep {
  const { type, modifier, location, instruction } = maneuver;
  return {
    name: name || ref || "",
    distance,
    duration,
    instruction: corrected(instruction),
    maneuver: { type, modifier, location },
  };
}

function gapTo(place: LatLng, [lng, lat]: [number, number] = [place.lng, place.lat]): number {
  return Math.round(distanceM(place, { lat, lng }));
}

export async function findDrive(engine: Engine, trip: Trip): Promise<Route | NoDrive> {
  const answer = await engine.ask(queryFor(trip));
  if (typeof answer === "string") return answer;
  if ("refusal" in answer) return REFUSALS.find(([words]) => words.test(answer.refusal))?.[1] ?? "down";

  const [{ distance, duration, geometry, legs }] = (answer.reply as { routes: [OsrmRoute] }).routes;
  // The engine stops where a closed road begins, however far that is from the goal, and calls it a success.
  const gapM = gapTo(trip.to, geometry.coordinates.at(-1));
  if (Math.max(gapM, gapTo(trip.from, geometry.coordinates[0])) > MAX_ROAD_DISTANCE_M) return "noRoadNearby";
  return {
    version: API_VERSION,
    code: "Ok",
    distance,
    duration,
    geometry,
    steps: legs[0].steps.map(stepOf),
    gapM,
  };
}
