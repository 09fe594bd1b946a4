import * as Burnt from "burnt";
import { Toaster as BurntToaster } from "burnt/web";
import { type ReactElement, useEffect, useId } from "react";
import { createPortal } from "react-dom";
import { View, type ViewProps } from "react-native";
import { useTheme } from "react-native-paper";
import { create } from "zustand";

const TAB_BAR_HEIGHT = 72;
const GAP = 12;

/** A footer on a screen further back is hidden, so its height is 0. */
const useFooterHeights = create<Record<string, number>>(() => ({}));

export function Footer(props: ViewProps): ReactElement {
  const id = useId();
  useEffect(() => () => useFooterHeights.setState(({ [id]: _, ...others }) => others, true), [id]);
  return (
    <View
      {...props}
      onLayout={({ nativeEvent }) => useFooterHeights.setState({ [id]: nativeEvent.layout.height })}
    />
  );
}

const useOverlayCount = create<number>(() => 0);

/** While an overlay is open, toasts show at the top, clear of a sheet's question and buttons. */
export function raiseToasts(): () => void {
  useOverlayCount.setState((count) => count + 1);
  return () => useOverlayCount.setState((count) => count - 1);
}

export function toast(title: string, preset: "done" | "error" = "done"): void {
  Burnt.toast({ title, preset, duration: preset === "error" ? 6 : 3 });
}

/** Taps go through a toast, so that it never keeps someone from what is under it. */
export function Toaster(): ReactElement {
  const { colors, fonts } = useTheme();
  const footerHeight = useFooterHeights((heights) => Math.max(TAB_BAR_HEIGHT, ...Object.values(heights)));
  const offset = {
    top: `calc(${GAP}px + env(safe-area-inset-top))`,
    bottom: `calc(${footerHeight + GAP}px + env(safe-area-inset-bottom))`,
  };
  const isRaised = useOverlayCount((count) => count > 0);
  // Outside the app's root, which every sheet covers.
  return createPortal(
    <BurntToaster
      // To the right, since a phone on its side has the rappel's height to the left.
      position={isRaised ? "top-right" : "bottom-right"}
      offset={offset}
      mobileOffset={offset}
      visibleToasts={1}
      toastOptions={{
        style: {
          pointerEvents: "none",
          gap: 14,
          border: 0,
          background: colors.onBackground,
          color: colors.background,
          fontFamily: fonts.bodyLarge.fontFamily,
          fontSize: 15,
        },
      }}
    />,
    document.body,
  );
}
