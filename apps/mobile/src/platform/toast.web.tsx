import * as Burnt from "burnt";
import { Toaster as BurntToaster } from "burnt/web";
import type { ReactElement } from "react";
import { useTheme } from "react-native-paper";

const ABOVE_FOOTER = { bottom: 84 };

export function toast(title: string, preset: "done" | "error" = "done"): void {
  Burnt.toast({ title, preset, duration: preset === "error" ? 6 : 3 });
}

/** Taps go through a toast, so that it never keeps someone from what is under it. */
export function Toaster(): ReactElement {
  const { colors, fonts } = useTheme();
  return (
    <BurntToaster
      position="bottom-center"
      offset={ABOVE_FOOTER}
      mobileOffset={ABOVE_FOOTER}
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
    />
  );
}
