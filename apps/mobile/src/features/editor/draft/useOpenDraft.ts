import type { Canyon } from "@canyon-topo/core";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { fetchCanyon } from "@/api/canyons";
import { readStoredCanyon } from "@/features/canyon/useCanyon";
import { blankDraft, draftOf } from "./content";
import { drafts, filesOf, findDraft, openDraft } from "./drafts";
import { createEditor, type Editor } from "./editor";

type Opened = {
  /** Undefined while the device is being read, null when it has nothing to start from. */
  editor: Editor | null | undefined;
  /** The server's copy, or the last one that this device saw. */
  canyon?: Canyon;
  /** The file of a track or a recording could not be read, so the draft opened without it. */
  lostTrack?: boolean;
};

async function openFromDevice(canyonId: string, ownerId: string | null, isNew: boolean): Promise<Opened> {
  const stored = findDraft(drafts.read(), { canyonId, ownerId });
  if (stored) {
    const draft = await openDraft(stored);
    return { editor: createEditor(draft), lostTrack: filesOf(draft).length < filesOf(stored).length };
  }
  if (isNew) return { editor: createEditor(blankDraft(canyonId, ownerId)) };
  const canyon = (await readStoredCanyon(canyonId))?.canyon;
  return { editor: canyon ? createEditor(await draftOf(canyon, ownerId)) : null, canyon };
}

/** Opens what the device has at once. The server's newer version takes its place only while nothing is typed. */
export function useOpenDraft(
  canyonId: string,
  userId: string | null,
  isNew: boolean,
): Opened & { error: unknown; retrying: boolean; retry(): void } {
  // Signing in or saving changes these, and must not open the draft again.
  const [first] = useState({ userId, isNew });
  const [opened, setOpened] = useState<Opened>({ editor: undefined });
  const [deviceError, setDeviceError] = useState<unknown>(null);
  const [attempt, setAttempt] = useState(0);
  const { editor } = opened;

  useEffect(() => {
    openFromDevice(canyonId, first.userId, first.isNew).then(setOpened, setDeviceError);
  }, [canyonId, first, attempt]);
  useEffect(() => editor?.followOtherTabs(), [editor]);

  const remote = useQuery({
    queryKey: ["canyon-to-edit", canyonId],
    queryFn: ({ signal }) => fetchCanyon(canyonId, { signal }),
    enabled: editor === null || Boolean(editor?.draft().base),
    refetchOnWindowFocus: editor === null,
    gcTime: 0,
  });
  const latest = remote.data;

  useEffect(() => {
    const isBehind = (): boolean => {
      const draft = editor?.draft();
      return !draft || (!draft.unsent && (latest?.version ?? 0) > (draft.base?.version ?? 0));
    };
    if (!latest || editor === undefined || !isBehind()) return;
    draftOf(latest, userId).then((draft) => {
      if (isBehind()) setOpened({ editor: createEditor(draft) });
    }, setDeviceError);
  }, [latest, editor, userId]);

  return {
    ...opened,
    canyon: latest ?? opened.canyon,
    error: deviceError ?? remote.error,
    retrying: remote.isFetching,
    retry() {
      setDeviceError(null);
      if (editor === undefined) setAttempt(attempt + 1);
      else void remote.refetch();
    },
  };
}
