import type { Canyon, CanyonSummary } from "@canyon-topo/core";
import { mdiClose } from "@mdi/js";
import { router } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useCanyon } from "@/features/canyon/useCanyon";
import { CanyonRow } from "@/features/search/CanyonRow";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { List } from "@/ui/List";
import { Muted, Row } from "@/ui/layout";
import { useTheme } from "@/ui/theme";

type Props = { canyons: CanyonSummary[]; isWide: boolean; onLoaded(canyon: Canyon): void; onClose(): void };

/** The canyons under a tap, or in view. It lies beside the map and not over it, so that their tracks stay in view. */
export function PinSheet({ canyons, isWide, onLoaded, onClose }: Props): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  const only = canyons.length === 1 ? canyons[0] : undefined;
  return (
    <View
      role="region"
      aria-label={only?.name ?? t("map.selection")}
      style={[isWide ? styles.side : styles.bottom, { backgroundColor: palette.card }]}
    >
      <List style={styles.rows} data={canyons} renderItem={({ item }) => <CanyonRow canyon={item} />} />
      <Row style={styles.actions}>
        {only && <Tracks id={only.id} onLoaded={onLoaded} />}
        <Button icon={mdiClose} label={t("common.close")} onPress={onClose} />
        {only && (
          <Button
            mode="filled"
            label={t("map.open")}
            style={styles.open}
            onPress={() => router.push(`/canyon/${only.id}`)}
          />
        )}
      </Row>
    </View>
  );
}

/** Hands the whole canyon to the map, and says so when it cannot be had. */
function Tracks({ id, onLoaded }: Pick<Props, "onLoaded"> & { id: string }): ReactElement | null {
  const { t } = useWords();
  const { canyon, error } = useCanyon(id);
  useEffect(() => void (canyon && onLoaded(canyon)), [canyon, onLoaded]);
  if (canyon || !error) return null;
  return (
    <View style={styles.line}>
      <Muted small>{t("map.tracksMissing")}</Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  bottom: { maxHeight: "55%" },
  side: { width: 380 },
  rows: { flexGrow: 0 },
  actions: { paddingHorizontal: 16, paddingBottom: 12 },
  line: { width: "100%" },
  open: { flexGrow: 1 },
});
