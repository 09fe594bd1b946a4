import type { Canyon, LatLng, Place, Track } from "@canyon-topo/core";
import { mdiCar, mdiCarabiner, mdiHiking, mdiSwapVertical, mdiWalk } from "@mdi/js";
import type { Words } from "@/i18n/words";
import type { Leg } from "./outing";

export const LEGS: Record<Leg, { goal: Place; by: "car" | "foot" | "rope"; icon: string }> = {
  departureParking: { goal: "departureParking", by: "car", icon: mdiCar },
  arrivalParking: { goal: "arrivalParking", by: "car", icon: mdiCar },
  approach: { goal: "start", by: "foot", icon: mdiHiking },
  descent: { goal: "end", by: "rope", icon: mdiCarabiner },
  return: { goal: "arrivalParking", by: "foot", icon: mdiWalk },
  shuttle: { goal: "departureParking", by: "car", icon: mdiSwapVertical },
};

export function legName(leg: Leg, { t }: Words): string {
  if (leg === "shuttle") return t("navigate.shuttle.title");
  return leg === "departureParking" || leg === "arrivalParking"
    ? t(`canyon.place.${leg}`)
    : t(`canyon.segment.${leg}`);
}

export const trackOf = (canyon: Canyon, leg: Leg): Track | undefined =>
  canyon.tracks.find(({ segment }) => segment === leg);

export const goalOf = (canyon: Canyon, leg: Leg): LatLng | null => canyon[LEGS[leg].goal];

/** With two car parks, a party leaves a car at the arrival first, and fetches the other last. */
export function legAfter(leg: Leg, { shuttle }: Canyon): Exclude<Leg, "arrivalParking"> | null {
  const following = {
    arrivalParking: shuttle ? "departureParking" : "approach",
    departureParking: "approach",
    approach: "descent",
    descent: "return",
    return: shuttle ? "shuttle" : null,
    shuttle: null,
  } as const;
  return following[leg];
}
