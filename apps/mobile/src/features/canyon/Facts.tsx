import { type Canyon, distanceM, monthRuns } from "@canyon-topo/core";
import {
  mdiAlertOutline,
  mdiCalendarRemoveOutline,
  mdiCalendarStarOutline,
  mdiCar,
  mdiExitRun,
  mdiGavel,
  mdiWaves,
} from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWords, type Words } from "@/i18n/words";
import { Icon } from "@/ui/Icon";
import { Card } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { useTheme } from "@/ui/theme";
import { describeAccessNote, isRegulated } from "./access";

/** An icon and a sentence. */
type Fact = [string, string];

function carFact({ shuttle, departureParking, arrivalParking }: Canyon, { t, measures }: Words): Fact | null {
  if (!departureParking || !arrivalParking) return null;
  const distance = measures.distance(distanceM(departureParking, arrivalParking));
  return [mdiCar, shuttle ? t("overview.shuttle", { distance }) : t("overview.oneCar")];
}

function escapeFact({ obstacles }: Canyon, { t }: Words): Fact {
  const count = obstacles.filter(({ escapeRoute }) => escapeRoute).length;
  return [mdiExitRun, count > 0 ? t("overview.escapes", { count }) : t("overview.noEscape")];
}

function hazardFact({ obstacles }: Canyon, { t }: Words): Fact | null {
  const hazards = obstacles.flatMap((obstacle) => obstacle.hazards);
  if (hazards.length === 0) return null;
  const kinds = [...new Set(hazards)].map((hazard) => t(`canyon.hazard.${hazard}`).toLowerCase()).join(", ");
  return [mdiAlertOutline, t("overview.hazards", { count: hazards.length, kinds })];
}

function seasonFact({ bestMonths }: Canyon, { t, dates }: Words): Fact | null {
  const runs = monthRuns(bestMonths).map((run) => [...new Set(run)].map(dates.month).join("–"));
  return runs.length > 0
    ? [mdiCalendarStarOutline, t("overview.bestMonths", { months: runs.join(", ") })]
    : null;
}

function closedFact({ closedPeriod }: Canyon, { t, dates }: Words): Fact | null {
  if (!closedPeriod) return null;
  const days = { from: dates.monthDay(closedPeriod.from), to: dates.monthDay(closedPeriod.to) };
  return [mdiCalendarRemoveOutline, t("overview.closedPeriod", days)];
}

/** A restriction has a notice of its own, at the top. */
function accessFact(canyon: Canyon, words: Words): Fact | null {
  if (isRegulated(canyon) || (canyon.access === "unknown" && !canyon.accessNote)) return null;
  return [mdiGavel, describeAccessNote(canyon, words)];
}

function waterFact({ catchmentKm2, damUpstream }: Canyon, { t, measures }: Words): Fact | null {
  const sentences = [
    catchmentKm2 !== null && t("overview.catchment", { area: measures.number(catchmentKm2, 1) }),
    damUpstream === false && t("overview.noDam"),
  ].filter(Boolean);
  return sentences.length > 0 ? [mdiWaves, sentences.join(" · ")] : null;
}

export function factsOf(canyon: Canyon, words: Words): Fact[] {
  return [escapeFact, hazardFact, carFact, seasonFact, closedFact, accessFact, waterFact]
    .map((factOf) => factOf(canyon, words))
    .filter((fact) => fact !== null);
}

export function Facts({ canyon }: { canyon: Canyon }): ReactElement {
  const words = useWords();
  const { palette } = useTheme();
  return (
    <Card title={words.t("overview.facts")}>
      {factsOf(canyon, words).map(([icon, sentence]) => (
        <View key={icon} style={styles.fact}>
          <Icon path={icon} size={20} color={palette.primary} />
          <Text variant="bodyMedium" style={styles.sentence}>
            {sentence}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", gap: 12, paddingVertical: 2 },
  sentence: { flex: 1, minWidth: 0 },
});
