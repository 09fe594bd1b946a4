import { promisify } from "node:util";
import { crc32, gzip } from "node:zlib";
import type { FastifyReply, FastifyRequest } from "fastify";
import Negotiator from "negotiator";

/** A JSON reply that is serialised, tagged and compressed once for all its readers. */
export type Prepared = { body: Buffer; etag: string; gzipped?: Promise<Buffer> };

const WORTH_COMPRESSING_BYTES = 1024;

export function prepare(value: { version: number }): Prepared {
  return prepareBytes(Buffer.from(JSON.stringify(value)), value.version);
}

/**
 * `revision` rises when the content changes. A checksum, which is much quicker than a hash, is then enough for what
 * it misses: a restored database, or a new version of the server.
 */
export function prepareBytes(body: Buffer, revision: number): Prepared {
  return { body, etag: `W/"${revision}-${crc32(body)}"` };
}

/** The memory to count for one in a cache: its bytes, their compressed copy, and its key. */
export const sizeOfPrepared = ({ body }: Prepared): number => Math.ceil(body.length * 1.3) + 1000;

/** For routes with `compress: false`. */
export async function sendPrepared(
  request: FastifyRequest,
  reply: FastifyReply,
  prepared: Prepared,
): Promise<never> {
  reply
    .type("application/json; charset=utf-8")
    .header("etag", prepared.etag)
    .header("vary", "accept-encoding");
  const compress =
    prepared.body.length >= WORTH_COMPRESSING_BYTES &&
    request.headers["accept-encoding"] &&
    new Negotiator(request).encoding(["gzip"]);
  if (!compress) return prepared.body as never;
  prepared.gzipped ??= promisify(gzip)(prepared.body);
  reply.header("content-encoding", "gzip");
  // Fastify sends a Buffer as it is, whatever the type that the route's schema describes.
  return prepared.gzipped as Promise<never>;
}
