import type { GestureResponderEvent } from "react-native";

export type LinkProps = { role: "link"; onPress(event: GestureResponderEvent): void };

/** Props that make a pressable or a text into a link to `href`, which `follow` opens. */
export function linkProps(_href: string, follow: () => unknown): LinkProps {
  return { role: "link", onPress: () => void follow() };
}
