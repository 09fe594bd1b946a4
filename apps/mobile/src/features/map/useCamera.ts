import { type Bbox, bboxAround, type LatLng } from "@canyon-topo/core";
import { cameraFraming, MAX_MAP_ZOOM, type MapCamera, type Size } from "@canyon-topo/core/mapStyle";
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from "react";
import { createStore, type StoreApi } from "zustand";
import { useCatalogue } from "@/features/catalogue/catalogue";
import type { MapSurfaceHandle } from "@/platform/mapView.types";
import { useTileSources } from "./tileSources";

const WHOLE_WORLD: Bbox = [-130, -45, 150, 62];
const AROUND_GUIDE_M = 5000;
const WALKING_ZOOM = 15;

export type Camera = {
  surface: RefObject<MapSurfaceHandle | null>;
  /** Changes at every frame of a move, so only the scale bar listens. */
  live: StoreApi<MapCamera>;
  /** Where it last stopped. */
  resting: MapCamera;
  onMove(camera: MapCamera, byHand: boolean): void;
  onRest(camera: MapCamera): void;
  show(box: Bbox): void;
  showOwn(position: LatLng): void;
  zoomBy(levels: number, center?: LatLng): void;
};

/** Where a map with nothing to show opens: a club's next canyon is near its others. */
function guideExtent(): Bbox | null {
  const known = useCatalogue.getState().canyons.index.search({});
  return bboxAround(
    known.flatMap(({ start }) => start ?? []),
    AROUND_GUIDE_M,
  );
}

/** `followed` is the position to keep in the middle, if any. */
export function useCamera(frame: Bbox | null, followed: LatLng | null, size: Size): Camera {
  const surface = useRef<MapSurfaceHandle>(null);
  const { bounds: covered } = useTileSources();
  const [resting, setResting] = useState(() =>
    followed
      ? { center: followed, zoom: WALKING_ZOOM }
      : cameraFraming(frame ?? guideExtent() ?? covered ?? WHOLE_WORLD, size),
  );
  const [live] = useState(() => createStore(() => resting));
  // Who last placed the camera. A person's choice is not undone by a new layout or a new fix.
  const placedBy = useRef<"frame" | "position" | "person">(followed ? "position" : "frame");
  const framed = useRef({ key: String(frame), within: size });
  // The end of the move under way, so that a second tap or a new fix does not cut a zoom short.
  const aim = useRef<MapCamera | null>(null);
  const current = (): MapCamera => aim.current ?? live.getState();

  const rest = (camera: MapCamera): void => {
    aim.current = null;
    live.setState(camera);
    setResting(camera);
  };
  const moveTo = (camera: MapCamera, by: typeof placedBy.current): void => {
    placedBy.current = by;
    if (surface.current) surface.current.moveTo(camera);
    else rest(camera);
    aim.current = camera;
  };
  const centreOn = ({ lat, lng }: LatLng, closer: boolean): void =>
    moveTo({ center: { lat, lng }, zoom: Math.max(current().zoom, closer ? WALKING_ZOOM : 0) }, "position");

  const reframe = useEffectEvent((key: string, within: Size) => {
    const isNew = key !== framed.current.key;
    const isResized = within !== framed.current.within;
    framed.current = { key, within };
    if (frame && !followed && (isNew || (isResized && placedBy.current === "frame")))
      moveTo(cameraFraming(frame, within), "frame");
  });
  const frameKey = String(frame);
  useEffect(() => reframe(frameKey, size), [frameKey, size]);

  // On a first visit, the server says what its map covers only after the map has opened.
  const showCovered = useEffectEvent((box: Bbox) => {
    if (!frame && placedBy.current === "frame" && !guideExtent()) moveTo(cameraFraming(box, size), "frame");
  });
  useEffect(() => void (covered && showCovered(covered)), [covered]);

  const follow = useEffectEvent((position: LatLng) => {
    if (placedBy.current !== "person") centreOn(position, placedBy.current === "frame");
  });
  useEffect(() => void (followed && follow(followed)), [followed]);

  return {
    surface,
    live,
    resting,
    onMove(camera, byHand) {
      live.setState(camera);
      if (!byHand) return;
      placedBy.current = "person";
      aim.current = null;
    },
    onRest: rest,
    show: (box) => moveTo(cameraFraming(box, size), "person"),
    showOwn: (position) => centreOn(position, true),
    zoomBy(levels, center) {
      const keepsFollowing = !center && placedBy.current === "position";
      const zoom = Math.max(0, Math.min(MAX_MAP_ZOOM, current().zoom + levels));
      moveTo({ center: center ?? current().center, zoom }, keepsFollowing ? "position" : "person");
    },
  };
}
