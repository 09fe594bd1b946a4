import { bboxAround, type LatLng } from "@canyon-topo/core";
import {
  landmarkData,
  pinData,
  positionData,
  routeData,
  type Size,
  trackData,
  visibleBbox,
} from "@canyon-topo/core/mapStyle";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "@/i18n/words";
import { MapSurface } from "@/platform/mapView";
import type { PressedFeature } from "@/platform/mapView.types";
import { toast } from "@/platform/toast";
import { TOUCH_TARGET } from "@/ui/theme";
import { canyonLandmarks } from "./landmarks";
import { MapControls } from "./MapControls";
import type { MapViewProps } from "./props";
import { useCamera } from "./useCamera";
import { useMapStyle } from "./useMapStyle";
import type { OwnPosition } from "./useOwnPosition";

type Props = MapViewProps & { own: OwnPosition; onFail(): void };

export function LiveMap(props: Props): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="map-frame"
      style={styles.map}
      onLayout={({ nativeEvent }) => {
        const { width, height } = nativeEvent.layout;
        // A screen that is hidden behind another has no size.
        if (width === 0 || height === 0) return;
        setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
      }}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

function SizedMap(props: Props & { size: Size }): ReactElement | null {
  const { canyon, marks, route, pins, frame, follow, own, size, onPress, onPressPins, onFail } = props;
  const { t } = useWords();
  const tracks = canyon?.tracks;
  const landmarks = useMemo(() => canyonLandmarks(canyon, t), [canyon, t]);
  const data = {
    route: useMemo(() => routeData(route), [route]),
    tracks: useMemo(() => trackData(tracks), [tracks]),
    pins: useMemo(() => pinData(pins), [pins]),
    landmarks: useMemo(() => {
      const marked = marks?.map(({ position, kind, label = "" }) => ({ position, icon: kind, label })) ?? [];
      return landmarkData([...marked, ...landmarks]);
    }, [marks, landmarks]),
    position: useMemo(() => positionData(own.fix), [own.fix]),
  };

  const extent = (): ReturnType<typeof bboxAround> =>
    bboxAround([
      ...(route ?? []),
      ...(tracks?.flatMap(({ points }) => points) ?? []),
      ...landmarks.flatMap(({ icon, position }) => (icon.startsWith("poi") ? [] : position)),
    ]) ?? bboxAround(pins?.flatMap(({ start }) => start ?? []) ?? []);
  const [firstExtent, setFirstExtent] = useState(() => (frame === undefined ? extent() : null));
  const laterExtent = frame === undefined && !firstExtent ? extent() : null;
  if (laterExtent) setFirstExtent(laterExtent);

  const camera = useCamera(frame ?? firstExtent, follow ? own.fix : null, size);
  const style = useMapStyle(camera.resting, size);
  if (!style) return null;

  const press = (position: LatLng, features: PressedFeature[]): void => {
    const cluster = features.find(({ properties }) => properties?.point_count)?.geometry;
    const ids = new Set(features.map(({ properties }) => String(properties?.id)));
    if (cluster?.type === "Point") {
      const [lng = 0, lat = 0] = cluster.coordinates;
      camera.zoomBy(2, { lat, lng });
    } else if (ids.size > 0) onPressPins?.([...ids]);
    else onPress?.(position);
  };
  const showAll = (): void => {
    const box = extent();
    if (box) camera.show(box);
  };
  // A keyboard or a screen reader cannot press a pin.
  const listPins = (): void => {
    const [west, south, east, north] = visibleBbox(camera.live.getState(), size);
    const isInView = ({ lat, lng }: LatLng): boolean =>
      lng >= west && lng <= east && lat >= south && lat <= north;
    const inView = pins?.filter(({ start }) => start && isInView(start)) ?? [];
    if (inView.length === 0) toast(t("map.noneInView"), "error");
    onPressPins?.(inView.map(({ id }) => id));
  };

  return (
    <>
      <MapSurface
        ref={camera.surface}
        label={t("map.label")}
        mapStyle={style.mapStyle}
        overlays={style.overlays}
        data={data}
        initialCamera={camera.resting}
        onMove={camera.onMove}
        onRest={camera.onRest}
        onPress={press}
        onFail={onFail}
      />
      <MapControls
        camera={camera}
        own={own}
        credits={style.credits}
        isTall={size.height >= 270 + (pins?.length ? TOUCH_TARGET : 0)}
        onList={pins?.length ? listPins : undefined}
        onShowAll={
          landmarks.length > 0 || tracks?.length || route?.length || pins?.length ? showAll : undefined
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: "hidden" } });
