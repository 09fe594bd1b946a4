import { conditionsSchema } from "./conditions";
import type { Canyon } from "./schema";
import type { CanyonSummary } from "./summary";

/**
 * A stored canyon with what a fresher summary knows that must not wait for an update:
 * its conditions, its access, and a rope that has grown. A shorter rope waits, since the stored topo needs the longer.
 */
export function withFresherSummary(canyon: Canyon, summary: CanyonSummary): Canyon {
  const { access, closedPeriod, accessCheckedOn } = summary;
  const accessChanged =
    access !== canyon.access || JSON.stringify(closedPeriod) !== JSON.stringify(canyon.closedPeriod);
  return {
    ...canyon,
    ...conditionsSchema.parse(summary),
    access,
    closedPeriod,
    accessCheckedOn,
    // The stored note explained another state.
    accessNote: accessChanged ? null : canyon.accessNote,
    ropeM: (summary.ropeM ?? 0) > (canyon.ropeM ?? 0) ? summary.ropeM : canyon.ropeM,
    ropeAtLeast: canyon.ropeAtLeast || summary.ropeAtLeast,
  };
}
