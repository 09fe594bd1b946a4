import { type Canyon, placeQueries } from "@canyon-topo/core";
import { router } from "expo-router";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { Text } from "react-native-paper";
import { describeFailure, isGone, Refused } from "@/api/failure";
import { queryClient } from "@/api/queryClient";
import { requireSignIn } from "@/features/account/requireSignIn";
import { rememberCanyon } from "@/features/canyon/useCanyon";
import { CONTRIBUTIONS_KEY } from "@/features/contributions/useContributions";
import { useWords } from "@/i18n/words";
import { newId } from "@/platform/crypto";
import { toast } from "@/platform/toast";
import { attempt } from "@/ui/attempt";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Sheet } from "@/ui/Sheet";
import { TaskList } from "../Checklist";
import { type Target, type Task, tasksBefore } from "../draft/checklist";
import { keepDraft } from "../draft/drafts";
import { useEditor } from "../draft/useDraft";
import { PlaceQueries } from "../places/PlacesSection";
import { ConflictSheet } from "./ConflictSheet";
import { resolveConflict } from "./conflict";
import { type Goal, type Outcome, sendDraft } from "./send";

/** Why a press of Save draft or Publish went no further. */
type Stop = { goal: Goal } & (
  | Exclude<Outcome, { kind: "sent" }>
  | { kind: "tasks"; tasks: Task[] }
  | { kind: "farPlaces" }
  | { kind: "failed"; error: unknown }
);

export type Sending = { send(goal: Goal): void; sending: Goal | null; dialog: ReactElement | null };

export function useSending(goTo: (target: Target) => void): Sending {
  const words = useWords();
  const { t } = words;
  const editor = useEditor();
  const [sending, setSending] = useState<Goal | null>(null);
  const [stop, setStop] = useState<Stop | null>(null);
  /** The far places that the author has said are right. */
  const vouchedFor = useRef("[]");
  const isOnScreen = useRef(true);
  useEffect(() => {
    isOnScreen.current = true;
    return () => {
      isOnScreen.current = false;
    };
  }, []);

  function farPlaces(): string {
    const { content } = editor.draft();
    return JSON.stringify(placeQueries(content).map(({ place }) => content[place]));
  }

  async function onSent(canyon: Canyon, goal: Goal): Promise<void> {
    rememberCanyon(canyon);
    void queryClient.invalidateQueries({ queryKey: CONTRIBUTIONS_KEY });
    toast(t(`editor.sent.${goal}`));
    // Whatever was typed while the request was on its way is still to be sent.
    if (canyon.status !== "published" || editor.draft().unsent) return;
    await attempt(editor.discard);
    if (isOnScreen.current) router.dismissTo(`/canyon/${canyon.id}`);
  }

  async function send(goal: Goal): Promise<void> {
    if (sending) return;
    const tasks = tasksBefore(goal === "publish" ? "publish" : "save", editor.draft(), words);
    if (tasks.length > 0) return setStop({ goal, kind: "tasks", tasks });
    if (!["[]", vouchedFor.current].includes(farPlaces())) return setStop({ goal, kind: "farPlaces" });
    setStop(null);
    if (!(await requireSignIn())) return;
    setSending(goal);
    try {
      const outcome = await sendDraft(editor, goal);
      if (outcome.kind === "sent") await onSent(outcome.canyon, goal);
      else setStop({ goal, ...outcome });
    } catch (error) {
      if (isOnScreen.current) setStop({ goal, kind: "failed", error });
      else toast(describeFailure(error), "error");
    }
    setSending(null);
  }

  /** A deleted canyon's id is never used again, so the work carries on under a new one. */
  async function carryOnAsNew(): Promise<void> {
    const canyonId = newId();
    await keepDraft({ ...editor.draft(), canyonId, base: null, unanswered: [], unsent: true });
    await editor.discard();
    router.replace(`/edit/${canyonId}?new=1`);
  }

  function dialogFor(stopped: Stop): ReactElement {
    const { goal } = stopped;
    const close = (): void => setStop(null);
    const leadTo = (target: Target): void => {
      close();
      goTo(target);
    };
    const title = t(`editor.stop.${goal}`);
    switch (stopped.kind) {
      case "tasks":
        return (
          <Sheet title={title} onClose={close}>
            <TaskList tasks={stopped.tasks} onTask={leadTo} />
          </Sheet>
        );
      case "farPlaces": {
        const vouch = (): void => {
          vouchedFor.current = farPlaces();
          void send(goal);
        };
        const footer = (
          <>
            <Button label={t("editor.stop.placesAreRight")} onPress={vouch} />
            <Button
              mode="filled"
              label={t("editor.stop.checkPlaces")}
              onPress={() => leadTo({ section: "places" })}
            />
          </>
        );
        return (
          <Sheet title={t("editor.stop.farPlaces")} footer={footer} onClose={close}>
            <PlaceQueries onSwap={close} />
          </Sheet>
        );
      }
      case "conflict":
        return (
          <ConflictSheet
            conflict={stopped.conflict}
            onClose={close}
            onResolve={(taken) => {
              editor.edit(resolveConflict(editor.draft(), stopped.conflict, taken));
              close();
            }}
          />
        );
      case "failed": {
        const { error } = stopped;
        const isForbidden = error instanceof Refused && error.status === 403;
        const action = isGone(error) ? (
          <Button mode="filled" label={t("editor.stop.asNew")} onPress={() => attempt(carryOnAsNew)} />
        ) : (
          <Button
            mode="filled"
            label={t(
              error instanceof Refused && error.status === 401 ? "editor.locked.signIn" : "common.retry",
            )}
            onPress={() => send(goal)}
          />
        );
        return (
          <Sheet title={title} footer={isForbidden ? undefined : action} onClose={close}>
            <Notice tone="danger" text={describeFailure(error)} />
            {!editor.store.getState().keepFailure && <Text variant="bodyLarge">{t("editor.stop.kept")}</Text>}
          </Sheet>
        );
      }
      default:
        return (
          <Sheet title={title} onClose={close}>
            <Text variant="bodyLarge">{t(`editor.stop.${stopped.kind}`)}</Text>
          </Sheet>
        );
    }
  }

  return { send, sending, dialog: stop && dialogFor(stop) };
}
