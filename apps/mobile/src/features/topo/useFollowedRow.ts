import type { ObstacleWords } from "@canyon-topo/core/topo";
import { useState } from "react";

const saysTheSame = (a: ObstacleWords, b: ObstacleWords | undefined): boolean =>
  a.spoken === b?.spoken && a.note === b.note;

/**
 * The obstacle to keep in view, by index: the chosen one, or else the first that the latest edit changed.
 * A new object means that it is to be shown again.
 */
export function useFollowedRow(described: readonly ObstacleWords[], chosen: number): { index: number } {
  const [seen, setSeen] = useState({ described, chosen, followed: { index: chosen } });
  if (seen.described !== described || seen.chosen !== chosen) {
    const changed = described.findIndex((words, index) => !saysTheSame(words, seen.described[index]));
    const isNews = changed >= 0 || seen.chosen !== chosen;
    setSeen({
      described,
      chosen,
      followed: isNews ? { index: chosen >= 0 ? chosen : changed } : seen.followed,
    });
  }
  return seen.followed;
}
