import {
  type Observation,
  observationSchema,
  problemIn,
  readNumber,
  type Typed,
  visitDateProblem,
} from "@canyon-topo/core";
import * as z from "zod";
import type { Words } from "@/i18n/words";

const { shape } = observationSchema;

export const fieldsSchema = observationSchema.extend({
  visitDate: z.string(),
  waterLevel: shape.waterLevel.nullable(),
  text: z.string(),
  waterTempC: z.string(),
});
/** The form as it is typed, right or wrong. */
export type Fields = z.infer<typeof fieldsSchema>;
export type Problems = Partial<Record<keyof Fields, string>>;

export function blankFields(today: string): Fields {
  const unsaid = { waterLevel: null, text: "", obstacleId: null, waterTempC: "" };
  return { ...unsaid, visitDate: today, anchorState: "unknown", warning: false, descended: true };
}

export const fieldsOf = (observation: Observation): Fields => ({
  ...observation,
  waterTempC: String(observation.waterTempC ?? ""),
});

function readDegrees(text: string): Typed<number | null> {
  if (text.trim() === "") return { ok: true, value: null };
  const [, minus, digits = ""] = /^([-−]?)(.*?)°? ?c?$/is.exec(text.trim()) ?? [];
  const read = readNumber(digits);
  return read.ok && minus ? { ok: true, value: -read.value } : read;
}

/** `observation` is null while there is a problem. */
export function readFields(
  fields: Fields,
  t: Words["t"],
  { today, original }: { today: string; original?: { observation: Observation } },
): { observation: Observation | null; problems: Problems } {
  const typed = readDegrees(fields.waterTempC);
  // A slip in a report of last year can still be mended.
  const isKept = fields.visitDate === original?.observation.visitDate;
  const outOfRange = isKept ? null : visitDateProblem(fields.visitDate, today);
  const problems = {
    visitDate:
      problemIn(shape.visitDate, fields.visitDate || null, t) ?? (outOfRange ? t(outOfRange.key) : undefined),
    waterLevel: fields.waterLevel ? undefined : t("field.required"),
    text: problemIn(shape.text, fields.text, t),
    waterTempC: typed.ok
      ? problemIn(shape.waterTempC, typed.value, t)
      : t(typed.message.key, typed.message.values),
  };
  if (!typed.ok || Object.values(problems).some(Boolean)) return { observation: null, problems };
  return { observation: observationSchema.parse({ ...fields, waterTempC: typed.value }), problems };
}
