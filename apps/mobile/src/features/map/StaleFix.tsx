import { mdiCrosshairsQuestion } from "@mdi/js";
import { type ReactElement, useEffect, useState } from "react";
import { useWords } from "@/i18n/words";
import type { Fix } from "@/platform/position";
import { Tag } from "@/ui/Tag";

const STALE_MS = 120_000;

/** A gorge hides the satellites, and the last position must not pass for the present one. */
export function StaleFix({ fix: { time } }: { fix: Fix }): ReactElement | null {
  const { t, dates } = useWords();
  const [staleTime, setStaleTime] = useState<number | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setStaleTime(time), Math.max(0, time + STALE_MS - Date.now()));
    return () => clearTimeout(timer);
  }, [time]);
  if (staleTime !== time) return null;
  return (
    <Tag tone="caution" icon={mdiCrosshairsQuestion} label={t("map.fixAge", { time: dates.moment(time) })} />
  );
}
