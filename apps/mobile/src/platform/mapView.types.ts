import type { LatLng } from "@canyon-topo/core";
import type { MapCamera, Overlay, OverlayData, outdoorStyle } from "@canyon-topo/core/mapStyle";
import type { Ref } from "react";

export type MapSurfaceHandle = { moveTo(camera: MapCamera): void };

/** A pin or a cluster under the finger. */
export type PressedFeature = Pick<GeoJSON.Feature, "geometry" | "properties">;

export type MapSurfaceProps = {
  ref: Ref<MapSurfaceHandle>;
  label: string;
  mapStyle: ReturnType<typeof outdoorStyle>;
  overlays: Overlay[];
  data: OverlayData;
  initialCamera: MapCamera;
  onMove(camera: MapCamera, byHand: boolean): void;
  onRest(camera: MapCamera): void;
  onPress(position: LatLng, features: PressedFeature[]): void;
  /** The map cannot be drawn at all. A missing tile is not a failure. */
  onFail(): void;
};

/** How far from a tap a pin still counts as tapped, in points. */
export const PRESS_REACH = 12;
export const CAMERA_MOVE_MS = 450;
