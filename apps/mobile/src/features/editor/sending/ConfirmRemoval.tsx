import { type ReactElement, useState } from "react";
import { Refused } from "@/api/failure";
import { queryClient } from "@/api/queryClient";
import { path, send } from "@/api/request";
import { session } from "@/api/session";
import { requireSignIn } from "@/features/account/requireSignIn";
import { forgetCanyon } from "@/features/canyon/useCanyon";
import { CONTRIBUTIONS_KEY } from "@/features/contributions/useContributions";
import { useWords } from "@/i18n/words";
import { attempt } from "@/ui/attempt";
import { Confirm } from "@/ui/Sheet";
import { discardDraft } from "../draft/drafts";

type Props = {
  /** The canyon on the server, a draft that only this device has, or this device's unsent changes. */
  what: "canyon" | "draft" | "changes";
  canyonId: string;
  name: string;
  onRemoved?(): void;
  onClose(): void;
};

async function deleteCanyon(id: string): Promise<void> {
  try {
    await send(path`/canyons/${id}`, { method: "DELETE" });
  } catch (error) {
    if (!(error instanceof Refused && error.status === 410)) throw error;
  }
  forgetCanyon(id);
  await queryClient.invalidateQueries({ queryKey: CONTRIBUTIONS_KEY });
}

export function ConfirmRemoval({ what, canyonId, name, onRemoved, onClose }: Props): ReactElement {
  const { t } = useWords();
  const [busy, setBusy] = useState(false);

  async function remove(): Promise<void> {
    const { token, user } = session.get();
    if (what === "canyon" && !token) {
      onClose();
      return void requireSignIn();
    }
    setBusy(true);
    const isRemoved = await attempt(async () => {
      if (what === "canyon") await deleteCanyon(canyonId);
      await discardDraft({ canyonId, ownerId: user?.id ?? null });
    });
    onClose();
    if (isRemoved) onRemoved?.();
  }

  return (
    <Confirm
      title={t(`editor.remove.${what}.title`, { name: name.trim() || t("editor.unnamed") })}
      body={t(`editor.remove.${what}.body`)}
      action={t(what === "changes" ? "editor.discard.action" : "common.delete")}
      busy={busy}
      onConfirm={remove}
      onClose={onClose}
    />
  );
}
