import type { ReportEvent } from "@canyon-topo/core";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { useUser } from "@/api/session";
import { outbox } from "@/features/outbox/outbox";
import { useReportCopies } from "./reportCopies";
import { localFeed, pollingFeed } from "./reportFeed";
import type { ReportsView } from "./useReports";

type NewReports = {
  /** How many the banner announces. */
  count: number;
  /** Those that the person has asked to see. They are marked in the list. */
  markedIds: ReadonlySet<string>;
  show(): Promise<void>;
};

/** Other people's reports that are published while the list is in view. */
export function useNewReports(canyonId: string, view: ReportsView): NewReports {
  const [announcedIds, setAnnounced] = useState<ReadonlySet<string>>(new Set());
  const [markedIds, setMarked] = useState<ReadonlySet<string>>(new Set());
  const user = useUser();
  const waiting = outbox.use();
  const isReady = view.isChecked && Boolean(view.copy);
  useFocusEffect(
    useCallback(() => {
      if (!isReady) return;
      const since = useReportCopies.getState()[canyonId]?.updatesSince ?? null;
      const announce = ({ reportId }: ReportEvent): void => setAnnounced((ids) => new Set(ids).add(reportId));
      const stops = [localFeed, pollingFeed].map((feed) => feed.subscribe(canyonId, since, announce));
      return () => {
        for (const stop of stops) stop();
      };
    }, [canyonId, isReady]),
  );
  const isNews = (id: string): boolean => {
    const known = view.copy?.reports.find((report) => report.id === id);
    const isUnwanted = known && (known.authorId === user?.id || !view.reports.includes(known));
    return !isUnwanted && !waiting[id] && !markedIds.has(id);
  };
  const ids = [...announcedIds].filter(isNews);
  return {
    count: ids.length,
    markedIds,
    async show() {
      if (await view.refresh()) setMarked(new Set([...markedIds, ...ids]));
    },
  };
}
