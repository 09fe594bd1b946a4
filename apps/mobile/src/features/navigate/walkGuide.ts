import type { Track } from "@canyon-topo/core";
import { createTrail, reduceWalk, startWalk, type Walk, type WalkEvent } from "@canyon-topo/core/navigation";
import { currentWords, type Words } from "@/i18n/words";
import { soundAlarm } from "@/platform/alarm";
import { type Guide, ignoreMute, type Show, say, useGuidance } from "./guidanceState";
import { describeLine, straightLineRouter } from "./router";

const ALARM_EVERY_MS = 30_000;
/** The way back is spoken once the beeps are over. */
const ALARM_LASTS_MS = 2000;

/** "Track is 64 m to the south". */
export function describeWayBack({ from, to }: NonNullable<Walk["wayBack"]>, words: Words): string {
  return words.t("navigate.walk.trackIs", {
    way: describeLine(straightLineRouter.route(from, to.point), words),
  });
}

export function walkGuide(track: Track, alongM: number, show: Show): Guide {
  const trail = createTrail(track);
  let walk = startWalk(alongM);
  let alarm: { time: number; spoken: boolean } | null = null;
  show({ walking: { trail, walk } });

  // Timed by the events themselves, because Android stops timers while the screen is locked.
  function warn(time: number): void {
    if (!walk.wayBack || walk.offTrack.nearSince !== null || useGuidance.getState().silenced) return;
    if (!alarm || time - alarm.time >= ALARM_EVERY_MS) {
      alarm = { time, spoken: false };
      soundAlarm().catch(ignoreMute);
    } else if (!alarm.spoken && time - alarm.time >= ALARM_LASTS_MS) {
      alarm.spoken = true;
      const words = currentWords();
      say(`${words.t("navigate.walk.offTrack")}. ${describeWayBack(walk.wayBack, words)}`);
    }
  }

  function advance(event: WalkEvent, time: number): void {
    const before = walk;
    walk = reduceWalk(trail, before, event);
    const { t } = currentWords();
    if (walk.arrived && !before.arrived) say(t("navigate.walk.endOfTrack"));
    else if (before.offTrack.warning && !walk.offTrack.warning) say(t("navigate.walk.backOnTrack"));
    if (walk.offTrack.warning) warn(time);
    else alarm = null;
    show({ walking: { trail, walk }, ...(!walk.offTrack.warning && { silenced: false }) });
  }

  return {
    onFix: (fix) => advance({ type: "fix", fix }, fix.time),
    onTick: (time) => advance({ type: "tick", time }, time),
  };
}
