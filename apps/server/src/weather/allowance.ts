import { DAY_MS } from "../units";

// Open-Meteo's free use allows 600 calls a minute, 5,000 an hour, 10,000 a day and 300,000 a month.
const CALLS_A_DAY = 9000;
export const BURST = 500;

/** A token bucket. Spends one call, unless that would leave fewer than `reserve`. */
export function createAllowance(now: () => Date): (reserve: number) => boolean {
  let calls = BURST;
  let countedAt = now().getTime();
  return (reserve) => {
    const time = now().getTime();
    calls = Math.min(BURST, calls + (Math.max(time - countedAt, 0) * CALLS_A_DAY) / DAY_MS);
    countedAt = time;
    if (calls - 1 < reserve) return false;
    calls -= 1;
    return true;
  };
}
