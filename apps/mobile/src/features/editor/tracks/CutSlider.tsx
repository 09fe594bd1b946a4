import type { Segment } from "@canyon-topo/core";
import { mdiChevronLeft, mdiChevronRight } from "@mdi/js";
import { type ReactElement, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useWords } from "@/i18n/words";
import { IconButton } from "@/ui/Button";
import { FieldLabel } from "@/ui/TextField";
import { TOUCH_TARGET, useTheme } from "@/ui/theme";
import { dragSurface, useDrag } from "../fields/useDrag";

type Props = {
  label: string;
  /** The legs before and after the cut. */
  colors: [Segment, Segment];
  /** An index into the recording, from 0 to `last`. */
  value: number;
  last: number;
  onChange(value: number): void;
};

const THUMB = 22;
/** Presses of a button from one end of the recording to the other, when it has that many points. */
const STEPS = 400;

/** Dragged for a rough place. The buttons give an exact one, and serve a keyboard or a screen reader. */
export function CutSlider({ label, colors, value, last, onChange }: Props): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  const [width, setWidth] = useState(1);
  const grabbedAt = useRef<number | null>(null);
  const moveTo = (at: number): void => onChange(Math.min(Math.max(Math.round(at), 0), last));
  const drag = useDrag(({ dx }, isDropped) => {
    grabbedAt.current ??= value;
    moveTo(grabbedAt.current + (dx / width) * last);
    if (isDropped) grabbedAt.current = null;
  });
  const step = Math.ceil(last / STEPS);
  return (
    <View role="group" aria-label={label}>
      <FieldLabel>{label}</FieldLabel>
      <View style={styles.row}>
        <IconButton
          icon={mdiChevronLeft}
          label={t("editor.day.earlier")}
          onPress={() => moveTo(value - step)}
        />
        <View
          {...drag}
          aria-hidden
          onLayout={({ nativeEvent }) => setWidth(Math.max(nativeEvent.layout.width - THUMB, 1))}
          style={[styles.row, styles.rail, dragSurface]}
        >
          <View style={[styles.part, { flex: value, backgroundColor: palette.leg[colors[0]] }]} />
          <View style={[styles.thumb, { backgroundColor: palette.text }]} />
          <View style={[styles.part, { flex: last - value, backgroundColor: palette.leg[colors[1]] }]} />
        </View>
        <IconButton
          icon={mdiChevronRight}
          label={t("editor.day.later")}
          onPress={() => moveTo(value + step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  rail: { flex: 1, height: TOUCH_TARGET },
  part: { height: 6, borderRadius: 3 },
  thumb: { width: THUMB, height: THUMB, borderRadius: THUMB / 2 },
});
