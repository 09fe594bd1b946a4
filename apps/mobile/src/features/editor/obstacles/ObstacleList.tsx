import { type ReactElement, useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useShallow } from "zustand/react/shallow";
import { List } from "@/ui/List";
import { readingColumn } from "@/ui/layout";
import { useDraft, useEditor } from "../draft/useDraft";
import { type LineProps, ObstacleLine, ROW_HEIGHT } from "./ObstacleLine";
import { useEdgeScroll } from "./useEdgeScroll";

type Props = {
  header: ReactElement;
  footer: ReactElement;
  selectedId: string | null;
  onSelect(id: string): void;
  onMove(id: string, index: number): void;
};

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

  const onDrag = useCallback<LineProps["onDrag"]>(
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

const styles = StyleSheet.create({ fill: { flex: 1 }, list: { padding: 16 } });
