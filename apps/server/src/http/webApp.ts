import { existsSync } from "node:fs";
import { join, relative } from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { refuse } from "./refusal";

/** Files here have their content's hash in their names. */
const HASHED_FOLDERS = ["_expo", "assets"];

const firstStep = (url: string): string => url.split(/[/?]/)[1] ?? "";

/** Call before adding the API's routes: it learns from them which addresses are not the app's. */
export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  const built = existsSync(join(webDir, "index.html"));
  if (built) {
    await app.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const hashed = HASHED_FOLDERS.includes(relative(webDir, path).split(/[\\/]/)[0] ?? "");
        response.setHeader("cache-control", hashed ? "public, max-age=31536000, immutable" : "no-cache");
        response.setHeader("vary", "accept-encoding");
      },
    });
  }

  const notScreens = new Set(HASHED_FOLDERS);
  app.addHook("onRoute", ({ url }) => {
    notScreens.add(firstStep(url));
  });
  app.setNotFoundHandler(async ({ method, headers, url }, reply) => {
    const wantsPage = (method === "GET" || method === "HEAD") && headers.accept?.includes("text/html");
    if (built && wantsPage && !notScreens.has(firstStep(url))) return reply.sendFile("index.html");
    throw refuse("not_found", "http.notFound");
  });
}
