import * as Burnt from "burnt";
import { Toaster as BurntToaster } from "burnt/web";
import type { ReactElement } from "react";
import { useTheme } from "react-native-paper";

const BELOW_HEADER = { top: 68 };

export function toast(title: string, preset: "done" | "error" = "done"): void {
  Burnt.toast({ title, preset, duration: preset === "error" ? 6 : 3 });
}

/** Taps go through a toast, so that it never keeps someone from what is under it. */
export function Toaster(): ReactElement {
  return (
    <BurntToaster
      position="top-center"
      theme={useTheme().dark ? "dark" : "light"}
      offset={BELOW_HEADER}
      mobileOffset={BELOW_HEADER}
      toastOptions={{ style: { pointerEvents: "none" } }}
    />
  );
}
