import type { Canyon } from "@canyon-topo/core";
import { describeObstacles, OBSTACLE_ICONS } from "@canyon-topo/core/topo";
import { mdiHandBackRight } from "@mdi/js";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "@/i18n/words";
import { Muted } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { Empty } from "@/ui/states";
import { Legend } from "./Legend";
import { type ObstacleReports, TopoDrawing } from "./TopoDrawing";

type Props = { canyon: Canyon; reports?: ObstacleReports };

export function TopoTab({ canyon: { obstacles }, reports }: Props): ReactElement {
  const reader = useWords();
  const { t } = reader;
  const warnings = useMemo(
    () => describeObstacles(obstacles, reader).flatMap(({ forbidden }) => forbidden?.summary ?? []),
    [obstacles, reader],
  );
  const header = (
    <View style={styles.header}>
      {warnings.length > 0 && <Notice tone="alarm" icon={mdiHandBackRight} text={warnings.join("\n")} />}
      <Muted small>{t("topo.banks")}</Muted>
    </View>
  );
  return (
    <>
      <Notice band text={t("common.safety.short")} />
      {obstacles.length === 0 ? (
        <Empty icon={OBSTACLE_ICONS.rappel} title={t("topo.empty.title")} body={t("topo.empty.body")} />
      ) : (
        <TopoDrawing obstacles={obstacles} reports={reports} header={header} footer={<Legend />} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 4, gap: 8 },
});
