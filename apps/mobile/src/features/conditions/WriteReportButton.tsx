import { mdiPencilOutline } from "@mdi/js";
import type { ReactElement } from "react";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { openReportForm } from "./openReportForm";

export function WriteReportButton({ canyonId }: { canyonId: string }): ReactElement {
  return (
    <Button
      mode="filled"
      icon={mdiPencilOutline}
      label={useWords().t("conditions.write")}
      onPress={() => openReportForm(canyonId)}
      style={{ flexGrow: 1 }}
    />
  );
}
