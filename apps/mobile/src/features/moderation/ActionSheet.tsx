import { actionInputSchema, doneReplySchema, type ModerationAction, type Target } from "@canyon-topo/core";
import type { ReactElement } from "react";
import { queryClient } from "@/api/queryClient";
import { request } from "@/api/request";
import { reportsChanged } from "@/features/conditions/reportCopies";
import { useWords } from "@/i18n/words";
import { toast } from "@/platform/toast";
import { ReasonSheet } from "./ReasonSheet";

type Props = { action: ModerationAction; target: Target; canyonId?: string; onClose(): void };

export function ActionSheet({ action, target, canyonId, onClose }: Props): ReactElement {
  const { t } = useWords();
  const submit = async (body: object): Promise<void> => {
    await request("/moderation/actions", doneReplySchema, { method: "POST", body });
    toast(t(`moderation.done.${action}`));
    void queryClient.invalidateQueries({ queryKey: ["moderation"] });
    if (!canyonId) return;
    void queryClient.invalidateQueries({ queryKey: ["canyon", canyonId] });
    reportsChanged(canyonId);
  };
  return (
    <ReasonSheet
      title={t(`moderation.action.${action}`)}
      body={t(`moderation.effect.${action}`)}
      action={t(`moderation.action.${action}`)}
      danger={action !== "restore"}
      lifting={action === "restore"}
      schema={actionInputSchema}
      request={{ ...target, action }}
      submit={submit}
      onClose={onClose}
    />
  );
}
