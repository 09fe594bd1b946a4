import type { Obstacle } from "@canyon-topo/core";
import { escapesAhead } from "@canyon-topo/core/navigation";
import type { ObstacleWords } from "@canyon-topo/core/topo";
import type { Words } from "@/i18n/words";

export type EscapeWords = { title: string; where: string; note: string | null };

/** The escapes within reach of a party at obstacle `at`, nearest first. */
export function describeEscapesAhead(
  obstacles: readonly Obstacle[],
  described: readonly ObstacleWords[],
  at: number,
  { t, measures }: Words,
): EscapeWords[] {
  return escapesAhead(obstacles, at).flatMap(({ index, distanceM }) => {
    const exit = described[index]?.escape;
    if (!exit) return [];
    const number = index + 1;
    const distance = distanceM === null ? t("topo.distanceUnknown") : measures.distance(distanceM);
    const here = obstacles[index]?.escapeAt === "below" ? "here" : "hereAbove";
    const where = t(`navigate.escape.${index === at ? here : "ahead"}`, { number, distance });
    return { title: exit.title, where, note: exit.note };
  });
}
