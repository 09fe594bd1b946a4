import type { Language } from "@canyon-topo/core";

export type Dates = {
  /** A calendar date, YYYY-MM-DD: "3 Jan", with the year when it is not this one. */
  day(date: string): string;
  /** A day of any year, MM-DD. */
  monthDay(day: string): string;
  /** From 1 to 12. */
  month(month: number): string;
  /** An instant, in the device's time zone. */
  moment(instant: string | number): string;
  /** Its time of day alone. */
  time(instant: number): string;
  /** Its day of the week alone, shortened. */
  weekday(instant: number): string;
};

export const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

/** The calendar date where the device is, as YYYY-MM-DD. */
export function today(now = new Date()): string {
  return new Date(now.getTime() - now.getTimezoneOffset() * 60_000).toISOString().slice(0, 10);
}

export function createDates(language: Language): Dates {
  // Day before month in both languages, with the month named, so that no date is ambiguous.
  const locale = language === "en" ? "en-GB" : language;
  const formatter = (options: Intl.DateTimeFormatOptions): ((instant: number) => string) => {
    let format: Intl.DateTimeFormat | undefined;
    return (instant) => {
      format ??= new Intl.DateTimeFormat(locale, options);
      return format.format(instant);
    };
  };
  const dayAndMonth = { day: "numeric", month: "short" } as const;
  const time = { hour: "2-digit", minute: "2-digit" } as const;
  // Calendar dates are read and shown in UTC, so that no time zone shifts them.
  const day = formatter({ ...dayAndMonth, timeZone: "UTC" });
  const dayAndYear = formatter({ ...dayAndMonth, year: "numeric", timeZone: "UTC" });
  const month = formatter({ month: "short", timeZone: "UTC" });
  const moment = formatter({ ...dayAndMonth, ...time });
  const momentAndYear = formatter({ ...dayAndMonth, ...time, year: "numeric" });
  const isThisYear = (date: string): boolean => date.slice(0, 4) === today().slice(0, 4);
  return {
    day: (date) => (isThisYear(date) ? day : dayAndYear)(Date.parse(date)),
    monthDay: (monthDay) => day(Date.parse(`2000-${monthDay}`)),
    month: (number) => month(Date.UTC(2000, number - 1)),
    time: formatter(time),
    weekday: formatter({ weekday: "short" }),
    moment(instant) {
      const date = new Date(instant);
      return (isThisYear(today(date)) ? moment : momentAndYear)(date.getTime());
    },
  };
}
