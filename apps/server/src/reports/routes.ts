import { randomUUID } from "node:crypto";
import {
  API_VERSION,
  doneReplySchema,
  idSchema,
  type Report,
  type ReportInput,
  reportInputSchema,
  reportReplySchema,
  reportUpdateSchema,
} from "@canyon-topo/core";
import { eq } from "drizzle-orm";
import * as z from "zod";
import { findCanyonState, visible } from "../canyons/read";
import { canyonParams } from "../canyons/routes";
import type { Queries } from "../db/engine";
import { only } from "../db/only";
import { reports } from "../db/schema";
import { refuse } from "../http/refusal";
import { DOCUMENT_BYTES } from "../http/validation";
import type { Api, Services } from "../services";
import { reencodePhotos } from "./images";
import { findPhoto } from "./photos";
import { findReport, readReports, visibleReport } from "./read";
import { createReport, deleteReport, type ReportContent, updateReport } from "./save";

const reportParams = canyonParams.extend({ reportId: idSchema });

export function reportRoutes(app: Api, { db, sessions, now }: Services): void {
  app.post(
    "/canyons/:id/reports",
    {
      bodyLimit: DOCUMENT_BYTES,
      config: { access: "contributor" },
      schema: {
        summary: "Post a report",
        params: canyonParams,
        body: reportInputSchema,
        response: { 200: reportReplySchema },
      },
    },
    async ({ params, caller, body: { id = randomUUID(), ...sent } }) => {
      const content = await contentOf(sent);
      return db.write(async (tx) => {
        await createReport(tx, { id, canyonId: params.id, author: caller, at: now() }, content);
        return replyWith(tx, id);
      });
    },
  );

  app.put(
    "/canyons/:id/reports/:reportId",
    {
      bodyLimit: DOCUMENT_BYTES,
      config: { access: "contributor" },
      schema: {
        summary: "Edit my report",
        params: reportParams,
        body: reportUpdateSchema,
        response: { 200: reportReplySchema },
      },
    },
    async ({ params: { id: canyonId, reportId: id }, caller, body }) => {
      const content = await contentOf(body);
      return db.write(async (tx) => {
        await updateReport(tx, { id, canyonId, author: caller, at: now() }, content);
        return replyWith(tx, id);
      });
    },
  );

  app.delete(
    "/canyons/:id/reports/:reportId",
    {
      config: { access: "contributor" },
      schema: { summary: "Delete my report", params: reportParams, response: { 200: doneReplySchema } },
    },
    async ({ params: { id: canyonId, reportId: id }, caller }) => {
      await db.write((tx) => deleteReport(tx, { id, canyonId, author: caller, at: now() }));
      return { version: API_VERSION };
    },
  );

  app.get(
    "/canyons/:id/reports/:reportId/photos/:photoId",
    {
      schema: {
        summary: "A report's photo",
        params: reportParams.extend({ photoId: idSchema }),
        querystring: z.object({ size: z.enum(["full", "thumbnail"]).default("full") }),
        response: { 200: { content: { "image/jpeg": { schema: z.unknown() } } } },
      },
    },
    async (request, reply) => {
      const { params, query } = request;
      const viewer = await sessions.viewerOf(request);
      const found = await findReport(db.read, params.reportId);
      const report = visibleReport(found?.canyonId === params.id ? found : undefined, viewer);
      if (report.authorId !== viewer?.id) visible(await findCanyonState(db.read, params.id), viewer);
      const photo = await findPhoto(db.read, params, query.size);
      if (!photo) throw refuse("not_found", "posting.photo.notFound");
      reply.type("image/jpeg");
      return photo;
    },
  );
}

async function contentOf({ photos, ...observation }: Omit<ReportInput, "id">): Promise<ReportContent> {
  return { observation, photos: photos && (await reencodePhotos(photos)) };
}

async function replyWith(tx: Queries, id: string): Promise<Report & { version: number }> {
  return { version: API_VERSION, ...only(await readReports(tx, { where: eq(reports.id, id) })) };
}
