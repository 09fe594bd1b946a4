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
  /** An index into the recording, whose points lie this far along it. */
  value: number;
  alongM: readonly number[];
  onChange(value: number): void;
};

const THUMB = 22;
/** What a button moves the cut by, or one point where they are further apart. */
const STEP_M = 10;

/** Dragged for a rough place. The buttons give an exact one, and serve a keyboard or a screen reader. */
export function CutSlider({ label, colors, value, alongM, onChange }: Props): ReactElement {
  const { t } = useWords();
  const { palette } = useTheme();
  const [width, setWidth] = useState(1);
  const grabbedAt = useRef<number | null>(null);
  // By distance, since a cleaned gorge has far fewer points to the metre than a path.
  const last = alongM.length - 1;
  const [hereM = 0, totalM = 0] = [alongM[value], alongM[last]];
  const pointAt = (metres: number): number =>
    metres >= totalM ? last : alongM.findIndex((along) => along >= metres);
  const drag = useDrag(({ dx }, isDropped) => {
    grabbedAt.current ??= hereM;
    onChange(pointAt(grabbedAt.current + (dx / width) * totalM));
    if (isDropped) grabbedAt.current = null;
  });
  return (
    <View role="group" aria-label={label}>
      <FieldLabel>{label}</FieldLabel>
      <View style={styles.row}>
        <IconButton
          icon={mdiChevronLeft}
          label={t("editor.day.earlier")}
          onPress={() => onChange(Math.max(0, Math.min(value - 1, pointAt(hereM - STEP_M))))}
        />
        <View
          {...drag}
          aria-hidden
          onLayout={({ nativeEvent }) => setWidth(Math.max(nativeEvent.layout.width - THUMB, 1))}
          style={[styles.row, styles.rail, dragSurface]}
        >
          <View style={[styles.part, { flex: hereM, backgroundColor: palette.leg[colors[0]] }]} />
          <View style={[styles.thumb, { backgroundColor: palette.text }]} />
          <View style={[styles.part, { flex: totalM - hereM, backgroundColor: palette.leg[colors[1]] }]} />
        </View>
        <IconButton
          icon={mdiChevronRight}
          label={t("editor.day.later")}
          onPress={() => onChange(Math.min(last, Math.max(value + 1, pointAt(hereM + STEP_M))))}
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
