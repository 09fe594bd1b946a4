import type * as z from "zod";
import type { CoreKey, Translate } from "../messages/translate";

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue;

/** What is wrong with one value, to show beside its field. Parse with `reportInput` to tell missing from wrong. */
export function describeIssue(issue: Issue, t: Translate): string {
  switch (issue.code) {
    case "invalid_type":
      if (issue.input === undefined || issue.input === null) return t("field.required");
      return t(
        `field.type.${oneOf(issue.expected, ["string", "number", "int", "boolean", "array", "object"])}`,
      );
    case "too_small":
      if (issue.origin === "string" && issue.minimum === 1) return t("field.required");
      return t(`field.${issue.inclusive === false ? "above" : (`min.${sizeOf(issue.origin)}` as const)}`, {
        limit: Number(issue.minimum),
      });
    case "too_big":
      return t(`field.max.${sizeOf(issue.origin)}`, { limit: Number(issue.maximum) });
    case "invalid_value":
      return t("field.oneOf", { values: issue.values.join(", ") });
    case "invalid_format":
      return t(`field.format.${oneOf(issue.format, ["email", "guid", "date", "datetime"])}`);
    case "custom":
      return t((issue.params?.key as CoreKey | undefined) ?? "field.format.other");
    default:
      return t("field.format.other");
  }
}

/** The same, as a sentence that names the field: "obstacles[2].heightM: Must be at most 1,000". */
export function describeFieldIssue(issue: z.core.$ZodIssue, t: Translate): string {
  const field = issue.path
    .map((step, index) => (typeof step === "number" ? `[${step}]` : `${index ? "." : ""}${String(step)}`))
    .join("");
  return `${field || "body"}: ${describeIssue(issue, t)}`;
}

function oneOf<const Known extends string>(value: string, known: readonly Known[]): Known | "other" {
  return known.find((candidate) => candidate === value) ?? "other";
}

function sizeOf(origin: string): "string" | "array" | "other" {
  return oneOf(origin, ["string", "array"]);
}

/** What is wrong with a typed value, or undefined when the schema takes it. */
export function problemIn(schema: z.ZodType, value: unknown, t: Translate): string | undefined {
  const issue = schema.safeParse(value, { reportInput: true }).error?.issues[0];
  return issue && describeIssue(issue, t);
}
