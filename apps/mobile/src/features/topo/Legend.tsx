import { LEGEND_SAMPLE, topoLegend } from "@canyon-topo/core/topo";
import { memo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useWords } from "@/i18n/words";
import { Muted } from "@/ui/layout";
import { PictureView } from "./PictureView";

export const Legend = memo(function Legend(): ReactElement {
  const { t } = useWords();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.entries}>
      {topoLegend(t).map((entry) => (
        <View key={entry.text} style={[styles.entry, { width: 146 * fontScale }]}>
          <PictureView picture={entry} {...LEGEND_SAMPLE} />
          <Muted small>{entry.text}</Muted>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  entries: { flexDirection: "row", flexWrap: "wrap", rowGap: 6 },
  entry: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
});
