import { EventEmitter } from "node:events";
import compress from "@fastify/compress";
import Fastify from "fastify";
import { useAccess } from "./accounts/access";
import { accountRoutes } from "./accounts/routes";
import { createSessions } from "./accounts/sessions";
import { signInRoutes } from "./accounts/signInRoutes";
import { gpxRoutes } from "./canyons/gpxRoutes";
import { canyonRoutes } from "./canyons/routes";
import { watchCatalogue } from "./catalogue/head";
import { catalogueRoutes } from "./catalogue/routes";
import type { Config } from "./config";
import type { Database } from "./db/database";
import { appLinkRoutes } from "./http/appLinks";
import { sendError } from "./http/errors";
import { useEtags } from "./http/etag";
import { type LogStream, logOptions } from "./http/logging";
import { useOpenApi } from "./http/openapi";
import { useRateLimits } from "./http/rateLimits";
import { DATA_HEADERS, useSecurityHeaders } from "./http/security";
import { useValidation } from "./http/validation";
import { serveWebApp } from "./http/webApp";
import { mapRoutes } from "./maps/routes";
import { moderationRoutes } from "./moderation/routes";
import { reportListRoutes } from "./reports/listRoutes";
import { reportRoutes } from "./reports/routes";
import { drivingRoutes } from "./routing/routes";
import type { Api, Services } from "./services";
import { siteRoutes } from "./siteRoutes";
import { weatherRoutes } from "./weather/routes";

const AREAS: ((app: Api, services: Services) => Promise<void> | void)[] = [
  siteRoutes,
  appLinkRoutes,
  signInRoutes,
  accountRoutes,
  canyonRoutes,
  gpxRoutes,
  catalogueRoutes,
  reportRoutes,
  reportListRoutes,
  moderationRoutes,
  mapRoutes,
  drivingRoutes,
  weatherRoutes,
];

type AppOptions = { config: Config; db: Database; now?: () => Date; logStream?: LogStream };

/** The whole server, not yet listening. Closing it leaves the database open. */
export async function buildApp({
  config,
  db,
  now = () => new Date(),
  logStream = process.stderr,
}: AppOptions): Promise<Api> {
  const app: Api = Fastify({
    ...logOptions(config, logStream),
    // Long enough for a large upload on one bar of signal.
    requestTimeout: 10 * 60_000,
    trustProxy: config.trustProxy.length > 0 && config.trustProxy,
    // These come before any hook.
    frameworkErrors: (error, request, reply) => sendError(error, request, reply.headers(DATA_HEADERS)),
    return503OnClosing: false,
  });
  const basics = { config, db, catalogueHead: watchCatalogue(db.read), now };
  const services: Services = { ...basics, sessions: createSessions(basics), events: new EventEmitter() };

  app.setErrorHandler(sendError);
  useValidation(app);
  useEtags(app);
  await useSecurityHeaders(app, config);
  await serveWebApp(app, config.webDir);
  await app.register(compress, { encodings: ["br", "gzip"], globalDecompression: false });
  await useRateLimits(app, config);
  useAccess(app, services.sessions);
  await useOpenApi(app);
  for (const addRoutes of AREAS) await addRoutes(app, services);
  return app;
}
