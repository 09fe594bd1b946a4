import * as Burnt from "burnt";
import { Toaster as BurntToaster } from "burnt/web";
import { type ReactElement, useEffect, useId } from "react";
import { createPortal } from "react-dom";
import { useWindowDimensions, View, type ViewProps } from "react-native";
import { useTheme } from "react-native-paper";
import { create } from "zustand";

const TAB_BAR_HEIGHT = 72;
const GAP = 12;
const PHONE_ON_ITS_SIDE_HEIGHT = 500;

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

export function toast(title: string, preset: "done" | "error" = "done"): void {
  Burnt.toast({ title, preset, duration: preset === "error" ? 6 : 3 });
}

/** Taps go through a toast, so that it never keeps someone from what is under it. */
export function Toaster(): ReactElement {
  const { colors, fonts } = useTheme();
  const footerHeight = useFooterHeights((heights) => Math.max(TAB_BAR_HEIGHT, ...Object.values(heights)));
  const bottom = `calc(${footerHeight + GAP}px + env(safe-area-inset-bottom))`;
  const isShort = useWindowDimensions().height < PHONE_ON_ITS_SIDE_HEIGHT;
  // Outside the app's root, which every sheet covers.
  return createPortal(
    <BurntToaster
      // A laptop has a sheet's buttons to the right, and a short screen has the rappel's height to the left.
      position={isShort ? "bottom-right" : "bottom-left"}
      offset={{ bottom }}
      mobileOffset={{ bottom }}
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
