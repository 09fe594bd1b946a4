import { formatDuration, type Route, type RouteStep } from "@canyon-topo/core";
import { isRoundabout } from "@canyon-topo/core/navigation";
import {
  mdiArrowLeftTop,
  mdiArrowRightTop,
  mdiArrowTopLeft,
  mdiArrowTopRight,
  mdiArrowULeftBottom,
  mdiArrowUp,
  mdiAutorenew,
  mdiFlagCheckered,
} from "@mdi/js";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useWords, type Words } from "@/i18n/words";
import { Icon } from "@/ui/Icon";
import { Muted } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";

/** A car park is about this wide, so a road that ends nearer than this has reached it. */
const REACHED_M = 50;

const TURN_ICONS: Record<string, string> = {
  left: mdiArrowLeftTop,
  "sharp left": mdiArrowLeftTop,
  "slight left": mdiArrowTopLeft,
  right: mdiArrowRightTop,
  "sharp right": mdiArrowRightTop,
  "slight right": mdiArrowTopRight,
  uturn: mdiArrowULeftBottom,
};

export function turnIcon(step: RouteStep): string {
  const { type, modifier = "" } = step.maneuver;
  if (type === "arrive") return mdiFlagCheckered;
  if (isRoundabout(step)) return mdiAutorenew;
  return (type !== "depart" && TURN_ICONS[modifier]) || mdiArrowUp;
}

export function describeDriveTime(seconds: number, { t }: Words): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60 ? t("navigate.drive.minutes", { minutes }) : formatDuration(minutes);
}

export const reachesGoal = ({ gapM }: Route): boolean => gapM < REACHED_M;

export function GapNotice({ route, band }: { route: Route; band?: boolean }): ReactElement | null {
  const { t, measures } = useWords();
  if (reachesGoal(route)) return null;
  return <Notice band={band} text={t("navigate.drive.gap", { distance: measures.distance(route.gapM) })} />;
}

export function RouteSteps({ steps }: { steps: readonly RouteStep[] }): ReactElement {
  const { t, measures } = useWords();
  return (
    <View role="list" style={styles.list}>
      {steps.map((step, index) => (
        <View key={index} role="listitem" style={styles.step}>
          <Icon path={turnIcon(step)} size={28} />
          <View style={styles.words}>
            <Text variant="bodyLarge">{step.instruction}</Text>
            {step.distance > 0 && (
              <Muted small>
                {t("navigate.drive.thenFor", { distance: measures.distance(step.distance) })}
              </Muted>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 14 },
  step: { flexDirection: "row", alignItems: "center", gap: 14 },
  words: { flex: 1 },
});
