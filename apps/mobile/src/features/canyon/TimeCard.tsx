import { type Canyon, formatDuration, SEGMENTS } from "@canyon-topo/core";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getTimes } from "suncalc";
import { useWords } from "@/i18n/words";
import { Card, Muted, Row } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";

/** The day's length and how it splits. */
export function TimeCard({ canyon }: { canyon: Canyon }): ReactElement {
  const { t, dates } = useWords();
  // From noon, since just after midnight the sun's day is still yesterday. Null in a polar day or night.
  const noon = new Date(new Date().setHours(12));
  const sunset = canyon.start && getTimes(noon, canyon.start.lat, canyon.start.lng).sunset;
  const { palette } = useTheme();
  const total = canyon.totalMin === null ? t("overview.unknownTime.total") : formatDuration(canyon.totalMin);
  return (
    <Card title={t("overview.totalTime")} aside={<Text variant="headlineSmall">{total}</Text>}>
      {canyon.totalMin ? (
        <View style={styles.bar}>
          {SEGMENTS.filter((leg) => canyon[`${leg}Min`]).map((leg) => (
            <View
              key={leg}
              style={[styles.leg, { flex: canyon[`${leg}Min`] ?? 0, backgroundColor: palette.leg[leg] }]}
            />
          ))}
        </View>
      ) : null}
      <Row style={styles.names}>
        {SEGMENTS.map((leg) => {
          const minutes = canyon[`${leg}Min`];
          return (
            <Muted key={leg}>
              {minutes === null
                ? t(`overview.unknownTime.${leg}`)
                : `${t(`canyon.segment.${leg}`)} ${formatDuration(minutes)}`}
            </Muted>
          );
        })}
      </Row>
      {sunset && <Muted small>{t("overview.sunset", { time: dates.time(sunset.getTime()) })}</Muted>}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", gap: 3 },
  leg: { height: 9, minWidth: 9, borderRadius: 5 },
  names: { justifyContent: "space-between", rowGap: 0 },
});
