import { createHmac, webcrypto } from "node:crypto";
import type { FastifyRequest } from "fastify";
import { jwtVerify, SignJWT } from "jose";
import type { CatalogueHead } from "../catalogue/head";
import type { Config } from "../config";
import type { Database } from "../db/database";
import { readSite } from "../db/revision";
import { DAY_MS } from "../units";
import { type Account, findUser, withRole } from "./users";

export const SESSION_DAYS = 180;

export type Sessions = {
  issueToken(userId: string): Promise<string>;
  /** Read afresh each time, so that a ban or a deletion counts at once. Null without a valid token. */
  viewerOf(request: FastifyRequest): Promise<Account | null>;
  /** A hash that only this site can make. Never call it inside a write: it reads the database. */
  keyedHash(...parts: string[]): Promise<string>;
};

type Basics = { db: Database; config: Config; catalogueHead(): Promise<CatalogueHead>; now(): Date };
type Keys = { epoch: string; signingKey: string; tokenKey: webcrypto.CryptoKey };

const hashWith = (signingKey: string, parts: string[]): string =>
  createHmac("sha256", signingKey).update(JSON.stringify(parts)).digest("hex");

export function createSessions({ db, config, catalogueHead, now }: Basics): Sessions {
  let keys: Keys | undefined;

  /** A restore under a running server brings another key, and always another epoch. */
  async function currentKeys(): Promise<Keys> {
    const head = await catalogueHead();
    if (keys?.epoch === head.epoch) return keys;
    const { epoch, signingKey } = await readSite(db.read);
    // Anyone on the machine can sign in as anyone in development, so that mode has a key of its own.
    const secret = Buffer.from(
      hashWith(signingKey, ["token", config.dev ? "development" : "production"]),
      "hex",
    );
    const tokenKey = await webcrypto.subtle.importKey(
      "raw",
      secret,
      { name: "HMAC", hash: "SHA-256" },
      false,
      ["sign", "verify"],
    );
    keys = { epoch, signingKey, tokenKey };
    return keys;
  }

  return {
    keyedHash: async (...parts) => hashWith((await currentKeys()).signingKey, parts),
    issueToken: async (userId) =>
      new SignJWT()
        .setProtectedHeader({ alg: "HS256", typ: "JWT" })
        .setSubject(userId)
        .setIssuedAt(now())
        .setExpirationTime(new Date(now().getTime() + SESSION_DAYS * DAY_MS))
        .sign((await currentKeys()).tokenKey),
    async viewerOf({ headers }) {
      const token = headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
      if (!token) return null;
      const { tokenKey } = await currentKeys();
      const verified = await jwtVerify(token, tokenKey, { algorithms: ["HS256"], currentDate: now() }).catch(
        () => null,
      );
      const user = verified?.payload.sub && (await findUser(db.read, verified.payload.sub));
      return user ? withRole(user, config) : null;
    },
  };
}
