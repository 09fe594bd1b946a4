import type { LinkProps } from "./link";

/** A real anchor: without an address a link ignores Enter, and cannot be opened in another tab. */
export function linkProps(href: string, follow: () => unknown): LinkProps & { href: string } {
  return {
    role: "link",
    href,
    onPress(event) {
      const { ctrlKey, metaKey, shiftKey } = event.nativeEvent as unknown as MouseEvent;
      if (ctrlKey || metaKey || shiftKey) return;
      event.preventDefault();
      follow();
    },
  };
}
