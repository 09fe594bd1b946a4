import type { PoiKind } from "../canyon/poi";

/** The pictures that the style names. The app ships a PNG of each. */
export type MapIcon =
  | `poi-${PoiKind}`
  | "start"
  | "end"
  | "carPark"
  | "cut"
  | "vertex"
  | "target"
  | "pin"
  | "arrow"
  | "heading"
  | "peak"
  | "publicCarPark"
  | "grid";

/** Pixels of an icon for each point of the screen. */
export const ICON_DENSITY = 2;
