import { createHmac, webcrypto } from "node:crypto";
import type { FastifyRequest } from "fastify";
import { jwtVerify, SignJWT } from "jose";
import type { Config } from "../config";
import type { Queries } from "../db/engine";
import { type Account, findUser, withRole } from "./users";

export const SESSION_DAYS = 180;

export type Sessions = {
  issueToken(userId: string): Promise<string>;
  /** Read afresh each time, so that a ban or a deletion counts at once. Null without a valid token. */
  viewerOf(request: FastifyRequest): Promise<Account | null>;
  /** A hash that only this site can make. */
  keyedHash(...parts: string[]): string;
};

export async function createSessions(
  db: Queries,
  config: Config,
  signingKey: string,
  now: () => Date,
): Promise<Sessions> {
  const keyedHash = (...parts: string[]): string =>
    createHmac("sha256", signingKey).update(JSON.stringify(parts)).digest("hex");
  // Anyone on the machine can sign in as anyone in development, so that mode has a key of its own.
  const secret = Buffer.from(keyedHash("token", config.dev ? "development" : "production"), "hex");
  const key = await webcrypto.subtle.importKey("raw", secret, { name: "HMAC", hash: "SHA-256" }, false, [
    "sign",
    "verify",
  ]);

  return {
    keyedHash,
    issueToken: (userId) =>
      new SignJWT()
        .setProtectedHeader({ alg: "HS256", typ: "JWT" })
        .setSubject(userId)
        .setIssuedAt(now())
        .setExpirationTime(new Date(now().getTime() + SESSION_DAYS * 86_400_000))
        .sign(key),
    async viewerOf({ headers }) {
      const token = headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
      if (!token) return null;
      const verified = await jwtVerify(token, key, { algorithms: ["HS256"], currentDate: now() }).catch(
        () => null,
      );
      const user = verified?.payload.sub && (await findUser(db, verified.payload.sub));
      return user ? withRole(user, config) : null;
    },
  };
}
