import {
  API_VERSION,
  canyonInputSchema,
  canyonSchema,
  canyonUpdateSchema,
  doneReplySchema,
  idSchema,
  mayEdit,
} from "@canyon-topo/core";
import * as z from "zod";
import { prepare, sendPrepared } from "../http/prepared";
import { DOCUMENT_BYTES } from "../http/validation";
import { noteCanyonChange } from "../moderation/record";
import type { Api, Services } from "../services";
import { createCanyonCache } from "./cache";
import { deleteCanyon } from "./delete";
import { editable, findCanyonState, readCanyon } from "./read";
import { createCanyon, updateCanyon } from "./save";

export const canyonParams = z.object({ id: idSchema });

export function canyonRoutes(app: Api, { db, sessions, catalogueHead, events, now }: Services): void {
  const readPublished = createCanyonCache(db.read, catalogueHead);
  const document = { params: canyonParams, response: { 200: canyonSchema } };

  app.get(
    "/canyons/:id",
    { compress: false, schema: { summary: "Read a canyon", ...document } },
    async (request, reply) => {
      const { id } = request.params;
      const prepared =
        (await readPublished(id)) ?? prepare(await readCanyon(db.read, id, await sessions.viewerOf(request)));
      return sendPrepared(request, reply, prepared);
    },
  );

  app.post(
    "/canyons/:id",
    {
      bodyLimit: DOCUMENT_BYTES,
      config: { access: "contributor" },
      schema: { summary: "Create a canyon", body: canyonInputSchema, ...document },
    },
    async ({ params, caller, body }) => {
      const canyon = await db.write((tx) =>
        createCanyon(tx, { id: params.id, editor: caller, at: now() }, body),
      );
      events.emit("canyonSaved", canyon);
      return canyon;
    },
  );

  app.put(
    "/canyons/:id",
    {
      bodyLimit: DOCUMENT_BYTES,
      config: { access: "contributor" },
      schema: { summary: "Edit or publish a canyon", body: canyonUpdateSchema, ...document },
    },
    async ({ params, caller, body }) => {
      const canyon = await db.write((tx) =>
        updateCanyon(tx, { id: params.id, editor: caller, at: now() }, body),
      );
      events.emit("canyonSaved", canyon);
      return canyon;
    },
  );

  app.delete(
    "/canyons/:id",
    {
      config: { access: "contributor" },
      schema: { summary: "Delete a canyon", params: canyonParams, response: { 200: doneReplySchema } },
    },
    async ({ params: { id }, caller }) => {
      await db.write(async (tx) => {
        const canyon = await findCanyonState(tx, id);
        const isRepeat = canyon?.status === "deleted" && mayEdit(canyon, caller);
        if (isRepeat) return;
        await noteCanyonChange(tx, "delete", editable(canyon, caller), { editor: caller, at: now() });
        await deleteCanyon(tx, id, now());
      });
      return { version: API_VERSION };
    },
  );
}
