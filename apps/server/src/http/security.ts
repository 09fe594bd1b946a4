import { IncomingMessage, ServerResponse } from "node:http";
import { Socket } from "node:net";
import cors from "@fastify/cors";
import type { FastifyInstance } from "fastify";
import helmet from "helmet";
import type { Config } from "../config";

const SELF = "'self'";
const NONE = "'none'";

const setHeaders = helmet({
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

export async function useSecurityHeaders(app: FastifyInstance, { dev }: Config): Promise<void> {
  // The headers are the same for every request, so Helmet is asked once.
  const sample = new ServerResponse(new IncomingMessage(new Socket()));
  setHeaders(sample.req, sample, () => {});
  const headers = { ...sample.getHeaders() };
  app.addHook("onRequest", (_, reply, done) => {
    reply.headers(headers);
    done();
  });
  if (!dev) return;
  // Expo's development server serves the web app from another port.
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["etag", "retry-after", "content-range", "content-disposition"],
  });
}
