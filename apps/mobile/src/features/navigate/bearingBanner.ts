import type { Canyon } from "@canyon-topo/core";
import { isWeak, type TimedFix } from "@canyon-topo/core/navigation";
import { mdiNavigation } from "@mdi/js";
import type { Words } from "@/i18n/words";
import type { BannerProps } from "./Banner";
import { goalOf, LEGS, legName } from "./legs";
import type { Leg } from "./outing";
import { describeLine, straightLineRouter } from "./router";

/** Points at the leg's goal, for when there is no line to follow. Without a position it only names the leg. */
export function bearingBanner(canyon: Canyon, leg: Leg, fix: TimedFix | null, words: Words): BannerProps {
  const { t } = words;
  const goal = goalOf(canyon, leg);
  if (!fix || !goal) return { icon: LEGS[leg].icon, title: legName(leg, words), text: canyon.name };
  const line = straightLineRouter.route(fix, goal);
  const pointer = { icon: mdiNavigation, bearingDeg: line.bearingDeg, title: describeLine(line, words) };
  if (isWeak(fix, Date.now()))
    return { ...pointer, tone: "caution", text: `${t("navigate.gps.weak")}. ${t("navigate.walk.weak")}` };
  return {
    ...pointer,
    text: t("navigate.bearing", { place: t(`canyon.place.${LEGS[leg].goal}`), degrees: line.bearingDeg }),
  };
}
