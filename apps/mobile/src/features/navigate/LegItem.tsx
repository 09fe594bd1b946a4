import { type Canyon, formatDuration } from "@canyon-topo/core";
import type { ReactElement } from "react";
import { useWords, type Words } from "@/i18n/words";
import { ListItem } from "@/ui/ListItem";
import { goalOf, LEGS, legName, trackOf } from "./legs";
import type { Leg } from "./outing";

function detailOf(canyon: Canyon, leg: Leg, { t, measures }: Words): string {
  if (leg === "descent") return t("navigate.start.obstacles", { count: canyon.obstacles.length });
  if (leg !== "approach" && leg !== "return") {
    if (canyon.shuttle === false) return t("navigate.start.oneCarPark");
    return t(leg === "arrivalParking" ? "navigate.start.arrival" : "navigate.start.departure");
  }
  const [track, minutes] = [trackOf(canyon, leg), canyon[`${leg}Min`]];
  const length = track ? measures.distance(track.lengthM) : t("navigate.start.noTrack");
  return minutes === null ? length : `${length} · ${formatDuration(minutes)}`;
}

/** Nothing for a leg that a draft has neither a track nor a goal for. */
export function LegItem({
  canyon,
  leg,
  onPress,
}: {
  canyon: Canyon;
  leg: Leg;
  onPress(leg: Leg): void;
}): ReactElement | null {
  const words = useWords();
  if (leg !== "descent" && !goalOf(canyon, leg) && !trackOf(canyon, leg)) return null;
  return (
    <ListItem
      icon={LEGS[leg].icon}
      title={legName(leg, words)}
      detail={detailOf(canyon, leg, words)}
      onPress={() => onPress(leg)}
    />
  );
}
