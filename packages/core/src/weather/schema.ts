import * as z from "zod";

/** Hour by hour at one place, as a weather model gave it at `fetchedAt`. Null is unknown, not dry. */
export const rainSchema = z.object({
  fetchedAt: z.iso.datetime(),
  /** When the first hour begins. */
  from: z.iso.datetime(),
  mm: z.array(z.number().nonnegative().nullable()),
  /** The indexes in `mm` of the hours with a thunderstorm. */
  thunder: z.array(z.int()),
});
export type Rain = z.infer<typeof rainSchema>;

/** `rain` is null when the server has no weather source, or the canyon no start. */
export const rainReplySchema = z.object({ version: z.int(), rain: rainSchema.nullable() });
