import { type Canyon, type CanyonSummary, withFresherSummary } from "@canyon-topo/core";
import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";
import { fetchCanyon } from "@/api/canyons";
import { isGone } from "@/api/failure";
import { queryClient } from "@/api/queryClient";
import {
  type CatalogueState,
  isSyncedSince,
  isWithdrawn,
  syncCatalogue,
  useCatalogue,
} from "@/features/catalogue/catalogue";
import { downloads, guides } from "@/features/library/downloads";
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

/** The viewed copy or the downloaded one. They are compared by version, since the device's clock may have been set back. */
export async function readStoredCanyon(id: string): Promise<CanyonCopy | null> {
  const viewed = (await readViewed(id)) ?? null;
  const download = downloads.read()[id];
  if (!download || (viewed && viewed.canyon.version >= download.version)) return viewed;
  const canyon = await guides.read(download.guideId);
  return canyon ? { canyon, fetchedAt: Date.parse(download.savedAt) } : viewed;
}

/** The server's answer stands, unless a later download has overtaken it. */
function fresher(answer?: CanyonCopy, stored?: CanyonCopy): CanyonCopy | undefined {
  if (!answer || !stored) return answer ?? stored;
  return stored.canyon.version > answer.canyon.version && stored.fetchedAt > answer.fetchedAt
    ? stored
    : answer;
}

/** The catalogue's summary, when it may know more than the copy. */
function fresherSummary(
  { canyons, mark }: CatalogueState,
  { canyon, fetchedAt }: CanyonCopy,
): CanyonSummary | undefined {
  const summary = canyons.index.get(canyon.id);
  if (!summary || summary.version < canyon.version) return undefined;
  return summary.version > canyon.version || isSyncedSince(mark, fetchedAt) ? summary : undefined;
}

/** A canyon from the device at once, then from the server if it answers. */
export function useCanyon(id: string): CanyonView {
  const download = downloads.use((all) => all[id]);
  const stored = useQuery({
    queryKey: ["stored-canyon", id, download?.guideId],
    queryFn: () => readStoredCanyon(id),
    placeholderData: (before) => (before?.canyon.id === id ? before : undefined),
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
    meta: { isPublic: true },
  });
  const remote = useQuery({ queryKey: keyOf(id), queryFn: ({ signal }) => fetchCopy(id, signal) });

  const gone = isGone(remote.error);
  const onDevice = stored.data ?? undefined;
  const copy = gone ? download && onDevice : fresher(remote.data, onDevice);
  const summary = useCatalogue((catalogue) => copy && fresherSummary(catalogue, copy));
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
