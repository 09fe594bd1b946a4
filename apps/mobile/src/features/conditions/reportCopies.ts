import { newestFirst, type Report } from "@canyon-topo/core";
import { create } from "zustand";
import { Refused } from "@/api/failure";
import { queryClient } from "@/api/queryClient";
import { isViewed } from "@/features/canyon/viewed";
import { syncCatalogue } from "@/features/catalogue/catalogue";
import { CONTRIBUTIONS_KEY } from "@/features/contributions/useContributions";
import { downloads, replaceReports } from "@/features/library/downloads";
import { exclusively } from "@/platform/otherTabs";
import { fetchReports, packagedReports, type ReportsCopy, viewedReports } from "./storedReports";

/** The freshest copy of each canyon's reports, by canyon id. Null when the device has none. */
export const useReportCopies = create<Record<string, ReportsCopy | null | undefined>>(() => ({}));

const copyOf = (canyonId: string): ReportsCopy | null | undefined => useReportCopies.getState()[canyonId];
// A disk that fails must not stop reports from showing now.
const ignore = (): undefined => undefined;

/** Brings the device's copy into memory, unless a fresher one is there. */
export async function loadReports(canyonId: string): Promise<void> {
  const guideId = downloads.read()[canyonId]?.guideId;
  const stored = await Promise.all([
    viewedReports.read(canyonId).catch(ignore),
    guideId ? packagedReports.read(guideId).catch(ignore) : undefined,
  ]);
  const copies = [copyOf(canyonId), ...stored].filter((copy) => copy !== null && copy !== undefined);
  useReportCopies.setState({ [canyonId]: copies.sort((a, b) => b.checkedAt - a.checkedAt)[0] ?? null });
}

function keep(canyonId: string, copy: ReportsCopy): Promise<void> {
  useReportCopies.setState({ [canyonId]: copy });
  return exclusively("reports", async () => {
    await replaceReports(canyonId, copy).catch(ignore);
    if (isViewed(canyonId)) await viewedReports.write(canyonId, copy).catch(ignore);
  });
}

function nothing(): ReportsCopy {
  const conditions = { latestReportDate: null, latestWaterLevel: null, latestWarning: null };
  const empty = { reports: [], underReview: [], next: null, updatesSince: null };
  return { ...empty, version: 0, conditions, checkedAt: Date.now() };
}

/** Replaces every copy on the device, so that what was hidden or deleted leaves them all. */
export async function refreshReports(canyonId: string): Promise<void> {
  const fresh = await fetchReports(canyonId).catch((error: unknown) => {
    // Deleting a canyon hides its reports.
    if (error instanceof Refused && error.status === 410) return nothing();
    throw error;
  });
  const { checkedAt = 0 } = copyOf(canyonId) ?? {};
  // A slow reply must not replace a later one. A copy from the future means that the clock was set back.
  if (checkedAt <= fresh.checkedAt || checkedAt > Date.now()) await keep(canyonId, fresh);
}

/** Takes in the server's reply to one of our own changes. Null stands for a deletion. */
export async function rememberReport(canyonId: string, id: string, report: Report | null): Promise<void> {
  await loadReports(canyonId);
  const copy = copyOf(canyonId);
  if (!copy) return;
  const others = copy.reports.filter((each) => each.id !== id);
  const reports = report?.state === "published" ? [...others, report].sort(newestFirst) : others;
  await keep(canyonId, { ...copy, reports });
}

/** Call after anything that changes what the server says of a canyon's reports. */
export function reportsChanged(canyonId: string): void {
  for (const queryKey of [["reports", canyonId], CONTRIBUTIONS_KEY]) {
    void queryClient.invalidateQueries({ queryKey });
  }
  void syncCatalogue();
}
