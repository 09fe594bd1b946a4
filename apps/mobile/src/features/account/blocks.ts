import { blockListSchema, doneReplySchema, type Person, personSchema } from "@canyon-topo/core";
import { useMemo } from "react";
import * as z from "zod";
import { path, request } from "@/api/request";
import { session } from "@/api/session";
import type { Format } from "@/storage/format";
import { createRecord } from "@/storage/record";

const blocksSchema = z.object({ userId: z.string().nullable(), blocked: z.array(personSchema) });
export const blocksFormat: Format<z.infer<typeof blocksSchema>> = {
  name: "blocks",
  version: 1,
  schema: blocksSchema,
};

/** A copy of the server's list, so that a block also holds for downloaded reports with no signal. */
const blocks = createRecord(blocksFormat, { userId: null, blocked: [] });

export const useBlocked = (): Person[] => blocks.use(({ blocked }) => blocked);

export function useBlockedIds(): ReadonlySet<string> {
  const blocked = useBlocked();
  return useMemo(() => new Set(blocked.map(({ id }) => id)), [blocked]);
}

async function fetchBlocks(): Promise<void> {
  const { token, user } = session.get();
  const userId = user?.id ?? null;
  if (blocks.get().userId !== userId) blocks.update({ userId, blocked: [] });
  if (!token) return;
  const { blocked } = await request("/me/blocks", blockListSchema, { token });
  if (session.get().token === token) blocks.update({ blocked });
}

/** With no answer, the stored list stands. */
export const refreshBlocks = (): void => void fetchBlocks().catch(() => {});

export async function setBlocked({ id, nickname }: Person, isBlocked: boolean): Promise<void> {
  await request(path`/me/blocks/${id}`, doneReplySchema, { method: isBlocked ? "PUT" : "DELETE" });
  const others = blocks.get().blocked.filter((person) => person.id !== id);
  blocks.update({ blocked: isBlocked ? [...others, { id, nickname }] : others });
}

/** Follows whoever is signed in. Returns the way to stop. */
export function followBlocks(): () => void {
  refreshBlocks();
  return session.use.subscribe((now, before) => {
    if (now.token !== before.token || now.user?.id !== before.user?.id) refreshBlocks();
  });
}
