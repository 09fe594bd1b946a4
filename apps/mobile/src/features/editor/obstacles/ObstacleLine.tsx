import { describeObstacles, OBSTACLE_ICONS } from "@canyon-topo/core/topo";
import { mdiDragHorizontalVariant } from "@mdi/js";
import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useWords } from "@/i18n/words";
import { Box } from "@/platform/plain";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { TOUCH_TARGET, useTheme } from "@/ui/theme";
import type { DraftObstacle } from "../draft/format";
import { useDraft } from "../draft/useDraft";
import { dragSurface, type Travel, useDrag } from "../fields/useDrag";

const GAP = 4;
export const ROW_HEIGHT = 64;

export type LineProps = {
  id: string;
  index: number;
  /** Each row writes its own here, by id. */
  heights: Map<string, number>;
  shift: number;
  moved: number;
  marked: boolean;
  onSelect(id: string): void;
  onDrag(id: string, from: number, travel: Travel, isDropped: boolean): void;
};

export const ObstacleLine = memo(function ObstacleLine(props: LineProps): ReactElement | null {
  const obstacle = useDraft(({ content }) => content.obstacles.find(({ id }) => id === props.id));
  return obstacle ? <Line {...props} obstacle={obstacle} /> : null;
});

function Line(props: LineProps & { obstacle: DraftObstacle }): ReactElement {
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
        <Box style={styles.words}>
          <Icon path={OBSTACLE_ICONS[obstacle.type]} color={palette.primary} />
          <Box style={styles.fill}>
            <Text variant="titleSmall">{`${index + moved + 1} · ${said?.title}`}</Text>
            <Text variant="bodySmall" style={{ color: competing ? palette.error : palette.muted }}>
              {competing
                ? words.t("editor.obstacles.competing", { heights: competing })
                : summary.flat().filter(Boolean).join(" · ")}
            </Text>
          </Box>
        </Box>
      </TouchableRipple>
      {/* The obstacle's form has buttons that do the same, for a keyboard or a screen reader. */}
      <View {...handle} aria-hidden testID="drag-handle" style={[styles.handle, dragSurface]}>
        <Icon path={mdiDragHorizontalVariant} color={palette.muted} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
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
