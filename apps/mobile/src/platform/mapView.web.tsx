import { MAX_MAP_ZOOM, type MapCamera, type OverlayData, PRESSABLE_LAYERS } from "@canyon-topo/core/mapStyle";
import { Asset } from "expo-asset";
import { type GeoJSONSource, Map as MapLibre, type StyleSpecification, setWorkerUrl } from "maplibre-gl";
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from "react";
import { MAP_ICONS } from "./mapAssets";
import { CAMERA_MOVE_MS, type MapSurfaceProps, PRESS_REACH } from "./mapView.types";
import "./mapProtocols.web";
import { onWake } from "./wake";

setWorkerUrl("/maplibre-gl-worker.mjs");

const icons = new Map(
  Object.entries(MAP_ICONS).map(([name, module]) => {
    const image = new Image();
    image.src = Asset.fromModule(module).uri;
    return [name, image];
  }),
);

function wholeStyle({ mapStyle, overlays, data }: MapSurfaceProps): StyleSpecification {
  const sources = overlays.map(({ id, options }) => [id, { type: "geojson", data: data[id], ...options }]);
  return {
    ...mapStyle,
    sources: { ...mapStyle.sources, ...Object.fromEntries(sources) },
    layers: [...mapStyle.layers, ...overlays.flatMap(({ layers }) => layers)],
  } as StyleSpecification;
}

function cameraOf(map: MapLibre): MapCamera {
  const { lat, lng } = map.getCenter().wrap();
  return { center: { lat, lng }, zoom: map.getZoom() };
}

/** Throws where there is no WebGL. */
function createMap(container: HTMLElement, latest: () => MapSurfaceProps): MapLibre {
  const map = new MapLibre({
    container,
    style: wholeStyle(latest()),
    ...latest().initialCamera,
    maxZoom: MAX_MAP_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: false,
    // The style's tests validate it once and for all.
    validateStyle: false,
    locale: { "Map.Title": latest().label },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // These stand in for MapLibre's style sheet, which would be part of every first visit.
  Object.assign(map.getCanvas().style, { position: "absolute", touchAction: "none" });

  const addIcon = async (name: string): Promise<void> => {
    const image = icons.get(name);
    await image?.decode();
    if (image && !map.hasImage(name)) map.addImage(name, image);
  };
  map.setMissingStyleImageResolver(addIcon);
  // Only tiles ask for a missing image, and the grid is not in one.
  map.on("style.load", () => void addIcon("grid").catch(() => {}));

  map.on("move", ({ originalEvent }) => latest().onMove(cameraOf(map), originalEvent !== undefined));
  map.on("moveend", () => latest().onRest(cameraOf(map)));
  map.on("click", ({ lngLat, point: { x, y } }) => {
    const { lat, lng } = lngLat.wrap();
    const features = map.queryRenderedFeatures(
      [
        [x - PRESS_REACH, y - PRESS_REACH],
        [x + PRESS_REACH, y + PRESS_REACH],
      ],
      { layers: PRESSABLE_LAYERS },
    );
    latest().onPress({ lat, lng }, features);
  });

  // An error before anything is drawn, such as a worker that does not start, means that nothing will be.
  let hasDrawn = false;
  map.on("sourcedata", ({ tile }) => {
    if (tile) hasDrawn = true;
  });
  // Tiles fail whenever there is no signal. The grid shows in their place until it is back.
  const incomplete = new Set<string>();
  map.on("error", (event) => {
    if ("sourceId" in event) incomplete.add(String(event.sourceId));
    else if (hasDrawn) console.error(event.error);
    else latest().onFail();
  });
  const stopWaiting = onWake(() => {
    for (const source of incomplete) if (map.getSource(source)) map.refreshTiles(source);
    incomplete.clear();
  });
  map.on("remove", stopWaiting);
  // A canvas says nothing of what it shows, so browser tests ask the map.
  Object.assign(container, { map });
  return map;
}

export function MapSurface(props: MapSurfaceProps): ReactElement {
  const { ref, mapStyle, overlays, data } = props;
  const container = useRef<HTMLDivElement>(null);
  const map = useRef<MapLibre>(null);
  const [isLoaded, setLoaded] = useState(false);
  const latest = useEffectEvent(() => props);
  const drawn = useRef({ mapStyle, overlays, data });

  useEffect(() => {
    if (!container.current) return;
    try {
      map.current = createMap(container.current, latest);
    } catch {
      return latest().onFail();
    }
    map.current.once("style.load", () => setLoaded(true));
    return () => map.current?.remove();
  }, []);

  useEffect(() => {
    if (!isLoaded) return;
    const before = drawn.current;
    drawn.current = { mapStyle, overlays, data };
    if (mapStyle !== before.mapStyle || overlays !== before.overlays) {
      map.current?.setStyle(wholeStyle(latest()), { validate: false });
      return;
    }
    for (const id of Object.keys(data) as (keyof OverlayData)[]) {
      if (data[id] !== before.data[id]) void map.current?.getSource<GeoJSONSource>(id)?.setData(data[id]);
    }
  }, [isLoaded, mapStyle, overlays, data]);

  useImperativeHandle(
    ref,
    () => ({ moveTo: (camera) => void map.current?.easeTo({ ...camera, duration: CAMERA_MOVE_MS }) }),
    [],
  );

  return (
    <div ref={container} data-testid="map" style={{ position: "absolute", inset: 0, overflow: "hidden" }} />
  );
}
