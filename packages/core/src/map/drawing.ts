import type { Segment } from "../track/schema";

/** Only gaps are dashed, so the legs differ by what runs down their middle, on the map and in its legend. */
export const LEG_PATTERNS: Record<Segment, "stripe" | "solid" | "dots"> = {
  approach: "stripe",
  descent: "solid",
  return: "dots",
};

/** The greatest 1, 2 or 5 times a power of ten that is at most `limit`: a step for a scale or an axis. */
export function roundStep(limit: number): number {
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find((step) => step * power <= limit) ?? 1);
}
