import { setImmediate as nextTurn } from "node:timers/promises";
import { segmentSchema, trackReplySchema } from "@canyon-topo/core";
import { gpxFileName, readGpxTrackInSteps, writeGpx } from "@canyon-topo/core/gpx";
import type { FastifyReply } from "fastify";
import * as z from "zod";
import { only } from "../db/only";
import { brokenRules, refuse } from "../http/refusal";
import { translatorFor } from "../messages";
import type { Api, Services } from "../services";
import { MEGABYTE } from "../units";
import { editable, findCanyonState, readCanyon } from "./read";
import { canyonParams } from "./routes";
import { replaceTrack } from "./save";

const GPX_TYPE = "application/gpx+xml";
const gpxReply = { 200: { content: { [GPX_TYPE]: { schema: z.string() } } } };
const segmentField = { segment: segmentSchema };

export async function gpxRoutes(app: Api, { db, sessions, events, now }: Services): Promise<void> {
  await app.register(async (scope: Api) => {
    scope.addContentTypeParser(GPX_TYPE, { parseAs: "buffer" }, async (_: unknown, file: Buffer) => file);
    scope.post(
      "/canyons/:id/tracks",
      {
        config: { access: "contributor" },
        bodyLimit: 25 * MEGABYTE,
        // Clients label a .gpx file with anything or nothing.
        onRequest: async ({ headers }) => {
          headers["content-type"] = GPX_TYPE;
        },
        schema: {
          summary: "Replace one leg's track with a GPX file, sent as the body",
          params: canyonParams,
          querystring: z.object(segmentField),
          response: { 200: trackReplySchema },
        },
      },
      async ({ params: { id }, query: { segment }, caller, body }) => {
        editable(await findCanyonState(db.read, id), caller);
        const file = await readGpxTrackInSteps(body as Buffer, { onProgress: () => nextTurn() });
        if (!file.ok) throw brokenRules([file.message]);
        const track = { segment, points: file.points, breaks: file.breaks };
        const canyon = await db.write((tx) => replaceTrack(tx, { id, editor: caller, at: now() }, track));
        events.emit("canyonSaved", canyon);
        return { ...only(canyon.tracks.filter((leg) => leg.segment === segment)), version: canyon.version };
      },
    );
  });

  app.get(
    "/canyons/:id/tracks/:segment.gpx",
    { schema: { summary: "One leg as GPX", params: canyonParams.extend(segmentField), response: gpxReply } },
    async (request, reply) => {
      const { id, segment } = request.params;
      const { name, tracks } = await readCanyon(db.read, id, await sessions.viewerOf(request));
      const leg = tracks.filter((track) => track.segment === segment);
      if (leg.length === 0) throw refuse("not_found", "guide.noTrack");
      offerAs(reply, gpxFileName(name, segment));
      return writeGpx({ name, tracks: leg }, translatorFor(request));
    },
  );

  app.get(
    "/canyons/:id/outing.gpx",
    { schema: { summary: "All legs and waypoints as GPX", params: canyonParams, response: gpxReply } },
    async (request, reply) => {
      const canyon = await readCanyon(db.read, request.params.id, await sessions.viewerOf(request));
      offerAs(reply, gpxFileName(canyon.name));
      return writeGpx(canyon, translatorFor(request));
    },
  );
}

function offerAs(reply: FastifyReply, fileName: string): void {
  reply
    .type(`${GPX_TYPE}; charset=utf-8`)
    .header("content-disposition", `attachment; filename="${fileName}"`)
    .header("vary", "accept-language");
}
