export type { MapIcon } from "./assets";
export * from "./colours";
export * from "./outdoorStyle";
export * from "./overlayData";
export * from "./overlays";
export * from "./scale";
export * from "./view";
