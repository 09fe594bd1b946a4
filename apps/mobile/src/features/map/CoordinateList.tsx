import { bearingDeg, compassPoint, distanceM, formatPosition, type LatLng, stepM } from "@canyon-topo/core";
import { mdiCrosshairsGps } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Muted, Page, Row } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { canyonLandmarks } from "./landmarks";
import type { MapViewProps } from "./props";
import { StaleFix } from "./StaleFix";
import type { OwnPosition } from "./useOwnPosition";

const LISTED_PINS = 30;

/** Takes the map's place when it fails: enough to walk on with a compass. */
export function CoordinateList({
  canyon,
  pins = [],
  onPressPins,
  own,
}: MapViewProps & { own: OwnPosition }): ReactElement {
  const { t } = useWords();
  const landmarks = canyonLandmarks(canyon, t);
  const [first] = landmarks;
  const origin = own.fix ?? first?.position;
  const nearest = pins
    .flatMap(({ id, name, start }) =>
      start ? { id, name, start, awayM: origin ? stepM(origin, start) : 0 } : [],
    )
    .sort((a, b) => a.awayM - b.awayM);
  const fromPlace = first ? t("map.failed.fromPlace", { place: first.label }) : t("map.failed.unmeasured");
  return (
    <Page>
      <Notice
        tone="neutral"
        title={t("map.failed.title")}
        text={own.fix ? t("map.failed.fromYou") : fromPlace}
      />
      {own.fix ? (
        <>
          <StaleFix fix={own.fix} />
          <Place label={t("map.myPosition")} position={own.fix} />
        </>
      ) : (
        <Button
          icon={mdiCrosshairsGps}
          label={t("map.myPosition")}
          busy={own.locating}
          onPress={own.locate}
        />
      )}
      {landmarks.map(({ label, position }, index) => (
        <Place key={index} label={label} position={position} origin={origin} />
      ))}
      {nearest.slice(0, LISTED_PINS).map(({ id, name, start }) => (
        <TouchableRipple key={id} role="button" onPress={() => onPressPins?.([id])}>
          <Place label={name} position={start} origin={origin} />
        </TouchableRipple>
      ))}
      {nearest.length > LISTED_PINS && (
        <Muted>{t("map.failed.more", { count: nearest.length - LISTED_PINS })}</Muted>
      )}
    </Page>
  );
}

function Place({
  label,
  position,
  origin,
}: {
  label: string;
  position: LatLng;
  origin?: LatLng;
}): ReactElement {
  const { t, measures } = useWords();
  const { palette } = useTheme();
  const bearing = origin && origin !== position ? bearingDeg(origin, position) : null;
  return (
    <Row style={[styles.place, { borderColor: palette.line }]}>
      <View style={styles.name}>
        <Text variant="titleMedium">{label}</Text>
        <Text selectable variant="bodyMedium" style={{ color: palette.muted }}>
          {formatPosition(position)}
        </Text>
      </View>
      {origin && bearing !== null && (
        <View style={styles.way}>
          <Text variant="titleMedium">{measures.distance(distanceM(origin, position))}</Text>
          <Muted>{`${bearing}° ${t(`map.compass.${compassPoint(bearing)}`)}`}</Muted>
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  place: { borderBottomWidth: 1, paddingBottom: 12 },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
  way: { alignItems: "flex-end" },
});
