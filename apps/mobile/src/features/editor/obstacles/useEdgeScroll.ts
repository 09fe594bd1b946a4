import { type RefObject, useEffect, useRef } from "react";
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent, View } from "react-native";

const EDGE_PX = 48;
const STEP_PX = 10;
const STEP_MS = 16;

type EdgeScroll<Item> = {
  /** For a view that the list fills. */
  frame: RefObject<View | null>;
  list: RefObject<FlatList<Item> | null>;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  /**
   * Call as a finger moves, with where it is on the screen, and with null once it lifts. `onScrolled` hears at once,
   * and after each step, how far the list has moved since the finger came down.
   */
  follow(fingerY: number | null, onScrolled: (distance: number) => void): void;
};

/** Scrolls a list while a dragged row is held at its top or bottom edge. */
export function useEdgeScroll<Item>(): EdgeScroll<Item> {
  const frame = useRef<View>(null);
  const list = useRef<FlatList<Item>>(null);
  const scroll = useRef<EdgeScroll<Item>>(null);
  if (!scroll.current) {
    let offset = 0;
    let grabbedAt: number | null = null;
    let timer: ReturnType<typeof setInterval> | undefined;
    let latest: ((distance: number) => void) | undefined;
    scroll.current = {
      frame,
      list,
      onScroll({ nativeEvent }) {
        offset = nativeEvent.contentOffset.y;
        if (grabbedAt !== null) latest?.(offset - grabbedAt);
      },
      follow(fingerY, onScrolled) {
        clearInterval(timer);
        latest = onScrolled;
        const distance = offset - (grabbedAt ?? offset);
        grabbedAt = fingerY === null ? null : (grabbedAt ?? offset);
        onScrolled(distance);
        if (fingerY === null) return;
        timer = setInterval(() => {
          frame.current?.measure((_x, _y, _width, height, _pageX, top) => {
            const way = Number(fingerY > top + height - EDGE_PX) - Number(fingerY < top + EDGE_PX);
            if (way)
              list.current?.scrollToOffset({ offset: Math.max(0, offset + way * STEP_PX), animated: false });
          });
        }, STEP_MS);
      },
    };
  }
  useEffect(() => () => scroll.current?.follow(null, () => {}), []);
  return scroll.current;
}
