import { type CanyonFilter, canyonFilterParams, canyonFilterSchema } from "@canyon-topo/core";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { useEffect, useRef } from "react";
import { create } from "zustand";
import { TYPING_PAUSE_MS } from "@/ui/typingPause";

/** Filters that depend on the device or the day, so that the server's schema has no place for them. */
export const SWITCHES = ["notClosed", "downloaded", "favourites"] as const;
// A position stays out of the address, which people share.
const { bbox: _bbox, near: _near, openOn: _openOn, ...addressShape } = canyonFilterSchema.shape;

export type Filters = Pick<CanyonFilter, keyof typeof addressShape> &
  Partial<Record<(typeof SWITCHES)[number], boolean>>;
type Address = Record<string, string | string[] | undefined>;

/** Shared by Search and the Map. */
export const useFilters = create<Filters>(() => ({}));
export const setFilters = (changes: Filters): void => useFilters.setState(changes);

/** A parameter that cannot be read is left out, and the rest still apply. */
function readAddress(address: Address): Filters {
  return Object.fromEntries([
    ...Object.entries(addressShape).map(([name, schema]) => [name, schema.safeParse(address[name]).data]),
    ...SWITCHES.map((name) => [name, address[name] === "true"]),
  ]);
}

/** Every parameter is named, since one that is left out would stay in the address. */
function writeAddress(filters: Filters): Record<string, string | undefined> {
  return {
    ...Object.fromEntries(Object.keys(addressShape).map((name) => [name, undefined])),
    ...canyonFilterParams({ ...filters, q: filters.q?.trim() }),
    ...Object.fromEntries(SWITCHES.map((name) => [name, filters[name] ? "true" : undefined])),
  };
}

const keyOf = (filters: Filters): string => JSON.stringify(writeAddress(filters));

/** Keeps the filters in the address of the screen in front, and takes them from a link that carries some. */
export function useFiltersInAddress(): void {
  const isFocused = useIsFocused();
  const address = useLocalSearchParams();
  const inAddress = keyOf(readAddress(address));
  const written = useRef(keyOf({}));

  useEffect(() => {
    if (inAddress !== written.current && inAddress !== keyOf({}))
      useFilters.setState(readAddress(JSON.parse(inAddress)), true);
    written.current = inAddress;
  }, [inAddress]);

  useEffect(() => {
    if (!isFocused) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const write = (): void => {
      const filters = useFilters.getState();
      if (keyOf(filters) === inAddress) return;
      written.current = keyOf(filters);
      router.setParams(writeAddress(filters));
    };
    // Not at every key: Safari limits how often a page may change its address, and each change draws the screens again.
    const writeSoon = (): void => {
      clearTimeout(timer);
      timer = setTimeout(write, TYPING_PAUSE_MS);
    };
    writeSoon();
    const stop = useFilters.subscribe(writeSoon);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [isFocused, inAddress]);
}
