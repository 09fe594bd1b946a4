import { MAX_OBSTACLES } from "@canyon-topo/core";
import {
  mdiArrowDown,
  mdiArrowUp,
  mdiChevronLeft,
  mdiChevronRight,
  mdiContentDuplicate,
  mdiDeleteOutline,
} from "@mdi/js";
import type { ReactElement } from "react";
import { useWords } from "@/i18n/words";
import { newId } from "@/platform/crypto";
import { Button, IconButton } from "@/ui/Button";
import { Row } from "@/ui/layout";
import { useTheme } from "@/ui/theme";
import type { DraftObstacle } from "../draft/format";
import { useDraft, useEditor } from "../draft/useDraft";
import type { ListActions } from "../draft/useListOf";
import { formStyles } from "../Panes";
import { Alternatives, Dangers, Escape, Measures, NoteField, Rigging, TypeField } from "./obstacleFields";

type StepsProps = { index: number; onSelect(id: string | null): void };
type Props = StepsProps & { actions: ListActions<DraftObstacle> };

const useIdAt = (index: number): string | undefined =>
  useDraft(({ content }) => content.obstacles[index]?.id);

export function ObstacleForm({ index, actions, onSelect }: Props): ReactElement | null {
  const { t } = useWords();
  const { palette } = useTheme();
  const editor = useEditor();
  const id = useIdAt(index);
  const count = useDraft(({ content }) => content.obstacles.length);
  if (!id) return null;
  const fields = { id, change: (changes: Partial<DraftObstacle>) => actions.change(id, changes) };

  const duplicate = (): void => {
    const obstacle = editor.draft().content.obstacles[index];
    if (!obstacle) return;
    const copy = { ...obstacle, id: newId() };
    actions.insert([copy], index + 1);
    onSelect(copy.id);
  };

  return (
    <>
      <Row style={{ justifyContent: "space-between", marginVertical: -8 }}>
        <IconButton
          icon={mdiArrowUp}
          label={t("editor.obstacles.up")}
          disabled={index === 0}
          onPress={() => actions.move(id, index - 1)}
        />
        <IconButton
          icon={mdiArrowDown}
          label={t("editor.obstacles.down")}
          disabled={index === count - 1}
          onPress={() => actions.move(id, index + 1)}
        />
        <IconButton
          icon={mdiContentDuplicate}
          label={t("editor.obstacles.duplicate")}
          disabled={count >= MAX_OBSTACLES}
          onPress={duplicate}
        />
        <IconButton
          icon={mdiDeleteOutline}
          color={palette.error}
          label={t("common.delete")}
          onPress={() => {
            actions.remove(id);
            onSelect(null);
          }}
        />
      </Row>
      <TypeField {...fields} />
      <Measures {...fields} />
      <Rigging {...fields} />
      <Alternatives {...fields} />
      <Dangers {...fields} />
      <NoteField {...fields} name="note" />
      <Escape {...fields} />
    </>
  );
}

/** Goes down the canyon one obstacle at a time, without closing the form. */
export function ObstacleSteps({ index, onSelect }: StepsProps): ReactElement {
  const { t } = useWords();
  const step = (icon: string, label: string, to?: string): ReactElement => (
    <IconButton icon={icon} label={label} disabled={!to} onPress={() => onSelect(to ?? null)} />
  );
  return (
    <>
      {step(mdiChevronLeft, t("editor.obstacles.previous"), useIdAt(index - 1))}
      {step(mdiChevronRight, t("editor.obstacles.next"), useIdAt(index + 1))}
      <Button mode="tonal" label={t("editor.done")} onPress={() => onSelect(null)} style={formStyles.fill} />
    </>
  );
}
