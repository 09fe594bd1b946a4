import { type ComponentProps, type ReactElement, useState } from "react";
import { TextField } from "@/ui/TextField";
import { useDraft, useEditor } from "../draft/useDraft";
import type { Spelling } from "./spellings";

type Props<Value> = Pick<ComponentProps<typeof TextField>, "label" | "help" | "placeholder" | "style"> & {
  /** Where the draft keeps this field's half-typed text. */
  path: string;
  spelling: Spelling<Value>;
  value: Value | null;
  onChange(value: Value | null): void;
};

/** A value typed as text. Text that cannot be read leaves the value unknown, and stays in the draft. */
export function TypedField<Value>({ path, spelling, value, onChange, ...field }: Props<Value>): ReactElement {
  const editor = useEditor();
  const unread = useDraft((draft) => draft.unread[path]);
  // What is being typed. On leaving, the field shows how it was understood.
  const [typing, setTyping] = useState<{ text: string; value: Value | null } | null>(null);

  function type(text: string): void {
    const read = text.trim() ? spelling.read(text) : { value: null };
    const typed = "value" in read ? read.value : null;
    setTyping({ text, value: typed });
    onChange(typed);
    editor.setUnread(path, "value" in read ? null : text);
  }

  const reading = unread === undefined || typing ? null : spelling.read(unread);
  const written = value === null ? "" : spelling.write(value);
  return (
    <TextField
      {...field}
      autoCapitalize="none"
      autoCorrect={false}
      inputMode={spelling.keypad}
      value={unread ?? (typing && typing.value === value ? typing.text : written)}
      error={reading && "problem" in reading ? reading.problem : undefined}
      onChangeText={type}
      onBlur={() => setTyping(null)}
    />
  );
}
