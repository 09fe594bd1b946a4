import { type Canyon, withFresherSummary } from "@canyon-topo/core";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { fetchCanyon } from "@/api/canyons";
import { isGone } from "@/api/failure";
import { queryClient } from "@/api/queryClient";
import { isWithdrawn, syncCatalogue, useCatalogue } from "@/features/catalogue/catalogue";
import { type Download, downloads, guides } from "@/features/library/downloads";
import { type CanyonCopy, dropViewed, keepViewed, readViewed } from "./viewed";

export type CanyonView = {
  /** The freshest copy at hand. */
  canyon: Canyon | undefined;
  fetchedAt: number | null;
  /** Above the canyon's own version when the catalogue knows of an edit that this copy lacks. */
  latestVersion: number;
  withdrawn: boolean;
  /** With no canyon and no error, it is still loading. */
  error: unknown;
  refreshing: boolean;
  refresh(): void;
};

const keyOf = (id: string): string[] => ["canyon", id];
// The copy kept for later is a convenience: a full disk must not stop the canyon from showing now.
const ignore = (): void => {};

function kept(canyon: Canyon): CanyonCopy {
  const copy = { canyon, fetchedAt: Date.now() };
  keepViewed(copy).catch(ignore);
  return copy;
}

async function fetchCopy(id: string, signal: AbortSignal): Promise<CanyonCopy> {
  try {
    return kept(await fetchCanyon(id, { signal }));
  } catch (error) {
    if (isGone(error)) dropViewed(id).catch(ignore);
    throw error;
  }
}

const newest = (...copies: (CanyonCopy | null | undefined)[]): CanyonCopy | undefined =>
  copies.filter((copy) => copy !== null && copy !== undefined).sort((a, b) => b.fetchedAt - a.fetchedAt)[0];

async function readStored(id: string, download: Download | undefined): Promise<CanyonCopy | null> {
  const viewed = await readViewed(id);
  if (!download || (viewed && viewed.fetchedAt >= Date.parse(download.savedAt))) return viewed ?? null;
  const canyon = await guides.read(download.guideId);
  return canyon ? { canyon, fetchedAt: Date.parse(download.savedAt) } : (viewed ?? null);
}

/** A canyon from the device at once, then from the server if it answers. */
export function useCanyon(id: string): CanyonView {
  const download = downloads.use((all) => all[id]);
  const stored = useQuery({
    queryKey: ["stored-canyon", id, download?.guideId],
    queryFn: () => readStored(id, download),
    placeholderData: (before) => (before?.canyon.id === id ? before : undefined),
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
    meta: { isPublic: true },
  });
  const remote = useQuery({ queryKey: keyOf(id), queryFn: ({ signal }) => fetchCopy(id, signal) });

  const gone = isGone(remote.error);
  const copy = gone ? download && newest(stored.data) : newest(remote.data, stored.data);
  const summary = useCatalogue(({ canyons, mark }) =>
    copy && mark && mark.syncedAt > copy.fetchedAt ? canyons.index.get(id) : undefined,
  );
  const leftCatalogue = useCatalogue(
    (catalogue) => copy?.canyon.status === "published" && isWithdrawn(catalogue, id, copy.fetchedAt),
  );
  const base = copy?.canyon;
  const canyon = useMemo(() => (base && summary ? withFresherSummary(base, summary) : base), [base, summary]);
  return {
    canyon,
    fetchedAt: copy?.fetchedAt ?? null,
    latestVersion: summary?.version ?? canyon?.version ?? 0,
    withdrawn: gone || leftCatalogue,
    // The device may yet have a copy.
    error: stored.isPending ? null : remote.error,
    refreshing: remote.isFetching,
    refresh: () => void remote.refetch(),
  };
}

/** Call with the server's reply to a save, so that every screen shows the change at once. */
export function rememberCanyon(canyon: Canyon): void {
  queryClient.setQueryData(keyOf(canyon.id), kept(canyon));
  void syncCatalogue();
}

/** Call after deleting a canyon. */
export function forgetCanyon(id: string): void {
  dropViewed(id).catch(ignore);
  void queryClient.resetQueries({ queryKey: keyOf(id) });
  void syncCatalogue();
}
