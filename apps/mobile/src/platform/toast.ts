import * as Burnt from "burnt";

export { Toaster } from "burnt/web";

/** One short line: Android shows only a title. */
export function toast(title: string, preset: "done" | "error" = "done"): void {
  Burnt.toast({
    title,
    preset,
    duration: preset === "error" ? 6 : 3,
    haptic: preset === "error" ? "error" : "success",
  });
}
