import { type Bbox, bboxAround, type Canyon, canyonBbox } from "@canyon-topo/core";
import { type ReactElement, useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { CatalogueStatus } from "@/features/catalogue/CatalogueStatus";
import { useCatalogue } from "@/features/catalogue/catalogue";
import { FilterBar } from "@/features/search/FilterBar";
import { useSearchResults } from "@/features/search/useSearchResults";
import { useWords } from "@/i18n/words";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { useIsWide } from "@/ui/useIsWide";
import { MapView } from "./MapView";
import { PinSheet } from "./PinSheet";

export function MapScreen(): ReactElement {
  const { t } = useWords();
  const isWide = useIsWide();
  const results = useSearchResults();
  const isWhole = useCatalogue(({ mark }) => mark !== null);
  const hasAny = useCatalogue(({ canyons }) => canyons.index.size > 0);
  const [pressed, setPressed] = useState<string[]>([]);
  const [loaded, setLoaded] = useState<Canyon>();
  const selected = useMemo(() => {
    const ids = new Set(pressed);
    return results.filter(({ id }) => ids.has(id));
  }, [results, pressed]);

  // The camera goes to new results and to a selected canyon, and stays there when its sheet closes.
  const extent = useMemo(() => bboxAround(results.flatMap(({ start }) => start ?? [])), [results]);
  const [framing, setFraming] = useState<{ of: string; frame: Bbox | null }>({
    of: String(extent),
    frame: extent,
  });
  if (framing.of !== String(extent)) setFraming({ of: String(extent), frame: extent });
  const showCanyon = useCallback((canyon: Canyon) => {
    setLoaded(canyon);
    setFraming((before) => ({ ...before, frame: canyonBbox(canyon) }));
  }, []);

  return (
    <Screen main>
      <FilterBar />
      <CatalogueStatus />
      {isWhole && results.length === 0 && (
        <Notice band tone="neutral" text={t(hasAny ? "map.noMatch" : "map.noCanyons")} />
      )}
      <View style={[styles.panes, isWide && styles.sideBySide]}>
        <MapView
          pins={results}
          canyon={selected.length === 1 && selected[0]?.id === loaded?.id ? loaded : undefined}
          frame={framing.frame}
          onPressPins={setPressed}
          onPress={() => setPressed([])}
        />
        {selected.length > 0 && (
          <PinSheet canyons={selected} isWide={isWide} onLoaded={showCanyon} onClose={() => setPressed([])} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ panes: { flex: 1 }, sideBySide: { flexDirection: "row" } });
