import type { CanyonSummary } from "@canyon-topo/core";
import { useDeferredValue, useMemo } from "react";
import { useCatalogue } from "@/features/catalogue/catalogue";
import { downloads } from "@/features/library/downloads";
import { today } from "@/i18n/dates";
import { useWords } from "@/i18n/words";
import { favourites } from "./favourites";
import { useFilters } from "./filters";
import { useWhereabouts } from "./whereabouts";

/** The canyons that pass the filters, in their order, from the device's own catalogue. */
export function useSearchResults(): CanyonSummary[] {
  const canyons = useCatalogue((catalogue) => catalogue.canyons);
  // The typed letter shows first, and the list follows.
  const filters = useDeferredValue(useFilters());
  const near = useWhereabouts((whereabouts) => (filters.sort === "distance" ? whereabouts.near : undefined));
  const downloaded = downloads.use((all) => (filters.downloaded ? all : undefined));
  const starred = favourites.use((all) => (filters.favourites ? all : undefined));
  // Renewed when the app wakes on another day, on which other canyons are closed.
  useWords();
  const openOn = filters.notClosed ? today() : undefined;
  return useMemo(() => {
    const [some, others] = [downloaded, starred].filter((only) => only !== undefined);
    const ids = some && new Set(Object.keys(some).filter((id) => !others || id in others));
    return canyons.index.search({ ...filters, near, openOn }, { ids });
  }, [canyons, filters, near, openOn, downloaded, starred]);
}
