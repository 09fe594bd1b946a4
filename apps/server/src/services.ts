import type { EventEmitter } from "node:events";
import type { Canyon } from "@canyon-topo/core";
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from "fastify";
import type { ZodTypeProvider } from "fastify-type-provider-zod";
import type { Sessions } from "./accounts/sessions";
import type { CatalogueHead } from "./catalogue/head";
import type { Config } from "./config";
import type { Database } from "./db/database";

/** Fastify, with requests and replies typed by their zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** What every area's routes are given. */
export type Services = {
  config: Config;
  db: Database;
  sessions: Sessions;
  /** The catalogue's version, never behind an acknowledged write. */
  catalogueHead(): Promise<CatalogueHead>;
  /** `canyonSaved` follows the commit of an edit made through this server, whatever the canyon's status. */
  events: EventEmitter<{ canyonSaved: [Canyon] }>;
  now(): Date;
};
