import { canyonInputSchema, problemIn } from "@canyon-topo/core";
import type { ComponentProps, ReactElement } from "react";
import { useWords } from "@/i18n/words";
import { TextField } from "@/ui/TextField";
import { useField } from "../draft/useDraft";

type Props = Omit<ComponentProps<typeof TextField>, "label"> & {
  name: "name" | "region" | "descriptionMd" | "accessNote";
};

/** One of the canyon's own fields of free text. */
export function ProseField({ name, ...field }: Props): ReactElement {
  const { t } = useWords();
  const [text, setText] = useField(name);
  return (
    <TextField
      {...field}
      label={t(`editor.part.${name}`)}
      value={text ?? ""}
      error={text?.trim() ? problemIn(canyonInputSchema.shape[name], text, t) : undefined}
      onChangeText={setText}
    />
  );
}
