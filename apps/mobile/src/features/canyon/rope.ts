import type { CanyonSummary } from "@canyon-topo/core";
import type { Words } from "@/i18n/words";

/** The rope in a few words, for a row: "60 m total", "at least 30 m total". */
export function describeRope(
  { ropeM, ropeAtLeast }: Pick<CanyonSummary, "ropeM" | "ropeAtLeast">,
  { t, measures }: Words,
): string {
  if (!ropeM) return t(ropeAtLeast ? "overview.rope.unknown" : "overview.noRappel");
  return t(ropeAtLeast ? "overview.rope.totalAtLeast" : "overview.rope.total", {
    length: measures.rope(ropeM),
  });
}
