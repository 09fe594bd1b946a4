import { router } from "expo-router";

/** A new report, or the one with this id. It asks for no sign-in: a report can be written with no signal. */
export function openReportForm(canyonId: string, reportId?: string): void {
  router.push(`/report/${canyonId}${reportId ? `?edit=${reportId}` : ""}`);
}
