import type { Canyon, Conditions, Report } from "@canyon-topo/core";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { useBlockedIds } from "@/features/account/blocks";
import { isSyncedSince, useCatalogue } from "@/features/catalogue/catalogue";
import { outbox } from "@/features/outbox/outbox";
import { loadReports, refreshReports, useReportCopies } from "./reportCopies";
import type { ReportsCopy } from "./storedReports";

export type ReportsView = {
  /** Undefined while the device is being read, null when it has none. */
  copy: ReportsCopy | null | undefined;
  /** Newest first. */
  reports: Report[];
  error: unknown;
  refreshing: boolean;
  /** The server has answered, or failed to, since this view was opened. */
  isChecked: boolean;
  /** Resolves to whether the server answered. */
  refresh(): Promise<boolean>;
};

const NONE: Report[] = [];

/** Leaves out the reports of blocked people, and those whose deletion is on its way. */
export function useShown(reports: readonly Report[]): Report[] {
  const blockedIds = useBlockedIds();
  const waiting = outbox.use();
  return useMemo(
    () => reports.filter(({ id, authorId }) => !blockedIds.has(authorId) && !waiting[id]?.withdrawn),
    [reports, blockedIds, waiting],
  );
}

/** A canyon's reports from the device at once, then from the server if it answers. */
export function useReports({ id, status }: Pick<Canyon, "id" | "status">): ReportsView {
  const copy = useReportCopies((all) => all[id]);
  useEffect(() => void loadReports(id), [id]);
  const check = useQuery({
    queryKey: ["reports", id, "newest"],
    queryFn: () => refreshReports(id).then(() => null),
    enabled: status === "published",
    meta: { isPublic: true },
  });
  return {
    copy,
    reports: useShown(copy?.reports ?? NONE),
    error: check.error,
    refreshing: check.isFetching,
    isChecked: check.isFetchedAfterMount,
    refresh: async () => (await check.refetch()).isSuccess,
  };
}

/** The conditions from whichever is fresher: the device's reports, or the catalogue. */
export function useConditions(canyon: Canyon, { copy }: ReportsView): Conditions {
  const summary = useCatalogue(({ canyons, mark }) =>
    copy && isSyncedSince(mark, copy.checkedAt) ? canyons.index.get(canyon.id) : undefined,
  );
  return summary ?? copy?.conditions ?? canyon;
}
