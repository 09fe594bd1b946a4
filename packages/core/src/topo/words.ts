import type { ObstacleInput, ObstacleType } from "../canyon/obstacle";
import type { Measures } from "../messages/format";
import type { Translate } from "../messages/translate";

export type Reader = { t: Translate; measures: Measures };

/** Everything that is said of one obstacle, wherever it is shown. Null where there is nothing to say. */
export type ObstacleWords = {
  /** From 1. */
  number: number;
  /** "Rappel 12 m", or "Rappel, height unknown". */
  title: string;
  /** From the previous obstacle: "40 m further on" or "distance unknown". A bare figure could pass for a height. */
  distance: string | null;
  /** The same, for a place under the title, where "further on" could point to the next one: "40 m after no. 3". */
  whereabouts: string | null;
  /** Anchor, bank, handline, pool and alternatives, in that order. */
  details: string[];
  /** "Check the pool first", for whatever can be jumped or slid. On a forbidden drop it would read as leave to go. */
  caution: string | null;
  /** All but `do_not_descend`, which is `forbidden`. */
  hazards: string[];
  /** "Do not descend", and where to leave instead. */
  forbidden: { title: string; advice: string; summary: string } | null;
  escape: {
    /** "Escape below, right bank". */
    title: string;
    note: string | null;
    /** Set on the last exit before a drop that must not be descended. */
    lastExit: string | null;
  } | null;
  note: string | null;
  /** All of it but the note, as sentences for a screen reader. */
  spoken: string;
};

type Way = Pick<ObstacleInput, "type" | "heightM">;

export const isDrop = (type: ObstacleType): boolean => type !== "swim" && type !== "walk";
export const endsInPool = (obstacle: ObstacleInput): boolean =>
  [obstacle, ...obstacle.alternatives].some(({ type }) => type === "jump" || type === "slide");
export const isForbidden = ({ hazards }: ObstacleInput): boolean => hazards.includes("do_not_descend");

/** "Rappel 12 m". A swim or a walk needs no height, so only a drop says that it lacks one. */
export function obstacleTitle({ type, heightM }: Way, { t, measures }: Reader): string {
  const name = t(`canyon.type.${type}`);
  if (heightM !== null) return `${name} ${measures.height(heightM)}`;
  return isDrop(type) ? t("topo.heightUnknown", { type: name }) : name;
}

/** Takes the whole descent, because what an exit means depends on what comes after it. */
export function describeObstacles(obstacles: readonly ObstacleInput[], reader: Reader): ObstacleWords[] {
  const { t, measures } = reader;
  const { exitOf, forbiddenAfter } = pairExits(obstacles);
  return obstacles.map((obstacle, index) => {
    const { distanceFromPrevM, hazards, fromBelay } = obstacle;
    const length = distanceFromPrevM === null ? null : measures.distance(distanceFromPrevM);
    const further = length && t("topo.further", { distance: length });
    const follows = index > 0 && !fromBelay;
    const distance = follows ? (further ?? t("topo.distanceUnknown")) : distanceFromPrevM ? further : null;
    const words = {
      number: index + 1,
      title: obstacleTitle(obstacle, reader),
      distance,
      whereabouts: follows && length ? t("topo.after", { distance: length, number: index }) : distance,
      details: detailsOf(obstacle, reader),
      caution: endsInPool(obstacle) && !isForbidden(obstacle) ? t("topo.checkPool") : null,
      hazards: [...new Set(hazards)]
        .filter((hazard) => hazard !== "do_not_descend")
        .map((hazard) => t(`canyon.hazard.${hazard}`)),
      forbidden: isForbidden(obstacle) ? forbiddenWords(index, exitOf.get(index), t) : null,
      escape: obstacle.escapeRoute ? escapeWords(obstacle, forbiddenAfter.get(index), t) : null,
      note: obstacle.note || null,
    };
    return { ...words, spoken: speak(words) };
  });
}

type Exit = { index: number; level: ObstacleInput["escapeAt"] };

/** A forbidden drop's own escape counts only when it is known to be above. */
function pairExits(obstacles: readonly ObstacleInput[]): {
  exitOf: Map<number, Exit>;
  forbiddenAfter: Map<number, number>;
} {
  const exitOf = new Map<number, Exit>();
  const forbiddenAfter = new Map<number, number>();
  let latest: Exit | undefined;
  obstacles.forEach((obstacle, index) => {
    const own = obstacle.escapeRoute ? { index, level: obstacle.escapeAt } : undefined;
    const exit = own?.level === "above" ? own : latest;
    if (exit && isForbidden(obstacle)) {
      exitOf.set(index, exit);
      if (!forbiddenAfter.has(exit.index)) forbiddenAfter.set(exit.index, index);
    }
    latest = own ?? latest;
  });
  return { exitOf, forbiddenAfter };
}

function detailsOf(obstacle: ObstacleInput, reader: Reader): string[] {
  const { t } = reader;
  const { type, anchor, bank, fromBelay, handline, pool, alternatives } = obstacle;
  const details = [
    (isDrop(type) || anchor !== "unknown") && t(`canyon.anchor.${anchor}`),
    bank && t(`canyon.bank.${bank}`),
    fromBelay && t("topo.fromBelay"),
    handline && t("topo.handline"),
    pool && t(`canyon.pool.${pool}`),
    ...alternatives.map((way) => t("topo.alternative", { way: obstacleTitle(way, reader) })),
  ];
  return details
    .filter((detail) => typeof detail === "string")
    .map((detail, index) =>
      index === 0 ? detail.charAt(0).toUpperCase() + detail.slice(1) : detail.toLowerCase(),
    );
}

function forbiddenWords(index: number, exit: Exit | undefined, t: Translate): ObstacleWords["forbidden"] {
  const advice = exit
    ? t(`topo.leave.${exit.level ?? "unknown"}`, { number: exit.index + 1 })
    : t("topo.leave.none");
  const summary = `${t("topo.forbidden", { number: index + 1 })} ${advice}`;
  return { title: t("canyon.hazard.do_not_descend"), advice, summary };
}

function escapeWords(
  { escapeAt, escapeBank, escapeNote }: ObstacleInput,
  forbiddenIndex: number | undefined,
  t: Translate,
): ObstacleWords["escape"] {
  const level = t(`topo.escape.${escapeAt ?? "unknown"}`);
  return {
    title: escapeBank ? `${level}, ${t(`canyon.bank.${escapeBank}`)}` : level,
    note: escapeNote || null,
    lastExit: forbiddenIndex === undefined ? null : t("topo.lastExit", { number: forbiddenIndex + 1 }),
  };
}

function speak(words: Omit<ObstacleWords, "spoken">): string {
  const { number, title, distance, forbidden, details, caution, hazards, escape: exit } = words;
  return [
    `${number}. ${title}`,
    forbidden?.title,
    forbidden?.advice,
    distance,
    details.join(", "),
    caution,
    hazards.join(", "),
    exit?.title,
    exit?.lastExit,
    exit?.note,
  ]
    .flatMap((sentence) => (sentence ? sentence.replace(/\.?$/, ".") : []))
    .join(" ");
}
