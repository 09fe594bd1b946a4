import type { LatLng, Rain } from "@canyon-topo/core";
import * as z from "zod";

const HOUR_S = 3600;
/** Fourteen days in all, the most that counts as one call. The surplus serves "rain since" and saved copies. */
const [PAST_DAYS, FORECAST_DAYS] = [8, 6];
/** In the WMO's numbering. */
const FIRST_THUNDERSTORM_CODE = 95;

const replySchema = z.object({
  hourly: z.object({
    time: z.array(z.int().multipleOf(HOUR_S)).min(1),
    precipitation: z.array(z.number().nonnegative().nullable().catch(null)),
    weather_code: z.array(z.number().nullable()),
  }),
});

/** Rejects on a refusal, on a reply in another shape, and when `signal` aborts. */
export async function fetchRain(
  source: string,
  { lat, lng }: LatLng,
  fetchedAt: Date,
  signal: AbortSignal,
): Promise<Rain> {
  // The operator's own parameters, such as a key or a model, stay, but not those that change what figures mean.
  const url = new URL(source);
  const query = {
    latitude: lat,
    longitude: lng,
    hourly: "precipitation,weather_code",
    past_days: PAST_DAYS,
    forecast_days: FORECAST_DAYS,
    precipitation_unit: "mm",
    timeformat: "unixtime",
    timezone: "GMT",
  };
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, String(value));

  const response = await fetch(url, { signal });
  const body = await response.text();
  if (!response.ok) throw new Error(`The weather source answered ${response.status}: ${body.slice(0, 200)}`);
  const { time, precipitation, weather_code: codes } = replySchema.parse(JSON.parse(body)).hourly;

  const first = Math.min(...time);
  const rows = new Map(time.map((stamp, row) => [(stamp - first) / HOUR_S, row]));
  const hours = Array.from({ length: (PAST_DAYS + FORECAST_DAYS) * 24 }, (_, hour) => rows.get(hour) ?? -1);
  return {
    fetchedAt: fetchedAt.toISOString(),
    // Each value is stamped with the end of its hour.
    from: new Date((first - HOUR_S) * 1000).toISOString(),
    mm: hours.map((row) => precipitation[row] ?? null),
    thunder: hours.flatMap((row, hour) => ((codes[row] ?? 0) >= FIRST_THUNDERSTORM_CODE ? hour : [])),
  };
}
