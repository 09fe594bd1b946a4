import * as Burnt from "burnt";
import { AccessibilityInfo } from "react-native";

/** The latest toast's words, whether the system or the app's banner showed them. */
export function lastToast() {
  const [system, banner] = [Burnt.toast.mock, AccessibilityInfo.announceForAccessibility.mock];
  const order = ({ invocationCallOrder }) => invocationCallOrder.at(-1) ?? 0;
  return order(system) > order(banner) ? system.lastCall[0].title : banner.lastCall?.[0];
}
