import { type Canyon, formatDuration, PLACES } from "@canyon-topo/core";
import type { Words } from "@/i18n/words";
import { nameWithRegion, placeLines } from "./share";

export type TripPlan = {
  startsAt: number;
  /** From setting out to when rescue should be called. */
  allowedMin: number;
  party: number;
  cars: string;
};

export const STEP_MIN = 30;
const SPARE_MIN = 120;
const UNKNOWN_DAY_MIN = 480;

const roundedUp = (minutes: number): number => Math.ceil(minutes / STEP_MIN) * STEP_MIN;

export function firstPlan({ totalMin }: Canyon, now: number): TripPlan {
  return {
    startsAt: roundedUp(now / 60_000) * 60_000,
    allowedMin: totalMin === null ? UNKNOWN_DAY_MIN : roundedUp(totalMin + SPARE_MIN),
    party: 2,
    cars: "",
  };
}

export const deadlineOf = ({ startsAt, allowedMin }: TripPlan): number => startsAt + allowedMin * 60_000;

/** Whoever gets the plan may be at home, in another time zone. */
function zoneAt(time: number): string {
  const minutesEast = -new Date(time).getTimezoneOffset();
  return `UTC${minutesEast < 0 ? "-" : "+"}${formatDuration(Math.abs(minutesEast))}`;
}

export function tripPlanMessage(canyon: Canyon, plan: TripPlan, words: Words): string {
  const { t, dates } = words;
  const deadline = deadlineOf(plan);
  const places = canyon.shuttle === false ? PLACES.filter((place) => place !== "arrivalParking") : PLACES;
  const cars = plan.cars.trim();
  return [
    t("emergency.plan.message.opening", {
      canyon: nameWithRegion(canyon),
      time: dates.moment(plan.startsAt),
    }),
    t("emergency.plan.message.deadline", { time: `${dates.moment(deadline)} (${zoneAt(deadline)})` }),
    t("emergency.line", { name: t("emergency.plan.party"), value: plan.party }),
    ...placeLines(canyon, places, words),
    ...(cars ? [t("emergency.line", { name: t("emergency.plan.cars"), value: cars })] : []),
  ].join("\n");
}
