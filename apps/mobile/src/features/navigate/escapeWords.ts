import type { Obstacle } from "@canyon-topo/core";
import { escapeBehind, escapesAhead } from "@canyon-topo/core/navigation";
import type { ObstacleWords } from "@canyon-topo/core/topo";
import type { Words } from "@/i18n/words";

export type EscapeWords = { title: string; where: string; note: string | null };

/** The escapes within reach of a party at obstacle `at`, nearest first. */
export function describeEscapesAhead(
  obstacles: readonly Obstacle[],
  described: readonly ObstacleWords[],
  at: number,
  { t, measures }: Words,
): (EscapeWords & { isHere: boolean })[] {
  return escapesAhead(obstacles, at).flatMap(({ index, distanceM }) => {
    const exit = described[index]?.escape;
    if (!exit) return [];
    const number = index + 1;
    const distance = distanceM === null ? t("topo.distanceUnknown") : measures.distance(distanceM);
    const here = obstacles[index]?.escapeAt === "below" ? "here" : "hereAbove";
    const where = t(`navigate.escape.${index === at ? here : "ahead"}`, { number, distance });
    return { title: exit.title, where, note: exit.note, isHere: index === at };
  });
}

export type EscapeBehind = EscapeWords & { isWithinReach: boolean };

/** The last escape upstream. Out of the party's reach, it is still a way in for a rescuer. */
export function describeEscapeBehind(
  obstacles: readonly Obstacle[],
  described: readonly ObstacleWords[],
  at: number,
  { t, measures }: Words,
): EscapeBehind | null {
  const behind = escapeBehind(obstacles, at);
  const exit = behind && described[behind.index]?.escape;
  if (!exit) return null;
  const { index, distanceM, isWithinReach } = behind;
  const back = distanceM ? "walkBack" : "justBehind";
  const where = t(`navigate.escape.${isWithinReach ? back : "behind"}`, {
    number: index + 1,
    distance: measures.distance(distanceM ?? 0),
  });
  return { title: exit.title, where, note: exit.note, isWithinReach };
}
