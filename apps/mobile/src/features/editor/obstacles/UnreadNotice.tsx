import { parseShorthand, SET_ASIDE } from "@canyon-topo/core";
import { type ReactElement, useMemo } from "react";
import { useWords } from "@/i18n/words";
import { Button } from "@/ui/Button";
import { Muted } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { useEditor, useSettledDraft } from "../draft/useDraft";

type Props = {
  /** Empty when the notebook holds only doubts. */
  unread: readonly string[];
  /** How many obstacles were read beside it. */
  readCount: number;
};

/** What the notebook holds that was not understood, and the way out that fits. */
export function UnreadNotice({ unread, readCount }: Props): ReactElement {
  const { t } = useWords();
  const editor = useEditor();
  const { notebook, notation } = useSettledDraft();
  const other = notation === "fr" ? "en" : "fr";
  const readsBetter = useMemo(
    () => parseShorthand(notebook, other).obstacles.length > readCount * 1.5,
    [notebook, other, readCount],
  );

  function clear(): void {
    // Not what has been typed since this notice was drawn.
    if (editor.draft().notebook === notebook) editor.edit({ notebook: "" });
  }

  const clearing = readCount === 0 && !readsBetter && (
    <Button mode="text" label={t("editor.notebook.clear")} onPress={clear} />
  );
  return (
    <>
      {readsBetter && (
        <Notice
          tone="water"
          text={t(`editor.notebook.otherNotation.${other}`)}
          action={
            <Button
              mode="text"
              label={t("editor.notebook.switch")}
              onPress={() => editor.edit({ notation: other })}
            />
          }
        />
      )}
      {unread.length > 0 ? (
        <Notice
          title={t(readCount > 0 ? "editor.notebook.unread" : "editor.notebook.left")}
          text={unread.join("\n")}
          action={clearing}
        />
      ) : (
        clearing
      )}
      {unread.some((text) => text.startsWith(SET_ASIDE)) && (
        <Muted small>{t("editor.notebook.setAside", { mark: SET_ASIDE })}</Muted>
      )}
    </>
  );
}
