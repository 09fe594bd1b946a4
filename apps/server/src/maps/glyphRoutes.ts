import { notoGlyphFallback } from "smp-noto-glyphs";
import * as z from "zod";
import { RATE_LIMITS } from "../http/rateLimits";
import { refuse } from "../http/refusal";
import type { Api } from "../services";

const RANGES = new Set(Array.from({ length: 256 }, (_, at) => `${at * 256}-${at * 256 + 255}`));

export function glyphRoutes(app: Api): void {
  app.get(
    "/glyphs/:fontstack/:range.pbf",
    {
      config: { rateLimit: RATE_LIMITS.tile },
      schema: {
        summary: "Label glyphs in Noto Sans, whatever the font asked for; empty for a range that it lacks",
        params: z.object({ fontstack: z.string(), range: z.string() }),
      },
    },
    async ({ params: { fontstack, range } }, reply) => {
      if (!RANGES.has(range)) throw refuse("not_found", "http.notFound");
      const glyphs = notoGlyphFallback(fontstack, range);
      return reply.headers(Object.fromEntries(glyphs.headers)).send(Buffer.from(await glyphs.arrayBuffer()));
    },
  );
}
