import { API_VERSION, errorReplySchema } from "@canyon-topo/core";
import swagger from "@fastify/swagger";
import type { FastifyInstance } from "fastify";
import { jsonSchemaTransform } from "fastify-type-provider-zod";

/** Call before adding the API's routes. Each is described by the schemas that validate it. */
export async function useOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Canyon Topo", version: String(API_VERSION) },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer", bearerFormat: "JWT" } } },
    },
    transform: (document) => {
      const { schema, route } = document;
      if (!schema) return document;
      const response = { ...(schema.response as object), default: errorReplySchema };
      const security = route.config?.access && { security: [{ session: [] }] };
      return jsonSchemaTransform({ ...document, schema: { ...schema, response, ...security } });
    },
  });
}
