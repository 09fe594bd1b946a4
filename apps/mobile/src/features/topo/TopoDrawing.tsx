import type { ObstacleInput } from "@canyon-topo/core";
import { describeObstacles, layoutTopo } from "@canyon-topo/core/topo";
import { memo, type ReactElement, type ReactNode, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useWords } from "@/i18n/words";
import { ObstacleRow } from "./ObstacleRow";
import { RowScroller } from "./RowScroller";
import { useFollowedRow } from "./useFollowedRow";

type DrawnObstacle = ObstacleInput & { id: string };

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
  /** Inside a page that scrolls already, it takes part of the screen at most. */
  embedded?: boolean;
};

/** The topo, as wide as its parent. It scrolls, and fills its parent's height unless `embedded`. */
export const TopoDrawing = memo(function TopoDrawing(props: Props): ReactElement {
  const { obstacles, selectedId, onSelect, reports, header, footer, embedded } = props;
  const reader = useWords();
  const { t } = reader;
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [tappedId, setTappedId] = useState<string | null>(null);
  const [measuredSlot, setMeasuredSlot] = useState(0);

  const counts = reports?.counts;
  const openId = selectedId === undefined ? tappedId : selectedId;
  const openIndex = obstacles.findIndex(({ id }) => id === openId);
  const hasSlot = openId !== null && Boolean(counts?.get(openId));
  const slotHeight = hasSlot ? measuredSlot : 0;
  const described = useMemo(() => describeObstacles(obstacles, reader), [obstacles, reader]);
  const rows = useMemo(() => {
    if (width === 0) return [];
    const open = { index: openIndex, slotHeight };
    const reportCounts = obstacles.map(({ id }) => counts?.get(id) ?? 0);
    return layoutTopo(obstacles, described, { t, width, fontScale, open, reportCounts });
  }, [obstacles, described, t, width, fontScale, openIndex, slotHeight, counts]);

  // A form moves the view to what it picks or edits. A reader's view is their own.
  const followed = useFollowedRow(described, openIndex);
  const isInForm = embedded || selectedId !== undefined;

  const drawn = rows.flatMap((row, index) => {
    const [words, id] = [described[index], obstacles[index]?.id];
    if (!words || id === undefined) return [];
    const open = id === openId;
    const count = counts?.get(id);
    const element = (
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
    return { top: row.top, height: row.height, element };
  });

  return (
    <RowScroller
      rows={drawn}
      header={header}
      footer={footer}
      embedded={embedded}
      followed={isInForm ? followed : undefined}
      onWidth={setWidth}
    />
  );
});
