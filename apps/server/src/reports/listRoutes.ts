import {
  idSchema,
  MAX_PAGE_SIZE,
  pageQuerySchema,
  placedReportListSchema,
  reportListSchema,
  reportUpdatesSchema,
} from "@canyon-topo/core";
import { and, eq, gt, inArray, type SQL, sql } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import * as z from "zod";
import { notBlockedBy } from "../accounts/blocks";
import { type CanyonState, findCanyonState, visible } from "../canyons/read";
import { canyonParams } from "../canyons/routes";
import { canyons, photos, reports } from "../db/schema";
import { pageOf, readCursor } from "../http/paging";
import type { Api, Services } from "../services";
import { warningsUnderReview } from "./conditions";
import { momentSchema, newestPage } from "./paging";
import { IS_PUBLISHED, lastPostedAt, readPlacedReports, readReports } from "./read";

/** What one viewer gets of a canyon's reports. */
type View = { canyon: CanyonState; shown: SQL | undefined; version: number };

export function reportListRoutes(app: Api, { db, sessions, catalogueHead }: Services): void {
  /** The version is read before the reports, so that a list is never older than it says. */
  async function viewOf(request: FastifyRequest<{ Params: { id: string } }>): Promise<View> {
    const viewer = await sessions.viewerOf(request);
    const canyon = visible(await findCanyonState(db.read, request.params.id), viewer);
    return {
      canyon,
      shown: and(eq(reports.canyonId, canyon.id), IS_PUBLISHED, notBlockedBy(viewer)),
      version: Math.max(canyon.revision, viewer?.revision ?? 0),
    };
  }

  app.get(
    "/canyons/:id/reports",
    {
      schema: {
        summary: "A canyon's reports, newest visit first",
        params: canyonParams,
        querystring: pageQuerySchema,
        response: { 200: reportListSchema },
      },
    },
    async (request) => {
      const { query } = request;
      const { canyon, shown, version } = await viewOf(request);
      // Before the list, so that a report posted in between is announced twice rather than never.
      const updatesSince = (await lastPostedAt(db.read, canyon.id))?.toISOString() ?? null;
      const page = await newestPage(db.read, readReports, shown, query);
      const underReview =
        query.cursor || !canyon.conditions.latestWarning ? [] : await warningsUnderReview(db.read, canyon.id);
      return { version, ...page, conditions: canyon.conditions, underReview, updatesSince };
    },
  );

  app.get(
    "/canyons/:id/photos",
    {
      schema: {
        summary: "A canyon's reports that have photos",
        params: canyonParams,
        querystring: pageQuerySchema,
        response: { 200: placedReportListSchema },
      },
    },
    async (request) => {
      const { query } = request;
      const { shown, version } = await viewOf(request);
      const illustrated = and(shown, sql`exists (select from ${photos} where report_id = ${reports.id})`);
      return { version, ...(await newestPage(db.read, readPlacedReports, illustrated, query)) };
    },
  );

  app.get(
    "/canyons/:id/reports/updates",
    {
      schema: {
        summary: "The reports posted after an instant, oldest first",
        params: canyonParams,
        querystring: pageQuerySchema.extend({ since: momentSchema.optional() }),
        response: { 200: reportUpdatesSchema },
      },
    },
    async (request) => {
      const { since, cursor, limit } = request.query;
      const after = readCursor(cursor, momentSchema) ?? since;
      const { canyon, shown, version } = await viewOf(request);
      const rows = await db.read
        .select({ reportId: reports.id, createdAt: reports.createdAt })
        .from(reports)
        .where(and(shown, after ? gt(reports.createdAt, new Date(after)) : undefined))
        .orderBy(reports.createdAt)
        .limit(limit + 1);
      const { page, next } = pageOf(rows, limit, ({ createdAt }) => createdAt);
      const updates = page.map(({ reportId, createdAt }) => ({
        type: "report_published" as const,
        reportId,
        canyonId: canyon.id,
        createdAt: createdAt.toISOString(),
      }));
      return { version, updates, next };
    },
  );

  app.get(
    "/reports",
    {
      schema: {
        summary: "The reports of several published canyons, newest visit first",
        querystring: pageQuerySchema.extend({
          canyons: z
            .string()
            .transform((list) => list.split(",").filter(Boolean))
            .pipe(z.array(idSchema).max(MAX_PAGE_SIZE))
            .describe("Canyon ids, separated by commas"),
        }),
        response: { 200: placedReportListSchema },
      },
    },
    async (request) => {
      const { query } = request;
      const viewer = await sessions.viewerOf(request);
      const version = Math.max((await catalogueHead()).version, viewer?.revision ?? 0);
      const listed = db.read
        .select({ id: canyons.id })
        .from(canyons)
        .where(and(inArray(canyons.id, query.canyons), eq(canyons.status, "published")));
      const shown = and(inArray(reports.canyonId, listed), IS_PUBLISHED, notBlockedBy(viewer));
      return { version, ...(await newestPage(db.read, readPlacedReports, shown, query)) };
    },
  );
}
