import { mdiCrosshairsOff } from "@mdi/js";
import type { ReactElement } from "react";
import { useWords } from "@/i18n/words";
import { openSettings } from "@/platform/otherApps";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import type { LocationAccess } from "./useLocationAccess";

type Props = { access: LocationAccess; title?: string; band?: boolean };

/** Shows only when location is denied. */
export function LocationNotice({ access, title, band }: Props): ReactElement | null {
  const { t } = useWords();
  if (access.permission !== "denied") return null;
  const action = openSettings ?? access.ask;
  return (
    <Notice
      band={band}
      icon={mdiCrosshairsOff}
      title={title ?? t("navigate.denied.title")}
      text={t(openSettings ? "navigate.denied.phone" : "navigate.denied.browser")}
      action={
        <Button
          mode="text"
          label={t(openSettings ? "navigate.denied.settings" : "common.retry")}
          onPress={() => attempt(action)}
        />
      }
    />
  );
}
