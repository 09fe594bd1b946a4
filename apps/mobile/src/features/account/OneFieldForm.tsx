import { problemIn } from "@canyon-topo/core";
import { useMutation } from "@tanstack/react-query";
import { type ComponentProps, type ReactElement, useState } from "react";
import type * as z from "zod";
import { describeFailure } from "@/api/failure";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { TextField } from "@/ui/TextField";

type Props = Omit<ComponentProps<typeof TextField>, "value" | "error"> & {
  schema: z.ZodType<string>;
  initial?: string;
  action: string;
  /** Gets the value as the schema cleaned it. What it throws is shown beside the field. */
  submit(value: string): Promise<void>;
  describe?(error: unknown): string;
};

export function OneFieldForm({
  schema,
  initial = "",
  action,
  submit,
  describe = describeFailure,
  ...field
}: Props): ReactElement {
  const { t } = useWords();
  const [value, setValue] = useState(initial);
  const [wasTried, setTried] = useState(false);
  const sending = useMutation({ mutationFn: submit, gcTime: 0 });
  const problem = problemIn(schema, value, t);

  const send = (): void => {
    setTried(true);
    if (!problem && !sending.isPending) sending.mutate(schema.parse(value));
  };
  const change = (typed: string): void => {
    setValue(typed);
    if (sending.isError) sending.reset();
  };
  return (
    <>
      <TextField
        autoFocus
        autoCorrect={false}
        {...field}
        value={value}
        onChangeText={change}
        onSubmitEditing={send}
        error={sending.error ? describe(sending.error) : wasTried ? problem : undefined}
      />
      <Button mode="filled" label={action} busy={sending.isPending} onPress={send} />
    </>
  );
}
