import { type RouteErrorCode, routeQuerySchema, routeSchema } from "@canyon-topo/core";
import { RATE_LIMITS } from "../http/rateLimits";
import { Refusal } from "../http/refusal";
import { languageOf } from "../messages";
import type { Api, Services } from "../services";
import { findDrive, type NoDrive } from "./drive";
import { createEngine } from "./engine";
import { roadsDirOf } from "./graph";

const REFUSALS: Record<NoDrive, [status: number, code: RouteErrorCode]> = {
  noRoute: [422, "NoRoute"],
  noRoadNearby: [422, "NoRoadNearby"],
  noGraph: [503, "NoRoadData"],
  down: [503, "NoRoadData"],
};

export function drivingRoutes(app: Api, { config, now }: Services): void {
  const engine = createEngine({ roadsDir: roadsDirOf(config.dataDir), log: app.log, now });
  app.addHook("onClose", engine.close);

  app.get(
    "/route",
    {
      config: { rateLimit: RATE_LIMITS.route },
      schema: {
        summary: "A drive between two positions, with its steps",
        querystring: routeQuerySchema,
        response: { 200: routeSchema },
      },
    },
    async (request, reply) => {
      const { from, to, lang = languageOf(request) } = request.query;
      const drive = await findDrive(engine, { from, to, language: lang });
      if (typeof drive === "string") throw new Refusal(...REFUSALS[drive], [{ key: `routing.${drive}` }]);
      // It says where a person is.
      reply.header("cache-control", "private, no-cache");
      return drive;
    },
  );
}
