import type { ErrorReply } from "@canyon-topo/core";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { databaseFault } from "../db/faults";
import { translatorFor } from "../messages";
import { MEGABYTE } from "../units";
import { Refusal, refuse, tell } from "./refusal";

export function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, sentences, retryAfterS } = error instanceof Refusal ? error : explain(error, request);
  if (status >= 500 && !(error instanceof Refusal)) request.log.error({ err: error }, "request failed");
  const t = translatorFor(request);
  const problems = sentences.map((sentence) => tell(sentence, t));
  const body: ErrorReply = {
    code,
    message: problems.join(". "),
    ...((status === 400 || status === 422) && { problems }),
  };
  if (retryAfterS) reply.header("retry-after", retryAfterS);
  if (status === 401) reply.header("www-authenticate", "Bearer");
  // A handler may have prepared a download before it failed.
  for (const header of ["etag", "content-disposition", "content-encoding"]) reply.removeHeader(header);
  reply.code(status).type("application/json; charset=utf-8").header("cache-control", "no-store").send(body);
}

function explain(error: FastifyError, request: FastifyRequest): Refusal {
  const fault = databaseFault(error);
  if (fault === "full" || error.code === "ENOSPC") return refuse("unavailable", "http.diskFull");
  if (fault === "down") return refuse("unavailable", "http.databaseDown");
  // Users are the only referenced rows that ever go: this one's account was deleted during the request.
  if (fault === "missing_reference") return refuse("unauthorized", "account.signIn");
  const status = error.statusCode ?? 500;
  if (status === 413) {
    return refuse("too_large", "http.tooLarge", { megabytes: request.routeOptions.bodyLimit / MEGABYTE });
  }
  if (status === 415) return refuse("invalid", "http.notJson");
  if (status === 403 || status === 404 || status === 414) return refuse("not_found", "http.notFound");
  if (status < 500) return new Refusal(status, "invalid", [{ key: "http.malformed" }]);
  return refuse("internal", "http.internal");
}
