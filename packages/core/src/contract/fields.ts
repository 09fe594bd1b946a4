import * as z from "zod";
import type { CoreKey } from "../messages/translate";

/** Options for a zod refinement, so that its failure is told in the reader's language. */
export function refusal(key: CoreKey): { params: { key: CoreKey } } {
  return { params: { key } };
}

// PostgreSQL refuses NUL, and half of a surrogate pair has no UTF-8 form.
// biome-ignore lint/suspicious/noControlCharactersInRegex: NUL is what this looks for
const UNSTORABLE = /[\u0000\ud800-\udfff]/u;

/** Text that a person wrote: trimmed before its length is checked. */
export function text(max: number, min = 0): z.ZodString {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), refusal("field.unstorable"));
}

/** Text that may be unknown. Empty, null and absent all mean that. */
export function optionalText(max: number): z.ZodType<string | null, string | null | undefined> {
  return text(max)
    .nullish()
    .transform((value) => value || null);
}

export function unknownable<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

/** A refinement for a list in which no two items may share a field's value. */
export function noRepeated<Field extends string>(field: Field) {
  return (items: Partial<Record<Field, string>>[], context: z.RefinementCtx): void => {
    const seen = new Set<string | undefined>();
    items.forEach((item, index) => {
      if (item[field] !== undefined && seen.has(item[field])) {
        context.addIssue({ code: "custom", path: [index, field], ...refusal("field.repeated") });
      }
      seen.add(item[field]);
    });
  };
}

/** Any UUID, in lower case as PostgreSQL gives it back. */
export const idSchema = z.guid().toLowerCase();

/** A calendar date, YYYY-MM-DD, in no time zone. */
export const dateSchema = z.iso.date().refine((date) => date >= "1900", refusal("field.format.date"));
