import type { ObstacleInput } from "../canyon/obstacle";

export type Escape = {
  index: number;
  /** From the obstacle where the party is. Null when any distance on the way is unknown. */
  distanceM: number | null;
};

function withStepTo(obstacle: ObstacleInput, distanceM: number | null): number | null {
  const stepM = obstacle.distanceFromPrevM ?? (obstacle.fromBelay ? 0 : null);
  return distanceM === null || stepM === null ? null : distanceM + stepM;
}

/**
 * The escapes that a party at an obstacle can count on, nearest first. It ends at the first that cannot be lost:
 * the obstacle's own may be above it, and is out of reach once the rope is pulled.
 */
export function escapesAhead(obstacles: readonly ObstacleInput[], at: number): Escape[] {
  const found: Escape[] = [];
  let distanceM: number | null = 0;
  for (const [index, obstacle] of obstacles.entries()) {
    if (index < at) continue;
    if (index > at) distanceM = withStepTo(obstacle, distanceM);
    const isForbidden = obstacle.hazards.includes("do_not_descend");
    if (obstacle.escapeRoute && !(isForbidden && obstacle.escapeAt === "below")) {
      found.push({ index, distanceM });
      if (index > at || obstacle.escapeAt === "below") break;
    }
    // Whatever lies below a drop that must not be descended is no way out.
    if (isForbidden) break;
  }
  return found;
}

/**
 * The last escape upstream of a party at the top of an obstacle. It is within reach while only walking lies
 * between, as when it leaves from the foot of the drop that they have just come down.
 */
export function escapeBehind(
  obstacles: readonly ObstacleInput[],
  at: number,
): (Escape & { isWithinReach: boolean }) | null {
  let isWithinReach = !obstacles[at]?.fromBelay;
  let distanceM: number | null = 0;
  for (let index = at - 1; index >= 0; index--) {
    distanceM = withStepTo(obstacles[index + 1] as ObstacleInput, distanceM);
    const { type, escapeRoute, escapeAt } = obstacles[index] as ObstacleInput;
    if (escapeRoute)
      return { index, distanceM, isWithinReach: isWithinReach && (escapeAt === "below" || type === "walk") };
    isWithinReach &&= type === "walk";
  }
  return null;
}
