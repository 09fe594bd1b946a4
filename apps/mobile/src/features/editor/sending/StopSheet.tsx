import { router } from "expo-router";
import type { ReactElement } from "react";
import { describeFailure, isGone, Refused } from "@/api/failure";
import { useWords } from "@/i18n/words";
import { newId } from "@/platform/crypto";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { TaskList } from "../Checklist";
import type { Target, Task } from "../draft/checklist";
import { keepDraft } from "../draft/drafts";
import type { Editor } from "../draft/editor";
import { useEditor } from "../draft/useDraft";
import { PlaceQueries } from "../places/PlacesSection";
import { ConflictSheet } from "./ConflictSheet";
import { resolveConflict } from "./conflict";
import type { Goal, Outcome } from "./send";

/** Why a press of Save draft or Publish went no further. */
export type Stop = { goal: Goal } & (
  | Exclude<Outcome, { kind: "sent" }>
  | { kind: "tasks"; tasks: Task[] }
  | { kind: "farPlaces" }
  | { kind: "failed"; error: unknown }
);

type Props = {
  stop: Stop;
  onTask(target: Target): void;
  onRetry(): void;
  /** The author says that the far places are right. */
  onVouch(): void;
  onClose(): void;
};

/** A deleted canyon's id is never used again, so the work carries on under a new one. */
async function carryOnAsNew(editor: Editor): Promise<void> {
  const canyonId = newId();
  await keepDraft({ ...editor.draft(), canyonId, base: null, unanswered: [], unsent: true });
  await editor.discard();
  router.replace(`/edit/${canyonId}?new=1`);
}

export function StopSheet({ stop, onTask, onRetry, onVouch, onClose }: Props): ReactElement {
  const { t } = useWords();
  const editor = useEditor();
  const title = t(`editor.stop.${stop.goal}`);
  const leadTo = (target: Target): void => {
    onClose();
    onTask(target);
  };
  switch (stop.kind) {
    case "tasks":
      return (
        <Sheet title={title} onClose={onClose}>
          <TaskList tasks={stop.tasks} onTask={leadTo} />
        </Sheet>
      );
    case "farPlaces": {
      const footer = (
        <>
          <Button label={t("editor.stop.placesAreRight")} onPress={onVouch} />
          <Button
            mode="filled"
            label={t("editor.stop.checkPlaces")}
            onPress={() => leadTo({ section: "places" })}
          />
        </>
      );
      return (
        <Sheet title={t("editor.stop.farPlaces")} footer={footer} onClose={onClose}>
          <PlaceQueries onSwap={onClose} />
        </Sheet>
      );
    }
    case "conflict":
      return (
        <ConflictSheet
          conflict={stop.conflict}
          onClose={onClose}
          onResolve={(taken) => {
            editor.edit(resolveConflict(editor.draft(), stop.conflict, taken));
            onClose();
          }}
        />
      );
    case "failed": {
      const { error } = stop;
      const isForbidden = error instanceof Refused && error.status === 403;
      const action = isGone(error) ? (
        <Button
          mode="filled"
          label={t("editor.stop.asNew")}
          onPress={() => attempt(() => carryOnAsNew(editor))}
        />
      ) : (
        <Button
          mode="filled"
          label={t(
            error instanceof Refused && error.status === 401 ? "editor.locked.signIn" : "common.retry",
          )}
          onPress={onRetry}
        />
      );
      return (
        <Sheet title={title} footer={isForbidden ? undefined : action} onClose={onClose}>
          <Notice tone="danger" text={describeFailure(error)} />
          {!editor.store.getState().keepFailure && <Text variant="bodyLarge">{t("editor.stop.kept")}</Text>}
        </Sheet>
      );
    }
    default:
      return (
        <Sheet title={title} onClose={onClose}>
          <Text variant="bodyLarge">{t(`editor.stop.${stop.kind}`)}</Text>
        </Sheet>
      );
  }
}
