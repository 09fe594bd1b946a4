import { exclusively } from "@/platform/otherTabs";
import { createCollection, type Items } from "@/storage/collection";
import { createFolder } from "@/storage/folder";
import { type Draft, type DraftTrack, draftFormat, draftTrackFormat, type StoredDraft } from "./format";

export const drafts = createCollection(draftFormat);
const trackFiles = createFolder(draftTrackFormat);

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

/** The draft with its tracks. One whose file cannot be read is left out. */
export async function openDraft(stored: StoredDraft, loaded: readonly DraftTrack[] = []): Promise<Draft> {
  const tracks = await Promise.all(
    stored.tracks.map(async (track) => {
      const known = loaded.find(({ file }) => file === track.file);
      if (known) return known;
      const line = await trackFiles.read(track.file);
      return line ? { ...line, ...track } : [];
    }),
  );
  return { ...stored, tracks: tracks.flat() };
}

/** Throws when the device cannot store it. Tracks are written first, so a stored draft never lacks one. */
export async function keepDraft(draft: Draft): Promise<StoredDraft> {
  const stored = { ...draft, tracks: draft.tracks.map(({ segment, file }) => ({ segment, file })) };
  const before = findDraft(drafts.use.getState(), draft);
  const put = (): void => {
    drafts.put(keyOf(draft), stored);
    if (before && before.ownerId !== draft.ownerId) drafts.remove(keyOf(before));
  };
  const added = draft.tracks.filter((track) => !before?.tracks.some(({ file }) => file === track.file));
  if (added.length === 0) put();
  else
    await changeTrackFiles(async () => {
      for (const { file, points, breaks } of added) await trackFiles.write(file, { points, breaks });
      put();
    });
  return stored;
}

export function discardDraft(draft: Identity): Promise<void> {
  const stored = findDraft(drafts.read(), draft);
  if (stored) drafts.remove(keyOf(stored));
  return changeTrackFiles(async () => {});
}

/** Then removes the files that no draft uses. The lock keeps another tab from doing so in between. */
function changeTrackFiles(change: () => Promise<void>): Promise<void> {
  return exclusively(draftTrackFormat.name, async () => {
    await change();
    if (!drafts.isWhole()) return;
    const used = new Set(
      Object.values(drafts.read()).flatMap(({ tracks }) => tracks.map(({ file }) => file)),
    );
    for (const file of await trackFiles.ids()) if (!used.has(file)) await trackFiles.remove(file);
  });
}
