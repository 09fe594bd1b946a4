import type { Person } from "@canyon-topo/core";
import { type ReactElement, useState } from "react";
import { useWords } from "@/i18n/words";
import { toast } from "@/platform/toast";
import { attempt } from "@/ui/attempt";
import { Confirm } from "@/ui/Sheet";
import { setBlocked } from "./blocks";

export function BlockQuestion({ person, onClose }: { person: Person; onClose(): void }): ReactElement {
  const { t } = useWords();
  const [isBusy, setBusy] = useState(false);
  const { nickname } = person;
  const block = async (): Promise<void> => {
    setBusy(true);
    if (await attempt(() => setBlocked(person, true))) toast(t("privacy.block.done", { nickname }));
    onClose();
  };
  return (
    <Confirm
      title={t("privacy.block.action", { nickname })}
      body={t("privacy.block.body")}
      action={t("privacy.block.confirm")}
      busy={isBusy}
      onConfirm={block}
      onClose={onClose}
    />
  );
}
