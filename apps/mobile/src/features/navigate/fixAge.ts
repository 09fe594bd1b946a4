import type { TimedFix } from "@canyon-topo/core/navigation";
import { useEffect, useState } from "react";
import type { Words } from "@/i18n/words";

/** The time, a second at a time. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const clock = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(clock);
  }, []);
  return now;
}

export function describeAge(time: number, now: number, { t, dates }: Words): string {
  const seconds = Math.max(0, Math.floor((now - time) / 1000));
  if (seconds < 60) return t("navigate.gps.secondsAgo", { seconds });
  return seconds < 3600
    ? t("navigate.gps.minutesAgo", { minutes: Math.floor(seconds / 60) })
    : dates.moment(time);
}

export function describeAccuracy({ accuracyM }: TimedFix, { t, measures }: Words): string {
  return accuracyM === null ? t("navigate.gps.unknownAccuracy") : `±${measures.distance(accuracyM)}`;
}
