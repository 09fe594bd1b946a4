import type { Language } from "./define";

export const UNITS = ["metric", "imperial"] as const;
export type Units = (typeof UNITS)[number];

export const METRES_PER_FOOT = 0.3048;
export const METRES_PER_MILE = 1609.344;
const MILLIMETRES_PER_INCH = 25.4;

export type Measures = {
  number(value: number, decimals?: number): string;
  /** A drop or a climb. */
  height(metres: number): string;
  /** A way along the ground, in kilometres or miles once it is long. */
  distance(metres: number): string;
  /** A rope, without its unit. Never rounded down. */
  ropeNumber(metres: number): string;
  rope(metres: number): string;
  /** Never rounded to nothing. */
  rain(millimetres: number): string;
};

export function createMeasures(language: Language, units: Units): Measures {
  const metric = units === "metric";
  const short = metric ? "m" : "ft";
  const convert = (metres: number): number => (metric ? metres : metres / METRES_PER_FOOT);
  // Making a formatter is slow on Hermes, and lists format thousands of figures.
  const formats: Intl.NumberFormat[] = [];
  const number = (value: number, decimals = 0): string => {
    formats[decimals] ??= new Intl.NumberFormat(language, { maximumFractionDigits: decimals });
    return formats[decimals].format(value);
  };
  // The margin keeps 60.96 m at 200 ft despite floating-point error.
  const ropeNumber = (metres: number): string => number(Math.ceil(convert(metres) - 1e-9));
  return {
    number,
    ropeNumber,
    rope: (metres) => `${ropeNumber(metres)} ${short}`,
    height: (metres) => `${number(convert(metres), metric ? 1 : 0)} ${short}`,
    rain(mm) {
      const least = (value: number, step: number): number => value && Math.max(value, step);
      if (metric) return `${number(least(mm, 0.1), mm < 10 ? 1 : 0)} mm`;
      return `${number(least(mm / MILLIMETRES_PER_INCH, 0.01), 2)} in`;
    },
    distance(metres) {
      if (Math.round(convert(metres)) < (metric ? 1000 : 2640)) return `${number(convert(metres))} ${short}`;
      const long = metres / (metric ? 1000 : METRES_PER_MILE);
      return `${number(long, long < 10 ? 1 : 0)} ${metric ? "km" : "mi"}`;
    },
  };
}

/** Minutes as "h:mm". */
export function formatDuration(minutes: number): string {
  const whole = Math.round(minutes);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, "0")}`;
}
