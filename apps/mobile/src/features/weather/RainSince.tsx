import type { Canyon } from "@canyon-topo/core";
import { heavyRainSince } from "@canyon-topo/core/weather";
import { mdiWeatherPouring } from "@mdi/js";
import { type ReactElement, useMemo } from "react";
import { useWords } from "@/i18n/words";
import { Tag } from "@/ui/Tag";
import { useRain } from "./useRain";

/** Says that the water may no longer be as a report saw it. */
export function RainSince({ canyon, visitDate }: { canyon: Canyon; visitDate: string }): ReactElement | null {
  const { t } = useWords();
  const rain = useRain(canyon.id);
  const lng = canyon.start?.lng;
  const fell = useMemo(
    () => rain && lng !== undefined && heavyRainSince(rain, visitDate, lng),
    [rain, visitDate, lng],
  );
  return fell ? <Tag tone="caution" icon={mdiWeatherPouring} label={t("weather.since")} /> : null;
}
