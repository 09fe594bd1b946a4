import { type Canyon, receivedCanyonSchema } from "@canyon-topo/core";
import { parseReply, path, type RequestOptions, send } from "./request";

let latest: { tag: string | null; canyon: Canyon } | undefined;

/** Each of a canyon's screens asks again. An unchanged reply is not read again, since long tracks are slow to read. */
export async function fetchCanyon(id: string, options?: RequestOptions): Promise<Canyon> {
  const received = await send(path`/canyons/${id}`, options);
  const tag = received.headers.get("etag");
  if (!tag || tag !== latest?.tag || id !== latest.canyon.id)
    latest = { tag, canyon: parseReply(received, receivedCanyonSchema) };
  return latest.canyon;
}
