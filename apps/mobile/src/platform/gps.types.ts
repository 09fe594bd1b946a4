import type { LatLng } from "@canyon-topo/core";

export type Fix = LatLng & {
  accuracyM: number | null;
  /** The direction of travel, clockwise from north. Null while standing still. */
  headingDeg: number | null;
  /** When it was taken, in milliseconds since 1970. */
  time: number;
};

/** "unasked" means that asking would show the system's question. */
export type PositionPermission = "granted" | "denied" | "unasked";

export type Gps = {
  permission(): Promise<PositionPermission>;
  ask(): Promise<PositionPermission>;
  /** Returns the way to stop. */
  watch(onFix: (fix: Fix) => void): () => void;
};

type Reading = {
  timestamp: number;
  coords: Record<"latitude" | "longitude", number> & Record<"accuracy" | "heading" | "speed", number | null>;
};

/** Slower than this, the direction is noise. */
const SLOWEST_WALK_M_PER_S = 0.4;

/** For an unknown value iOS gives −1, Android 0 with no speed, and browsers null or NaN. */
export function fixOf({
  coords: { latitude, longitude, accuracy, heading, speed },
  timestamp,
}: Reading): Fix {
  const isMoving = speed !== null && speed >= SLOWEST_WALK_M_PER_S;
  return {
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy !== null && accuracy > 0 ? accuracy : null,
    headingDeg: isMoving && heading !== null && heading >= 0 ? heading : null,
    time: timestamp,
  };
}
