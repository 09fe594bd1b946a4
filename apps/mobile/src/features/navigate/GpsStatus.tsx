import { isWeak } from "@canyon-topo/core/navigation";
import type { ReactElement } from "react";
import { useWords } from "@/i18n/words";
import { Muted } from "@/ui/layout";
import { Tag } from "@/ui/Tag";
import { describeAccuracy, describeAge, useNow } from "./fixAge";
import { useGuidance } from "./guidanceState";

export function GpsStatus(): ReactElement {
  const words = useWords();
  const now = useNow();
  const fix = useGuidance((state) => state.fix);
  const isDoubtful = useGuidance(({ walking }) => walking?.walk.offTrack.weak) ?? (fix && isWeak(fix, now));
  const reading = fix && `${describeAccuracy(fix, words)} · ${describeAge(fix.time, now, words)}`;
  if (isDoubtful)
    return <Tag tone="caution" label={[words.t("navigate.gps.weak"), reading].filter(Boolean).join(" ")} />;
  return <Muted small>{reading ? `GPS ${reading}` : words.t("navigate.gps.none")}</Muted>;
}
