import { type Canyon, placeQueries } from "@canyon-topo/core";
import { router } from "expo-router";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { describeFailure } from "@/api/failure";
import { queryClient } from "@/api/queryClient";
import { requireSignIn } from "@/features/account/requireSignIn";
import { rememberCanyon } from "@/features/canyon/useCanyon";
import { CONTRIBUTIONS_KEY } from "@/features/contributions/useContributions";
import { useWords } from "@/i18n/words";
import { toast } from "@/platform/toast";
import { attempt } from "@/ui/attempt";
import { type Target, tasksBefore } from "../draft/checklist";
import { useEditor } from "../draft/useDraft";
import { type Stop, StopSheet } from "./StopSheet";
import { type Goal, sendDraft } from "./send";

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

  const dialog = stop && (
    <StopSheet
      stop={stop}
      onTask={goTo}
      onRetry={() => send(stop.goal)}
      onVouch={() => {
        vouchedFor.current = farPlaces();
        void send(stop.goal);
      }}
      onClose={() => setStop(null)}
    />
  );
  return { send, sending, dialog };
}
