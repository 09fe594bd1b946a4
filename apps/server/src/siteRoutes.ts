import { API_VERSION, doneReplySchema, operatorSchema } from "@canyon-topo/core";
import type { Api, Services } from "./services";

export function siteRoutes(app: Api, { config, catalogueHead }: Services): void {
  app.get(
    "/health",
    { schema: { summary: "Succeeds while the database answers", response: { 200: doneReplySchema } } },
    async () => {
      await catalogueHead();
      return { version: API_VERSION };
    },
  );

  app.get(
    "/operator",
    { schema: { summary: "Who runs this server", response: { 200: operatorSchema } } },
    async () => ({ version: API_VERSION, contact: config.operatorContact }),
  );

  app.get("/openapi.json", { schema: { summary: "This description" } }, async () => app.swagger());
}
