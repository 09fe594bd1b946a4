import type { Message } from "../messages/translate";
import { MAX_ELEVATION_M, type TrackPoint } from "../track/schema";

const DECIMAL = /^\s*[-+]?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:[eE][-+]?\d+)?\s*$/;
const DATE_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d:\d\d(?:\.\d{1,3})?)\d*(?:Z|([-+]\d\d):?(\d\d)?)?$/;

/** NaN when unreadable. Some exporters write the decimal comma of their locale. */
function readDecimal(text: string): number {
  return DECIMAL.test(text) ? Number(text.replace(",", ".")) : Number.NaN;
}

export function readPosition(
  { lat = "", lon = "" }: Record<string, string>,
  line: number,
): TrackPoint | Message {
  const position = { lat: readDecimal(lat), lng: readDecimal(lon) };
  if (!(Math.abs(position.lat) <= 90))
    return { key: "gpx.badLatitude", values: { line, value: lat.slice(0, 24) } };
  if (!(Math.abs(position.lng) <= 180))
    return { key: "gpx.badLongitude", values: { line, value: lon.slice(0, 24) } };
  return position;
}

export function readElevation(text: string): number | null {
  const metres = readDecimal(text);
  return Math.abs(metres) <= MAX_ELEVATION_M ? metres : null;
}

/** Milliseconds since 1970. GPX times are UTC unless they say otherwise, whereas Date would take them as local. */
export function readTime(text: string): number | null {
  const parts = DATE_TIME.exec(text.trim());
  if (!parts) return null;
  const time = Date.parse(`${parts[1]}T${parts[2]}${parts[3] ? `${parts[3]}:${parts[4] ?? "00"}` : "Z"}`);
  return Number.isNaN(time) ? null : time;
}
