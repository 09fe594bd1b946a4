import { API_VERSION, type LatLng, type Rain, rainReplySchema } from "@canyon-topo/core";
import { eq, sql } from "drizzle-orm";
import { findCanyonState, visible } from "../canyons/read";
import { canyonParams } from "../canyons/routes";
import { canyons } from "../db/schema";
import { Refusal } from "../http/refusal";
import type { Api, Services } from "../services";
import { fetchRain } from "./openMeteo";
import { createRainCache } from "./rainCache";

const SOURCE_TIMEOUT_MS = 5000;
const RETRY_AFTER_S = 60;

/** The place is a canyon's, never the caller's choice, so the allowance cannot be spent on anywhere else. */
export function weatherRoutes(app: Api, { config: { weatherUrl }, db, sessions, now }: Services): void {
  const rainAt =
    weatherUrl &&
    createRainCache({
      fetchAt: (place) => fetchRain(weatherUrl, place, now(), AbortSignal.timeout(SOURCE_TIMEOUT_MS)),
      now,
      warn: (error) => app.log.warn({ err: error }, "weather failed"),
    });

  async function rainOf(canyonId: string): Promise<Rain | null> {
    if (!rainAt) return null;
    const [canyon] = await db.read
      .select({ start: sql<LatLng | null>`${canyons.guide} -> 'start'` })
      .from(canyons)
      .where(eq(canyons.id, canyonId));
    if (!canyon?.start) return null;
    const rain = await rainAt(canyon.start);
    if (!rain) throw new Refusal(503, "unavailable", [{ key: "weather.down" }], RETRY_AFTER_S);
    return rain;
  }

  app.get(
    "/canyons/:id/rain",
    {
      schema: {
        summary: "Hourly rain at a canyon's start, past and forecast",
        params: canyonParams,
        response: { 200: rainReplySchema },
      },
    },
    async (request) => {
      const { id } = visible(
        await findCanyonState(db.read, request.params.id),
        await sessions.viewerOf(request),
      );
      return { version: API_VERSION, rain: await rainOf(id) };
    },
  );
}
