import { stepM } from "@canyon-topo/core";
import { surerFix } from "@canyon-topo/core/navigation";
import { stopLockedFixes } from "@/platform/lockedFixes";
import { type Fix, watchPosition } from "@/platform/position";
import { driveGuide } from "./driveGuide";
import { type Guide, NO_GUIDANCE, type Show, useGuidance } from "./guidanceState";
import { goalOf, LEGS, trackOf } from "./legs";
import { changeOuting, navigation, type Outing, outingGuides, recentOuting } from "./outing";
import { walkGuide } from "./walkGuide";

const SAVE_EVERY_M = 25;
const SAVE_EVERY_MS = 60_000;
/** Older than the latest fix by more than this, a fix is no repeat: the device's clock was set back. */
const REPEAT_WITHIN_MS = 60_000;

let active: { key: string; guide: Promise<Guide | null> } | null = null;

/** Changes whenever guidance must start afresh. */
export const legKey = ({ guideId, leg }: Outing): string => `${guideId} ${leg}`;

async function makeGuide({ guideId, leg, alongM }: Outing, show: Show): Promise<Guide | null> {
  const canyon = await outingGuides.read(guideId);
  // The descent has no alarm: the GPS is poor in a gorge, and the way is not in doubt.
  if (!canyon || LEGS[leg].by === "rope") return null;
  const [track, goal] = [trackOf(canyon, leg), goalOf(canyon, leg)];
  if (track) return walkGuide(track, alongM, show);
  return goal && LEGS[leg].by === "car" ? driveGuide(goal, show) : null;
}

/** Made from what is stored, since the system may have restarted the app with no screen. */
function currentGuide(): Promise<Guide | null> {
  const { outing } = navigation.get();
  if (!outing?.running) return Promise.resolve(null);
  if (active?.key === legKey(outing)) return active.guide;
  useGuidance.setState({ ...NO_GUIDANCE, fix: useGuidance.getState().fix });
  const started: NonNullable<typeof active> = {
    key: legKey(outing),
    // A route that arrives after its leg has ended is not shown.
    guide: makeGuide(outing, (changes) => void (active === started && useGuidance.setState(changes))),
  };
  active = started;
  return started.guide;
}

// A pause must not count as time off the track, nor its last fix as the present position.
navigation.use.subscribe(({ outing }) => {
  if (outing?.running) return;
  active = null;
  useGuidance.setState(NO_GUIDANCE);
});

function save({ lat, lng, accuracyM, time }: Fix): void {
  const last = navigation.get().outing?.lastFix;
  const lastFix = surerFix(last ?? null, { lat, lng, accuracyM, time });
  if (lastFix === last) return;
  if (last && time - last.time < SAVE_EVERY_MS && stepM(last, lastFix) < SAVE_EVERY_M) return;
  try {
    changeOuting({ lastFix, alongM: useGuidance.getState().walking?.walk.progress.alongM ?? 0 });
  } catch {
    // A full disk must not stop the alarm.
  }
}

let heard: { guide: Guide | null; time: number } | null = null;

function hear(guide: Guide | null, fix: Fix, time: number): void {
  // While the app is in front, a phone gives each fix twice: to the screen and to the locked-screen task.
  const ageMs = heard?.guide === guide ? heard.time - fix.time : -1;
  if (ageMs >= 0 && ageMs < REPEAT_WITHIN_MS && useGuidance.getState().fix) return;
  heard = { guide, time: fix.time };
  useGuidance.setState({ fix });
  guide?.onFix({ ...fix, time });
  save(fix);
}

/** Fixes from the system, often several at once, each counted at its own time. */
export async function hearLockedFixes(fixes: Fix[]): Promise<void> {
  if (!recentOuting()?.running) return stopLockedFixes();
  const guide = await currentGuide();
  for (const fix of fixes) hear(guide, fix, fix.time);
}

/** Feeds the present leg with the position and the clock, until the function that it returns is called. */
export function guideLeg(): () => void {
  void currentGuide();
  // Timed as they come, so that fixes and ticks share one clock whatever the GPS's says.
  const stopFixes = watchPosition((fix) => void currentGuide().then((guide) => hear(guide, fix, Date.now())));
  const clock = setInterval(() => void currentGuide().then((guide) => guide?.onTick(Date.now())), 1000);
  return () => {
    stopFixes();
    clearInterval(clock);
  };
}

export async function askForRoute(): Promise<void> {
  (await currentGuide())?.askAgain?.();
}
