import { scaleBar } from "@canyon-topo/core/mapStyle";
import { mdiCrosshairsGps, mdiFitToScreenOutline, mdiFormatListBulleted, mdiMinus, mdiPlus } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useWords } from "@/i18n/words";
import { IconButton } from "@/ui/Button";
import { Spinner } from "@/ui/Spinner";
import { Text } from "@/ui/Text";
import { TOUCH_TARGET, useTheme } from "@/ui/theme";
import { StaleFix } from "./StaleFix";
import type { Camera } from "./useCamera";
import type { OwnPosition } from "./useOwnPosition";

type Props = {
  camera: Camera;
  own: OwnPosition;
  credits: string;
  isTall: boolean;
  onShowAll?(): void;
  onList?(): void;
};

/** What lies over the map. Wet fingers cannot pinch, so zooming has buttons wherever they fit. */
export function MapControls({ camera, own, credits, isTall, onShowAll, onList }: Props): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  const plate = [styles.plate, { backgroundColor: palette.card, borderColor: palette.line }];
  const showOwn = async (): Promise<void> => {
    // A fresh fix can take a minute in a gorge, and the last one is better than nothing.
    if (own.fix) camera.showOwn(own.fix);
    const fix = await own.locate();
    if (fix) camera.showOwn(fix);
  };
  return (
    <View style={styles.over}>
      <View style={styles.top}>
        <View style={styles.stale}>{own.fix && <StaleFix fix={own.fix} />}</View>
        {isTall && (
          <View style={plate}>
            <IconButton icon={mdiPlus} label={t("map.zoomIn")} onPress={() => camera.zoomBy(1)} />
            <IconButton icon={mdiMinus} label={t("map.zoomOut")} onPress={() => camera.zoomBy(-1)} />
          </View>
        )}
      </View>
      <View style={styles.buttons}>
        <View style={plate}>
          {onList && <IconButton icon={mdiFormatListBulleted} label={t("map.list")} onPress={onList} />}
          {onShowAll && (
            <IconButton icon={mdiFitToScreenOutline} label={t("map.showAll")} onPress={onShowAll} />
          )}
          {own.locating ? (
            <Spinner label={t("common.loading")} style={styles.locating} />
          ) : (
            <IconButton
              icon={mdiCrosshairsGps}
              label={t("map.myPosition")}
              color={palette.primary}
              onPress={showOwn}
            />
          )}
        </View>
      </View>
      <View style={styles.foot}>
        <ScaleBar camera={camera} />
        {credits ? (
          <Text
            maxFontSizeMultiplier={1.3}
            style={[styles.small, styles.credits, { backgroundColor: `${palette.card}D9` }]}
          >
            {credits}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const SCALE_PIXELS = 110;

function ScaleBar({ camera }: { camera: Camera }): ReactElement {
  const { t, units, measures } = useWords();
  const { palette } = useTheme();
  // In whole pixels, so that a pan does not draw it again at every frame.
  const metres = useStore(camera.live, (live) => scaleBar(live, units, SCALE_PIXELS).metres);
  const pixels = useStore(camera.live, (live) => Math.round(scaleBar(live, units, SCALE_PIXELS).pixels));
  const distance = measures.distance(metres);
  return (
    <View
      accessible
      role="img"
      aria-label={t("map.scale", { distance })}
      style={[
        styles.scale,
        { width: pixels, borderColor: palette.text, backgroundColor: `${palette.card}D9` },
      ]}
    >
      <Text numberOfLines={1} allowFontScaling={false} style={styles.small}>
        {distance}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  over: { position: "absolute", inset: 0, pointerEvents: "box-none" },
  top: { flex: 1, flexDirection: "row", alignItems: "flex-start", padding: 8, pointerEvents: "box-none" },
  stale: { flex: 1, alignItems: "flex-start", pointerEvents: "none" },
  buttons: { alignSelf: "flex-end", marginRight: 8, pointerEvents: "box-none" },
  plate: { borderRadius: TOUCH_TARGET / 2 + 1, borderWidth: 1 },
  locating: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  foot: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: 8,
    pointerEvents: "none",
  },
  scale: { margin: 8, marginRight: 0, borderWidth: 1.5, borderTopWidth: 0, alignItems: "center" },
  small: { fontSize: 11, lineHeight: 15 },
  credits: { flexShrink: 1, paddingHorizontal: 4, borderTopLeftRadius: 4, fontSize: 10, lineHeight: 14 },
});
