import { Readable } from "node:stream";
import {
  API_VERSION,
  accountDeletionSchema,
  blockListSchema,
  contributionsSchema,
  doneReplySchema,
  idSchema,
  userReplySchema,
  userUpdateSchema,
} from "@canyon-topo/core";
import { eq } from "drizzle-orm";
import * as z from "zod";
import { markChanged } from "../canyons/changed";
import { users } from "../db/schema";
import { RATE_LIMITS } from "../http/rateLimits";
import type { Api, Services } from "../services";
import { block, markListsNaming, readBlocked, unblock } from "./blocks";
import { canyonIdsSignedBy, readContributions } from "./contributions";
import { deleteAccount } from "./delete";
import { exportAccount } from "./export";
import { toUser } from "./users";

export function accountRoutes(app: Api, { db, sessions, now }: Services): void {
  app.get(
    "/me",
    {
      config: { access: "account" },
      schema: { summary: "The signed-in user", response: { 200: userReplySchema } },
    },
    async ({ caller }) => ({ version: API_VERSION, ...toUser(caller) }),
  );

  app.patch(
    "/me",
    {
      config: { access: "contributor" },
      schema: { summary: "Choose a nickname", body: userUpdateSchema, response: { 200: userReplySchema } },
    },
    async ({ caller, body: { nickname } }) => {
      const chosen = { nickname, nicknameChosen: true };
      await db.write(async (tx) => {
        await tx.update(users).set(chosen).where(eq(users.id, caller.id));
        if (nickname === caller.nickname) return;
        await markChanged(tx, await canyonIdsSignedBy(tx, caller.id));
        await markListsNaming(tx, caller.id);
      });
      return { version: API_VERSION, ...toUser({ ...caller, ...chosen }) };
    },
  );

  app.get(
    "/me/contributions",
    {
      config: { access: "account" },
      schema: { summary: "My canyons and reports, in any state", response: { 200: contributionsSchema } },
    },
    ({ caller }) => readContributions(db.read, caller.id),
  );

  app.get(
    "/me/export",
    {
      config: { access: "account", rateLimit: RATE_LIMITS.export },
      schema: { summary: "All my data, as one JSON file" },
    },
    async ({ caller }, reply) => {
      const pieces = await exportAccount(db.read, caller);
      return reply
        .type("application/json; charset=utf-8")
        .header("content-disposition", 'attachment; filename="canyon-topo-export.json"')
        .header("cache-control", "no-store")
        .send(Readable.from(pieces, { objectMode: false }));
    },
  );

  app.delete(
    "/me",
    {
      config: { access: "account" },
      schema: {
        summary: "Delete my account",
        querystring: accountDeletionSchema,
        response: { 200: userReplySchema },
      },
    },
    async ({ caller, query }) => {
      const addressHash = await sessions.keyedHash("address", caller.email);
      const departure = {
        userId: caller.id,
        addressHash,
        keepPublished: query.canyons === "keep",
        at: now(),
      };
      await db.write((tx) => deleteAccount(tx, departure));
      return { version: API_VERSION, ...toUser(caller) };
    },
  );

  app.get(
    "/me/blocks",
    {
      config: { access: "account" },
      schema: { summary: "The people whose reports I do not see", response: { 200: blockListSchema } },
    },
    async ({ caller }) => ({ version: caller.revision, blocked: await readBlocked(db.read, caller.id) }),
  );

  for (const [method, summary, change] of [
    ["PUT", "Block an author", block],
    ["DELETE", "Unblock an author", unblock],
  ] as const) {
    app.route({
      method,
      url: "/me/blocks/:userId",
      config: { access: "account" },
      schema: { summary, params: z.object({ userId: idSchema }), response: { 200: doneReplySchema } },
      async handler({ caller, params }) {
        await db.write((tx) => change(tx, { userId: caller.id, blockedId: params.userId }));
        return { version: API_VERSION };
      },
    });
  }
}
