import {
  API_VERSION,
  actionInputSchema,
  actionListSchema,
  doneReplySchema,
  flagInputSchema,
  pageQuerySchema,
  QUEUE_VIEWS,
  queueSchema,
} from "@canyon-topo/core";
import { lt } from "drizzle-orm";
import * as z from "zod";
import { readSite } from "../db/revision";
import { actions } from "../db/schema";
import { pageOf, readCursor } from "../http/paging";
import type { Api, Services } from "../services";
import { takeAction } from "./actions";
import { addFlag } from "./flags";
import { describeCases, readCases } from "./queue";
import { readActions } from "./record";

export function moderationRoutes(app: Api, { db, config, now }: Services): void {
  app.post(
    "/flags",
    {
      config: { access: "contributor" },
      schema: {
        summary: "Flag a report, a canyon or a user",
        body: flagInputSchema,
        response: { 200: doneReplySchema },
      },
    },
    async ({ caller, body }) => {
      await db.write((tx) => addFlag(tx, body, caller, now()));
      return { version: API_VERSION };
    },
  );

  app.get(
    "/moderation/queue",
    {
      config: { access: "moderator" },
      schema: {
        summary: "What waits for a moderator, or was decided",
        querystring: pageQuerySchema.extend({ view: z.enum(QUEUE_VIEWS).default("waiting") }),
        response: { 200: queueSchema },
      },
    },
    async ({ query: { view, cursor, limit } }) => {
      const { revision } = await readSite(db.read);
      const cases = await readCases(db.read, view, readCursor(cursor, z.int()), limit + 1);
      const { page, next } = pageOf(cases, limit, ({ rank }) => rank);
      return { version: revision, items: await describeCases(db.read, page), next };
    },
  );

  app.post(
    "/moderation/actions",
    {
      config: { access: "moderator" },
      schema: {
        summary: "Hide, restore, unpublish or ban",
        body: actionInputSchema,
        response: { 200: doneReplySchema },
      },
    },
    async ({ caller, body }) => {
      await db.write((tx) =>
        takeAction(tx, body, { moderators: config.moderators, moderator: caller, at: now() }),
      );
      return { version: API_VERSION };
    },
  );

  app.get(
    "/moderation/actions",
    {
      config: { access: "moderator" },
      schema: {
        summary: "The record of actions, newest first",
        querystring: pageQuerySchema,
        response: { 200: actionListSchema },
      },
    },
    async ({ query: { cursor, limit } }) => {
      const before = readCursor(cursor, z.int());
      const { revision } = await readSite(db.read);
      const found = await readActions(
        db.read,
        before === undefined ? undefined : lt(actions.revision, before),
        limit + 1,
      );
      const { page, next } = pageOf(found, limit, (action) => action.revision);
      return { version: revision, actions: page.map(({ record }) => record), next };
    },
  );
}
