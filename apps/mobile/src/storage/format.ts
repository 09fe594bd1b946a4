import * as z from "zod";

/** How one kind of record is stored. Whatever changes its shape raises `version` and adds a migration. */
export type Format<Value> = {
  /** Its key, or the folder of its items. */
  name: string;
  version: number;
  schema: z.ZodType<Value>;
  /** From each older version to the next. */
  migrations?: Record<number, (older: unknown) => unknown>;
};

export class NewerDataError extends Error {
  constructor(name: string) {
    super(`The stored ${name} was written by a newer version of the app`);
  }
}

const envelopeSchema = z.object({ format: z.int(), data: z.unknown() });

export function encode<Value>({ version }: Format<Value>, data: Value): string {
  return JSON.stringify({ format: version, data });
}

/** Throws on what this version cannot read, and never alters it. */
export function decode<Value>(format: Format<Value>, stored: string): Value {
  refuseNewer(format, stored);
  let { format: version, data } = envelopeSchema.parse(JSON.parse(stored));
  for (; version < format.version; version++) {
    const migrate = format.migrations?.[version];
    if (!migrate) throw new Error(`No migration for ${format.name} from version ${version}`);
    data = migrate(data);
  }
  return format.schema.parse(data);
}

/** Call before overwriting. It reads only the start, so it costs nothing on a large record. */
export function refuseNewer<Value>(format: Format<Value>, stored: string | undefined): void {
  const version = Number(stored?.match(/^{\s*"format":\s*(\d+)/)?.[1]);
  if (version > format.version) throw new NewerDataError(format.name);
}
