import { exclusively } from "@/platform/otherTabs";
import { createCollection, type Items } from "@/storage/collection";
import { createFolder } from "@/storage/folder";
import {
  type Cutting,
  type Draft,
  draftFormat,
  draftRecordingFormat,
  draftTrackFormat,
  type StoredDraft,
} from "./format";

export const drafts = createCollection(draftFormat);
const trackFiles = createFolder(draftTrackFormat);
const recordingFiles = createFolder(draftRecordingFormat);

type Identity = Pick<StoredDraft, "canyonId" | "ownerId">;

/** An author and a moderator who share a device each have their own draft of a canyon. */
const keyOf = ({ canyonId, ownerId }: Identity): string => `${canyonId}/${ownerId ?? ""}`;

/** A draft written while signed out belongs to whoever signs in and carries on with it. */
export function isWrittenBy({ ownerId }: Identity, userId: string | null): boolean {
  return ownerId === null || ownerId === userId;
}

export function findDraft(stored: Items<StoredDraft>, wanted: Identity): StoredDraft | undefined {
  return stored[keyOf(wanted)] ?? stored[keyOf({ ...wanted, ownerId: null })];
}

async function openCutting({ cutting }: StoredDraft, loaded?: Cutting | null): Promise<Cutting | null> {
  if (!cutting) return null;
  const day = loaded?.file === cutting.file ? loaded : await recordingFiles.read(cutting.file);
  return day ? { ...day, ...cutting } : null;
}

/** The draft with its tracks and its recording. One whose file cannot be read is left out. */
export async function openDraft(stored: StoredDraft, loaded?: Draft): Promise<Draft> {
  const tracks = await Promise.all(
    stored.tracks.map(async (track) => {
      const known = loaded?.tracks.find(({ file }) => file === track.file);
      if (known) return known;
      const line = await trackFiles.read(track.file);
      return line ? { ...line, ...track } : [];
    }),
  );
  return { ...stored, tracks: tracks.flat(), cutting: await openCutting(stored, loaded?.cutting) };
}

const choicesOf = ({ recording: _, waypoints: __, ...choices }: Cutting): StoredDraft["cutting"] => choices;

export function filesOf({ tracks, cutting }: Pick<StoredDraft, "tracks" | "cutting">): string[] {
  return [...tracks, ...(cutting ? [cutting] : [])].map(({ file }) => file);
}

/** Throws when the device cannot store it. Files are written first, so a stored draft never lacks one. */
export async function keepDraft(draft: Draft): Promise<StoredDraft> {
  const { tracks, cutting } = draft;
  const stored = {
    ...draft,
    tracks: tracks.map(({ segment, file }) => ({ segment, file })),
    cutting: cutting && choicesOf(cutting),
  };
  const before = findDraft(drafts.use.getState(), draft);
  const put = (): void => {
    drafts.put(keyOf(draft), stored);
    if (before && before.ownerId !== draft.ownerId) drafts.remove(keyOf(before));
  };
  const held = before ? filesOf(before) : [];
  if (filesOf(draft).join() === held.join()) put();
  else
    await changeFiles(async () => {
      for (const { file, points, breaks } of tracks)
        if (!held.includes(file)) await trackFiles.write(file, { points, breaks });
      if (cutting && !held.includes(cutting.file))
        await recordingFiles.write(cutting.file, {
          recording: cutting.recording,
          waypoints: cutting.waypoints,
        });
      put();
    });
  return stored;
}

export function discardDraft(draft: Identity): Promise<void> {
  const stored = findDraft(drafts.read(), draft);
  if (stored) drafts.remove(keyOf(stored));
  return changeFiles(async () => {});
}

/** Then removes the files that no draft uses. The lock keeps another tab from doing so in between. */
function changeFiles(change: () => Promise<void>): Promise<void> {
  return exclusively(draftTrackFormat.name, async () => {
    await change();
    if (!drafts.isWhole()) return;
    const used = new Set(Object.values(drafts.read()).flatMap(filesOf));
    for (const folder of [trackFiles, recordingFiles])
      for (const file of await folder.ids()) if (!used.has(file)) await folder.remove(file);
  });
}
