import { describeFieldIssue } from "@canyon-topo/core";
import type { FastifyInstance } from "fastify";
import * as z from "zod";
import { Refusal, refuse } from "./refusal";

const MAX_PROBLEMS = 20;

export function useValidation(app: FastifyInstance): void {
  const utf8 = new TextDecoder("utf-8", { fatal: true });
  app.removeAllContentTypeParsers();
  // Fastify's own parser turns bytes that are not UTF-8 into "�", and refuses a DELETE that has no body.
  app.addContentTypeParser("application/json", { parseAs: "buffer" }, async (_: unknown, body: Buffer) => {
    try {
      return body.length > 0 ? JSON.parse(utf8.decode(body)) : undefined;
    } catch {
      throw refuse("invalid", "http.notJson");
    }
  });

  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input) => {
    if (httpPart === "body") clipLists(schema, input);
    const { data, error } = schema.safeParse(input, { reportInput: true });
    if (!error) return { value: data };
    const problems = error.issues.slice(0, MAX_PROBLEMS);
    return {
      error: new Refusal(
        400,
        "invalid",
        problems.map((issue) => (t) => describeFieldIssue(issue, t)),
      ),
    };
  });
  // Replies are typed by their schemas. Parsing them again would double the cost of a read.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
}

/**
 * Cuts every list that is too long to one item past its limit, so that it still fails. Zod checks a list's items
 * before its length, and would keep millions of issues for one oversized list.
 */
function clipLists(schema: z.core.$ZodType, value: unknown): void {
  if (typeof value !== "object" || value === null) return;
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    const { maximum = value.length } = schema._zod.bag as { maximum?: number };
    value.length = Math.min(value.length, maximum + 1);
    for (const item of value) clipLists(schema.element, item);
  } else if (schema instanceof z.ZodObject) {
    for (const field in schema.shape) clipLists(schema.shape[field], Reflect.get(value, field));
  } else if ("innerType" in schema._zod.def) {
    clipLists(schema._zod.def.innerType as z.core.$ZodType, value);
  }
}
