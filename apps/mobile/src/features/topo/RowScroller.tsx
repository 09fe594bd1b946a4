import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useRef, useState } from "react";
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from "react-native";
import { readingColumn } from "@/ui/layout";

type Props = {
  rows: readonly { top: number; height: number; element: ReactElement }[];
  header?: ReactNode;
  footer?: ReactNode;
  /** A short window in a page that scrolls too. Otherwise it fills its parent. */
  embedded?: boolean;
  /** Brought into view whenever this is a new object. */
  followed?: { index: number };
  onWidth(width: number): void;
};

/** The view is followed in steps of this many pixels, so that most frames of a scroll draw nothing. */
const STEP = 150;
/** How far beyond the view rows are drawn, in views: a flick must not outrun them. */
const REACH = 1.5;
/** Of the screen's height, which it shares with the box that is typed in. */
const EMBEDDED_SHARE = 0.32;
/** About an obstacle's title and details. */
const GLIMPSE = 70;

/** Draws only the rows near the view. A FlatList could not do so inside another list or a scrolling page. */
export function RowScroller({ rows, header, footer, embedded, followed, onWidth }: Props): ReactElement {
  const tallest = Math.round(useWindowDimensions().height * (embedded ? EMBEDDED_SHARE : 1));
  const scroller = useRef<ScrollView>(null);
  const view = useRef({ y: 0, height: tallest });
  const [step, setStep] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  // What is in view is drawn first.
  const reach = useDeferredValue(rows.length > 0 ? tallest * REACH : 0);

  const last = rows.at(-1);
  const total = last ? last.top + last.height : 0;
  // Rows that have just become fewer are not yet scrolled back to.
  const top = Math.max(0, Math.min(step * STEP - headerHeight, total - tallest));
  const near = rows.filter(
    (row) => row.top + row.height > top - reach && row.top < top + STEP + tallest + reach,
  );

  const target = followed && rows[followed.index];
  const shown = useRef<Props["followed"]>(undefined);
  useEffect(() => {
    if (!target || shown.current === followed) return;
    shown.current = followed;
    const y = headerHeight + target.top;
    const isInView =
      y + target.height > view.current.y + GLIMPSE / 2 && y + GLIMPSE < view.current.y + view.current.height;
    if (isInView) return;
    // A phone may not have laid the new rows out yet.
    requestAnimationFrame(() => scroller.current?.scrollTo({ y: Math.max(0, y - GLIMPSE), animated: false }));
  }, [followed, target, headerHeight]);

  // Measured inside, since a scroll bar may take some of the width. A hidden screen measures 0.
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width === 0) return;
    onWidth(Math.floor(layout.width));
    setHeaderHeight(layout.height);
  }

  return (
    <ScrollView
      ref={scroller}
      testID="topo-scroller"
      nestedScrollEnabled
      keyboardShouldPersistTaps="handled"
      style={embedded ? { maxHeight: tallest } : null}
      contentContainerStyle={readingColumn}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent: { layout } }) => {
        // In a page, the view grows with its rows.
        if (!embedded && layout.height > 0) view.current.height = layout.height;
      }}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        view.current.y = contentOffset.y;
        setStep(Math.floor(contentOffset.y / STEP));
      }}
    >
      <View testID="topo-top" onLayout={measure}>
        {header}
      </View>
      <View style={{ height: total }}>{near.map(({ element }) => element)}</View>
      {last && footer}
    </ScrollView>
  );
}
