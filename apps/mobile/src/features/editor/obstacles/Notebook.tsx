import { leftUnread, MAX_OBSTACLES, NOTATIONS, parseShorthand, type Shorthand } from "@canyon-topo/core";
import { mdiPlus } from "@mdi/js";
import { type ReactElement, useDeferredValue, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { TopoDrawing } from "@/features/topo/TopoDrawing";
import { useWords } from "@/i18n/words";
import { newId } from "@/platform/crypto";
import { Button } from "@/ui/Button";
import { Choices } from "@/ui/Chip";
import { Card } from "@/ui/layout";
import { Notice } from "@/ui/Notice";
import { TextField } from "@/ui/TextField";
import type { Draft, DraftObstacle } from "../draft/format";
import { useDraft, useEditor, useSettledDraft } from "../draft/useDraft";
import type { ListActions } from "../draft/useListOf";
import { Doubts } from "./Doubts";
import { UnreadNotice } from "./UnreadNotice";

type Reading = Omit<Shorthand, "obstacles" | "competing"> & { obstacles: DraftObstacle[] };

function read({ notebook, notation }: Pick<Draft, "notebook" | "notation">): Reading {
  const { obstacles, competing, ...rest } = parseShorthand(notebook, notation);
  return {
    ...rest,
    obstacles: obstacles.map((obstacle, at) => ({
      ...obstacle,
      id: `notebook-${at}`,
      competingM: competing.find(({ index }) => index === at)?.heightsM,
    })),
  };
}

export function useNotebookReading(): Reading {
  const { notebook, notation } = useSettledDraft();
  return useMemo(() => read({ notebook, notation }), [notebook, notation]);
}

type Props = {
  actions: ListActions<DraftObstacle>;
  /** Draws its own preview. */
  drawn: boolean;
};

/** Shorthand, typed or pasted. What cannot be read stays in the box when the rest is added. */
export function Notebook({ actions, drawn }: Props): ReactElement {
  const { t } = useWords();
  const editor = useEditor();
  const text = useDraft(({ notebook }) => notebook);
  const notation = useDraft((draft) => draft.notation);
  const room = useDraft(({ content }) => MAX_OBSTACLES - content.obstacles.length);
  const { obstacles, doubts, notUnderstood } = useDeferredValue(useNotebookReading());

  function add(): void {
    const latest = read(editor.draft());
    if (latest.obstacles.length > room) return;
    actions.insert(latest.obstacles.map((obstacle) => ({ ...obstacle, id: newId() })));
    editor.edit({ notebook: leftUnread(latest.unread, notation) });
  }

  return (
    <Card>
      <Choices
        label={t("editor.notebook.notation")}
        options={NOTATIONS}
        name={(option) => t(`editor.notebook.${option}`)}
        value={notation}
        onPress={(chosen) => editor.edit({ notation: chosen })}
      />
      <TextField
        multiline
        numberOfLines={Math.min(Math.max(text.split("\n").length, 3), drawn ? 5 : 12)}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        label={t("editor.notebook.label")}
        placeholder={`${t("editor.notebook.forExample")}\n${t(`editor.notebook.example.${notation}`)}`}
        help={t(`editor.notebook.help.${notation}`)}
        value={text}
        onChangeText={(notebook) => editor.edit({ notebook })}
      />
      {text !== "" && doubts.length > 0 && <Doubts doubts={doubts} />}
      {text !== "" && (notUnderstood.length > 0 || doubts.length > 0) && (
        <UnreadNotice unread={notUnderstood} readCount={obstacles.length} />
      )}
      {text !== "" && obstacles.length > 0 && (
        <>
          {obstacles.length > room ? (
            <Notice text={t("editor.obstacles.full", { limit: MAX_OBSTACLES })} />
          ) : (
            <Button
              mode="tonal"
              icon={mdiPlus}
              label={t("editor.notebook.add", { count: obstacles.length })}
              onPress={add}
            />
          )}
          {drawn && obstacles.length <= room && (
            <View style={styles.preview}>
              <TopoDrawing embedded obstacles={obstacles} />
            </View>
          )}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ preview: { marginHorizontal: -16 } });
