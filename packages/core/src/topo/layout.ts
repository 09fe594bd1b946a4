import type { ObstacleInput } from "../canyon/obstacle";
import type { Translate } from "../messages/translate";
import { type Caption, layoutCaption } from "./captions";
import { placeSteps, type Step } from "./flights";
import { HATCH_SPACING, type Picture } from "./marks";
import type { Setting } from "./pen";
import { drawProfile } from "./profile";
import { reliefOf } from "./relief";
import { isDrop, type ObstacleWords } from "./words";

/** `perMetre` is the scale of drops. */
type Proportions = { profileWidth: number; perMetre: number };

export type TopoOptions = {
  t: Translate;
  /** From 280. */
  width: number;
  fontScale?: number;
  /** On paper every note is shown, and the sheet decides how much room the profile gets. */
  print?: Proportions & {
    setting: Setting;
    /** The obstacles that head a column, by index. They change no row's height. */
    heads?: readonly number[];
  };
  /** The obstacle whose note is shown, by index, and the room to leave under it. */
  open?: { index: number; slotHeight: number };
  /** By index. */
  reportCounts?: readonly number[];
};

/** One obstacle, in coordinates of its own. */
export type TopoRow = {
  top: number;
  height: number;
  /** Around the obstacle's own words, ending in the room asked for by `open`. */
  card: { x: number; y: number; width: number; height: number };
  /** Left until it is asked for, since a list shows few of its rows. */
  draw(): Picture;
};

/** From this distance the way to an obstacle is drawn as a break. */
const LONG_WALK_M = 200;
/** A drop of more metres than this shrinks the scale, so that it stays within a screen or a column. */
const TALLEST_AT_SCALE_M = 70;
const NARROWEST_PROFILE = 84;
const NARROWEST_CAPTION = 226;
/** The rock under the last pool of a flight. */
const FOOTING = 13;
const VIGNETTE_FOOTING = 8;

function screenProportions(width: number, fontScale: number): Proportions {
  const spare = Math.min(width * 0.4, width - NARROWEST_CAPTION * fontScale);
  return { profileWidth: Math.round(Math.max(NARROWEST_PROFILE, spare)), perMetre: 6 };
}

/** A notebook rarely gives distances, and "distance unknown" on every row would bury what it does give. */
function sayOnceThatNoDistanceIsKnown(
  obstacles: readonly ObstacleInput[],
  described: readonly ObstacleWords[],
  t: Translate,
): readonly ObstacleWords[] {
  if (obstacles.length < 3 || obstacles.some(({ distanceFromPrevM }) => distanceFromPrevM !== null))
    return described;
  return described.map((words, index) => {
    const distance = index === 0 ? t("topo.noDistances") : null;
    return { ...words, distance, whereabouts: distance };
  });
}

/** The whole drawing: a side profile that runs down the page, and each obstacle's words beside it. */
export function layoutTopo(
  obstacles: readonly ObstacleInput[],
  described: readonly ObstacleWords[],
  { t, width, fontScale = 1, print, open, reportCounts }: TopoOptions,
): TopoRow[] {
  const { profileWidth, perMetre: fullScale } = print ?? screenProportions(width, fontScale);
  const tallestM = Math.max(1, ...obstacles.map(({ type, heightM }) => (isDrop(type) && heightM) || 0));
  const perMetre = fullScale * Math.min(1, TALLEST_AT_SCALE_M / tallestM);
  const [printed, setting] = [print !== undefined, print?.setting ?? "roomy"];
  const apart = setting === "vignettes";
  const column = {
    left: profileWidth + (setting === "roomy" ? 8 : 6),
    right: width - (printed ? 1.5 : 12),
    fontScale,
    printed,
    setting,
  };

  const parts = sayOnceThatNoDistanceIsKnown(obstacles, described, t).flatMap((words, index) => {
    const obstacle = obstacles[index];
    if (!obstacle) return [];
    const relief = reliefOf(obstacle, obstacles[index + 1], perMetre);
    const count = reportCounts?.[index];
    const reports = count ? t("topo.reports", { count }) : null;
    // A later pitch, or the branch to an escape, needs the room under the rock.
    const isClearBelow =
      apart && relief.basin !== "belay" && !(obstacle.escapeRoute && obstacle.escapeAt !== "above");
    const rockDepth = isClearBelow ? relief.fall + relief.depth + VIGNETTE_FOOTING : null;
    const captionOf = (showNote: boolean, slotHeight: number): Caption =>
      layoutCaption({ obstacle, words, reports, showNote, slotHeight, fall: relief.fall, rockDepth }, column);
    // The profile is planned with every note closed, so that opening one moves nothing sideways.
    const closed = captionOf(printed, 0);
    const caption = open?.index === index ? captionOf(true, open.slotHeight) : closed;
    const footY = closed.lipY + relief.fall;
    const closedHeight = Math.max(closed.bottom, footY + relief.depth + 3);
    const longWalk = (obstacle.distanceFromPrevM ?? 0) >= LONG_WALK_M;
    const startsAfresh = apart || index === 0 || print?.heads?.includes(index);
    const step: Step = {
      fixed: relief.ledge + relief.run + relief.basinWidth,
      bedAbove: closed.lipY,
      bedBelow: closedHeight - footY,
      join: obstacle.fromBelay ? "always" : longWalk || startsAfresh ? "never" : "ifItFits",
    };
    const arrival = longWalk ? "longWalk" : startsAfresh ? "start" : "turn";
    return { obstacle, words, relief, caption, step, footY, closedHeight, arrival } as const;
  });

  let bottom = 0;
  return placeSteps(parts, profileWidth).map((part) => {
    const { obstacle, relief, caption, footY, closedHeight, last } = part;
    const rockEnd = footY + relief.depth + (apart ? VIGNETTE_FOOTING : FOOTING);
    const least = Math.ceil(Math.max(closedHeight, last || printed ? rockEnd : 0));
    // An open row grows by whole strata, which leaves the rows below it as they were drawn.
    const height = least + Math.ceil(Math.max(0, caption.bottom - least) / HATCH_SPACING) * HATCH_SPACING;
    const top = bottom;
    bottom += height;
    const { left, right } = column;
    return {
      top,
      height,
      card: {
        x: left - 5,
        y: caption.card.top,
        width: right - left + 11,
        height: caption.card.bottom - caption.card.top,
      },
      draw() {
        const bank = obstacle.bank && t(`topo.bankMark.${obstacle.bank}`);
        const profile = drawProfile({
          ...part,
          bank,
          top,
          height,
          base: apart ? rockEnd + 1 : height,
          width: profileWidth,
          captionX: left,
        });
        return {
          shapes: [...profile.shapes, ...caption.shapes],
          labels: [...profile.labels, ...caption.labels],
        };
      },
    };
  });
}
