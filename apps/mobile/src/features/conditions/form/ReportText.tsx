import { MAX_REPORT_LENGTH, MIN_REPORT_LENGTH, observationSchema, problemIn } from "@canyon-topo/core";
import type { ReactElement, Ref } from "react";
import type { TextInput } from "react-native";
import { type StoreApi, useStore } from "zustand";
import { useWords } from "@/i18n/words";
import { TextField } from "@/ui/TextField";
import type { ReportDraft } from "./reportDrafts";

type Props = {
  ref: Ref<TextInput>;
  draft: StoreApi<ReportDraft>;
  /** Nothing is faulted until the person has tried to send. */
  isChecked: boolean;
  onChange(text: string): void;
};

export function ReportText({ ref, draft, isChecked, onChange }: Props): ReactElement {
  const { t } = useWords();
  const text = useStore(draft, (typed) => typed.text);
  return (
    <TextField
      ref={ref}
      multiline
      label={t("reportForm.text.label")}
      value={text}
      onChangeText={onChange}
      help={t("reportForm.text.help", {
        length: text.trim().length,
        least: MIN_REPORT_LENGTH,
        most: MAX_REPORT_LENGTH,
      })}
      error={isChecked ? problemIn(observationSchema.shape.text, text, t) : undefined}
    />
  );
}
