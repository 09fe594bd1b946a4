import { distanceM, type LatLng } from "../geo/position";
import type { Message } from "../messages/translate";
import type { Segment } from "../track/schema";
import { PLACES, type Place } from "./schema";

const MAX_TRACK_START_M = 500;

/** Where each leg must begin. */
export const TRACK_STARTS_AT = {
  approach: "departureParking",
  descent: "start",
  return: "end",
} as const satisfies Record<Segment, Place>;

export type Places = Record<Place, LatLng | null>;
type Leg = { segment: Segment; points: readonly LatLng[] };

export type CanyonProblem = {
  /** The part of the canyon that mends it. */
  part: "obstacles" | "places" | "tracks";
  message: Message;
  /** The leg whose other end is the near one: reversing it mends the problem. */
  reversible?: Segment;
};

/** Checked whenever both the track and its place exist, in a draft too. */
export function trackStartProblem({ segment, points }: Leg, places: Places): CanyonProblem | null {
  const place = places[TRACK_STARTS_AT[segment]];
  const first = points[0];
  const last = points[points.length - 1];
  if (!place || !first || !last) return null;
  const distance = distanceM(first, place);
  if (distance <= MAX_TRACK_START_M) return null;
  const reversible = distanceM(last, place) <= MAX_TRACK_START_M;
  return {
    part: "tracks",
    message: {
      key: `canyon.${reversible ? "trackBackwards" : "trackFar"}.${segment}`,
      values: { distance: Math.ceil(distance), limit: MAX_TRACK_START_M },
    },
    ...(reversible && { reversible: segment }),
  };
}

/** What stops a canyon from being saved at all. */
export function draftProblems(canyon: Places & { tracks: readonly Leg[] }): CanyonProblem[] {
  return canyon.tracks.flatMap((track) => trackStartProblem(track, canyon) ?? []);
}

/** Everything that stops a canyon from being published. */
export function publishProblems(
  canyon: Places & { obstacles: readonly unknown[]; tracks: readonly Leg[] },
): CanyonProblem[] {
  const problems: CanyonProblem[] = [];
  if (canyon.obstacles.length === 0) {
    problems.push({ part: "obstacles", message: { key: "canyon.missing.obstacle" } });
  }
  for (const place of PLACES) {
    if (!canyon[place]) problems.push({ part: "places", message: { key: `canyon.missing.${place}` } });
  }
  if (!canyon.tracks.some(({ segment }) => segment === "descent")) {
    problems.push({ part: "tracks", message: { key: "canyon.missing.descentTrack" } });
  }
  return [...problems, ...draftProblems(canyon)];
}
