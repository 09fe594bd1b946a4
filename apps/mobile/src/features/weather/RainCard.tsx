import { outlookOf, type Spell } from "@canyon-topo/core/weather";
import { mdiClockAlertOutline, mdiFlash } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useWords } from "@/i18n/words";
import { Card, Muted, Row } from "@/ui/layout";
import { toWebPage } from "@/ui/links";
import { Tag } from "@/ui/Tag";
import { Text } from "@/ui/Text";
import { TOUCH_TARGET, useTheme } from "@/ui/theme";
import { ageWarning, amountOf, dayAndTime } from "./describeRain";
import { RainChart } from "./RainChart";
import { useRain } from "./useRain";

/** Its licence asks for this link beside the data. */
const SOURCE_URL = "https://open-meteo.com/";

/** Absent when there is nothing to show. */
export function RainCard({ canyonId }: { canyonId: string }): ReactElement | null {
  const words = useWords();
  const { t, dates } = words;
  const { palette } = useTheme();
  const rain = useRain(canyonId);
  const now = Date.now();
  const outlook = rain && outlookOf(rain, now);
  if (!rain || !outlook) return null;

  const { past, next } = outlook;
  const age = ageWarning(rain.fetchedAt, now, words);
  return (
    <Card
      title={t("weather.title")}
      aside={age && <Tag tone="caution" icon={mdiClockAlertOutline} label={age} />}
    >
      <View style={styles.totals}>
        <Total label={t(past.isForecast && age ? "weather.pastAsForecast" : "weather.past")} spell={past} />
        <Total label={t("weather.next")} spell={next} />
      </View>
      <RainChart outlook={outlook} />
      {next.thunderAt !== null && (
        <Row>
          <Tag
            tone="caution"
            icon={mdiFlash}
            label={t("weather.thunder", { time: dayAndTime(next.thunderAt, words) })}
          />
        </Row>
      )}
      <Muted small>
        {past.hasGaps || next.hasGaps
          ? `${t("weather.gaps")} ${t("weather.upstream")}`
          : t("weather.upstream")}
      </Muted>
      <Row style={styles.foot}>
        <Muted small>{t("weather.updated", { time: dates.moment(rain.fetchedAt) })}</Muted>
        <TouchableRipple {...toWebPage(SOURCE_URL)} style={styles.credit}>
          <Text variant="bodySmall" style={[styles.link, { color: palette.primary }]}>
            {t("weather.credit")}
          </Text>
        </TouchableRipple>
      </Row>
    </Card>
  );
}

function Total({ label, spell }: { label: string; spell: Spell }): ReactElement {
  const words = useWords();
  return (
    <View accessible role="group" aria-label={`${label}, ${amountOf(spell, words)}`} style={styles.total}>
      <Muted small>{label}</Muted>
      <Text variant="titleLarge">{amountOf(spell, words)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: "row" },
  total: { flex: 1, paddingRight: 4 },
  foot: { justifyContent: "space-between", rowGap: 0, marginTop: -4 },
  // A full touch target that takes only a line's room.
  credit: { flexShrink: 1, minHeight: TOUCH_TARGET, marginVertical: -15, justifyContent: "center" },
  link: { textDecorationLine: "underline" },
});
