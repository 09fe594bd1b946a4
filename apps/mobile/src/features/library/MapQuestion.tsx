import type { ReactElement } from "react";
import { describeFailure } from "@/api/failure";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { useMapQuestion } from "./downloadQueue";

/** Asks, over whichever screen is open, whether to save a guide whose map cannot be had. */
export function MapQuestion(): ReactElement | null {
  const { t } = useWords();
  const { question } = useMapQuestion();
  if (!question) return null;
  const { name, failure, answer } = question;
  const footer = (
    <>
      <Button mode="text" label={t("common.cancel")} onPress={() => answer(false)} />
      <Button mode="filled" label={t("library.noMap.save")} onPress={() => answer(true)} />
    </>
  );
  return (
    <Sheet title={t("library.noMap.title", { name })} onClose={() => answer(false)} footer={footer}>
      <Text variant="bodyLarge">{failure ? describeFailure(failure) : t("library.noMap.none")}</Text>
      <Text variant="bodyLarge">{t("library.noMap.body")}</Text>
    </Sheet>
  );
}
