import { expect } from "vitest";

/** Asks as the app does, until the reply is no longer "wait". */
export async function whenCut(server, url, options) {
  for (;;) {
    const reply = await server.call("GET", url, options);
    if (reply.headers["retry-after"] !== "1") return reply;
    expect([202, 503]).toContain(reply.status);
  }
}
