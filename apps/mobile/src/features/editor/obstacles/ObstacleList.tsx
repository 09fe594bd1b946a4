import { describeObstacles, OBSTACLE_ICONS } from "@canyon-topo/core/topo";
import { mdiDragHorizontalVariant } from "@mdi/js";
import { memo, type ReactElement, useCallback, useMemo, useState } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { useWords } from "@/i18n/words";
import { Icon } from "@/ui/Icon";
import { readingColumn } from "@/ui/layout";
import { TOUCH_TARGET, useTheme } from "@/ui/theme";
import type { DraftObstacle } from "../draft/format";
import { useField } from "../draft/useDraft";
import { dragSurface, type Travel, useDrag } from "../fields/useDrag";
import { useEdgeScroll } from "./useEdgeScroll";

type Props = {
  header: ReactElement;
  footer: ReactElement;
  selectedId: string | null;
  onSelect(id: string): void;
  onMove(id: string, index: number): void;
};

const GAP = 4;

export function ObstacleList({ header, footer, selectedId, onSelect, onMove }: Props): ReactElement {
  const [obstacles] = useField("obstacles");
  // Rows are of one height, so a finger's travel is a number of places.
  const pitch = Math.round(20 + 56 * useWindowDimensions().fontScale);
  const [drag, setDrag] = useState<{ from: number; to: number } | null>(null);
  const last = obstacles.length - 1;

  const edges = useEdgeScroll<DraftObstacle>();

  const onDrag = useCallback<RowProps["onDrag"]>(
    (id, from, { dy, moveY }, isDropped) => {
      const dragBy = (scrolled: number): void => {
        // With no `moveY`, the drag has just begun, or the system has taken it over.
        const travel = moveY === undefined ? 0 : dy + scrolled;
        const to = Math.min(Math.max(from + Math.round(travel / pitch), 0), last);
        setDrag((before) => (isDropped ? null : before?.to === to ? before : { from, to }));
        if (isDropped && to !== from) onMove(id, to);
      };
      edges.follow(isDropped ? null : (moveY ?? null), dragBy);
    },
    [edges, pitch, last, onMove],
  );

  function placesMoved(index: number): number {
    if (!drag) return 0;
    if (index === drag.from) return drag.to - drag.from;
    if (index > drag.from && index <= drag.to) return -1;
    return index < drag.from && index >= drag.to ? 1 : 0;
  }

  return (
    <View ref={edges.frame} collapsable={false} style={styles.fill}>
      <FlatList
        ref={edges.list}
        onScroll={edges.onScroll}
        scrollEventThrottle={16}
        data={obstacles}
        extraData={[drag, selectedId]}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        keyboardShouldPersistTaps="handled"
        scrollEnabled={!drag}
        removeClippedSubviews={false}
        initialNumToRender={30}
        // The row in hand must stay mounted, however far the list scrolls.
        windowSize={drag ? 2 * obstacles.length : 7}
        contentContainerStyle={[readingColumn, styles.list]}
        renderItem={({ item, index }) => (
          <ObstacleLine
            obstacle={item}
            index={index}
            pitch={pitch}
            moved={placesMoved(index)}
            marked={item.id === selectedId || index === drag?.from}
            onSelect={onSelect}
            onDrag={onDrag}
          />
        )}
      />
    </View>
  );
}

type RowProps = Pick<Props, "onSelect"> & {
  obstacle: DraftObstacle;
  index: number;
  pitch: number;
  moved: number;
  marked: boolean;
  onDrag(id: string, from: number, travel: Travel, isDropped: boolean): void;
};

const ObstacleLine = memo(function ObstacleLine(props: RowProps): ReactElement {
  const { obstacle, index, pitch, moved, marked, onSelect, onDrag } = props;
  const words = useWords();
  const { palette } = useTheme();
  const handle = useDrag((travel, isDropped) => onDrag(obstacle.id, index, travel, isDropped));
  const [said] = useMemo(() => describeObstacles([obstacle], words), [obstacle, words]);
  const summary = [said?.forbidden?.title, said?.hazards, said?.details, said?.escape?.title, said?.note];
  const competing = obstacle.competingM?.map(words.measures.height).join(" / ");
  const box = {
    height: pitch - GAP,
    backgroundColor: marked ? palette.selected : palette.card,
    transform: [{ translateY: moved * pitch }],
  };
  return (
    <View style={[styles.line, box]}>
      <TouchableRipple role="button" onPress={() => onSelect(obstacle.id)} style={styles.open}>
        <View style={styles.words}>
          <Icon path={OBSTACLE_ICONS[obstacle.type]} color={palette.primary} />
          <View style={styles.fill}>
            <Text variant="titleSmall" numberOfLines={1}>{`${index + moved + 1} · ${said?.title}`}</Text>
            <Text
              variant="bodySmall"
              numberOfLines={2}
              style={{ color: competing ? palette.error : palette.muted }}
            >
              {competing
                ? words.t("editor.obstacles.competing", { heights: competing })
                : summary.flat().filter(Boolean).join(" · ")}
            </Text>
          </View>
        </View>
      </TouchableRipple>
      {/* The obstacle's form has buttons that do the same, for a keyboard or a screen reader. */}
      <View {...handle} aria-hidden testID="drag-handle" style={[styles.handle, dragSurface]}>
        <Icon path={mdiDragHorizontalVariant} color={palette.muted} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  list: { padding: 16 },
  line: { flexDirection: "row", borderRadius: 10, marginBottom: GAP, overflow: "hidden" },
  open: { flex: 1, justifyContent: "center" },
  words: { flexDirection: "row", alignItems: "center", gap: 12, paddingLeft: 12 },
  fill: { flex: 1 },
  handle: { width: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
});
