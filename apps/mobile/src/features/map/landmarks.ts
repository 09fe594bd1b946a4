import { distanceM, PLACES } from "@canyon-topo/core";
import type { Landmark } from "@canyon-topo/core/mapStyle";
import type { Words } from "@/i18n/words";
import type { MappedCanyon } from "./props";

const SAME_CAR_PARK_M = 10;
const ICONS = { departureParking: "carPark", start: "start", end: "end", arrivalParking: "carPark" } as const;

/** The four places in the order of an outing, then the points of interest. One car park is named once. */
export function canyonLandmarks(canyon: MappedCanyon | undefined, t: Words["t"]): Landmark[] {
  const { departureParking, arrivalParking, pois = [] } = canyon ?? {};
  const oneCarPark =
    departureParking && arrivalParking && distanceM(departureParking, arrivalParking) < SAME_CAR_PARK_M;
  const places = PLACES.flatMap((place) => {
    const position = canyon?.[place];
    if (!position || (oneCarPark && place === "arrivalParking")) return [];
    const label = t(
      oneCarPark && place === "departureParking" ? "canyon.poi.parking" : `canyon.place.${place}`,
    );
    return { position, icon: ICONS[place], label };
  });
  return [
    ...places,
    ...pois.map(
      ({ kind, name, position }): Landmark => ({
        position,
        icon: `poi-${kind}`,
        label: name || t(`canyon.poi.${kind}`),
      }),
    ),
  ];
}
