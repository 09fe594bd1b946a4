import type { ObstacleInput } from "@canyon-topo/core";
import { describeObstacles, layoutTopo } from "@canyon-topo/core/topo";
import { type ReactElement, type ReactNode, useMemo, useState } from "react";
import { FlatList, type LayoutChangeEvent, useWindowDimensions, View } from "react-native";
import { useWords } from "@/i18n/words";
import { readingColumn } from "@/ui/layout";
import { ObstacleRow } from "./ObstacleRow";

export type DrawnObstacle = ObstacleInput & { id: string };

export type ObstacleReports = {
  /** By obstacle id. */
  counts: ReadonlyMap<string, number>;
  /** Shown under the note of an open obstacle that has a count. */
  render(obstacleId: string): ReactNode;
};

type Props = {
  obstacles: readonly DrawnObstacle[];
  /** The obstacle that is outlined and shows its note. Left out, a tap opens and closes one. */
  selectedId?: string | null;
  onSelect?(obstacleId: string): void;
  reports?: ObstacleReports;
  /** These scroll with the drawing. */
  header?: ReactElement;
  footer?: ReactElement;
  /** Inside a page that scrolls already. Every row is then drawn, in view or not. */
  embedded?: boolean;
};

/** The topo, as wide as its parent. It fills its parent's height and scrolls, unless `embedded`. */
export function TopoDrawing(props: Props): ReactElement {
  const { obstacles, selectedId, onSelect, reports, header, footer, embedded } = props;
  const reader = useWords();
  const { t } = reader;
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [tappedId, setTappedId] = useState<string | null>(null);
  const [measuredSlot, setMeasuredSlot] = useState(0);

  const counts = reports?.counts;
  const openId = selectedId === undefined ? tappedId : selectedId;
  const hasSlot = openId !== null && Boolean(counts?.get(openId));
  const slotHeight = hasSlot ? measuredSlot : 0;
  const described = useMemo(() => describeObstacles(obstacles, reader), [obstacles, reader]);
  const rows = useMemo(() => {
    if (width === 0) return [];
    const open = { index: obstacles.findIndex(({ id }) => id === openId), slotHeight };
    const reportCounts = obstacles.map(({ id }) => counts?.get(id) ?? 0);
    return layoutTopo(obstacles, described, { t, width, fontScale, open, reportCounts });
  }, [obstacles, described, t, width, fontScale, openId, slotHeight, counts]);

  function drawRow(index: number): ReactElement | null {
    const [row, words, id] = [rows[index], described[index], obstacles[index]?.id];
    if (!row || !words || id === undefined) return null;
    const open = id === openId;
    const count = counts?.get(id);
    return (
      <ObstacleRow
        key={id}
        row={row}
        words={words}
        reports={count ? t("topo.reports", { count }) : null}
        width={width}
        open={open}
        onPress={() => {
          setTappedId(open ? null : id);
          onSelect?.(id);
        }}
        slot={open && hasSlot ? reports?.render(id) : null}
        slotHeight={slotHeight}
        onSlotHeight={setMeasuredSlot}
      />
    );
  }

  // Measured inside the list, whose scroll bar may take some of the width. A hidden screen measures 0.
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === 0) return;
    setWidth(Math.floor(layout.width));
    setHeaderHeight(layout.height);
  }

  const top = (
    <View testID="topo-top" onLayout={measure}>
      {header}
    </View>
  );
  if (embedded) {
    return (
      <View style={readingColumn}>
        {top}
        {rows.map((_, index) => drawRow(index))}
        {footer}
      </View>
    );
  }
  return (
    <FlatList
      data={rows}
      keyExtractor={(_, index) => obstacles[index]?.id ?? ""}
      renderItem={({ index }) => drawRow(index)}
      getItemLayout={(_, index) => ({
        index,
        length: rows[index]?.height ?? 0,
        offset: headerHeight + (rows[index]?.top ?? 0),
      })}
      ListHeaderComponent={top}
      ListFooterComponent={width > 0 ? footer : null}
      initialNumToRender={12}
      windowSize={9}
      contentContainerStyle={readingColumn}
    />
  );
}
