import type { ObstacleInput } from "../canyon/obstacle";
import type { Translate } from "../messages/translate";
import { layoutCaption } from "./captions";
import { placeSteps, type Step } from "./flights";
import type { Picture } from "./marks";
import { drawProfile } from "./profile";
import { reliefOf } from "./relief";
import { isDrop, type ObstacleWords } from "./words";

export type TopoOptions = {
  t: Translate;
  /** From 300. */
  width: number;
  fontScale?: number;
  /** On paper every note is shown, and the profile gives way to the words. */
  print?: boolean;
  /** The obstacle whose note is shown, by index, and the room to leave under it. */
  open?: { index: number; slotHeight: number } | null;
  /** By index. */
  reportCounts?: readonly number[];
};

/** One obstacle, in coordinates of its own, so that a list can draw only the rows in view. */
export type TopoRow = Picture & {
  top: number;
  height: number;
  /** Around the obstacle's own words, ending in the room asked for by `open`. */
  card: { x: number; y: number; width: number; height: number };
};

export type TopoLayout = { rows: TopoRow[]; height: number /** The scale of the drops. */; perMetre: number };

/** From this distance the way to an obstacle is drawn as a break. */
export const LONG_WALK_M = 200;

const SCREEN = { perMetre: 6, tallestFall: 420, profileShare: 0.39, margin: 12 };
const PAPER = { perMetre: 3.5, tallestFall: 150, profileShare: 0.29, margin: 2 };
/** The rock under the last pool of a flight. */
const FOOTING = 13;

/** The whole drawing: a side profile that runs down the page, and each obstacle's words beside it. */
export function layoutTopo(
  obstacles: readonly ObstacleInput[],
  described: readonly ObstacleWords[],
  { t, width, fontScale = 1, print = false, open, reportCounts }: TopoOptions,
): TopoLayout {
  const medium = print ? PAPER : SCREEN;
  const tallestM = Math.max(1, ...obstacles.map(({ type, heightM }) => (isDrop(type) && heightM) || 0));
  const perMetre = Math.min(medium.perMetre, medium.tallestFall / tallestM);
  const profileWidth = Math.round(Math.max(84, (width * medium.profileShare) / Math.max(1, fontScale)));
  const column = { left: profileWidth + 8, right: width - medium.margin, fontScale };

  const parts = described.flatMap((words, index) => {
    const obstacle = obstacles[index];
    if (!obstacle) return [];
    const relief = reliefOf(obstacle, obstacles[index + 1], perMetre);
    const count = reportCounts?.[index];
    const isOpen = open?.index === index;
    const caption = layoutCaption(
      {
        obstacle,
        words,
        reports: count ? t("topo.reports", { count }) : null,
        showNote: print || isOpen,
        slotHeight: isOpen ? open.slotHeight : 0,
        fall: relief.fall,
      },
      column,
    );
    const footY = caption.lipY + relief.fall;
    const height = Math.ceil(Math.max(caption.bottom, footY + relief.depth + 3));
    const longWalk = (obstacle.distanceFromPrevM ?? 0) >= LONG_WALK_M;
    const step: Step = {
      fixed: relief.ledge + relief.run + relief.basinWidth,
      bedAbove: caption.lipY,
      bedBelow: height - footY,
      join: obstacle.fromBelay ? "always" : longWalk ? "never" : "ifItFits",
    };
    const arrival = longWalk ? "longWalk" : index === 0 ? "start" : "turn";
    return { obstacle, words, relief, caption, step, footY, height, arrival } as const;
  });

  const placements = placeSteps(
    parts.map(({ step }) => step),
    profileWidth,
  );
  let bottom = 0;
  const rows = parts.flatMap((part, index): TopoRow[] => {
    const placement = placements[index];
    if (!placement) return [];
    const { obstacle, relief, caption, footY } = part;
    const height = Math.ceil(Math.max(part.height, placement.last ? footY + relief.depth + FOOTING : 0));
    const top = bottom;
    bottom += height;
    const bank = obstacle.bank && t(`topo.bankMark.${obstacle.bank}`);
    const profile = drawProfile({
      ...part,
      ...placement,
      bank,
      top,
      height,
      width: profileWidth,
      captionX: column.left,
    });
    const { card } = caption;
    return [
      {
        top,
        height,
        card: {
          x: column.left - 5,
          y: card.top,
          width: column.right - column.left + 11,
          height: card.bottom - card.top,
        },
        shapes: [...profile.shapes, ...caption.shapes],
        labels: [...profile.labels, ...caption.labels],
      },
    ];
  });
  return { rows, height: bottom, perMetre };
}
