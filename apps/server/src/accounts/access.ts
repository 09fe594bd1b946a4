import type { FastifyInstance, FastifyRequest } from "fastify";
import { refuse } from "../http/refusal";
import type { Sessions } from "./sessions";
import type { Account } from "./users";

/** "account" is anyone signed in, and "contributor" one who is not banned. */
type Access = "account" | "contributor" | "moderator";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Who may call the route. Left out, anyone may. */
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on routes that have an `access`. */
    caller: Account;
  }
}

/** Checks each route's `access` before its body is read. */
export function useAccess(app: FastifyInstance, sessions: Sessions): void {
  app.decorateRequest("caller");
  app.addHook("onRoute", (route) => {
    const access = route.config?.access;
    if (!access) return;
    const check = async (request: FastifyRequest): Promise<void> => {
      request.caller = admit(await sessions.viewerOf(request), access);
    };
    route.onRequest = [route.onRequest ?? [], check].flat();
  });
}

function admit(viewer: Account | null, access: Access): Account {
  if (!viewer) throw refuse("unauthorized", "account.signIn");
  if (access !== "account" && viewer.banReason !== null) {
    throw refuse("banned", "account.banned", { reason: viewer.banReason });
  }
  if (access === "moderator" && viewer.role !== "moderator")
    throw refuse("forbidden", "account.notModerator");
  return viewer;
}
