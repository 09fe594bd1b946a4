import { type CanyonSummary, distanceM, formatDuration, type LatLng } from "@canyon-topo/core";
import { mdiCarabiner, mdiCheckCircle, mdiClockOutline, mdiStar } from "@mdi/js";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { AccessTag, describeCheck, isRegulated } from "@/features/canyon/access";
import { GradeBadge } from "@/features/canyon/GradeBadge";
import { describeRope } from "@/features/canyon/rope";
import { ConditionsLine } from "@/features/conditions/tags";
import { downloads } from "@/features/library/downloads";
import { useWords } from "@/i18n/words";
import { Box } from "@/platform/plain";
import { Icon } from "@/ui/Icon";
import { Muted, Row, readingColumn } from "@/ui/layout";
import { toScreen } from "@/ui/links";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { favourites } from "./favourites";

type Props = {
  canyon: CanyonSummary;
  /** Where its distance is measured from. */
  from?: LatLng;
  tab?: "conditions";
};

/** A canyon in a list. A tap opens it. */
export const CanyonRow = memo(function CanyonRow({ canyon, from, tab }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const { palette } = useTheme();
  const isDownloaded = downloads.use((all) => canyon.id in all);
  const isFavourite = favourites.use((all) => canyon.id in all);
  const away = from && canyon.start ? ` · ${words.measures.distance(distanceM(from, canyon.start))}` : "";
  return (
    <TouchableRipple
      {...toScreen(`/canyon/${canyon.id}${tab ? `?tab=${tab}` : ""}`)}
      style={[readingColumn, styles.row, { borderColor: palette.line }]}
    >
      <Box style={styles.lines}>
        <Box>
          <Box style={styles.top}>
            <Text variant="titleMedium" style={styles.name}>
              {canyon.name}
            </Text>
            {isFavourite && (
              <View role="img" aria-label={t("search.isFavourite")}>
                <Icon path={mdiStar} size={18} color={palette.leg.approach} />
              </View>
            )}
            {isDownloaded && (
              <Figure small icon={mdiCheckCircle} text={t("library.downloaded")} color={palette.primary} />
            )}
          </Box>
          <Muted small>{(canyon.region ?? t("search.unknownRegion")) + away}</Muted>
        </Box>
        <Row style={styles.figures}>
          <GradeBadge grade={canyon} />
          <Figure
            icon={mdiClockOutline}
            text={canyon.totalMin === null ? t("common.unknown") : formatDuration(canyon.totalMin)}
          />
          <Figure icon={mdiCarabiner} text={describeRope(canyon, words)} />
        </Row>
        {isRegulated(canyon) && (
          <Row>
            <AccessTag canyon={canyon} />
            <Muted small>{describeCheck(canyon, words)}</Muted>
          </Row>
        )}
        <Row>
          <ConditionsLine conditions={canyon} />
        </Row>
      </Box>
    </TouchableRipple>
  );
});

const Figure = memo(function Figure({
  icon,
  text,
  color,
  small,
}: {
  icon: string;
  text: string;
  color?: string;
  small?: boolean;
}): ReactElement {
  const { palette } = useTheme();
  return (
    <Box style={styles.figure}>
      <Icon path={icon} size={small ? 16 : 18} color={color ?? palette.muted} />
      <Text
        variant={small ? "bodySmall" : "bodyLarge"}
        style={{ flexShrink: 1, color: color ?? palette.text }}
      >
        {text}
      </Text>
    </Box>
  );
});

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, paddingHorizontal: 16, paddingVertical: 12 },
  lines: { gap: 7 },
  top: { flexDirection: "row", alignItems: "center", gap: 8 },
  name: { flex: 1, minWidth: 0 },
  figures: { columnGap: 12, rowGap: 4 },
  figure: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: 4 },
});
