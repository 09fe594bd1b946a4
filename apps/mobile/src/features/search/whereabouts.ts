import type { LatLng } from "@canyon-topo/core";
import { create } from "zustand";
import { locate } from "@/features/map/locate";
import { currentFix } from "@/platform/position";
import { setFilters } from "./filters";

/** Roughly where the person is, for distances in lists. It never leaves the device. */
export const useWhereabouts = create<{ near: LatLng | undefined }>(() => ({ near: undefined }));

/** For a tap: asks for permission if need be. Resolves to whether the position is known. */
export async function findWhereabouts(): Promise<boolean> {
  const fix = await locate();
  if (fix) useWhereabouts.setState({ near: fix });
  return fix !== null;
}

/** Uses a permission that was given before, and never asks. */
export function recallWhereabouts(): void {
  void currentFix().then((fix) => fix && useWhereabouts.setState({ near: fix }));
}

export async function sortByDistance(): Promise<void> {
  // The chip answers at once, though a fix may take a while.
  setFilters({ sort: "distance" });
  if (!(await findWhereabouts())) setFilters({ sort: undefined });
}
