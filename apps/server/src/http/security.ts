import { IncomingMessage, type OutgoingHttpHeaders, ServerResponse } from "node:http";
import { Socket } from "node:net";
import cors from "@fastify/cors";
import type { FastifyInstance } from "fastify";
import helmet, { type HelmetOptions } from "helmet";
import type { Config } from "../config";

const SELF = "'self'";
const NONE = "'none'";

/** The headers are the same for every request, so Helmet is asked once. */
function headersOf(options: HelmetOptions): OutgoingHttpHeaders {
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  helmet(options)(sample.req, sample, () => {});
  return { ...sample.getHeaders() };
}

const PAGE_HEADERS = headersOf({
  // Without upgrade-insecure-requests, which would break a server tried over plain HTTP.
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      scriptSrc: [SELF],
      // React Native for the web and MapLibre write their styles inline.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, "blob:", "data:"],
      mediaSrc: [SELF, "blob:", "data:"],
      fontSrc: [SELF, "data:"],
      connectSrc: [SELF, "blob:", "data:"],
      workerSrc: [SELF, "blob:"],
      objectSrc: [NONE],
      baseUri: [NONE],
      formAction: [SELF],
      frameAncestors: [NONE],
    },
  },
  crossOriginResourcePolicy: { policy: "same-site" },
  // The operator's other subdomains are not ours to bind.
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: "deny" },
});

/** Data is never run or framed, so the headers that govern pages would only lengthen each reply. */
export const DATA_HEADERS = {
  "content-security-policy": `default-src ${NONE};frame-ancestors ${NONE}`,
  "cross-origin-resource-policy": PAGE_HEADERS["cross-origin-resource-policy"],
  "strict-transport-security": PAGE_HEADERS["strict-transport-security"],
  "x-content-type-options": "nosniff",
};

export async function useSecurityHeaders(app: FastifyInstance, { dev }: Config): Promise<void> {
  app.addHook("onSend", (_, reply, payload, done) => {
    const isData = String(reply.getHeader("content-type")).startsWith("application/json");
    reply.headers(isData ? DATA_HEADERS : PAGE_HEADERS);
    done(null, payload);
  });
  if (!dev) return;
  // Expo's development server serves the web app from another port.
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["etag", "retry-after", "content-range", "content-disposition"],
  });
}
