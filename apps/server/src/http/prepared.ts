import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { FastifyReply, FastifyRequest } from "fastify";
import Negotiator from "negotiator";
import { etagOf } from "./etag";

/** A JSON reply that is serialised, hashed and compressed once for all its readers. */
export type Prepared = { body: Buffer; etag: string; gzipped?: Promise<Buffer> };

const WORTH_COMPRESSING_BYTES = 1024;

/** A different `stamp` gives the same content another ETag. */
export function prepare(value: unknown, stamp = 0): Prepared {
  return prepareBytes(Buffer.from(JSON.stringify(value)), stamp);
}

export function prepareBytes(body: Buffer, stamp = 0): Prepared {
  return { body, etag: etagOf(`${stamp}${etagOf(body)}`) };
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
