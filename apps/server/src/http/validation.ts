import { describeFieldIssue } from "@canyon-topo/core";
import type { FastifyInstance } from "fastify";
import type * as z from "zod";
import { MEGABYTE } from "../units";
import { Refusal, refuse } from "./refusal";

const MAX_PROBLEMS = 20;
/** Zod copies this and sets `async`. Were it not there already, each parse would be slowed by an object of a new shape. */
const PARSING = { reportInput: true, async: false };

/** For a canyon with its tracks, or a report with its photos. Other bodies have Fastify's limit of 1 MB. */
export const DOCUMENT_BYTES = 8 * MEGABYTE;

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

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input, PARSING);
    return error ? { error: malformed(error) } : { value: data };
  });
  // Replies are typed by their schemas. Parsing them again would double the cost of a read.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
}

export function malformed({ issues }: z.ZodError): Refusal {
  const problems = issues.slice(0, MAX_PROBLEMS);
  return new Refusal(
    400,
    "invalid",
    problems.map((issue) => (t) => describeFieldIssue(issue, t)),
  );
}
