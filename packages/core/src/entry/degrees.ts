import type { LatLng } from "../geo/position";
import { refuse, type Typed } from "./typed";

const MAX_LENGTH = 160;
const NUMBER = "(\\d{1,3}(?:[.,]\\d+)?)";
const BEFORE_NEXT_PART = "[ :](?=\\d)";
const ANGLE = new RegExp(
  `^(?:(lat|lon) ?)?(?:([nsew]) ?)?([+-])?${NUMBER}` +
    `(?:(?: ?° ?|${BEFORE_NEXT_PART})(?:${NUMBER}(?:(?: ?' ?|${BEFORE_NEXT_PART})(?:${NUMBER}(?: ?")?)?)?)?)?` +
    "(?: ?([nsew]))?$",
);
/** Where one angle may end and the other begin: at a separator, or where a letter or a mark parts them. */
const BOUNDARY = / ?[,;/|] ?| - | |(?<=[nsew°'"])\+?|(?=[nsewl])/g;

type Angle = {
  /** NaN when its minutes or seconds reach 60. */
  degrees: number;
  axis: "lat" | "lon" | undefined;
  lettered: boolean;
  /** How many of degrees, minutes and seconds it has, when no mark or letter shows where it ends. */
  bareParts: number | undefined;
};

/** Words become the letters and marks that `ANGLE` knows. O is west, as in French and Spanish. */
function abbreviate(typed: string): string {
  return typed
    .replace(/\b(gps|wgs ?-?84|position|coordinates|coordonnées)\b ?:?|[()[\]{}]/g, " ")
    .replace(/[,;]? ?\balt(itude)?\b[ .:=]*[\d ]+m? ?$/, "")
    .replace(/"?\blat(itude)?(?![a-z])"?[ .:=]*/g, "lat ")
    .replace(/"?\b(longitude|long?|lng)(?![a-z])"?[ .:=]*/g, "lon ")
    .replace(/(?<![a-z])(north|nord|south|sud|east|est|west)\b/g, (word) => word.charAt(0))
    .replace(/(?<![a-z])(ouest|o)(?![a-z])/g, "w")
    .replace(/(?<=\d) ?(degrees?|degrés?|deg|d)(?![a-z])/g, "°")
    .replace(/ +/g, " ")
    .replace(/^[ "]+|[ .,;]+$/g, "");
}

function readAngle(text: string): Angle | null {
  const [, label, before, sign, whole, minutes, seconds, after] = ANGLE.exec(text) ?? [];
  if (!whole || (before && after)) return null;
  const parts = [whole, minutes, seconds].filter((part) => part !== undefined);
  const fractionAt = parts.findIndex((part) => /[.,]/.test(part));
  if (fractionAt >= 0 && fractionAt < parts.length - 1) return null;

  const letter = before ?? after;
  const letterAxis = letter && ("ns".includes(letter) ? "lat" : "lon");
  const southOrWest = letter === "s" || letter === "w";
  if (letter && ((label && label !== letterAxis) || (sign && (sign === "-") !== southOrWest))) return null;
  const bare = !letter && !text.includes("°");
  // "42,55" is one number, not two whole degrees.
  if (bare && fractionAt < 0 && parts.length < 3) return null;

  const values = parts.map((part) => Number(part.replace(",", ".")));
  const size = values.reduce(
    (sum, value, at) => sum + (at > 0 && value >= 60 ? Number.NaN : value / 60 ** at),
    0,
  );
  return {
    degrees: sign === "-" || southOrWest ? -size : size,
    axis: (letterAxis ?? label) as Angle["axis"],
    lettered: letter !== undefined,
    bareParts: bare ? parts.length : undefined,
  };
}

function readPair(left: string, separator: string, right: string): LatLng | null {
  const first = readAngle(left);
  const second = first && readAngle(right);
  if (!first || !second || first.lettered !== second.lettered) return null;
  if (first.bareParts && second.bareParts && first.bareParts !== second.bareParts) return null;
  // A dash may be a minus sign, and in "42.5,1,55" the last number may be a height.
  if (separator === " - " && !first.lettered) return null;
  if (separator === "," && left.includes(",") !== right.includes(",") && !first.lettered) return null;
  if (first.axis === second.axis ? first.axis : !first.axis || !second.axis) return null;
  const [lat, lng] = first.axis === "lon" ? [second, first] : [first, second];
  return { lat: lat.degrees, lng: lng.degrees };
}

/** To about a centimetre. Adding zero turns -0 into 0. */
export function positionOnEarth({ lat, lng }: LatLng): Typed<LatLng> {
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180)) return refuse("entry.outOfRange");
  return { ok: true, value: { lat: Number(lat.toFixed(7)) + 0, lng: Number(lng.toFixed(7)) + 0 } };
}

/**
 * Two angles, from text that `plainTyping` has been through. Commas and spaces serve both inside an angle and
 * between the two, so every way to part the text is tried, and it is read only if they all agree.
 */
export function readDegrees(typed: string): Typed<LatLng> {
  if (typed.length > MAX_LENGTH) return refuse("entry.position");
  const text = abbreviate(typed);
  const readings = [...text.matchAll(BOUNDARY)].flatMap(
    ({ 0: separator, index }) =>
      readPair(text.slice(0, index).trim(), separator, text.slice(index + separator.length).trim()) ?? [],
  );
  const [reading] = readings;
  if (!reading) return refuse("entry.position");
  const agree = readings.every(({ lat, lng }) => Object.is(lat, reading.lat) && Object.is(lng, reading.lng));
  return agree ? positionOnEarth(reading) : refuse("entry.ambiguousPosition");
}
