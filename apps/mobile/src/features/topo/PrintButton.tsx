import type { Canyon } from "@canyon-topo/core";
import { mdiPrinter } from "@mdi/js";
import { type ReactElement, useState } from "react";
import type { CanyonView } from "@/features/canyon/useCanyon";
import { useWords } from "@/i18n/words";
import { attempt } from "@/ui/attempt";
import { IconButton } from "@/ui/Button";

export function PrintButton({ canyon, view }: { canyon: Canyon; view: CanyonView }): ReactElement {
  const words = useWords();
  const [busy, setBusy] = useState(false);
  const start = async (): Promise<void> => {
    setBusy(true);
    await attempt(async () => (await import("./printSheet")).printSheet(canyon, view, words));
    setBusy(false);
  };
  return <IconButton icon={mdiPrinter} label={words.t("sheet.print")} disabled={busy} onPress={start} />;
}
