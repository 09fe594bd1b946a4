import { useMemo, useState } from "react";
import type { Editor } from "./editor";
import type { Content } from "./format";

type ListName = "obstacles" | "pois";

export type ListActions<Item> = {
  change(id: string, changes: Partial<Item>): void;
  /** At the end, unless told where. */
  insert(items: Item[], index?: number): void;
  move(id: string, index: number): void;
  remove(id: string): void;
};

/** Where the last item to be removed stood, while that can be undone. */
type Undo = { lastRemoved: number | undefined; undoRemove(): void };

/** Changes one of the draft's lists. `actions` never changes, so rows that hold it need not draw again. */
export function useListOf<Name extends ListName, Item extends Content[Name][number]>(
  editor: Editor,
  name: Name,
): Undo & { actions: ListActions<Item> } {
  const [removed, setRemoved] = useState<{ item: Item; index: number }[]>([]);
  const actions = useMemo((): ListActions<Item> => {
    const items = (): Item[] => editor.draft().content[name] as Item[];
    const without = (id: string): Item[] => items().filter((item) => item.id !== id);
    const put = (list: Item[], added: Item[] = [], index = list.length): void =>
      editor.set({ [name]: [...list.slice(0, index), ...added, ...list.slice(index)] });
    return {
      change: (id, changes) => put(items().map((item) => (item.id === id ? { ...item, ...changes } : item))),
      insert: (added, index) => put(items(), added, index),
      move: (id, index) =>
        put(
          without(id),
          items().filter((item) => item.id === id),
          Math.max(0, index),
        ),
      remove(id) {
        const index = items().findIndex((item) => item.id === id);
        const item = items()[index];
        if (item) setRemoved((earlier) => [...earlier, { item, index }]);
        put(without(id));
      },
    };
  }, [editor, name]);
  const last = removed.at(-1);
  function undoRemove(): void {
    if (last) actions.insert([last.item], last.index);
    setRemoved(removed.slice(0, -1));
  }
  return { actions, lastRemoved: last?.index, undoRemove };
}
