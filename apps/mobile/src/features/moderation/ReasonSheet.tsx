import { problemIn } from "@canyon-topo/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import type * as z from "zod";
import { describeFailure } from "@/api/failure";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Chip } from "@/ui/Chip";
import { Row } from "@/ui/layout";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

const USUAL_REASONS = ["wrong", "abusive", "spam", "copied"] as const;

type Props = {
  title: string;
  body: string;
  action: string;
  danger?: boolean;
  /** Offers no usual reasons: they are all reasons against something. */
  lifting?: boolean;
  /** The request, whose `reason` is typed here. */
  schema: z.ZodType;
  request: object;
  submit(body: object): Promise<void>;
  onClose(): void;
};

/** Asks why. What the server refuses is shown beside the field, and the words stay. */
export function ReasonSheet({
  title,
  body,
  action,
  danger,
  lifting,
  schema,
  request,
  submit,
  onClose,
}: Props): ReactElement {
  const { t } = useWords();
  const [reason, setReason] = useState("");
  const [wasTried, setTried] = useState(false);
  const sending = useMutation({ mutationFn: submit, onSuccess: onClose, gcTime: 0 });
  const problem = problemIn(schema, { ...request, reason }, t);
  const send = (): void => {
    setTried(true);
    if (!problem) sending.mutate({ ...request, reason });
  };
  const footer = (
    <>
      <Button mode="text" label={t("common.cancel")} onPress={onClose} />
      <Button mode="filled" danger={danger} label={action} busy={sending.isPending} onPress={send} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text variant="bodyMedium">{body}</Text>
      {!lifting && (
        <Row style={{ rowGap: 0 }}>
          {USUAL_REASONS.map((usual) => t(`moderation.usualReasons.${usual}`)).map((label) => (
            <Chip
              key={label}
              role="button"
              label={label}
              selected={reason === label}
              onPress={() => setReason(label)}
            />
          ))}
        </Row>
      )}
      <TextField
        multiline
        numberOfLines={2}
        label={t(lifting ? "moderation.optionalReason" : "moderation.reason")}
        value={reason}
        onChangeText={setReason}
        error={(wasTried && problem) || (sending.error ? describeFailure(sending.error) : undefined)}
      />
    </Sheet>
  );
}
