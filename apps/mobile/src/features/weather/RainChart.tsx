import { HOUR_MS, OUTLOOK_HOURS, type Outlook, type Spell } from "@canyon-topo/core/weather";
import { mdiFlash, mdiHelp } from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "@/i18n/words";
import { Icon } from "@/ui/Icon";
import { Muted } from "@/ui/layout";
import { useTheme } from "@/ui/theme";
import { spokenOutlook } from "./describeRain";

const TALLEST_BAR = 48;
const MARK = 14;
/** So that a drizzle never fills the chart. */
const LEAST_SCALE_MM = 10;
/** A day at the chart's edge needs this many hours on it to have room for its name. */
const NAMED_DAY_HOURS = 15;

/** The device's calendar days that the chart spans, with the hours that each has on it. */
function daysFrom(from: number): { start: number; hours: number }[] {
  const end = from + 2 * OUTLOOK_HOURS * HOUR_MS;
  const days = [];
  for (let start = from; start < end; ) {
    const next = Math.min(new Date(start).setHours(24, 0, 0, 0), end);
    days.push({ start, hours: (next - start) / HOUR_MS });
    start = next;
  }
  return days;
}

export function RainChart({ outlook }: { outlook: Outlook }): ReactElement {
  const words = useWords();
  const { t, measures, dates } = words;
  const { palette } = useTheme();
  const scaleMm = Math.max(LEAST_SCALE_MM, ...outlook.periods.map(({ mm }) => mm ?? 0));
  return (
    <View accessible role="img" aria-label={spokenOutlook(outlook, words)}>
      <View style={styles.over}>
        <View style={styles.side}>
          <Muted small>{t("weather.scale", { amount: measures.rain(scaleMm) })}</Muted>
        </View>
        <Muted small>{t("weather.now")}</Muted>
        <View style={styles.side} />
      </View>
      <View style={styles.bars}>
        <View style={[styles.scale, { backgroundColor: palette.line }]} />
        {outlook.periods.map((period) => (
          <Bar key={period.from} period={period} scaleMm={scaleMm} />
        ))}
        <View style={[styles.now, { backgroundColor: palette.muted }]} />
      </View>
      <View style={styles.days}>
        {daysFrom(outlook.past.from).map(({ start, hours }, at) => (
          <View key={start} style={[styles.day, { flex: hours }]}>
            {at > 0 && <View style={[styles.midnight, { backgroundColor: palette.outline }]} />}
            {hours >= NAMED_DAY_HOURS && <Muted small>{dates.weekday(start)}</Muted>}
          </View>
        ))}
      </View>
    </View>
  );
}

function Bar({ period, scaleMm }: { period: Spell; scaleMm: number }): ReactElement {
  const { palette } = useTheme();
  const { mm, hasGaps, thunderAt, isForecast } = period;
  const height = mm ? Math.max(4, (mm / scaleMm) * TALLEST_BAR) : 1;
  const backgroundColor = isForecast ? palette.rain.forecast : palette.rain.fallen;
  return (
    <View style={[styles.period, hasGaps && { backgroundColor: palette.tone.neutral.background }]}>
      {thunderAt !== null && <Icon path={mdiFlash} size={MARK} color={palette.rain.thunder} />}
      {hasGaps && thunderAt === null && <Icon path={mdiHelp} size={MARK - 3} color={palette.muted} />}
      {mm !== null && <View style={[styles.bar, { height, backgroundColor }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  over: { flexDirection: "row", alignItems: "flex-end", gap: 8 },
  side: { flex: 1 },
  bars: { flexDirection: "row", height: TALLEST_BAR + MARK },
  period: { flex: 1, minWidth: 0, alignItems: "center", justifyContent: "flex-end" },
  bar: { width: "82%", borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  scale: { position: "absolute", left: 0, right: 0, bottom: TALLEST_BAR, height: 1 },
  now: { position: "absolute", left: "50%", top: 0, bottom: 0, width: 1 },
  days: { flexDirection: "row" },
  day: { minWidth: 0, alignItems: "center", paddingTop: 3 },
  midnight: { position: "absolute", left: 0, top: 2, width: 1, height: 6 },
});
