import type { Message } from "../messages/translate";
import type { Report } from "./schema";

const OLD_REPORT_DAYS = 30;
/** How long a warning stays beside the latest report, and a water level stays in colour. */
const RECENT_DAYS = 7;

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

/** Whole days from a visit to today, both calendar dates. Negative for a visit in a time zone ahead. */
export function daysSince(visitDate: string, today: string): number {
  return (Date.parse(today) - Date.parse(visitDate)) / DAY_MS;
}

/** The form's rule: not after today, and not more than a year back. */
export function visitDateProblem(visitDate: string, today: string): Message | null {
  return problemBetween(visitDate, today, today);
}

/** The server's rule: it accepts whatever a form anywhere on Earth accepts at this instant. */
export function visitDateProblemOnEarth(visitDate: string, now: Date): Message | null {
  const todayAt = (offsetHours: number): string =>
    new Date(now.getTime() + offsetHours * HOUR_MS).toISOString().slice(0, 10);
  return problemBetween(visitDate, todayAt(-12), todayAt(14));
}

/** The earliest date that a form offers. A year before 29 February is 28 February. */
export function earliestVisitDate(today: string): string {
  return `${Number(today.slice(0, 4)) - 1}${today.slice(4).replace("-02-29", "-02-28")}`;
}

function problemBetween(visitDate: string, earliestToday: string, latestToday: string): Message | null {
  if (visitDate > latestToday) return { key: "report.visitDate.future" };
  if (visitDate < earliestVisitDate(earliestToday)) return { key: "report.visitDate.tooOld" };
  return null;
}

export function isOldReport(visitDate: string, today: string): boolean {
  return daysSince(visitDate, today) > OLD_REPORT_DAYS;
}

/** Time zones differ by up to 26 hours. A visit further ahead than that means that the device's clock is wrong. */
export function isAgeUnknown(visitDate: string, today: string): boolean {
  return daysSince(visitDate, today) < -2;
}

/** A water level is greyed once it is a week old, or may be. */
export function isWaterLevelStale(visitDate: string, today: string): boolean {
  return daysSince(visitDate, today) >= RECENT_DAYS || isAgeUnknown(visitDate, today);
}

/** A warning is shown through the seventh day after the visit, whatever was reported since. */
export function isRecentWarning(visitDate: string, today: string): boolean {
  return daysSince(visitDate, today) <= RECENT_DAYS;
}

export function warningKind({
  waterLevel,
  warning,
}: Pick<Report, "waterLevel" | "warning">): "dangerous_water" | "warning" | null {
  if (waterLevel === "dangerous") return "dangerous_water";
  return warning ? "warning" : null;
}

type Dated = Pick<Report, "visitDate" | "createdAt">;

/** Orders reports by visit date, then by posting time. */
export function newestFirst(a: Dated, b: Dated): number {
  return daysSince(a.visitDate, b.visitDate) || Date.parse(b.createdAt) - Date.parse(a.createdAt);
}
