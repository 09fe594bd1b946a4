import type { ObstacleInput } from "../canyon/obstacle";
import type { Translate } from "../messages/translate";
import { type Caption, layoutCaption } from "./captions";
import { placeSteps, type Step } from "./flights";
import { HATCH_SPACING, type Picture } from "./marks";
import { drawProfile } from "./profile";
import { reliefOf } from "./relief";
import { isDrop, type ObstacleWords } from "./words";

export type TopoOptions = {
  t: Translate;
  /** From 280. */
  width: number;
  fontScale?: number;
  /** On paper every note is shown, and the profile gives way to the words. */
  print?: boolean;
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
const SCREEN = { perMetre: 6, tallestFall: 420, profileShare: 0.4, captionWidth: 226, margin: 12 };
const PAPER = { perMetre: 3.5, tallestFall: 150, profileShare: 0.28, captionWidth: 0, margin: 2 };
const NARROWEST_PROFILE = 84;
/** The rock under the last pool of a flight. */
const FOOTING = 13;

/** The whole drawing: a side profile that runs down the page, and each obstacle's words beside it. */
export function layoutTopo(
  obstacles: readonly ObstacleInput[],
  described: readonly ObstacleWords[],
  { t, width, fontScale = 1, print = false, open, reportCounts }: TopoOptions,
): TopoRow[] {
  const medium = print ? PAPER : SCREEN;
  const tallestM = Math.max(1, ...obstacles.map(({ type, heightM }) => (isDrop(type) && heightM) || 0));
  const perMetre = Math.min(medium.perMetre, medium.tallestFall / tallestM);
  const spare = Math.min(width * medium.profileShare, width - medium.captionWidth * fontScale);
  const profileWidth = Math.round(Math.max(NARROWEST_PROFILE, spare));
  const column = { left: profileWidth + 8, right: width - medium.margin, fontScale };

  const parts = described.flatMap((words, index) => {
    const obstacle = obstacles[index];
    if (!obstacle) return [];
    const relief = reliefOf(obstacle, obstacles[index + 1], perMetre);
    const count = reportCounts?.[index];
    const reports = count ? t("topo.reports", { count }) : null;
    const captionOf = (showNote: boolean, slotHeight: number): Caption =>
      layoutCaption({ obstacle, words, reports, showNote, slotHeight, fall: relief.fall }, column);
    // The profile is planned with every note closed, so that opening one moves nothing sideways.
    const closed = captionOf(print, 0);
    const caption = open?.index === index ? captionOf(true, open.slotHeight) : closed;
    const footY = closed.lipY + relief.fall;
    const closedHeight = Math.max(closed.bottom, footY + relief.depth + 3);
    const longWalk = (obstacle.distanceFromPrevM ?? 0) >= LONG_WALK_M;
    const step: Step = {
      fixed: relief.ledge + relief.run + relief.basinWidth,
      bedAbove: closed.lipY,
      bedBelow: closedHeight - footY,
      join: obstacle.fromBelay ? "always" : longWalk ? "never" : "ifItFits",
    };
    const arrival = longWalk ? "longWalk" : index === 0 ? "start" : "turn";
    return { obstacle, words, relief, caption, step, footY, closedHeight, arrival } as const;
  });

  let bottom = 0;
  return placeSteps(parts, profileWidth).map((part) => {
    const { obstacle, relief, caption, footY, closedHeight, last } = part;
    const least = Math.ceil(Math.max(closedHeight, last ? footY + relief.depth + FOOTING : 0));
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
        const profile = drawProfile({ ...part, bank, top, height, width: profileWidth, captionX: left });
        return {
          shapes: [...profile.shapes, ...caption.shapes],
          labels: [...profile.labels, ...caption.labels],
        };
      },
    };
  });
}
