import { type Canyon, formatPosition } from "@canyon-topo/core";
import { formatDegreesMinutes, type TimedFix } from "@canyon-topo/core/navigation";
import { describeObstacles } from "@canyon-topo/core/topo";
import {
  describeEscapeBehind,
  describeEscapesAhead,
  type EscapeBehind,
  type EscapeWords,
} from "@/features/navigate/escapeWords";
import { describeAccuracy } from "@/features/navigate/fixAge";
import type { Outing } from "@/features/navigate/outing";
import type { Words } from "@/i18n/words";
import { nameWithRegion, placeLines } from "./share";

/** Where in the canyon the party is, as far as the app knows. */
export type Whereabouts = {
  /** "No. 3 of 12, Rappel 28 m", and when it was marked. */
  marked: { text: string; time: number } | null;
  /** Those within reach of the marked obstacle. With none marked, all of them. */
  escapes: EscapeWords[];
  behind: EscapeBehind | null;
};

export function whereabouts({ obstacles }: Canyon, mark: Outing["mark"], words: Words): Whereabouts {
  const { t } = words;
  const described = describeObstacles(obstacles, words);
  const obstacle = mark && described[mark.index];
  if (!mark || !obstacle) {
    const escapes = described.flatMap(({ escape: exit, number }) =>
      exit ? { ...exit, where: t("navigate.escape.at", { number }) } : [],
    );
    return { marked: null, escapes, behind: null };
  }
  const { number, title } = obstacle;
  return {
    marked: { text: t("emergency.obstacle", { number, total: obstacles.length, title }), time: mark.time },
    escapes: describeEscapesAhead(obstacles, described, mark.index, words),
    behind: describeEscapeBehind(obstacles, described, mark.index, words),
  };
}

type Situation = { canyon: Canyon | undefined; fix: TimedFix | null; place: Whereabouts | undefined };

/** What a rescuer needs, the position first. Times are given as such, since a message may leave much later. */
export function rescueMessage({ canyon, fix, place }: Situation, words: Words): string {
  const { t, dates } = words;
  const marked = place?.marked;
  const exit = marked && (place.behind?.isWithinReach ? place.behind : place.escapes[0]);
  return [
    t("emergency.message.opening"),
    fix
      ? t("emergency.message.position", {
          position: `${formatPosition(fix)} (${formatDegreesMinutes(fix)}) ${describeAccuracy(fix, words)}`,
          time: dates.moment(fix.time),
        })
      : t("emergency.message.noPosition"),
    canyon && t("emergency.line", { name: t("emergency.canyon"), value: nameWithRegion(canyon) }),
    marked && t("emergency.message.marked", { obstacle: marked.text, time: dates.moment(marked.time) }),
    exit && `${exit.title}. ${exit.where}`,
    ...(canyon ? placeLines(canyon, ["start", "end"], words) : []),
    t("emergency.message.toFill"),
  ]
    .filter(Boolean)
    .join("\n");
}
