import type { PageLook } from "./page";

export function describePage({ language, dark }: PageLook): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = dark ? "dark" : "light";
}
