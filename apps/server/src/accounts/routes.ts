import { API_VERSION, contributionsSchema, userReplySchema, userUpdateSchema } from "@canyon-topo/core";
import { eq } from "drizzle-orm";
import { markChanged } from "../canyons/changed";
import { users } from "../db/schema";
import type { Api, Services } from "../services";
import { canyonIdsSignedBy, readContributions } from "./contributions";
import { toUser } from "./users";

export function accountRoutes(app: Api, services: Services): void {
  const { db } = services;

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
}
