import { randomUUID } from "node:crypto";
import { canyonBody } from "@canyon-topo/core/testing/canyons";
import { afterAll, expect, onTestFinished } from "vitest";
import { buildApp } from "../app";
import { readConfig } from "../config";
import { openDatabase } from "../db/database";
import { emptyStore } from "./database";
import { reportBody } from "./reports";

export const MODERATOR = "moderator@example.test";
export const OFFLINE = { BASEMAP: "off", TERRAIN: "off", WEATHER_URL: "off" };

/**
 * The whole server on a real, empty database, in development mode unless `dev` is false. `settings` are
 * environment variables. With `beside`, it is a second server on that one's database.
 */
async function startServer({ settings = {}, dev = true, beside, webDir, store: given } = {}) {
  const store = given ?? beside?.store ?? (await emptyStore());
  const env = {
    ...OFFLINE,
    MODERATORS: MODERATOR,
    DATABASE_URL: store.databaseUrl ?? undefined,
    ...settings,
  };
  const config = { ...readConfig(env, { dev, data: store.dataDir }), webDir: webDir ?? store.dataDir };
  // The embedded database has one connection, which a second server can only share.
  const db = beside && !store.databaseUrl ? beside.db : await openDatabase(config);
  const clock = beside?.clock ?? { aheadMs: 0 };
  const now = () => new Date(Date.now() + clock.aheadMs);
  const logs = [];
  const app = await buildApp({ config, db, now, logStream: { write: (line) => logs.push(line) } });

  /** Gives `{status, headers, body, bytes}`. `as` is a result of `signIn`. */
  async function call(method, url, { as, body, headers, remoteAddress } = {}) {
    const response = await app.inject({
      method,
      url,
      remoteAddress,
      payload: body,
      headers: { ...(as && { authorization: `Bearer ${as.token}` }), ...headers },
    });
    const isJson =
      response.headers["content-type"]?.includes("json") && !response.headers["content-encoding"];
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson && response.body ? response.json() : response.body,
      bytes: response.rawPayload,
    };
  }

  /** The body of a call that must succeed. */
  async function ok(method, url, options) {
    const { status, body } = await call(method, url, options);
    expect(status, `${method} ${url}: ${body.message} ${status >= 500 ? logs.at(-1) : ""}`).toBe(200);
    return body;
  }

  return {
    app,
    db,
    config,
    store,
    clock,
    logs,
    call,
    ok,
    /** Gives `{token, user, email}`, of a new person unless an address is given. */
    async signIn(email = `${randomUUID()}@example.test`) {
      return { email, ...(await ok("POST", "/auth/verify", { body: { email, code: "000000" } })) };
    },
    /** Stores core's test canyon, published unless `changes` say otherwise. */
    addCanyon: (as, changes = {}) =>
      ok("POST", `/canyons/${randomUUID()}`, { as, body: canyonBody(changes) }),
    editCanyon: (as, canyon, changes) =>
      ok("PUT", `/canyons/${canyon.id}`, { as, body: { ...canyon, ...changes } }),
    addReport: (as, canyon, changes = {}) =>
      ok("POST", `/canyons/${canyon.id}/reports`, { as, body: reportBody(changes) }),
    async close() {
      await app.close();
      if (db !== beside?.db) await db.close();
      if (!beside) await store.remove();
    },
  };
}

/** One server for a whole test file. Await it at the top level. */
export async function serverForFile(options) {
  const server = await startServer(options);
  afterAll(() => server.close());
  return server;
}

export async function serverForTest(options) {
  const server = await startServer(options);
  onTestFinished(server.close);
  return server;
}
