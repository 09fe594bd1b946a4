import type { ReactElement } from "react";
import { useUser } from "@/api/session";
import { useWords } from "@/i18n/words";
import { Notice } from "@/ui/Notice";

export function BanNotice(): ReactElement | null {
  const { t } = useWords();
  const reason = useUser()?.banReason;
  return reason === undefined ? null : <Notice tone="danger" title={t("moderation.banned")} text={reason} />;
}
