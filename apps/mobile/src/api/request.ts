import { errorReplySchema } from "@canyon-topo/core";
import type * as z from "zod";
import { currentWords } from "@/i18n/words";
import { Refused, Unreachable } from "./failure";
import { session } from "./session";
import { type Received, transfer } from "./transfer";

export type RequestOptions = {
  method?: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  query?: Record<string, string | number | null | undefined>;
  /** Bytes go as they are, anything else as JSON. */
  body?: unknown;
  signal?: AbortSignal;
  /** Whose request it is, when that must not change under it. The current session's by default. */
  token?: string | null;
};

/** A path with its values escaped: path`/canyons/${id}`. */
export function path(parts: TemplateStringsArray, ...values: string[]): string {
  return String.raw(parts, ...values.map(encodeURIComponent));
}

/** Throws `Refused` or `Unreachable`. */
export async function send(url: string, options: RequestOptions = {}): Promise<Received> {
  const { method = "GET", query = {}, body, signal, token = session.get().token } = options;
  const search = Object.entries(query)
    .flatMap(([name, value]) =>
      value === undefined || value === null ? [] : `${name}=${encodeURIComponent(value)}`,
    )
    .join("&");
  const isBytes = body instanceof Uint8Array;
  const received = await transfer(search ? `${url}?${search}` : url, {
    method,
    signal,
    headers: {
      accept: "application/json",
      "accept-language": currentWords().language,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && {
        "content-type": isBytes ? "application/octet-stream" : "application/json",
      }),
    },
    body: isBytes ? new Uint8Array(body) : JSON.stringify(body),
  });
  if (received.status < 400) return received;

  // Parsed first: only our own server's word ends a session, not a proxy's or a portal's.
  const refusal = new Refused(received.status, parseReply(received, errorReplySchema));
  if (refusal.status === 401 && token) {
    if (session.get().token === token) session.update({ token: null });
    // Reading needs no sign-in, so an expired session must not stop it.
    if (method === "GET") return send(url, { ...options, token: null });
  }
  throw refusal;
}

export function parseReply<Reply>({ bytes, status }: Received, schema: z.ZodType<Reply>): Reply {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw new Unreachable(status >= 500 ? "unreachable" : "badReply");
  }
}

/** A request whose reply is checked against its schema. Throws `Refused` or `Unreachable`. */
export async function request<Reply>(
  url: string,
  reply: z.ZodType<Reply>,
  options?: RequestOptions,
): Promise<Reply> {
  return parseReply(await send(url, options), reply);
}
