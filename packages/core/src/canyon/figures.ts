import { distanceM } from "../geo/position";
import type { ObstacleInput } from "./obstacle";
import type { CanyonFigures, CanyonInput } from "./schema";

type Drop = Pick<ObstacleInput, "type" | "heightM">;
type Times = Pick<CanyonInput, "approachMin" | "descentMin" | "returnMin">;
type Parkings = Pick<CanyonInput, "departureParking" | "arrivalParking">;

/** Car parks this close are one for the purpose of leaving a single car. */
const SAME_CAR_PARK_M = 200;

/** Unknown unless all three legs are known: a partial sum would understate the day. */
export function totalMinutes({ approachMin, descentMin, returnMin }: Times): number | null {
  if (approachMin === null || descentMin === null || returnMin === null) return null;
  return approachMin + descentMin + returnMin;
}

/** Twice the rappel, rounded up to 10 m. A total with no spare. */
export function minimumRopeM(rappelM: number): number {
  return Math.ceil(rappelM / 5) * 10;
}

export function canyonFigures(
  canyon: Times & Parkings & Pick<CanyonInput, "statedRopeM"> & { obstacles: readonly Drop[] },
): CanyonFigures {
  const rappels = canyon.obstacles.filter(({ type }) => type === "rappel");
  const longestRappelM = greatest(rappels.map(({ heightM }) => heightM));
  const { departureParking, arrivalParking } = canyon;
  return {
    totalMin: totalMinutes(canyon),
    longestRappelM,
    ropeM: greatest([longestRappelM === null ? null : minimumRopeM(longestRappelM), canyon.statedRopeM]),
    ropeAtLeast: rappels.some(({ heightM }) => heightM === null),
    shuttle:
      departureParking && arrivalParking && distanceM(departureParking, arrivalParking) > SAME_CAR_PARK_M,
  };
}

function greatest(values: readonly (number | null)[]): number | null {
  const known = values.filter((value) => value !== null);
  return known.length > 0 ? Math.max(...known) : null;
}
