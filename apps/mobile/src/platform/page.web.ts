import type { PageLook } from "./page";

export function describePage({ language, dark, focusColour }: PageLook): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = dark ? "dark" : "light";
  document.documentElement.style.setProperty("--focus", focusColour);
}
