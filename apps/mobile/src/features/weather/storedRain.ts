import { type Rain, rainReplySchema, rainSchema } from "@canyon-topo/core";
import { path, request } from "@/api/request";
import { createFolder } from "@/storage/folder";
import type { Format } from "@/storage/format";

export const savedRainFormat: Format<Rain> = { name: "guide-rain", version: 1, schema: rainSchema };

/** By canyon id, so that an update while the weather source is down keeps the copy. */
export const savedRain = createFolder(savedRainFormat);

/** Null when the server has no weather source. */
export async function fetchRain(canyonId: string, signal?: AbortSignal): Promise<Rain | null> {
  return (await request(path`/canyons/${canyonId}/rain`, rainReplySchema, { signal })).rain;
}
