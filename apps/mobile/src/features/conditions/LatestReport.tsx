import type { Canyon } from "@canyon-topo/core";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { RainSince } from "@/features/weather/RainSince";
import { useWords } from "@/i18n/words";
import { Card, Muted, Row } from "@/ui/layout";
import { Text } from "@/ui/Text";
import { AnchorTag, VisitDate, WaterTag } from "./tags";
import { useConditions, useReports } from "./useReports";

export function LatestReport({ canyon }: { canyon: Canyon }): ReactElement {
  const { t, dates } = useWords();
  const view = useReports(canyon);
  const { latestReportDate: visitDate, latestWaterLevel: level } = useConditions(canyon, view);
  // The conditions may be fresher than the reports, and one report's words must not go under another's date.
  const [newest] = view.reports;
  const report = newest?.visitDate === visitDate && newest.waterLevel === level ? newest : undefined;
  return (
    <TouchableRipple
      borderless
      role="button"
      onPress={() => router.setParams({ tab: "conditions" })}
      style={styles.link}
    >
      <Card
        title={t("conditions.latest")}
        aside={
          visitDate && (
            <Row>
              <VisitDate visitDate={visitDate} />
            </Row>
          )
        }
      >
        {visitDate && level ? (
          <Row>
            <WaterTag level={level} visitDate={visitDate} />
            {report && <AnchorTag state={report.anchorState} />}
            <RainSince canyon={canyon} visitDate={visitDate} />
          </Row>
        ) : (
          <Muted>{t("conditions.none")}</Muted>
        )}
        {report && <Text variant="bodyMedium">{report.text}</Text>}
        {view.error && view.copy ? (
          <Muted small>{t("conditions.lastChecked", { time: dates.moment(view.copy.checkedAt) })}</Muted>
        ) : null}
      </Card>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ link: { borderRadius: 14 } });
