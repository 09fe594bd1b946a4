import rateLimit from "@fastify/rate-limit";
import type { FastifyInstance } from "fastify";
import type { Config } from "../config";
import { MINUTE_MS } from "../units";
import { tooSoon } from "./refusal";

/**
 * For one network address on one route, sized for a club of fifty behind one router. A route takes one as
 * `config: { rateLimit }`. Any route that writes has `write` unless it names another.
 */
export const RATE_LIMITS = {
  signIn: { max: 200, timeWindow: 10 * MINUTE_MS },
  write: { max: 600, timeWindow: MINUTE_MS },
  export: { max: 60, timeWindow: 10 * MINUTE_MS },
  route: { max: 300, timeWindow: MINUTE_MS },
  package: { max: 3000, timeWindow: MINUTE_MS },
  tile: { max: 20_000, timeWindow: MINUTE_MS },
};

export async function useRateLimits(app: FastifyInstance, { dev }: Config): Promise<void> {
  if (dev) return;
  app.addHook("onRoute", (route) => {
    const isRead = [route.method].flat().every((method) => method === "GET" || method === "HEAD");
    if (!isRead) route.config = { rateLimit: RATE_LIMITS.write, ...route.config };
  });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_, { ttl }) =>
      tooSoon(ttl, { key: "http.rateLimited", values: { seconds: Math.ceil(ttl / 1000) } }),
  });
}
