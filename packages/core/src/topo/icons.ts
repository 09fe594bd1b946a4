import { mdiArrowDownBold, mdiCarabiner, mdiSlide, mdiStairsDown, mdiSwim, mdiWalk } from "@mdi/js";
import type { ObstacleType } from "../canyon/obstacle";

/** Path data on a 24 × 24 grid. */
export const OBSTACLE_ICONS: Record<ObstacleType, string> = {
  rappel: mdiCarabiner,
  jump: mdiArrowDownBold,
  slide: mdiSlide,
  downclimb: mdiStairsDown,
  swim: mdiSwim,
  walk: mdiWalk,
};
