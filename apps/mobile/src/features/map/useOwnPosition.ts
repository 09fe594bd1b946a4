import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { type Fix, watchPosition } from "@/platform/position";
import { locate } from "./locate";

export type OwnPosition = { fix: Fix | null; locating: boolean; locate(): Promise<Fix | null> };

/** The given position, or else the device's while the screen is in front. Only `locate` asks for permission. */
export function useOwnPosition(given: Fix | null | undefined): OwnPosition {
  const [watched, setWatched] = useState<Fix | null>(null);
  const [locating, setLocating] = useState(false);
  const isGiven = given !== undefined;
  useFocusEffect(useCallback(() => (isGiven ? undefined : watchPosition(setWatched)), [isGiven]));
  return {
    fix: isGiven ? given : watched,
    locating,
    async locate() {
      if (given) return given;
      setLocating(true);
      return locate().finally(() => setLocating(false));
    },
  };
}
