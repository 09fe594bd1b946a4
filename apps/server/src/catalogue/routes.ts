import {
  type CataloguePage,
  canyonFilterSchema,
  canyonListSchema,
  cataloguePageSchema,
  pageQuerySchema,
} from "@canyon-topo/core";
import { LRUCache } from "lru-cache";
import * as z from "zod";
import { pageOf, readCursor } from "../http/paging";
import { type Prepared, prepare, sendPrepared, sizeOfPrepared } from "../http/prepared";
import type { Api, Services } from "../services";
import { MEGABYTE } from "../units";
import { changesAfter, partChanges } from "./changes";
import type { CatalogueHead } from "./head";
import { type Listed, prepareList } from "./listed";
import { createMirror } from "./mirror";

const MAX_CATALOGUE_PAGE = 2000;
const countSchema = z.int().min(0);

export function catalogueRoutes(app: Api, { db, catalogueHead }: Services): void {
  const indexAt = createMirror(db.read);
  const replies = new LRUCache<string, { head: CatalogueHead; prepared: Prepared }>({
    maxSize: 32 * MEGABYTE,
    sizeCalculation: ({ prepared }, url) => sizeOfPrepared(prepared) + url.length,
  });

  /** Every new device asks for the same pages. */
  async function remembered(
    url: string,
    answer: (head: CatalogueHead) => Promise<CataloguePage>,
  ): Promise<Prepared> {
    const head = await catalogueHead();
    const known = replies.get(url);
    if (known?.head === head) return known.prepared;
    const prepared = prepare(await answer(head));
    replies.set(url, { head, prepared });
    return prepared;
  }

  app.addHook("onListen", async () => {
    await indexAt(await catalogueHead());
  });

  app.get(
    "/canyons",
    {
      compress: false,
      schema: {
        summary: "Search published canyons",
        querystring: canyonFilterSchema.extend(pageQuerySchema.shape),
        response: { 200: canyonListSchema },
      },
    },
    async (request, reply) => {
      const { limit, cursor, ...filter } = request.query;
      const skip = readCursor(cursor, countSchema) ?? 0;
      const head = await catalogueHead();
      const found = (await indexAt(head)).search(filter, { limit: skip + limit + 1 }) as Listed[];
      const { page, next } = pageOf(found.slice(skip), limit, () => skip + limit);
      return sendPrepared(request, reply, prepareList(head.version, page, next));
    },
  );

  app.get(
    "/catalogue",
    {
      compress: false,
      schema: {
        summary: "What changed in the catalogue since a version",
        querystring: pageQuerySchema.extend({
          since: z.coerce.number().int().min(0).default(0),
          limit: z.coerce.number().int().min(1).max(MAX_CATALOGUE_PAGE).default(50),
        }),
        response: { 200: cataloguePageSchema },
      },
    },
    async (request, reply) => {
      const { since, limit, cursor } = request.query;
      const after = readCursor(cursor, countSchema) ?? since;
      const prepared = await remembered(request.url, async ({ epoch, version }) => {
        const { page, next } = pageOf(
          await changesAfter(db.read, after, limit + 1),
          limit,
          ({ revision }) => revision,
        );
        return { version: Math.max(version, page.at(-1)?.revision ?? 0), epoch, ...partChanges(page), next };
      });
      return sendPrepared(request, reply, prepared);
    },
  );
}
