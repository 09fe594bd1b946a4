import type { LatLng } from "../geo/position";

function angle(degrees: number, positive: string, negative: string): string {
  // Rounded as a whole, so that 59.9996′ carries into the degrees.
  const thousandths = Math.round(Math.abs(degrees) * 60_000);
  const minutes = ((thousandths % 60_000) / 1000).toFixed(3).padStart(6, "0");
  return `${Math.floor(thousandths / 60_000)}°${minutes}'${degrees < 0 ? negative : positive}`;
}

/** Degrees and decimal minutes, as helicopter crews take a position. */
export function formatDegreesMinutes({ lat, lng }: LatLng): string {
  return `${angle(lat, "N", "S")} ${angle(lng, "E", "W")}`;
}
