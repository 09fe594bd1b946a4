import { MAX_MAP_ZOOM, type MapCamera, type Overlay, PRESSABLE_LAYERS } from "@canyon-topo/core/mapStyle";
import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Images,
  Layer,
  type LngLat,
  Map as MapLibre,
  type MapRef,
  OfflineManager,
  type PressEvent,
  type ViewState,
} from "@maplibre/maplibre-react-native";
import { memo, type ReactElement, useEffect, useImperativeHandle, useMemo, useRef, useState } from "react";
import { MAP_ICONS } from "./mapAssets";
import { CAMERA_MOVE_MS, type MapSurfaceProps, PRESS_REACH } from "./mapView.types";

/** MapLibre keeps the tiles that were viewed, and drops the least recently used beyond this. */
const VIEWED_TILES_BYTES = 100_000_000;

const { grid, ...SYMBOLS } = MAP_ICONS;
const GRID = { grid };

const cameraOf = ({ center: [lng, lat], zoom }: ViewState): MapCamera => ({ center: { lat, lng }, zoom });
const stopAt = ({ center, zoom }: MapCamera): { center: LngLat; zoom: number } => ({
  center: [center.lng, center.lat],
  zoom,
});

// A source turns its data into JSON each time it renders, so a new position must not render the pins.
const OverlaySource = memo(({ overlay, data }: { overlay: Overlay; data: GeoJSON.FeatureCollection }) => (
  <GeoJSONSource id={overlay.id} data={data} {...overlay.options}>
    {overlay.layers.map((layer) => (
      <Layer key={layer.id} {...layer} />
    ))}
  </GeoJSONSource>
));

export function MapSurface(props: MapSurfaceProps): ReactElement {
  const { ref, label, mapStyle, overlays, data, initialCamera, onMove, onRest, onPress, onFail } = props;
  const map = useRef<MapRef>(null);
  const camera = useRef<CameraRef>(null);
  const [styleLoads, setStyleLoads] = useState(0);
  const styleJson = useMemo(() => JSON.stringify(mapStyle), [mapStyle]);

  // A move asked for before the native map has its style would be lost, so it is kept until then.
  const isLoaded = useRef(false);
  const awaited = useRef<MapCamera | null>(null);
  useImperativeHandle(
    ref,
    () => ({
      moveTo(target) {
        if (isLoaded.current) camera.current?.easeTo({ ...stopAt(target), duration: CAMERA_MOVE_MS });
        else awaited.current = target;
      },
    }),
    [],
  );
  const onLoaded = (): void => {
    if (!isLoaded.current && awaited.current) camera.current?.jumpTo(stopAt(awaited.current));
    isLoaded.current = true;
    setStyleLoads((count) => count + 1);
  };

  useEffect(() => void OfflineManager.setMaximumAmbientCacheSize(VIEWED_TILES_BYTES), []);

  const press = async ({ lngLat: [lng, lat], point: [x, y] }: PressEvent): Promise<void> => {
    const features = await map.current?.queryRenderedFeatures(
      [
        [x - PRESS_REACH, y - PRESS_REACH],
        [x + PRESS_REACH, y + PRESS_REACH],
      ],
      { layers: PRESSABLE_LAYERS },
    );
    onPress({ lat, lng }, features ?? []);
  };

  return (
    <MapLibre
      ref={map}
      testID="map"
      aria-label={label}
      mapStyle={styleJson}
      // A surface view ignores rounded corners and screen transitions.
      androidView="texture"
      touchRotate={false}
      touchPitch={false}
      attribution={false}
      logo={false}
      compass={false}
      onPress={({ nativeEvent }) => void press(nativeEvent)}
      onRegionIsChanging={({ nativeEvent }) => onMove(cameraOf(nativeEvent), nativeEvent.userInteraction)}
      onRegionDidChange={({ nativeEvent }) => onRest(cameraOf(nativeEvent))}
      onDidFinishLoadingStyle={onLoaded}
      onDidFailLoadingMap={() => onFail()}
    >
      <Camera ref={camera} initialViewState={stopAt(initialCamera)} maxZoom={MAX_MAP_ZOOM} />
      <Images images={SYMBOLS} />
      {/* A new style forgets every image and asks again for those of its tiles, which the grid is not. */}
      <Images key={styleLoads} images={GRID} />
      {overlays.map((overlay) => (
        <OverlaySource key={overlay.id} overlay={overlay} data={data[overlay.id]} />
      ))}
    </MapLibre>
  );
}
