import type { ObstacleWords, TopoRow } from "@canyon-topo/core/topo";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useTheme } from "@/ui/theme";
import { PictureView } from "./PictureView";

type Props = {
  row: TopoRow;
  words: ObstacleWords;
  /** "2 reports". */
  reports: string | null;
  width: number;
  open: boolean;
  onPress(): void;
  /** Shown at the bottom of the open card, in the room that the layout left for it. */
  slot: ReactNode;
  slotHeight: number;
  onSlotHeight(height: number): void;
};

/** Rows overlap, or a hairline would show in the rock where one ends between two pixels. */
const OVERLAP = 1;

export function ObstacleRow(props: Props): ReactElement {
  const { row, words, reports, width, open, onPress, slot, slotHeight, onSlotHeight } = props;
  const { palette } = useTheme();
  const picture = useMemo(() => row.draw(), [row]);
  const { x, y, ...size } = row.card;
  return (
    <View style={{ position: "absolute", top: row.top, width, height: row.height }}>
      <Pressable
        role="button"
        aria-expanded={open}
        aria-label={[words.spoken, reports, open && words.note].filter(Boolean).join(" ")}
        onPress={onPress}
      >
        {({ pressed }) => (
          <>
            {(open || pressed) && (
              <View
                style={[
                  styles.card,
                  { left: x, top: y, ...size, borderColor: palette.primary },
                  { backgroundColor: pressed ? palette.selected : palette.card },
                ]}
              />
            )}
            <View style={{ height: row.height }}>
              <PictureView picture={picture} width={width} height={row.height + OVERLAP} />
            </View>
          </>
        )}
      </Pressable>
      {slot ? (
        <View
          onLayout={({ nativeEvent }) => onSlotHeight(Math.ceil(nativeEvent.layout.height))}
          style={[styles.slot, { left: x, top: y + size.height - slotHeight - 4, width: size.width }]}
        >
          {slot}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: "absolute", borderRadius: 12, borderWidth: 1 },
  slot: { position: "absolute", paddingHorizontal: 10, paddingVertical: 4 },
});
