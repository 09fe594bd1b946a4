import { LEG_PATTERNS, SEGMENTS, type Segment, type Track } from "@canyon-topo/core";
import type { Profile } from "@canyon-topo/core/profile";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { useWords } from "@/i18n/words";
import { Muted, Row } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";

/** Each leg's line as the map draws it, with its length, climb and loss. */
export function Legend({ tracks, profile }: { tracks: readonly Track[]; profile: Profile }): ReactElement {
  const { t, measures } = useWords();
  return (
    <Row style={styles.legend}>
      {SEGMENTS.map((segment) => {
        const track = tracks.find((each) => each.segment === segment);
        const change = profile.legs.find((leg) => leg.segment === segment)?.change;
        return (
          <View key={segment} style={styles.leg}>
            <View style={styles.name}>
              <Swatch kind={segment} />
              <Muted small>{t(`canyon.segment.${segment}`)}</Muted>
            </View>
            <Text variant="titleMedium">
              {track ? measures.distance(track.lengthM) : t("map.profile.noTrack")}
            </Text>
            {track && profile.heights && (
              <Muted small>
                {change
                  ? t("map.profile.change", {
                      climb: measures.height(Math.round(change.climbM)),
                      loss: measures.height(Math.round(change.lossM)),
                    })
                  : t("map.profile.changeUnknown")}
              </Muted>
            )}
          </View>
        );
      })}
      {tracks.some(({ breaks }) => breaks.length > 0) && (
        <View style={[styles.name, styles.wholeLine]}>
          <Swatch kind="gap" />
          <Muted small>{t("map.profile.gap")}</Muted>
        </View>
      )}
    </Row>
  );
}

function Swatch({ kind }: { kind: Segment | "gap" }): ReactElement {
  const { palette } = useTheme();
  const line = { x1: 4, y1: 6, x2: 24, y2: 6, strokeLinecap: "round" } as const;
  const pattern = kind === "gap" ? null : LEG_PATTERNS[kind];
  return (
    <View aria-hidden>
      <Svg width={28} height={12}>
        {kind === "gap" ? (
          <Line {...line} stroke={palette.text} strokeWidth={2} strokeDasharray="3 5" />
        ) : (
          <Line {...line} stroke={palette.leg[kind]} strokeWidth={7} />
        )}
        {pattern === "stripe" && <Line {...line} stroke="white" strokeWidth={1.4} />}
        {pattern === "dots" && <Line {...line} stroke="white" strokeWidth={3} strokeDasharray="0.1 6.5" />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { alignItems: "flex-start" },
  leg: { flexGrow: 1 },
  name: { flexDirection: "row", alignItems: "center", gap: 4 },
  wholeLine: { width: "100%" },
});
