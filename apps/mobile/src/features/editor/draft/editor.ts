import { createStore, type StoreApi } from "zustand";
import { session } from "@/api/session";
import { discardDraft, drafts, filesOf, findDraft, keepDraft, openDraft } from "./drafts";
import type { Content, Draft, StoredDraft } from "./format";

export type EditorState = {
  draft: Draft;
  /** Why the device does not hold the latest change. The screen still does. */
  keepFailure: { error: unknown } | null;
  /** Text is stored within the keystroke, but a track or a recording takes a moment. */
  isKeepingTracks: boolean;
};

/** One open draft. Every change goes to the device at once. */
export type Editor = {
  store: StoreApi<EditorState>;
  draft(): Draft;
  /** What the author did. */
  edit(changes: Partial<Draft>): void;
  /** Gives fields a value, in place of any half-typed text. */
  set(changes: Partial<Content>): void;
  /** Keeps a field's half-typed text, or with null forgets it. */
  setUnread(path: string, text: string | null): void;
  /** Bookkeeping, which is no change of the author's. */
  note(changes: Partial<Draft>): void;
  /** Resolves once the device has the latest change, or has refused it. */
  keep(): Promise<void>;
  /** Removes the draft from the device. */
  discard(): Promise<void>;
  /** Shows what another tab types in the same draft, until the returned function is called. */
  followOtherTabs(): () => void;
};

export function createEditor(opened: Draft): Editor {
  const store = createStore<EditorState>(() => ({
    draft: opened,
    keepFailure: null,
    isKeepingTracks: false,
  }));
  const draft = (): Draft => store.getState().draft;
  let kept = opened;
  let stored: StoredDraft | undefined = findDraft(drafts.use.getState(), opened);
  let keeping: Promise<void> | null = null;

  async function keepLatest(): Promise<void> {
    try {
      while (kept !== draft()) {
        const latest = draft();
        if (filesOf(latest).join() !== filesOf(kept).join()) store.setState({ isKeepingTracks: true });
        stored = await keepDraft(latest);
        kept = latest;
      }
      const { keepFailure, isKeepingTracks } = store.getState();
      if (keepFailure || isKeepingTracks) store.setState({ keepFailure: null, isKeepingTracks: false });
    } catch (error) {
      store.setState({ keepFailure: { error }, isKeepingTracks: false });
    }
    keeping = null;
  }

  // One write at a time, and one for all the changes of a keystroke.
  const keep = (): Promise<void> => {
    keeping ??= Promise.resolve().then(keepLatest);
    return keeping;
  };

  function note(changes: Partial<Draft>): void {
    store.setState({ draft: { ...draft(), ...changes } });
    void keep();
  }

  function edit(changes: Partial<Draft>): void {
    const ownerId = draft().ownerId ?? session.get().user?.id ?? null;
    note({ ...changes, ownerId, unsent: true, editedAt: new Date().toISOString() });
  }

  const unreadWithout = (paths: string[]): Draft["unread"] =>
    Object.fromEntries(Object.entries(draft().unread).filter(([path]) => !paths.includes(path)));

  return {
    store,
    draft,
    edit,
    note,
    keep,
    set: (changes) =>
      edit({ content: { ...draft().content, ...changes }, unread: unreadWithout(Object.keys(changes)) }),
    setUnread: (path, text) =>
      edit({ unread: text === null ? unreadWithout([path]) : { ...draft().unread, [path]: text } }),
    async discard() {
      await keeping;
      await discardDraft(draft());
    },
    followOtherTabs: () =>
      drafts.use.subscribe(async (items) => {
        const before = draft();
        const theirs = findDraft(items, before);
        if (!theirs || theirs === stored || kept !== before) return;
        stored = theirs;
        const latest = await openDraft(theirs, before);
        if (stored !== theirs || draft() !== kept) return;
        kept = latest;
        store.setState({ draft: latest });
      }),
  };
}
