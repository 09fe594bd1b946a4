import { MAX_OBSTACLES, OBSTACLE_TYPES } from "@canyon-topo/core";
import { OBSTACLE_ICONS } from "@canyon-topo/core/topo";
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
import { Choices } from "@/ui/Chip";
import { Row } from "@/ui/layout";
import { useTheme } from "@/ui/theme";
import type { DraftObstacle } from "../draft/format";
import { useField } from "../draft/useDraft";
import type { ListActions } from "../draft/useListOf";
import { formStyles } from "../Panes";
import { Alternatives, Dangers, Escape, Measures, NoteField, Rigging } from "./obstacleFields";

type StepsProps = { index: number; onSelect(id: string | null): void };
type Props = StepsProps & { actions: ListActions<DraftObstacle> };

export function ObstacleForm({ index, actions, onSelect }: Props): ReactElement | null {
  const { t } = useWords();
  const { palette } = useTheme();
  const [obstacles] = useField("obstacles");
  const obstacle = obstacles[index];
  if (!obstacle) return null;
  const { id } = obstacle;
  const fields = { obstacle, change: (changes: Partial<DraftObstacle>) => actions.change(id, changes) };

  const duplicate = (): void => {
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
          disabled={index === obstacles.length - 1}
          onPress={() => actions.move(id, index + 1)}
        />
        <IconButton
          icon={mdiContentDuplicate}
          label={t("editor.obstacles.duplicate")}
          disabled={obstacles.length >= MAX_OBSTACLES}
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
      <Choices
        label={t("editor.obstacle.type")}
        options={OBSTACLE_TYPES}
        name={(type) => t(`canyon.type.${type}`)}
        icon={(type) => OBSTACLE_ICONS[type]}
        value={obstacle.type}
        help={t("editor.obstacle.typeHelp")}
        onPress={(type) => fields.change({ type })}
      />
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
  const [obstacles] = useField("obstacles");
  const step = (icon: string, label: string, to?: DraftObstacle): ReactElement => (
    <IconButton icon={icon} label={label} disabled={!to} onPress={() => onSelect(to?.id ?? null)} />
  );
  return (
    <>
      {step(mdiChevronLeft, t("editor.obstacles.previous"), obstacles[index - 1])}
      {step(mdiChevronRight, t("editor.obstacles.next"), obstacles[index + 1])}
      <Button mode="tonal" label={t("editor.done")} onPress={() => onSelect(null)} style={formStyles.fill} />
    </>
  );
}
