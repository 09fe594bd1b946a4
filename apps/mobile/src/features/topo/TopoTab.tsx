import type { Canyon } from "@canyon-topo/core";
import { describeObstacles, OBSTACLE_ICONS } from "@canyon-topo/core/topo";
import { mdiHandBackRight } from "@mdi/js";
import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Card, Muted } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/Sheet";
import { Empty } from "@/ui/states";
import { Legend } from "./Legend";
import { type ObstacleReports, TopoDrawing } from "./TopoDrawing";

type Props = { canyon: Canyon; reports?: ObstacleReports };

export function TopoTab({ canyon: { obstacles }, reports }: Props): ReactElement {
  const reader = useWords();
  const { t } = reader;
  const [isLegendOpen, setLegendOpen] = useState(false);
  const legendTitle = t("topo.legend.title");
  const warnings = useMemo(
    () => describeObstacles(obstacles, reader).flatMap(({ forbidden }) => forbidden?.summary ?? []),
    [obstacles, reader],
  );
  const header = (
    <View>
      {warnings.length > 0 && (
        <View style={styles.warning}>
          <Notice tone="alarm" icon={mdiHandBackRight} text={warnings.join("\n")} />
        </View>
      )}
      <View style={styles.key}>
        <Muted small>{t("topo.banks")}</Muted>
        <Button mode="text" label={legendTitle} onPress={() => setLegendOpen(true)} />
      </View>
    </View>
  );
  const footer = (
    <Card title={legendTitle} style={styles.legend}>
      <Legend />
    </Card>
  );
  return (
    <>
      <Notice band text={t("common.safety.short")} />
      {obstacles.length === 0 ? (
        <Empty icon={OBSTACLE_ICONS.rappel} title={t("topo.empty.title")} body={t("topo.empty.body")} />
      ) : (
        <TopoDrawing obstacles={obstacles} reports={reports} header={header} footer={footer} />
      )}
      {isLegendOpen && (
        <Sheet title={legendTitle} onClose={() => setLegendOpen(false)}>
          <Legend />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  warning: { marginHorizontal: 12, marginTop: 10 },
  key: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", paddingLeft: 16 },
  legend: { margin: 16 },
});
