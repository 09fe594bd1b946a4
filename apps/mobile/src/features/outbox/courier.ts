import { create } from "zustand";
import { Refused } from "@/api/failure";
import { session } from "@/api/session";
import { rememberReport, reportsChanged } from "@/features/conditions/reportCopies";
import { currentWords } from "@/i18n/words";
import { toast } from "@/platform/toast";
import { onWake } from "@/platform/wake";
import { outbox } from "./outbox";
import { removeUnusedPhotos } from "./removeUnusedPhotos";
import { type SendingHooks, sendable, sendWaiting } from "./sending";

const FIRST_RETRY_MS = 5_000;
const SLOWEST_RETRY_MS = 60_000;

/** Why the latest try failed, by revision. */
export const useSendFailures = create<Record<string, unknown>>(() => ({}));

const hooks: SendingHooks = {
  async onDelivered({ id, canyonId, canyonName }, report) {
    await rememberReport(canyonId, id, report);
    toast(currentWords().t(report ? "outbox.sent" : "outbox.deleted", { name: canyonName }));
  },
  onRejected: ({ canyonName }, reason) =>
    toast(currentWords().t("outbox.refusedToast", { name: canyonName, reason }), "error"),
  onPostponed({ revision, withdrawn }, error) {
    const { t } = currentWords();
    if (error instanceof Refused && error.status === 401) return toast(t("outbox.expired"), "error");
    if (!(revision in useSendFailures.getState()))
      toast(t(withdrawn ? "outbox.deleteLater" : "outbox.sendLater"));
    useSendFailures.setState({ [revision]: error });
  },
};

let retry: ReturnType<typeof setTimeout> | undefined;
let delayMs = FIRST_RETRY_MS;

async function sendAndRetry(): Promise<void> {
  // A disk that fails here has lost nothing, and the next round tries again.
  await sendWaiting(hooks).catch(() => {});
  await removeUnusedPhotos().catch(() => {});
  clearTimeout(retry);
  if (sendable().length === 0) return;
  // One bar of signal comes and goes with no event, so waiting for one is not enough.
  retry = setTimeout(sendAndRetry, delayMs);
  delayMs = Math.min(2 * delayMs, SLOWEST_RETRY_MS);
}

export function sendNow(): Promise<void> {
  delayMs = FIRST_RETRY_MS;
  return sendAndRetry();
}

/** A queue that waits for a sign-in would otherwise be forgotten. */
function remind(): void {
  const isPaused = !session.get().token && Object.values(outbox.read()).some(({ withdrawn }) => !withdrawn);
  if (isPaused) toast(currentWords().t("outbox.reminder"), "error");
}

/** Sends what waits whenever it may get through, whichever screen is open. Returns the way to stop. */
export function startOutbox(): () => void {
  const stops = [
    onWake(sendNow),
    session.use.subscribe((now, before) => now.token !== before.token && sendNow()),
    outbox.use.subscribe((now, before) => {
      const hasNews = Object.values(now).some(({ id, revision, author, rejection }) => {
        const was = before[id];
        return was?.revision !== revision || was.author?.id !== author?.id || (was.rejection && !rejection);
      });
      const gone = Object.values(before).filter(({ id }) => !now[id]);
      // Here and not in the hooks, because another tab may be the one that sent it.
      for (const { canyonId } of gone) reportsChanged(canyonId);
      if (hasNews) void sendNow();
      else if (gone.length > 0) removeUnusedPhotos().catch(() => {});
    }),
    () => clearTimeout(retry),
  ];
  remind();
  void sendNow();
  return () => {
    for (const stop of stops) stop();
  };
}
