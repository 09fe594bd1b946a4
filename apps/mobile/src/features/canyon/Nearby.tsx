import { distanceM, type LatLng } from "@canyon-topo/core";
import { type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useCatalogue } from "@/features/catalogue/catalogue";
import { CanyonRow } from "@/features/search/CanyonRow";
import { useWords } from "@/i18n/words";
import { Card } from "@/ui/layout";

const MOST_SHOWN = 3;
/** Further than this is another outing, not a plan B. */
const FURTHEST_M = 40_000;

export function Nearby({ canyonId, start }: { canyonId: string; start: LatLng }): ReactElement | null {
  const { t } = useWords();
  const canyons = useCatalogue((catalogue) => catalogue.canyons);
  const nearby = useMemo(
    () =>
      canyons.index
        .search({ near: start, sort: "distance" }, { limit: MOST_SHOWN + 1 })
        .filter(
          (other) => other.id !== canyonId && other.start && distanceM(start, other.start) <= FURTHEST_M,
        )
        .slice(0, MOST_SHOWN),
    [canyons, canyonId, start],
  );
  if (nearby.length === 0) return null;
  return (
    <Card title={t("overview.nearby")} style={styles.card}>
      <View style={styles.rows}>
        {nearby.map((other) => (
          <CanyonRow key={other.id} canyon={other} from={start} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0, overflow: "hidden" },
  rows: { marginHorizontal: -16 },
});
