import { HOUR_MS, type Outlook, type Spell } from "@canyon-topo/core/weather";
import type { Words } from "@/i18n/words";

export function amountOf({ mm, hasGaps }: Spell, { t, measures }: Words): string {
  if (mm === null) return t("common.unknown");
  return hasGaps ? t("weather.atLeast", { amount: measures.rain(mm) }) : measures.rain(mm);
}

export const dayAndTime = (instant: number, { dates }: Words): string =>
  `${dates.weekday(instant)} ${dates.time(instant)}`;

/** The chart in words: each period that is not plainly dry. */
export function spokenOutlook({ periods }: Outlook, words: Words): string {
  const { t } = words;
  const notable = periods.filter(({ mm, thunderAt }) => mm !== 0 || thunderAt !== null);
  if (notable.length === 0) return t("weather.spoken.dry");
  const sentences = notable.map((period) =>
    t(period.thunderAt === null ? "weather.spoken.period" : "weather.spoken.storm", {
      time: dayAndTime(period.from, words),
      amount: amountOf(period, words),
    }),
  );
  return [t("weather.spoken.intro"), ...sentences].join(" ");
}

/** Null while the copy is recent enough that its time says it all. */
export function ageWarning(fetchedAt: string, now: number, { t }: Words): string | null {
  const hours = Math.floor((now - Date.parse(fetchedAt)) / HOUR_MS);
  if (hours < 6) return null;
  return hours < 48
    ? t("weather.hoursOld", { hours })
    : t("weather.daysOld", { days: Math.floor(hours / 24) });
}
