import { hash } from "node:crypto";
import type { FastifyInstance } from "fastify";

/** Weak, because the same content is sent compressed or not. */
function etagOf(content: string | Buffer): string {
  return `W/"${hash("sha1", content, "base64url")}"`;
}

/** Gives every read an ETag, unless it is a stream or brings its own, and answers 304 when the reader has it. */
export function useEtags(app: FastifyInstance): void {
  app.addHook("onSend", (request, reply, payload, done) => {
    const isRead = (request.method === "GET" || request.method === "HEAD") && reply.statusCode === 200;
    if (!isRead || !(typeof payload === "string" || Buffer.isBuffer(payload))) return done(null, payload);
    const etag = String(reply.getHeader("etag") ?? etagOf(payload));
    reply.header("etag", etag);
    // Any cache must ask first: a canyon or photo can be withdrawn at any time.
    if (!reply.hasHeader("cache-control")) {
      reply.header("cache-control", request.headers.authorization ? "private, no-cache" : "no-cache");
    }
    const held = request.headers["if-none-match"];
    if (held !== "*" && !held?.includes(etag.replace("W/", ""))) return done(null, payload);
    reply.code(304).removeHeader("content-encoding");
    done(null, "");
  });
}
