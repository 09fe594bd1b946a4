import { createContext, useContext, useEffect, useState } from "react";
import { useStore } from "zustand";
import { TYPING_PAUSE_MS } from "@/ui/typingPause";
import type { Editor } from "./editor";
import type { Content, Draft } from "./format";

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error("No draft is open");
  return editor;
}

/** Each field watches its own value, so a keystroke draws one field again and not the form. */
export function useDraft<Value>(select: (draft: Draft) => Value): Value {
  return useStore(useEditor().store, ({ draft }) => select(draft));
}

export function useField<Name extends keyof Content>(
  name: Name,
): [Content[Name], (value: Content[Name]) => void] {
  const editor = useEditor();
  return [useDraft(({ content }) => content[name]), (value) => editor.set({ [name]: value })];
}

/** The same as `useDraft`, but only once typing pauses: for previews that are slow to draw. */
export function useSettledDraft(): Draft {
  const { store } = useEditor();
  const [settled, setSettled] = useState(store.getState().draft);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const settle = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => setSettled(store.getState().draft), TYPING_PAUSE_MS);
    };
    settle();
    const stop = store.subscribe(settle);
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [store]);
  return settled;
}
