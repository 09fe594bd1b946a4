import { plainTyping, refuse, type Typed } from "./typed";

const HOURS = "(?:h|hrs?|hours?|heures?)";
const MINUTES = "(?:m|mn|mins?|minutes?|')";

const MINUTES_ALONE = new RegExp(`^(\\d{1,6}) ?${MINUTES}?$`);
const CLOCK = new RegExp(`^(\\d{1,4}) ?: ?([0-5]\\d)(?::00)? ?${HOURS}?$`);
// "1h5" may be an hour and a half, so a single digit needs its unit.
const HOURS_AND_MINUTES = new RegExp(
  `^(\\d{1,4}) ?${HOURS}(?: ?(?:and |et )?([0-5]\\d|\\d(?= ?${MINUTES})) ?${MINUTES}?)?$`,
);
// "1.30 h" usually means 1h30, so only tenths and quarters count as decimals.
const DECIMAL_HOURS = new RegExp(`^(\\d{0,4}[.,](?:\\d|[27]5|00)) ?${HOURS}$`);
const TWO_READINGS = new RegExp(`^\\d+(?:[.,]\\d+ ?${HOURS}?| ?(?::|${HOURS}) ?\\d)$`);

/** A duration in whole minutes. A number alone is minutes. */
export function readMinutes(text: string): Typed<number> {
  const typed = plainTyping(text).replace(/([a-z])\.$/, "$1");
  const alone = MINUTES_ALONE.exec(typed);
  if (alone) return { ok: true, value: Number(alone[1]) };
  const [, hours, minutes = "0"] =
    CLOCK.exec(typed) ?? HOURS_AND_MINUTES.exec(typed) ?? DECIMAL_HOURS.exec(typed) ?? [];
  if (hours) return { ok: true, value: Math.round(Number(hours.replace(",", ".")) * 60) + Number(minutes) };
  return refuse(TWO_READINGS.test(typed) ? "entry.ambiguousTime" : "entry.time");
}
