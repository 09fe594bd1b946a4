import { describeObstacles, OBSTACLE_ICONS } from "@canyon-topo/core/topo";
import { mdiDragHorizontalVariant } from "@mdi/js";
import { memo, type ReactElement, useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { useShallow } from "zustand/react/shallow";
import { useWords } from "@/i18n/words";
import { Icon } from "@/ui/Icon";
import { List } from "@/ui/List";
import { readingColumn } from "@/ui/layout";
import { TOUCH_TARGET, useTheme } from "@/ui/theme";
import type { DraftObstacle } from "../draft/format";
import { useDraft, useEditor } from "../draft/useDraft";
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
const ROW_HEIGHT = 64;

/** The row at `from` is held over the place `to`, which is `shift` pixels away. */
type Drag = { from: number; to: number; shift: number };

/** A row takes its neighbour's place once it has gone past the middle of it. */
function dragOver(heights: readonly number[], from: number, travel: number): Drag {
  const way = Math.sign(travel);
  let [to, passed] = [from, 0];
  for (let next = heights[to + way]; next && Math.abs(travel) > passed + next / 2; next = heights[to + way]) {
    to += way;
    passed += next;
  }
  return { from, to, shift: way * passed };
}

export function ObstacleList({ header, footer, selectedId, onSelect, onMove }: Props): ReactElement {
  const editor = useEditor();
  // Each line watches its own obstacle, so that typing in one draws no other.
  const ids = useDraft(useShallow(({ content }) => content.obstacles.map(({ id }) => id)));
  const [heights] = useState(() => new Map<string, number>());
  const [drag, setDrag] = useState<Drag | null>(null);
  const edges = useEdgeScroll<string>();

  const onDrag = useCallback<RowProps["onDrag"]>(
    (id, from, { dy, moveY }, isDropped) => {
      const dragBy = (scrolled: number): void => {
        // With no `moveY`, the drag has just begun, or the system has taken it over.
        const travel = moveY === undefined ? 0 : dy + scrolled;
        const pitches = editor.draft().content.obstacles.map((each) => heights.get(each.id) ?? ROW_HEIGHT);
        const over = dragOver(pitches, from, travel);
        setDrag((before) => (isDropped ? null : before?.to === over.to ? before : over));
        if (isDropped && over.to !== from) onMove(id, over.to);
      };
      edges.follow(isDropped ? null : (moveY ?? null), dragBy);
    },
    [edges, editor, heights, onMove],
  );

  function placesMoved(index: number): number {
    if (!drag) return 0;
    if (index === drag.from) return drag.to - drag.from;
    if (index > drag.from && index <= drag.to) return -1;
    return index < drag.from && index >= drag.to ? 1 : 0;
  }

  const heldHeight = heights.get(ids[drag?.from ?? 0] ?? "") ?? ROW_HEIGHT;

  return (
    <View ref={edges.frame} collapsable={false} style={styles.fill}>
      <List
        ref={edges.list}
        onScroll={edges.onScroll}
        scrollEventThrottle={16}
        data={ids}
        extraData={[drag, selectedId]}
        keyExtractor={(id) => id}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        scrollEnabled={!drag}
        removeClippedSubviews={false}
        initialNumToRender={8}
        maxToRenderPerBatch={4}
        // The row in hand must stay mounted, however far the list scrolls.
        windowSize={drag ? 2 * ids.length : 3}
        contentContainerStyle={[readingColumn, styles.list]}
        renderItem={({ item, index }) => (
          <ObstacleLine
            id={item}
            index={index}
            heights={heights}
            shift={index === drag?.from ? drag.shift : placesMoved(index) * heldHeight}
            moved={placesMoved(index)}
            marked={item === selectedId || index === drag?.from}
            onSelect={onSelect}
            onDrag={onDrag}
          />
        )}
      />
    </View>
  );
}

type RowProps = Pick<Props, "onSelect"> & {
  id: string;
  index: number;
  /** Each row writes its own here, by id. */
  heights: Map<string, number>;
  shift: number;
  moved: number;
  marked: boolean;
  onDrag(id: string, from: number, travel: Travel, isDropped: boolean): void;
};

const ObstacleLine = memo(function ObstacleLine(props: RowProps): ReactElement | null {
  const obstacle = useDraft(({ content }) => content.obstacles.find(({ id }) => id === props.id));
  return obstacle ? <Line {...props} obstacle={obstacle} /> : null;
});

function Line(props: RowProps & { obstacle: DraftObstacle }): ReactElement {
  const { obstacle, index, heights, shift, moved, marked, onSelect, onDrag } = props;
  const words = useWords();
  const { palette } = useTheme();
  const handle = useDrag((travel, isDropped) => onDrag(obstacle.id, index, travel, isDropped));
  const [said] = useMemo(() => describeObstacles([obstacle], words), [obstacle, words]);
  const summary = [
    said?.forbidden?.title,
    said?.hazards,
    said?.details,
    said?.escape?.title,
    said?.note && words.t("editor.obstacles.hasNote"),
  ];
  const competing = obstacle.competingM?.map(words.measures.height).join(" / ");
  const box = {
    backgroundColor: marked ? palette.selected : palette.card,
    transform: shift ? [{ translateY: shift }] : [],
  };
  return (
    <View
      style={[styles.line, box]}
      onLayout={({ nativeEvent }) => heights.set(obstacle.id, nativeEvent.layout.height + GAP)}
    >
      <TouchableRipple role="button" onPress={() => onSelect(obstacle.id)} style={styles.open}>
        <View style={styles.words}>
          <Icon path={OBSTACLE_ICONS[obstacle.type]} color={palette.primary} />
          <View style={styles.fill}>
            <Text variant="titleSmall">{`${index + moved + 1} · ${said?.title}`}</Text>
            <Text variant="bodySmall" style={{ color: competing ? palette.error : palette.muted }}>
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
}

const styles = StyleSheet.create({
  list: { padding: 16 },
  line: {
    flexDirection: "row",
    minHeight: ROW_HEIGHT - GAP,
    borderRadius: 10,
    marginBottom: GAP,
    overflow: "hidden",
  },
  open: { flex: 1, justifyContent: "center" },
  words: { flexDirection: "row", alignItems: "center", gap: 12, paddingLeft: 12, paddingVertical: 8 },
  fill: { flex: 1 },
  handle: { width: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
});
