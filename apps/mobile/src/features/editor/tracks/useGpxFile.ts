import { MAX_TRACK_POINTS, type Segment } from "@canyon-topo/core";
import type { GpxTrack } from "@canyon-topo/core/gpx";
import { useEffect, useRef, useState } from "react";
import { describeFailure } from "@/api/failure";
import { useWords } from "@/i18n/words";
import { pickFile } from "@/platform/pickFile";

const MAX_FILE_BYTES = 25 * 1024 * 1024;
const MAX_RECORDING_POINTS = 100_000;
/** Reading stops this often, so that the screen draws and takes taps. */
const SLICE_MS = 40;

/** A file for one leg, or a recording of the whole day. */
export type Purpose = Segment | "day";

export type GpxFile = {
  state: { purpose: Purpose; share: number } | { purpose: Purpose; problem: string } | null;
  /** Asks for a file. `onRead` is not called when it is refused, or when another is chosen meanwhile. */
  choose(purpose: Purpose, onRead: (track: GpxTrack) => void | Promise<void>): Promise<void>;
  cancel(): void;
};

export function useGpxFile(): GpxFile {
  const { t, fileSize } = useWords();
  const [state, setState] = useState<GpxFile["state"]>(null);
  const reading = useRef<AbortController | null>(null);
  useEffect(() => () => reading.current?.abort(), []);

  function cancel(): void {
    reading.current?.abort();
    setState(null);
  }

  const choose: GpxFile["choose"] = async (purpose, onRead) => {
    const mine = new AbortController();
    try {
      const file = await pickFile();
      if (!file) return;
      cancel();
      reading.current = mine;
      const refuse = (reason: string): void =>
        setState({ purpose, problem: t("editor.todo.field", { name: file.name, problem: reason }) });
      if (file.sizeBytes > MAX_FILE_BYTES)
        return refuse(t("editor.tracks.tooLarge", { size: fileSize(file.sizeBytes) }));

      setState({ purpose, share: 0 });
      const { readGpxTrackInSteps } = await import("@canyon-topo/core/gpx");
      let pausedAt = Date.now();
      const result = await readGpxTrackInSteps(await file.read(), {
        maxPoints: purpose === "day" ? MAX_RECORDING_POINTS : MAX_TRACK_POINTS,
        async onProgress(share) {
          if (mine.signal.aborted) throw new Error("Cancelled");
          if (Date.now() - pausedAt < SLICE_MS) return;
          setState({ purpose, share });
          await new Promise((resume) => setTimeout(resume));
          pausedAt = Date.now();
        },
      });
      if (mine.signal.aborted) return;
      if (!result.ok) return refuse(t(result.message.key, result.message.values));
      await onRead(result);
      setState(null);
    } catch (error) {
      if (!mine.signal.aborted) setState({ purpose, problem: describeFailure(error) });
    }
  };

  return { state, choose, cancel };
}
