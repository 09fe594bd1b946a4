import { mdiMapMarkerOffOutline } from "@mdi/js";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { isTemporary } from "@/api/failure";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Empty, Failed, Loading } from "@/ui/states";
import type { CanyonView } from "./useCanyon";

export function NoCanyon({ view: { error, refreshing, refresh } }: { view: CanyonView }): ReactElement {
  const { t } = useWords();
  return (
    <Screen title={t("detail.title")}>
      {!error ? (
        <Loading />
      ) : isTemporary(error) ? (
        <Failed error={error} body={t("detail.notDownloaded")} retrying={refreshing} onRetry={refresh} />
      ) : (
        <Empty icon={mdiMapMarkerOffOutline} title={t("detail.gone.title")} body={t("detail.gone.body")}>
          <Button mode="filled" label={t("common.notFound.action")} onPress={() => router.navigate("/")} />
        </Empty>
      )}
    </Screen>
  );
}
