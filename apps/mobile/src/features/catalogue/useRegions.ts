import { foldedWords } from "@canyon-topo/core";
import { useMemo } from "react";
import { useCatalogue } from "./catalogue";

const folded = (text: string): string => foldedWords(text).join(" ");

/** How many regions the guide has, and those that hold what was typed, whatever its accents and case. */
export function useRegions(typed: string): { total: number; matches: string[] } {
  const canyons = useCatalogue((catalogue) => catalogue.canyons);
  const regions = useMemo(
    () => canyons.index.regions().map((name) => ({ name, key: folded(name) })),
    [canyons],
  );
  const wanted = folded(typed);
  return {
    total: regions.length,
    matches: regions.filter(({ key }) => key.includes(wanted)).map(({ name }) => name),
  };
}
