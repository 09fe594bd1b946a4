import type { Rain } from "./schema";

export const HOUR_MS = 3_600_000;
/** On each side of now. */
export const OUTLOOK_HOURS = 72;
const PERIOD_HOURS = 6;

/** Either a downpour or a wet day is enough to change a canyon's flow. */
const HEAVY_RAIN = [
  { hours: 3, mm: 10 },
  { hours: 24, mm: 20 },
];

export type Spell = {
  from: number;
  /** Of the hours that are known. Null when none is, or when those are dry and others are missing. */
  mm: number | null;
  /** With hours missing, `mm` is only the least that it can be. */
  hasGaps: boolean;
  /** When its first thunderstorm begins. */
  thunderAt: number | null;
  /** It had not ended when the data was fetched. In an old copy, that includes hours now past. */
  isForecast: boolean;
};

export type Outlook = { past: Spell; next: Spell; periods: Spell[] };

function spellOf(rain: Rain, from: number, hours: number): Spell {
  const first = Math.round((from - Date.parse(rain.from)) / HOUR_MS);
  const known = Array.from({ length: hours }, (_, at) => rain.mm[first + at] ?? null).filter(
    (mm) => mm !== null,
  );
  // Rounded, so that ten hours of 0.1 make 1.
  const mm = Math.round(known.reduce((sum, hour) => sum + hour, 0) * 100) / 100;
  const hasGaps = known.length < hours;
  const storm = rain.thunder.find((hour) => hour >= first && hour < first + hours);
  return {
    from,
    mm: hasGaps && mm === 0 ? null : mm,
    hasGaps,
    thunderAt: storm === undefined ? null : from + (storm - first) * HOUR_MS,
    isForecast: from + hours * HOUR_MS > Date.parse(rain.fetchedAt),
  };
}

const startOfHour = (time: number): number => Math.floor(time / HOUR_MS) * HOUR_MS;

/** The hour in progress counts as to come. Null for a copy so old that it says nothing of these days. */
export function outlookOf(rain: Rain, now: number): Outlook | null {
  const from = startOfHour(now) - OUTLOOK_HOURS * HOUR_MS;
  if (from >= Date.parse(rain.from) + rain.mm.length * HOUR_MS) return null;
  return {
    past: spellOf(rain, from, OUTLOOK_HOURS),
    next: spellOf(rain, startOfHour(now), OUTLOOK_HOURS),
    periods: Array.from({ length: (2 * OUTLOOK_HOURS) / PERIOD_HOURS }, (_, at) =>
      spellOf(rain, from + at * PERIOD_HOURS * HOUR_MS, PERIOD_HOURS),
    ),
  };
}

/**
 * Whether heavy rain is known to have fallen since a visit. A report has no time of day, so the visit is taken
 * to be at noon by the sun at `lng`: that afternoon's storm counts. A forecast never does.
 */
export function heavyRainSince(rain: Rain, visitDate: string, lng: number): boolean {
  const visit = Date.parse(visitDate) + (12 - lng / 15) * HOUR_MS;
  const start = Math.max(startOfHour(visit), Date.parse(rain.from));
  const end = startOfHour(Date.parse(rain.fetchedAt));
  for (let from = start; from < end; from += HOUR_MS) {
    const left = (end - from) / HOUR_MS;
    if (HEAVY_RAIN.some(({ hours, mm }) => (spellOf(rain, from, Math.min(hours, left)).mm ?? 0) >= mm))
      return true;
  }
  return false;
}
