import {
  type Bbox,
  type Canyon,
  canyonBbox,
  doneReplySchema,
  PACKAGE_MARGIN_M,
  packageFileSchema,
  packageManifestSchema,
} from "@canyon-topo/core";
import send from "@fastify/send";
import { findCanyonState, readCanyon, visible } from "../canyons/read";
import { canyonParams } from "../canyons/routes";
import { RATE_LIMITS } from "../http/rateLimits";
import { brokenRules, Refusal, refuse } from "../http/refusal";
import type { Api, Services } from "../services";
import { archiveName } from "./cutting/cut";
import type { Maps } from "./maps";

/** Long enough that a quick cut needs no second request. */
const WAIT_FOR_MANIFEST_MS = 1000;
/** A download gives up after 10 s without a byte. */
const WAIT_FOR_FILE_MS = 8000;
const RETRY_AFTER_S = 1;

function areaOf(canyon: Canyon): Bbox {
  const bbox = canyonBbox(canyon, PACKAGE_MARGIN_M);
  if (!bbox) throw brokenRules([{ key: "mapping.noArea" }]);
  return bbox;
}

export function packageRoutes(
  app: Api,
  { packages, archives }: Maps,
  { db, sessions, events }: Services,
): void {
  events.on("canyonSaved", (canyon) => {
    if (canyon.status === "published") packages.prepare(areaOf(canyon));
  });

  app.get(
    "/canyons/:id/package",
    {
      config: { rateLimit: RATE_LIMITS.package },
      schema: {
        summary: "A canyon's map archives; 202 while they are being cut",
        params: canyonParams,
        response: { 200: packageManifestSchema, 202: doneReplySchema },
      },
    },
    async (request, reply) => {
      const canyon = await readCanyon(db.read, request.params.id, await sessions.viewerOf(request));
      const { id, version } = canyon;
      const bbox = areaOf(canyon);
      const cut = await packages.ask(bbox, WAIT_FOR_MANIFEST_MS);
      if (!cut) {
        return reply
          .code(202)
          .headers({ "retry-after": RETRY_AFTER_S, "cache-control": "no-store" })
          .send({ version });
      }
      return {
        version,
        bbox,
        sizeBytes: cut.files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
        files: cut.files.map((file) => ({
          ...file,
          url: `/canyons/${id}/package/${archiveName(file.sha256)}`,
        })),
        reducedDetail: cut.reducedDetail,
        partlyCovered: cut.partlyCovered,
      };
    },
  );

  app.get(
    "/canyons/:id/package/:sha256.pmtiles",
    {
      compress: false,
      config: { rateLimit: RATE_LIMITS.package },
      schema: {
        summary: "One map archive, whole or by range",
        params: canyonParams.extend({ sha256: packageFileSchema.shape.sha256 }),
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      const viewer = await sessions.viewerOf(request);
      const canyon = visible(await findCanyonState(db.read, id), viewer);
      const name = archiveName(request.params.sha256);
      const cutAgain = async (): Promise<unknown> =>
        packages.ask(areaOf(await readCanyon(db.read, id, viewer)), WAIT_FOR_FILE_MS);
      // Another server may have given out this address. Cutting the same area here gives the same file.
      if (!(await archives.has(name)) && !(await cutAgain())) {
        throw new Refusal(503, "unavailable", [{ key: "mapping.cutting" }], RETRY_AFTER_S);
      }
      const etag = `"${request.params.sha256}"`;
      if (request.headers["if-none-match"]?.includes(etag))
        return reply.code(304).header("etag", etag).send();
      // The name is the content, so no precondition can fail, and a file's own dates differ between servers.
      const headers = { range: request.headers.range };
      const file = await send({ method: "GET", headers } as typeof request.raw, name, {
        root: archives.folder,
      });
      if (file.statusCode === 404) throw refuse("not_found", "mapping.fileOutdated");
      if (file.statusCode === 416) reply.header("content-range", file.headers["Content-Range"]);
      if (file.type === "error") throw Object.assign(file.metadata.error, { statusCode: file.statusCode });
      return reply
        .code(file.statusCode)
        .headers(file.headers)
        .removeHeader("last-modified")
        .headers({
          etag,
          "content-type": "application/vnd.pmtiles",
          "cache-control": `${canyon.status === "published" ? "public" : "private"}, max-age=31536000, immutable`,
        })
        .send(file.stream);
    },
  );
}
