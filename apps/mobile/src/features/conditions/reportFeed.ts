import { type ReportEvent, reportUpdatesSchema } from "@canyon-topo/core";
import { path, request } from "@/api/request";
import { onWake } from "@/platform/wake";
import { useReportCopies } from "./reportCopies";

const POLL_MS = 15_000;
const UNREACHABLE_POLL_MS = 60_000;

export type ReportFeed = {
  /** Tells of each report published after `since`, a `createdAt`. Returns the way to stop. */
  subscribe(canyonId: string, since: string | null, listener: (event: ReportEvent) => void): () => void;
};

export const pollingFeed: ReportFeed = {
  subscribe(canyonId, start, listener) {
    const subscription = new AbortController();
    const { signal } = subscription;
    let since = start;
    let timer: ReturnType<typeof setTimeout> | undefined = setTimeout(poll, POLL_MS);

    async function catchUp(): Promise<void> {
      const address = path`/canyons/${canyonId}/reports/updates`;
      const { updates, next } = await request(address, reportUpdatesSchema, { query: { since }, signal });
      for (const event of updates) {
        since = event.createdAt;
        listener(event);
      }
      if (next && updates.length > 0) await catchUp();
    }
    async function poll(): Promise<void> {
      // No timer: a poll is under way.
      if (timer === undefined) return;
      clearTimeout(timer);
      timer = undefined;
      const delayMs = await catchUp().then(
        () => POLL_MS,
        () => UNREACHABLE_POLL_MS,
      );
      if (!signal.aborted) timer = setTimeout(poll, delayMs);
    }
    const stopWaking = onWake(poll);
    return () => {
      subscription.abort();
      clearTimeout(timer);
      stopWaking();
    };
  },
};

/** Needs no network: it tells of reports as they reach the device's copy, from the outbox or from a refresh. */
export const localFeed: ReportFeed = {
  subscribe(canyonId, since, listener) {
    const told = new Set<string>();
    const look = (): void => {
      for (const { id, createdAt } of useReportCopies.getState()[canyonId]?.reports ?? []) {
        if (told.has(id) || (since !== null && createdAt <= since)) continue;
        told.add(id);
        listener({ type: "report_published", reportId: id, canyonId, createdAt });
      }
    };
    look();
    return useReportCopies.subscribe(look);
  },
};
