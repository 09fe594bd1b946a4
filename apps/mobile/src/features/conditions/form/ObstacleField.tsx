import type { Obstacle } from "@canyon-topo/core";
import { mdiCarabiner, mdiClose } from "@mdi/js";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { TopoDrawing } from "@/features/topo/TopoDrawing";
import { useWords } from "@/i18n/words";
import { Button, IconButton } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { FieldLabel } from "@/ui/TextField";
import { nameObstacle } from "../ReportBody";

type Props = { obstacles: readonly Obstacle[]; value: string | null; onChange(id: string | null): void };

export function ObstacleField({ obstacles, value, onChange }: Props): ReactElement {
  const words = useWords();
  const { t } = words;
  const [isPicking, setPicking] = useState(false);
  const name = nameObstacle(obstacles, value, words);
  const pick = (id: string): void => {
    onChange(id);
    setPicking(false);
  };
  return (
    <View style={styles.field}>
      <FieldLabel>{t("reportForm.obstacle.label")}</FieldLabel>
      <View style={styles.row}>
        <Button
          mode={name ? "tonal" : "outlined"}
          icon={mdiCarabiner}
          label={name ?? t("reportForm.obstacle.pick")}
          onPress={() => setPicking(true)}
          style={styles.button}
        />
        {name && (
          <IconButton icon={mdiClose} label={t("reportForm.obstacle.clear")} onPress={() => onChange(null)} />
        )}
      </View>
      {isPicking && (
        <Sheet holdsList title={t("reportForm.obstacle.pick")} onClose={() => setPicking(false)}>
          <TopoDrawing obstacles={obstacles} selectedId={value} onSelect={pick} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  row: { flexDirection: "row" },
  button: { flex: 1 },
});
