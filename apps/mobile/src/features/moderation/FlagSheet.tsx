import { doneReplySchema, FLAGS_TO_HIDE, flagInputSchema, type Target } from "@canyon-topo/core";
import type { ReactElement } from "react";
import { request } from "@/api/request";
import { reportsChanged } from "@/features/conditions/reportCopies";
import { useWords } from "@/i18n/words";
import { toast } from "@/platform/toast";
import { ReasonSheet } from "./ReasonSheet";

type Props = {
  target: Target;
  title: string;
  /** For a report, which this flag may hide. */
  canyonId?: string;
  onClose(): void;
};

export function FlagSheet({ target, title, canyonId, onClose }: Props): ReactElement {
  const { t } = useWords();
  const submit = async (body: object): Promise<void> => {
    await request("/flags", doneReplySchema, { method: "POST", body });
    toast(t("moderation.flag.done"));
    if (canyonId) reportsChanged(canyonId);
  };
  return (
    <ReasonSheet
      title={title}
      body={t(target.targetType === "report" ? "moderation.flag.reportBody" : "moderation.flag.body", {
        flags: FLAGS_TO_HIDE,
      })}
      action={t("moderation.flag.action")}
      schema={flagInputSchema}
      request={target}
      submit={submit}
      onClose={onClose}
    />
  );
}
