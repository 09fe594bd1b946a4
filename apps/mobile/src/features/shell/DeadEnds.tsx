import { mdiAlertCircleOutline, mdiSignDirection } from "@mdi/js";
import { type ErrorBoundaryProps, router } from "expo-router";
import type { ReactElement } from "react";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Empty } from "@/ui/states";
import { Providers } from "./Providers";

export function NotFoundScreen(): ReactElement {
  const { t } = useWords();
  return (
    <Screen>
      <Empty icon={mdiSignDirection} title={t("common.notFound.title")}>
        <Button mode="filled" label={t("common.notFound.action")} onPress={() => router.replace("/")} />
      </Empty>
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useWords();
  return (
    <Providers>
      <Screen>
        <Empty icon={mdiAlertCircleOutline} title={t("common.crashed.title")} body={t("common.crashed.body")}>
          <Button mode="filled" label={t("common.retry")} onPress={retry} />
        </Empty>
      </Screen>
    </Providers>
  );
}
