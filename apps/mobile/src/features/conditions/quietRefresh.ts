import type { CanyonSummary } from "@canyon-topo/core";
import { isTemporary } from "@/api/failure";
import { useCatalogue } from "@/features/catalogue/catalogue";
import { downloads } from "@/features/library/downloads";
import { exclusively } from "@/platform/otherTabs";
import { refreshReports } from "./reportCopies";

/**
 * Keeps the reports of downloaded canyons fresh without their being opened. The catalogue resends a canyon's
 * summary whenever one of its reports changes, so after the first round only those are asked for.
 * Returns the way to stop.
 */
export function startQuietRefresh(): () => void {
  const refreshedAt = new Map<string, CanyonSummary | undefined>();
  async function refreshDownloads(): Promise<void> {
    for (const id of Object.keys(downloads.read())) {
      const summary = useCatalogue.getState().canyons.index.get(id);
      if (refreshedAt.has(id) && refreshedAt.get(id) === summary) continue;
      try {
        await refreshReports(id);
      } catch (error) {
        if (isTemporary(error)) return;
      }
      refreshedAt.set(id, summary);
    }
  }
  return useCatalogue.subscribe((now, before) => {
    if (before.syncing && !now.syncing && !now.error) void exclusively("quiet-refresh", refreshDownloads);
  });
}
