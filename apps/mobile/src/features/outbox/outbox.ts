import { observationSchema, type Person, personSchema, photoSchema } from "@canyon-topo/core";
import * as z from "zod";
import { newId } from "@/platform/crypto";
import { exclusively } from "@/platform/otherTabs";
import { createCollection } from "@/storage/collection";
import { createFolder } from "@/storage/folder";
import type { Format } from "@/storage/format";

/** With no address, the photo is still on the device only. */
export const outgoingPhotoSchema = photoSchema.pick({ id: true, url: true, thumbnailUrl: true }).partial({
  url: true,
  thumbnailUrl: true,
});
/** `data` is the JPEG as base64, until it is on disk. */
export type ReportPhoto = z.infer<typeof outgoingPhotoSchema> & { data?: string };

const outgoingSchema = z.object({
  /** The report's id. It is made here, so that sending twice stores once. */
  id: z.string(),
  canyonId: z.string(),
  canyonName: z.string(),
  /** Null when it was written signed out and nobody has put their name to it yet. */
  author: personSchema.nullable(),
  writtenAt: z.iso.datetime(),
  observation: observationSchema,
  photos: z.array(outgoingPhotoSchema),
  /** Whether the server holds some wording of it. "maybe" once a request has left and no reply has come. */
  onServer: z.enum(["no", "maybe", "yes"]),
  /** What waits to be sent is its deletion. */
  withdrawn: z.boolean(),
  /** Why the server refused it. It then waits for its author. */
  rejection: z.string().nullable(),
  /** New at each change, so that the reply to one wording is never taken for that of a later one. */
  revision: z.string(),
});
/** A report, a change to one or its deletion, that the server does not have yet. */
export type Outgoing = z.infer<typeof outgoingSchema>;

export const outboxFormat: Format<Outgoing> = { name: "outbox", version: 1, schema: outgoingSchema };
export const outboxPhotoFormat: Format<string> = { name: "outbox-photos", version: 1, schema: z.string() };

/** By report id. */
export const outbox = createCollection(outboxFormat);
/** JPEG files as base64, by photo id. */
export const outboxPhotos = createFolder(outboxPhotoFormat);

export type Written = Pick<Outgoing, "id" | "canyonId" | "canyonName" | "author" | "observation"> & {
  photos: ReportPhoto[];
  /** For a report that is not in the outbox: one that is has its own record of this. */
  onServer: "no" | "yes";
};

function put({ author, photos, onServer, ...written }: Written, withdrawn: boolean): void {
  const before = outbox.read()[written.id];
  outbox.put(written.id, {
    ...written,
    author: before?.author ?? (author && personSchema.parse(author)),
    photos: photos.map(({ id, url, thumbnailUrl }) => ({ id, url, thumbnailUrl })),
    onServer: before?.onServer ?? onServer,
    writtenAt: before?.writtenAt ?? new Date().toISOString(),
    withdrawn,
    rejection: null,
    revision: newId(),
  });
}

/** Resolves once the report and its photos are on disk. If it throws, an earlier wording is still whole. */
export function queueReport(written: Written): Promise<void> {
  return exclusively("outbox-photos", async () => {
    for (const { id, data } of written.photos) if (data) await outboxPhotos.write(id, data);
    put(written, false);
  });
}

export function queueDeletion(published: Omit<Written, "onServer">): void {
  put({ ...published, onServer: "yes" }, true);
}

/** Changes an item as it is on disk now, if it is still there. */
export function amend(id: string, changes: Partial<Outgoing>): void {
  const item = outbox.read()[id];
  if (item) outbox.put(id, { ...item, ...changes });
}

/** Drops what waits. A report whose reply was lost may be public already, so it is deleted on the server too. */
export function discard(id: string): void {
  if (outbox.read()[id]?.onServer === "maybe")
    amend(id, { withdrawn: true, rejection: null, revision: newId() });
  else outbox.remove(id);
}

/** Puts a name to reports that have none. */
export function signReports(ids: readonly string[], author: Person): void {
  for (const id of ids) {
    if (outbox.read()[id]?.author === null) amend(id, { author: personSchema.parse(author) });
  }
}
