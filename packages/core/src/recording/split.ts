import type { Place } from "../canyon/schema";
import { distanceM, type LatLng } from "../geo/position";
import { MIN_TRACK_POINTS, SEGMENTS, type Segment, type TrackInput, type TrackPoint } from "../track/schema";
import type { Recording } from "./clean";
import type { Cuts } from "./cuts";

/** A recording's three legs, and what they suggest for the canyon. */
export type Outing = {
  /** Without a leg that the cuts leave empty. */
  tracks: TrackInput[];
  lengthsM: Record<Segment, number>;
  places: Record<Place, LatLng>;
  approachMin: number | null;
  descentMin: number | null;
  returnMin: number | null;
  dropM: number | null;
};

/** A day that ends this near its beginning ends at the same car. */
const SAME_CAR_M = 50;
/** More than this is a clock that was reset, or a file of several days. */
const LONGEST_LEG_MIN = 48 * 60;

function minutes(from: number | null | undefined, to: number | null | undefined): number | null {
  const span = ((to ?? Number.NaN) - (from ?? Number.NaN)) / 60_000;
  // An empty leg was not recorded, which does not mean that it takes no time.
  return span > 0 && span <= LONGEST_LEG_MIN ? Math.round(span) : null;
}

/** Cuts may come in either order, and from a slider that overshoots. */
export function splitRecording(recording: Recording, cuts: Cuts): Outing {
  const { points, breaks, times, leavingTimes, alongM } = recording;
  const last = points.length - 1;
  const within = (cut: number): number => Math.max(0, Math.min(last, Math.round(cut)));
  const [start, end] = [within(Math.min(...cuts)), within(Math.max(...cuts))];
  const legs: Record<Segment, Cuts> = { approach: [0, start], descent: [start, end], return: [end, last] };

  const track = (segment: Segment): TrackInput => {
    const [from, to] = legs[segment];
    const inside = breaks.filter((at) => at > from && at <= to);
    return { segment, points: points.slice(from, to + 1), breaks: inside.map((at) => at - from) };
  };
  const lengthM = ([from, to]: Cuts): number => (alongM[to] as number) - (alongM[from] as number);
  const place = (at: number): LatLng => {
    const { lat, lng } = points[at] as TrackPoint;
    return { lat, lng };
  };
  const drop = Math.round((points[start]?.ele ?? Number.NaN) - (points[end]?.ele ?? Number.NaN));

  return {
    tracks: SEGMENTS.map(track).filter((leg) => leg.points.length >= MIN_TRACK_POINTS),
    lengthsM: {
      approach: lengthM(legs.approach),
      descent: lengthM(legs.descent),
      return: lengthM(legs.return),
    },
    places: {
      departureParking: place(0),
      start: place(start),
      end: place(end),
      arrivalParking: place(distanceM(place(0), place(last)) <= SAME_CAR_M ? 0 : last),
    },
    // Waits at the cuts count in the descent, and waits by the car in no leg.
    approachMin: minutes(leavingTimes[0], times[start]),
    descentMin: minutes(times[start], leavingTimes[end]),
    returnMin: minutes(leavingTimes[end], times[last]),
    dropM: drop > 0 ? drop : null,
  };
}
