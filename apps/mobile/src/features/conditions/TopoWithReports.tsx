import type { Canyon, Report } from "@canyon-topo/core";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { TopoTab } from "@/features/topo/TopoTab";
import { useWords } from "@/i18n/words";
import { Muted, Row } from "@/ui/layout";
import { useTheme } from "@/ui/theme";
import { AnchorTag, VisitDate, WarningTag } from "./tags";
import { useReports } from "./useReports";

/** The topo, with each report about an obstacle at that obstacle. */
export function TopoWithReports({ canyon }: { canyon: Canyon }): ReactElement {
  const { reports } = useReports(canyon);
  const counts = useMemo(() => {
    const byObstacle = new Map<string, number>();
    for (const { obstacleId: id } of reports) if (id) byObstacle.set(id, (byObstacle.get(id) ?? 0) + 1);
    return byObstacle;
  }, [reports]);
  const render = (id: string): ReactElement[] =>
    reports
      .filter(({ obstacleId }) => obstacleId === id)
      .map((report) => <ShortReport key={report.id} report={report} />);
  return <TopoTab canyon={canyon} reports={{ counts, render }} />;
}

function ShortReport({ report }: { report: Report }): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  return (
    <View style={[styles.report, { borderColor: palette.line }]}>
      <Row style={styles.tags}>
        <VisitDate visitDate={report.visitDate} />
        <WarningTag report={report} />
        {report.anchorState !== "unknown" && <AnchorTag state={report.anchorState} />}
      </Row>
      <Text variant="bodyMedium">{report.text}</Text>
      <Muted small>{t("conditions.menu.title", { nickname: report.authorNickname })}</Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  report: { borderTopWidth: 1, paddingVertical: 8, gap: 4 },
  tags: { rowGap: 4 },
});
