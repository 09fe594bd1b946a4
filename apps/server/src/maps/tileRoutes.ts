import { ARCHIVE_KINDS, type ArchiveKind, tileSourcesSchema } from "@canyon-topo/core";
import * as z from "zod";
import { RATE_LIMITS } from "../http/rateLimits";
import type { Api } from "../services";
import type { Maps } from "./maps";

const index = z.coerce.number().int().min(0);
const tileParams = z.object({ kind: z.enum(ARCHIVE_KINDS), z: index, x: index, y: index });

const HEADERS: Record<ArchiveKind, Record<string, string>> = {
  vector: { "content-type": "application/vnd.mapbox-vector-tile", "content-encoding": "gzip" },
  terrain: { "content-type": "image/webp" },
};

export function tileRoutes(app: Api, { sets, tiles, describe }: Maps): void {
  app.get(
    "/tiles",
    { schema: { summary: "The tile sets on offer", response: { 200: tileSourcesSchema } } },
    describe,
  );

  app.get(
    "/tiles/:kind/:z/:x/:y",
    {
      compress: false,
      config: { rateLimit: RATE_LIMITS.tile },
      schema: {
        summary: "A gzipped vector tile or a terrarium WebP; 204 where there is none",
        params: tileParams,
      },
    },
    async ({ params: { kind, ...address } }, reply) => {
      const set = sets.find((candidate) => candidate.kind === kind);
      const onEarth = Math.max(address.x, address.y) < 2 ** address.z;
      const tile = set && onEarth ? await tiles.latest(set, address) : null;
      // A gap is remembered only briefly, because the operator may widen the extract.
      if (!tile?.data.length) return reply.code(204).header("cache-control", "public, max-age=300").send();
      return reply
        .headers(HEADERS[kind])
        .header("cache-control", "public, max-age=86400, stale-while-revalidate=604800")
        .send(tile.data);
    },
  );
}
