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
import type { Viewer } from "../accounts/users";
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
import { createReport, deleteReport, discardReport, type ReportContent, updateReport } from "./save";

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

  app.get(
    "/canyons/:id/reports/:reportId",
    {
      schema: {
        summary: "A report, with the version to edit it at",
        params: reportParams,
        response: { 200: reportReplySchema },
      },
    },
    async (request) => {
      const { params } = request;
      // Before the report, so that it is never older than it says.
      const canyon = await findCanyonState(db.read, params.id);
      await checkVisible(db.read, params, await sessions.viewerOf(request));
      const [report] = await readReports(db.read, { where: eq(reports.id, params.reportId) });
      // It was deleted since the check.
      if (!report) throw refuse("gone", "posting.deleted");
      return { ...report, version: canyon?.revision ?? 0 };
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
        querystring: z.object({ version: z.coerce.number().int().nonnegative().optional() }),
        body: reportUpdateSchema,
        response: { 200: reportReplySchema },
      },
    },
    async ({ params: { id: canyonId, reportId: id }, query, caller, body }) => {
      const content = await contentOf(body);
      return db.write(async (tx) => {
        await updateReport(tx, { id, canyonId, author: caller, at: now() }, content, query.version);
        return replyWith(tx, id);
      });
    },
  );

  app.delete(
    "/canyons/:id/reports/:reportId",
    {
      config: { access: "contributor" },
      schema: {
        summary: "Delete my report",
        params: reportParams,
        querystring: z.object({ forestall: z.stringbool().optional() }),
        response: { 200: doneReplySchema },
      },
    },
    async ({ params: { id: canyonId, reportId: id }, query, caller }) => {
      const remove = query.forestall ? discardReport : deleteReport;
      await db.write((tx) => remove(tx, { id, canyonId, author: caller, at: now() }));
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
      await checkVisible(db.read, params, await sessions.viewerOf(request));
      const photo = await findPhoto(db.read, params, query.size);
      if (!photo) throw refuse("not_found", "posting.photo.notFound");
      reply.type("image/jpeg");
      return photo;
    },
  );
}

async function checkVisible(
  db: Queries,
  { id, reportId }: z.infer<typeof reportParams>,
  viewer: Viewer,
): Promise<void> {
  const found = await findReport(db, reportId);
  const report = visibleReport(found?.canyonId === id ? found : undefined, viewer);
  if (report.authorId !== viewer?.id) visible(await findCanyonState(db, id), viewer);
}

async function contentOf({ photos, ...observation }: Omit<ReportInput, "id">): Promise<ReportContent> {
  return { observation, photos: photos && (await reencodePhotos(photos)) };
}

async function replyWith(tx: Queries, id: string): Promise<Report & { version: number }> {
  return { version: API_VERSION, ...only(await readReports(tx, { where: eq(reports.id, id) })) };
}
