import type { Canyon } from "./schema";

export type AccessToday =
  | { state: Canyon["access"] }
  /** `until` is the last closed day, as MM-DD. */
  | { state: "closedPeriod"; until: string };

/** Whether the canyon may be entered on a calendar date. A closed period may run over the new year. */
export function accessOn(
  { access, closedPeriod }: Pick<Canyon, "access" | "closedPeriod">,
  date: string,
): AccessToday {
  if (access === "closed" || !closedPeriod) return { state: access };
  const day = date.slice(5);
  const { from, to } = closedPeriod;
  const closed = from <= to ? day >= from && day <= to : day >= from || day <= to;
  return closed ? { state: "closedPeriod", until: to } : { state: access };
}

/** Months as runs of neighbours, first and last: [11, 12, 1, 6] gives [[6, 6], [11, 1]]. */
export function monthRuns(months: readonly number[]): [number, number][] {
  const chosen = new Set(months);
  if (chosen.size === 12) return [[1, 12]];
  const after = (month: number): number => (month % 12) + 1;
  const before = (month: number): number => ((month + 10) % 12) + 1;
  return [...chosen]
    .filter((month) => !chosen.has(before(month)))
    .sort((a, b) => a - b)
    .map((first) => {
      let last = first;
      while (chosen.has(after(last))) last = after(last);
      return [first, last];
    });
}
