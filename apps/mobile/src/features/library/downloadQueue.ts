import { create } from "zustand";
import { describeFailure } from "@/api/failure";
import { fetchTileSources } from "@/features/map/tileSources";
import { currentWords } from "@/i18n/words";
import { toast } from "@/platform/toast";
import { downloadCanyon } from "./downloadCanyon";
import { downloads } from "./downloads";

/** `share` is null while waiting for a turn or for the size. */
type Job = { share: number | null; cancel(): void };
type MapQuestion = { name: string; failure: unknown; answer(save: boolean): void };

/** The downloads under way, by canyon id. They go on whichever screen is open. */
export const useDownloadJobs = create<Record<string, Job | undefined>>(() => ({}));
export const useMapQuestion = create<{ question: MapQuestion | null }>(() => ({ question: null }));

let queue = Promise.resolve();
/** One yes serves the downloads that are waiting with it. */
let agreedWithoutMap = false;

function askAboutMap(name: string, failure: unknown): Promise<boolean> {
  if (agreedWithoutMap) return Promise.resolve(true);
  return new Promise((resolve) => {
    const answer = (save: boolean): void => {
      useMapQuestion.setState({ question: null });
      agreedWithoutMap = save;
      resolve(save);
    };
    useMapQuestion.setState({ question: { name, failure, answer } });
  });
}

/** One canyon at a time: on a poor link, a few whole packages are worth more than many halves. */
export function startDownload(canyonId: string, name: string): void {
  if (useDownloadJobs.getState()[canyonId]) return;
  if (!Object.values(useDownloadJobs.getState()).some(Boolean)) agreedWithoutMap = false;
  const job = new AbortController();
  const { signal } = job;
  const end = (): void => {
    if (!signal.aborted) useDownloadJobs.setState({ [canyonId]: undefined });
    job.abort();
  };
  const onProgress = (share: number | null): void => {
    if (!signal.aborted) useDownloadJobs.setState({ [canyonId]: { share, cancel: end } });
  };
  onProgress(null);
  queue = queue.then(async () => {
    const { t } = currentWords();
    try {
      const confirmWithoutMap = (failure: unknown): Promise<boolean> => askAboutMap(name, failure);
      const saved = await downloadCanyon(canyonId, { signal, onProgress, confirmWithoutMap });
      if (saved)
        toast(
          t(downloads.read()[canyonId]?.mapMissing ? "library.savedWithoutMap" : "library.saved", { name }),
        );
      // The map may first be opened with no signal, and should then know its credits.
      if (saved) fetchTileSources().catch(() => {});
    } catch (error) {
      if (!signal.aborted) toast(t("library.failed", { name, reason: describeFailure(error) }), "error");
    }
    end();
  });
}
