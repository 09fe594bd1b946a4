import type { Canyon } from "@canyon-topo/core";
import type { ReactElement } from "react";
import { useWords } from "@/i18n/words";
import { Notice, StaleNotice } from "@/ui/Notice";
import type { CanyonView } from "./useCanyon";

/** Says when what is on screen is not the published, current canyon. */
export function CopyNotice({ canyon, view }: { canyon: Canyon; view: CanyonView }): ReactElement {
  const { t } = useWords();
  if (view.withdrawn)
    return <Notice band tone="danger" title={t("library.withdrawn")} text={t("detail.withdrawn")} />;
  return (
    <>
      {canyon.status !== "published" && (
        <Notice
          band
          title={t(`canyon.status.${canyon.status}`)}
          text={canyon.moderationReason ?? t("detail.private")}
        />
      )}
      {view.error ? (
        <StaleNotice
          error={view.error}
          updatedAt={view.fetchedAt}
          retrying={view.refreshing}
          onRetry={view.refresh}
        />
      ) : null}
      {view.latestVersion > canyon.version && <Notice band text={t("detail.outdated")} />}
    </>
  );
}
