import { canyonInputSchema } from "../canyon/schema";
import type { LatLng } from "../geo/position";

/** A straight line of `count` points. */
export function line(from: LatLng, to: LatLng, count = 20) {
  return Array.from({ length: count }, (_, index) => {
    const along = (a: number, b: number) => Number((a + ((b - a) * index) / (count - 1)).toFixed(6));
    return { lat: along(from.lat, to.lat), lng: along(from.lng, to.lng), ele: 900 - index };
  });
}

export const places = {
  departureParking: { lat: 44.1, lng: 7.1 },
  start: { lat: 44.11, lng: 7.105 },
  end: { lat: 44.103, lng: 7.112 },
  arrivalParking: { lat: 44.1, lng: 7.1 },
};

/** A request body for an invented canyon that can be published. */
export function canyonBody(changes = {}) {
  return {
    name: "Clue des Hirondelles",
    region: "North ridge",
    status: "published",
    vertical: 4,
    aquatic: 3,
    commitment: "III",
    approachMin: 30,
    descentMin: 180,
    returnMin: 45,
    dropM: 210,
    equipment: ["Wetsuit 5 mm", "Helmet"],
    descriptionMd: "A **narrow** limestone gorge.",
    ...places,
    obstacles: [
      { type: "rappel", heightM: 12, anchor: "double_bolt", bank: "left" },
      { type: "jump", heightM: 6, distanceFromPrevM: 40, escapeRoute: true, escapeAt: "below" },
      {
        type: "rappel",
        heightM: 28,
        distanceFromPrevM: 250,
        anchor: "chain",
        note: "Set the rope to water level.",
      },
    ],
    pois: [{ kind: "spring", name: "Cold spring", position: { lat: 44.105, lng: 7.102 } }],
    tracks: [
      { segment: "approach", points: line(places.departureParking, places.start) },
      { segment: "descent", points: line(places.start, places.end) },
      { segment: "return", points: line(places.end, places.arrivalParking) },
    ],
    ...changes,
  };
}

export const canyonInput = (changes = {}) => canyonInputSchema.parse(canyonBody(changes));
