import { type FastifyReply, type FastifyRequest, type FastifyServerOptions, LogController } from "fastify";
import type { Config } from "../config";
import { rootCause } from "../rootCause";

export type LogStream = { write(line: string): void };

/** Logs a request by its route's pattern: an address can hold a position, a tile or a search. */
class RouteLog extends LogController {
  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const routine = request.method === "GET" && reply.statusCode < 400;
    if (routine && request.log.level !== "debug") return;
    request.log[routine ? "debug" : "info"](
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      "request",
    );
  }
}

export function logOptions(
  { logLevel }: Config,
  stream: LogStream,
): Pick<FastifyServerOptions, "logger" | "logController"> {
  return {
    logger: {
      level: logLevel,
      stream,
      serializers: { err: describeError, req: ({ method }) => ({ method }) },
    },
    logController: new RouteLog({ disableRequestLogging: true }),
  };
}

function describeError(error: Error): { type: string; code?: string; message: string; stack: string } {
  const { name, code, message, stack = "" } = rootCause(error);
  return {
    type: name,
    code,
    // A mail server quotes the address that it refuses.
    message: String(message)
      .slice(0, 500)
      .replace(/\S+@\S+/g, "[address]"),
    stack: stack.match(/^ {4}at .*/gm)?.join("\n") ?? "",
  };
}
